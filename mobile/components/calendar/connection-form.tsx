import { type CalendarConnection, type CalendarProtocol, endpoints } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { SECRET_INPUT_PROPS, URL_INPUT_PROPS, VERBATIM_INPUT_PROPS } from '@/components/ui/input-props';
import type { Option } from '@/components/ui/option';
import { Segments } from '@/components/ui/segments';
import { FormTextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useCurrentMember } from '@/hooks/use-workspace';
import { getTimeZone } from '@/lib/format/time-zone';
import { showToast } from '@/stores/toast-store';

const PROTOCOL_OPTIONS: Option<CalendarProtocol>[] = [
  { value: 'caldav', label: 'CalDAV account' },
  { value: 'ics', label: 'ICS link' },
];

const ADDRESS_FIELDS = {
  caldav: {
    label: 'Server address',
    placeholder: 'calendar.company.com',
    hint: 'For Google Calendar or Outlook, choose ICS link.',
  },
  ics: {
    label: 'Calendar link',
    placeholder: 'https://…/calendar.ics',
    hint: 'In Google Calendar’s settings, copy the secret address in iCal format. In Outlook, publish the calendar and copy its ICS link.',
  },
};

/** With `connection`, the form replaces that connection. */
export function ConnectionForm({ connection }: { connection: CalendarConnection | undefined }): ReactNode {
  const { email } = useCurrentMember();
  const connectCalendar = useApiMutation('connectCalendar');
  const form = useValidatedForm({
    schema: endpoints.connectCalendar.input,
    defaultValues: {
      protocol: connection?.protocol ?? 'caldav',
      address: connection?.address ?? '',
      username: connection?.username || email,
      password: '',
      timeZone: getTimeZone(),
      replacedConnectionId: connection?.id,
    },
    async onSubmit(values) {
      await connectCalendar(values.protocol === 'caldav' ? values : { ...values, username: '', password: '' });
      showToast('Calendar connected');
      navigateBack();
    },
  });
  const { field: protocolField } = useController({ control: form.control, name: 'protocol' });

  function changeProtocol(protocol: CalendarProtocol): void {
    protocolField.onChange(protocol);
    // The errors describe an attempt with the previous protocol.
    form.clearErrors();
  }

  return (
    <FormScreen title={connection ? 'Reconnect calendar' : 'Connect a calendar'} form={form} submitLabel="Connect">
      <Segments options={PROTOCOL_OPTIONS} value={protocolField.value} onChange={changeProtocol} />
      <FormTextField
        control={form.control}
        name="address"
        {...ADDRESS_FIELDS[protocolField.value]}
        {...URL_INPUT_PROPS}
      />
      {protocolField.value === 'caldav' && (
        <>
          <FormTextField
            control={form.control}
            name="username"
            label="User name"
            {...VERBATIM_INPUT_PROPS}
            inputMode="email"
            autoComplete="username"
          />
          <FormTextField
            control={form.control}
            name="password"
            label="Password"
            hint="Stored encrypted on your company’s server. With two-step sign-in, use an app password."
            {...SECRET_INPUT_PROPS}
            autoComplete="current-password"
            onSubmitEditing={form.submitForm}
          />
        </>
      )}
    </FormScreen>
  );
}
