import type { Task } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

import { notifyAssignees, publishTaskChange } from './task-events';

/** Gives the open tasks of `memberId` to `successorId`. An assignment that returns to its creator becomes a task. */
export async function transferOpenTasks(
  context: MemberContext,
  transaction: Transaction,
  memberId: string,
  successorId: string,
): Promise<void> {
  const tasks = await transaction.queryRows<Pick<Task, 'id' | 'title' | 'assigneeId'>>(sql`
    UPDATE tasks
    SET assignee_id = ${successorId}, kind = CASE WHEN creator_id = ${successorId} THEN 'task' ELSE kind END
    WHERE assignee_id = ${memberId} AND status = 'open'
    RETURNING id, title, assignee_id`);
  await notifyAssignees(context, transaction, tasks);
  for (const task of tasks) await publishTaskChange(context, transaction, task.id);
}
