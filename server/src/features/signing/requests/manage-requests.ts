import type { DocumentSignatures, Input } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { applyCommand } from '#features/documents/apply-command';
import { lockVisibleDocument } from '#features/documents/lock-document';
import { signatureRequestActivatedJob } from '#features/documents/signature-jobs';
import type { MemberContext } from '#infrastructure/context';
import { enqueueJob } from '#infrastructure/jobs/job';

import { EMAILS_PER_MEMBER } from '../email-delivery';
import { getDocumentSignatures } from '../get-document-signatures';
import { getSignature } from '../signature-queries';
import { resetInvitation } from './send-invitation';

export async function resendSignatureRequest(
  context: MemberContext,
  { documentId, signatureId }: Input<'resendSignatureRequest'>,
): Promise<DocumentSignatures> {
  const { database, member, rateLimiter } = context;
  await rateLimiter.consumeAttempt(EMAILS_PER_MEMBER, member.id);
  await database.runTransaction(async (transaction) => {
    const document = await lockVisibleDocument(transaction, member, documentId);
    const command = { type: 'resend_signature', requestId: signatureId } as const;
    await applyCommand(context, transaction, document, { kind: 'member', memberId: member.id }, command);

    await transaction.executeStatement(
      sql`SELECT FROM signature_invitations WHERE signature_request_id = ${signatureId} FOR NO KEY UPDATE`,
    );
    const { deliveryStatus } = await getSignature(transaction, signatureId);
    // While the status is pending, a job may be sending a link, which must stay valid.
    if (deliveryStatus !== 'pending') await resetInvitation(context, transaction, signatureId);
    await enqueueJob(transaction, signatureRequestActivatedJob, { signatureRequestId: signatureId });
  });
  return getDocumentSignatures(context, { documentId });
}

export async function cancelSigning(
  context: MemberContext,
  input: Input<'cancelSigning'>,
): Promise<DocumentSignatures> {
  const { database, member } = context;
  await database.runTransaction(async (transaction) => {
    const document = await lockVisibleDocument(transaction, member, input.documentId);
    const actor = { kind: 'member', memberId: member.id } as const;
    await applyCommand(context, transaction, document, actor, { type: 'cancel_signing' });
  });
  return getDocumentSignatures(context, input);
}
