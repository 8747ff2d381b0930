import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PinnedMessageRow } from '@/components/conversation-details/pinned-message-row';
import { StackHeader } from '@/components/ui/headers';
import { ItemList } from '@/components/ui/item-list';
import { ROW_INSETS } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useApiList } from '@/hooks/use-api';

export default function PinnedMessagesScreen(): ReactNode {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const messages = useApiList('listPinnedMessages', { conversationId });

  return (
    <Screen>
      <StackHeader title="Pinned messages" />
      <ItemList
        query={messages}
        separatorInset={ROW_INSETS.tile}
        renderItem={(message) => <PinnedMessageRow message={message} />}
        emptyState={
          <StateMessage
            icon="push-pin"
            title="Nothing pinned yet"
            description="Press and hold a message, then choose Pin to keep it here for everyone."
          />
        }
      />
    </Screen>
  );
}
