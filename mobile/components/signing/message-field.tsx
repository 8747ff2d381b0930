import { MAX_COMMENT_LENGTH } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FormFieldProps, FormTextField } from '@/components/ui/text-field';

export function MessageField<TInput extends FieldValues, TOutput>(props: FormFieldProps<TInput, TOutput>): ReactNode {
  return (
    <FormTextField
      {...props}
      label="Message (optional)"
      hint="It goes into the e-mail to everyone above."
      maxLength={MAX_COMMENT_LENGTH}
      multiline
    />
  );
}
