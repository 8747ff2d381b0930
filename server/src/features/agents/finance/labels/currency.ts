import type { CurrencyCode } from '@paraph/api-schema';

import type { RankedLabels } from './phrases';

export const CURRENCY_LABELS: RankedLabels = [
  {
    en: 'currency, amounts in, prices in',
    de: 'währung, beträge in',
    fr: 'devise',
    nl: 'valuta',
    es: 'moneda, divisa',
  },
];

/** Each currency that is recognised in text, with its symbols. Codes that are also words, such as ALL, are left out. */
export const CURRENCY_SYMBOLS: Partial<Record<CurrencyCode, string[]>> = {
  AED: [],
  AUD: ['A$', 'AU$'],
  BRL: ['R$'],
  CAD: ['C$', 'CA$'],
  CHF: ['SFr.'],
  CNY: ['CN¥', 'RMB'],
  CZK: ['Kč'],
  DKK: [],
  EUR: ['€', 'Euro', 'EURO', 'Euros', 'euro', 'euros'],
  GBP: ['£'],
  HKD: ['HK$'],
  HUF: [],
  IDR: [],
  ILS: ['₪'],
  INR: ['₹', 'Rs', 'Rs.'],
  ISK: [],
  JPY: ['¥'],
  KRW: ['₩'],
  MXN: ['MX$'],
  MYR: [],
  NOK: [],
  NZD: ['NZ$'],
  PLN: ['zł'],
  RON: [],
  SAR: [],
  SEK: [],
  SGD: ['S$'],
  THB: ['฿'],
  TRY: ['₺'],
  UAH: ['₴'],
  USD: ['$', 'US$', 'US Dollars'],
  ZAR: [],
};

/** A bare `$` means the first of these whose code the invoice states, and otherwise USD. */
export const DOLLAR_CURRENCIES: CurrencyCode[] = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN'];
