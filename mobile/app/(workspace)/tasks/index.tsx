import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { AccessGuard } from '@/components/navigation/access-guard';
import { DEFAULT_TASK_FILTER, TaskFilters } from '@/components/tasks/task-filters';
import { TaskList } from '@/components/tasks/task-list';
import { FloatingButton } from '@/components/ui/floating-button';
import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';

export default function TasksScreen(): ReactNode {
  const [filter, setFilter] = useState(DEFAULT_TASK_FILTER);
  // Null while the search field is hidden.
  const [searchText, setSearchText] = useState<string | null>(null);
  const newKind = filter.scope === 'assigned_by_me' ? 'assignment' : 'task';
  const searchButton =
    searchText === null ? (
      <IconButton icon="search" label="Search" onPress={() => setSearchText('')} />
    ) : (
      <IconButton icon="close" label="Close search" onPress={() => setSearchText(null)} />
    );

  return (
    <AccessGuard accessLevel="staff">
      <Screen>
        <StackHeader title="Tasks" actions={searchButton}>
          {searchText !== null && (
            <SearchField value={searchText} onChangeText={setSearchText} placeholder="Search tasks" autoFocus />
          )}
          <TaskFilters filter={filter} onChange={setFilter} />
        </StackHeader>
        <TaskList
          key={`${filter.scope}/${filter.status}`}
          filter={filter}
          searchText={searchText ?? ''}
          onClearSearch={() => setSearchText(null)}
        />
        <FloatingButton icon="add" label={`New ${newKind}`} onPress={() => router.push(`/tasks/new?kind=${newKind}`)} />
      </Screen>
    </AccessGuard>
  );
}
