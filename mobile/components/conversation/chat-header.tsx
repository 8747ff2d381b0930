import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { BackButton } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useTypingStatus } from '@/hooks/use-chat';
import { useHasAccess } from '@/hooks/use-workspace';
import type { ChatAddress } from '@/lib/chat/chat-address';

/** The bar alone is shown while the conversation loads or is unavailable. */
export function ChatHeaderBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center border-b border-control py-1 pr-2">
      <BackButton hasLabel={false} />
      {children}
    </View>
  );
}

export function ChatTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {title}
    </Text>
  );
}

interface ChatHeaderProps {
  address: ChatAddress;
  title: string;
  /** Replaced by the typing indicator while someone types. */
  subtitle: string;
  hasPartner: boolean;
  avatar?: ReactNode;
  action?: ReactNode;
  titleHint: string;
  onTitlePress: () => void;
}

export function ChatHeader({
  address,
  title,
  subtitle,
  hasPartner,
  avatar,
  action,
  titleHint,
  onTitlePress,
}: ChatHeaderProps): ReactNode {
  const typingStatus = useTypingStatus(address);
  const isStaff = useHasAccess('staff');
  const { conversationId } = address;
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={titleHint}
        onPress={onTitlePress}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-60"
      >
        {avatar}
        <View className="flex-1">
          <ChatTitle title={title} />
          <View className="flex-row items-center gap-1.5">
            {hasPartner && isStaff && <Badge label="Partner" tone="warning" />}
            <Text
              variant="caption"
              color={typingStatus ? 'primary' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              className="shrink"
            >
              {typingStatus ?? subtitle}
            </Text>
          </View>
        </View>
      </Pressable>
      {action}
      <IconButton
        icon="search"
        label="Search this chat"
        onPress={() => router.push({ pathname: '/search', params: { conversationId } })}
      />
    </>
  );
}
