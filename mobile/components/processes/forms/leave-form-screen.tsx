import {
  LEAVE_TYPE_LABELS,
  type LeaveForm,
  leaveFormSchema,
  type LeavePeriod,
  leavePeriodSchema,
  leaveTypeSchema,
} from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FormApproversField } from '@/components/documents/forms/approvers-field';
import { FormDateField } from '@/components/ui/date-field';
import { Notice } from '@/components/ui/notice';
import { FormSelectField, SelectField } from '@/components/ui/select-field';
import { FormTextField } from '@/components/ui/text-field';
import { useApiQuery } from '@/hooks/use-api';
import { useColleagueOptions } from '@/hooks/use-colleague-options';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { describeWorkingDays } from '@/lib/processes/process-labels';

import { type CorrectableFormProps, ProcessFormScreen } from './process-form-screen';

const LEAVE_TYPE_OPTIONS = leaveTypeSchema.options.map((value) => ({ value, label: LEAVE_TYPE_LABELS[value] }));

export function LeaveFormScreen({
  initialValues,
  onSubmit,
  documentId,
  ...screenProps
}: CorrectableFormProps<LeaveForm, LeaveForm>): ReactNode {
  const form = useValidatedForm({ schema: leaveFormSchema, defaultValues: initialValues, onSubmit });
  const { control } = form;
  const [firstDay, lastDay] = useWatch({ control, name: ['firstDay', 'lastDay'] });
  const substitute = useController({ control, name: 'substituteId' });
  const colleagueOptions = useColleagueOptions();

  return (
    <ProcessFormScreen {...screenProps} form={form}>
      <FormSelectField control={control} name="leaveType" label="Leave type" options={LEAVE_TYPE_OPTIONS} />
      <FormDateField control={control} name="firstDay" label="First day" />
      <FormDateField control={control} name="lastDay" label="Last day" minimumDate={firstDay || undefined} />
      {leavePeriodSchema.safeParse({ firstDay, lastDay }).success && (
        <PeriodSummary firstDay={firstDay} lastDay={lastDay} documentId={documentId} />
      )}
      <FormApproversField control={control} name="approverIds" kind="leave" />
      <SelectField
        label="Substitute (optional)"
        options={[{ value: '', label: 'Nobody' }, ...colleagueOptions]}
        value={substitute.field.value ?? ''}
        onChange={(memberId) => substitute.field.onChange(memberId || null)}
        errorMessage={substitute.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        hint="Only your approvers and managers see this request."
        multiline
      />
    </ProcessFormScreen>
  );
}

function PeriodSummary({ documentId, ...period }: LeavePeriod & { documentId: string | undefined }): ReactNode {
  const { data } = useApiQuery('previewLeavePeriod', period, { isTransient: true });
  if (!data) return null;
  const overlap = data.overlappingLeave.find((leave) => leave.documentId !== documentId);
  return (
    <>
      <Notice
        icon="date-range"
        tone={data.workingDayCount > 0 ? 'info' : 'warning'}
        message={describeWorkingDays(data.workingDayCount, data.holidays)}
      />
      <Notice
        icon="warning-amber"
        tone="warning"
        message={overlap && `This overlaps your request “${overlap.title}”.`}
      />
    </>
  );
}
