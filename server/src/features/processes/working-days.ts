import { type CountryCode, getWeekendDays, type Holiday, type LeavePeriod } from '@paraph/api-schema';
import { DateTime } from 'luxon';
import sql from 'sql-template-tag';

import type { Queryable } from '#infrastructure/database/database';

/** Longer than any run of weekends and public holidays together with the working days of a due date. */
const DUE_DATE_SEARCH_DAYS = 31;

interface WorkingDays {
  workingDays: string[];
  /** The public holidays that would otherwise be working days. */
  holidays: Holiday[];
}

export async function getWorkspaceCountry(database: Queryable, workspaceId: string): Promise<CountryCode> {
  const workspace = await database.queryRow<{ country: CountryCode }>(
    sql`SELECT country FROM workspaces WHERE id = ${workspaceId}`,
  );
  return workspace.country;
}

/** Lists the days of `period` that are neither a weekend nor a national public holiday in `country`. */
export async function listWorkingDays(country: CountryCode, period: LeavePeriod): Promise<WorkingDays> {
  const firstDay = parseDay(period.firstDay);
  const lastDay = parseDay(period.lastDay);
  const weekendDays = getWeekendDays(country);
  const holidayNames = await loadHolidayNames(country, firstDay.year, lastDay.year);

  const result: WorkingDays = { workingDays: [], holidays: [] };
  for (let day = firstDay; day <= lastDay; day = day.plus({ days: 1 })) {
    if (weekendDays.includes(day.weekday)) continue;
    const date = day.toISODate();
    const name = holidayNames.get(date);
    if (name) result.holidays.push({ date, name });
    else result.workingDays.push(date);
  }
  return result;
}

export async function addWorkingDays(country: CountryCode, date: string, dayCount: number): Promise<string> {
  if (dayCount === 0) return date;
  const firstDay = parseDay(date).plus({ days: 1 }).toISODate();
  const lastDay = parseDay(date).plus({ days: DUE_DATE_SEARCH_DAYS }).toISODate();
  const { workingDays } = await listWorkingDays(country, { firstDay, lastDay });
  return workingDays[dayCount - 1] ?? lastDay;
}

export function parseDay(date: string): DateTime<true> {
  const day = DateTime.fromISO(date, { zone: 'utc', locale: 'en' });
  if (!day.isValid) throw new Error(`date ${date} is not a calendar date`);
  return day;
}

/** Maps each date to its holiday's name. A holiday that starts in the afternoon leaves its first day a working day. */
async function loadHolidayNames(
  country: CountryCode,
  firstYear: number,
  lastYear: number,
): Promise<Map<string, string>> {
  // Loaded on first use, because the rules of every country would otherwise delay the server's start.
  const { default: Holidays } = await import('date-holidays');
  const calendar = new Holidays(country, { types: ['public'], timezone: 'UTC' });

  const namesByDate = new Map<string, string>();
  for (let year = firstYear; year <= lastYear; year += 1) {
    for (const { start, end, name } of calendar.getHolidays(year, 'en')) {
      const firstMorning = DateTime.fromJSDate(start, { zone: 'utc' }).set({ hour: 9, minute: 0 });
      for (let morning = firstMorning; morning.toJSDate() < end; morning = morning.plus({ days: 1 })) {
        if (morning.toJSDate() >= start) namesByDate.set(morning.toFormat('yyyy-MM-dd'), name);
      }
    }
  }
  return namesByDate;
}
