import { ApiError, type Money, type Process } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { applyCommand } from '#features/documents/apply-command';
import { assertDocumentVisible } from '#features/documents/document-access';
import { lockVisibleDocument } from '#features/documents/lock-document';
import { appendVersion, hasStoredVersion } from '#features/documents/versions';
import type { MemberContext } from '#infrastructure/context';
import type { Queryable, Transaction } from '#infrastructure/database/database';

import { findDocumentProcess, loadProcess } from './process-queries';

interface Correction extends Pick<Process, 'type' | 'formData' | 'title'> {
  documentId: string;
  attachmentId: string;
  amount?: Money;
  approverIds: string[];
  idempotencyKey?: string;
}

/** Returns the process if an earlier call with this `idempotencyKey` has corrected it. */
export async function findCorrectedProcess(
  database: Queryable,
  memberId: string,
  key: Pick<Correction, 'documentId' | 'idempotencyKey'>,
): Promise<Process | undefined> {
  await assertDocumentVisible(database, memberId, key.documentId);
  return (await hasStoredVersion(database, key)) ? findDocumentProcess(database, memberId, key.documentId) : undefined;
}

/** Stores the corrected form, adds its file as the next version and restarts approval. */
export async function correctProcess(
  context: MemberContext,
  transaction: Transaction,
  { type, formData, title, ...version }: Correction,
): Promise<Process> {
  const { member } = context;
  const document = await lockVisibleDocument(transaction, member, version.documentId);
  const process = await findDocumentProcess(transaction, member.id, document.id);
  if (process?.type !== type) throw new ApiError('not_found', 'This document wasn’t made with this form.');
  if (document.ownerId !== member.id) throw new ApiError('forbidden', 'Only the document’s owner can do this.');

  if (await hasStoredVersion(transaction, version)) return process;
  if (!process.canCorrect) throw new ApiError('conflict', 'Only a returned or withdrawn request can be corrected.');

  const actor = { kind: 'member', memberId: member.id } as const;
  await applyCommand(context, transaction, document, actor, { type: 'edit', fields: { title } });
  const next = await appendVersion(context, transaction, version);
  // A new version restarts the approval of a returned document, but leaves a withdrawn one a draft.
  if (next.state === 'draft') {
    await applyCommand(context, transaction, next, actor, { type: 'submit', approverIds: version.approverIds });
  }
  await transaction.executeStatement(sql`UPDATE processes SET form_data = ${formData} WHERE id = ${process.id}`);
  return loadProcess(transaction, member.id, process.id);
}
