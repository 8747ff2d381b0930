import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { getAnswer, getItemTitles } from '@paraph/dev/assistant-actors';
import { startCalendarServer } from '@paraph/dev/calendar/calendar-server';
import { buildCalendar } from '@paraph/dev/calendar/icalendar';
import { connectIcsAddress } from '@paraph/dev/calendar-actors';
import { markRead, sendMessage, sendReply } from '@paraph/dev/chat-actors';
import { createDocumentInApproval } from '@paraph/dev/document-actors';
import { createTask, createWorkTeam } from '@paraph/dev/work-actors';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { startMailTestServer } from '#features/mail/__tests__/mail-test-server';

const { server, provider, createMailOwner } = await startMailTestServer();
const calendarServer = await startCalendarServer(server.network);
afterAll(calendarServer.close);

const EVENTS = [
  ['SUMMARY:Stand-up', 'DTSTART:20270310T080000Z', 'DTEND:20270310T081500Z'],
  ['SUMMARY:Budget review', 'DTSTART:20270310T200000Z', 'DTEND:20270310T210000Z'],
  ['SUMMARY:Site visit', 'DTSTART:20270315T100000Z', 'ATTENDEE;CN=Jonas Brandt:mailto:jonas@brandt.example'],
];

beforeEach(() => server.clock.setTime('2027-03-10T09:00:00Z'));

async function createCalendarOwner() {
  const owner = await createWorkspace(server);
  await connectIcsAddress(owner, calendarServer.publishFile(buildCalendar(EVENTS)));
  await server.runJobs();
  return owner;
}

describe('list_events', () => {
  it('resolves the day in the member’s time zone', async () => {
    const owner = await createCalendarOwner();

    const answer = await getAnswer(owner, 'Which meetings do I have tomorrow?', { timeZone: 'Asia/Tokyo' });

    expect(getItemTitles(answer)).toEqual(['Budget review']);
  });

  it('skips a past event for the next one', async () => {
    const owner = await createCalendarOwner();

    expect((await getAnswer(owner, 'When is my next meeting?')).text).toBe('Your next event is today at 20:00.');
  });

  it('finds an event by attendee', async () => {
    const owner = await createCalendarOwner();

    expect(getItemTitles(await getAnswer(owner, 'Show my meetings with Jonas'))).toEqual(['Site visit']);
  });

  it('offers to connect a calendar', async () => {
    const owner = await createWorkspace(server);

    expect((await getAnswer(owner, 'What is on my calendar?')).missingConnection).toBe('calendar');
  });
});

describe('list_tasks', () => {
  it('lists only the visible tasks of a colleague', async () => {
    const { employee, colleague } = await createWorkTeam(server);
    await createTask(colleague, { title: 'See the dentist' });
    await createTask(employee, { title: 'Book the truck', assigneeId: colleague.id });

    expect(getItemTitles(await getAnswer(employee, 'What tasks did I give to Tomas?'))).toEqual(['Book the truck']);
  });

  it('says when no colleague has the name', async () => {
    const owner = await createWorkspace(server);

    const answer = await getAnswer(owner, 'What tasks did I give to Zed?');

    expect(answer.text).toBe('I found no colleague called “Zed”. You have no open tasks.');
  });

  it('adds overdue tasks to those that are due today', async () => {
    const owner = await createWorkspace(server);
    for (const dueDate of ['2027-03-10', '2027-03-08', '2027-03-11'])
      await createTask(owner, { title: dueDate, dueDate });

    const answer = await getAnswer(owner, 'Which tasks are due today?');

    expect(answer.text).toBe('You have one task due today and one overdue task.');
    expect(getItemTitles(answer)).toEqual(['2027-03-08', '2027-03-10']);
  });
});

describe('list_mail', () => {
  it('lists only the mail of the member’s manager for "my manager"', async () => {
    const { owner } = await createMailOwner({ subject: 'Delivery date' });
    const manager = await addMember(server, owner, { role: 'manager' });
    await owner.api.updateMember({ memberId: owner.id, managerId: manager.id });
    await provider.deliverMail(owner.email, { from: manager.email, subject: 'Budget', text: 'Hello' });
    await owner.api.refreshMailbox({});

    expect(getItemTitles(await getAnswer(owner, 'Any mail from my manager?'))).toEqual(['Budget']);
  });

  it('omits a sender whose address only starts like the manager’s', async () => {
    const { owner } = await createMailOwner({ subject: 'Delivery date' });
    const manager = await addMember(server, owner, { role: 'manager' });
    await owner.api.updateMember({ memberId: owner.id, managerId: manager.id });
    await provider.deliverMail(owner.email, { from: manager.email.replace('@', 'iel@'), subject: 'Offer', text: 'Hi' });
    await owner.api.refreshMailbox({});

    expect(getItemTitles(await getAnswer(owner, 'Any mail from my manager?'))).toEqual([]);
  });

  it('does not address "my manager" to a sender who has that word in their name', async () => {
    const { owner } = await createMailOwner({ from: 'Your Account Manager <sales@brandt.example>' });

    expect((await getAnswer(owner, 'Email my manager that I am late')).text).toContain('Who is it for?');
  });

  it.each(['my manager', 'my team'])('asks for a name when "%s" identifies nobody', async (name) => {
    const { owner } = await createMailOwner({ subject: 'Delivery date' });

    expect((await getAnswer(owner, `Any mail from ${name}?`)).text).toContain('Who do you mean?');
  });

  it('matches a name against the sender and not the body', async () => {
    const { owner } = await createMailOwner(
      { subject: 'Delivery date' },
      { subject: 'Lunch', from: 'Lena Fischer <lena@fjord.example>', text: 'Jonas joins us.' },
    );

    expect(getItemTitles(await getAnswer(owner, 'Any e-mail from Jonas?'))).toEqual(['Delivery date']);
  });
});

describe('summarize_day', () => {
  it('counts tasks, approvals and unread chats', async () => {
    const { employee, manager, chat } = await createWorkTeam(server);
    await createTask(manager, { dueDate: '2027-03-10' });
    await createDocumentInApproval(employee, [manager]);
    await sendMessage(employee, chat);

    const { text } = await getAnswer(manager, 'Summarize my day');

    expect(text).toBe('Today you have one task due.\nWaiting for you: one approval and one unread chat.');
  });
});

describe('summarize_chat', () => {
  it('covers unread messages and replies, and no read message', async () => {
    const { employee, colleague, chat } = await createWorkTeam(server);
    const root = await sendMessage(employee, chat, 'Who books the truck?');
    await markRead(employee, await sendMessage(colleague, chat, 'Good morning'));
    await sendReply(colleague, root, 'I booked it');
    await sendMessage(colleague, chat, 'The audit moved to Friday');

    const answer = await getAnswer(employee, 'Catch me up on my chats');

    expect(getItemTitles(answer)).toEqual(['I booked it', 'The audit moved to Friday']);
  });

  it('leaves the chat unread', async () => {
    const { employee, colleague, chat } = await createWorkTeam(server);
    await sendMessage(colleague, chat);

    await getAnswer(employee, 'Summarize the Operations chat');

    expect((await employee.api.getUnreadCounts({})).unreadChatCount).toBe(1);
  });
});
