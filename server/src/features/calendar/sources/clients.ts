import type { CalendarProtocol } from '@paraph/api-schema';

import { findOutboundError } from '#infrastructure/outbound/outbound-error';

import { caldavClient } from './caldav-client';
import { icsClient } from './ics-client';
import { type CalendarClient, CalendarSourceError } from './source';

export const CALENDAR_CLIENTS: Record<CalendarProtocol, CalendarClient> = { caldav: caldavClient, ics: icsClient };

/** Another company's server can answer with anything, so no failure of a client is an error of this server. */
export function convertToSourceError(cause: unknown): CalendarSourceError {
  if (cause instanceof CalendarSourceError) return cause;
  const message = findOutboundError(cause)?.userMessage ?? 'Paraph can’t read what the calendar server sent.';
  return new CalendarSourceError('address', message, { cause });
}
