import { describe, expect, it } from 'vitest';

import { getDateLocale } from '../../dates/date-locale';
import { parseLeaveRequest } from '../parse-leave-request';

/** A Wednesday. */
const TODAY = '2027-01-13';
const LOCALE = getDateLocale('NL');

describe('parseLeaveRequest', () => {
  it.each([
    ['I’m off from 3 to 14 Feb', '2027-02-03', '2027-02-14'],
    ['3–14 February', '2027-02-03', '2027-02-14'],
    ['Feb 3-14', '2027-02-03', '2027-02-14'],
    ['Feb 3-14, 2028', '2028-02-03', '2028-02-14'],
    ['3 Feb to 14 Feb 2028', '2028-02-03', '2028-02-14'],
    ['4 to 8 February 2030', '2030-02-04', '2030-02-08'],
    ['from March 1st through March 5th', '2027-03-01', '2027-03-05'],
    ['the third to the twenty-first of May', '2027-05-03', '2027-05-21'],
    ['June twenty eight to June thirty', '2027-06-28', '2027-06-30'],
    ['Mon 1 Feb - Fri 5 Feb', '2027-02-01', '2027-02-05'],
    ['between 8 and 12 March', '2027-03-08', '2027-03-12'],
    ['28 to 3 Feb', '2027-01-28', '2027-02-03'],
    ['20 Dec until 3 Jan', '2027-12-20', '2028-01-03'],
    ['2027-02-03 to 2027-02-05', '2027-02-03', '2027-02-05'],
    ['3.2.-5.2.', '2027-02-03', '2027-02-05'],
    ['03/02/2027 - 05/02/2027', '2027-02-03', '2027-02-05'],
    ['from the 20th to the 2nd', '2027-01-20', '2027-02-02'],
    ['3, 4 and 5 Feb', '2027-02-03', '2027-02-05'],
    ['sick today', '2027-01-13', '2027-01-13'],
    ['I have the flu', '2027-01-13', '2027-01-13'],
    ['today and tomorrow', '2027-01-13', '2027-01-14'],
    ['the day after tomorrow', '2027-01-15', '2027-01-15'],
    ['Friday off please', '2027-01-15', '2027-01-15'],
    ['next Friday', '2027-01-22', '2027-01-22'],
    ['Friday and Monday', '2027-01-15', '2027-01-18'],
    ['Mon-Wed', '2027-01-18', '2027-01-20'],
    ['Thursday to Friday next week', '2027-01-21', '2027-01-22'],
    ['next week from Tuesday to Thursday', '2027-01-19', '2027-01-21'],
    ['tomorrow, Thursday', '2027-01-14', '2027-01-14'],
    ['off until Friday', '2027-01-13', '2027-01-15'],
    ['away from tomorrow, back on Monday', '2027-01-14', '2027-01-15'],
    ['I was sick on Monday', '2027-01-11', '2027-01-11'],
    ['I was ill from 14 to 16 December', '2026-12-14', '2026-12-16'],
    ['sick since Monday', '2027-01-11', '2027-01-13'],
    ['I was wondering if I may take 3 May off', '2027-05-03', '2027-05-03'],
    ['next week', '2027-01-18', '2027-01-22'],
    ['the rest of the week', '2027-01-13', '2027-01-15'],
    ['the first week of August', '2027-08-02', '2027-08-06'],
    ['week 28 to week 30', '2027-07-12', '2027-07-30'],
    ['all of July', '2027-07-01', '2027-07-31'],
    ['from 15 Feb to the end of March', '2027-02-15', '2027-03-31'],
    ['two weeks from Monday', '2027-01-18', '2027-01-29'],
    ['a fortnight starting 3 Feb', '2027-02-03', '2027-02-16'],
    ['3 months from 1 April', '2027-04-01', '2027-06-30'],
    ['dentist at 10.30 tomorrow', '2027-01-14', '2027-01-14'],
    ['my 3 year old is sick, off tomorrow', '2027-01-14', '2027-01-14'],
    ['off on 5 March for my 30th birthday', '2027-03-05', '2027-03-05'],
  ])('reads "%s" as %s to %s', (text, firstDay, lastDay) => {
    expect(parseLeaveRequest([text], TODAY, LOCALE)).toMatchObject({ firstDay, lastDay, problem: undefined });
  });

  it.each([
    ['vacation in May', 'annual'],
    ['not feeling well', 'sick'],
    ['paternity leave', 'parental'],
    ['an unpaid holiday', 'unpaid'],
    ['I have jury duty', 'other'],
    ['ill be off on Friday', undefined],
  ])('reads the type of "%s" as %s', (text, leaveType) => {
    expect(parseLeaveRequest([text], TODAY, LOCALE).leaveType).toBe(leaveType);
  });

  it('leaves the end of a number of days to the working-day calendar', () => {
    expect(parseLeaveRequest(['three days from 24 March'], TODAY, LOCALE)).toEqual({
      firstDay: '2027-03-24',
      workingDayCount: 3,
    });
  });

  it('reads the month first with isMonthFirst', () => {
    expect(parseLeaveRequest(['3/2'], TODAY, getDateLocale('US')).firstDay).toBe('2027-03-02');
  });

  it.each(['I need some time off', 'two weeks in August', 'two days next week'])('guesses no day for "%s"', (text) => {
    expect(parseLeaveRequest([text], TODAY, LOCALE)).toEqual({});
  });

  it.each(['from 3 Feb', '3 Feb until Easter'])('guesses no last day for "%s"', (text) => {
    expect(parseLeaveRequest([text], TODAY, LOCALE)).toEqual({ firstDay: '2027-02-03' });
  });

  it.each(['30 Feb', '27 to 30 Feb', '3 Feb to 31 April'])('reports the invalid date in "%s"', (text) => {
    expect(parseLeaveRequest([text], TODAY, LOCALE)).toEqual({ problem: 'invalid_date' });
  });

  it('returns the first of two separate periods', () => {
    expect(parseLeaveRequest(['1 to 3 Feb and 10 to 12 March'], TODAY, LOCALE)).toEqual({
      firstDay: '2027-02-01',
      lastDay: '2027-02-03',
      problem: 'separate_periods',
    });
  });

  it.each([
    ['from 3 Feb', 'the 14th', '2027-02-03', '2027-02-14'],
    ['from 3 Feb', 'until Friday', '2027-02-03', '2027-02-05'],
    ['from 1 Feb', 'one week', '2027-02-01', '2027-02-05'],
    ['two weeks off', '1 March', '2027-03-01', '2027-03-12'],
    ['3 to 14 Feb', 'sorry, until the 12th', '2027-02-03', '2027-02-12'],
    ['3 to 14 Feb', 'make it 8 to 12 March', '2027-03-08', '2027-03-12'],
    ['3 to 14 Feb', 'it’s unpaid', '2027-02-03', '2027-02-14'],
  ])('reads "%s" followed by "%s" as %s to %s', (text, followUp, firstDay, lastDay) => {
    expect(parseLeaveRequest([text, followUp], TODAY, LOCALE)).toMatchObject({ firstDay, lastDay });
  });
});

describe('parseLeaveRequest where the weekend is Friday and Saturday', () => {
  it.each([
    ['next week', '2027-01-17', '2027-01-21'],
    ['the rest of the week', '2027-01-13', '2027-01-14'],
    ['from tomorrow, back on Sunday', '2027-01-14', '2027-01-14'],
    ['two weeks from 17 Jan', '2027-01-17', '2027-01-28'],
    ['Thursday and Sunday', '2027-01-14', '2027-01-17'],
  ])('reads "%s"', (text, firstDay, lastDay) => {
    expect(parseLeaveRequest([text], TODAY, getDateLocale('SA'))).toEqual({ firstDay, lastDay });
  });
});
