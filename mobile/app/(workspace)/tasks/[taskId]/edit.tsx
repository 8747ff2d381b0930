import { type Task, taskFieldsSchema } from '@paraph/api-schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TaskFormFields } from '@/components/tasks/task-form-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiMutation } from '@/hooks/use-api';
import { useTask } from '@/hooks/use-task';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { getTaskTypeLabel } from '@/lib/tasks/task-labels';

export default function EditTaskScreen(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const query = useTask(taskId);
  return (
    <QueryScreen title="Edit task" query={query}>
      {(task) => <EditTaskForm task={task} />}
    </QueryScreen>
  );
}

function EditTaskForm({ task }: { task: Task }): ReactNode {
  const updateTask = useApiMutation('updateTask');
  const form = useValidatedForm({
    schema: taskFieldsSchema,
    defaultValues: task,
    async onSubmit({ title, description, dueDate }) {
      await updateTask({ taskId: task.id, title, description, dueDate });
      navigateBack();
    },
  });
  return (
    <FormScreen title={`Edit ${getTaskTypeLabel(task).toLowerCase()}`} form={form} submitLabel="Save">
      <TaskFormFields control={form.control} />
    </FormScreen>
  );
}
