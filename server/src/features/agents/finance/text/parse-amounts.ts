import { type CurrencyCode, parseAmount } from '@paraph/api-schema';

import { joinAlternatives } from './phrase-patterns';
import { CURRENCY_SYMBOLS } from '../labels/currency';

export interface Amount {
  /** In major units. */
  value: number;
  currency: CurrencyCode | undefined;
}

const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries(CURRENCY_SYMBOLS).flatMap(([code, symbols]) =>
    [code, ...symbols].map((symbol) => [symbol, code as CurrencyCode] as const),
  ),
);

const SYMBOL = String.raw`(?<!\p{L})${joinAlternatives([...CURRENCIES_BY_SYMBOL.keys()]).replace(/[$.]/g, '\\$&')}(?!\p{L})`;
const NUMBER = String.raw`(?:\d{1,3}(?:,\d{2}){0,2}(?:[.,'’ ]\d{3}){1,2}|\d{1,9})(?:[.,]\d{1,2})?`;
const CURRENCY_PATTERN = new RegExp(SYMBOL, 'gu');
/** The lookarounds exclude a part of a date, a code or a percentage. */
const AMOUNT_PATTERN = new RegExp(
  String.raw`(?<sign>(?<![\p{L}\d])-)?(?:(?<prefix>${SYMBOL}) ?(?<innerSign>-)?|(?<![\p{L}\d]|\d[.,/:-]))` +
    String.raw`(?<number>${NUMBER})(?!\d|[.,/:-]\d| ?%)(?:[.,][-–]{1,2})?(?: ?(?<suffix>${SYMBOL})(?! ?\d))?`,
  'gu',
);

/** A number counts as an amount when it has a currency, two decimals or a thousands separator. */
export function findAmounts(text: string): Amount[] {
  return [...text.matchAll(AMOUNT_PATTERN)].flatMap(({ groups = {} }) => {
    const { sign, innerSign, prefix, suffix, number = '' } = groups;
    const currency = CURRENCIES_BY_SYMBOL.get(suffix ?? prefix ?? '');
    const magnitude = currency || /[.,]\d{2,3}$/.test(number) ? parseNumber(number) : undefined;
    return magnitude === undefined ? [] : { value: (sign ?? innerSign) ? 0 - magnitude : magnitude, currency };
  });
}

export function findCurrencies(text: string): CurrencyCode[] {
  return [...text.matchAll(CURRENCY_PATTERN)].flatMap(([symbol]) => CURRENCIES_BY_SYMBOL.get(symbol) ?? []);
}

/** Whether `text` starts with a word other than a currency. Two letters are no word, which admits "kr". */
export function startsWithWord(text: string): boolean {
  return /^\D*\p{L}{3}/u.test(text.replace(CURRENCY_PATTERN, ''));
}

/** Any currency with two decimals serves `parseAmount`. On an invoice, `1,234` has a thousands separator. */
function parseNumber(text: string): number | undefined {
  const result = parseAmount(text, 'EUR');
  if (result.status === 'invalid') return undefined;
  return (result.status === 'parsed' ? result.amount : result.candidates[0]).minorUnits / 100;
}
