import type { EmptyOutput, Input, NotificationChannel, NotificationSettings } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';

export async function getNotificationSettings({ database, member }: MemberContext): Promise<NotificationSettings> {
  return {
    optOuts: await database.queryRows(sql`
      SELECT category, channel FROM notification_opt_outs WHERE member_id = ${member.id} ORDER BY category, channel`),
  };
}

export async function updateNotificationSetting(
  { database, member }: MemberContext,
  { category, channel, isEnabled }: Input<'updateNotificationSetting'>,
): Promise<EmptyOutput> {
  const row = sql`(${member.id}, ${category}, ${channel})`;
  await database.executeStatement(
    isEnabled
      ? sql`DELETE FROM notification_opt_outs WHERE (member_id, category, channel) = ${row}`
      : sql`INSERT INTO notification_opt_outs (member_id, category, channel) VALUES ${row} ON CONFLICT DO NOTHING`,
  );
  return {};
}

export async function updateReminderTimeZone(
  { database, member }: MemberContext,
  { timeZone }: Input<'updateReminderTimeZone'>,
): Promise<EmptyOutput> {
  await database.executeStatement(sql`
    INSERT INTO member_time_zones (member_id, time_zone) VALUES (${member.id}, ${timeZone})
    ON CONFLICT (member_id) DO UPDATE SET time_zone = excluded.time_zone`);
  return {};
}

export async function getMemberTimeZone(database: Queryable, memberId: string): Promise<string> {
  const [timeZone = 'UTC'] = await database.queryColumn<string>(
    sql`SELECT time_zone FROM member_time_zones WHERE member_id = ${memberId}`,
  );
  return timeZone;
}

/** A condition on a row of `notifications`: its recipient has its category switched on for `channel`. */
export function matchEnabledChannel(channel: NotificationChannel): Sql {
  return sql`NOT EXISTS (
    SELECT FROM notification_opt_outs opt_outs
    WHERE opt_outs.member_id = notifications.recipient_id AND opt_outs.category = notifications.category
      AND opt_outs.channel = ${channel})`;
}
