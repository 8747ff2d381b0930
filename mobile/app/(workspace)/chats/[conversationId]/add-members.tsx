import type { Member } from '@paraph/api-schema';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ContactPicker } from '@/components/chats/contact-picker';
import { AccessGuard } from '@/components/navigation/access-guard';
import { Button } from '@/components/ui/button';
import { navigateBack, StackHeader } from '@/components/ui/headers';
import { ConnectionHint, Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useApiMutation, useApiQuery } from '@/hooks/use-api';
import { formatCount } from '@/lib/format/text';
import { useIsOnline } from '@/stores/connection-store';
import { showToast } from '@/stores/toast-store';

export default function AddGroupMembersScreen(): ReactNode {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const group = useApiQuery('getConversation', { conversationId });
  const addGroupMembers = useApiMutation('addGroupMembers');
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<Member[]>([]);

  async function addSelection(): Promise<void> {
    await addGroupMembers({ conversationId, memberIds: selection.map(({ id }) => id) });
    showToast(`${formatCount(selection.length, 'person', 'people')} added`);
    navigateBack();
  }

  return (
    <AccessGuard accessLevel="staff">
      <Screen>
        <StackHeader title="Add people">
          <SearchField value={searchText} onChangeText={setSearchText} placeholder="Name or e-mail" />
        </StackHeader>
        <QueryView query={group}>
          {({ memberIds }) => (
            <ContactPicker
              searchText={searchText}
              excludedIds={memberIds}
              selection={selection}
              onChange={setSelection}
            >
              {selection.some(({ role }) => role === 'partner') && (
                <Notice tone="warning" message="Partners see only the messages sent after you add them." />
              )}
              <Button label="Add to group" isDisabled={selection.length === 0 || !isOnline} onPress={addSelection} />
              <ConnectionHint />
            </ContactPicker>
          )}
        </QueryView>
      </Screen>
    </AccessGuard>
  );
}
