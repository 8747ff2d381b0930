import { addMember, createWorkspace, type MemberActor } from '@paraph/dev/api-actors';
import { createApprovalTeam, createDocumentInApproval } from '@paraph/dev/document-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { beforeEach, describe, expect, it } from 'vitest';

import { createDailyReminders } from '../daily-reminders';

const server = await startTestServer();

async function countRemindersAt(member: MemberActor, time: string) {
  server.clock.setTime(time);
  await createDailyReminders(server.services);
  const { items } = await member.api.listNotifications({});
  return items.filter(({ type, isRead }) => !isRead && ['task_due', 'approval_reminder'].includes(type)).length;
}

async function createTaskDueOnMarch12(timeZone = 'UTC') {
  const member = await createWorkspace(server);
  await member.api.updateReminderTimeZone({ timeZone });
  const task = await member.api.createTask({ title: 'File the report', assigneeId: member.id, dueDate: '2027-03-12' });
  return { member, task };
}

// A Wednesday.
beforeEach(() => server.clock.setTime('2027-03-10T15:00Z'));

describe('the reminder for a due task', () => {
  it.each([
    { timeZone: 'America/Los_Angeles', time: '2027-03-12T08:59-08:00', expectedCount: 0 },
    { timeZone: 'America/Los_Angeles', time: '2027-03-12T09:00-08:00', expectedCount: 1 },
    { timeZone: 'Pacific/Auckland', time: '2027-03-12T08:59+13:00', expectedCount: 0 },
    { timeZone: 'Pacific/Auckland', time: '2027-03-12T09:00+13:00', expectedCount: 1 },
  ])('exists $expectedCount times at $time', async ({ timeZone, time, expectedCount }) => {
    const { member } = await createTaskDueOnMarch12(timeZone);

    expect(await countRemindersAt(member, time)).toBe(expectedCount);
  });

  it('is not repeated on the same day', async () => {
    const { member } = await createTaskDueOnMarch12();
    await countRemindersAt(member, '2027-03-12T09:00Z');
    await member.api.markNotificationsRead({});

    expect(await countRemindersAt(member, '2027-03-12T09:15Z')).toBe(0);
  });

  it('is not created for a completed task', async () => {
    const { member, task } = await createTaskDueOnMarch12();
    await member.api.completeTask({ taskId: task.id });

    expect(await countRemindersAt(member, '2027-03-12T09:00Z')).toBe(0);
  });
});

describe('the reminder for a step that is pending since Wednesday', () => {
  it.each([
    { weekday: 'Thursday', time: '2027-03-11T09:00Z', expectedCount: 0 },
    { weekday: 'Friday', time: '2027-03-12T09:00Z', expectedCount: 1 },
    { weekday: 'Saturday', time: '2027-03-13T09:00Z', expectedCount: 0 },
  ])('exists $expectedCount times on $weekday', async ({ time, expectedCount }) => {
    const { owner, firstApprover } = await createApprovalTeam(server);
    await createDocumentInApproval(owner, [firstApprover]);

    expect(await countRemindersAt(firstApprover, time)).toBe(expectedCount);
  });
});

describe('the reminder for a step where the weekend is Friday and Saturday', () => {
  it.each([
    { weekday: 'Friday', time: '2027-03-12T09:00Z', expectedCount: 0 },
    { weekday: 'Sunday', time: '2027-03-14T09:00Z', expectedCount: 1 },
  ])('exists $expectedCount times on $weekday', async ({ time, expectedCount }) => {
    const owner = await createWorkspace(server, { country: 'SA' });
    const approver = await addMember(server, owner);
    await createDocumentInApproval(owner, [approver]);

    expect(await countRemindersAt(approver, time)).toBe(expectedCount);
  });
});
