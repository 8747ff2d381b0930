import type { Duration, Quantity } from '@paraph/api-schema';

import { createMention, type Mention, type MentionContext } from './mention';
import { NUMBER_IN_WORDS, parseNumber } from './numbers';

/** "30", "thirty", "thirty (30)" or "30 (thirty)". Four digits would be a calendar year. */
const COUNT = String.raw`(?<count>(?<![\d.,/])\d{1,3}(?:\.\d)?(?![.,]?\d)|${NUMBER_IN_WORDS})(?: ?\([\w -]{1,30}\)|[)\]])?`;
const QUALIFIER = String.raw`(?:(?<workingDay>business|working|banking)|calendar|consecutive|full|clear|contract|additional|further|successive)`;
const DURATION = new RegExp(
  String.raw`(?:${COUNT}|(?<=\b(?:than|for|within|of|least|most|exceed|to|beyond) )a)(?:th)?[- ]?(?:${QUALIFIER}[- ]){0,2}(?<unit>day|week|month|year)s?\b`,
  'gi',
);
/** "net 45". With a unit after it, `DURATION` matches instead. */
const NET_DAYS = new RegExp(String.raw`\bnet[- ]?${COUNT}`, 'gi');

/** The 30 in "between 30 and 90 days". */
const RANGE_START = new RegExp(
  String.raw`(?<=\bbetween )${COUNT}(?= and [\w() -]{1,30}? (?<unit>day|week|month|year)s?\b)`,
  'gi',
);

/** Marks a duration as a notice period. */
export const NOTICE_CONTEXT: MentionContext = {
  before:
    /\bnotice(?: (?:periods?|required|needed)\b(?:(?!renew(?:s|al term)|\band\b)[^,.;]){0,60}| (?:of|is|must|should|to)\b(?: [a-z-]+){0,6} |:? )$/i,
  after:
    /^(?:'?s?'?(?: (?:of|advance|prior|written|in writing))* noti(?:ce|fication)| (?:prior|before|in advance|ahead))/i,
};

const DAYS_PER_UNIT = { day: 1, working_day: 7 / 5, week: 7, year: 365 };

export function createDuration(count: number, unit: Duration['unit']): Quantity {
  if (Number.isInteger(count)) return { kind: 'duration', count, unit };
  if (unit === 'year') return createDuration(count * 12, 'month');
  return createDuration(Math.round(convertToDays({ count, unit })), 'day');
}

export function findDurations(text: string): Mention<Quantity>[] {
  const durations = [...text.matchAll(DURATION), ...text.matchAll(RANGE_START)].map(parseMatch);
  const netDurations = [...text.matchAll(NET_DAYS)]
    .map(parseMatch)
    .filter((netDuration) => !durations.some(({ start }) => netDuration.start < start && start < netDuration.end));
  return [...durations, ...netDurations];
}

/** Makes 30 days equal to one month, and 365 days equal to twelve. */
export function convertToDays({ count, unit }: Duration): number {
  return unit === 'month' ? Math.floor(count / 12) * 365 + (count % 12) * 30 : count * DAYS_PER_UNIT[unit];
}

function parseMatch(match: RegExpExecArray): Mention<Quantity> {
  const { count = '1', unit = 'day', workingDay } = match.groups ?? {};
  const calendarUnit = unit.toLowerCase() as Duration['unit'];
  const isWorkingDay = workingDay && calendarUnit === 'day';
  return createMention(createDuration(parseNumber(count), isWorkingDay ? 'working_day' : calendarUnit), match);
}
