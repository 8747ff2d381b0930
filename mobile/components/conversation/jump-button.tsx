import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CountBadge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { useChatState } from '@/hooks/use-chat';
import { useCurrentMember } from '@/hooks/use-workspace';
import { type ChatAddress, getAddressKey } from '@/lib/chat/chat-address';
import { findTimeline } from '@/lib/chat/timeline';
import { filterUnreadMessages } from '@/lib/chat/timeline-rows';

export function JumpButton({ address, onPress }: { address: ChatAddress; onPress: () => void }): ReactNode {
  const member = useCurrentMember();
  const { conversationId, parentId } = address;
  const timeline = useChatState(({ conversations }) =>
    findTimeline(conversations[conversationId], { parentId, anchorId: null }),
  );
  const after = useChatState(({ ownReadPositions }) => ownReadPositions[getAddressKey(address)] ?? Infinity);
  const unreadMessages = filterUnreadMessages(timeline?.messages ?? [], member.id, { after, through: Infinity });

  return (
    <Pressable
      role="button"
      aria-label="Jump to latest"
      onPress={onPress}
      className="absolute bottom-3 right-3 h-11 w-11 items-center justify-center rounded-full border border-border bg-card active:opacity-70"
    >
      <Icon name="keyboard-arrow-down" size={28} color="foreground" />
      <View className="absolute -top-3">
        <CountBadge value={unreadMessages.length} />
      </View>
    </Pressable>
  );
}
