import { addMember, createWorkspace, generateEmail, inviteMember, signInUser } from '@paraph/dev/api-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

import { DAY_MS } from '#infrastructure/clock';

const server = await startTestServer();

async function createInvitation() {
  const admin = await createWorkspace(server);
  const { id: memberId, email } = await inviteMember(admin);
  const invitee = await signInUser(server, email);
  const acceptInvitation = () => invitee.api.acceptInvitation({ memberId, displayName: 'Әлия Серікова' });
  return { admin, invitee, memberId, acceptInvitation };
}

describe('POST /invitations', () => {
  it('e-mails the invitee', async () => {
    const admin = await createWorkspace(server, { displayName: 'Ada Admin', name: 'Fjord Trading' });

    const { email } = await inviteMember(admin);
    await server.runJobs();

    expect(server.mailbox.getEmails(email)).toMatchObject([
      { subject: 'Ada Admin invited you to Fjord Trading on Paraph' },
    ]);
  });

  it('escapes the workspace name in the HTML part', async () => {
    const admin = await createWorkspace(server, { name: '<b>Fjord</b>' });

    const { email } = await inviteMember(admin);
    await server.runJobs();

    expect(server.mailbox.getEmails(email)[0].html).toContain('Join &lt;b&gt;Fjord&lt;/b&gt;');
  });

  it('invites an address once, whatever its case', async () => {
    const admin = await createWorkspace(server);

    const result = await admin.api.inviteMembers({
      emails: ['a@paraph.example', 'A@Paraph.example'],
      role: 'employee',
    });

    expect(result).toMatchObject({ members: [{ email: 'a@paraph.example', status: 'invited' }], skippedEmails: [] });
  });

  it('skips an address that is already a member', async () => {
    const admin = await createWorkspace(server);

    const result = await admin.api.inviteMembers({ emails: [admin.email], role: 'partner' });

    expect(result).toEqual({ members: [], skippedEmails: [admin.email] });
  });

  it('returns 403 to a manager', async () => {
    const manager = await addMember(server, await createWorkspace(server), { role: 'manager' });

    const request = manager.api.inviteMembers({ emails: [generateEmail()], role: 'employee' });

    await expect(request).rejects.toMatchObject({ status: 403 });
  });

  it('lists the invitation in the account of the invitee', async () => {
    const { invitee, memberId } = await createInvitation();

    expect(await invitee.api.getAccount({})).toMatchObject({
      memberships: [],
      invitations: [{ member: { id: memberId } }],
    });
  });
});

describe('POST /invitations/:memberId/accept', () => {
  it('activates the member under the confirmed name', async () => {
    const { acceptInvitation } = await createInvitation();

    expect(await acceptInvitation()).toMatchObject({ status: 'active', displayName: 'Әлия Серікова' });
  });

  it('succeeds when it is retried', async () => {
    const { acceptInvitation } = await createInvitation();
    await acceptInvitation();

    expect(await acceptInvitation()).toMatchObject({ status: 'active' });
  });

  it('returns 404 to another address', async () => {
    const { memberId } = await createInvitation();
    const otherUser = await signInUser(server);

    await expect(otherUser.api.acceptInvitation({ memberId, displayName: 'Eve' })).rejects.toMatchObject({
      status: 404,
    });
  });

  it('returns 404 after 14 days', async () => {
    const { acceptInvitation } = await createInvitation();
    server.clock.advanceTime(14 * DAY_MS);

    await expect(acceptInvitation()).rejects.toMatchObject({ status: 404 });
  });

  it('succeeds for an expired invitation that was resent', async () => {
    const { admin, memberId, acceptInvitation } = await createInvitation();
    server.clock.advanceTime(15 * DAY_MS);

    await admin.api.resendInvitation({ memberId });

    expect(await acceptInvitation()).toMatchObject({ status: 'active' });
  });
});

describe('DELETE /invitations/:memberId', () => {
  it('prevents acceptance', async () => {
    const { admin, memberId, acceptInvitation } = await createInvitation();

    await admin.api.revokeInvitation({ memberId });

    await expect(acceptInvitation()).rejects.toMatchObject({ status: 404 });
  });

  it('returns 409 for an accepted invitation', async () => {
    const { admin, memberId, acceptInvitation } = await createInvitation();
    await acceptInvitation();

    await expect(admin.api.revokeInvitation({ memberId })).rejects.toMatchObject({ status: 409 });
  });

  it('returns 404 for an invitation of another workspace', async () => {
    const { memberId } = await createInvitation();
    const otherAdmin = await createWorkspace(server);

    await expect(otherAdmin.api.revokeInvitation({ memberId })).rejects.toMatchObject({ status: 404 });
  });
});
