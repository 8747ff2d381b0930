import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { CURRENCY_CODES, formatAmountInput, formatMoney, MAX_MINOR_UNITS, parseAmount } from '../money';

describe('parseAmount', () => {
  it.each([
    ['1,234.50', 123_450],
    ['1 234,50', 123_450],
    ['1\u202F234,5', 123_450],
    ['1.234,50', 123_450],
    ["1'234.50", 123_450],
    ['€1234.5', 123_450],
    ['1234,50 eur', 123_450],
    ['1,23,456.00', 12_345_600],
    ['1.234.567', 123_456_700],
    ['1 234', 123_400],
    ['19.99', 1999],
    ['.5', 50],
    ['-12,30', -1230],
  ])('reads %s as %i cents', (text, minorUnits) => {
    expect(parseAmount(text, 'EUR')).toEqual({ status: 'parsed', amount: { minorUnits, currency: 'EUR' } });
  });

  it.each(['1,250', '1.250'])('offers both readings of %s', (text) => {
    expect(parseAmount(text, 'EUR')).toMatchObject({
      status: 'ambiguous',
      candidates: [{ minorUnits: 125_000 }, { minorUnits: 125 }],
    });
  });

  it('reads 1,250 as thousands in a currency without decimals', () => {
    expect(parseAmount('1,250', 'JPY')).toMatchObject({ amount: { minorUnits: 1250 } });
  });

  it.each(['', '.', 'ten', '1,2,3', '12.3456', '0.125', '1e5', '$12', '12 34', '99999999999999'])(
    'rejects "%s"',
    (text) => {
      expect(parseAmount(text, 'EUR')).toEqual({ status: 'invalid' });
    },
  );

  it('reads back every output of formatAmountInput', () => {
    const amounts = fc.record({
      minorUnits: fc.oneof(fc.integer({ min: -2e6, max: 2e6 }), fc.integer({ min: 0, max: MAX_MINOR_UNITS })),
      currency: fc.constantFrom(...CURRENCY_CODES),
    });
    const property = fc.property(amounts, (amount) => {
      expect(parseAmount(formatAmountInput(amount), amount.currency)).toEqual({ status: 'parsed', amount });
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('formatMoney', () => {
  it.each([
    [1_842_000, 'EUR', '€18,420.00'],
    [1500, 'JPY', '¥1,500'],
    [1500, 'KWD', 'KWD\u00A01.500'],
  ] as const)('formats %i minor units of %s', (minorUnits, currency, expected) => {
    expect(formatMoney({ minorUnits, currency })).toBe(expected);
  });
});
