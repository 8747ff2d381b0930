import { MAX_SERIES_OCCURRENCES } from '@paraph/api-schema';
import type ICAL from 'ical.js';
import { RRuleTemporal } from 'rrule-temporal';

import { DAY_MS } from '#infrastructure/clock';

import {
  type EventTime,
  formatUtcTime,
  getInstant,
  getReferencedDay,
  parseTime,
  type TimeRange,
  truncateToDay,
} from './event-time';

/** Bounds the work for one rule. A daily rule with COUNT is iterated from its start, so this covers 100 years. */
const ITERATION_LIMITS = { maxIterations: 40_000, maxCandidateEvaluations: 200_000 };

/** Returns the starts whose wall time is in `range`, and throws when they exceed MAX_SERIES_OCCURRENCES. */
export function listRuleStarts(rule: ICAL.Recur, firstStart: EventTime, range: TimeRange): EventTime[] {
  const until = rule.until && parseTime(rule.until.toString(), firstStart.zone);
  const rangeEnd = until ? Math.min(range.end, until.wallTime + DAY_MS) : range.end;
  if (rangeEnd < range.start) return [];

  const wallTimes = createWallTimeRule(rule, firstStart).between(new Date(range.start), new Date(rangeEnd), true);
  if (wallTimes.length > MAX_SERIES_OCCURRENCES) {
    throw new Error(`occurrence count ${wallTimes.length} exceeds MAX_SERIES_OCCURRENCES ${MAX_SERIES_OCCURRENCES}`);
  }
  return wallTimes
    .map(({ epochMilliseconds }) => ({ ...firstStart, wallTime: epochMilliseconds }))
    .filter((start) => !until || !isAfter(start, until));
}

/**
 * Runs `rule` without its UNTIL, on wall times. ical.js's own iterator is not used: it ignores BYSETPOS after
 * BYMONTHDAY, which is how Outlook writes "day 30 of each month", and it has no iteration limit.
 */
function createWallTimeRule(rule: ICAL.Recur, firstStart: EventTime): RRuleTemporal {
  const startText = formatUtcTime(firstStart.wallTime);
  const ruleText = Object.assign(rule.clone(), { until: null }).toString();
  return new RRuleTemporal({ rruleString: `DTSTART:${startText}\nRRULE:${ruleText}`, ...ITERATION_LIMITS });
}

function isAfter(start: EventTime, until: EventTime): boolean {
  if (start.isDate || until.isDate) return truncateToDay(start.wallTime) > getReferencedDay(until);
  return getInstant(start) > getInstant(until);
}
