import type { TrackerFilter, TrackerItem, TrackerSelection } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ItemList } from '@/components/ui/item-list';
import { QueryView } from '@/components/ui/query-view';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScrollContent } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useApiList, useApiQuery } from '@/hooks/use-api';
import { TRACKER_SELECTION_LABELS } from '@/lib/tracker/tracker-labels';

import { TrackerRow } from './tracker-row';

interface TrackerListProps {
  filter: TrackerFilter;
  onItemPress: (item: TrackerItem) => void;
  onSelect: (selection: TrackerSelection | undefined) => void;
  onResetFilters: () => void;
}

/** The oldest items of every state. */
export function TrackerGroups({ filter, onItemPress, onSelect, onResetFilters }: TrackerListProps): ReactNode {
  const query = useApiQuery('getTracker', filter);
  const isFiltered = Boolean(filter.memberId ?? filter.type);
  return (
    <QueryView query={query}>
      {({ groups }) => (
        <ScrollContent onRefresh={query.refetch}>
          {groups.length === 0 && (isFiltered ? <NoMatchMessage onResetFilters={onResetFilters} /> : <EmptyState />)}
          {groups.map(({ state, count, items }) => (
            <RowGroup
              key={state}
              title={`${TRACKER_SELECTION_LABELS[state]} · ${count}`}
              separatorInset={ROW_INSETS.tile}
            >
              {items.map((item) => (
                <TrackerRow key={item.id} item={item} onPress={onItemPress} />
              ))}
              {count > items.length && (
                <Row title={`Show ${count - items.length} more`} color="primary" onPress={() => onSelect(state)} />
              )}
            </RowGroup>
          ))}
        </ScrollContent>
      )}
    </QueryView>
  );
}

/** Every item of one state, or every stale item. */
export function TrackerSelectionList({
  filter,
  onItemPress,
  onSelect,
  onResetFilters,
  selection,
}: TrackerListProps & { selection: TrackerSelection }): ReactNode {
  const query = useApiList('listTrackerItems', { ...filter, selection });
  return (
    <ItemList
      query={query}
      header={
        query.data?.length !== 0 && (
          <Button label="Back to overview" variant="secondary" isCompact onPress={() => onSelect(undefined)} />
        )
      }
      getSectionTitle={() => TRACKER_SELECTION_LABELS[selection]}
      separatorInset={ROW_INSETS.tile}
      renderItem={(item) => <TrackerRow item={item} onPress={onItemPress} />}
      emptyState={<NoMatchMessage onResetFilters={onResetFilters} />}
    />
  );
}

function NoMatchMessage({ onResetFilters }: Pick<TrackerListProps, 'onResetFilters'>): ReactNode {
  return (
    <StateMessage icon="filter-list" title="Nothing matches" description="Choose another person, type or state.">
      <Button label="Clear filters" variant="secondary" isCompact onPress={onResetFilters} />
    </StateMessage>
  );
}

function EmptyState(): ReactNode {
  return (
    <StateMessage
      icon="insights"
      title="No work in progress"
      description="Your team’s documents and processes appear here as soon as they start."
    />
  );
}
