import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/theme';

import { type QueryState, QueryView } from './query-view';
import { GroupItem, SectionHeader } from './row-group';
import { ScrollContent, useRefreshControl } from './screen';
import { CardsSkeleton, RowsSkeleton } from './skeleton';
import { Spinner } from './spinner';

export interface ListQueryState<TItem> extends QueryState<TItem[]> {
  loadNextPage?: () => void;
  isLoadingNextPage?: boolean;
}

interface ItemListProps<TItem> {
  query: ListQueryState<TItem>;
  renderItem: (item: TItem) => ReactNode;
  /** A `StateMessage`. */
  emptyState: ReactNode;
  /** `rows` puts the items on one rounded card; `cards` spaces items that draw their own. */
  layout?: 'rows' | 'cards';
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: TItem) => string;
  separatorInset?: number;
  /** Scrolls with the items. */
  header?: ReactNode;
  /** Lets the last item scroll clear of a floating button. */
  bottomClearance?: number;
}

const INITIAL_ROW_COUNT = 15;
const WINDOW_SCREEN_COUNT = 7;

/**
 * A virtualized list with every state of its query, pull to refresh and paging. It is a FlatList, because FlashList
 * 2.0.2 throws when its data shrinks while it is hidden, as in an inactive tab.
 */
export function ItemList<TItem extends { id: string }>({
  query,
  renderItem,
  emptyState,
  layout = 'rows',
  getSectionTitle,
  separatorInset,
  header,
  bottomClearance = 0,
}: ItemListProps<TItem>): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);

  function renderCell(item: TItem, previousItem: TItem | undefined, nextItem: TItem | undefined): ReactNode {
    const sectionTitle = getSectionTitle?.(item);
    const isFirst = !previousItem || getSectionTitle?.(previousItem) !== sectionTitle;
    const isLast = !nextItem || getSectionTitle?.(nextItem) !== sectionTitle;
    return (
      <View className={layout === 'cards' || isLast ? 'pb-3' : 'pb-0'}>
        {isFirst && sectionTitle ? <SectionHeader title={sectionTitle} /> : null}
        {layout === 'cards' ? (
          renderItem(item)
        ) : (
          <GroupItem isFirst={isFirst} isLast={isLast} separatorInset={separatorInset}>
            {renderItem(item)}
          </GroupItem>
        )}
      </View>
    );
  }

  return (
    <QueryView query={query} skeleton={layout === 'cards' ? <CardsSkeleton /> : <RowsSkeleton />}>
      {(items) =>
        items.length === 0 ? (
          <ScrollContent onRefresh={query.refetch}>
            {header}
            <View className="grow" style={{ paddingBottom: bottomClearance }}>
              {emptyState}
            </View>
          </ScrollContent>
        ) : (
          <FlatList
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => <>{renderCell(item, items[index - 1], items[index + 1])}</>}
            ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
            ListFooterComponent={query.isLoadingNextPage ? <Spinner /> : null}
            onEndReached={query.loadNextPage}
            refreshControl={refreshControl}
            initialNumToRender={INITIAL_ROW_COUNT}
            windowSize={WINDOW_SCREEN_COUNT}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{
              paddingHorizontal: SCREEN_MARGIN,
              paddingBottom: insets.bottom + SCREEN_MARGIN + bottomClearance,
            }}
          />
        )
      }
    </QueryView>
  );
}
