import { COUNTRY_CODES, getCountryName } from '@paraph/api-schema';

const collator = new Intl.Collator();

export const COUNTRY_OPTIONS = COUNTRY_CODES.map((code) => ({ value: code, label: getCountryName(code) })).sort(
  (first, second) => collator.compare(first.label, second.label),
);
