import { type CountryCode, getWeekendDays } from '@paraph/api-schema';

const MONTH_FIRST_COUNTRIES: CountryCode[] = ['US', 'PH'];

export interface DateLocale {
  /** Whether "3/2" means 2 March, and not 3 February. */
  isMonthFirst: boolean;
  /** 1 is Monday. */
  weekendDays: number[];
}

export function getDateLocale(country: CountryCode): DateLocale {
  return { isMonthFirst: MONTH_FIRST_COUNTRIES.includes(country), weekendDays: getWeekendDays(country) };
}
