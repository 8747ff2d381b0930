import { readFileSync } from 'node:fs';
import path from 'node:path';

import ICAL from 'ical.js';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { readEventContent } from '../icalendar/event-content';
import { expandCalendar } from '../icalendar/expand-calendar';

const PROCESS_TIME_ZONES = ['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'];

const directory = path.join(process.env.CORPUS_DIRECTORY ?? '', 'calendar');
const manifest: { file: string; timeZoneIds: string[]; features: string[] }[] = process.env.CORPUS_DIRECTORY
  ? JSON.parse(readFileSync(path.join(directory, 'manifest.json'), 'utf8'))
  : [];

afterEach(() => vi.unstubAllEnvs());

function formatOccurrence(start: number, end: number, title: unknown) {
  return `${new Date(start).toISOString()} ${new Date(end).toISOString()} ${title}`;
}

/** A second implementation: ical.js's own iterator and exception handling, with the file's VTIMEZONE blocks. */
function expandWithIcalJs(components: ICAL.Component[], rangeEnd: number) {
  const lines: string[] = [];
  for (const master of components.filter((component) => !component.hasProperty('recurrence-id'))) {
    const exceptions = components.filter(
      (component) =>
        component.hasProperty('recurrence-id') &&
        component.getFirstPropertyValue('uid') === master.getFirstPropertyValue('uid'),
    );
    const event = new ICAL.Event(master, { exceptions });
    const iterator = event.iterator();
    for (let time = iterator.next(); time && time.toUnixTime() * 1000 < rangeEnd; time = iterator.next()) {
      const { startDate, endDate, item } = event.getOccurrenceDetails(time);
      if (item.component.getFirstPropertyValue('status') === 'CANCELLED') continue;
      lines.push(formatOccurrence(startDate.toUnixTime() * 1000, endDate.toUnixTime() * 1000, item.summary));
    }
  }
  return lines.sort();
}

/** ical.js needs a VTIMEZONE for each TZID, and does not match a RECURRENCE-ID with a time to an all-day series. */
function isReadableByIcalJs(calendar: ICAL.Component, timeZoneIds: string[]) {
  const events = calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
  return (
    timeZoneIds.every((zoneId) => calendar.getTimeZoneByID(zoneId)) &&
    events.every(({ recurrenceId, startDate }) => !recurrenceId || recurrenceId.isDate === startDate.isDate)
  );
}

it.runIf(process.env.CORPUS_DIRECTORY)('finds calendars in CORPUS_DIRECTORY', () => {
  expect(manifest).not.toEqual([]);
});

describe.each(manifest)('$file', ({ file, timeZoneIds, features }) => {
  const content = readFileSync(path.join(directory, file));
  const calendar = ICAL.Component.fromString(content.toString());
  const components = calendar.getAllSubcomponents('vevent');
  const firstYear = Math.min(...components.map((component) => new ICAL.Event(component).startDate.year));
  const range = { start: Date.UTC(firstYear - 1, 0), end: Date.UTC(firstYear + 5, 0) };

  function listOccurrences(processTimeZone: string) {
    vi.stubEnv('TZ', processTimeZone);
    return expandCalendar(content, range, 'UTC')
      .occurrences.map(({ start, end, event }) =>
        formatOccurrence(start, end, event.component.getFirstPropertyValue('summary')),
      )
      .sort();
  }

  it('skips no event', () => {
    expect(expandCalendar(content, range, 'UTC').skippedEventCount).toBe(0);
  });

  it.runIf(isReadableByIcalJs(calendar, timeZoneIds))('has the occurrences that ical.js computes', () => {
    expect(listOccurrences('UTC')).toEqual(expandWithIcalJs(components, range.end));
  });

  it.each(PROCESS_TIME_ZONES)('has the same occurrences with TZ=%s', (processTimeZone) => {
    expect(listOccurrences(processTimeZone)).toEqual(listOccurrences('UTC'));
  });

  it.runIf(features.some((feature) => feature.endsWith('-link')))('has a join link', () => {
    const { occurrences } = expandCalendar(content, range, 'UTC');

    expect(occurrences.map(({ event }) => readEventContent(event.component).joinUrl)).toContainEqual(
      expect.stringMatching(/^https:\/\/[^/]*(teams|meet|zoom)\.[^\s<>]+$/),
    );
  });
});
