import type { Input, Message, Task, TaskFields, TaskPriority } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { requireReadableAttachments } from '#features/attachments/attachment-queries';
import { assertNotDeleted, requireVisibleMessage } from '#features/chat/message-queries';
import { assertActiveStaff, preventMemberRemoval } from '#features/workspaces/active-staff';
import type { CurrentMember, MemberContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { lockIdempotencyKey } from '#infrastructure/database/idempotency-lock';

import { notifyAssignees, publishTaskChange } from './task-events';
import { loadTask, queryTasks } from './task-queries';
import { assertAssigneeAllowed } from './task-rules';
import { buildExcerpt, buildTaskSearchVector } from './task-text';

interface NewTask extends TaskFields, Pick<Task, 'sourceMessageId' | 'sourceExcerpt'> {
  priority?: TaskPriority;
  attachmentIds?: string[];
  idempotencyKey?: string;
}

export function createTask(context: MemberContext, { messageId, ...fields }: Input<'createTask'>): Promise<Task> {
  const { database, member } = context;
  return database.runTransaction(async (transaction) => {
    const storedTask = await findStoredTask(transaction, member.id, fields.idempotencyKey);
    if (storedTask) return storedTask;

    let message: Message | null = null;
    if (messageId) {
      message = await requireVisibleMessage(transaction, member.id, messageId);
      assertNotDeleted(message);
    }
    const source = { sourceMessageId: message && message.id, sourceExcerpt: message && buildExcerpt(message) };
    return insertTask(context, transaction, { ...fields, ...source });
  });
}

/** The caller has checked access to `sourceMessageId`. */
export async function insertTask(context: MemberContext, transaction: Transaction, newTask: NewTask): Promise<Task> {
  const { member, clock } = context;
  assertAssigneeAllowed({ ...newTask, creatorId: member.id });
  await preventMemberRemoval(transaction, member.workspaceId);
  await assertActiveStaff(transaction, member.workspaceId, 'assigneeId', [newTask.assigneeId]);

  const currentTime = clock.getCurrentTime();
  const { id } = await transaction.queryRow<{ id: string }>(sql`
    INSERT INTO tasks (workspace_id, kind, title, description, assignee_id, creator_id, due_date, priority,
      source_message_id, source_excerpt, search_vector, idempotency_key, created_at, status_changed_at)
    VALUES (${member.workspaceId}, ${newTask.kind}, ${newTask.title}, ${newTask.description}, ${newTask.assigneeId},
      ${member.id}, ${newTask.dueDate}, ${newTask.priority}, ${newTask.sourceMessageId}, ${newTask.sourceExcerpt},
      ${buildTaskSearchVector(newTask)}, ${newTask.idempotencyKey}, ${currentTime}, ${currentTime})
    RETURNING id`);
  if (newTask.attachmentIds) await attachFiles(transaction, member, id, [...new Set(newTask.attachmentIds)]);

  const task = await loadTask(transaction, member.id, id);
  await notifyAssignees(context, transaction, [task]);
  await publishTaskChange(context, transaction, id);
  return task;
}

async function findStoredTask(
  transaction: Transaction,
  creatorId: string,
  idempotencyKey: string | undefined,
): Promise<Task | undefined> {
  if (!idempotencyKey) return undefined;
  await lockIdempotencyKey(transaction, creatorId, idempotencyKey);
  const clauses = sql`WHERE creator_id = ${creatorId} AND idempotency_key = ${idempotencyKey}`;
  const [task] = await queryTasks(transaction, creatorId, clauses);
  return task;
}

async function attachFiles(
  transaction: Transaction,
  member: CurrentMember,
  taskId: string,
  attachmentIds: string[],
): Promise<void> {
  await requireReadableAttachments(transaction, member.id, attachmentIds);
  await transaction.executeStatement(sql`
    INSERT INTO task_attachments (workspace_id, task_id, position, attachment_id)
    SELECT ${member.workspaceId}, ${taskId}, position, attachment_id
    FROM unnest(${attachmentIds}::uuid[]) WITH ORDINALITY AS files (attachment_id, position)`);
}
