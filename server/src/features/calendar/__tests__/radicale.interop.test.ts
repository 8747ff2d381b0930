import type { CalendarProtocol } from '@paraph/api-schema';
import { createWorkspace, type MemberActor } from '@paraph/dev/api-actors';
import { buildCalendar } from '@paraph/dev/calendar/icalendar';
import { RADICALE_PASSWORD, startRadicale } from '@paraph/dev/calendar/radicale';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { afterAll, beforeEach, expect, it } from 'vitest';

const server = await startTestServer();
const radicale = await startRadicale(['ada', 'ben', 'cleo']);
afterAll(radicale.stop);
beforeEach(() => server.clock.setTime('2027-03-01T12:00:00Z'));

await createCalendar('ada', 'work', [
  [
    'UID:stand-up',
    'SUMMARY:Stand-up',
    'DTSTART;TZID=Europe/Oslo:20240101T090000',
    'DURATION:PT15M',
    'RRULE:FREQ=WEEKLY',
    'EXDATE;TZID=Europe/Oslo:20270308T090000,20270315T090000',
  ],
  [
    'UID:stand-up',
    'SUMMARY:R&D <moved>',
    'RECURRENCE-ID;TZID=Europe/Oslo:20270322T090000',
    'DTSTART;TZID=Europe/Oslo:20270323T140000',
    'DURATION:PT15M',
  ],
]);
await createCalendar('ada', 'private', [['SUMMARY:Påske', 'DTSTART;VALUE=DATE:20270325', 'DTEND;VALUE=DATE:20270329']]);

async function createCalendar(username: string, name: string, events: string[][]) {
  await radicale.sendRequest(username, 'MKCALENDAR', `${name}/`);
  await radicale.sendRequest(username, 'PUT', `${name}/event.ics`, buildCalendar(events));
}

async function connectCalendar({
  username = 'ada',
  password = RADICALE_PASSWORD,
  path = '',
  protocol = 'caldav' as CalendarProtocol,
}) {
  const owner = await createWorkspace(server);
  await owner.api.connectCalendar({ protocol, address: radicale.url + path, username, password, timeZone: 'UTC' });
  await server.runJobs();
  return owner;
}

async function listEvents({ api }: MemberActor) {
  const { events } = await api.listCalendarEvents({ firstDay: '2027-03-01', lastDay: '2027-03-31', timeZone: 'UTC' });
  return events.map(({ start, title }) => `${start.slice(5, 16)} ${title}`);
}

it('discovers and expands every calendar of the account', async () => {
  expect(await listEvents(await connectCalendar({}))).toEqual([
    '03-01T08:00 Stand-up',
    '03-23T13:00 R&D <moved>',
    '03-25T00:00 Påske',
    '03-29T07:00 Stand-up',
  ]);
});

it.each(['caldav', 'ics'] as const)('reads one calendar by its own address over %s', async (protocol) => {
  expect(await listEvents(await connectCalendar({ protocol, path: '/ada/private/' }))).toEqual(['03-25T00:00 Påske']);
});

it('removes an event that was deleted on the server', async () => {
  await createCalendar('ben', 'work', [['SUMMARY:Review', 'DTSTART:20270312T090000Z', 'DURATION:PT1H']]);
  const owner = await connectCalendar({ username: 'ben' });
  expect(await listEvents(owner)).toHaveLength(1);
  await radicale.sendRequest('ben', 'DELETE', 'work/event.ics');

  await owner.api.refreshCalendars({});
  await server.runJobs();

  expect(await listEvents(owner)).toEqual([]);
});

it('names a rejected password', async () => {
  await expect(connectCalendar({ password: 'wrong' })).rejects.toThrow('refused this user name or password');
});

it('names an account without calendars', async () => {
  await expect(connectCalendar({ username: 'cleo' })).rejects.toThrow('This account has no calendars.');
});
