import { buildCalendar } from '@paraph/dev/calendar/icalendar';
import { describe, expect, it } from 'vitest';

import { expandCalendar } from '../icalendar/expand-calendar';

const YEAR_2027 = { start: Date.UTC(2027, 0), end: Date.UTC(2028, 0) };
const DAILY_SERIES = ['UID:series', 'DTSTART;TZID=Europe/Oslo:20270104T090000', 'RRULE:FREQ=DAILY;COUNT=3'];

function expandEvents(events: string[][], headerLines?: string[]) {
  return expandCalendar(Buffer.from(buildCalendar(events, headerLines)), YEAR_2027, 'Asia/Tokyo');
}

/** Month, day and time in UTC. */
function formatInstant(instant: number) {
  return new Date(instant).toISOString().slice(5, 16);
}

function listStarts(events: string[][], headerLines?: string[]) {
  return expandEvents(events, headerLines).occurrences.map(({ start }) => formatInstant(start));
}

describe('time zones', () => {
  it.each([
    ['America/New_York', '07-01T16:00'],
    ['W. Europe Standard Time', '07-01T10:00'],
    ['/mozilla.org/20050126_1/Europe/London', '07-01T11:00'],
    ['"(UTC+02:00) Helsinki, Kyiv, Riga"', '07-01T09:00'],
    ['"(UTC-08:00) Pacific Time (US & Canada)"', '07-01T19:00'],
    ['"(UTC+05:30) Unknown"', '07-01T06:30'],
    ['Unknown', '07-01T03:00'],
  ])('reads TZID %s without a VTIMEZONE', (zoneId, expectedStart) => {
    expect(listStarts([[`DTSTART;TZID=${zoneId}:20270701T120000`]])).toEqual([expectedStart]);
  });

  it('uses the VTIMEZONE of a custom zone', () => {
    const observance = ['DTSTART:16010101T000000', 'TZOFFSETFROM:+0245', 'TZOFFSETTO:+0245'];
    const zone = ['BEGIN:VTIMEZONE', 'TZID:Own', 'BEGIN:STANDARD', ...observance, 'END:STANDARD', 'END:VTIMEZONE'];

    expect(listStarts([['DTSTART;TZID=Own:20270701T120000']], zone)).toEqual(['07-01T09:15']);
  });

  it('reads a floating time in the calendar’s own zone', () => {
    expect(listStarts([['DTSTART:20270701T120000']], ['X-WR-TIMEZONE:Europe/Oslo'])).toEqual(['07-01T10:00']);
  });

  it('keeps the local time across the change to daylight saving time', () => {
    const series = ['DTSTART;TZID=Europe/Oslo:20270327T090000', 'RRULE:FREQ=DAILY;COUNT=2'];

    expect(listStarts([series])).toEqual(['03-27T08:00', '03-28T07:00']);
  });

  it.each([
    ['skipped', '20270328T023000', '03-28T01:30'],
    ['repeated', '20271031T023000', '10-31T00:30'],
  ])('reads a %s local time with the earlier offset', (_kind, localTime, expectedStart) => {
    expect(listStarts([[`DTSTART;TZID=Europe/Oslo:${localTime}`]])).toEqual([expectedStart]);
  });
});

describe('rules', () => {
  it.each([
    ['FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1;COUNT=3', ['01-30T09:00', '02-28T09:00', '03-30T09:00']],
    ['FREQ=MONTHLY;COUNT=2', ['01-30T09:00', '03-30T09:00']],
    ['FREQ=DAILY;UNTIL=20270131T090000Z', ['01-30T09:00', '01-31T09:00']],
    ['FREQ=DAILY;UNTIL=20270131', ['01-30T09:00', '01-31T09:00']],
    ['FREQ=WEEKLY;COUNT=2;BYDAY=SA, MO;', ['01-30T09:00', '02-01T09:00']],
  ])('expands %s', (rule, expectedStarts) => {
    expect(listStarts([['DTSTART:20270130T090000Z', `RRULE:${rule}`]])).toEqual(expectedStarts);
  });

  it.each(['20270105', '20270104T230000Z', '20270105T235959Z', '20270106T075959Z'])(
    'ends an all-day series on 5 January for UNTIL=%s',
    (until) => {
      const series = ['DTSTART;VALUE=DATE:20270104', `RRULE:FREQ=DAILY;UNTIL=${until}`];

      expect(listStarts([series])).toEqual(['01-04T00:00', '01-05T00:00']);
    },
  );

  it('includes an occurrence that starts before the range and ends inside it', () => {
    const series = ['DTSTART;VALUE=DATE:19901224', 'DURATION:P10D', 'RRULE:FREQ=YEARLY'];

    expect(expandEvents([series]).occurrences[0]?.end).toBe(Date.UTC(2027, 0, 3));
  });

  it.each([
    ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO;COUNT=4', 'Every 2 weeks on Monday'],
    ['FREQ=MONTHLY;BYDAY=MO;BYSETPOS=1', 'Every month on the first Monday'],
    ['FREQ=DAILY', 'Every day'],
  ])('describes %s', (rule, expectedText) => {
    expect(expandEvents([['DTSTART:20270104T090000Z', `RRULE:${rule}`]]).occurrences[0]?.recurrence).toBe(expectedText);
  });
});

describe('exceptions', () => {
  it.each(['EXDATE:20270105T080000Z', 'EXDATE:20270105T090000', 'EXDATE;VALUE=DATE:20270105'])('applies %s', (line) => {
    expect(listStarts([[...DAILY_SERIES, line]])).toEqual(['01-04T08:00', '01-06T08:00']);
  });

  it('adds each value of an RDATE', () => {
    const event = ['DTSTART:20270104T090000Z', 'RDATE:20270201T100000Z,20270301T110000Z'];

    expect(listStarts([event])).toEqual(['01-04T09:00', '02-01T10:00', '03-01T11:00']);
  });

  it('moves an instance', () => {
    const override = ['UID:series', 'RECURRENCE-ID:20270105T080000Z', 'DTSTART:20270110T120000Z'];

    expect(listStarts([override, DAILY_SERIES])).toEqual(['01-04T08:00', '01-06T08:00', '01-10T12:00']);
  });

  it('moves the later instances too with RANGE=THISANDFUTURE', () => {
    const override = ['UID:series', 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270105T080000Z', 'DTSTART:20270105T120000Z'];

    expect(listStarts([DAILY_SERIES, override])).toEqual(['01-04T08:00', '01-05T12:00', '01-06T12:00']);
  });

  it('omits a cancelled instance', () => {
    const override = ['UID:series', 'RECURRENCE-ID:20270105T080000Z', 'DTSTART:20270105T080000Z', 'STATUS:CANCELLED'];

    expect(listStarts([DAILY_SERIES, override])).toEqual(['01-04T08:00', '01-06T08:00']);
  });

  it('includes an instance whose series is not in the calendar', () => {
    expect(listStarts([['RECURRENCE-ID:20270105T080000Z', 'DTSTART:20270105T100000Z']])).toEqual(['01-05T10:00']);
  });
});

describe('malformed input', () => {
  it.each([
    ['no DTSTART', ['SUMMARY:Review']],
    ['a line without a colon', ['DTSTART:20270104T090000Z', 'text']],
    ['a rule that repeats every second', ['DTSTART:20270104T090000Z', 'RRULE:FREQ=SECONDLY']],
    ['a rule that never matches', ['DTSTART:20270104T090000Z', 'RRULE:FREQ=SECONDLY;BYSETPOS=2;COUNT=5']],
  ])('skips only the event with %s', (_description, event) => {
    expect(expandEvents([event, DAILY_SERIES])).toMatchObject({ skippedEventCount: 1, occurrences: { length: 3 } });
  });

  it('joins a line that is folded inside a character', () => {
    const content = Buffer.from(buildCalendar([], ['X-WR-CALNAME:Caf\xc3\r\n \xa9']), 'latin1');

    expect(expandCalendar(content, YEAR_2027, 'UTC').name).toBe('Café');
  });
});
