import type { PermissionStatus } from '@/device/permission-status';
import type { NotificationHandler, PushNotification, PushService, Unsubscribe } from '@/device/push-service';

export interface ScriptedPushService extends PushService {
  permissionStatus: PermissionStatus;
  /** The user's answer to the system prompt. */
  permissionResponse: PermissionStatus;
  /** The content of the notification centre. */
  notifications: PushNotification[];
  /** Simulates a tap. Without an `onOpen` handler it is kept for the first one, as after a cold start. */
  openNotification(notification: PushNotification): void;
}

export function createScriptedPushService(): ScriptedPushService {
  const receiveHandlers = new Set<NotificationHandler>();
  const openHandlers = new Set<NotificationHandler>();
  let launchNotification: PushNotification | null = null;

  const pushService: ScriptedPushService = {
    permissionStatus: 'undetermined',
    permissionResponse: 'granted',
    notifications: [],
    async register() {
      if (pushService.permissionStatus === 'undetermined')
        pushService.permissionStatus = pushService.permissionResponse;
      return pushService.permissionStatus;
    },
    getPermissionStatus: async () => pushService.permissionStatus,
    async showNotification(notification) {
      pushService.notifications = [
        ...pushService.notifications.filter(({ id }) => id !== notification.id),
        notification,
      ];
      receiveHandlers.forEach((handler) => handler(notification));
    },
    async dismissNotifications() {
      pushService.notifications = [];
    },
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    onOpen(handler) {
      if (launchNotification) handler(launchNotification);
      launchNotification = null;
      return addHandler(openHandlers, handler);
    },
    openNotification(notification) {
      if (openHandlers.size === 0) launchNotification = notification;
      openHandlers.forEach((handler) => handler(notification));
    },
  };
  return pushService;
}

function addHandler(handlers: Set<NotificationHandler>, handler: NotificationHandler): Unsubscribe {
  handlers.add(handler);
  return () => handlers.delete(handler);
}
