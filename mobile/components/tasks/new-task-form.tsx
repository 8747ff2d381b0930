import { type Message, summarizeMessage, taskFieldsSchema, type TaskKind, taskKindSchema } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useMemberOptions } from '@/components/members/member-options';
import { Field } from '@/components/ui/field';
import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { RowGroup } from '@/components/ui/row-group';
import { Segments } from '@/components/ui/segments';
import { FormSelectField } from '@/components/ui/select-field';
import { useApiMutation } from '@/hooks/use-api';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useCurrentMember, useCurrentWorkspace } from '@/hooks/use-workspace';
import { isActiveStaff } from '@/lib/members/member-directory';
import { buildTaskDefaults, type NewTaskParams } from '@/lib/tasks/task-defaults';
import { TASK_KIND_LABELS } from '@/lib/tasks/task-labels';
import { showToast } from '@/stores/toast-store';

import { SourceExcerpt } from './source-excerpt';
import { TaskFormFields } from './task-form-fields';

const KIND_OPTIONS = taskKindSchema.options.map((value) => ({ value, label: TASK_KIND_LABELS[value] }));

export function NewTaskForm({ params, message }: { params: NewTaskParams; message?: Message }): ReactNode {
  const currentMemberId = useCurrentMember().id;
  const { country } = useCurrentWorkspace();
  const createTask = useApiMutation('createTask');
  const idempotencyKey = useIdempotencyKey();
  const form = useValidatedForm({
    schema: taskFieldsSchema,
    defaultValues: buildTaskDefaults(params, currentMemberId, useCurrentTime(), country),
    async onSubmit(values) {
      const task = await createTask({ ...values, messageId: message?.id, idempotencyKey });
      showToast(`${TASK_KIND_LABELS[task.kind]} created`, {
        label: 'View',
        onPress: () => router.push(`/tasks/${task.id}`),
      });
      navigateBack();
    },
  });
  const [kind = 'task', assigneeId] = useWatch({ control: form.control, name: ['kind', 'assigneeId'] });
  const assigneeOptions = useMemberOptions(
    (member) => isActiveStaff(member) && (kind === 'task' || member.id !== currentMemberId),
  );

  function selectKind(selectedKind: TaskKind): void {
    form.setValue('kind', selectedKind);
    if (selectedKind === 'assignment' && assigneeId === currentMemberId) form.setValue('assigneeId', '');
    if (selectedKind === 'task' && assigneeId === '') form.setValue('assigneeId', currentMemberId);
  }

  return (
    <FormScreen title={`${message ? 'Make' : 'New'} ${kind}`} form={form} submitLabel={`Create ${kind}`}>
      <Segments options={KIND_OPTIONS} value={kind} onChange={selectKind} />
      <TaskFormFields control={form.control}>
        <FormSelectField
          control={form.control}
          name="assigneeId"
          label="Assignee"
          hint={kind === 'assignment' ? 'You’ll be notified when it’s done.' : undefined}
          options={assigneeOptions}
          emptyText="An assignment goes to a colleague, and nobody else has joined yet."
        />
      </TaskFormFields>
      {message && (
        <Field label="Source message" hint="Someone outside this chat sees only this excerpt.">
          <RowGroup>
            <SourceExcerpt text={summarizeMessage(message)} authorId={message.authorId} />
          </RowGroup>
        </Field>
      )}
    </FormScreen>
  );
}
