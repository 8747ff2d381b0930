import type { Message } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { openMessage } from '@/components/chats/chat-navigation';
import { SummaryLine, SummaryRow } from '@/components/chats/summary-row';
import { Avatar } from '@/components/ui/avatar';
import { useAuthorName } from '@/hooks/use-author-name';
import { useMember } from '@/hooks/use-members';
import { summarizeMessage } from '@/lib/chats/message-summary';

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
      <SummaryLine lineCount={4}>{summarizeMessage(message)}</SummaryLine>
    </SummaryRow>
  );
}
