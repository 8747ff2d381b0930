import type { Notification } from '@paraph/api-schema';

/** Whether the screen at `pathname` is the one that `notification` opens. */
export function isNotificationTarget(notification: Pick<Notification, 'path'>, pathname: string): boolean {
  return notification.path.split('?')[0] === pathname;
}

/** The id of the document or task that the screen at `pathname` shows. */
export function getOpenRecordId(pathname: string): string | undefined {
  return /^\/(?:documents|tasks)\/([0-9a-f-]{36})/.exec(pathname)?.[1];
}
