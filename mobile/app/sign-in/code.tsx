import { endpoints, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@paraph/api-schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CodeField } from '@/components/account/code-field';
import { SignInLayout } from '@/components/account/sign-in-layout';
import { Button } from '@/components/ui/button';
import { SubmitButton } from '@/components/ui/form-screen';
import { StackHeader } from '@/components/ui/headers';
import { IconTile } from '@/components/ui/icon-tile';
import { useAccountApi, useAppServices } from '@/hooks/use-app-services';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { showToast } from '@/stores/toast-store';

const codeFormSchema = endpoints.verifySignInCode.input.pick({ code: true });

export default function SignInCodeScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email: string }>();
  const { deviceServices, session } = useAppServices();
  const api = useAccountApi();
  const form = useValidatedForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      const { token } = await api.verifySignInCode({ email, code, deviceName: deviceServices.deviceName });
      await session.signIn(token);
    },
  });

  async function resendCode(): Promise<void> {
    await api.requestSignInCode({ email });
    form.reset();
    showToast('A new code is on its way');
  }

  return (
    <SignInLayout
      header={<StackHeader />}
      artwork={<IconTile icon="mark-email-unread" size="large" />}
      title="Check your e-mail"
      description={`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
    >
      <CodeField control={form.control} name="code" onComplete={form.submitForm} />
      <SubmitButton form={form} label="Sign in" />
      <Button label="Send a new code" variant="plain" onPress={resendCode} />
    </SignInLayout>
  );
}
