import { DateTime } from 'luxon';

import { buildRequest } from './build-request';
import { classifyIntent } from './classify-intent';
import { refineRequest } from './refine-request';
import type { AssistantRequest } from './request';
import { hasInvalidDate } from './slots/invalid-dates';
import { splitClauses } from './split-clauses';
import { tokenizeMessage } from './text/tokenize';

export interface ParseContext {
  now: Date;
  /** The IANA zone in which "today" and "Friday" are resolved. */
  timeZone: string;
  /** The order of "3/2". */
  isMonthFirst: boolean;
  /** The last request that was answered. A follow-up such as "and tomorrow?" repeats it with other filters. */
  previousRequest: AssistantRequest | null;
}

/** Returns between 1 and MAX_REQUESTS_PER_MESSAGE requests, in the order of `message`. */
export function parseRequests(
  message: string,
  { now, timeZone, isMonthFirst, previousRequest }: ParseContext,
): AssistantRequest[] {
  const today = DateTime.fromJSDate(now, { zone: timeZone }).startOf('day');
  return splitClauses(tokenizeMessage(message, isMonthFirst)).map((clause): AssistantRequest => {
    const refinedRequest = previousRequest && refineRequest(previousRequest, clause, today);
    const request = refinedRequest ?? buildRequest(classifyIntent(clause), clause, today);
    const usesDate = 'dateRange' in request || 'dueDate' in request;
    return usesDate && hasInvalidDate(clause, today) ? { intent: 'unsupported', topic: 'invalid_date' } : request;
  });
}
