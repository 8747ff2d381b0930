import { endpoints } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { FormScreen } from '@/components/ui/form-screen';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/ui/text-field';
import { useAccount, useAppServices } from '@/hooks/use-app-services';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { allowAddressBreaks, formatCount, joinDetails } from '@/lib/format/text';
import { showToast } from '@/stores/toast-store';

export default function DeleteAccountScreen(): ReactNode {
  const { session } = useAppServices();
  const account = useAccount();
  const form = useValidatedForm({
    schema: endpoints.deleteAccount.input,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await session.deleteAccount(email);
      showToast('Your account was deleted');
    },
  });
  if (!account) return null;

  const workspaceNames = account.memberships.map(({ workspace }) => workspace.name);
  return (
    <FormScreen
      title="Delete your account?"
      subtitle="This can’t be undone."
      form={form}
      submitLabel="Delete my account"
      submitVariant="danger"
    >
      <RowGroup separatorInset={ROW_INSETS.icon}>
        <Row
          icon="phonelink-erase"
          title="Every device is signed out"
          subtitle="Saved mail and calendar passwords are erased."
        />
        {workspaceNames.length > 0 && (
          <Row
            icon="domain-disabled"
            title={`You leave ${formatCount(workspaceNames.length, 'workspace')}`}
            subtitle={joinDetails(...workspaceNames)}
          />
        )}
        {workspaceNames.length > 0 && (
          <Row
            icon="history"
            title="Your records stay"
            subtitle="They keep your name and address. Open work goes to your manager or an admin."
          />
        )}
      </RowGroup>
      <FormTextField
        control={form.control}
        name="email"
        label="Type your e-mail to confirm"
        hint={`You are signed in as ${allowAddressBreaks(account.email)}.`}
        {...EMAIL_INPUT_PROPS}
      />
    </FormScreen>
  );
}
