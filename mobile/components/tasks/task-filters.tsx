import { type TaskScope, type TaskStatus, taskStatusSchema } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { FilterChips } from '@/components/ui/chips';
import type { Option } from '@/components/ui/option';
import { Segments } from '@/components/ui/segments';
import { useApiQuery } from '@/hooks/use-api';
import { formatCappedCount, joinDetails } from '@/lib/format/text';
import { TASK_STATUS_LABELS } from '@/lib/tasks/task-labels';

const SCOPE_OPTIONS: Option<TaskScope>[] = [
  { value: 'assigned_to_me', label: 'Assigned to me' },
  { value: 'assigned_by_me', label: 'Assigned by me' },
];

export interface TaskFilter {
  scope: TaskScope;
  status: TaskStatus;
}

export const DEFAULT_TASK_FILTER: TaskFilter = { scope: 'assigned_to_me', status: 'open' };

export function TaskFilters({
  filter,
  onChange,
}: {
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
}): ReactNode {
  const openCount = useApiQuery('countOpenTasks', {}).data?.[filter.scope] ?? 0;
  const statusOptions = taskStatusSchema.options.map((value) => ({
    value,
    label: joinDetails(TASK_STATUS_LABELS[value], value === 'open' && openCount > 0 && formatCappedCount(openCount)),
  }));
  return (
    <>
      <Segments options={SCOPE_OPTIONS} value={filter.scope} onChange={(scope) => onChange({ ...filter, scope })} />
      <FilterChips
        options={statusOptions}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </>
  );
}
