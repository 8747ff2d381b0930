import type { Conversation } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { NewDirectChat } from '@/components/chats/new-direct-chat';
import { NewGroup } from '@/components/chats/new-group';
import { AccessGuard } from '@/components/navigation/access-guard';
import { StackHeader } from '@/components/ui/headers';
import type { Option } from '@/components/ui/option';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Segments } from '@/components/ui/segments';

const TYPE_OPTIONS: Option<Conversation['type']>[] = [
  { value: 'direct', label: 'Direct' },
  { value: 'group', label: 'Group' },
];

export default function NewChatScreen(): ReactNode {
  const [type, setType] = useState<Conversation['type']>('direct');
  const [searchText, setSearchText] = useState('');

  return (
    <AccessGuard accessLevel="staff">
      <Screen>
        <StackHeader title="New chat">
          <Segments options={TYPE_OPTIONS} value={type} onChange={setType} />
          <SearchField value={searchText} onChangeText={setSearchText} placeholder="Name or e-mail" />
        </StackHeader>
        {type === 'direct' ? <NewDirectChat searchText={searchText} /> : <NewGroup searchText={searchText} />}
      </Screen>
    </AccessGuard>
  );
}
