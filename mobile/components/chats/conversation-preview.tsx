import type { ConversationSummary } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { useChatState, useDraft, useTypingStatus } from '@/hooks/use-chat';
import { formatMessagePreview, formatTextPreview } from '@/lib/chats/message-preview';
import { getOutboxStatus } from '@/lib/chats/outbox-status';

import { AuthorPrefix } from './author-prefix';

/** The text under a chat's title. What the user has not sent yet takes precedence over the last message. */
export function ConversationPreview({ conversation }: { conversation: ConversationSummary }): ReactNode {
  const { id: conversationId, lastMessage, peerMemberId } = conversation;
  const outboxStatus = useChatState(({ outbox }) => getOutboxStatus(outbox, conversationId));
  const typingStatus = useTypingStatus({ conversationId, parentId: null });
  const draft = formatTextPreview(useDraft({ conversationId, parentId: null }));

  if (outboxStatus === 'failed')
    return (
      <Text variant="secondary" color="danger">
        A message wasn’t sent
      </Text>
    );
  if (outboxStatus === 'sending') return 'Waiting to send';
  if (typingStatus)
    return (
      <Text variant="secondary" color="primary">
        {typingStatus}
      </Text>
    );
  if (draft) {
    return (
      <>
        <Text variant="secondary" color="primary">
          Draft:
        </Text>{' '}
        {draft}
      </>
    );
  }
  if (!lastMessage) return 'No messages yet';

  const isFromPeer = peerMemberId !== null && lastMessage.authorId === peerMemberId;
  return (
    <>
      {!isFromPeer && <AuthorPrefix authorId={lastMessage.authorId} />}
      {formatMessagePreview(lastMessage)}
    </>
  );
}
