import { z } from 'zod';

import { SUBDIVISION_NAMES } from './subdivisions';
import { COUNTRY_CODES, getCountryName } from '../../../core/fields';

const EU_MEMBERS = 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' ');
const UNION_MEMBERS: Record<string, string[]> = { EU: EU_MEMBERS, EEA: [...EU_MEMBERS, 'EU', 'IS', 'LI', 'NO'] };

const JURISDICTION_NAMES: Record<string, string> = {
  EU: 'European Union',
  EEA: 'European Economic Area',
  ...Object.fromEntries(COUNTRY_CODES.map((countryCode) => [countryCode, getCountryName(countryCode)])),
  ...SUBDIVISION_NAMES,
};

/** Countries (`NL`), their subdivisions (`US-NY`) and unions of countries (`EU`). */
export const JURISDICTION_CODES = Object.keys(JURISDICTION_NAMES);
export const jurisdictionCodeSchema = z.enum(JURISDICTION_CODES, 'Choose a country or state.');

export function getJurisdictionName(code: string): string {
  return JURISDICTION_NAMES[code] ?? code;
}

/** A jurisdiction is within itself, its country and every union of that country. */
export function isWithinJurisdiction(code: string, outerCode: string): boolean {
  const [countryCode = code] = code.split('-');
  return [code, countryCode].includes(outerCode) || Boolean(UNION_MEMBERS[outerCode]?.includes(countryCode));
}
