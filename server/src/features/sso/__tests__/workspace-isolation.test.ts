import { createApiClient } from '@paraph/api-schema';
import { addMember, createWorkspace, enterWorkspace, inviteMember } from '@paraph/dev/api-actors';
import { startIdentityProvider } from '@paraph/dev/sign-on/identity-provider';
import {
  enableSignOn,
  fetchCallback,
  linkIdentity,
  logInAtProvider,
  obtainGrant,
  runSignOn,
  startSignOn,
} from '@paraph/dev/sign-on-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { afterAll, describe, expect, it } from 'vitest';

import { DAY_MS } from '#infrastructure/clock';

const server = await startTestServer();
const provider = await startIdentityProvider(server.network, server.services.configuration);
afterAll(provider.close);

const admin = await createWorkspace(server);
const otherAdmin = await createWorkspace(server);
const name = await enableSignOn(admin);
const otherName = await enableSignOn(otherAdmin);

async function signOnMemberOfBothWorkspaces() {
  const { email } = await addMember(server, admin);
  await addMember(server, otherAdmin, { email });
  return linkIdentity(server, name, email);
}

describe('a sign-on session', () => {
  it('opens its own workspace', async () => {
    const { api } = await enterWorkspace(await signOnMemberOfBothWorkspaces(), admin.workspaceId);

    expect(await api.updateProfile({ displayName: 'Ben' })).toMatchObject({ displayName: 'Ben' });
  });

  it('expires after 30 days despite use', async () => {
    const { api } = await signOnMemberOfBothWorkspaces();
    server.clock.advanceTime(29 * DAY_MS);
    await api.getAccount({});

    server.clock.advanceTime(DAY_MS);

    await expect(api.getAccount({})).rejects.toMatchObject({ status: 401 });
  });

  it.each(['listSessions', 'revokeSession', 'revokeOtherSessions', 'deleteAccount'] as const)(
    'gets 403 from %s',
    async (endpointName) => {
      const { api, email } = await signOnMemberOfBothWorkspaces();

      await expect(api[endpointName]({ email, sessionId: crypto.randomUUID() } as never)).rejects.toMatchObject({
        status: 403,
      });
    },
  );

  it('lists no other workspace', async () => {
    const { api } = await signOnMemberOfBothWorkspaces();

    expect(await api.getAccount({})).toMatchObject({
      memberships: [{ workspace: { id: admin.workspaceId } }],
      canCreateWorkspace: false,
    });
  });

  it('gets 403 in another workspace of the same user', async () => {
    const { connection } = await signOnMemberOfBothWorkspaces();
    const api = createApiClient({ ...connection, workspaceId: otherAdmin.workspaceId });

    await expect(api.listMembers({})).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('cannot open a socket in another workspace', async () => {
    const user = await signOnMemberOfBothWorkspaces();
    const connection = { ...user.connection, workspaceId: otherAdmin.workspaceId };

    await expect(connectSocket({ ...user, connection })).rejects.toThrow('does not open this workspace');
  });

  it('gets 403 from other user-level endpoints', async () => {
    const { api } = await signOnMemberOfBothWorkspaces();

    await expect(api.createWorkspace({ name: 'Third', country: 'NO' })).rejects.toMatchObject({ status: 403 });
  });

  it('cannot accept another workspace’s invitation', async () => {
    const { email } = await addMember(server, admin);
    const { id: memberId } = await inviteMember(otherAdmin, { email });
    const { api } = await linkIdentity(server, name, email);

    await expect(api.acceptInvitation({ memberId, displayName: 'Ben' })).rejects.toMatchObject({ status: 404 });
  });

  it('can sign out', async () => {
    const { api } = await signOnMemberOfBothWorkspaces();

    await api.signOut({});

    await expect(api.getAccount({})).rejects.toMatchObject({ status: 401 });
  });
});

describe('a workspace’s provider', () => {
  it('cannot link a member of another workspace, even with their e-mail code', async () => {
    await expect(linkIdentity(server, name, otherAdmin.email)).rejects.toMatchObject({ status: 403 });
  });

  it('gains nothing from a link of the same issuer and subject in another workspace', async () => {
    const { email } = await signOnMemberOfBothWorkspaces();

    expect(await runSignOn(server, otherName, email)).toMatchObject({ status: 'link_required' });
  });

  it('cannot use its state to be sent the authorization code of another workspace', async () => {
    const state = (await startSignOn(server, name)).authorizationUrl.searchParams.get('state') ?? '';
    const { authorizationUrl } = await startSignOn(server, otherName);
    authorizationUrl.searchParams.set('state', state);

    const response = await fetchCallback(server, await logInAtProvider(authorizationUrl, otherAdmin.email));

    expect(response.status).toBe(400);
  });

  it('cannot be tested by another workspace’s admin', async () => {
    const grant = await obtainGrant(server, name, admin.email);

    await expect(otherAdmin.api.testSignOn(grant)).rejects.toMatchObject({ status: 400 });
  });
});
