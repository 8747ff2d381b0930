import { getDateLocale } from '#features/agents/dates/date-locale';

import { type ParseContext, parseRequests } from '../parse-requests';

/** Wednesday, 13 January 2027. */
const DEFAULT_CONTEXT: ParseContext = {
  now: new Date('2027-01-13T09:00:00Z'),
  timeZone: 'Europe/Berlin',
  locale: getDateLocale('DE'),
  previousRequest: null,
};

export function parseMessage(message: string, context: Partial<ParseContext> = {}) {
  return parseRequests(message, { ...DEFAULT_CONTEXT, ...context });
}

export function parseIntents(message: string) {
  return parseMessage(message).map((request) => request.intent);
}
