import {
  type TrackerFilter,
  type TrackerSelection,
  trackerSelectionSchema,
  trackerTypeSchema,
} from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { useMemberOptions } from '@/components/members/member-options';
import { ChipRow } from '@/components/ui/chips';
import { PickerChip } from '@/components/ui/picker-chip';
import { isActiveStaff } from '@/lib/members/member-directory';
import { TRACKER_SELECTION_LABELS, TRACKER_TYPE_LABELS } from '@/lib/tracker/tracker-labels';

const TYPE_OPTIONS = trackerTypeSchema.options.map((value) => ({ value, label: TRACKER_TYPE_LABELS[value] }));
const STATE_OPTIONS = trackerSelectionSchema.options.map((value) => ({
  value,
  label: TRACKER_SELECTION_LABELS[value],
}));

interface TrackerFiltersProps {
  filter: TrackerFilter;
  selection: TrackerSelection | undefined;
  onChange: (filter: TrackerFilter) => void;
  onSelect: (selection: TrackerSelection | undefined) => void;
}

export function TrackerFilters({ filter, selection, onChange, onSelect }: TrackerFiltersProps): ReactNode {
  const memberOptions = useMemberOptions(isActiveStaff);
  return (
    <ChipRow>
      <PickerChip
        title="Person"
        anyLabel="Everyone"
        options={memberOptions}
        value={filter.memberId}
        onChange={(memberId) => onChange({ ...filter, memberId })}
      />
      <PickerChip
        title="Type"
        anyLabel="All types"
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <PickerChip title="State" anyLabel="All states" options={STATE_OPTIONS} value={selection} onChange={onSelect} />
    </ChipRow>
  );
}
