import { type Delegation, endpoints } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormDateField } from '@/components/ui/date-field';
import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { FormSelectField } from '@/components/ui/select-field';
import { useApiMutation } from '@/hooks/use-api';
import { useColleagueOptions } from '@/hooks/use-colleague-options';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useMember } from '@/hooks/use-members';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { formatCalendarDate, getCalendarDate, getUtcOffsetMinutes } from '@/lib/format/calendar-dates';
import { formatMemberName } from '@/lib/members/member-directory';
import { showToast } from '@/stores/toast-store';

export function DelegationForm({ delegation }: { delegation: Delegation | null }): ReactNode {
  const saveDelegation = useApiMutation('saveDelegation');
  const deleteDelegation = useApiMutation('deleteDelegation');
  const colleagueOptions = useColleagueOptions();
  const today = getCalendarDate(useCurrentTime());
  const emptyValues = { delegateId: '', firstDay: today, lastDay: '' };
  const form = useValidatedForm({
    schema: endpoints.saveDelegation.input,
    defaultValues: delegation ?? emptyValues,
    async onSubmit(values) {
      await saveDelegation({ ...values, utcOffsetMinutes: getUtcOffsetMinutes(values.firstDay) });
      showToast('Delegation saved');
      navigateBack();
    },
  });
  const { control } = form;
  const firstDay = useWatch({ control, name: 'firstDay' });

  async function endDelegation(): Promise<void> {
    await deleteDelegation({});
    form.reset(emptyValues);
    showToast('Delegation ended');
  }

  return (
    <FormScreen
      title="Delegation"
      subtitle="While you’re away, new approval steps go to a colleague."
      form={form}
      submitLabel="Save delegation"
    >
      {delegation && <DelegationNotice delegation={delegation} />}
      <FormSelectField
        control={control}
        name="delegateId"
        label="Delegate"
        options={colleagueOptions}
        emptyText="No colleague has joined this workspace yet."
      />
      <FormDateField control={control} name="firstDay" label="First day" minimumDate={today} />
      <FormDateField
        control={control}
        name="lastDay"
        label="Last day"
        minimumDate={firstDay}
        hint="Steps that are already waiting stay with you."
      />
      <RowGroup>
        {delegation && <Row icon="event-busy" color="danger" title="End delegation" onPress={endDelegation} />}
      </RowGroup>
    </FormScreen>
  );
}

function DelegationNotice({ delegation: { delegateId, firstDay, lastDay } }: { delegation: Delegation }): ReactNode {
  const delegateName = formatMemberName(useMember(delegateId));
  const period = `from ${formatCalendarDate(firstDay)} to ${formatCalendarDate(lastDay)}`;
  return <Notice tone="success" icon="event-available" message={`${delegateName} decides for you ${period}.`} />;
}
