import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

/** Notifies everyone who sees the member that their name, role, manager or status changed. */
export async function publishMemberChange(
  { realtime }: ServiceContext,
  transaction: Transaction,
  memberId: string,
): Promise<void> {
  const viewerIds = await transaction.queryColumn<string>(sql`
    SELECT viewer.id
    FROM visible_members JOIN members viewer ON viewer.id = visible_members.viewer_id
    WHERE visible_members.member_id = ${memberId} AND viewer.status = 'active'`);
  realtime.publishRecordChange(transaction, viewerIds, { recordType: 'member', recordId: memberId });
}
