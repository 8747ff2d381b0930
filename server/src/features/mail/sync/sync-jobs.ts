import { emptySchema, idSchema } from '@paraph/api-schema';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { type Clock, getOffsetTime, MINUTE_MS } from '#infrastructure/clock';
import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { defineJob, enqueueJob } from '#infrastructure/jobs/job';

const SYNC_INTERVAL_MS = 5 * MINUTE_MS;

export const syncMailboxJob = defineJob({
  name: 'sync-mailbox',
  payloadSchema: z.object({ memberId: idSchema }),
  workerGroup: 'sync',
});

export const scheduleMailboxSyncsJob = defineJob({
  name: 'schedule-mailbox-syncs',
  payloadSchema: emptySchema,
  schedule: '* * * * *',
});

export function getNextSyncTime(clock: Clock): Date {
  return getOffsetTime(clock, SYNC_INTERVAL_MS);
}

/** Deletes the mailboxes of removed members, and enqueues a sync for each other mailbox that is due. */
export function scheduleMailboxSyncs({ clock, database }: ServiceContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteRemovedMembersMailboxes(transaction);
    const memberIds = await transaction.queryColumn<string>(sql`
      UPDATE mailboxes SET next_sync_at = ${getNextSyncTime(clock)}
      WHERE next_sync_at <= ${clock.getCurrentTime()}
      RETURNING member_id`);
    for (const memberId of memberIds) await enqueueJob(transaction, syncMailboxJob, { memberId });
  });
}

export async function deleteRemovedMembersMailboxes(transaction: Transaction): Promise<void> {
  await transaction.executeStatement(sql`
    DELETE FROM mailboxes USING members WHERE members.id = mailboxes.member_id AND members.status = 'removed'`);
}
