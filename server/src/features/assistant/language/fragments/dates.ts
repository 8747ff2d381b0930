import { anyOf } from '../text/pattern';

const WEEKDAY = anyOf('monday|tuesday|wednesday|thursday|friday|saturday|sunday|mon|tues?|wed|thu|thurs|fri');
export const MONTH = anyOf(
  'january|february|march|april|may|june|july|august|september|october|november|december',
  'jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec',
);
export const YEAR = '20\\d\\d';
const DAY_OF_MONTH = anyOf('0?[1-9]|[12]\\d|3[01]');
export const ORDINAL_DAY = `${DAY_OF_MONTH}(?:st|nd|rd|th)`;
export const DAY_NUMBER = anyOf(ORDINAL_DAY, DAY_OF_MONTH);

export const CALENDAR_DATE = anyOf(
  `${MONTH} (the )?${DAY_NUMBER}( ${YEAR})?`,
  `${DAY_NUMBER} (of )?${MONTH}( ${YEAR})?`,
  `${YEAR}-\\d\\d-\\d\\d`,
  `\\d\\d?/\\d\\d?(/${YEAR})?`,
);
export const TODAY = anyOf('today|tonight|this (morning|afternoon|evening)');
export const NAMED_DAY = anyOf(`(${WEEKDAY} )?(the )?${CALENDAR_DATE}`, `((this|next|last) )?${WEEKDAY}`);
export const ANY_DATE = anyOf(
  TODAY,
  NAMED_DAY,
  `tomorrow|yesterday|the ${ORDINAL_DAY}|(this|next|last|the) (week|weekend|month)`,
);
