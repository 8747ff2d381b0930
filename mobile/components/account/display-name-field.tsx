import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FormFieldProps, FormTextField } from '@/components/ui/text-field';

export function DisplayNameField<TInput extends FieldValues, TOutput>(
  props: FormFieldProps<TInput, TOutput>,
): ReactNode {
  return (
    <FormTextField
      {...props}
      label="Your name"
      hint="Shown in chats, approvals and signatures."
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
