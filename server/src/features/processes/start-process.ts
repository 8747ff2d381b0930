import { type Message, type Process, PROCESS_MESSAGE_TEXT, type ProcessOrigin } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { insertMessage } from '#features/chat/insert-messages';
import { assertNotDeleted, requireVisibleMessage } from '#features/chat/message-queries';
import { preventMemberRemoval } from '#features/workspaces/active-staff';
import type { MemberContext } from '#infrastructure/context';
import type { Queryable, Transaction } from '#infrastructure/database/database';
import { lockIdempotencyKey } from '#infrastructure/database/idempotency-lock';

import { loadProcess, selectProcesses } from './process-queries';

type NewProcess = Pick<Process, 'type' | 'formData'> & { documentId?: string; taskId?: string };

/** Commits the source message, the document or task that `createRecord` inserts and the process together. */
export function startProcess(
  context: MemberContext,
  origin: ProcessOrigin,
  createRecord: (transaction: Transaction, sourceMessage: Message | undefined) => Promise<NewProcess>,
): Promise<Process> {
  const { clock, database, member } = context;
  return database.runTransaction(async (transaction) => {
    if (origin.idempotencyKey) await lockIdempotencyKey(transaction, member.id, origin.idempotencyKey);
    const storedProcess = await findStoredProcess(transaction, member.id, origin.idempotencyKey);
    if (storedProcess) return storedProcess;

    // Taken first, so that no conversation stays locked while this waits for a removal.
    await preventMemberRemoval(transaction, member.workspaceId);
    const sourceMessage = await resolveSourceMessage(context, transaction, origin);
    const { type, formData, documentId, taskId } = await createRecord(transaction, sourceMessage);
    const { id } = await transaction.queryRow<{ id: string }>(sql`
      INSERT INTO processes (workspace_id, type, form_data, document_id, task_id, conversation_id, started_by,
        idempotency_key, created_at)
      VALUES (${member.workspaceId}, ${type}, ${formData}, ${documentId}, ${taskId}, ${sourceMessage?.conversationId},
        ${member.id}, ${origin.idempotencyKey}, ${clock.getCurrentTime()})
      RETURNING id`);
    return loadProcess(transaction, member.id, id);
  });
}

/** Also call it before any work that precedes `startProcess`, whose inputs can be gone by the time of a retry. */
export async function findStoredProcess(
  database: Queryable,
  memberId: string,
  idempotencyKey: string | undefined,
): Promise<Process | undefined> {
  if (!idempotencyKey) return undefined;
  return database.queryOptionalRow(
    sql`${selectProcesses(memberId)} WHERE started_by = ${memberId} AND idempotency_key = ${idempotencyKey}`,
  );
}

async function resolveSourceMessage(
  context: MemberContext,
  transaction: Transaction,
  { messageId, conversationId, parentId }: ProcessOrigin,
): Promise<Message | undefined> {
  if (messageId) {
    const message = await requireVisibleMessage(transaction, context.member.id, messageId);
    assertNotDeleted(message);
    return message;
  }
  if (!conversationId) return undefined;
  const author = { kind: 'member', id: context.member.id } as const;
  return insertMessage(context, transaction, { conversationId, parentId, author, text: PROCESS_MESSAGE_TEXT });
}
