import { MAX_CALENDAR_BYTES } from '@paraph/api-schema';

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

const INVALID_LINK_STATUSES = [400, 401, 403, 404, 410];
const SIGNATURE_BYTES = 100;

export const icsClient: CalendarClient = {
  testConnection: (policy, source) => downloadFile(policy, source, CONNECTION_TEST_TIMEOUT_MS),
  downloadEvents: async (policy, source) => [await downloadFile(policy, source, DOWNLOAD_TIMEOUT_MS)],
};

async function downloadFile(policy: OutboundPolicy, source: CalendarSource, timeoutMs: number): Promise<Uint8Array> {
  const sourceFetch = createSourceFetch(policy, source, { timeoutMs, maxResponseBytes: MAX_CALENDAR_BYTES });
  const response = await sourceFetch(source.address);
  if (INVALID_LINK_STATUSES.includes(response.status)) {
    throw new CalendarSourceError(
      'address',
      'This link is wrong or no longer shared. Copy it again from your calendar.',
    );
  }
  if (!response.ok) throw createStatusError(response);

  const content = Buffer.from(await response.arrayBuffer());
  if (!/^\s*BEGIN:VCALENDAR/i.test(content.toString('utf8', 0, SIGNATURE_BYTES))) {
    throw new CalendarSourceError('address', 'This link is not a calendar file. Look for one that ends in .ics.');
  }
  return content;
}
