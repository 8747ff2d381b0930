import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { useInbox } from '@/hooks/use-inbox';

export function NotificationBell(): ReactNode {
  const unreadCount = useInbox().data?.unreadNotificationCount ?? 0;
  return (
    <View>
      <IconButton
        icon="notifications-none"
        color="foreground"
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        onPress={() => router.push('/notifications')}
      />
      <View aria-hidden className="pointer-events-none absolute -top-0.5 left-[23px]">
        <CountBadge value={unreadCount} isCompact />
      </View>
    </View>
  );
}
