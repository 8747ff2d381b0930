import type { Notification } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { formatNotificationTitle } from './notification-types';

export type NotificationRow = Omit<Notification, 'title'> & { actorName: string | null };

export const NOTIFICATION_COLUMNS = sql`
  id, type, actor_id, subject, detail, path, created_at, is_read,
  (SELECT display_name FROM members WHERE members.id = actor_id) AS actor_name`;

export function convertToNotification({ actorName, ...row }: NotificationRow): Notification {
  return { ...row, title: formatNotificationTitle(row.type, actorName) };
}
