import { formatQuantity } from '@paraph/api-schema';
import { describe, expect, it } from 'vitest';

import { findJurisdictions } from '../values/jurisdictions';
import { findQuantities } from '../values/quantities';

describe('findQuantities', () => {
  it.each([
    ['within thirty (30) days', ['30 days']],
    ['45 (forty-five) calendar days', ['45 days']],
    ['one hundred and eighty days', ['180 days']],
    ['ten business days', ['10 working days']],
    ['terms are Net 45', ['45 days']],
    ['net thirty (30) days', ['30 days']],
    ['a two-year term and 1.5 years', ['2 years', '18 months']],
    ['for a year', ['1 year']],
    ['between 30 and 90 days', ['30 days', '90 days']],
    ['twice a year from January 2027', []],
    ['€1.5m', ['€1,500,000']],
    ['EUR 2.500.000 or £5 million', ['€2,500,000', '£5,000,000']],
    ['250 000,50 euros', ['€250,000.50']],
    ['US$500k', ['$500,000']],
    ['$5,000 CAD and AUD $7,000', ['CA$5,000', 'A$7,000']],
    ['Two Million Dollars ($2,000,000)', ['$2,000,000']],
    ['ALL 12 UNITS', []],
  ])('reads "%s"', (text, expected) => {
    expect(findQuantities(text).map(({ value }) => formatQuantity(value, 'insurance'))).toEqual(expected);
  });
});

describe('findJurisdictions', () => {
  it.each([
    ['the laws of the State of New Jersey', ['US-NJ']],
    ['THE LAWS OF THE NETHERLANDS', ['NL']],
    ['the laws of New South Wales', ['AU-NSW']],
    ['the laws of the State of Georgia', ['US-GA']],
    ['Swiss or English law', ['CH', 'GB-EAW']],
    ['German law, and the courts of France decide', ['DE']],
    ['Swedish law, in the English language', ['SE']],
    ['a law that suits us', []],
  ])('reads "%s"', (text, expected) => {
    expect(findJurisdictions(text).map(({ value }) => value)).toEqual(expected);
  });
});
