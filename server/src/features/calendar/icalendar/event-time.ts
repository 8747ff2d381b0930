import type ICAL from 'ical.js';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '#infrastructure/clock';

import { type TimeZone, UTC } from './time-zones';

export interface EventTime {
  wallTime: number;
  /** UTC for a date. */
  zone: TimeZone;
  isDate: boolean;
}

/** Epoch milliseconds; `end` is excluded. */
export interface TimeRange {
  start: number;
  end: number;
}

/** Returns the calendar's default zone for a missing or unknown `zoneId`. */
export type ZoneResolver = (zoneId: string | undefined) => TimeZone;

const JCAL_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(T\d\d:\d\d:\d\d)?(Z)?/;
const MAX_UTC_OFFSET_MS = 13 * HOUR_MS;

export function getInstant({ wallTime, zone }: EventTime): number {
  return zone.convertToInstant(wallTime);
}

export function truncateToDay(wallTime: number): number {
  return Math.floor(wallTime / DAY_MS) * DAY_MS;
}

/** `value` is in jCal notation. ical.js's own `Time` is not used, because it ignores a TZID that has no VTIMEZONE. */
export function parseTime(value: string, localZone: TimeZone): EventTime {
  const [, date, time, utcMarker] = JCAL_TIME_PATTERN.exec(value) ?? [];
  const wallTime = Date.parse(`${date}${time ?? 'T00:00:00'}Z`);
  if (Number.isNaN(wallTime)) throw new Error(`value ${value} is neither a DATE nor a DATE-TIME`);
  return { wallTime, zone: !time || utcMarker ? UTC : localZone, isDate: !time };
}

/** Reads every value of every property named `propertyName`. A PERIOD gives its start. */
export function readTimes(component: ICAL.Component, propertyName: string, resolveZone: ZoneResolver): EventTime[] {
  return component.getAllProperties(propertyName).flatMap((property) => {
    const zone = resolveZone(property.getFirstParameter('tzid'));
    const values = property.toJSON().slice(3) as (string | [string, string])[];
    return values.map((value) => parseTime(Array.isArray(value) ? value[0] : value, zone));
  });
}

/**
 * Returns the day that `time` names in an all-day series. Exchange writes such a day as its local midnight in UTC,
 * and other programs as its last local minute or second in UTC, without saying which zone is local.
 */
export function getReferencedDay({ wallTime, zone, isDate }: EventTime): number {
  if (isDate || zone !== UTC) return truncateToDay(wallTime);
  const nearestMidnight = truncateToDay(wallTime + MINUTE_MS + MAX_UTC_OFFSET_MS);
  const isStartOfDay = wallTime % (15 * MINUTE_MS) === 0;
  return isStartOfDay ? nearestMidnight : nearestMidnight - DAY_MS;
}

/** Such as 20270108T094100Z. */
export function formatUtcTime(instant: number): string {
  return new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
}
