import { emptySchema } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { DAY_MS, getOffsetTime } from '#infrastructure/clock';
import type { ServiceContext } from '#infrastructure/context';
import { defineJob } from '#infrastructure/jobs/job';

import { lockConversations } from './conversation-lock';
import { LAST_MESSAGE_AT } from './conversation-queries';
import { ALL_READ_CONDITION, NOT_IDLE_CONDITION } from './unread-counts';

/** The next message costs a write for each idle member, so a chat in weekly use never becomes idle. */
export const MIN_IDLE_DURATION_MS = 14 * DAY_MS;
/** Messages to the conversations of a batch wait for its transaction. */
const BATCH_SIZE = 100;

export const markIdleMembershipsJob = defineJob({
  name: 'mark-idle-memberships',
  payloadSchema: emptySchema,
  schedule: '50 2 * * *',
});

/** Sets conversation_members.idle_since, which changes the cost of a query and never its result. */
export async function markIdleMemberships({
  clock,
  database,
}: Pick<ServiceContext, 'clock' | 'database'>): Promise<void> {
  const idleCondition = sql`
    viewer.is_listed AND ${NOT_IDLE_CONDITION} AND NOT viewer.is_partner
    AND ${LAST_MESSAGE_AT} < ${getOffsetTime(clock, -MIN_IDLE_DURATION_MS)} AND ${ALL_READ_CONDITION}`;
  const conversationIds = await database.queryColumn<string>(sql`
    SELECT DISTINCT conversation_id FROM conversation_members viewer WHERE ${idleCondition}`);

  for (let offset = 0; offset < conversationIds.length; offset += BATCH_SIZE) {
    const batchIds = conversationIds.slice(offset, offset + BATCH_SIZE);
    await database.runTransaction(async (transaction) => {
      // A message can have arrived meanwhile, so idleCondition is tested again under the lock.
      await lockConversations(transaction, batchIds);
      await transaction.executeStatement(sql`
        WITH marked AS (
          UPDATE conversation_members viewer SET idle_since = ${LAST_MESSAGE_AT}
          WHERE conversation_id = ANY(${batchIds}) AND ${idleCondition}
          RETURNING conversation_id
        )
        UPDATE conversations SET has_idle_members = true WHERE id IN (SELECT conversation_id FROM marked)`);
    });
  }
}
