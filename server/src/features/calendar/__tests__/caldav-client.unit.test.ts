import { expect, it } from 'vitest';

import type { OutboundPolicy } from '#infrastructure/outbound/outbound-policy';

import { caldavClient } from '../sources/caldav-client';
import type { CalendarSource } from '../sources/source';

const SOURCE: CalendarSource = {
  protocol: 'caldav',
  address: 'https://dav.example/',
  username: 'ada',
  password: 'secret',
};
const CALENDAR_PROPERTIES = '<resourcetype><c:calendar/></resourcetype>';
const ROOT_PROPERTIES = `
  <current-user-principal><href>/</href></current-user-principal>
  <c:calendar-home-set><href>/home/</href></c:calendar-home-set>`;

function createMultistatus(content: string): Response {
  const xml = `<multistatus xmlns="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav">
    <response><href>/</href>${content}</response></multistatus>`;
  return new Response(xml, { status: 207, headers: { 'Content-Type': 'application/xml' } });
}

function createPropertyResponse(properties: string): Response {
  return createMultistatus(`<propstat><prop>${properties}</prop><status>HTTP/1.1 200 OK</status></propstat>`);
}

function downloadEvents(handleRequest: (request: Request) => Response): Promise<Uint8Array[]> {
  const fakeFetch: typeof fetch = async (url, options) => handleRequest(new Request(url, options));
  const policy: OutboundPolicy = { createFetch: () => fakeFetch, resolveTarget: () => expect.unreachable() };
  return caldavClient.downloadEvents(policy, SOURCE, { start: 0, end: 1 });
}

it('reports the status of a failed calendar listing', async () => {
  const download = downloadEvents(({ url }) =>
    url.endsWith('/home/') ? new Response('', { status: 503 }) : createPropertyResponse(ROOT_PROPERTIES),
  );

  await expect(download).rejects.toThrow('The calendar server answered with error 503.');
});

it('rejects a result that the server has truncated', async () => {
  const download = downloadEvents(({ method }) =>
    method === 'REPORT'
      ? createMultistatus('<status>HTTP/1.1 507 Insufficient Storage</status>')
      : createPropertyResponse(CALENDAR_PROPERTIES),
  );

  await expect(download).rejects.toThrow('The calendar server sent only some of the events.');
});
