import { endpoints, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { SubmitButton } from '@/components/ui/form-screen';
import { StackHeader } from '@/components/ui/headers';
import { IconTile } from '@/components/ui/icon-tile';
import { useAccountApi, useAppServices } from '@/hooks/use-app-services';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { allowAddressBreaks } from '@/lib/format/text';
import { showToast } from '@/stores/toast-store';

import { CodeField } from './code-field';
import { SignInLayout } from './sign-in-layout';

const codeFormSchema = endpoints.verifySignInCode.input.pick({ code: true });

interface CodeStepProps {
  email: string;
  /** Makes the code link a sign-on identity. */
  linkToken?: string;
}

/** Signs in with the code that was sent to `email`. */
export function CodeStep({ email, linkToken }: CodeStepProps): ReactNode {
  const { deviceServices, session } = useAppServices();
  const api = useAccountApi();
  const form = useValidatedForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      const input = { email, code, deviceName: deviceServices.deviceName };
      const { token } = await (linkToken
        ? api.linkSignOnIdentity({ ...input, linkToken })
        : api.verifySignInCode(input));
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
      description={`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${allowAddressBreaks(email)}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
    >
      <CodeField control={form.control} name="code" onComplete={form.submitForm} />
      <SubmitButton form={form} label="Sign in" />
      <Button label="Send a new code" variant="plain" onPress={resendCode} />
    </SignInLayout>
  );
}
