import type { SearchType } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ItemList } from '@/components/ui/item-list';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { useApiList } from '@/hooks/use-api';
import { buildSearchListItems, SEARCH_TYPE_LABELS, type SearchListItem } from '@/lib/search/search-list';

import { SearchMessage } from './search-message';
import { SearchResultRow } from './search-result-row';

const PAGE_SIZE = 20;
const OVERVIEW_RESULT_COUNT = 3;

interface SearchResultsProps {
  query: string;
  /** Without it, the first results of every type are shown. */
  type?: SearchType;
  conversationId?: string;
  onSelectType: (type: SearchType) => void;
}

export function SearchResults({ query, type, conversationId, onSelectType }: SearchResultsProps): ReactNode {
  const limit = type ? PAGE_SIZE : OVERVIEW_RESULT_COUNT + 1;
  const results = useApiList('search', { query, type, conversationId, limit }, { isTransient: true });

  function renderItem({ type: itemType, result }: SearchListItem): ReactNode {
    if (result) return <SearchResultRow result={result} />;
    const title = `Show all ${SEARCH_TYPE_LABELS[itemType].toLowerCase()}`;
    return <Row title={title} color="primary" hasChevron onPress={() => onSelectType(itemType)} />;
  }

  // A failure keeps its natural height at the top of the screen, because the keyboard covers the middle.
  const hasFailed = results.data === undefined && Boolean(results.error);

  return (
    <View className={hasFailed ? 'shrink' : 'flex-1'}>
      <ItemList
        query={{
          ...results,
          data: results.data && buildSearchListItems(results.data, type ? Infinity : OVERVIEW_RESULT_COUNT),
        }}
        getSectionTitle={type ? undefined : (item) => SEARCH_TYPE_LABELS[item.type]}
        separatorInset={ROW_INSETS.tile}
        renderItem={renderItem}
        emptyState={
          <SearchMessage icon="search-off" title="No results" description="Check the spelling, or try fewer words." />
        }
      />
    </View>
  );
}
