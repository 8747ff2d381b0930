import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { type ChatFilter, ChatFilterChips } from '@/components/chats/chat-filter-chips';
import { ConversationList } from '@/components/chats/conversation-list';
import { ThreadList } from '@/components/chats/thread-list';
import { SearchButton } from '@/components/search/search-button';
import { Button } from '@/components/ui/button';
import { TabHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { useApiList } from '@/hooks/use-api';
import { useHasAccess } from '@/hooks/use-workspace';

export default function ChatsScreen(): ReactNode {
  const isStaff = useHasAccess('staff');
  const [filter, setFilter] = useState<ChatFilter>('all');
  const allConversations = useApiList('listConversations', { filter: 'all' });
  const isEmpty = filter === 'all' && allConversations.data?.length === 0;

  return (
    <Screen>
      <TabHeader
        title="Chats"
        actions={isStaff && <Button label="New" icon="add" isCompact onPress={() => router.push('/chats/new')} />}
      >
        {!isEmpty && <SearchButton />}
        {!isEmpty && <ChatFilterChips value={filter} onChange={setFilter} />}
      </TabHeader>
      {filter === 'threads' ? <ThreadList /> : <ConversationList key={filter} filter={filter} />}
    </Screen>
  );
}
