import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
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
