import type { Task } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { createNotifications, type NotificationDraft } from '#features/notifications/create-notifications';
import { resolveNotifications } from '#features/notifications/read-notifications';
import type { MemberContext, ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

/** On commit, emits `record:changed` to the members who see the task at the time of this call. */
export async function publishTaskChange(
  { realtime }: ServiceContext,
  transaction: Transaction,
  taskId: string,
): Promise<void> {
  const viewerIds = await transaction.queryColumn<string>(sql`
    SELECT id FROM members
    WHERE status = 'active' AND id IN (SELECT viewer_id FROM visible_tasks WHERE task_id = ${taskId})`);
  realtime.publishRecordChange(transaction, viewerIds, { recordType: 'task', recordId: taskId });
}

export function notifyAssignees(
  context: MemberContext,
  transaction: Transaction,
  tasks: Pick<Task, 'id' | 'title' | 'assigneeId'>[],
): Promise<void> {
  const drafts = tasks.map((task) => buildDraft(context, task, 'task_assigned', task.assigneeId));
  return createNotifications(context, transaction, drafts);
}

export function notifyCompletion(context: MemberContext, transaction: Transaction, task: Task): Promise<void> {
  return createNotifications(context, transaction, [buildDraft(context, task, 'task_completed', task.creatorId)]);
}

/** A change of status or assignee makes the task's unread notifications obsolete. */
export function resolveTaskNotifications(
  context: ServiceContext,
  transaction: Transaction,
  taskId: string,
): Promise<void> {
  return resolveNotifications(context, transaction, {
    recordId: taskId,
    types: ['task_assigned', 'task_due', 'task_reminder', 'task_completed'],
  });
}

function buildDraft(
  { member }: MemberContext,
  { id, title }: Pick<Task, 'id' | 'title'>,
  type: NotificationDraft['type'],
  recipientId: string,
): NotificationDraft {
  return { type, recipientIds: [recipientId], actorId: member.id, recordId: id, subject: title, path: `/tasks/${id}` };
}
