import type { CalendarEvent } from '@paraph/api-schema';
import { describe, expect, it } from 'vitest';

import { buildAgendaRows } from '../agenda';
import { layOutDay } from '../day-layout';
import { getWeekRange } from '../days';
import { formatCountdown } from '../event-text';

const DAY = '2027-01-08';

function getLocalTime(time: string, day = DAY) {
  return new Date(`${day}T${time}`).getTime();
}

function createEvent(startTime: string, endTime: string, lastDay = DAY): CalendarEvent {
  return {
    id: startTime,
    title: 'Review',
    start: new Date(getLocalTime(startTime)).toISOString(),
    end: new Date(getLocalTime(endTime, lastDay)).toISOString(),
    isAllDay: false,
    firstDay: DAY,
    lastDay,
    location: null,
    joinUrl: null,
    recurrence: null,
  };
}

function listColumns(...events: CalendarEvent[]) {
  return layOutDay(events, DAY).map(({ columnIndex, columnCount }) => `${columnIndex + 1}/${columnCount}`);
}

describe('layOutDay', () => {
  it('gives consecutive events the whole width', () => {
    expect(listColumns(createEvent('09:00', '09:30'), createEvent('09:30', '10:00'))).toEqual(['1/1', '1/1']);
  });

  it('reuses a free column within a chain of overlaps', () => {
    const events = [createEvent('09:00', '10:00'), createEvent('09:30', '11:00'), createEvent('10:00', '12:00')];

    expect(listColumns(...events)).toEqual(['1/2', '2/2', '1/2']);
  });

  it('separates short events whose drawn blocks overlap', () => {
    expect(listColumns(createEvent('09:00', '09:05'), createEvent('09:10', '09:15'))).toEqual(['1/2', '2/2']);
  });

  it('splits an overnight event at midnight', () => {
    const events = [createEvent('22:00', '02:00', '2027-01-09')];

    expect(layOutDay(events, DAY)).toMatchObject([{ startMinute: 1320, endMinute: 1440 }]);
    expect(layOutDay(events, '2027-01-09')).toMatchObject([{ startMinute: 0, endMinute: 120 }]);
  });
});

describe('buildAgendaRows', () => {
  it('puts the current time before the first event that has not started', () => {
    const events = [createEvent('09:00', '09:15'), createEvent('10:00', '10:45')];

    const rows = buildAgendaRows(events, { firstDay: DAY, lastDay: DAY }, getLocalTime('09:41'));

    expect(rows.map(({ type }) => type)).toEqual(['heading', 'event', 'current-time', 'event']);
  });

  it('lists a multi-day event on each of its days', () => {
    const events = [createEvent('22:00', '02:00', '2027-01-09')];

    const rows = buildAgendaRows(events, { firstDay: DAY, lastDay: '2027-01-31' }, 0);

    expect(rows.filter(({ type }) => type === 'event').map(({ day }) => day)).toEqual(['2027-01-08', '2027-01-09']);
  });
});

it('puts Sunday at the end of its week', () => {
  expect(getWeekRange('2027-01-03')).toEqual({ firstDay: '2026-12-28', lastDay: '2027-01-03' });
});

it.each([
  ['08:59', undefined],
  ['09:41', 'in 19 min'],
  ['10:00', 'now'],
  ['10:45', undefined],
])('counts down to a 10:00 event at %s', (time, expectedText) => {
  expect(formatCountdown(createEvent('10:00', '10:45'), getLocalTime(time))).toBe(expectedText);
});
