import { MAX_SEARCH_QUERY_LENGTH, type SearchType } from '@paraph/api-schema';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SearchMessage } from '@/components/search/search-message';
import { SearchResults } from '@/components/search/search-results';
import { FilterChips } from '@/components/ui/chips';
import { BackButton } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useDebouncedText } from '@/hooks/use-debounced-text';
import { useHasAccess } from '@/hooks/use-workspace';
import { getSearchTypes, SEARCH_TYPE_LABELS } from '@/lib/search/search-list';

export default function SearchScreen(): ReactNode {
  const { conversationId } = useLocalSearchParams<{ conversationId?: string }>();
  const isStaff = useHasAccess('staff');
  const types = getSearchTypes({ isStaff, isInConversation: conversationId !== undefined });
  const [filter, setFilter] = useState<SearchType | 'all'>('all');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedText(searchText, MAX_SEARCH_QUERY_LENGTH);

  return (
    <Screen>
      <View className="flex-row items-center pr-4 pt-1">
        <BackButton hasLabel={false} />
        <View className="flex-1">
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={conversationId ? 'Search this chat' : 'Search'}
            autoFocus
          />
        </View>
      </View>
      <View className="px-4 py-2.5">
        <FilterChips
          options={[
            { value: 'all', label: 'All' },
            ...types.map((value) => ({ value, label: SEARCH_TYPE_LABELS[value] })),
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {query ? (
        <SearchResults
          key={filter}
          query={query}
          type={filter === 'all' ? undefined : filter}
          conversationId={conversationId}
          onSelectType={setFilter}
        />
      ) : (
        <SearchMessage
          icon="search"
          title={conversationId ? 'Find a message or a file' : 'Find anything'}
          description="Type a name, a file name or a few words. The first letters are enough."
        />
      )}
    </Screen>
  );
}
