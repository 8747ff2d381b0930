import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ROLE_OPTIONS } from '@/components/members/member-options';
import { AccessGuard } from '@/components/navigation/access-guard';
import { CheckRow } from '@/components/ui/check-row';
import { Field } from '@/components/ui/field';
import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { RowGroup } from '@/components/ui/row-group';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { describeInvitationResult, invitationFormSchema } from '@/lib/members/invitation-form';
import { showToast } from '@/stores/toast-store';

export default function InviteScreen(): ReactNode {
  const inviteMembers = useApiMutation('inviteMembers');
  const form = useValidatedForm({
    schema: invitationFormSchema,
    defaultValues: { emails: '', role: 'employee' },
    async onSubmit(values) {
      showToast(describeInvitationResult(await inviteMembers(values)));
      navigateBack();
    },
  });
  const { field: roleField } = useController({ control: form.control, name: 'role' });

  return (
    <AccessGuard accessLevel="admin">
      <FormScreen title="Invite people" form={form} submitLabel="Send invitations">
        <FormTextField
          control={form.control}
          name="emails"
          label="E-mail addresses"
          hint="Type one, or paste a list from an e-mail or a spreadsheet."
          multiline
          {...EMAIL_INPUT_PROPS}
        />
        <Field label="Role">
          <RowGroup>
            {ROLE_OPTIONS.map(({ value, label, description }) => (
              <CheckRow
                key={value}
                role="radio"
                title={label}
                subtitle={description}
                isChecked={roleField.value === value}
                onPress={() => roleField.onChange(value)}
              />
            ))}
          </RowGroup>
        </Field>
      </FormScreen>
    </AccessGuard>
  );
}
