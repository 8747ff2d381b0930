import { MAX_CALENDAR_BYTES } from '@paraph/api-schema';
import { createAccount, type DAVResponse, propfind } from 'tsdav';

import { OutboundError } from '#infrastructure/outbound/outbound-error';
import type { OutboundPolicy } from '#infrastructure/outbound/outbound-policy';

import {
  type CalendarClient,
  type CalendarSource,
  CalendarSourceError,
  CONNECTION_TEST_TIMEOUT_MS,
  createSourceFetch,
  createStatusError,
  DOWNLOAD_TIMEOUT_MS,
} from './source';
import { formatUtcTime, type TimeRange } from '../icalendar/event-time';

/** tsdav parses XML on the event loop, so it is used only for discovery, whose responses are small. */
const DISCOVERY_LIMITS = { timeoutMs: CONNECTION_TEST_TIMEOUT_MS, maxResponseBytes: 128 * 1024 };
const DOWNLOAD_LIMITS = { timeoutMs: DOWNLOAD_TIMEOUT_MS, maxResponseBytes: MAX_CALENDAR_BYTES };
/** A server that limits the number of results still answers 207, and adds a status element with this text. */
const TRUNCATION_STATUS = 'status>HTTP/1.1 507';

export const caldavClient: CalendarClient = { testConnection: discoverCalendarUrls, downloadEvents };

async function downloadEvents(policy: OutboundPolicy, source: CalendarSource, range: TimeRange): Promise<Uint8Array[]> {
  const calendarUrls = await discoverCalendarUrls(policy, source);
  const sourceFetch = createSourceFetch(policy, source, DOWNLOAD_LIMITS);
  const headers = { Depth: '1', 'Content-Type': 'application/xml; charset=utf-8' };
  const responseBodies: Uint8Array[] = [];
  let byteCount = 0;

  for (const url of calendarUrls) {
    const response = await sourceFetch(url, { method: 'REPORT', headers, body: buildCalendarQuery(range) });
    if (!response.ok) throw createStatusError(response);
    const responseBody = Buffer.from(await response.arrayBuffer());
    if (responseBody.includes(TRUNCATION_STATUS)) {
      throw new CalendarSourceError('address', 'The calendar server sent only some of the events.');
    }
    byteCount += responseBody.byteLength;
    if (byteCount > MAX_CALENDAR_BYTES) throw new OutboundError('response_too_large', new URL(url).hostname);
    responseBodies.push(responseBody);
  }
  return responseBodies;
}

/** The address of one calendar selects that calendar. Any other address of the server selects all of the user's. */
async function discoverCalendarUrls(policy: OutboundPolicy, source: CalendarSource): Promise<string[]> {
  const sourceFetch = createSourceFetch(policy, source, DISCOVERY_LIMITS);
  const readCollections = (url: string, depth: '0' | '1'): Promise<DAVResponse[]> =>
    propfind({ url, depth, props: { 'd:resourcetype': {} }, fetch: sourceFetch });

  const [collection] = await readCollections(source.address, '0');
  if (collection && isCalendar(collection)) return [source.address];

  const homeUrl = await discoverHomeUrl(sourceFetch, source.address);
  const collections = await readCollections(homeUrl, '1');
  // tsdav returns a failed request as a single response and does not throw.
  if (collections.length === 1 && collections[0]?.ok === false) throw createStatusError(collections[0]);
  const calendars = collections.filter(isCalendar);
  if (calendars.length === 0) throw new CalendarSourceError('address', 'This account has no calendars.');
  return calendars.map(({ href = '' }) => new URL(href, homeUrl).href);
}

async function discoverHomeUrl(sourceFetch: typeof fetch, serverUrl: string): Promise<string> {
  try {
    const { homeUrl } = await createAccount({ account: { serverUrl, accountType: 'caldav' }, fetch: sourceFetch });
    return homeUrl ?? serverUrl;
  } catch (cause) {
    if (cause instanceof OutboundError) throw cause;
    // tsdav reports status 401 only in its message.
    if (cause instanceof Error && cause.message.startsWith('Invalid credentials')) {
      throw new CalendarSourceError('password', 'The calendar server refused this user name or password.', { cause });
    }
    throw new CalendarSourceError('address', 'No CalDAV server answers at this address.', { cause });
  }
}

function isCalendar({ props }: DAVResponse): boolean {
  return Object.keys(props?.resourcetype ?? {}).includes('calendar');
}

/** Asks for whole series and not for `expand`, which servers such as Radicale ignore. */
function buildCalendarQuery({ start, end }: TimeRange): string {
  return `<?xml version="1.0" encoding="utf-8"?>
    <c:calendar-query xmlns:d="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav">
      <d:prop><c:calendar-data/></d:prop>
      <c:filter>
        <c:comp-filter name="VCALENDAR">
          <c:comp-filter name="VEVENT">
            <c:time-range start="${formatUtcTime(start)}" end="${formatUtcTime(end)}"/>
          </c:comp-filter>
        </c:comp-filter>
      </c:filter>
    </c:calendar-query>`;
}
