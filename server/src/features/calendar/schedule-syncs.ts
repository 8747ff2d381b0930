import type { EmptyOutput } from '@paraph/api-schema';
import sql from 'sql-template-tag';
import { z } from 'zod';

import type { MemberContext, ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { defineJob, enqueueJob } from '#infrastructure/jobs/job';
import type { RateLimit } from '#infrastructure/rate-limiter';

import { syncCalendarJob } from './sync-calendar';

const REFRESHES: RateLimit = { name: 'calendar-refreshes', maxAttempts: 10, windowMinutes: 1 };

export const scheduleCalendarSyncsJob = defineJob({
  name: 'schedule-calendar-syncs',
  payloadSchema: z.object({}),
  schedule: '*/15 * * * *',
});

/** Also erases the credentials and events of removed members. */
export function scheduleCalendarSyncs({ database }: ServiceContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteRemovedMembersCalendars(transaction);
    const connectionIds = await transaction.queryColumn<string>(sql`
      SELECT id FROM calendar_connections WHERE NOT is_login_rejected ORDER BY synced_at NULLS FIRST`);
    for (const connectionId of connectionIds) await enqueueJob(transaction, syncCalendarJob, { connectionId });
  });
}

export async function refreshCalendars({ database, member, rateLimiter }: MemberContext): Promise<EmptyOutput> {
  await rateLimiter.consumeAttempt(REFRESHES, member.id);
  return database.runTransaction(async (transaction) => {
    const connectionIds = await transaction.queryColumn<string>(sql`
      UPDATE calendar_connections SET status = 'syncing', failure_message = NULL
      WHERE member_id = ${member.id} AND NOT is_login_rejected
      RETURNING id`);
    for (const connectionId of connectionIds) await enqueueJob(transaction, syncCalendarJob, { connectionId });
    return {};
  });
}

export async function deleteRemovedMembersCalendars(transaction: Transaction): Promise<void> {
  await transaction.executeStatement(sql`
    DELETE FROM calendar_connections USING members
    WHERE members.id = calendar_connections.member_id AND members.status = 'removed'`);
}
