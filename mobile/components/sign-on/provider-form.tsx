import { endpoints, type SignOnSettings } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { copyText } from '@/components/ui/copy-text';
import { Field } from '@/components/ui/field';
import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { SECRET_INPUT_PROPS, URL_INPUT_PROPS, VERBATIM_INPUT_PROPS } from '@/components/ui/input-props';
import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { showToast } from '@/stores/toast-store';

export function ProviderForm({ callbackUrl, provider }: SignOnSettings): ReactNode {
  const saveProvider = useApiMutation('saveSignOnProvider');
  const { name = '', issuer = '', clientId = '' } = provider ?? {};
  const form = useValidatedForm({
    schema: endpoints.saveSignOnProvider.input,
    defaultValues: { name, issuer, clientId, clientSecret: '' },
    async onSubmit(values) {
      await saveProvider(values);
      showToast('Provider saved');
      navigateBack();
    },
  });

  return (
    <FormScreen title="Identity provider" form={form} submitLabel="Check and save">
      <Field label="Redirect URI" hint="Register Paraph at your provider as a web app with this address.">
        <Card className="flex-row items-center gap-1 py-2 pl-4 pr-1">
          <Text variant="secondary" selectable className="min-w-0 flex-1">
            {callbackUrl}
          </Text>
          <IconButton icon="content-copy" label="Copy redirect URI" onPress={() => copyText(callbackUrl)} />
        </Card>
      </Field>
      <FormTextField
        control={form.control}
        name="issuer"
        label="Issuer address"
        hint={provider ? 'Changing it signs out everyone who used sign-on, and they link again.' : undefined}
        placeholder="https://login.company.com"
        {...URL_INPUT_PROPS}
      />
      <FormTextField control={form.control} name="clientId" label="Client ID" {...VERBATIM_INPUT_PROPS} />
      <FormTextField
        control={form.control}
        name="clientSecret"
        label="Client secret"
        hint={provider ? 'Leave it empty to keep the saved secret of this client.' : undefined}
        {...SECRET_INPUT_PROPS}
        autoComplete="off"
      />
      <FormTextField
        control={form.control}
        name="name"
        label="Sign-on name"
        hint="People type this on the sign-in screen."
        placeholder="your-company"
        {...VERBATIM_INPUT_PROPS}
      />
    </FormScreen>
  );
}
