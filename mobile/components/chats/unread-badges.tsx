import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { formatCappedCount, joinDetails } from '@/lib/format/text';

interface UnreadBadgesProps {
  unreadCount: number;
  mentionCount: number;
  /** Has its own marker, because opening the conversation does not read the replies in its threads. */
  unreadReplyCount?: number;
  isMuted?: boolean;
}

export function UnreadBadges({
  unreadCount,
  mentionCount,
  unreadReplyCount = 0,
  isMuted,
}: UnreadBadgesProps): ReactNode {
  const label = joinDetails(
    unreadCount > 0 && `${formatCappedCount(unreadCount)} unread`,
    mentionCount > 0 && 'Mentions you',
    unreadReplyCount > 0 && 'New replies in Threads',
  );
  if (!label) return null;
  return (
    <View aria-label={label} collapsable={false} className="flex-row items-center gap-1 pl-1">
      {unreadReplyCount > 0 && (
        <View className="h-5 w-5 items-center justify-center rounded-full bg-primary-tint">
          <Icon name="subdirectory-arrow-right" size={13} color="primary" />
        </View>
      )}
      {mentionCount > 0 && <CountBadge value="@" />}
      <CountBadge value={unreadCount} variant={isMuted ? 'muted' : 'primary'} />
    </View>
  );
}
