import type { CalendarProtocol } from '@paraph/api-schema';

import type { FetchLimits } from '#infrastructure/outbound/outbound-fetch';
import type { OutboundPolicy } from '#infrastructure/outbound/outbound-policy';

import type { TimeRange } from '../icalendar/event-time';

/** Everything that is needed to read a calendar. `username` is empty for an address that needs no login. */
export interface CalendarSource {
  protocol: CalendarProtocol;
  address: string;
  username: string;
  password: string;
}

export interface CalendarClient {
  testConnection(policy: OutboundPolicy, source: CalendarSource): Promise<unknown>;
  /** Returns the response bodies unparsed, because parsing belongs in a file worker. */
  downloadEvents(policy: OutboundPolicy, source: CalendarSource, range: TimeRange): Promise<Uint8Array[]>;
}

/** Shorter than the app's request timeout. */
export const CONNECTION_TEST_TIMEOUT_MS = 25_000;
export const DOWNLOAD_TIMEOUT_MS = 60_000;

/** `message` is shown to the user, beside the form field `fieldName`. */
export class CalendarSourceError extends Error {
  override readonly name = 'CalendarSourceError';
  readonly fieldName: 'address' | 'password';

  constructor(fieldName: 'address' | 'password', message: string, options?: ErrorOptions) {
    super(message, options);
    this.fieldName = fieldName;
  }
}

/** Returns a `fetch` that logs in as `source`. All of its requests together may take `limits.timeoutMs`. */
export function createSourceFetch(policy: OutboundPolicy, source: CalendarSource, limits: FetchLimits): typeof fetch {
  const outboundFetch = policy.createFetch(limits);
  const signal = AbortSignal.timeout(limits.timeoutMs);
  const login = Buffer.from(`${source.username}:${source.password}`).toString('base64');
  return (url, options) => {
    const headers = new Headers(options?.headers);
    if (source.username) headers.set('Authorization', `Basic ${login}`);
    return outboundFetch(url, { ...options, headers: [...headers], signal });
  };
}

export function createStatusError({ status }: { status: number }): CalendarSourceError {
  return new CalendarSourceError('address', `The calendar server answered with error ${status}. Try again later.`);
}
