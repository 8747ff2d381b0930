import type { RecordChange } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

export async function publishToStaff(
  { realtime }: ServiceContext,
  transaction: Transaction,
  workspaceId: string,
  change: RecordChange,
): Promise<void> {
  const staffIds = await transaction.queryColumn<string>(sql`
    SELECT id FROM members WHERE workspace_id = ${workspaceId} AND status = 'active' AND role <> 'partner'`);
  realtime.publishRecordChange(transaction, staffIds, change);
}
