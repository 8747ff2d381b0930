import { CURRENCY_CODES, type CurrencyCode, getCurrencyName } from '@paraph/api-schema';

/** A symbol that several currencies share stands for the most traded one. "kr" has no such default, and is not read. */
const SYMBOLS_AND_SHORT_NAMES: Partial<Record<CurrencyCode, string[]>> = {
  USD: ['$', 'us$', 'us $', 'u.s.$', 'u.s. $', 'dollar', 'us dollar', 'u.s. dollar', 'united states dollar'],
  EUR: ['€', 'euro'],
  GBP: ['£', 'pound', 'pounds sterling'],
  AUD: ['a$', 'au$'],
  BRL: ['r$', 'reais'],
  CAD: ['c$', 'ca$', 'cdn$'],
  CHF: ['sfr.', 'franc'],
  CNY: ['rmb', 'yuan', 'renminbi'],
  CZK: ['kč'],
  DKK: ['danish kroner'],
  HKD: ['hk$'],
  ILS: ['₪', 'nis', 'shekel'],
  INR: ['₹', 'rs.', 'rupee'],
  JPY: ['¥', 'yen'],
  KRW: ['₩'],
  KZT: ['₸', 'tenge'],
  NOK: ['norwegian kroner'],
  NZD: ['nz$'],
  PLN: ['zł', 'zloty'],
  RUB: ['₽', 'rouble', 'ruble'],
  SEK: ['kronor', 'swedish kronor'],
  SGD: ['s$'],
  TRY: ['₺'],
  UAH: ['₴'],
};

/** These codes are also English words, which occur before a number in any text. */
const AMBIGUOUS_CODES = ['ALL', 'TOP', 'CUP'];

/** The keys are in lower case, and a name is in the singular. */
export const CURRENCIES_BY_NAME = new Map(
  CURRENCY_CODES.flatMap((code) => {
    const names = [getCurrencyName(code), ...(SYMBOLS_AND_SHORT_NAMES[code] ?? [])];
    if (!AMBIGUOUS_CODES.includes(code)) names.push(code);
    return names.map((name) => [name.toLowerCase(), code] as const);
  }),
);
