import { createServer } from 'node:https';

import express, { type Request, type Response } from 'express';

import { buildDemoCalendar } from './demo-events';
import { CALDAV_LOGIN } from '../calendar-actors';
import { FAKE_HOSTS } from '../fake-hosts';
import type { FakeNetwork } from '../fake-network';
import { startListener } from '../network';

export interface CalendarServer {
  /** The CalDAV password of every user. */
  password: string;
  /** Serves `content` as an ICS link and returns its address. Pass that `address` again to change the file. */
  publishFile(content: string | Buffer, address?: string): string;
  deleteFile(address: string): void;
  close(): Promise<void>;
}

const ROOT_PROPERTIES = `
  <current-user-principal><href>/</href></current-user-principal>
  <c:calendar-home-set><href>/</href></c:calendar-home-set>
  <resourcetype><collection/></resourcetype>`;
const CALENDAR_PROPERTIES = '<resourcetype><collection/><c:calendar/></resourcetype>';

/** Answers the requests of CalDAV discovery and of a calendar query, with one calendar for each user. */
export async function startCalendarServer(network: FakeNetwork): Promise<CalendarServer> {
  const files = new Map<string, string | Buffer>();
  const app = express();
  const listener = await startListener(createServer(network.tlsIdentity, app));
  network.registerHost(FAKE_HOSTS.calendar, listener.port);

  const calendarServer: CalendarServer = {
    password: CALDAV_LOGIN.password,
    publishFile(content, address = `${CALDAV_LOGIN.address}/shared/${crypto.randomUUID()}.ics`) {
      files.set(address, content);
      return address;
    },
    deleteFile: (address) => files.delete(address),
    close: listener.close,
  };

  app.get('/shared/:fileName', (request, response) => {
    const content = files.get(CALDAV_LOGIN.address + request.path);
    if (content === undefined) response.sendStatus(404);
    else response.type('text/calendar').send(content);
  });
  app.use((request, response) => handleDavRequest(request, response, calendarServer.password));
  return calendarServer;
}

function handleDavRequest(request: Request, response: Response, expectedPassword: string): void {
  const login = Buffer.from(request.get('Authorization')?.replace('Basic ', '') ?? '', 'base64').toString();
  const [username = '', password] = login.split(':');
  if (password !== expectedPassword) {
    response.sendStatus(401);
  } else if (request.method === 'REPORT') {
    const calendarData = `<c:calendar-data><![CDATA[${buildDemoCalendar(username)}]]></c:calendar-data>`;
    sendMultistatus(response, { '/work/events.ics': calendarData });
  } else {
    sendMultistatus(response, { '/': ROOT_PROPERTIES, '/work/': CALENDAR_PROPERTIES });
  }
}

function sendMultistatus(response: Response, propertiesByPath: Record<string, string>): void {
  const elements = Object.entries(propertiesByPath).map(
    ([path, properties]) => `
      <response>
        <href>${path}</href>
        <propstat><prop>${properties}</prop><status>HTTP/1.1 200 OK</status></propstat>
      </response>`,
  );
  const xml = `<multistatus xmlns="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav">${elements.join('')}</multistatus>`;
  response.status(207).type('application/xml').send(xml);
}
