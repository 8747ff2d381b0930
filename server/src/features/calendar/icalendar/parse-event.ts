import ICAL from 'ical.js';

import { DAY_MS } from '#infrastructure/clock';

import {
  type EventTime,
  getInstant,
  getReferencedDay,
  readTimes,
  type TimeRange,
  type ZoneResolver,
} from './event-time';
import { UTC } from './time-zones';

/** One VEVENT: a single event, a series, or a changed instance of a series. */
export interface ParsedEvent {
  component: ICAL.Component;
  uid: string;
  sequence: number;
  isCancelled: boolean;
  start: EventTime;
  /** `dayCount` calendar days, which a change to daylight saving time shortens, and then `exactMs`. */
  duration: { dayCount: number; exactMs: number };
  rules: ICAL.Recur[];
  addedTimes: EventTime[];
  excludedTimes: EventTime[];
  /** The original start of the instance that this event replaces. */
  recurrenceId: EventTime | undefined;
  /** RANGE=THISANDFUTURE. */
  replacesLaterInstances: boolean;
}

export function parseEvent(component: ICAL.Component, resolveZone: ZoneResolver): ParsedEvent {
  const readText = (name: string): string => String(component.getFirstPropertyValue(name) ?? '');
  const [writtenStart] = readTimes(component, 'dtstart', resolveZone);
  if (!writtenStart) throw new Error(`event with UID ${readText('uid')} has no DTSTART`);
  const [writtenEnd] = readTimes(component, 'dtend', resolveZone);

  // Outlook can write an all-day event with times.
  const isAllDay = writtenStart.isDate || readText('x-microsoft-cdo-alldayevent') === 'TRUE';
  const start = isAllDay ? convertToDate(writtenStart) : writtenStart;
  const end = isAllDay && writtenEnd ? convertToDate(writtenEnd) : writtenEnd;
  const resolveSeriesZone: ZoneResolver = (zoneId) => (zoneId ? resolveZone(zoneId) : start.zone);

  return {
    component,
    uid: readText('uid') || `${readText('summary')}/${getInstant(start)}`,
    sequence: Number(readText('sequence')) || 0,
    isCancelled: readText('status').toUpperCase() === 'CANCELLED',
    start,
    duration: end ? { dayCount: 0, exactMs: getInstant(end) - getInstant(start) } : readDuration(component),
    rules: component
      .getAllProperties('rrule')
      .map((property) => property.getFirstValue())
      .filter((rule): rule is ICAL.Recur => rule instanceof ICAL.Recur && Boolean(rule.freq)),
    addedTimes: readTimes(component, 'rdate', resolveSeriesZone),
    excludedTimes: readTimes(component, 'exdate', resolveSeriesZone),
    recurrenceId: readTimes(component, 'recurrence-id', resolveSeriesZone)[0],
    replacesLaterInstances: component.getFirstProperty('recurrence-id')?.getFirstParameter('range') === 'THISANDFUTURE',
  };
}

/** Returns the instants of the instance of `event` that begins at `start`. */
export function getInstanceRange({ duration }: ParsedEvent, start: EventTime): TimeRange {
  const startInstant = getInstant(start);
  const end = getInstant({ ...start, wallTime: start.wallTime + duration.dayCount * DAY_MS }) + duration.exactMs;
  return { start: startInstant, end: Math.max(end, startInstant + (start.isDate ? DAY_MS : 0)) };
}

function convertToDate(time: EventTime): EventTime {
  return { wallTime: getReferencedDay(time), zone: UTC, isDate: true };
}

function readDuration(component: ICAL.Component): ParsedEvent['duration'] {
  const duration = component.getFirstPropertyValue('duration');
  if (!(duration instanceof ICAL.Duration) || duration.isNegative) return { dayCount: 0, exactMs: 0 };
  const dayCount = duration.weeks * 7 + duration.days;
  return { dayCount, exactMs: duration.toSeconds() * 1000 - dayCount * DAY_MS };
}
