import { ANY_MONTH, ANY_WEEKDAY, TODAY } from '#features/agents/dates/date-vocabulary';

import { buildAlternation } from '../text/pattern';

// These only recognize that a clause has a date, as evidence for its intent. slots/date-range.ts reads the date.
const YEAR = '20\\d\\d';
const DAY_OF_MONTH = buildAlternation('0?[1-9]|[12]\\d|3[01]');
const ORDINAL_DAY = `${DAY_OF_MONTH}(?:st|nd|rd|th)`;
const DAY_NUMBER = buildAlternation(ORDINAL_DAY, DAY_OF_MONTH);

export const CALENDAR_DATE = buildAlternation(
  `${ANY_MONTH} (the )?${DAY_NUMBER}( ${YEAR})?`,
  `${DAY_NUMBER} (of )?${ANY_MONTH}( ${YEAR})?`,
  `${YEAR}-\\d\\d-\\d\\d`,
  `\\d\\d?[/.]\\d\\d?([/.]${YEAR})?`,
);
export const NAMED_DAY = buildAlternation(
  `(${ANY_WEEKDAY} )?(the )?${CALENDAR_DATE}`,
  `((this|next|last) )?${ANY_WEEKDAY}`,
);
export const ANY_DATE = buildAlternation(
  TODAY,
  NAMED_DAY,
  `tomorrow|yesterday|the ${ORDINAL_DAY}|(this|next|last|the) (week|weekend|month)`,
);
