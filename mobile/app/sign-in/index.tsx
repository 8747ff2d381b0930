import { endpoints } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SignInLayout } from '@/components/account/sign-in-layout';
import { SubmitButton } from '@/components/ui/form-screen';
import { Logo } from '@/components/ui/logo';
import { Notice } from '@/components/ui/notice';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/ui/text-field';
import { useAccountApi, useSessionState } from '@/hooks/use-app-services';
import { useValidatedForm } from '@/hooks/use-validated-form';

export default function SignInScreen(): ReactNode {
  const api = useAccountApi();
  const sessionState = useSessionState();
  const form = useValidatedForm({
    schema: endpoints.requestSignInCode.input,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await api.requestSignInCode({ email });
      router.push({ pathname: '/sign-in/code', params: { email } });
    },
  });

  return (
    <SignInLayout
      artwork={<Logo />}
      title="Sign in to Paraph"
      description="Your team’s chats, approvals and signatures, in one place."
    >
      {sessionState.status === 'signedOut' && sessionState.hasExpired && (
        <Notice message="Your session has ended. Sign in again; your drafts and unsent messages are kept." />
      )}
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
    </SignInLayout>
  );
}
