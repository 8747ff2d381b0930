import { formatMoney, type Holiday, type Process, type ProcessState, type ProcessType } from '@paraph/api-schema';

import { DOCUMENT_KIND_LABELS } from '@/lib/documents/document-labels';
import { formatCalendarDate } from '@/lib/format/calendar-dates';
import { formatCount, joinDetails } from '@/lib/format/text';
import { TASK_PRIORITY_LABELS } from '@/lib/tasks/task-labels';

export const PROCESS_TYPE_LABELS: Record<ProcessType, string> = {
  hr_leave: 'HR leave',
  finance_invoice: 'Finance invoice',
  support: 'Support request',
  approval: 'Approval',
};

export const PROCESS_STATE_LABELS: Record<ProcessState, string> = {
  open: 'Open',
  waiting: 'Waiting',
  done: 'Done',
  rejected: 'Rejected',
};

/** The line under a process's title. */
export function summarizeProcess({ type, formData }: Process): string {
  switch (type) {
    case 'hr_leave':
      return formatCount(formData.workingDayCount, 'working day');
    case 'finance_invoice':
      return joinDetails(formatMoney(formData.amount), `due ${formatCalendarDate(formData.dueDate)}`);
    case 'support':
      return `${TASK_PRIORITY_LABELS[formData.priority]} priority`;
    case 'approval':
      return DOCUMENT_KIND_LABELS[formData.kind];
  }
}

/** "4 working days, not counting Easter Monday" */
export function describeWorkingDays(workingDayCount: number, holidays: Holiday[]): string {
  const countText = formatCount(workingDayCount, 'working day');
  if (!holidays[0]) return countText;
  return `${countText}, not counting ${holidays.length === 1 ? holidays[0].name : `${holidays.length} public holidays`}`;
}

/** `dayCount` is negative for a due date in the past. */
export function describeDueDays(dayCount: number): string {
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} overdue`;
  return dayCount === 0 ? 'Due today' : `Due in ${formatCount(dayCount, 'day')}`;
}

/** "NL91 ABNA 0417 1643 00" */
export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, '$& ');
}
