import { endpoints } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { SubmitButton } from '@/components/ui/form-screen';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/ui/text-field';
import { useAccountApi } from '@/hooks/use-app-services';
import { useValidatedForm } from '@/hooks/use-validated-form';

interface EmailFormProps {
  defaultEmail?: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ defaultEmail = '', onCodeSent }: EmailFormProps): ReactNode {
  const api = useAccountApi();
  const form = useValidatedForm({
    schema: endpoints.requestSignInCode.input,
    defaultValues: { email: defaultEmail },
    async onSubmit({ email }) {
      await api.requestSignInCode({ email });
      onCodeSent(email);
    },
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="Work e-mail"
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Send code" />
    </>
  );
}
