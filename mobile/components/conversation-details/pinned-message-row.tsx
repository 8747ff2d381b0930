import type { Message } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { openMessage } from '@/components/chats/chat-navigation';
import { SummaryLine, SummaryRow } from '@/components/chats/summary-row';
import { Avatar } from '@/components/ui/avatar';
import { useAuthorName } from '@/hooks/use-author-name';
import { useMember } from '@/hooks/use-members';
import { formatMessagePreview } from '@/lib/chats/message-preview';

export function PinnedMessageRow({ message }: { message: Message }): ReactNode {
  const authorName = useAuthorName(message.authorId);
  const author = useMember(message.authorId);
  return (
    <SummaryRow
      leading={<Avatar name={author?.displayName ?? authorName} />}
      title={authorName}
      timestamp={message.createdAt}
      onPress={() => openMessage(message)}
    >
      <SummaryLine lineCount={4}>{formatMessagePreview(message)}</SummaryLine>
    </SummaryRow>
  );
}
