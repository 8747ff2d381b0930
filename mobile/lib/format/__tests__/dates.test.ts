import { describe, expect, it } from 'vitest';

import { formatAge, formatRelativeDay, formatListTime } from '../dates';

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
