import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TaskDetails } from '@/components/tasks/task-details';
import { TaskFooter } from '@/components/tasks/task-footer';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { DetailsSkeleton } from '@/components/ui/skeleton';
import { useTask } from '@/hooks/use-task';

export default function TaskScreen(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const query = useTask(taskId);
  const canEdit = !query.error && query.data?.allowedActions.includes('edit');

  return (
    <Screen>
      <StackHeader
        actions={
          canEdit && (
            <Button label="Edit" variant="plain" isCompact onPress={() => router.push(`/tasks/${taskId}/edit`)} />
          )
        }
      />
      <QueryView query={query} skeleton={<DetailsSkeleton />}>
        {(task) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <TaskDetails task={task} />
            </ScrollContent>
            <TaskFooter task={task} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
