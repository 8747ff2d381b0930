import type { Mailbox } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { SECRET_INPUT_PROPS, VERBATIM_INPUT_PROPS } from '@/components/ui/input-props';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useCurrentMember } from '@/hooks/use-workspace';
import { describeInvalidServer, getInitialFields, mailboxFormSchema } from '@/lib/mail/mailbox-form';
import { showToast } from '@/stores/toast-store';

import { ServerFields } from './server-fields';

export function MailboxForm({ mailbox }: { mailbox: Mailbox | null }): ReactNode {
  const { email } = useCurrentMember();
  const connectMailbox = useApiMutation('connectMailbox');
  const form = useValidatedForm({
    schema: mailboxFormSchema,
    defaultValues: getInitialFields(email, mailbox?.settings),
    async onSubmit(account) {
      await connectMailbox(account);
      showToast('Mailbox connected');
      navigateBack();
    },
  });
  const { control } = form;
  const formState = useFormState({ control });
  const errorMessage = describeInvalidServer(formState) ?? form.errorMessage;

  return (
    <FormScreen
      title={mailbox ? 'Reconnect mailbox' : 'Connect a mailbox'}
      form={{ ...form, errorMessage }}
      submitLabel="Connect"
    >
      <FormTextField control={control} name="emailAddress" label="E-mail address" {...EMAIL_INPUT_PROPS} />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        hint="Stored encrypted on your company’s server. With two-step sign-in, use an app password."
        autoComplete="current-password"
        {...SECRET_INPUT_PROPS}
      />
      <ServerFields control={control} protocol="imap" />
      <ServerFields control={control} protocol="smtp" />
      <FormTextField
        control={control}
        name="username"
        label="User name"
        placeholder="Same as the e-mail address"
        {...VERBATIM_INPUT_PROPS}
      />
    </FormScreen>
  );
}
