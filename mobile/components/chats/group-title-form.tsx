import { endpoints } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { SubmitButton } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/text-field';
import { useValidatedForm } from '@/hooks/use-validated-form';

const formSchema = endpoints.renameGroup.input.pick({ title: true });

interface GroupTitleFormProps {
  defaultTitle: string;
  submitLabel: string;
  onSubmit: (values: { title: string }) => Promise<unknown>;
}

export function GroupTitleForm({ defaultTitle, submitLabel, onSubmit }: GroupTitleFormProps): ReactNode {
  const form = useValidatedForm({ schema: formSchema, defaultValues: { title: defaultTitle }, onSubmit });
  return (
    <>
      <FormTextField
        control={form.control}
        name="title"
        label="Group name"
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}
