import { DateTime } from 'luxon';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The only source of time for use cases. SQL takes its value as a parameter and never calls `now()`. */
export interface Clock {
  getCurrentTime(): Date;
}

export const systemClock: Clock = { getCurrentTime: () => new Date() };

/** Returns the current time plus `offsetMs`, which may be negative. */
export function getOffsetTime(clock: Clock, offsetMs: number): Date {
  return new Date(clock.getCurrentTime().getTime() + offsetMs);
}

/** Returns the date of `instant` in `timeZone`, as `YYYY-MM-DD`. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  // toFormat takes five times as long, which dominates a list of calendar events.
  const date = DateTime.fromJSDate(instant, { zone: timeZone }).toISODate();
  if (!date) throw new Error(`instant ${instant.getTime()} has no date in timeZone ${timeZone}`);
  return date;
}
