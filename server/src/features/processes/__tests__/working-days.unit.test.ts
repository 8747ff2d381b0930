import { describe, expect, it } from 'vitest';

import { formatLeaveTitle } from '../leave/leave-text';
import { addWorkingDays, listWorkingDays } from '../working-days';

describe('listWorkingDays', () => {
  it.each([
    ['two whole weeks', 'NO', '2027-02-01', '2027-02-14', 10],
    ['a weekend', 'NO', '2027-02-06', '2027-02-07', 0],
    ['Easter and the change to summer time', 'NO', '2027-03-22', '2027-03-30', 4],
    ['New Year', 'DE', '2026-12-28', '2027-01-04', 5],
    ['a Friday where the weekend starts on Friday', 'SA', '2027-01-15', '2027-01-15', 0],
    ['a country without holiday rules', 'AQ', '2027-02-01', '2027-02-07', 5],
  ] as const)('counts %s', async (_label, country, firstDay, lastDay, expectedCount) => {
    const { workingDays } = await listWorkingDays(country, { firstDay, lastDay });

    expect(workingDays).toHaveLength(expectedCount);
  });

  it('names the public holidays that it leaves out', async () => {
    const { holidays } = await listWorkingDays('NO', { firstDay: '2027-01-01', lastDay: '2027-01-04' });

    expect(holidays).toEqual([{ date: '2027-01-01', name: 'New Year’s Day' }]);
  });
});

describe('addWorkingDays', () => {
  it('skips the weekend', async () => {
    expect(await addWorkingDays('NO', '2027-01-08', 3)).toBe('2027-01-13');
  });
});

describe('formatLeaveTitle', () => {
  it.each([
    ['2027-02-01', '2027-02-01', 'Annual leave, 1 February 2027'],
    ['2027-02-01', '2027-02-05', 'Annual leave, 1–5 February 2027'],
    ['2027-02-22', '2027-03-05', 'Annual leave, 22 February – 5 March 2027'],
    ['2027-12-27', '2028-01-03', 'Annual leave, 27 December 2027 – 3 January 2028'],
  ])('formats %s to %s', (firstDay, lastDay, expectedTitle) => {
    expect(formatLeaveTitle({ leaveType: 'annual', firstDay, lastDay })).toBe(expectedTitle);
  });
});
