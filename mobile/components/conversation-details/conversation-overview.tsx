import type { Conversation } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useApiMutation } from '@/hooks/use-api';
import { useConversationTitle } from '@/hooks/use-conversation-title';
import { useMember } from '@/hooks/use-members';
import { useHasAccess } from '@/hooks/use-workspace';
import { describeContact } from '@/lib/chats/contacts';
import { formatCount } from '@/lib/format/text';

/** The part of the details that direct chats and groups share. */
export function ConversationOverview({ conversation }: { conversation: Conversation }): ReactNode {
  const { id: conversationId, memberIds, hasPartner } = conversation;
  const title = useConversationTitle(conversation);
  const peer = useMember(conversation.peerMemberId);
  const isStaff = useHasAccess('staff');
  const setConversationMuted = useApiMutation('setConversationMuted');

  return (
    <>
      <View className="items-center gap-1 pb-2">
        <Avatar name={title} size="hero" />
        <Text role="heading" variant="title" className="mt-1 max-w-full text-center">
          {title}
        </Text>
        <View className="max-w-full flex-row items-center gap-2">
          <Text color="muted" className="shrink text-center">
            {peer ? describeContact(peer) : formatCount(memberIds.length, 'member')}
          </Text>
          {hasPartner && isStaff && <Badge label="Partner" tone="warning" />}
        </View>
      </View>
      <RowGroup separatorInset={ROW_INSETS.icon}>
        <Row icon="push-pin" title="Pinned messages" onPress={() => router.push(`/chats/${conversationId}/pins`)} />
        <Row icon="folder-open" title="Shared files" onPress={() => router.push(`/chats/${conversationId}/files`)} />
        <Row
          icon="search"
          title="Search this chat"
          onPress={() => router.push(`/search?conversationId=${conversationId}`)}
        />
        <SwitchRow
          icon="notifications-off"
          title="Mute"
          subtitle="Mentions still notify you"
          isOn={conversation.isMuted}
          onChange={(isMuted) => setConversationMuted({ conversationId, isMuted })}
        />
      </RowGroup>
    </>
  );
}
