import { ApiError, type DocumentDetails, type Input, MAX_DOCUMENT_VERSIONS } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { requireReadableAttachment, type StoredAttachment } from '#features/attachments/attachment-queries';
import type { MemberContext } from '#infrastructure/context';
import type { Queryable, Transaction } from '#infrastructure/database/database';
import { enqueueJob } from '#infrastructure/jobs/job';

import { applyCommand } from './apply-command';
import { loadDocumentDetails } from './document-queries';
import { lockVisibleDocument } from './lock-document';
import type { DocumentSnapshot } from './transitions';
import { analyzeVersionJob } from './version-text/analyze-version';

interface NewVersion {
  attachment: StoredAttachment;
  comment?: string;
  idempotencyKey?: string;
}

export function addDocumentVersion(
  context: MemberContext,
  input: Input<'addDocumentVersion'>,
): Promise<DocumentDetails> {
  return context.database.runTransaction(async (transaction) => {
    await appendVersion(context, transaction, input);
    return loadDocumentDetails(transaction, context.member.id, input.documentId);
  });
}

/** The body of `addDocumentVersion`, for a use case that has its own transaction. */
export async function appendVersion(
  context: MemberContext,
  transaction: Transaction,
  { documentId, attachmentId, idempotencyKey, ...changes }: Input<'addDocumentVersion'>,
): Promise<DocumentSnapshot> {
  const { member } = context;
  const document = await lockVisibleDocument(transaction, member, documentId);
  if (await hasStoredVersion(transaction, { documentId, idempotencyKey })) return document;

  const attachment = await requireReadableAttachment(transaction, member.id, attachmentId);
  if (document.currentVersion >= MAX_DOCUMENT_VERSIONS) {
    throw new ApiError('conflict', `A document can have up to ${MAX_DOCUMENT_VERSIONS} versions.`);
  }

  const actor = { kind: 'member', memberId: member.id } as const;
  const next = await applyCommand(context, transaction, document, actor, { type: 'add_version', ...changes });
  await insertCurrentVersion(context, transaction, next, { attachment, comment: changes.comment, idempotencyKey });
  return next;
}

export async function hasStoredVersion(
  database: Queryable,
  { documentId, idempotencyKey }: { documentId: string; idempotencyKey?: string },
): Promise<boolean> {
  const versionCount = await database.executeStatement(sql`
    SELECT FROM document_versions WHERE document_id = ${documentId} AND idempotency_key = ${idempotencyKey}`);
  return versionCount > 0;
}

export async function insertCurrentVersion(
  { clock, member }: MemberContext,
  transaction: Transaction,
  { id: documentId, currentVersion: versionNumber }: DocumentSnapshot,
  { attachment, comment, idempotencyKey }: NewVersion,
): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO document_versions (workspace_id, document_id, number, attachment_id, sha256, comment, created_by,
      idempotency_key, created_at)
    VALUES (${member.workspaceId}, ${documentId}, ${versionNumber}, ${attachment.id}, ${attachment.sha256},
      ${comment || null}, ${member.id}, ${idempotencyKey}, ${clock.getCurrentTime()})`);
  await enqueueJob(transaction, analyzeVersionJob, { documentId, versionNumber });
}
