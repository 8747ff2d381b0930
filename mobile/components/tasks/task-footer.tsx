import type { Task } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ConnectionHint } from '@/components/ui/notice';
import { ScreenFooter } from '@/components/ui/screen';
import { useTaskActions } from '@/hooks/use-task';
import { useIsOnline } from '@/stores/connection-store';

export function TaskFooter({ task }: { task: Task }): ReactNode {
  const isOnline = useIsOnline();
  const { completeTask, reopenTask } = useTaskActions(task.id);
  const canComplete = task.allowedActions.includes('complete');
  if (!canComplete && !task.allowedActions.includes('reopen')) return null;

  return (
    <ScreenFooter>
      {canComplete ? (
        <Button label="Mark as done" icon="check" isDisabled={!isOnline} onPress={completeTask} />
      ) : (
        <Button label="Reopen" variant="secondary" isDisabled={!isOnline} onPress={reopenTask} />
      )}
      <ConnectionHint />
    </ScreenFooter>
  );
}
