import type { TrackerFilter, TrackerSelection } from '@paraph/api-schema';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Card } from '@/components/ui/card';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useApiQuery } from '@/hooks/use-api';
import { countSelection, TRACKER_SELECTION_LABELS } from '@/lib/tracker/tracker-labels';

const TOTALS: TrackerSelection[] = ['in_approval', 'returned', 'signing', 'stale'];

interface TrackerTotalsProps {
  filter: TrackerFilter;
  selection: TrackerSelection | undefined;
  onSelect: (selection: TrackerSelection | undefined) => void;
}

/** A tap on a total lists its items, and a second tap returns to all groups. */
export function TrackerTotals({ filter, selection, onSelect }: TrackerTotalsProps): ReactNode {
  const groups = useApiQuery('getTracker', filter).data?.groups;

  function toggleSelection(total: TrackerSelection): void {
    playSelectionHaptic();
    onSelect(total === selection ? undefined : total);
  }

  return (
    <Card className="flex-row p-1">
      {TOTALS.map((total) => {
        const count = groups && countSelection(groups, total);
        return (
          <Pressable
            key={total}
            role="button"
            accessibilityState={{ selected: total === selection }}
            onPress={() => toggleSelection(total)}
            className={clsx(
              'shrink grow items-center rounded-group px-1 py-2.5 active:opacity-60',
              total === selection ? 'bg-primary-tint' : 'bg-clear',
            )}
          >
            <Text
              variant="heading"
              color={total === 'stale' && count ? 'danger' : 'foreground'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {count ?? '–'}
            </Text>
            <Text
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              className="text-center"
            >
              {TRACKER_SELECTION_LABELS[total]}
            </Text>
          </Pressable>
        );
      })}
    </Card>
  );
}
