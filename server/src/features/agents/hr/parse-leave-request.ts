import type { LeaveType } from '@paraph/api-schema';
import { DateTime } from 'luxon';

import { findDates, type FoundDate } from './find-dates';
import { DURATION_REWRITES, LEAVE_TYPE_PATTERNS } from './leave-vocabulary';
import type { DateLocale } from '../dates/date-locale';
import { NUMBER_WORDS, ORDINAL_WORDS } from '../dates/date-vocabulary';
import type { DateReference } from '../dates/resolve-day';
import { getPreviousWorkday } from '../dates/weeks';

const DURATION_PATTERN =
  /(?<!\bin |[\d/.])\b(?<count>[1-9]\d{0,2})[ -](?<qualifier>(?:working|work|business|calendar|vacation|sick|pto) )?(?<unit>day|week|month|year)s?\b(?![ -](?:old|ago|left))/;
const SPACED_NUMBER_PATTERN = new RegExp(`(twenty|thirty) (?=${[...NUMBER_WORDS, ...ORDINAL_WORDS].join('|')})`, 'g');
/** Bounds the time that the patterns take on the event loop. */
const MAX_TEXT_LENGTH = 2000;

/** A field is undefined when the requester has not stated it. */
export interface ParsedLeave {
  leaveType?: LeaveType;
  firstDay?: string;
  lastDay?: string;
  /** Set in place of `lastDay` for "three days", whose end depends on public holidays. */
  workingDayCount?: number;
  /** With `separate_periods`, the other fields describe the first one. */
  problem?: 'invalid_date' | 'separate_periods';
}

interface Duration {
  count: number;
  /** A Luxon unit, or `working_day`. */
  unit: string;
}

interface PeriodDraft extends Pick<ParsedLeave, 'problem'> {
  firstDay?: DateTime;
  lastDay?: DateTime;
  duration?: Duration;
}

/** `texts` are a request and its follow-ups, oldest first. `today` is `YYYY-MM-DD` in the requester's time zone. */
export function parseLeaveRequest(texts: string[], today: string, locale: DateLocale): ParsedLeave {
  const reference = { ...locale, today: DateTime.fromISO(today, { zone: 'utc' }), isWorkWeek: true };
  let leaveType: LeaveType | undefined;
  let draft: PeriodDraft = {};
  for (const text of texts.map(normalizeText)) {
    leaveType = LEAVE_TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? leaveType;
    draft = updateDraft(draft, text, reference);
  }

  const { duration, problem } = draft;
  const startsToday = problem !== 'invalid_date' && (leaveType === 'sick' || draft.lastDay !== undefined);
  const firstDay = draft.firstDay ?? (startsToday ? reference.today : undefined);
  if (!firstDay) return { leaveType, problem };

  const request = { leaveType, firstDay: formatDay(firstDay), problem };
  if (draft.lastDay) return { ...request, lastDay: formatDay(draft.lastDay) };
  if (!duration) return draft.firstDay ? request : { ...request, lastDay: request.firstDay };
  if (duration.unit === 'working_day') return { ...request, workingDayCount: duration.count };
  return {
    ...request,
    lastDay: formatDay(getPreviousWorkday(firstDay.plus({ [duration.unit]: duration.count }), locale)),
  };
}

function normalizeText(text: string): string {
  const plainText = text
    .slice(0, MAX_TEXT_LENGTH)
    .toLowerCase()
    .replace(/[‐‑–—]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(SPACED_NUMBER_PATTERN, '$1-')
    .replace(/(?:(?:twenty|thirty)-)?[a-z]+/g, (word) => {
      if (NUMBER_WORDS.includes(word)) return String(NUMBER_WORDS.indexOf(word) + 1);
      return ORDINAL_WORDS.includes(word) ? `${ORDINAL_WORDS.indexOf(word) + 1}th` : word;
    });
  return DURATION_REWRITES.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), plainText);
}

function updateDraft(draft: PeriodDraft, text: string, reference: DateReference): PeriodDraft {
  const duration = findDuration(text);
  const [date, ...laterDates] = findDates(text, reference);
  if (!date) return duration ? { firstDay: draft.firstDay, duration } : draft;
  if ([date, ...laterDates].some(({ firstDay }) => !firstDay.isValid)) return { problem: 'invalid_date' };
  if (laterDates.length > 0) return joinDates(date, laterDates, reference);

  const isAwaitingLastDay = Boolean(draft.firstDay && !draft.lastDay && !draft.duration);
  if (isPeriodEnd(date) || (isAwaitingLastDay && !date.role && !duration)) {
    const [endDate = date] = findDates(text, { ...reference, earliestDay: draft.firstDay });
    return { firstDay: draft.firstDay, lastDay: getPeriodEnd(endDate, reference) };
  }
  return startPeriod(date, duration ?? (draft.firstDay && !date.role ? undefined : draft.duration), reference.today);
}

function startPeriod(
  { firstDay, lastDay, role }: FoundDate,
  duration: Duration | undefined,
  today: DateTime,
): PeriodDraft {
  if (duration) {
    // "Two days next week" does not say which two.
    const isVague = !role && duration.unit === 'working_day' && duration.count <= lastDay.diff(firstDay, 'days').days;
    return isVague ? { duration } : { firstDay, duration };
  }
  if (role === 'first') return { firstDay };
  return { firstDay, lastDay: role === 'since' ? today : lastDay };
}

/** A later date extends the period if it ends it ("to Friday") or directly follows it ("and Tuesday"). */
function joinDates({ firstDay, lastDay }: FoundDate, laterDates: FoundDate[], locale: DateLocale): PeriodDraft {
  const period = { firstDay, lastDay };
  for (const date of laterDates) {
    const isAdjacent = date.firstDay >= firstDay && getPreviousWorkday(date.firstDay, locale) <= period.lastDay;
    if (!isPeriodEnd(date) && !isAdjacent) return { ...period, problem: 'separate_periods' };
    period.lastDay = getPeriodEnd(date, locale);
  }
  return period;
}

function findDuration(text: string): Duration | undefined {
  const { count, qualifier, unit } = DURATION_PATTERN.exec(text)?.groups ?? {};
  if (!unit) return undefined;
  return { count: Number(count), unit: unit === 'day' && qualifier !== 'calendar ' ? 'working_day' : unit };
}

function isPeriodEnd({ role }: FoundDate): boolean {
  return role === 'last' || role === 'return';
}

function getPeriodEnd({ firstDay, lastDay, role }: FoundDate, locale: DateLocale): DateTime {
  return role === 'return' ? getPreviousWorkday(firstDay, locale) : lastDay;
}

function formatDay(day: DateTime): string {
  return day.toFormat('yyyy-MM-dd');
}
