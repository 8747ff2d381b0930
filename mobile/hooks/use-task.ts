import type { Task } from '@paraph/api-schema';

import { playSuccessHaptic } from '@/components/ui/haptics';
import type { QueryState } from '@/components/ui/query-view';
import { findListedItem } from '@/lib/queries/find-listed-item';
import { showToast } from '@/stores/toast-store';

import { useApiMutation, useApiQuery } from './use-api';
import { useWorkspaceRuntime } from './use-workspace';

type TaskActions = Record<'completeTask' | 'cancelTask' | 'reopenTask', () => Promise<unknown>>;

/** Falls back to the task's row in a list, so that it opens at once, and offline, also on its first visit. */
export function useTask(taskId: string): QueryState<Task> {
  const { queryClient } = useWorkspaceRuntime();
  const { data, error, refetch } = useApiQuery('getTask', { taskId });
  const listedTask = findListedItem<Task>(queryClient, { queryKey: ['listTasks'], type: 'active' }, taskId);
  return { data: data ?? listedTask, error, refetch };
}

/** Completing and cancelling each show a toast with Undo. */
export function useTaskActions(taskId: string): TaskActions {
  const sendComplete = useApiMutation('completeTask');
  const sendCancel = useApiMutation('cancelTask');
  const sendReopen = useApiMutation('reopenTask');
  const reopenTask = (): Promise<Task> => sendReopen({ taskId });

  async function completeTask(): Promise<void> {
    await sendComplete({ taskId });
    playSuccessHaptic();
    showToast('Marked as done', { label: 'Undo', onPress: reopenTask });
  }

  async function cancelTask(): Promise<void> {
    await sendCancel({ taskId });
    showToast('Task cancelled', { label: 'Undo', onPress: reopenTask });
  }

  return { completeTask, cancelTask, reopenTask };
}
