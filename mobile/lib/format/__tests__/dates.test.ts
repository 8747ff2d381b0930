import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { setClockFormat } from '../clock-format';
import { formatAge, formatHour, formatListTime, formatRelativeDay, formatTime } from '../dates';

const NOW = '2027-01-08T09:41';

describe.each([
  { instant: '2027-01-08T00:05', listTime: '0:05', dayHeading: 'Today', age: 'today' },
  { instant: '2027-01-07T23:55', listTime: 'Thu', dayHeading: 'Yesterday', age: '1 day' },
  { instant: '2027-01-01T12:00', listTime: '1 Jan', dayHeading: 'Friday, 1 January', age: '7 days' },
  { instant: '2026-12-24T12:00', listTime: '24 Dec 2026', dayHeading: 'Thursday, 24 December 2026', age: '15 days' },
])('the local time $instant', ({ instant, listTime, dayHeading, age }) => {
  it(`is ${listTime} in a list`, () => expect(formatListTime(instant, NOW)).toBe(listTime));

  it(`is under the heading ${dayHeading}`, () => expect(formatRelativeDay(instant, NOW)).toBe(dayHeading));

  it(`has the age ${age}`, () => expect(formatAge(instant, NOW)).toBe(age));
});

describe.each([
  { clockFormat: '24-hour', time: '16:05', hour: '0:00' },
  { clockFormat: '12-hour', time: '4:05\u00a0PM', hour: '12 AM' },
] as const)('the $clockFormat clock', ({ clockFormat, time, hour }) => {
  beforeEach(() => setClockFormat(clockFormat));
  afterEach(() => setClockFormat('24-hour'));

  it(`shows 16:05 as ${time}`, () => expect(formatTime('2027-01-08T16:05')).toBe(time));

  it(`shows hour 0 as ${hour}`, () => expect(formatHour(0)).toBe(hour));
});
