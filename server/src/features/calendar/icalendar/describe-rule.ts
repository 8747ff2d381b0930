import type ICAL from 'ical.js';

const PERIOD_NAMES: Record<string, string> = {
  SECONDLY: 'second',
  MINUTELY: 'minute',
  HOURLY: 'hour',
  DAILY: 'day',
  WEEKLY: 'week',
  MONTHLY: 'month',
  YEARLY: 'year',
};
const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const POSITION_NAMES: Record<string, string> = { 1: 'first', 2: 'second', 3: 'third', 4: 'fourth', '-1': 'last' };

const listFormat = new Intl.ListFormat('en-GB');

/** Such as "Every 2 weeks on Tuesday". A rule that has no short wording gives only its period. */
export function describeRule({ freq, interval, parts }: ICAL.Recur): string {
  const period = interval > 1 ? `Every ${interval} ${PERIOD_NAMES[freq]}s` : `Every ${PERIOD_NAMES[freq]}`;
  const dayCodes = parts.BYDAY ?? [];
  const dayNames = DAY_NAMES.filter((name) => dayCodes.some((code) => code.endsWith(name.slice(0, 2).toUpperCase())));
  if (dayNames.length === 0) return period;

  if (freq === 'DAILY' || freq === 'WEEKLY') {
    const isWorkweek = dayNames.length === 5 && dayNames.at(-1) === 'Friday';
    if (interval > 1) return `${period} on ${listFormat.format(dayNames)}`;
    return `Every ${isWorkweek ? 'weekday' : listFormat.format(dayNames)}`;
  }
  const position = POSITION_NAMES[parts.BYSETPOS?.join() ?? parseInt(dayCodes.join(), 10)];
  return freq === 'MONTHLY' && position && dayCodes.length === 1
    ? `${period} on the ${position} ${dayNames[0]}`
    : period;
}
