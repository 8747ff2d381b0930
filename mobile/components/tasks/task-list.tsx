import { MAX_TASK_QUERY_LENGTH, type Task } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/floating-button';
import { ItemList } from '@/components/ui/item-list';
import { StateMessage } from '@/components/ui/state-message';
import { useApiList } from '@/hooks/use-api';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDebouncedText } from '@/hooks/use-debounced-text';
import { getCalendarDate } from '@/lib/format/calendar-dates';
import { formatRelativeDay } from '@/lib/format/dates';
import { getDueSectionTitle } from '@/lib/tasks/task-labels';

import type { TaskFilter } from './task-filters';
import { TASK_ROW_INSET, TaskRow } from './task-row';

interface TaskListProps {
  filter: TaskFilter;
  searchText: string;
  onClearSearch: () => void;
}

export function TaskList({ filter, searchText, onClearSearch }: TaskListProps): ReactNode {
  const currentTime = useCurrentTime();
  const queryText = useDebouncedText(searchText, MAX_TASK_QUERY_LENGTH) || undefined;
  const query = useApiList('listTasks', { ...filter, query: queryText }, { isTransient: queryText !== undefined });

  function getSectionTitle({ status, dueDate, statusChangedAt }: Task): string {
    if (status === 'open') return getDueSectionTitle(dueDate, getCalendarDate(currentTime));
    return formatRelativeDay(statusChangedAt, currentTime);
  }

  return (
    <ItemList
      query={query}
      getSectionTitle={getSectionTitle}
      separatorInset={TASK_ROW_INSET}
      bottomClearance={FLOATING_BUTTON_CLEARANCE}
      renderItem={(task) => <TaskRow task={task} sectionTitle={getSectionTitle(task)} />}
      emptyState={queryText ? <NoMatchMessage onClearSearch={onClearSearch} /> : <EmptyState {...filter} />}
    />
  );
}

function NoMatchMessage({ onClearSearch }: Pick<TaskListProps, 'onClearSearch'>): ReactNode {
  return (
    <StateMessage icon="search-off" title="No tasks match" description="Check the spelling, or try another filter.">
      <Button label="Show all tasks" variant="secondary" isCompact onPress={onClearSearch} />
    </StateMessage>
  );
}

function EmptyState({ scope, status }: TaskFilter): ReactNode {
  if (status === 'done') {
    return <StateMessage icon="task-alt" title="Nothing done yet" description="Tick a task, and it moves here." />;
  }
  if (status === 'cancelled') {
    return (
      <StateMessage
        icon="block"
        title="Nothing cancelled"
        description="A cancelled task stays here, and can be reopened."
      />
    );
  }
  if (scope === 'assigned_by_me') {
    return (
      <StateMessage
        icon="assignment-ind"
        title="Nothing assigned"
        description="Give a colleague an assignment, and follow it here."
      >
        <Button label="Create an assignment" isCompact onPress={() => router.push('/tasks/new?kind=assignment')} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon="task-alt"
      tone="success"
      title="No open tasks"
      description="Press and hold any message to turn it into a task."
    >
      <Button label="Create a task" isCompact onPress={() => router.push('/tasks/new')} />
    </StateMessage>
  );
}
