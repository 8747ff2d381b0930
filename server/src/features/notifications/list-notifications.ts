import { type Input, MAX_UNREAD_COUNT, type Notification, type Page } from '@paraph/api-schema';
import sql, { empty } from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor, timeAndIdSchema } from '#infrastructure/database/pagination';

import { convertToNotification, NOTIFICATION_COLUMNS, type NotificationRow } from './notification-rows';

export async function listNotifications(
  { database, member }: MemberContext,
  { cursor, limit }: Input<'listNotifications'>,
): Promise<Page<Notification>> {
  const sortKey = decodeCursor(timeAndIdSchema, cursor);
  const rows = await database.queryRows<NotificationRow>(sql`
    SELECT ${NOTIFICATION_COLUMNS} FROM notifications
    WHERE recipient_id = ${member.id} ${sortKey ? sql`AND (created_at, id) < (${sortKey[0]}, ${sortKey[1]})` : empty}
    ORDER BY created_at DESC, id DESC
    LIMIT ${limit + 1}`);
  return createPage(rows.map(convertToNotification), limit, ({ createdAt, id }) => [createdAt, id]);
}

/** Counts up to MAX_UNREAD_COUNT. */
export async function countUnreadNotifications({ database, member }: MemberContext): Promise<number> {
  const { count } = await database.queryRow<{ count: number }>(sql`
    SELECT count(*) FROM (
      SELECT FROM notifications WHERE recipient_id = ${member.id} AND NOT is_read LIMIT ${MAX_UNREAD_COUNT}) unread`);
  return count;
}
