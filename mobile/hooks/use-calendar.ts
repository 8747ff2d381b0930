import type { Output } from '@paraph/api-schema';
import { useState } from 'react';

import type { QueryState } from '@/components/ui/query-view';
import { clampDay, type DayRange, getSyncedRange, getWeekRange } from '@/lib/calendar/days';
import { getCalendarDate } from '@/lib/format/calendar-dates';
import { getTimeZone } from '@/lib/format/time-zone';

import { useApiMutation, useApiQuery } from './use-api';
import { useCurrentTime } from './use-current-time';

const LOADED_WEEK_COUNT = 4;

export interface CalendarState {
  now: number;
  today: string;
  selectedDay: string;
  /** Keeps the selection inside `syncedRange`. */
  selectDay: (day: string) => void;
  syncedRange: DayRange;
  /** The days of `eventsQuery`: the selected week and those that the agenda continues with. */
  loadedRange: DayRange;
  eventsQuery: QueryState<Output<'listCalendarEvents'>>;
  refreshCalendars: () => Promise<unknown>;
}

export function useCalendar(): CalendarState {
  const now = useCurrentTime();
  const today = getCalendarDate(now);
  const [selectedDay, setSelectedDay] = useState(today);
  const syncedRange = getSyncedRange(now);
  const loadedRange = getWeekRange(selectedDay, LOADED_WEEK_COUNT);
  const eventsQuery = useApiQuery('listCalendarEvents', { ...loadedRange, timeZone: getTimeZone() });
  const refreshCalendars = useApiMutation('refreshCalendars');

  return {
    now,
    today,
    selectedDay,
    selectDay: (day) => setSelectedDay(clampDay(day, syncedRange)),
    syncedRange,
    loadedRange,
    eventsQuery,
    refreshCalendars: () => refreshCalendars({}),
  };
}
