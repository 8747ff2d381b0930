import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError } from '@paraph/api-schema';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import type { z } from 'zod';

import { getErrorMessage } from '@/lib/errors';

interface ValidatedFormOptions<TInput extends FieldValues, TOutput> {
  /** Usually an endpoint's `input`, so that the form and the server share their rules. */
  schema: z.ZodType<TOutput, TInput>;
  defaultValues: NoInfer<DefaultValues<TInput>>;
  onSubmit: (values: NoInfer<TOutput>) => Promise<unknown>;
}

export interface FormStatus {
  submitForm: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** The reason for a failed submission that belongs to no field. */
  errorMessage: string | undefined;
}

export type ValidatedForm<TInput extends FieldValues, TOutput> = FormStatus &
  Pick<UseFormReturn<TInput, unknown, TOutput>, 'control' | 'setValue' | 'reset' | 'clearErrors'>;

/** Shows `fieldErrors` from the schema or the server beside their fields. Typed values stay after any failure. */
export function useValidatedForm<TInput extends FieldValues, TOutput extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: ValidatedFormOptions<TInput, TOutput>): ValidatedForm<TInput, TOutput> {
  const { clearErrors, control, getValues, handleSubmit, reset, setError, setValue } = useForm<
    TInput,
    unknown,
    TOutput
  >({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });

  function showSubmissionError(error: unknown): void {
    const fieldErrors = Object.entries((error instanceof ApiError && error.fieldErrors) || {});
    const visibleFieldErrors = fieldErrors.filter(([name]) => name in getValues());
    for (const [name, message] of visibleFieldErrors) setError(name as FieldPath<TInput>, { message });
    if (visibleFieldErrors.length === 0) setError('root', { message: getErrorMessage(error) });
  }

  function submitForm(): void {
    if (!isSubmitting) void handleSubmit((values) => onSubmit(values).catch(showSubmissionError))();
  }

  return {
    control,
    setValue,
    reset,
    clearErrors,
    submitForm,
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting && !isSubmitSuccessful,
    errorMessage: errors.root?.message,
  };
}
