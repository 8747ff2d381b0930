import { DateTime } from 'luxon';

import type { DateLocale } from '#features/agents/dates/date-locale';
import { getCalendarDate } from '#infrastructure/clock';

import { buildRequest } from './build-request';
import { classifyIntent } from './classify-intent';
import { refineRequest } from './refine-request';
import type { AssistantRequest } from './request';
import { hasInvalidDate } from './slots/date-range';
import { splitClauses } from './split-clauses';
import { tokenizeMessage } from './text/tokenize';

export interface ParseContext {
  now: Date;
  /** The IANA zone in which "today" and "Friday" are resolved. */
  timeZone: string;
  locale: DateLocale;
  /** The last request that was answered. A follow-up such as "and tomorrow?" repeats it with other filters. */
  previousRequest: AssistantRequest | null;
}

/** Returns between 1 and MAX_REQUESTS_PER_MESSAGE requests, in the order of `message`. */
export function parseRequests(
  message: string,
  { now, timeZone, locale, previousRequest }: ParseContext,
): AssistantRequest[] {
  const reference = { ...locale, today: DateTime.fromISO(getCalendarDate(now, timeZone), { zone: 'utc' }) };
  return splitClauses(tokenizeMessage(message)).map((clause): AssistantRequest => {
    const refinedRequest = previousRequest && refineRequest(previousRequest, clause, reference);
    const request = refinedRequest ?? buildRequest(classifyIntent(clause), clause, reference);
    const usesDate = 'dateRange' in request || 'dueDate' in request;
    return usesDate && hasInvalidDate(clause, reference) ? { intent: 'unsupported', topic: 'invalid_date' } : request;
  });
}
