import { type Input, type Task, type TaskAction, taskFieldsSchema, type TaskStatus } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { assertActiveStaff, preventMemberRemoval } from '#features/workspaces/active-staff';
import type { MemberContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { parseInput } from '#infrastructure/errors';

import { notifyAssignees, notifyCompletion, publishTaskChange, resolveTaskNotifications } from './task-events';
import { loadTask, requireVisibleTask } from './task-queries';
import { assertActionAllowed, assertAssigneeAllowed } from './task-rules';
import { buildTaskSearchVector } from './task-text';

export function updateTask(context: MemberContext, { taskId, ...changes }: Input<'updateTask'>): Promise<Task> {
  return changeTask(context, taskId, 'edit', async (transaction, task) => {
    const { title, description, dueDate } = parseInput(taskFieldsSchema, { ...task, ...changes });
    await transaction.executeStatement(sql`
      UPDATE tasks
      SET title = ${title}, description = ${description}, due_date = ${dueDate},
        search_vector = ${buildTaskSearchVector({ ...task, title, description })}
      WHERE id = ${taskId}`);
  });
}

export function reassignTask(context: MemberContext, { taskId, assigneeId }: Input<'reassignTask'>): Promise<Task> {
  return changeTask(context, taskId, 'reassign', async (transaction, task) => {
    if (assigneeId === task.assigneeId) return;
    assertAssigneeAllowed({ ...task, assigneeId });
    await assertActiveStaff(transaction, context.member.workspaceId, 'assigneeId', [assigneeId]);

    // Reaches the previous assignee and their managers, who are about to lose access.
    await publishTaskChange(context, transaction, taskId);
    await transaction.executeStatement(sql`UPDATE tasks SET assignee_id = ${assigneeId} WHERE id = ${taskId}`);
    await resolveTaskNotifications(context, transaction, taskId);
    await notifyAssignees(context, transaction, [{ ...task, assigneeId }]);
  });
}

export function completeTask(context: MemberContext, { taskId }: Input<'completeTask'>): Promise<Task> {
  return changeTask(context, taskId, 'complete', async (transaction, task) => {
    await saveStatus(context, transaction, taskId, 'done');
    if (task.kind === 'assignment') await notifyCompletion(context, transaction, task);
  });
}

export function cancelTask(context: MemberContext, { taskId }: Input<'cancelTask'>): Promise<Task> {
  return changeTask(context, taskId, 'cancel', (transaction) => saveStatus(context, transaction, taskId, 'cancelled'));
}

export function reopenTask(context: MemberContext, { taskId }: Input<'reopenTask'>): Promise<Task> {
  return changeTask(context, taskId, 'reopen', async (transaction, task) => {
    // Only open tasks move to a successor, so a closed one can still name a removed assignee.
    await assertActiveStaff(transaction, context.member.workspaceId, 'assigneeId', [task.assigneeId]);
    await saveStatus(context, transaction, taskId, 'open');
  });
}

/** Runs `writeChange` under the task's row lock, once `action` is known to be allowed. */
function changeTask(
  context: MemberContext,
  taskId: string,
  action: TaskAction,
  writeChange: (transaction: Transaction, task: Task) => Promise<void>,
): Promise<Task> {
  const { database, member } = context;
  return database.runTransaction(async (transaction) => {
    await preventMemberRemoval(transaction, member.workspaceId);
    await transaction.executeStatement(sql`
      SELECT FROM tasks WHERE workspace_id = ${member.workspaceId} AND id = ${taskId} FOR NO KEY UPDATE`);
    const task = await requireVisibleTask(transaction, member.id, taskId);
    assertActionAllowed(task, action);

    await writeChange(transaction, task);
    await publishTaskChange(context, transaction, taskId);
    return loadTask(transaction, member.id, taskId);
  });
}

async function saveStatus(
  context: MemberContext,
  transaction: Transaction,
  taskId: string,
  status: TaskStatus,
): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE tasks SET status = ${status}, status_changed_at = ${context.clock.getCurrentTime()} WHERE id = ${taskId}`);
  await resolveTaskNotifications(context, transaction, taskId);
}
