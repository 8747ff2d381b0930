import type { ThreadSummary } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { ItemList } from '@/components/ui/item-list';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { useApiList } from '@/hooks/use-api';
import { useConversationTitle } from '@/hooks/use-conversation-title';
import { formatMessagePreview } from '@/lib/chats/message-preview';

import { AuthorPrefix } from './author-prefix';
import { CHAT_ROW_INSET, SummaryLine, SummaryRow } from './summary-row';
import { UnreadBadges } from './unread-badges';

export function ThreadList(): ReactNode {
  const threads = useApiList('listThreads', {});
  return (
    <ItemList
      query={{ ...threads, data: threads.data?.map((thread) => ({ ...thread, id: thread.root.id })) }}
      separatorInset={CHAT_ROW_INSET}
      renderItem={(thread) => <ThreadRow thread={thread} />}
      emptyState={
        <StateMessage
          icon="subdirectory-arrow-right"
          title="No threads yet"
          description="Threads that you start, reply to or are mentioned in appear here."
        />
      }
    />
  );
}

function ThreadRow({ thread }: { thread: ThreadSummary }): ReactNode {
  const { root, lastReply, conversationTitle, peerMemberId, unreadCount, mentionCount } = thread;
  const title = useConversationTitle({ title: conversationTitle, peerMemberId });
  return (
    <SummaryRow
      leading={<Avatar name={title} size="large" />}
      title={title}
      timestamp={thread.lastReplyAt}
      onPress={() => router.push(`/chats/${root.conversationId}/threads/${root.id}`)}
    >
      <Text variant="secondary" numberOfLines={2}>
        {formatMessagePreview(root)}
      </Text>
      <SummaryLine
        leading={<Icon name="subdirectory-arrow-right" size={15} color="primary" />}
        trailing={<UnreadBadges unreadCount={unreadCount} mentionCount={mentionCount} />}
      >
        <AuthorPrefix authorId={lastReply.authorId} />
        {formatMessagePreview(lastReply)}
      </SummaryLine>
    </SummaryRow>
  );
}
