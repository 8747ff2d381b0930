import type { DateTime } from 'luxon';

import { DATE_PATTERNS, type DateParts, type SpanResolver } from './date-patterns';
import { DATE_ROLE_PATTERNS, PAST_TENSE_PATTERN, PERIOD_END_PATTERN } from './leave-vocabulary';
import type { DateReference } from './resolve-day';

export interface FoundDate {
  firstDay: DateTime;
  /** Later than `firstDay` only for a week or a month. */
  lastDay: DateTime;
  role: (typeof DATE_ROLE_PATTERNS)[number][0] | undefined;
}

interface DateMatch {
  start: number;
  end: number;
  parts: DateParts;
  resolveSpan: SpanResolver;
}

/** Returns the dates of `text` in order, each read relative to the one before. The list ends at an invalid date. */
export function findDates(text: string, reference: DateReference): FoundDate[] {
  const matches = matchDatePatterns(text);
  const dates: FoundDate[] = [];
  for (const match of matches) {
    const role = findRole(text, match);
    // "Friday to Friday" spans a week, whereas "tomorrow, Friday" names one day twice.
    const earliestDay = dates.at(-1)?.firstDay.plus({ days: role && match.parts.weekday ? 1 : 0 });
    const [firstDay, lastDay = firstDay] = earliestDay
      ? match.resolveSpan(match.parts, { ...reference, earliestDay })
      : resolveFirstMatch(text, match, matches.slice(1), reference);
    dates.push({ firstDay, lastDay, role });
    if (!firstDay.isValid) break;
  }
  return dates;
}

function findRole(text: string, { start, end }: DateMatch): FoundDate['role'] {
  const role = DATE_ROLE_PATTERNS.find(([, pattern]) => pattern.test(text.slice(0, start)))?.[0];
  return role ?? (PERIOD_END_PATTERN.test(text.slice(end)) ? 'first' : undefined);
}

function matchDatePatterns(text: string): DateMatch[] {
  const matches: DateMatch[] = [];
  for (const { pattern, resolveSpan } of DATE_PATTERNS) {
    for (const { 0: matchedText, index: start, groups: parts = {} } of text.matchAll(pattern)) {
      const end = start + matchedText.length;
      if (matches.every((other) => end <= other.start || start >= other.end))
        matches.push({ start, end, parts, resolveSpan });
    }
  }
  return matches.sort((first, second) => first.start - second.start);
}

/** The first date can omit what a later one states: "3 to 14 Feb", "Feb 3-14, 2028", "Monday to Friday next week". */
function resolveFirstMatch(
  text: string,
  { parts, resolveSpan }: DateMatch,
  laterMatches: DateMatch[],
  reference: DateReference,
): ReturnType<SpanResolver> {
  const anchor = laterMatches.find((later) => isCompletedBy(parts, later.parts));
  if (!anchor)
    return resolveSpan(parts, { ...reference, latestDay: PAST_TENSE_PATTERN.test(text) ? reference.today : undefined });
  if (parts.month && !anchor.parts.month) return resolveSpan({ ...parts, year: anchor.parts.year }, reference);

  const [anchorDay] = resolveFirstMatch(text, anchor, [], reference);
  return anchorDay.isValid
    ? resolveSpan(parts, { ...reference, earliestDay: undefined, latestDay: anchorDay })
    : [anchorDay];
}

function isCompletedBy(parts: DateParts, laterParts: DateParts): boolean {
  if (parts.weekday) return Boolean(!parts.week && laterParts.weekday && laterParts.week);
  if (parts.month) return Boolean(!parts.year && laterParts.year);
  return Boolean(parts.day && laterParts.month);
}
