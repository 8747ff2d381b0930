import { MAX_COMMENT_LENGTH } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FormFieldProps, FormTextField } from '@/components/ui/text-field';

export function MessageField<TInput extends FieldValues, TOutput>(props: FormFieldProps<TInput, TOutput>): ReactNode {
  return (
    <FormTextField
      {...props}
      label="Message (optional)"
      hint="It appears in the e-mail that each person gets."
      maxLength={MAX_COMMENT_LENGTH}
      multiline
    />
  );
}
