import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useApiMutation } from '@/hooks/use-api';
import { useConversationTitle } from '@/hooks/use-conversation-title';
import type { OpenThread } from '@/hooks/use-thread';
import { showToast } from '@/stores/toast-store';

import { ChatHeader } from './chat-header';

export function ThreadHeader({ thread }: { thread: OpenThread }): ReactNode {
  const { conversation, root, isFollowing } = thread;
  return (
    <ChatHeader
      address={{ conversationId: conversation.id, parentId: root.id }}
      title="Thread"
      subtitle={useConversationTitle(conversation)}
      hasPartner={conversation.hasPartner}
      action={isFollowing !== undefined && <FollowButton rootId={root.id} isFollowing={isFollowing} />}
      titleHint="Shows the first message in its chat"
      onTitlePress={() => router.dismissTo(`/chats/${conversation.id}?messageId=${root.id}`)}
    />
  );
}

function FollowButton({ rootId, isFollowing }: { rootId: string; isFollowing: boolean }): ReactNode {
  const setThreadFollowed = useApiMutation('setThreadFollowed');

  async function toggleFollowing(): Promise<void> {
    await setThreadFollowed({ rootId, isFollowing: !isFollowing });
    showToast(isFollowing ? 'You no longer follow this thread' : 'You now follow this thread');
  }

  return (
    <IconButton
      icon={isFollowing ? 'notifications-active' : 'notifications-none'}
      label={isFollowing ? 'Unfollow thread' : 'Follow thread'}
      onPress={toggleFollowing}
    />
  );
}
