import { type CountryCode, getWeekendDays } from '@paraph/api-schema';
import { DateTime } from 'luxon';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { createNotifications, type NotificationDraft } from '#features/notifications/create-notifications';
import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { defineJob } from '#infrastructure/jobs/job';

const REMINDER_HOUR = 9;
const STALLED_STEP_DAYS = 2;

const MEMBER_TIME_ZONES = sql`(
  SELECT id, coalesce(time_zone, 'UTC') AS time_zone
  FROM members LEFT JOIN member_time_zones ON member_id = id
  WHERE status = 'active') active_members`;

/** Some time zones are offset by 30 or 45 minutes. */
export const dailyRemindersJob = defineJob({
  name: 'create-daily-reminders',
  payloadSchema: z.object({}),
  schedule: '*/15 * * * *',
});

/** Reminds each member once a day, from REMINDER_HOUR in their time zone. */
export async function createDailyReminders(context: ServiceContext): Promise<void> {
  const { clock, database } = context;
  for (const timeZone of await database.queryColumn<string>(sql`SELECT DISTINCT time_zone FROM ${MEMBER_TIME_ZONES}`)) {
    const localTime = DateTime.fromJSDate(clock.getCurrentTime(), { zone: timeZone });
    if (localTime.hour < REMINDER_HOUR) continue;

    const localDate = localTime.toFormat('yyyy-MM-dd');
    const stalledBefore = localTime.minus({ days: STALLED_STEP_DAYS }).endOf('day').toJSDate();
    await database.runTransaction(async (transaction) => {
      const memberIds = await claimMembers(transaction, timeZone, localDate);
      const taskDrafts = await listDueTaskDrafts(transaction, memberIds, localDate);
      const workingMemberIds = await filterWorkingMembers(transaction, memberIds, localTime.weekday);
      const stepDrafts = await listStalledStepDrafts(transaction, workingMemberIds, stalledBefore);
      await createNotifications(context, transaction, [...taskDrafts, ...stepDrafts]);
    });
  }
}

/** Returns the members in `timeZone` who have not been reminded on `localDate`, and records that they have. */
function claimMembers(transaction: Transaction, timeZone: string, localDate: string): Promise<string[]> {
  return transaction.queryColumn(sql`
    INSERT INTO daily_reminders (member_id, reminded_on)
    SELECT id, ${localDate} FROM ${MEMBER_TIME_ZONES} WHERE time_zone = ${timeZone}
    ON CONFLICT (member_id) DO UPDATE SET reminded_on = excluded.reminded_on
    WHERE daily_reminders.reminded_on < excluded.reminded_on
    RETURNING member_id`);
}

/** Drops the members for whom `weekday` is a weekend day in their workspace's country. */
async function filterWorkingMembers(transaction: Transaction, memberIds: string[], weekday: number): Promise<string[]> {
  const groups = await transaction.queryRows<{ country: CountryCode; memberIds: string[] }>(sql`
    SELECT country, array_agg(members.id) AS member_ids FROM members JOIN workspaces ON workspaces.id = workspace_id
    WHERE members.id = ANY (${memberIds})
    GROUP BY country`);
  return groups.filter(({ country }) => !getWeekendDays(country).includes(weekday)).flatMap((group) => group.memberIds);
}

function listDueTaskDrafts(
  transaction: Transaction,
  memberIds: string[],
  localDate: string,
): Promise<NotificationDraft[]> {
  return transaction.queryRows(sql`
    SELECT 'task_due' AS type, ARRAY[assignee_id] AS recipient_ids, NULL AS actor_id, id AS record_id,
      title AS subject, '/tasks/' || id AS path
    FROM tasks
    WHERE assignee_id = ANY (${memberIds}) AND status = 'open' AND due_sort_date = ${localDate}`);
}

function listStalledStepDrafts(
  transaction: Transaction,
  memberIds: string[],
  stalledBefore: Date,
): Promise<NotificationDraft[]> {
  return transaction.queryRows(sql`
    SELECT 'approval_reminder' AS type, ARRAY[approver_id] AS recipient_ids, NULL AS actor_id, document_id AS record_id,
      title AS subject, '/documents/' || document_id AS path
    FROM approval_steps JOIN documents ON documents.id = document_id
    WHERE approver_id = ANY (${memberIds}) AND status = 'pending' AND pending_since <= ${stalledBefore}`);
}
