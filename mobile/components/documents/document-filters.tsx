import type { RequestInput } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { useMemberOptions } from '@/components/members/member-options';
import { ChipRow } from '@/components/ui/chips';
import { PickerChip } from '@/components/ui/picker-chip';
import { DOCUMENT_KIND_OPTIONS, DOCUMENT_STATE_OPTIONS } from '@/lib/documents/document-labels';
import { isActiveStaff } from '@/lib/members/member-directory';

export type DocumentFilter = Pick<RequestInput<'listDocuments'>, 'kind' | 'state' | 'ownerId'>;

interface DocumentFiltersProps {
  filter: DocumentFilter;
  onChange: (filter: DocumentFilter) => void;
}

export function DocumentFilters({ filter, onChange }: DocumentFiltersProps): ReactNode {
  const ownerOptions = useMemberOptions(isActiveStaff);
  return (
    <ChipRow>
      <PickerChip
        title="Status"
        anyLabel="Any status"
        options={DOCUMENT_STATE_OPTIONS}
        value={filter.state}
        onChange={(state) => onChange({ ...filter, state })}
      />
      <PickerChip
        title="Kind"
        anyLabel="Any kind"
        options={DOCUMENT_KIND_OPTIONS}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      <PickerChip
        title="Owner"
        anyLabel="Any owner"
        options={ownerOptions}
        value={filter.ownerId}
        onChange={(ownerId) => onChange({ ...filter, ownerId })}
      />
    </ChipRow>
  );
}
