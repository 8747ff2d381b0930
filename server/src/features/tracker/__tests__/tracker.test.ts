import type { RequestInput, TrackerItem } from '@paraph/api-schema';
import { addMember, type MemberActor } from '@paraph/dev/api-actors';
import {
  approvePendingStep,
  createApprovedDocument,
  createDocumentInApproval,
  createDraft,
} from '@paraph/dev/document-actors';
import { createCounterparty, requestSignatures } from '@paraph/dev/signing-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { createTask, createWorkTeam, getProcessTaskId, startInvoice, startSupport } from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

import { DAY_MS } from '#infrastructure/clock';

const server = await startTestServer();

async function listItems(viewer: MemberActor, filter: RequestInput<'getTracker'> = {}): Promise<TrackerItem[]> {
  const { groups } = await viewer.api.getTracker(filter);
  return groups.flatMap(({ items }) => items);
}

describe('tracker access', () => {
  it.each(['employee', 'partner'] as const)('returns 403 to the role %s', async (role) => {
    const { admin } = await createWorkTeam(server);
    const { api } = await addMember(server, admin, { role });

    await expect(api.getTracker({})).rejects.toMatchObject({ status: 403 });
    await expect(api.listTrackerItems({ selection: 'stale' })).rejects.toMatchObject({ status: 403 });
  });

  it('shows a manager nothing of another team’s private work', async () => {
    const { admin, manager, employee, colleague } = await createWorkTeam(server);
    const otherManager = await addMember(server, admin, { role: 'manager' });
    await admin.api.updateMember({ memberId: colleague.id, managerId: otherManager.id });
    await createDocumentInApproval(employee, [manager]);
    await startSupport(manager, employee);
    await createDraft(colleague, { title: 'Own team' });

    expect(await listItems(otherManager)).toMatchObject([{ title: 'Own team' }]);
    expect(await listItems(otherManager, { memberId: employee.id })).toEqual([]);
    expect((await otherManager.api.listTrackerItems({ selection: 'in_approval' })).items).toEqual([]);
  });

  it('shows an approver the leave request of another team', async () => {
    const { manager, colleague } = await createWorkTeam(server);
    const { id } = await createDocumentInApproval(colleague, [manager], { kind: 'leave' });

    expect(await listItems(manager)).toMatchObject([{ id }]);
  });

  it('shows a signer the document of another team', async () => {
    const { admin, manager, colleague } = await createWorkTeam(server);
    const document = await createApprovedDocument(colleague, admin, { kind: 'leave' });
    await requestSignatures(colleague, document, [manager]);

    expect(await listItems(manager)).toMatchObject([{ id: document.id }]);
  });

  it('shows a member of its discussion the document of another team', async () => {
    const { admin, manager, colleague } = await createWorkTeam(server);
    const { id, discussion } = await createDocumentInApproval(colleague, [admin]);
    await colleague.api.addGroupMembers({ conversationId: discussion?.conversationId ?? '', memberIds: [manager.id] });

    expect(await listItems(manager)).toMatchObject([{ id }]);
  });
});

describe('tracker age', async () => {
  const { manager, employee } = await createWorkTeam(server);
  // 9 March, 22:00 in Los Angeles, whose clocks change on 14 March; 10 March, 19:00 in Auckland.
  server.clock.setTime('2027-03-10T06:00:00Z');
  await createDraft(employee);
  server.clock.resetTime();

  it.each([
    ['America/Los_Angeles', '2027-03-14T23:50:00-07:00', 5, false],
    ['America/Los_Angeles', '2027-03-15T00:00:00-07:00', 6, true],
    ['Pacific/Auckland', '2027-03-15T23:50:00+13:00', 5, false],
    ['Pacific/Auckland', '2027-03-16T00:00:00+13:00', 6, true],
    ['Asia/Calcutta', '2027-03-15T23:50:00+05:30', 5, false],
    ['Asia/Calcutta', '2027-03-16T00:00:00+05:30', 6, true],
  ])('in %s at %s is %i days', async (timeZone, currentTime, ageDays, isStale) => {
    server.clock.setTime(currentTime);

    const { groups } = await manager.api.getTracker({ timeZone });

    expect(groups).toMatchObject([{ staleCount: Number(isStale), items: [{ ageDays, isStale }] }]);
  });

  it('restarts with a history event', async () => {
    const team = await createWorkTeam(server);
    const document = await createDocumentInApproval(team.employee, [team.colleague, team.manager]);
    server.clock.advanceTime(8 * DAY_MS);

    await approvePendingStep(team.colleague, document);

    expect(await listItems(team.manager)).toMatchObject([{ ageDays: 0 }]);
  });

  it('drops a finished item when it would become stale', async () => {
    const team = await createWorkTeam(server);
    await createApprovedDocument(team.employee, team.manager);

    server.clock.advanceTime(6 * DAY_MS);

    expect(await listItems(team.manager)).toEqual([]);
  });

  it.each([
    [4, ['done']],
    [6, []],
  ])('%i days after a support request is done gives the states %j', async (dayCount, expectedStates) => {
    const team = await createWorkTeam(server);
    await team.employee.api.completeTask({ taskId: getProcessTaskId(await startSupport(team.admin, team.employee)) });

    server.clock.advanceTime(dayCount * DAY_MS);

    expect((await listItems(team.manager)).map(({ state }) => state)).toEqual(expectedStates);
  });

  it('rejects an unknown time zone', async () => {
    await expect(manager.api.getTracker({ timeZone: 'Mars/Olympus' })).rejects.toMatchObject({ status: 400 });
  });
});

describe('tracker rows', async () => {
  const { admin, manager, employee, colleague } = await createWorkTeam(server);
  await startInvoice(employee, { approverIds: [colleague.id, admin.id] });
  await startSupport(admin, employee);
  await createTask(employee);
  await requestSignatures(employee, await createApprovedDocument(employee, manager), [createCounterparty()]);
  for (const title of ['First', 'Second', 'Third', 'Fourth']) await createDraft(manager, { title, kind: 'letter' });

  it('counts a process and its document once, and no plain task', async () => {
    const { groups } = await manager.api.getTracker({});

    expect(groups.map(({ state, count }) => [state, count])).toEqual([
      ['in_approval', 1],
      ['signing', 1],
      ['in_progress', 1],
      ['draft', 4],
    ]);
  });

  it.each([
    ['invoice', 'Tomas Reyes', { completedCount: 0, totalCount: 2 }],
    ['contract', 'Jonas Brandt', { completedCount: 0, totalCount: 1 }],
    ['support', 'Mira Kovač', null],
  ] as const)('names the holder of the %s item', async (type, name, progress) => {
    expect(await listItems(manager, { type })).toMatchObject([{ holders: [{ name }], progress }]);
  });

  it.each([
    ['holder', colleague, 'invoice'],
    ['owner', admin, 'support'],
  ])('filters by a member who is the %s', async (_label, member, type) => {
    expect(await listItems(manager, { memberId: member.id })).toMatchObject([{ type }]);
  });

  it('previews the three oldest items of a group', async () => {
    const items = await listItems(manager, { type: 'letter' });

    expect(items.map(({ title }) => title)).toEqual(['First', 'Second', 'Third']);
  });

  it('pages through one state', async () => {
    const { nextCursor } = await manager.api.listTrackerItems({ selection: 'draft', limit: 3 });

    const { items } = await manager.api.listTrackerItems({ selection: 'draft', cursor: nextCursor ?? undefined });

    expect(items).toMatchObject([{ title: 'Fourth' }]);
  });
});
