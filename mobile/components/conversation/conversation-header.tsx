import type { Member } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import type { OpenConversation } from '@/hooks/use-conversation';
import { useConversationTitle } from '@/hooks/use-conversation-title';
import { useMember } from '@/hooks/use-members';
import { formatCount, joinDetails } from '@/lib/format/text';

import { ChatHeader } from './chat-header';

function describeMembers({ memberIds }: OpenConversation, peer: Member | undefined): string | undefined {
  if (peer) return { invited: 'Invited', active: peer.email, removed: 'former member' }[peer.status];
  return memberIds && formatCount(memberIds.length, 'member');
}

export function ConversationHeader({ conversation }: { conversation: OpenConversation }): ReactNode {
  const title = useConversationTitle(conversation);
  const peer = useMember(conversation.peerMemberId);
  return (
    <ChatHeader
      address={{ conversationId: conversation.id, parentId: null }}
      title={title}
      subtitle={joinDetails(describeMembers(conversation, peer) ?? 'Tap for details', conversation.isMuted && 'Muted')}
      hasPartner={conversation.hasPartner}
      avatar={<Avatar name={title} />}
      titleHint="Opens the chat’s details"
      onTitlePress={() => router.push(`/chats/${conversation.id}/details`)}
    />
  );
}
