import type { TaskFields, taskFieldsSchema } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { FormDateField } from '@/components/ui/date-field';
import { FormTextField } from '@/components/ui/text-field';

interface TaskFormFieldsProps {
  control: Control<z.input<typeof taskFieldsSchema>, unknown, TaskFields>;
  /** Fields between the title and the due date. */
  children?: ReactNode;
}

export function TaskFormFields({ control, children }: TaskFormFieldsProps): ReactNode {
  const isDueDateOptional = useWatch({ control, name: 'kind' }) === 'task';
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs to be done?"
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        style={{ minHeight: 68 }}
      />
      {children}
      <FormDateField
        control={control}
        name="dueDate"
        label={isDueDateOptional ? 'Due date (optional)' : 'Due date'}
        isClearable={isDueDateOptional}
      />
      <FormTextField control={control} name="description" label="Notes (optional)" multiline />
    </>
  );
}
