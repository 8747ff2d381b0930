import type { DateTime } from 'luxon';

import type { DateReference } from './resolve-day';

/** The named groups of a pattern. */
export type DateParts = Partial<
  Record<'day' | 'month' | 'year' | 'weekday' | 'week' | 'relation' | 'count' | 'unit', string>
>;

/** One day, or the first and the last day of a period. A day that the calendar lacks is an invalid DateTime. */
export type DaySpan = [firstDay: DateTime, lastDay?: DateTime];

type SpanResolver = (parts: DateParts, reference: DateReference) => DaySpan;

interface DatePattern {
  pattern: RegExp;
  resolveSpan: SpanResolver;
}

export interface DateMatch {
  start: number;
  end: number;
  parts: DateParts;
  resolveSpan: SpanResolver;
}

export function compileDatePatterns(sources: [source: string, resolveSpan: SpanResolver][]): DatePattern[] {
  return sources.map(([source, resolveSpan]) => ({
    pattern: new RegExp(String.raw`\b(?:${source})\b`, 'g'),
    resolveSpan,
  }));
}

/** `text` is lower case with single spaces. An earlier pattern takes its text away from the later ones. */
export function matchDates(text: string, patterns: DatePattern[]): DateMatch[] {
  const matches: DateMatch[] = [];
  for (const { pattern, resolveSpan } of patterns) {
    for (const { 0: matchedText, index: start, groups: parts = {} } of text.matchAll(pattern)) {
      const end = start + matchedText.length;
      if (matches.every((other) => end <= other.start || start >= other.end))
        matches.push({ start, end, parts, resolveSpan });
    }
  }
  return matches.sort((first, second) => first.start - second.start);
}

/** The first date can omit what a later one states: "3 to 14 Feb", "Feb 3-14, 2028", "Monday to Friday next week". */
export function resolveFirstMatch(
  { parts, resolveSpan }: DateMatch,
  laterMatches: DateMatch[],
  reference: DateReference,
): DaySpan {
  const anchor = laterMatches.find((later) => isCompletedBy(parts, later.parts));
  if (!anchor) return resolveSpan(parts, reference);
  if (parts.month && !anchor.parts.month) return resolveSpan({ ...parts, year: anchor.parts.year }, reference);

  const [anchorDay] = anchor.resolveSpan(anchor.parts, reference);
  return anchorDay.isValid
    ? resolveSpan(parts, { ...reference, earliestDay: undefined, latestDay: anchorDay })
    : [anchorDay];
}

function isCompletedBy(parts: DateParts, laterParts: DateParts): boolean {
  if (parts.weekday) return Boolean(!parts.week && laterParts.weekday && laterParts.week);
  if (parts.month) return Boolean(!parts.year && laterParts.year);
  return Boolean(parts.day && laterParts.month);
}
