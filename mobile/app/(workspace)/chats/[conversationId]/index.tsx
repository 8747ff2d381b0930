import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChatHeaderBar } from '@/components/conversation/chat-header';
import { ChatSkeleton } from '@/components/conversation/chat-skeleton';
import { ChatView } from '@/components/conversation/chat-view';
import { ConversationHeader } from '@/components/conversation/conversation-header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useConversation, useLinkedMessage } from '@/hooks/use-conversation';

export default function ConversationScreen(): ReactNode {
  const { conversationId, messageId } = useLocalSearchParams<{ conversationId: string; messageId?: string }>();
  const query = useConversation(conversationId);
  const linkedRootId = useLinkedMessage(conversationId, messageId)?.parentId;
  if (linkedRootId)
    return <Redirect href={`/chats/${conversationId}/threads/${linkedRootId}?messageId=${messageId}`} />;

  return (
    <Screen>
      <ChatHeaderBar>{query.data && <ConversationHeader conversation={query.data} />}</ChatHeaderBar>
      <QueryView query={query} skeleton={<ChatSkeleton />}>
        {(conversation) => (
          <ChatView
            key={conversationId}
            conversation={conversation}
            readPositions={conversation}
            linkedMessageId={messageId}
          />
        )}
      </QueryView>
    </Screen>
  );
}
