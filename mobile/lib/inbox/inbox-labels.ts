import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatCount } from '@/lib/format/text';

/** `pendingSince` belongs to the oldest pending step, and is undefined when there is none. */
export function describeLongestWait(pendingSince: string | undefined, now = Date.now()): string {
  if (!pendingSince) return 'Nothing to approve';
  const dayCount = differenceInCalendarDays(now, pendingSince);
  return dayCount > 0 ? `Oldest has waited ${formatCount(dayCount, 'day')}` : 'New today';
}
