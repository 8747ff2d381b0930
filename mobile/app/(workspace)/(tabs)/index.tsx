import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WorkspaceSwitcher } from '@/components/inbox/workspace-switcher';
import { TabHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatLongDate } from '@/lib/format/dates';

export default function InboxScreen(): ReactNode {
  const currentTime = useCurrentTime();
  return (
    <Screen>
      <View className="flex-row items-center justify-between gap-2 px-4 pt-2">
        <WorkspaceSwitcher />
      </View>
      <TabHeader title="Inbox" subtitle={formatLongDate(currentTime)} />
    </Screen>
  );
}
