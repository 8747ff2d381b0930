import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SharedFileRow } from '@/components/conversation-details/shared-file-row';
import { StackHeader } from '@/components/ui/headers';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useApiList } from '@/hooks/use-api';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatRelativeDay } from '@/lib/format/dates';

export default function SharedFilesScreen(): ReactNode {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const files = useApiList('listSharedFiles', { conversationId });
  const currentTime = useCurrentTime();

  return (
    <Screen>
      <StackHeader title="Shared files" />
      <ItemList
        query={{ ...files, data: files.data?.map((file) => ({ ...file, id: `${file.messageId}:${file.position}` })) }}
        getSectionTitle={(file) => formatRelativeDay(file.createdAt, currentTime)}
        renderItem={(file) => <SharedFileRow conversationId={conversationId} file={file} />}
        emptyState={
          <StateMessage
            icon="folder-open"
            title="No files yet"
            description="Documents and photos sent in this chat appear here."
          />
        }
      />
    </Screen>
  );
}
