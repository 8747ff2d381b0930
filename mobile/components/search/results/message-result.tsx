import type { SearchResult } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { AuthorPrefix } from '@/components/chats/author-prefix';
import { openMessage } from '@/components/chats/chat-navigation';
import { SummaryLine, SummaryRow } from '@/components/chats/summary-row';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { useConversationTitle } from '@/hooks/use-conversation-title';

import { Highlights } from '../highlights';

export function MessageResult({ result }: { result: SearchResult<'message'> }): ReactNode {
  const title = useConversationTitle({ title: result.conversationTitle, peerMemberId: result.peerMemberId });
  return (
    <SummaryRow
      leading={<Avatar name={title} />}
      title={title}
      titleAccessory={result.parentId !== null && <Badge label="Thread" />}
      timestamp={result.createdAt}
      onPress={() => openMessage(result)}
    >
      <SummaryLine lineCount={2}>
        <AuthorPrefix authorId={result.authorId} />
        <Highlights excerpt={result.excerpt} variant="secondary" />
      </SummaryLine>
    </SummaryRow>
  );
}
