import { LEAVE_TYPE_LABELS, type LeavePeriod, type LeaveType, type Process } from '@paraph/api-schema';

import { parseDay } from '../working-days';

type LeaveData = Process<'hr_leave'>['formData'];

/** "Annual leave, 1–5 February 2027" */
export function formatLeaveTitle(leave: LeavePeriod & { leaveType: LeaveType }): string {
  return `${LEAVE_TYPE_LABELS[leave.leaveType]}, ${formatPeriod(leave)}`;
}

/** The body of the request's PDF. */
export function formatLeaveText(leave: LeaveData, employeeName: string, substituteName: string | undefined): string {
  const lines = [
    `Employee: ${employeeName}`,
    `Leave type: ${LEAVE_TYPE_LABELS[leave.leaveType]}`,
    `First day: ${parseDay(leave.firstDay).toFormat('cccc, d MMMM yyyy')}`,
    `Last day: ${parseDay(leave.lastDay).toFormat('cccc, d MMMM yyyy')}`,
    `Working days: ${leave.workingDayCount}`,
  ];
  if (substituteName) lines.push(`Substitute: ${substituteName}`);
  if (leave.note) lines.push('', leave.note);
  return lines.join('\n');
}

function formatPeriod(period: LeavePeriod): string {
  const firstDay = parseDay(period.firstDay);
  const lastDay = parseDay(period.lastDay);
  const lastDayText = lastDay.toFormat('d MMMM yyyy');
  if (firstDay.hasSame(lastDay, 'day')) return lastDayText;
  if (firstDay.hasSame(lastDay, 'month')) return `${firstDay.day}–${lastDayText}`;
  return `${firstDay.toFormat(firstDay.hasSame(lastDay, 'year') ? 'd MMMM' : 'd MMMM yyyy')} – ${lastDayText}`;
}
