import { endpoints } from '@paraph/api-schema';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DisplayNameField } from '@/components/account/display-name-field';
import { FormScreen } from '@/components/ui/form-screen';
import { useAccount, useAccountApi, useAppServices } from '@/hooks/use-app-services';
import { useNavigateHome } from '@/hooks/use-navigate-home';
import { useValidatedForm } from '@/hooks/use-validated-form';

const invitationFormSchema = endpoints.acceptInvitation.input.pick({ displayName: true });

export default function InvitationScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const { session } = useAppServices();
  const account = useAccount();
  const api = useAccountApi();
  const navigateHome = useNavigateHome();
  // Read once, because accepting removes the invitation from the account while this screen is still visible.
  const [invitation] = useState(account?.invitations.find(({ member }) => member.id === memberId));
  const form = useValidatedForm({
    schema: invitationFormSchema,
    defaultValues: { displayName: invitation?.member.displayName ?? '' },
    async onSubmit({ displayName }) {
      const member = await api.acceptInvitation({ memberId, displayName });
      await session.refreshAccount(member.workspaceId);
      navigateHome();
    },
  });

  return (
    <FormScreen
      title={`Join ${invitation?.workspace.name ?? 'the workspace'}`}
      subtitle="Check your name, so that people know who they are writing to."
      form={form}
      submitLabel="Join workspace"
    >
      <DisplayNameField control={form.control} name="displayName" />
    </FormScreen>
  );
}
