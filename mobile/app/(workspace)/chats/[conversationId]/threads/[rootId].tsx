import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChatHeaderBar, ChatTitle } from '@/components/conversation/chat-header';
import { ChatSkeleton } from '@/components/conversation/chat-skeleton';
import { ChatView } from '@/components/conversation/chat-view';
import { ThreadHeader } from '@/components/conversation/thread-header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useThread } from '@/hooks/use-thread';

export default function ThreadScreen(): ReactNode {
  const { conversationId, rootId, messageId } = useLocalSearchParams<{
    conversationId: string;
    rootId: string;
    messageId?: string;
  }>();
  const query = useThread(conversationId, rootId);

  return (
    <Screen>
      <ChatHeaderBar>{query.data ? <ThreadHeader thread={query.data} /> : <ChatTitle title="Thread" />}</ChatHeaderBar>
      <QueryView query={query} skeleton={<ChatSkeleton />}>
        {({ conversation, root, readPositions }) => (
          <ChatView
            key={rootId}
            conversation={conversation}
            threadRoot={root}
            readPositions={readPositions}
            linkedMessageId={messageId}
          />
        )}
      </QueryView>
    </Screen>
  );
}
