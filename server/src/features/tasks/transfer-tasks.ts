import sql from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

import { publishTaskChange } from './task-events';

/** Gives the open tasks of `memberId` to `successorId`. An assignment that returns to its creator becomes a task. */
export async function transferOpenTasks(
  context: MemberContext,
  transaction: Transaction,
  memberId: string,
  successorId: string,
): Promise<void> {
  const taskIds = await transaction.queryColumn<string>(sql`
    UPDATE tasks
    SET assignee_id = ${successorId}, kind = CASE WHEN creator_id = ${successorId} THEN 'task' ELSE kind END
    WHERE assignee_id = ${memberId} AND status = 'open'
    RETURNING id`);
  for (const taskId of taskIds) await publishTaskChange(context, transaction, taskId);
}
