import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { PermissionStatus } from '../permission-status';
import type { NotificationHandler, PushNotification, PushService, Unsubscribe } from '../push-service';

const ANDROID_CHANNEL_ID = 'activity';

const notificationDataSchema = z.object({ path: z.string(), workspaceId: z.string() });

export function createNativePushService(): PushService {
  // Without a handler the system shows nothing while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    register: requestPermission,
    getPermissionStatus,
    showNotification,
    dismissNotifications: Notifications.dismissAllNotificationsAsync,
    onReceive,
    onOpen,
  };
}

async function requestPermission(): Promise<PermissionStatus> {
  // Android 13 shows the permission prompt only after a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Messages and approvals',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // On Android a request pauses the activity even when it shows no prompt.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  return getPermissionStatus();
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { status } = await Notifications.getPermissionsAsync();
  return (await isChannelBlocked()) ? 'denied' : status;
}

/** Android reports the permission as granted while the user has switched off the app's only channel. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function showNotification({ id, title, body, ...data }: PushNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
  });
}

function onReceive(handler: NotificationHandler): Unsubscribe {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    forwardNotification(notification, handler),
  );
  return () => subscription.remove();
}

function onOpen(handler: NotificationHandler): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap again.
    Notifications.clearLastNotificationResponse();
    forwardNotification(response.notification, handler);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

function forwardNotification({ request }: Notifications.Notification, handler: NotificationHandler): void {
  const { title, body, data } = request.content;
  const parsedData = notificationDataSchema.safeParse(data);
  if (parsedData.success) handler({ id: request.identifier, title: title ?? '', body: body ?? '', ...parsedData.data });
}
