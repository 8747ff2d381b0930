import type { Notification } from '@paraph/api-schema';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '@/hooks/use-app-services';
import { useInbox } from '@/hooks/use-inbox';
import { usePushPermission } from '@/hooks/use-push-permission';
import { useCurrentWorkspace, useWorkspaceRuntime } from '@/hooks/use-workspace';
import { ignoreError } from '@/lib/errors';
import { getTimeZone } from '@/lib/format/time-zone';
import { getOpenRecordId, isNotificationTarget } from '@/lib/notifications/notification-routes';
import { invalidateRecordTypes } from '@/lib/queries/query-client';

/** Raises local notifications from socket events, and marks those about the open document or task as read. */
export function NotificationListener(): null {
  const { api, queryClient, socket } = useWorkspaceRuntime();
  const { pushService } = useDeviceServices();
  const workspaceId = useCurrentWorkspace().id;
  const permissionStatus = usePushPermission();
  const unreadCount = useInbox().data?.unreadNotificationCount;
  const pathname = usePathname();
  const recordId = getOpenRecordId(pathname);

  const handleNotification = useEffectEvent((notification: Notification) => {
    void invalidateRecordTypes(queryClient, ['notification']);
    const isOnScreen = AppState.currentState === 'active' && isNotificationTarget(notification, pathname);
    if (isOnScreen || permissionStatus !== 'granted') return;
    const { id, title, subject, detail, path } = notification;
    void pushService.showNotification({
      id,
      title,
      body: [subject, detail].filter(Boolean).join(': '),
      path,
      workspaceId,
    });
  });

  useEffect(() => {
    // The next connection repeats a request that fails.
    const reportTimeZone = (): void => void api.updateReminderTimeZone({ timeZone: getTimeZone() }).catch(ignoreError);
    socket.on('connect', reportTimeZone).on('notification:new', handleNotification);
    return () => void socket.off('connect', reportTimeZone).off('notification:new', handleNotification);
  }, [api, socket]);

  useEffect(() => {
    if (!recordId || !unreadCount || AppState.currentState === 'background') return;
    api.markNotificationsRead({ recordId }).catch(ignoreError);
  }, [api, recordId, unreadCount]);

  return null;
}
