import { type Mailbox, MAX_SEARCH_QUERY_LENGTH } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FilterChips } from '@/components/ui/chips';
import { ItemList } from '@/components/ui/item-list';
import type { Option } from '@/components/ui/option';
import { ROW_INSETS } from '@/components/ui/row';
import { SearchField } from '@/components/ui/search-field';
import { useApiList, useApiMutation } from '@/hooks/use-api';
import { useDebouncedText } from '@/hooks/use-debounced-text';
import { useInitialMailRefresh } from '@/hooks/use-initial-mail-refresh';
import { formatCappedCount, joinDetails } from '@/lib/format/text';

import { EmptyMailList, type MailFilter } from './empty-mail-list';
import { MailRow } from './mail-row';
import { SyncStatus } from './sync-status';

export function MailList({ mailbox }: { mailbox: Mailbox }): ReactNode {
  const { status, syncedCount, unreadCount } = mailbox;
  const [filter, setFilter] = useState<MailFilter>('all');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedText(searchText, MAX_SEARCH_QUERY_LENGTH) || undefined;
  const mailItems = useApiList('listMailItems', { filter, query }, { isTransient: query !== undefined });
  const refreshMailbox = useApiMutation('refreshMailbox');
  useInitialMailRefresh(mailbox);

  const filterOptions: Option<MailFilter>[] = [
    { value: 'all', label: 'All' },
    { value: 'unread', label: joinDetails('Unread', unreadCount > 0 && formatCappedCount(unreadCount)) },
    { value: 'attachments', label: 'Attachments' },
  ];

  function resetFilters(): void {
    setFilter('all');
    setSearchText('');
  }

  return (
    <>
      {syncedCount > 0 && (
        <View className="gap-2 px-4 pb-2.5">
          <SearchField value={searchText} onChangeText={setSearchText} placeholder="Search mail" />
          <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
        </View>
      )}
      <ItemList
        query={{ ...mailItems, refetch: () => refreshMailbox({}) }}
        header={status !== 'ready' && syncedCount > 0 && <SyncStatus mailbox={mailbox} />}
        separatorInset={ROW_INSETS.avatar}
        renderItem={(mail) => <MailRow mail={mail} />}
        emptyState={
          <EmptyMailList mailbox={mailbox} listKind={query ? 'search' : filter} onResetFilters={resetFilters} />
        }
      />
    </>
  );
}
