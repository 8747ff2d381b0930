import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NotificationRow } from '@/components/notifications/notification-row';
import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { ItemList } from '@/components/ui/item-list';
import { ROW_INSETS } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useApiList, useApiMutation } from '@/hooks/use-api';
import { useInbox } from '@/hooks/use-inbox';
import { formatRelativeDay } from '@/lib/format/dates';

export default function NotificationsScreen(): ReactNode {
  const query = useApiList('listNotifications', {});
  const hasUnread = Boolean(useInbox().data?.unreadNotificationCount);
  const markNotificationsRead = useApiMutation('markNotificationsRead');

  return (
    <Screen>
      <StackHeader
        title="Notifications"
        actions={
          <>
            {hasUnread && (
              <IconButton icon="done-all" label="Mark all as read" onPress={() => markNotificationsRead({})} />
            )}
            <IconButton
              icon="tune"
              label="Notification settings"
              onPress={() => router.push('/settings/notifications')}
            />
          </>
        }
      />
      <ItemList
        query={query}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        getSectionTitle={({ createdAt }) => formatRelativeDay(createdAt)}
        separatorInset={ROW_INSETS.tile}
        emptyState={
          <StateMessage
            icon="notifications-none"
            title="No notifications yet"
            description="When someone needs your decision, asks you to sign or mentions you, it shows up here."
          />
        }
      />
    </Screen>
  );
}
