import type { CountryCode } from './fields';

const THURSDAY = 4;
const FRIDAY = 5;
const SATURDAY = 6;
const SUNDAY = 7;

/** From the week data of Unicode CLDR 48. The app cannot read it from `Intl.Locale`, which Hermes lacks. */
const WEEKEND_EXCEPTIONS: { days: number[]; countries: CountryCode[] }[] = [
  { days: [THURSDAY, FRIDAY], countries: ['AF'] },
  { days: [FRIDAY], countries: ['IR'] },
  {
    days: [FRIDAY, SATURDAY],
    countries: ['BH', 'DZ', 'EG', 'IL', 'IQ', 'JO', 'KW', 'LY', 'OM', 'QA', 'SA', 'SD', 'SY', 'YE'],
  },
  { days: [SUNDAY], countries: ['IN', 'UG'] },
];

/** Returns ISO weekday numbers: 1 is Monday. */
export function getWeekendDays(country: CountryCode): number[] {
  return WEEKEND_EXCEPTIONS.find(({ countries }) => countries.includes(country))?.days ?? [SATURDAY, SUNDAY];
}
