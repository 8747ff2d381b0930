import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { FormScreen } from '@/components/ui/form-screen';
import type { ValidatedForm } from '@/hooks/use-validated-form';

interface ScreenTexts {
  title: string;
  subtitle: string | undefined;
  submitLabel: string;
}

export interface ProcessFormProps<TFields, TForm> extends ScreenTexts {
  initialValues: TFields;
  onSubmit: (form: TForm) => Promise<unknown>;
}

export interface CorrectableFormProps<TFields, TForm> extends ProcessFormProps<TFields, TForm> {
  /** The document that is being corrected, which is no overlap or duplicate of itself. */
  documentId?: string;
}

interface ProcessFormScreenProps<TFields extends FieldValues, TForm> extends ScreenTexts {
  form: ValidatedForm<TFields, TForm>;
  isUploading?: boolean;
  children: ReactNode;
}

/** These forms are taller than a phone, so a field's error is also announced above the submit button. */
export function ProcessFormScreen<TFields extends FieldValues, TForm>({
  form,
  ...screenProps
}: ProcessFormScreenProps<TFields, TForm>): ReactNode {
  const { errors } = useFormState({ control: form.control });
  const hasErrors = Object.keys(errors).length > 0;
  const errorMessage = form.errorMessage ?? (hasErrors ? 'Not sent yet. Check the marked fields.' : undefined);
  return <FormScreen {...screenProps} form={{ ...form, errorMessage }} />;
}
