import { type TrackerFilter, trackerTypeSchema } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { useMemberOptions } from '@/components/members/member-options';
import { ChipRow } from '@/components/ui/chips';
import { PickerChip } from '@/components/ui/picker-chip';
import { isActiveStaff } from '@/lib/members/member-directory';
import { TRACKER_TYPE_LABELS } from '@/lib/tracker/tracker-labels';

const TYPE_OPTIONS = trackerTypeSchema.options.map((value) => ({ value, label: TRACKER_TYPE_LABELS[value] }));

interface TrackerFiltersProps {
  filter: TrackerFilter;
  onChange: (filter: TrackerFilter) => void;
}

export function TrackerFilters({ filter, onChange }: TrackerFiltersProps): ReactNode {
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
    </ChipRow>
  );
}
