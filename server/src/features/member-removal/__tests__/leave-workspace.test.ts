import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { createDocumentInApproval, createDraft } from '@paraph/dev/document-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { createTask, createWorkTeam } from '@paraph/dev/work-actors';
import { expect, it } from 'vitest';

const server = await startTestServer();

it('ends the membership', async () => {
  const partner = await addMember(server, await createWorkspace(server), { role: 'partner' });

  await partner.api.leaveWorkspace({});

  expect((await partner.api.getAccount({})).memberships).toEqual([]);
});

it('closes the socket of the membership', async () => {
  const partner = await addMember(server, await createWorkspace(server), { role: 'partner' });
  const { socket } = await connectSocket(partner);

  await partner.api.leaveWorkspace({});

  await expect.poll(() => socket.connected).toBe(false);
});

it('transfers the work to the manager', async () => {
  const { employee, manager } = await createWorkTeam(server);
  const draft = await createDraft(employee);

  await employee.api.leaveWorkspace({});

  expect(await manager.api.getDocument({ documentId: draft.id })).toMatchObject({ ownerId: manager.id });
});

it('names an admin as the successor of a member without a manager', async () => {
  const { admin, colleague } = await createWorkTeam(server);
  await createTask(colleague);

  expect(await colleague.api.getDeparturePlan({})).toEqual({
    position: 'regular',
    successorId: admin.id,
    workload: { documentCount: 0, approvalStepCount: 0, openTaskCount: 1 },
  });
});

it('returns 409 when the successor would approve their own document', async () => {
  const { admin, colleague } = await createWorkTeam(server);
  await createDocumentInApproval(colleague, [admin]);

  await expect(colleague.api.leaveWorkspace({})).rejects.toMatchObject({ status: 409 });
});

it('returns 409 for the last admin of other members', async () => {
  const { admin } = await createWorkTeam(server);

  await expect(admin.api.leaveWorkspace({})).rejects.toMatchObject({ status: 409 });
});

it('lets the only member leave with their work in place', async () => {
  const admin = await createWorkspace(server);
  await createDraft(admin);

  await admin.api.leaveWorkspace({});

  expect((await admin.api.getAccount({})).memberships).toEqual([]);
});
