import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InboxContent } from '@/components/inbox/inbox-content';
import { InboxSkeleton } from '@/components/inbox/inbox-skeleton';
import { OfflinePreloader } from '@/components/inbox/offline-preloader';
import { QuickActions } from '@/components/inbox/quick-actions';
import { SetupGuide } from '@/components/inbox/setup-guide';
import { WorkspaceSwitcher } from '@/components/inbox/workspace-switcher';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { PermissionNotice } from '@/components/notifications/permission-notice';
import { TabHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useInbox } from '@/hooks/use-inbox';
import { formatLongDate } from '@/lib/format/dates';

export default function InboxScreen(): ReactNode {
  const currentTime = useCurrentTime();
  const query = useInbox();
  return (
    <Screen>
      <View className="flex-row items-center justify-between gap-2 pl-4 pr-3 pt-2">
        <WorkspaceSwitcher />
        <View className="flex-row">
          <IconButton icon="search" label="Search" color="foreground" onPress={() => router.push('/search')} />
          <NotificationBell />
        </View>
      </View>
      <TabHeader title="Inbox" subtitle={formatLongDate(currentTime)} />
      <QueryView query={query} skeleton={<InboxSkeleton />}>
        {(inbox) => (
          <ScrollContent onRefresh={query.refetch}>
            <PermissionNotice />
            <InboxContent inbox={inbox} />
            <SetupGuide />
            <QuickActions />
          </ScrollContent>
        )}
      </QueryView>
      {query.data && <OfflinePreloader inbox={query.data} />}
    </Screen>
  );
}
