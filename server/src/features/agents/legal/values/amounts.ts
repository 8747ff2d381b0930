import { type CurrencyCode, parseAmount, type Quantity } from '@paraph/api-schema';

import { CURRENCIES_BY_NAME } from './currency-names';
import { createMention, type Mention } from './mention';
import { NUMBER_IN_WORDS, parseNumber } from './numbers';
import { joinAlternatives } from './phrases';

const SCALES: Record<string, number> = {
  k: 1e3,
  thousand: 1e3,
  lakh: 1e5,
  m: 1e6,
  mm: 1e6,
  mn: 1e6,
  mio: 1e6,
  million: 1e6,
  crore: 1e7,
  bn: 1e9,
  billion: 1e9,
};

const CURRENCY = joinAlternatives(CURRENCIES_BY_NAME.keys());
const DIGITS = String.raw`(?<!\d[.,]?)\d{1,15}(?:[.,']\d{1,3}| \d{3}(?!\d)){0,6}`;
const NUMBER = String.raw`(?<number>${DIGITS}|${NUMBER_IN_WORDS})(?: ?(?<scale>${joinAlternatives(Object.keys(SCALES))})\b)?`;
/** In "CAD $5,000" the code decides. */
const CURRENCY_FIRST = new RegExp(String.raw`(?<![a-z])(?<currency>${CURRENCY}) ?\$? ?${NUMBER}`, 'gi');
const CURRENCY_LAST = new RegExp(String.raw`\$?${NUMBER}(?:[.,]-)? ?(?<currency>${CURRENCY})s?(?![a-z]| ?\d)`, 'gi');

/** Reads "€1.5m", "USD 2,000,000", "250.000,00 EUR" and "five hundred thousand dollars". */
export function findAmounts(text: string): Mention<Quantity>[] {
  const suffixedAmounts = [...text.matchAll(CURRENCY_LAST)].flatMap(parseMatch);
  const prefixedAmounts = [...text.matchAll(CURRENCY_FIRST)]
    .flatMap(parseMatch)
    .filter((amount) => !suffixedAmounts.some(({ start, end }) => amount.start < end && start < amount.end));
  return [...prefixedAmounts, ...suffixedAmounts];
}

function parseMatch(match: RegExpExecArray): Mention<Quantity>[] {
  const { number = '', scale = '', currency: currencyName = '' } = match.groups ?? {};
  const currency = CURRENCIES_BY_NAME.get(currencyName.toLowerCase());
  if (!currency) return [];
  const factor = SCALES[scale.toLowerCase()];
  const isPlainDigits = !factor && /^\d/.test(number);
  const minorUnits = parseMinorUnits(
    isPlainDigits ? number : (parseNumber(number) * (factor ?? 1)).toFixed(0),
    currency,
  );
  return minorUnits === undefined ? [] : [createMention<Quantity>({ kind: 'amount', minorUnits, currency }, match)];
}

/** In a contract, "5,000" and "5.000" both mean five thousand. */
function parseMinorUnits(digits: string, currency: CurrencyCode): number | undefined {
  const result = parseAmount(digits, currency);
  if (result.status === 'invalid') return undefined;
  return (result.status === 'parsed' ? result.amount : result.candidates[0]).minorUnits;
}
