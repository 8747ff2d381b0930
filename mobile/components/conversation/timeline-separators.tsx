import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatRelativeDay } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/text';

export function DaySeparator({ timestamp }: { timestamp: string }): ReactNode {
  const currentTime = useCurrentTime();
  return (
    <Text role="heading" variant="caption" weight="semibold" color="muted" className="pb-1 pt-3 text-center">
      {formatRelativeDay(timestamp, currentTime)}
    </Text>
  );
}

export function UnreadSeparator({ messageCount }: { messageCount: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-3 py-2">
      <View className="h-px flex-1 bg-primary opacity-40" />
      <Text role="heading" variant="caption" weight="semibold" color="primary">
        {formatCount(messageCount, 'new message')}
      </Text>
      <View className="h-px flex-1 bg-primary opacity-40" />
    </View>
  );
}

export function RepliesSeparator({ replyCount }: { replyCount: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-3 py-1.5">
      <Text role="heading" variant="caption" weight="semibold" color="muted">
        {replyCount === 0 ? 'No replies yet' : formatCount(replyCount, 'reply', 'replies')}
      </Text>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}
