import { endpoints } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { DisplayNameField } from '@/components/account/display-name-field';
import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useApiMutation } from '@/hooks/use-api';
import { useMember } from '@/hooks/use-members';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useCurrentMember } from '@/hooks/use-workspace';
import { allowAddressBreaks } from '@/lib/format/text';
import { ROLE_LABELS } from '@/lib/members/member-directory';
import { showToast } from '@/stores/toast-store';

export default function ProfileScreen(): ReactNode {
  const member = useCurrentMember();
  const manager = useMember(member.managerId);
  const updateProfile = useApiMutation('updateProfile');
  const form = useValidatedForm({
    schema: endpoints.updateProfile.input,
    defaultValues: { displayName: member.displayName },
    async onSubmit(values) {
      await updateProfile(values);
      showToast('Profile saved');
      navigateBack();
    },
  });

  return (
    <FormScreen title="Profile" form={form} submitLabel="Save">
      <DisplayNameField control={form.control} name="displayName" />
      <RowGroup footnote="A workspace admin sets your role and manager.">
        <Row title="E-mail" value={allowAddressBreaks(member.email)} />
        <Row title="Role" value={ROLE_LABELS[member.role]} />
        {manager && <Row title="Manager" value={manager.displayName} />}
      </RowGroup>
    </FormScreen>
  );
}
