import { countries, type TCurrencyCode } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { z } from 'zod';

import type { CountryCode } from './fields';

export const MAX_MINOR_UNITS = 999_999_999_999_999;

export type CurrencyCode = TCurrencyCode;
export const CURRENCY_CODES = [...new Set(Object.values(countries).flatMap(({ currency }) => currency))].sort();
export const currencyCodeSchema = z.enum(CURRENCY_CODES, 'Choose a currency.');

export const moneySchema = z.object({
  /** Cents for EUR, yen for JPY. Negative for a credit note. */
  minorUnits: z.int().min(-MAX_MINOR_UNITS).max(MAX_MINOR_UNITS),
  currency: currencyCodeSchema,
});
export type Money = z.infer<typeof moneySchema>;

export type ParsedAmount =
  | { status: 'parsed'; amount: Money }
  /** `candidates` holds the reading with a thousands separator, then the one with a decimal separator. */
  | { status: 'ambiguous'; candidates: [Money, Money] }
  | { status: 'invalid' };

/** One separator before exactly three digits, as in `1,234`, may separate thousands or decimals. */
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})[.,](\d{3})$/;

/** Each captures the integer part and the fraction. Groups of two digits admit the Indian `1,23,456`. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
];

export function getCurrencyName(currency: CurrencyCode): string {
  return currencies[currency].name;
}

export function getCountryCurrency(countryCode: CountryCode): CurrencyCode {
  return countries[countryCode].currency[0] ?? 'USD';
}

/** Rounds `majorUnits` to the minor unit of `currency`. */
export function convertToMoney(majorUnits: number, currency: CurrencyCode): Money {
  return { minorUnits: Math.round(majorUnits * 10 ** currencies[currency].decimals), currency };
}

export function formatMoney({ minorUnits, currency }: Money): string {
  const { decimals } = currencies[currency];
  return (minorUnits / 10 ** decimals).toLocaleString('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}

/** Returns the text for an input field, which `parseAmount` reads back without a question. */
export function formatAmountInput({ minorUnits, currency }: Money): string {
  const { decimals } = currencies[currency];
  const text = (minorUnits / 10 ** decimals).toFixed(decimals);
  return AMBIGUOUS_PATTERN.test(text.replace('-', '')) ? `${text}0` : text;
}

/** Reads an amount as people type it: `1,234.50`, `1 234,50`, `€1.234,50` or `1'234.50 CHF`. */
export function parseAmount(text: string, currency: CurrencyCode): ParsedAmount {
  const { decimals, symbol } = currencies[currency];
  const signedText = text.toUpperCase().replace(currency, '').replace(symbol.toUpperCase(), '').trim();
  const numberText = signedText.replace(/^[-−]\s*/, '');

  function createAmount(integerText = '', fractionText = ''): Money {
    const magnitude = Number(integerText.replace(/\D/g, '') + fractionText.padEnd(decimals, '0').slice(0, decimals));
    return { minorUnits: numberText === signedText ? magnitude : 0 - magnitude, currency };
  }

  const ambiguousMatch = AMBIGUOUS_PATTERN.exec(numberText);
  if (ambiguousMatch) {
    const amount = createAmount(numberText);
    if (decimals === 0) return { status: 'parsed', amount };
    return { status: 'ambiguous', candidates: [amount, createAmount(ambiguousMatch[1], ambiguousMatch[2])] };
  }

  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(numberText)).find(Boolean);
  if (!match || !/\d/.test(numberText)) return { status: 'invalid' };

  const [, integerText, fractionText = ''] = match;
  const amount = createAmount(integerText, fractionText);
  const hasExcessPrecision = /[1-9]/.test(fractionText.slice(decimals));
  if (hasExcessPrecision || Math.abs(amount.minorUnits) > MAX_MINOR_UNITS) return { status: 'invalid' };
  return { status: 'parsed', amount };
}
