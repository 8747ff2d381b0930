import { addMember, createWorkspace, inviteMember, signInUser } from '@paraph/dev/api-actors';
import { startCalendarServer } from '@paraph/dev/calendar/calendar-server';
import { connectDemoCalendar } from '@paraph/dev/calendar-actors';
import { sendMessage } from '@paraph/dev/chat-actors';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { createWorkTeam } from '@paraph/dev/work-actors';
import sql from 'sql-template-tag';
import { afterAll, expect, it } from 'vitest';

import { startMailTestServer } from '#features/mail/__tests__/mail-test-server';

const { server, createMailOwner } = await startMailTestServer();
const calendarServer = await startCalendarServer(server.network);
afterAll(() => calendarServer.close());

it('ends the session and socket of every device', async () => {
  const admin = await createWorkspace(server);
  const { socket } = await connectSocket(admin);
  const otherDevice = await signInUser(server, admin.email);

  await otherDevice.api.deleteAccount({ email: admin.email });

  await expect(admin.api.getAccount({})).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => socket.connected).toBe(false);
});

it('leaves an empty account to the next sign-in', async () => {
  const member = await addMember(server, await createWorkspace(server));
  await inviteMember(await createWorkspace(server), { email: member.email });

  await member.api.deleteAccount({ email: member.email });

  const user = await signInUser(server, member.email);
  expect(await user.api.getAccount({})).toMatchObject({ memberships: [], invitations: [] });
});

it('keeps the messages', async () => {
  const { chat, colleague, employee } = await createWorkTeam(server);
  const message = await sendMessage(employee, chat, 'The keys are at reception');

  await employee.api.deleteAccount({ email: employee.email });

  expect(await colleague.api.getMessage({ messageId: message.id })).toMatchObject({
    text: 'The keys are at reception',
  });
});

it('erases the mail and calendar credentials at once', async () => {
  const { owner } = await createMailOwner();
  await connectDemoCalendar(owner);

  await owner.api.deleteAccount({ email: owner.email });

  const statement = sql`SELECT member_id FROM mailboxes UNION SELECT member_id FROM calendar_connections`;
  expect(await server.services.database.queryColumn(statement)).toEqual([]);
});

it('erases the address of a user who never joined a workspace', async () => {
  const { api, email } = await signInUser(server);

  await api.deleteAccount({ email });

  expect(await server.services.database.queryColumn(sql`SELECT id FROM users WHERE email = ${email}`)).toEqual([]);
});

it('changes nothing while the user is the last admin of one workspace', async () => {
  const { admin } = await createWorkTeam(server);
  await addMember(server, await createWorkspace(server), { email: admin.email });

  await expect(admin.api.deleteAccount({ email: admin.email })).rejects.toMatchObject({ status: 409 });

  expect((await admin.api.getAccount({})).memberships).toHaveLength(2);
});

it('returns 400 when email is not the address of the account', async () => {
  const user = await signInUser(server);

  await expect(user.api.deleteAccount({ email: 'other@fjord.example' })).rejects.toMatchObject({ status: 400 });
});
