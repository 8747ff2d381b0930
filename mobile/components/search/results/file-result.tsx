import type { SearchResult } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { getFileIcon } from '@/components/attachments/file-icons';
import { openMessage } from '@/components/chats/chat-navigation';
import { SummaryLine, SummaryRow } from '@/components/chats/summary-row';
import { IconTile } from '@/components/ui/icon-tile';
import { useConversationTitle } from '@/hooks/use-conversation-title';
import { formatFileSize } from '@/lib/attachments/file-details';
import { joinDetails } from '@/lib/format/text';

import { Highlights } from '../highlights';

export function FileResult({ result }: { result: SearchResult<'file'> }): ReactNode {
  const title = useConversationTitle({ title: result.conversationTitle, peerMemberId: result.peerMemberId });
  return (
    <SummaryRow
      leading={<IconTile {...getFileIcon(result.attachment)} />}
      title={<Highlights excerpt={result.excerpt} variant="label" />}
      titleLineCount={2}
      timestamp={result.createdAt}
      onPress={() => openMessage({ ...result, id: result.messageId })}
    >
      <SummaryLine>{joinDetails(formatFileSize(result.attachment.sizeBytes), title)}</SummaryLine>
    </SummaryRow>
  );
}
