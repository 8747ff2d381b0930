import { createApiClient } from '@paraph/api-schema';
import { addMember, createWorkspace, inviteMember, signInUser } from '@paraph/dev/api-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();

describe('membership', () => {
  it('is rejected over HTTP to an invitee who has not accepted', async () => {
    const { email, workspaceId } = await inviteMember(await createWorkspace(server));
    const { connection } = await signInUser(server, email);

    const request = createApiClient({ ...connection, workspaceId }).listMembers({});

    await expect(request).rejects.toMatchObject({ status: 403, code: 'membership_inactive' });
  });

  it('is rejected in the socket handshake to the admin of another workspace', async () => {
    const { workspaceId } = await createWorkspace(server);
    const otherAdmin = await createWorkspace(server);

    const handshake = connectSocket({ ...otherAdmin, connection: { ...otherAdmin.connection, workspaceId } });

    await expect(handshake).rejects.toMatchObject({ code: 'membership_inactive' });
  });
});

describe('GET /members', () => {
  it('returns every member of the workspace once across pages', async () => {
    const admin = await createWorkspace(server);
    const members = [admin, await inviteMember(admin), await inviteMember(admin)];

    const firstPage = await admin.api.listMembers({ limit: 2 });
    const secondPage = await admin.api.listMembers({ limit: 2, cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.items, ...secondPage.items].map((member) => member.id);
    expect(listedIds).toEqual(members.map((member) => member.id).sort());
    expect(secondPage.nextCursor).toBeNull();
  });

  it('shows a partner without conversations only themselves', async () => {
    const partner = await addMember(server, await createWorkspace(server), { role: 'partner' });

    expect((await partner.api.listMembers({})).items).toMatchObject([{ id: partner.id }]);
  });

  it('returns 400 for a malformed cursor', async () => {
    const admin = await createWorkspace(server);

    await expect(admin.api.listMembers({ cursor: 'abcd' })).rejects.toMatchObject({ status: 400 });
  });
});

describe('PATCH /profile', () => {
  it.each([
    ['normalizes white space in', ' Łukasz \n Nowak '],
    ['removes NUL from', 'Łukasz\0 Nowak'],
  ])('%s displayName', async (_description, displayName) => {
    const admin = await createWorkspace(server);

    const member = await admin.api.updateProfile({ displayName });

    expect(member.displayName).toBe('Łukasz Nowak');
  });

  it('emits record:changed to colleagues', async () => {
    const admin = await createWorkspace(server);
    const { getEvents } = await connectSocket(await addMember(server, admin));

    await admin.api.updateProfile({ displayName: 'Ada L.' });

    await expect.poll(() => getEvents('record:changed')).toEqual([{ recordType: 'member', recordId: admin.id }]);
  });
});

describe('PATCH /members/:memberId', () => {
  it('applies a new role to the next request', async () => {
    const admin = await createWorkspace(server);
    const employee = await addMember(server, admin);

    await admin.api.updateMember({ memberId: employee.id, role: 'admin' });

    expect(await inviteMember(employee)).toMatchObject({ status: 'invited' });
  });

  it('returns 409 when the last admin is demoted', async () => {
    const admin = await createWorkspace(server);

    await expect(admin.api.updateMember({ memberId: admin.id, role: 'manager' })).rejects.toMatchObject({
      status: 409,
    });
  });

  it('keeps one admin when two demote each other at once', async () => {
    const firstAdmin = await createWorkspace(server);
    const secondAdmin = await addMember(server, firstAdmin, { role: 'admin' });

    await Promise.allSettled([
      firstAdmin.api.updateMember({ memberId: secondAdmin.id, role: 'employee' }),
      secondAdmin.api.updateMember({ memberId: firstAdmin.id, role: 'employee' }),
    ]);

    const { items } = await firstAdmin.api.listMembers({});
    expect(items.map((member) => member.role).sort()).toEqual(['admin', 'employee']);
  });

  it.each([
    ['partner', 'employee'],
    ['employee', 'partner'],
  ] as const)('rejects a change from %s to %s', async (currentRole, newRole) => {
    const admin = await createWorkspace(server);
    const member = await inviteMember(admin, { role: currentRole });

    await expect(admin.api.updateMember({ memberId: member.id, role: newRole })).rejects.toMatchObject({ status: 400 });
  });

  it('rejects an employee as managerId', async () => {
    const admin = await createWorkspace(server);
    const employee = await inviteMember(admin);

    const request = admin.api.updateMember({ memberId: admin.id, managerId: employee.id });

    await expect(request).rejects.toThrow('Choose a manager or an admin.');
  });

  it('rejects an indirect report as managerId', async () => {
    const admin = await createWorkspace(server);
    const directReport = await inviteMember(admin, { role: 'manager' });
    const indirectReport = await inviteMember(admin, { role: 'manager' });
    await admin.api.updateMember({ memberId: directReport.id, managerId: admin.id });
    await admin.api.updateMember({ memberId: indirectReport.id, managerId: directReport.id });

    const request = admin.api.updateMember({ memberId: admin.id, managerId: indirectReport.id });

    await expect(request).rejects.toThrow('already reports to Ada Admin.');
  });

  it('returns 409 when a manager with reports becomes an employee', async () => {
    const admin = await createWorkspace(server);
    const manager = await inviteMember(admin, { role: 'manager' });
    await admin.api.updateMember({ memberId: admin.id, managerId: manager.id });

    await expect(admin.api.updateMember({ memberId: manager.id, role: 'employee' })).rejects.toMatchObject({
      status: 409,
    });
  });

  it('clears the manager when managerId is null', async () => {
    const admin = await createWorkspace(server);
    const employee = await inviteMember(admin);
    await admin.api.updateMember({ memberId: employee.id, managerId: admin.id });

    expect(await admin.api.updateMember({ memberId: employee.id, managerId: null })).toMatchObject({ managerId: null });
  });

  it('returns 404 for a member of another workspace', async () => {
    const admin = await createWorkspace(server);
    const otherAdmin = await createWorkspace(server);

    await expect(admin.api.updateMember({ memberId: otherAdmin.id, role: 'manager' })).rejects.toMatchObject({
      status: 404,
    });
  });
});
