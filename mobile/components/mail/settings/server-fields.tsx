import type { MailProtocol, MailSecurity } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { URL_INPUT_PROPS } from '@/components/ui/input-props';
import type { Option } from '@/components/ui/option';
import { SelectField } from '@/components/ui/select-field';
import { FormTextField } from '@/components/ui/text-field';
import { getServerDefaults, type MailAccount, type MailboxFields } from '@/lib/mail/mailbox-form';

const LABELS = {
  imap: { host: 'Incoming server', security: 'IMAP security', port: 'IMAP port' },
  smtp: { host: 'Outgoing server', security: 'SMTP security', port: 'SMTP port' },
};

const SECURITY_OPTIONS: Option<MailSecurity>[] = [
  { value: 'tls', label: 'TLS', description: 'Encrypted from the start. Also called SSL.' },
  { value: 'starttls', label: 'STARTTLS', description: 'Encrypted before your password is sent.' },
  { value: 'none', label: 'None', description: 'Only for internal servers that your company allows.' },
];

interface ServerFieldsProps {
  control: Control<MailboxFields, unknown, MailAccount>;
  protocol: MailProtocol;
}

export function ServerFields({ control, protocol }: ServerFieldsProps): ReactNode {
  const emailAddress = useWatch({ control, name: 'emailAddress' });
  const { field: securityField, fieldState } = useController({ control, name: `${protocol}Security` });
  const defaults = getServerDefaults(protocol, emailAddress, securityField.value);
  const labels = LABELS[protocol];

  return (
    <View className="gap-4 pt-2">
      <FormTextField
        control={control}
        name={`${protocol}Host`}
        label={labels.host}
        placeholder={defaults.host}
        {...URL_INPUT_PROPS}
      />
      <View className="flex-row gap-3">
        <View className="grow-[3] basis-0">
          <SelectField
            label={labels.security}
            options={SECURITY_OPTIONS}
            value={securityField.value}
            onChange={securityField.onChange}
            errorMessage={fieldState.error?.message}
          />
        </View>
        <View className="grow-[2] basis-0">
          <FormTextField
            control={control}
            name={`${protocol}Port`}
            label={labels.port}
            placeholder={String(defaults.port)}
            inputMode="numeric"
          />
        </View>
      </View>
    </View>
  );
}
