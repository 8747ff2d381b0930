import {
  MAX_SUPPORT_ATTACHMENTS,
  SUPPORT_WORKING_DAYS,
  type SupportForm,
  taskPrioritySchema,
} from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { Field } from '@/components/ui/field';
import { Segments } from '@/components/ui/segments';
import { FormSelectField } from '@/components/ui/select-field';
import { FormTextField } from '@/components/ui/text-field';
import { useColleagueOptions } from '@/hooks/use-colleague-options';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { formatCount } from '@/lib/format/text';
import { type SupportFields, supportFieldsSchema } from '@/lib/processes/process-forms';
import { TASK_PRIORITY_LABELS } from '@/lib/tasks/task-labels';

import { FileListField } from './file-list-field';
import { type ProcessFormProps, ProcessFormScreen } from './process-form-screen';

const PRIORITY_OPTIONS = taskPrioritySchema.options.map((value) => ({ value, label: TASK_PRIORITY_LABELS[value] }));

export function SupportFormScreen({
  initialValues,
  onSubmit,
  ...screenProps
}: ProcessFormProps<SupportFields, SupportForm>): ReactNode {
  const form = useValidatedForm({ schema: supportFieldsSchema, defaultValues: initialValues, onSubmit });
  const { control } = form;
  const [isUploading, setIsUploading] = useState(false);
  const colleagueOptions = useColleagueOptions();
  const { value: priority = 'normal', onChange: setPriority } = useController({ control, name: 'priority' }).field;
  const { value: files, onChange: setFiles } = useController({ control, name: 'files' }).field;
  const dueDayCount = SUPPORT_WORKING_DAYS[priority];

  return (
    <ProcessFormScreen {...screenProps} form={form} isUploading={isUploading}>
      <FormTextField control={control} name="subject" label="Subject" placeholder="What do you need help with?" />
      <FormSelectField
        control={control}
        name="assigneeId"
        label="Assignee"
        options={colleagueOptions}
        emptyText="A request goes to a colleague, and nobody else has joined yet."
      />
      <Field
        label="Priority"
        hint={dueDayCount === 0 ? 'Due today.' : `Due in ${formatCount(dueDayCount, 'working day')}.`}
      >
        <Segments options={PRIORITY_OPTIONS} value={priority} onChange={setPriority} />
      </Field>
      <FormTextField control={control} name="description" label="Description (optional)" multiline />
      <FileListField
        files={files}
        maxFileCount={MAX_SUPPORT_ATTACHMENTS}
        onChange={setFiles}
        onUploadingChange={setIsUploading}
      />
    </ProcessFormScreen>
  );
}
