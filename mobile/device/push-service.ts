import type { PermissionStatus } from './permission-status';

export interface PushNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens, such as `/documents/<documentId>`. */
  path: string;
  workspaceId: string;
}

export type NotificationHandler = (notification: PushNotification) => void;
export type Unsubscribe = () => void;

export interface PushService {
  /** Prepares the Android channel and asks for the permission, unless it is granted or the system would show no prompt. */
  register(): Promise<PermissionStatus>;
  /** Android 13 and later report `denied` until `register` has asked. A blocked Android channel is `denied`. */
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Raises a local notification. */
  showNotification(notification: PushNotification): Promise<void>;
  /** Removes this app's notifications from the notification centre. */
  dismissNotifications(): Promise<void>;
  /** `handler` runs when a notification arrives while the app is open. */
  onReceive(handler: NotificationHandler): Unsubscribe;
  /** `handler` runs when the user taps a notification, and once for the tap that started the app. */
  onOpen(handler: NotificationHandler): Unsubscribe;
}
