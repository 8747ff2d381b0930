import { endpoints, type PendingSignOnLink } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { SignInLayout } from '@/components/account/sign-in-layout';
import { SubmitButton } from '@/components/ui/form-screen';
import { StackHeader } from '@/components/ui/headers';
import { IconTile } from '@/components/ui/icon-tile';
import { VERBATIM_INPUT_PROPS } from '@/components/ui/input-props';
import { FormTextField } from '@/components/ui/text-field';
import { useAccountApi, useAppServices } from '@/hooks/use-app-services';
import { useSignOn } from '@/hooks/use-sign-on';
import { useValidatedForm } from '@/hooks/use-validated-form';

const nameFormSchema = endpoints.startSignOn.input.pick({ name: true });

export function NameStep({ onLinkRequired }: { onLinkRequired: (pendingLink: PendingSignOnLink) => void }): ReactNode {
  const { deviceServices, session } = useAppServices();
  const api = useAccountApi();
  const requestGrant = useSignOn();
  const form = useValidatedForm({
    schema: nameFormSchema,
    defaultValues: { name: '' },
    async onSubmit({ name }) {
      const grant = await requestGrant(name);
      if (!grant) return;
      const result = await api.finishSignOn({ ...grant, deviceName: deviceServices.deviceName });
      if (result.status === 'signed_in') await session.signIn(result.token);
      else onLinkRequired(result);
    },
  });

  return (
    <SignInLayout
      header={<StackHeader />}
      artwork={<IconTile icon="domain" size="large" />}
      title="Company sign-on"
      description="Sign in with the account that you use at work."
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Sign-on name"
        hint="Your workspace admin can tell you this name."
        placeholder="your-company"
        {...VERBATIM_INPUT_PROPS}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Continue" />
    </SignInLayout>
  );
}
