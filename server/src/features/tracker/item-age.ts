import { TRACKER_AGE_LIMIT_DAYS } from '@paraph/api-schema';
import { DateTime } from 'luxon';

import { DAY_MS, getCalendarDate } from '#infrastructure/clock';

/** Calendar days in `timeZone`, so an item from 23:50 is one day old at 00:10. */
export function getAgeDays(changedAt: string, currentTime: Date, timeZone: string): number {
  const ageMs = getLocalDateMs(currentTime, timeZone) - getLocalDateMs(new Date(changedAt), timeZone);
  return Math.max(ageMs / DAY_MS, 0);
}

/** An item that last changed before this instant is older than TRACKER_AGE_LIMIT_DAYS. */
export function getAgeLimitTime(currentTime: Date, timeZone: string): Date {
  const localTime = DateTime.fromJSDate(currentTime, { zone: timeZone });
  return localTime.minus({ days: TRACKER_AGE_LIMIT_DAYS }).startOf('day').toJSDate();
}

/** The local date at midnight UTC, where every day has 24 hours. */
function getLocalDateMs(time: Date, timeZone: string): number {
  return Date.parse(getCalendarDate(time, timeZone));
}
