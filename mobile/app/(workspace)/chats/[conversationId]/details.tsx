import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConversationOverview } from '@/components/conversation-details/conversation-overview';
import { ConversationDetailsSkeleton } from '@/components/conversation-details/details-skeleton';
import { GroupDetails } from '@/components/conversation-details/group-details';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { useApiQuery } from '@/hooks/use-api';

export default function ConversationDetailsScreen(): ReactNode {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const query = useApiQuery('getConversation', { conversationId });

  return (
    <Screen>
      <StackHeader />
      <QueryView query={query} skeleton={<ConversationDetailsSkeleton />}>
        {(conversation) =>
          conversation.type === 'group' ? (
            <GroupDetails group={conversation} onRefresh={query.refetch} />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <ConversationOverview conversation={conversation} />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
