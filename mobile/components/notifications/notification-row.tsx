import type { Notification, NotificationType } from '@paraph/api-schema';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { useApiMutation } from '@/hooks/use-api';
import { ignoreError } from '@/lib/errors';
import { formatTime } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';

const REMINDER_TILE = { icon: 'alarm', tone: 'warning' } as const;

const TILES: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  approval_requested: { icon: 'fact-check', tone: 'primary' },
  approval_reminder: REMINDER_TILE,
  document_returned: { icon: 'undo', tone: 'danger' },
  document_rejected: { icon: 'block', tone: 'danger' },
  document_approved: { icon: 'check', tone: 'success' },
  document_registered: { icon: 'inventory-2', tone: 'info' },
  document_reminder: REMINDER_TILE,
  signature_requested: { icon: 'draw', tone: 'primary' },
  signature_reminder: REMINDER_TILE,
  signature_declined: { icon: 'edit-off', tone: 'danger' },
  signature_completed: { icon: 'verified', tone: 'success' },
  task_assigned: { icon: 'assignment-ind', tone: 'info' },
  task_completed: { icon: 'task-alt', tone: 'success' },
  task_due: REMINDER_TILE,
  task_reminder: REMINDER_TILE,
  mention: { icon: 'alternate-email', tone: 'info' },
  direct_message: { icon: 'forum', tone: 'info' },
};

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { id, type, title, subject, detail, path, createdAt, isRead } = notification;
  const markNotificationsRead = useApiMutation('markNotificationsRead');

  function openNotification(): void {
    router.push(path as Href);
    // Offline, the record still opens from the cache and the notification stays unread.
    if (!isRead) markNotificationsRead({ notificationId: id }).catch(ignoreError);
  }

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(!isRead && 'Unread', title, subject, detail, formatTime(createdAt))}
      onPress={openNotification}
      className="flex-row gap-3 px-4 py-3 active:opacity-60"
    >
      <IconTile {...TILES[type]} />
      <View className="flex-1 justify-center gap-0.5">
        <Text weight={isRead ? 'regular' : 'semibold'}>{title}</Text>
        {subject ? (
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {subject}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="secondary" numberOfLines={3}>
            “{detail}”
          </Text>
        ) : null}
      </View>
      <View className="items-end gap-2 pt-1">
        <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatTime(createdAt)}
        </Text>
        {!isRead && <View className="h-2.5 w-2.5 rounded-full bg-primary-fill" />}
      </View>
    </Pressable>
  );
}
