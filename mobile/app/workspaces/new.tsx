import { countryCodeSchema, endpoints } from '@paraph/api-schema';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';

import { DisplayNameField } from '@/components/account/display-name-field';
import { COUNTRY_OPTIONS } from '@/components/ui/country-options';
import { FormScreen } from '@/components/ui/form-screen';
import { FormSelectField } from '@/components/ui/select-field';
import { FormTextField } from '@/components/ui/text-field';
import { useAccount, useAccountApi, useAppServices } from '@/hooks/use-app-services';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useNavigateHome } from '@/hooks/use-navigate-home';
import { useValidatedForm } from '@/hooks/use-validated-form';

export default function NewWorkspaceScreen(): ReactNode {
  const { session } = useAppServices();
  const api = useAccountApi();
  const navigateHome = useNavigateHome();
  const idempotencyKey = useIdempotencyKey();
  const displayName = useAccount()?.memberships[0]?.member.displayName ?? '';
  const form = useValidatedForm({
    schema: endpoints.createWorkspace.input,
    defaultValues: { name: '', country: countryCodeSchema.safeParse(getLocales()[0].regionCode).data, displayName },
    async onSubmit(values) {
      const workspace = await api.createWorkspace({ ...values, idempotencyKey });
      await session.refreshAccount(workspace.id);
      navigateHome();
    },
  });

  return (
    <FormScreen
      title="New workspace"
      subtitle="You will be its admin, and can invite your team next."
      form={form}
      submitLabel="Create workspace"
    >
      <FormTextField control={form.control} name="name" label="Company name" autoCapitalize="words" />
      <FormSelectField control={form.control} name="country" label="Country" options={COUNTRY_OPTIONS} />
      <DisplayNameField control={form.control} name="displayName" />
    </FormScreen>
  );
}
