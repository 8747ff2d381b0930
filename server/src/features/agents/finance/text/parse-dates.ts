import { DateTime, Info } from 'luxon';

import { foldCharacters } from './phrase-patterns';

export type DateOrder = 'day_first' | 'month_first';

interface DateMatch {
  /** `YYYY-MM-DD`. */
  date: string;
  index: number;
}

const MIN_YEAR = 1990;
const MAX_YEAR = 2069;

const MONTH_NAME_LISTS = ['en', 'de', 'de-AT', 'fr', 'nl', 'es', 'it'].flatMap((locale) =>
  (['long', 'short'] as const).map((length) => Info.months(length, { locale }).map(foldCharacters)),
);

const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th|er|o)?`;
const MONTH_NAME = String.raw`(?<month>[a-z]{3,10})`;
/** In `first` and `second`, the order of day and month depends on the issuer's country. */
const DATE_PATTERNS = [
  String.raw`(?<year>\d{4})(?<separator>[-/.])(?<month>\d{1,2})\k<separator>(?<day>\d{1,2})`,
  String.raw`(?<first>\d{1,2}) ?(?<separator>[-/.]) ?(?<second>\d{1,2}) ?\k<separator> ?(?<year>\d{4}|\d{2})`,
  String.raw`${DAY}[ ./-]{0,2}(?:de |of )?${MONTH_NAME}[ .,/-]{0,3}(?:del? )?'?(?<year>\d{4}|\d{2}(?!:|, \d{4}))`,
  String.raw`${MONTH_NAME}[ ./-]{0,2}${DAY}[ ,/-]{1,3}(?<year>\d{4})`,
  String.raw`(?<year>\d{4})[/-]${MONTH_NAME}[/-]${DAY}`,
].map((source) => new RegExp(String.raw`(?<![a-z\d]|\d[./])${source}(?!\d|[./]\d)`, 'g'));

/** Returns the dates of `text` from left to right. `order` decides only a date that is valid both ways. */
export function findDates(text: string, order: DateOrder): DateMatch[] {
  return matchDates(text)
    .flatMap(({ groups = {}, index }) => {
      const date = buildDate(groups, order);
      return date ? [{ date, index }] : [];
    })
    .sort((first, second) => first.index - second.index);
}

/** Returns the order of the first numeric date in `text` that is valid only one way. */
export function detectDateOrder(text: string): DateOrder | undefined {
  return matchDates(text)
    .map(({ groups = {} }) => (buildDate(groups, 'day_first') ? getEvidentOrder(groups) : undefined))
    .find(Boolean);
}

function matchDates(text: string): RegExpExecArray[] {
  const foldedText = foldCharacters(text);
  return DATE_PATTERNS.flatMap((pattern) => [...foldedText.matchAll(pattern)]);
}

function getEvidentOrder({ first, second }: Record<string, string>): DateOrder | undefined {
  if (Number(first) > 12) return 'day_first';
  return Number(second) > 12 ? 'month_first' : undefined;
}

function buildDate(groups: Record<string, string>, defaultOrder: DateOrder): string | null {
  const { first, second, separator, year = '' } = groups;
  const order = getEvidentOrder(groups) ?? (separator === '.' ? 'day_first' : defaultOrder);
  const [day = groups.day, month = groups.month] = order === 'day_first' ? [first, second] : [second, first];
  const fullYear = Number(year.padStart(4, '20'));
  if (fullYear < MIN_YEAR || fullYear > MAX_YEAR) return null;
  return DateTime.utc(fullYear, parseMonth(month ?? ''), Number(day)).toISODate();
}

/** Returns 0 when `text` is neither a number nor the start of a month's name. */
function parseMonth(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  return MONTH_NAME_LISTS.map((names) => names.findIndex((name) => name.startsWith(text)) + 1).find(Boolean) ?? 0;
}
