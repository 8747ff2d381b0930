import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { startIdentityProvider } from '@paraph/dev/sign-on/identity-provider';
import { enableSignOn, linkIdentity, obtainGrant, runSignOn } from '@paraph/dev/sign-on-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { afterAll, expect, it } from 'vitest';

// The fake network allows only the hosts in FAKE_HOSTS.
const OTHER_ISSUER = 'http://calendar.kestrel.example';

const server = await startTestServer();
const { network, services } = server;
afterAll((await startIdentityProvider(network, services.configuration)).close);
afterAll((await startIdentityProvider(network, services.configuration, OTHER_ISSUER)).close);

async function createWorkspaceWithSignOn() {
  const admin = await createWorkspace(server);
  return { admin, name: await enableSignOn(admin) };
}

it('returns the provider without its secret', async () => {
  const { admin, name } = await createWorkspaceWithSignOn();

  expect(await admin.api.getSignOnSettings({})).toEqual({
    callbackUrl: `https://paraph.example/auth/sso/callback/${admin.workspaceId}`,
    provider: { name, issuer: 'http://sso.kestrel.example', clientId: 'paraph', linkedMemberCount: 0 },
  });
});

it('returns 403 to a manager', async () => {
  const manager = await addMember(server, await createWorkspace(server), { role: 'manager' });

  await expect(enableSignOn(manager)).rejects.toMatchObject({ status: 403 });
});

it('rejects the name of another workspace', async () => {
  const { name } = await createWorkspaceWithSignOn();

  await expect(enableSignOn(await createWorkspace(server), { name: name.toUpperCase() })).rejects.toMatchObject({
    fieldErrors: { name: 'Another workspace uses this name.' },
  });
});

it.each([
  ['https://unknown.example', 'No server is named unknown.example. Check the spelling.'],
  ['http://unknown.example', 'The connection to unknown.example has to be encrypted with TLS.'],
  ['http://sso.kestrel.example/other', 'No OpenID Connect provider answers at the issuer address.'],
])('rejects the issuer %s', async (issuer, expectedMessage) => {
  const admin = await createWorkspace(server);

  await expect(enableSignOn(admin, { issuer })).rejects.toMatchObject({ fieldErrors: { issuer: expectedMessage } });
});

it('names a wrong client secret in the test', async () => {
  const admin = await createWorkspace(server);
  const name = await enableSignOn(admin, { clientSecret: 'wrong' });

  await expect(admin.api.testSignOn(await obtainGrant(server, name, admin.email))).rejects.toThrow('ID or secret');
});

it('keeps the stored secret when clientSecret is empty', async () => {
  const { admin, name } = await createWorkspaceWithSignOn();

  await enableSignOn(admin, { name, clientSecret: '' });

  expect(await admin.api.testSignOn(await obtainGrant(server, name, admin.email))).toEqual({ email: admin.email });
});

it('does not send the stored secret to another issuer', async () => {
  const { admin, name } = await createWorkspaceWithSignOn();

  await enableSignOn(admin, { name, issuer: OTHER_ISSUER, clientSecret: '' });

  await expect(runSignOn(server, name, admin.email)).rejects.toThrow('ID or secret');
});

it('keeps the links when the same issuer is typed differently', async () => {
  const { admin, name } = await createWorkspaceWithSignOn();
  await linkIdentity(server, name, admin.email);

  await enableSignOn(admin, { name, issuer: 'http://sso.kestrel.example/.well-known/openid-configuration' });

  expect(await runSignOn(server, name, admin.email)).toMatchObject({ status: 'signed_in' });
});

it('clears the links when the issuer changes, also if it changes back', async () => {
  const { admin, name } = await createWorkspaceWithSignOn();
  await linkIdentity(server, name, admin.email);

  await enableSignOn(admin, { name, issuer: OTHER_ISSUER });
  await enableSignOn(admin, { name });

  expect(await runSignOn(server, name, admin.email)).toMatchObject({ status: 'link_required' });
});

it('ends only the sign-on sessions when sign-on is turned off', async () => {
  const { admin, name } = await createWorkspaceWithSignOn();
  const signOnUser = await linkIdentity(server, name, admin.email);

  await admin.api.deleteSignOnProvider({});

  await expect(signOnUser.api.getAccount({})).rejects.toMatchObject({ status: 401 });
  expect(await admin.api.getSignOnSettings({})).toMatchObject({ provider: null });
});
