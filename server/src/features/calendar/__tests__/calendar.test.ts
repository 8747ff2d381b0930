import { addMember, createWorkspace, type MemberActor } from '@paraph/dev/api-actors';
import { startCalendarServer } from '@paraph/dev/calendar/calendar-server';
import { buildCalendar } from '@paraph/dev/calendar/icalendar';
import { CALDAV_LOGIN, connectDemoCalendar, connectIcsAddress } from '@paraph/dev/calendar-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sql from 'sql-template-tag';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { MINUTE_MS } from '#infrastructure/clock';
import { FileOperationError } from '#infrastructure/file-processing/file-operation';

import { scheduleCalendarSyncs } from '../schedule-syncs';

const server = await startTestServer();
const calendarServer = await startCalendarServer(server.network);
afterAll(calendarServer.close);

const REVIEW = ['SUMMARY:Review', 'DTSTART:20270312T220000Z', 'DTEND:20270312T230000Z'];

beforeEach(() => {
  server.clock.setTime('2027-03-01T12:00:00Z');
  calendarServer.password = CALDAV_LOGIN.password;
});

async function createCalendar(...events: string[][]) {
  const owner = await createWorkspace(server);
  const address = calendarServer.publishFile(buildCalendar(events, ['X-WR-CALNAME:Work']));
  const connection = await connectIcsAddress(owner, address);
  await server.runJobs();
  return { owner, address, connection };
}

async function listEvents({ api }: MemberActor, day = '2027-03-12', timeZone = 'UTC') {
  return (await api.listCalendarEvents({ firstDay: day, lastDay: day, timeZone })).events;
}

async function listConnections({ api }: MemberActor) {
  return (await api.listCalendarConnections({})).connections;
}

async function refreshCalendars({ api }: MemberActor) {
  server.clock.advanceTime(MINUTE_MS);
  await api.refreshCalendars({});
  await server.runJobs();
}

describe('connecting', () => {
  it('returns the name and host of an ICS link, but not its address', async () => {
    const { owner } = await createCalendar();

    expect(await listConnections(owner)).toMatchObject([
      { name: 'Work', host: 'calendar.kestrel.example', address: null, status: 'synced' },
    ]);
  });

  it('keeps one connection for the https and webcal forms of an address', async () => {
    const { owner, address } = await createCalendar();

    await connectIcsAddress(owner, address.replace('https', 'webcal'));

    expect(await listConnections(owner)).toHaveLength(1);
  });

  it('removes the connection named by replacedConnectionId', async () => {
    const { owner, connection } = await createCalendar();
    const input = { ...CALDAV_LOGIN, username: 'ada', timeZone: 'UTC', replacedConnectionId: connection.id };

    await owner.api.connectCalendar({ ...input, protocol: 'caldav' });

    expect(await listConnections(owner)).toMatchObject([{ name: 'ada' }]);
  });

  it('names a rejected password', async () => {
    calendarServer.password = 'changed';

    await expect(connectDemoCalendar(await createWorkspace(server))).rejects.toMatchObject({
      fieldErrors: { password: 'The calendar server refused this user name or password.' },
    });
  });

  it.each([
    ['https://unknown.example/a.ics', 'No server is named unknown.example'],
    ['http://unknown.example/a.ics', 'has to be encrypted'],
    ['ftp://unknown.example/a.ics', 'Enter an address like'],
    ['https://calendar.kestrel.example/shared/missing.ics', 'no longer shared'],
  ])('rejects %s', async (address, expectedMessage) => {
    await expect(connectIcsAddress(await createWorkspace(server), address)).rejects.toThrow(expectedMessage);
  });

  it('rejects a web page', async () => {
    const address = calendarServer.publishFile('<!doctype html>');

    await expect(connectIcsAddress(await createWorkspace(server), address)).rejects.toThrow('not a calendar file');
  });

  it('rejects a sixth calendar', async () => {
    const owner = await createWorkspace(server);
    for (const username of ['a', 'b', 'c', 'd', 'e']) await connectDemoCalendar(owner, username);

    await expect(connectDemoCalendar(owner, 'f')).rejects.toMatchObject({ status: 409 });
  });

  it('deletes the events on disconnect', async () => {
    const { owner, connection } = await createCalendar(REVIEW);

    await owner.api.disconnectCalendar({ connectionId: connection.id });

    expect(await listEvents(owner)).toEqual([]);
  });
});

describe('listing', () => {
  it('puts a timed event on the day of the viewer’s time zone', async () => {
    const { owner } = await createCalendar(REVIEW);

    expect(await listEvents(owner, '2027-03-12', 'Asia/Tokyo')).toEqual([]);
    expect(await listEvents(owner, '2027-03-13', 'Asia/Tokyo')).toMatchObject([{ start: '2027-03-12T22:00:00.000Z' }]);
  });

  it('does not carry an event that ends at midnight into the next day', async () => {
    const { owner } = await createCalendar(REVIEW);

    expect(await listEvents(owner, '2027-03-13', 'Europe/Oslo')).toEqual([]);
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])('keeps an all-day event on its date in %s', async (timeZone) => {
    const { owner } = await createCalendar(['DTSTART;VALUE=DATE:20270311', 'RRULE:FREQ=DAILY']);

    expect(await listEvents(owner, '2027-03-12', timeZone)).toMatchObject([
      { isAllDay: true, firstDay: '2027-03-12', lastDay: '2027-03-12' },
    ]);
  });

  it.each([
    ['starts in the year 0', ['DTSTART:00000101T000000Z', 'DTEND:20280101T000000Z']],
    ['never ends', ['DTSTART:20270312T090000Z', 'DURATION:P999999999W']],
    ['has a title of the wrong type', ['DTSTART:20270312T090000Z', 'SUMMARY;VALUE=DATE-TIME:x']],
  ])('stores an event that %s', async (_description, event) => {
    const { owner } = await createCalendar(event);

    expect(await listEvents(owner)).toHaveLength(1);
  });

  it('stores a title that contains NUL', async () => {
    const { owner } = await createCalendar(['SUMMARY:Re\0view', 'DTSTART:20270312T000000Z']);

    expect(await listEvents(owner)).toMatchObject([{ title: 'Review' }]);
  });
});

describe('syncing', () => {
  it('keeps the id of an event that was moved', async () => {
    const { owner, address } = await createCalendar(REVIEW);
    const [event] = await listEvents(owner);
    calendarServer.publishFile(buildCalendar([['DTSTART:20270312T090000Z']]), address);

    await refreshCalendars(owner);

    expect(await listEvents(owner)).toMatchObject([{ id: event?.id, start: '2027-03-12T09:00:00.000Z' }]);
  });

  it('gives the reason when a sync fails', async () => {
    const { owner, address } = await createCalendar(REVIEW);
    calendarServer.deleteFile(address);

    await refreshCalendars(owner);

    expect((await listConnections(owner))[0]?.failureMessage).toContain('no longer shared');
  });

  it('keeps the events when a sync fails', async () => {
    const { owner, address } = await createCalendar(REVIEW);
    calendarServer.deleteFile(address);

    await refreshCalendars(owner);

    expect(await listEvents(owner)).toHaveLength(1);
  });

  it('does not send a rejected password again', async () => {
    const owner = await createWorkspace(server);
    await connectDemoCalendar(owner);
    calendarServer.password = 'changed';
    await server.runJobs();
    calendarServer.password = CALDAV_LOGIN.password;

    await scheduleCalendarSyncs(server.services);
    await refreshCalendars(owner);

    expect(await listConnections(owner)).toMatchObject([{ status: 'failed' }]);
  });

  it('rejects a calendar with more than 20,000 occurrences', async () => {
    const { owner } = await createCalendar(...Array(100).fill(['DTSTART:20200101T090000Z', 'RRULE:FREQ=DAILY']));

    expect((await listConnections(owner))[0]?.failureMessage).toContain('over 20,000 events');
  });

  it('erases the connection of a removed member', async () => {
    const admin = await createWorkspace(server);
    const member = await addMember(server, admin);
    await connectDemoCalendar(member);
    await admin.api.removeMember({ memberId: member.id });

    await scheduleCalendarSyncs(server.services);

    const statement = sql`SELECT id FROM calendar_connections WHERE member_id = ${member.id}`;
    expect(await server.services.database.queryRows(statement)).toEqual([]);
  });
});

describe('the log of a failed sync', () => {
  async function logFailedSync() {
    const { owner, address } = await createCalendar(REVIEW);
    const error = new FileOperationError('buildCalendarSnapshot', 'handler_error', new TypeError(`invalid ${address}`));
    vi.spyOn(server.services.fileProcessor, 'runOperation').mockRejectedValueOnce(error);
    const logInfo = vi.spyOn(server.services.logger, 'info');
    await refreshCalendars(owner);
    return { address, fields: logInfo.mock.calls.find(([, message]) => message === 'calendar sync failed')?.[0] };
  }

  it('names each cause', async () => {
    expect((await logFailedSync()).fields).toMatchObject({
      causes: [{ type: 'FileOperationError', reason: 'handler_error' }, { type: 'TypeError' }],
    });
  });

  it('omits an address that a cause quotes', async () => {
    const { address, fields } = await logFailedSync();

    expect(JSON.stringify(fields)).not.toContain(address);
  });
});

describe('access', () => {
  it('returns 403 to a partner', async () => {
    const partner = await addMember(server, await createWorkspace(server), { role: 'partner' });

    await expect(listEvents(partner)).rejects.toMatchObject({ status: 403 });
    await expect(connectDemoCalendar(partner)).rejects.toMatchObject({ status: 403 });
  });

  it('returns 404 for a colleague’s event, even to an admin', async () => {
    const { owner } = await createCalendar(REVIEW);
    const eventId = (await listEvents(owner))[0]?.id ?? '';
    const { api } = await addMember(server, owner, { role: 'admin' });

    await expect(api.getCalendarEvent({ eventId, timeZone: 'UTC' })).rejects.toMatchObject({ status: 404 });
  });

  it('returns 404 for a colleague’s connection', async () => {
    const { owner, connection } = await createCalendar();
    const { api } = await addMember(server, owner);

    await expect(api.disconnectCalendar({ connectionId: connection.id })).rejects.toMatchObject({ status: 404 });
  });
});
