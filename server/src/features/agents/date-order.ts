import type { CountryCode } from '@paraph/api-schema';

const MONTH_FIRST_COUNTRIES: CountryCode[] = ['US', 'PH'];

/** Whether "3/2" means 2 March in `country`, and not 3 February. */
export function isMonthFirstCountry(country: CountryCode): boolean {
  return MONTH_FIRST_COUNTRIES.includes(country);
}
