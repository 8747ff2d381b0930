import type { CurrencyCode } from '@paraph/api-schema';

import type { Cell } from './cells';
import { findLabelledValue, findLabels } from './find-labels';
import { findAmounts, findCurrencies } from './parse-amounts';
import { DOLLAR_CURRENCIES } from '../labels/currency';

export function readCurrency(cells: Cell[], totalCurrency: CurrencyCode | undefined): CurrencyCode | null {
  const text = cells.map((cell) => cell.text).join('\n');
  const currency =
    totalCurrency ??
    findLabelledValue(findLabels(cells, 'currency'), (valueText) => findCurrencies(valueText)[0]) ??
    findAmounts(text).find((amount) => amount.currency)?.currency ??
    findCurrencies(text)[0];
  if (currency !== 'USD') return currency ?? null;

  const statedCurrencies = findCurrencies(text.replace(/(?<![A-Z])\$/g, ' '));
  return DOLLAR_CURRENCIES.find((code) => statedCurrencies.includes(code)) ?? currency;
}
