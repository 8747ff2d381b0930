import type { DateTime } from 'luxon';

import { extractDateRange } from './date-range';
import { DAY_NUMBER, MONTH, YEAR } from '../fragments/dates';
import { buildAlternation, compilePattern } from '../text/pattern';
import { matchTokens, type Token } from '../text/tokens';

/** Without a preposition, "2027-13-40" can be the number of an invoice. */
const AFTER_PREPOSITION = '(?<=\\b(on|by|due|from|since|until|before) (the )?)';
const DAY_ABOVE_31 = '(3[2-9]|[4-9]\\d)';
const ORDINAL_SUFFIX = '(st|nd|rd|th)';

const DATE_CANDIDATE = compilePattern(
  buildAlternation(
    `(${DAY_NUMBER} (of )?${MONTH}|${MONTH} (the )?${DAY_NUMBER})( ${YEAR})?`,
    `${AFTER_PREPOSITION}(${YEAR}-\\d\\d-\\d\\d|${DAY_NUMBER}/${DAY_NUMBER}(/${YEAR})?)`,
    `${AFTER_PREPOSITION}(${DAY_ABOVE_31}${ORDINAL_SUFFIX}? (of )?${MONTH}|${MONTH} ${DAY_ABOVE_31}${ORDINAL_SUFFIX}?)`,
    `${AFTER_PREPOSITION}${DAY_ABOVE_31}${ORDINAL_SUFFIX}$`,
  ),
);

/** Whether `tokens` name a day that the calendar lacks, such as "31 Feb". */
export function hasInvalidDate(tokens: Token[], today: DateTime): boolean {
  const match = matchTokens(tokens, DATE_CANDIDATE);
  if (!match) return false;
  const dateTokens = tokens.slice(match.before.length, tokens.length - match.after.length);
  return !extractDateRange(dateTokens, { today, direction: 'future' }).value || hasInvalidDate(match.after, today);
}
