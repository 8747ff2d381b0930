import { ApiError, type DocumentSignatures, getAttachmentKind, type Input } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { inspectPdfAttachment } from '#features/attachments/attachment-content';
import { applyCommand } from '#features/documents/apply-command';
import { assertDocumentVisible } from '#features/documents/document-access';
import { loadSnapshot, lockDocument } from '#features/documents/lock-document';
import type { DocumentSnapshot, Signer } from '#features/documents/transitions/index';
import type { MemberContext } from '#infrastructure/context';
import type { Queryable, Transaction } from '#infrastructure/database/database';

import { EMAILS_PER_MEMBER } from '../email-delivery';
import { getDocumentSignatures } from '../get-document-signatures';
import { identifyRecipient } from '../identify-recipient';
import { getVersionAttachment } from '../version-details';

type RequestSignaturesInput = Input<'requestSignatures'>;

export async function requestSignatures(
  context: MemberContext,
  input: RequestSignaturesInput,
): Promise<DocumentSignatures> {
  const { database, member, rateLimiter } = context;
  await assertDocumentVisible(database, member.id, input.documentId);
  if (await isRepeatedRequest(database, input)) return getDocumentSignatures(context, input);

  await rateLimiter.consumeAttempt(EMAILS_PER_MEMBER, member.id, input.signers.length);
  // Opening a PDF can take seconds, so it happens before the lock, and the version is checked again under the lock.
  assertCurrentVersion(await loadSnapshot(database, input.documentId), input);
  await assertFileOpens(context, input);

  await database.runTransaction(async (transaction) => {
    const document = await lockDocument(transaction, input.documentId);
    if (await isRepeatedRequest(transaction, input)) return;
    assertCurrentVersion(document, input);

    const signers: Signer[] = [];
    for (const signer of input.signers) {
      signers.push({ ...signer, ...(await identifyRecipient(transaction, member.workspaceId, signer.email)) });
    }
    const command = { type: 'request_signatures', signers, isOrdered: input.isOrdered } as const;
    await applyCommand(context, transaction, document, { kind: 'member', memberId: member.id }, command);
    await insertInvitations(transaction, input);
  });
  return getDocumentSignatures(context, input);
}

function assertCurrentVersion({ currentVersion }: DocumentSnapshot, { versionNumber }: RequestSignaturesInput): void {
  if (versionNumber !== currentVersion) {
    throw new ApiError('conflict', `The document is now at version ${currentVersion}. Review it and try again.`);
  }
}

async function assertFileOpens(context: MemberContext, input: RequestSignaturesInput): Promise<void> {
  const attachment = await getVersionAttachment(context.database, input);
  if (getAttachmentKind(attachment.mimeType) !== 'pdf') return;

  const inspection = await inspectPdfAttachment(context, attachment);
  if (inspection.status === 'inspected') return;
  if (inspection.cause === 'password_protected') {
    throw new ApiError('conflict', 'This PDF needs a password to open. Upload a version without one to get it signed.');
  }
  if (inspection.cause === 'damaged') {
    throw new ApiError('conflict', 'This PDF is damaged, so signers couldn’t read it. Upload a new version.');
  }
}

async function isRepeatedRequest(database: Queryable, input: RequestSignaturesInput): Promise<boolean> {
  const invitationCount = await database.executeStatement(sql`
    SELECT FROM signature_invitations JOIN signature_requests request ON request.id = signature_request_id
    WHERE request.document_id = ${input.documentId} AND idempotency_key = ${input.idempotencyKey}`);
  return invitationCount > 0;
}

/** The requests that have no invitation yet are the new ones. */
async function insertInvitations(transaction: Transaction, input: RequestSignaturesInput): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO signature_invitations (signature_request_id, message, idempotency_key)
    SELECT id, ${input.message || null}, ${input.idempotencyKey}
    FROM signature_requests WHERE document_id = ${input.documentId}
    ON CONFLICT DO NOTHING`);
}
