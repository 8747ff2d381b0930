import type { ApprovalStep } from '@paraph/api-schema';
import { isSameDay } from 'date-fns/isSameDay';

import { formatAge, formatDateTime, formatTime } from '@/lib/format/dates';

const STATUS_LABELS: Record<ApprovalStep['status'], string> = {
  queued: 'Later',
  pending: 'Waiting',
  skipped: 'Skipped',
  approved: 'Approved',
  returned: 'Returned',
  rejected: 'Rejected',
};

/** "Approved yesterday, 16:40", "Waiting for 2 days" or "Next". */
export function describeStepStatus(
  { status, decidedAt, pendingSince }: Pick<ApprovalStep, 'status' | 'decidedAt' | 'pendingSince'>,
  previousStatus: ApprovalStep['status'] | undefined,
  currentTime: number,
): string {
  if (decidedAt) return `${STATUS_LABELS[status]} ${formatDateTime(decidedAt, currentTime)}`;
  if (status === 'pending' && pendingSince) {
    return isSameDay(pendingSince, currentTime)
      ? `Waiting since ${formatTime(pendingSince)}`
      : `Waiting for ${formatAge(pendingSince, currentTime)}`;
  }
  return previousStatus === 'pending' ? 'Next' : STATUS_LABELS[status];
}
