import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { addCalendarDays, countDaysBetween, formatCalendarDate, formatRelativeCalendarDate } from '../calendar-dates';

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  it('formats a date as the same day', () => {
    expect(formatCalendarDate('2027-03-12', '2027-01-08')).toBe('Fri 12 Mar');
  });

  it('adds days across a daylight saving change', () => {
    expect(addCalendarDays('2027-03-12', 30)).toBe('2027-04-11');
  });

  it('counts days across a daylight saving change', () => {
    expect(countDaysBetween('2027-03-12', '2027-04-11')).toBe(30);
  });
});

it('adds the year to a date in another year', () => {
  expect(formatCalendarDate('2028-01-03', '2027-12-30')).toBe('Mon 3 Jan 2028');
});

it.each([
  ['2027-01-06', 'Wed 6 Jan'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
])('formats %s relative to 8 January as %s', (date, expectedText) => {
  expect(formatRelativeCalendarDate(date, '2027-01-08')).toBe(expectedText);
});
