import { createApiClient } from '@paraph/api-schema';
import { addMember, createWorkspace, generateEmail, inviteMember } from '@paraph/dev/api-actors';
import { startIdentityProvider } from '@paraph/dev/sign-on/identity-provider';
import {
  enableSignOn,
  fetchCallback,
  followAuthorizationUrl,
  linkIdentity,
  logInAtProvider,
  obtainGrant,
  obtainLinkToken,
  runSignOn,
  startSignOn,
} from '@paraph/dev/sign-on-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { afterAll, describe, expect, it } from 'vitest';

import { MINUTE_MS } from '#infrastructure/clock';

const server = await startTestServer();
const anonymousApi = createApiClient({ baseUrl: server.baseUrl });
const provider = await startIdentityProvider(server.network, server.services.configuration);
afterAll(provider.close);

const admin = await createWorkspace(server);
const name = await enableSignOn(admin);

const EXPIRY_ERROR = { status: 400, message: 'This sign-on has expired. Start again.' };
const VERIFICATION_ERROR = { status: 403, message: 'The provider’s answer could not be verified. Try again.' };

describe('the flow', () => {
  it('returns to the app with a code and nothing else', async () => {
    const { authorizationUrl } = await startSignOn(server, name);

    const appUrl = await followAuthorizationUrl(server, authorizationUrl, admin.email);

    expect(appUrl.href).toMatch(/^paraph:\/\/sso\?code=[\w-]{43}$/);
  });

  it('rejects an unknown sign-on name', async () => {
    await expect(startSignOn(server, 'unknown')).rejects.toMatchObject({
      fieldErrors: { name: 'No workspace has this sign-on name. Ask your admin for it.' },
    });
  });

  it('rejects a redirectUrl that is not the app’s', async () => {
    const input = { name, codeChallenge: 'A'.repeat(43), redirectUrl: 'https://other.example/sso' };

    await expect(anonymousApi.startSignOn(input)).rejects.toThrow('does not allow sign-on from this app');
  });

  it('rejects a wrong state', async () => {
    const callbackUrl = await logInAtProvider((await startSignOn(server, name)).authorizationUrl, admin.email);
    callbackUrl.searchParams.set('state', 'wrong');

    expect((await fetchCallback(server, callbackUrl)).status).toBe(400);
  });

  it('rejects a replayed callback', async () => {
    const callbackUrl = await logInAtProvider((await startSignOn(server, name)).authorizationUrl, admin.email);
    await fetchCallback(server, callbackUrl);

    expect((await fetchCallback(server, callbackUrl)).status).toBe(400);
  });

  it.each(['nonce', 'code_challenge'])('rejects an authorization that was given for another %s', async (parameter) => {
    const grant = await obtainGrant(server, name, admin.email, { [parameter]: 'A'.repeat(43) });

    await expect(anonymousApi.finishSignOn(grant)).rejects.toMatchObject(VERIFICATION_ERROR);
  });

  it('rejects a wrong codeVerifier', async () => {
    const { code } = await obtainGrant(server, name, admin.email);

    await expect(anonymousApi.finishSignOn({ code, codeVerifier: 'A'.repeat(43) })).rejects.toMatchObject(EXPIRY_ERROR);
  });

  it('rejects a replayed code', async () => {
    const grant = await obtainGrant(server, name, admin.email);
    await anonymousApi.finishSignOn(grant);

    await expect(anonymousApi.finishSignOn(grant)).rejects.toMatchObject(EXPIRY_ERROR);
  });

  it('rejects a code after 15 minutes', async () => {
    const grant = await obtainGrant(server, name, admin.email);
    server.clock.advanceTime(15 * MINUTE_MS);

    await expect(anonymousApi.finishSignOn(grant)).rejects.toMatchObject(EXPIRY_ERROR);
  });
});

describe('linking', () => {
  it('asks for the e-mail code although the provider claims a member’s address', async () => {
    expect(await runSignOn(server, name, admin.email)).toMatchObject({
      status: 'link_required',
      workspaceName: 'Fjord Trading',
      email: admin.email,
    });
  });

  it('needs no e-mail code once the identity is linked', async () => {
    const { email } = await addMember(server, admin);
    await linkIdentity(server, name, email);

    expect(await runSignOn(server, name, email)).toMatchObject({ status: 'signed_in' });
  });

  it('accepts the right e-mail code after rejecting a wrong one', async () => {
    const { email } = await addMember(server, admin);
    const linkToken = await obtainLinkToken(server, name, generateEmail());
    await anonymousApi.requestSignInCode({ email });
    const code = server.getSignInCode(email);
    const wrongCode = code === '000000' ? '111111' : '000000';

    await expect(anonymousApi.linkSignOnIdentity({ linkToken, email, code: wrongCode })).rejects.toThrow('not right');
    await expect(anonymousApi.linkSignOnIdentity({ linkToken, email, code })).resolves.toHaveProperty('token');
  });

  it('rejects an address that is neither invited nor active', async () => {
    await expect(linkIdentity(server, name, generateEmail())).rejects.toMatchObject({ status: 403 });
  });

  it('lets an invitee accept the invitation', async () => {
    const invitee = await inviteMember(admin);
    const { api } = await linkIdentity(server, name, invitee.email);

    expect(await api.acceptInvitation({ memberId: invitee.id, displayName: 'Ben' })).toMatchObject({
      status: 'active',
    });
  });

  it('issues no session to a removed member', async () => {
    const member = await addMember(server, admin);
    await linkIdentity(server, name, member.email);
    await admin.api.removeMember({ memberId: member.id });

    expect(await runSignOn(server, name, member.email)).toMatchObject({ status: 'link_required' });
  });
});
