import { buildAlternation } from '../text/pattern';

const WEEKDAY = buildAlternation(
  'monday|tuesday|wednesday|thursday|friday|saturday|sunday|mon|tues?|wed|thu|thurs|fri',
);
export const MONTH = buildAlternation(
  'january|february|march|april|may|june|july|august|september|october|november|december',
  'jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec',
);
export const YEAR = '20\\d\\d';
const DAY_OF_MONTH = buildAlternation('0?[1-9]|[12]\\d|3[01]');
export const ORDINAL_DAY = `${DAY_OF_MONTH}(?:st|nd|rd|th)`;
export const DAY_NUMBER = buildAlternation(ORDINAL_DAY, DAY_OF_MONTH);

export const CALENDAR_DATE = buildAlternation(
  `${MONTH} (the )?${DAY_NUMBER}( ${YEAR})?`,
  `${DAY_NUMBER} (of )?${MONTH}( ${YEAR})?`,
  `${YEAR}-\\d\\d-\\d\\d`,
  `\\d\\d?/\\d\\d?(/${YEAR})?`,
);
export const TODAY = buildAlternation('today|tonight|this (morning|afternoon|evening)');
export const NAMED_DAY = buildAlternation(`(${WEEKDAY} )?(the )?${CALENDAR_DATE}`, `((this|next|last) )?${WEEKDAY}`);
export const ANY_DATE = buildAlternation(
  TODAY,
  NAMED_DAY,
  `tomorrow|yesterday|the ${ORDINAL_DAY}|(this|next|last|the) (week|weekend|month)`,
);
