import type { TrackerFilter, TrackerItem, TrackerSelection } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { AccessGuard } from '@/components/navigation/access-guard';
import { TrackerFilters } from '@/components/tracker/tracker-filters';
import { TrackerItemSheet } from '@/components/tracker/tracker-item-sheet';
import { TrackerGroups, TrackerSelectionList } from '@/components/tracker/tracker-lists';
import { TrackerTotals } from '@/components/tracker/tracker-totals';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { getTimeZone } from '@/lib/format/time-zone';

export default function TrackerScreen(): ReactNode {
  const [filter, setFilter] = useState<TrackerFilter>(() => ({ timeZone: getTimeZone() }));
  const [selection, setSelection] = useState<TrackerSelection>();
  // The item outlives isSheetOpen, so that the sheet keeps its content while it closes.
  const [sheetItem, setSheetItem] = useState<TrackerItem>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(item: TrackerItem): void {
    setSheetItem(item);
    setIsSheetOpen(true);
  }

  function resetFilters(): void {
    setFilter({ timeZone: filter.timeZone });
    setSelection(undefined);
  }

  return (
    <AccessGuard accessLevel="manager">
      <Screen>
        <StackHeader title="Work Tracker">
          <TrackerTotals filter={filter} selection={selection} onSelect={setSelection} />
          <TrackerFilters filter={filter} onChange={setFilter} />
        </StackHeader>
        {selection ? (
          <TrackerSelectionList
            key={selection}
            filter={filter}
            selection={selection}
            onSelect={setSelection}
            onItemPress={openSheet}
            onResetFilters={resetFilters}
          />
        ) : (
          <TrackerGroups
            filter={filter}
            onSelect={setSelection}
            onItemPress={openSheet}
            onResetFilters={resetFilters}
          />
        )}
        <TrackerItemSheet item={sheetItem} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
      </Screen>
    </AccessGuard>
  );
}
