import type { DateTime } from 'luxon';

import { DATE_ROLE_PATTERNS, PAST_TENSE_PATTERN, PERIOD_END_PATTERN } from './leave-vocabulary';
import { DAY_PATTERNS } from '../dates/day-patterns';
import { type DateMatch, matchDates, resolveFirstMatch } from '../dates/match-dates';
import type { DateReference } from '../dates/resolve-day';

export interface FoundDate {
  firstDay: DateTime;
  /** Later than `firstDay` only for a week or a month. */
  lastDay: DateTime;
  role: (typeof DATE_ROLE_PATTERNS)[number][0] | undefined;
}

/** Returns the dates of `text` in order, each read relative to the one before. The list ends at an invalid date. */
export function findDates(text: string, reference: DateReference): FoundDate[] {
  const matches = matchDates(text, DAY_PATTERNS);
  const direction = PAST_TENSE_PATTERN.test(text) ? 'past' : undefined;
  const dates: FoundDate[] = [];
  for (const match of matches) {
    const role = findRole(text, match);
    // "Friday to Friday" spans a week, whereas "tomorrow, Friday" names one day twice.
    const earliestDay = dates.at(-1)?.firstDay.plus({ days: role && match.parts.weekday ? 1 : 0 });
    const [firstDay, lastDay = firstDay] = earliestDay
      ? match.resolveSpan(match.parts, { ...reference, earliestDay })
      : resolveFirstMatch(match, matches.slice(1), { ...reference, direction });
    dates.push({ firstDay, lastDay, role });
    if (!firstDay.isValid) break;
  }
  return dates;
}

function findRole(text: string, { start, end }: DateMatch): FoundDate['role'] {
  const role = DATE_ROLE_PATTERNS.find(([, pattern]) => pattern.test(text.slice(0, start)))?.[0];
  return role ?? (PERIOD_END_PATTERN.test(text.slice(end)) ? 'first' : undefined);
}
