import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { FieldProps } from '@/components/ui/field';
import type { FormFieldProps } from '@/components/ui/text-field';

import { FileField } from './file-field';

/** A `FileField` bound to a field of `useValidatedForm`, whose value is an `Attachment` or null. */
export function FormFileField<TInput extends FieldValues, TOutput>({
  control,
  name,
  ...props
}: FormFieldProps<TInput, TOutput> & FieldProps & { onUploadingChange: (isUploading: boolean) => void }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FileField value={field.value} onChange={field.onChange} errorMessage={fieldState.error?.message} {...props} />
  );
}
