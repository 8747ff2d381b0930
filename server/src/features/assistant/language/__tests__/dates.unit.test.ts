import { describe, expect, it } from 'vitest';

import { getDateLocale } from '#features/agents/dates/date-locale';

import { parseMessage } from './parse-message';

describe('dateRange on Wednesday 2027-01-13', () => {
  it.each([
    ['meetings this afternoon', '2027-01-13', '2027-01-13'],
    ['meetings the day after tomorrow', '2027-01-15', '2027-01-15'],
    ['meetings on Monday', '2027-01-18', '2027-01-18'],
    ['meetings on Thursday next week', '2027-01-21', '2027-01-21'],
    ['meetings next week', '2027-01-18', '2027-01-24'],
    ['meetings this weekend', '2027-01-16', '2027-01-17'],
    ['meetings in the next three days', '2027-01-13', '2027-01-16'],
    ['meetings Monday to Wednesday', '2027-01-18', '2027-01-20'],
    ['meetings from 3 to 14 Feb', '2027-02-03', '2027-02-14'],
    ['meetings on the 5th', '2027-02-05', '2027-02-05'],
    ['meetings on 20 October', '2027-10-20', '2027-10-20'],
    ['meetings on March the 3rd', '2027-03-03', '2027-03-03'],
    ['meetings on 3/2', '2027-02-03', '2027-02-03'],
    ['meetings on 3.2.2027', '2027-02-03', '2027-02-03'],
    ['meetings on 2/25', '2027-02-25', '2027-02-25'],
    ['tasks due by Friday', '2027-01-13', '2027-01-15'],
    ['mail from Friday', '2027-01-08', '2027-01-08'],
    ['mail from the weekend', '2027-01-09', '2027-01-10'],
    ['Mail over the weekend', '2027-01-09', '2027-01-10'],
    ['meetings from the weekend', '2027-01-09', '2027-01-10'],
    ['mail from the last week', '2027-01-06', '2027-01-13'],
    ['mail from week 52', '2026-12-21', '2026-12-27'],
    ['meetings Feb 3 to 14', '2027-02-03', '2027-02-14'],
    ['meetings in January', '2027-01-01', '2027-01-31'],
    ['mail since Monday', '2027-01-11', '2027-01-13'],
    ['mail from two days ago', '2027-01-11', '2027-01-11'],
    ['invoices from last month', '2026-12-01', '2026-12-31'],
    ['invoices from the last 3 months', '2026-10-13', '2027-01-13'],
    ['invoices from March', '2026-03-01', '2026-03-31'],
    ['invoices from 2025', '2025-01-01', '2025-12-31'],
  ])('resolves "%s"', (message, startDate, endDate) => {
    expect(parseMessage(message)).toMatchObject([{ dateRange: { startDate, endDate } }]);
  });

  it('reads the month first in the United States', () => {
    const requests = parseMessage('meetings on 3/2', { locale: getDateLocale('US') });

    expect(requests).toMatchObject([{ dateRange: { startDate: '2027-03-02' } }]);
  });

  it('uses the weekend of the country', () => {
    const requests = parseMessage('meetings this weekend', { locale: getDateLocale('SA') });

    expect(requests).toMatchObject([{ dateRange: { startDate: '2027-01-15', endDate: '2027-01-16' } }]);
  });

  it('skips a month that lacks the day', () => {
    const requests = parseMessage('meetings on the 31st', { now: new Date('2027-02-10T09:00:00Z') });

    expect(requests).toMatchObject([{ dateRange: { startDate: '2027-03-31' } }]);
  });

  it('resolves "today" in timeZone', () => {
    const requests = parseMessage('meetings today', { timeZone: 'Pacific/Honolulu' });

    expect(requests).toMatchObject([{ dateRange: { startDate: '2027-01-12', endDate: '2027-01-12' } }]);
  });
});

describe('a date that does not exist', () => {
  it.each([
    'meetings on 31 Feb',
    'meetings on the 45th',
    'meetings on 2027-13-40',
    'meetings from 3 Feb to 30 Feb',
    'mail since 31/4',
    'tasks due 32 January',
    'remind me to pay the rent by April 31st',
  ])('is reported for "%s"', (message) => {
    expect(parseMessage(message)).toEqual([{ intent: 'unsupported', topic: 'invalid_date' }]);
  });

  it.each([
    ['find invoice 2027-13-40', 'find_document'],
    ['meetings on the 45th floor', 'list_events'],
    ['tell Mira that 31 Feb is a typo', 'draft_reply'],
  ])('is not reported for "%s"', (message, intent) => {
    expect(parseMessage(message)).toMatchObject([{ intent }]);
  });
});

describe('a number in a reminder', () => {
  it.each([
    ['remind me to buy 1/2 kg of coffee', 'Buy 1/2 kg of coffee', null],
    ['remind me to order 3/4 pallet', 'Order 3/4 pallet', null],
    ['remind me to shorten it by 1/2 inch', 'Shorten it by 1/2 inch', null],
    ['remind me to check the 3rd invoice', 'Check the 3rd invoice', null],
    ['remind me to buy 1/2 kg of coffee tomorrow', 'Buy 1/2 kg of coffee', '2027-01-14'],
    ['remind me on 1/2 to buy coffee', 'Buy coffee', '2027-02-01'],
  ])('is read in "%s"', (message, title, dueDate) => {
    expect(parseMessage(message)).toMatchObject([{ title, dueDate }]);
  });
});
