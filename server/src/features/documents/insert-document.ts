import type { DocumentKind, Money } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { StoredAttachment } from '#features/attachments/attachment-queries';
import { createNotifications } from '#features/notifications/create-notifications';
import { assertActiveStaff, preventMemberRemoval } from '#features/workspaces/active-staff';
import type { MemberContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

import { updateDiscussion } from './discussion';
import { publishDocumentChange } from './document-events';
import { appendHistoryEvent } from './history';
import { loadSnapshot, lockDocument } from './lock-document';
import { indexDocumentTitle } from './search-index';
import type { DocumentSnapshot, EventDraft } from './transitions';
import { insertCurrentVersion } from './versions';

export interface NewDocument {
  title: string;
  kind: DocumentKind;
  amount?: Money | null;
  /** `registered` also assigns the next registration number. */
  state: 'draft' | 'registered';
  ownerId: string;
  attachment: StoredAttachment;
  sourceMessageId?: string;
  idempotencyKey?: string;
}

/**
 * Creates a document with version 1 and returns it locked, ready for `applyCommand`. The caller has checked access to
 * `attachment` and `sourceMessageId`. A repeated `idempotencyKey` returns the stored document in its current state.
 */
export async function insertDocument(
  context: MemberContext,
  transaction: Transaction,
  { title, kind, amount, state, ownerId, attachment, sourceMessageId, idempotencyKey }: NewDocument,
): Promise<DocumentSnapshot> {
  const { id: memberId, workspaceId } = context.member;
  const currentTime = context.clock.getCurrentTime();
  await preventMemberRemoval(transaction, workspaceId);
  await assertActiveStaff(transaction, workspaceId, 'ownerId', [ownerId]);

  const [documentId] = await transaction.queryColumn<string>(sql`
    INSERT INTO documents (workspace_id, kind, title, amount, owner_id, state, source_message_id, created_by,
      idempotency_key, created_at, updated_at)
    VALUES (${workspaceId}, ${kind}, ${title}, ${amount}, ${ownerId}, ${state}, ${sourceMessageId}, ${memberId},
      ${idempotencyKey}, ${currentTime}, ${currentTime})
    ON CONFLICT (created_by, idempotency_key) DO NOTHING
    RETURNING id`);
  if (!documentId) {
    const { id } = await transaction.queryRow<{ id: string }>(sql`
      SELECT id FROM documents WHERE created_by = ${memberId} AND idempotency_key = ${idempotencyKey}`);
    return lockDocument(transaction, id);
  }

  const document = await loadSnapshot(transaction, documentId);
  await insertCurrentVersion(context, transaction, document, { attachment });
  const event: EventDraft =
    state === 'registered' ? await assignRegistrationNumber(transaction, document, currentTime) : { action: 'created' };
  await appendHistoryEvent(transaction, document, {
    ...event,
    actor: { kind: 'member', memberId },
    fromState: null,
    at: currentTime.toISOString(),
  });
  await indexDocumentTitle(transaction, documentId);
  await updateDiscussion(context, transaction, document);
  if (state === 'registered') {
    await createNotifications(context, transaction, [
      {
        type: 'document_registered',
        recipientIds: [ownerId],
        actorId: memberId,
        recordId: documentId,
        subject: title,
        path: `/documents/${documentId}`,
      },
    ]);
  }
  await publishDocumentChange(context, transaction, documentId);
  return document;
}

/** Numbers restart each UTC year. The counter's row lock leaves no gap, which a sequence would after a rollback. */
async function assignRegistrationNumber(
  transaction: Transaction,
  { id, workspaceId, ownerId }: DocumentSnapshot,
  currentTime: Date,
): Promise<EventDraft> {
  const year = currentTime.getUTCFullYear();
  const { lastNumber } = await transaction.queryRow<{ lastNumber: number }>(sql`
    INSERT INTO registration_counters (workspace_id, year, last_number) VALUES (${workspaceId}, ${year}, 1)
    ON CONFLICT (workspace_id, year) DO UPDATE SET last_number = registration_counters.last_number + 1
    RETURNING last_number`);
  const registrationNumber = `IN-${year}-${String(lastNumber).padStart(4, '0')}`;
  await transaction.executeStatement(
    sql`UPDATE documents SET registration_number = ${registrationNumber} WHERE id = ${id}`,
  );
  return { action: 'registered', targetMemberId: ownerId, detail: registrationNumber };
}
