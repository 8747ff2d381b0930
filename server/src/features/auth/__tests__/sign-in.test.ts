import { createApiClient } from '@paraph/api-schema';
import { createWorkspace, generateEmail, signInUser } from '@paraph/dev/api-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import sql from 'sql-template-tag';
import { describe, expect, it, vi } from 'vitest';

import { MINUTE_MS } from '#infrastructure/clock';

const server = await startTestServer();
const api = createApiClient({ baseUrl: server.baseUrl });

async function requestCode(email = generateEmail()) {
  await api.requestSignInCode({ email });
  const code = server.getSignInCode(email);
  return { email, code, incorrectCode: code === '000000' ? '111111' : '000000' };
}

async function submitIncorrectCodes(email: string, code: string, attemptCount: number) {
  await Promise.allSettled(Array.from({ length: attemptCount }, () => api.verifySignInCode({ email, code })));
}

describe('POST /auth/code', () => {
  it('responds the same for a known and an unknown address', async () => {
    const knownUser = await signInUser(server);

    expect(await api.requestSignInCode({ email: knownUser.email })).toEqual({});
    expect(await api.requestSignInCode({ email: generateEmail() })).toEqual({});
  });

  it('stores only a hash of the code', async () => {
    const { email, code } = await requestCode();

    const [codeHash] = await server.services.database.queryColumn<Buffer>(
      sql`SELECT code_hash FROM sign_in_codes WHERE email = ${email}`,
    );

    expect(codeHash).toHaveLength(32);
    expect(codeHash.includes(code)).toBe(false);
  });

  it('returns 400 with a field error for a malformed address', async () => {
    await expect(api.requestSignInCode({ email: 'dana@' })).rejects.toMatchObject({
      status: 400,
      fieldErrors: { email: 'Enter an e-mail address like name@company.com.' },
    });
  });

  it('returns 503 when SMTP fails', async () => {
    vi.spyOn(server.services.mailer, 'sendEmail').mockRejectedValueOnce(new Error('connect ECONNREFUSED'));

    await expect(api.requestSignInCode({ email: generateEmail() })).rejects.toMatchObject({ status: 503 });
  });

  it('returns 429 for the 11th code to one address', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 10 }, () => api.requestSignInCode({ email })));

    await expect(api.requestSignInCode({ email })).rejects.toMatchObject({ status: 429 });
  });
});

describe('POST /auth/verify', () => {
  it('returns a token that identifies the user', async () => {
    const { email, code } = await requestCode();

    const { token } = await api.verifySignInCode({ email, code });

    expect(await createApiClient({ baseUrl: server.baseUrl, token }).getAccount({})).toMatchObject({ email });
  });

  it('ignores the case of email and the spaces around it', async () => {
    const { email, code } = await requestCode();

    expect(await api.verifySignInCode({ email: ` ${email.toUpperCase()} `, code })).toHaveProperty('token');
  });

  it('accepts a pasted code with spaces', async () => {
    const { email, code } = await requestCode();

    const pastedCode = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;

    expect(await api.verifySignInCode({ email, code: pastedCode })).toHaveProperty('token');
  });

  it('rejects an incorrect code', async () => {
    const { email, incorrectCode } = await requestCode();

    await expect(api.verifySignInCode({ email, code: incorrectCode })).rejects.toThrow('That code is not right.');
  });

  it('accepts a code after 9 minutes', async () => {
    const { email, code } = await requestCode();
    server.clock.advanceTime(9 * MINUTE_MS);

    expect(await api.verifySignInCode({ email, code })).toHaveProperty('token');
  });

  it('rejects a code after 10 minutes', async () => {
    const { email, code } = await requestCode();
    server.clock.advanceTime(10 * MINUTE_MS);

    await expect(api.verifySignInCode({ email, code })).rejects.toThrow('That code has expired.');
  });

  it('rejects a code that was already used', async () => {
    const { email, code } = await requestCode();
    await api.verifySignInCode({ email, code });

    await expect(api.verifySignInCode({ email, code })).rejects.toMatchObject({ status: 400 });
  });

  it('rejects a code once a newer one was sent', async () => {
    const { email, code } = await requestCode();
    await requestCode(email);

    await expect(api.verifySignInCode({ email, code })).rejects.toMatchObject({ status: 400 });
  });

  it('accepts the correct code after 4 failures', async () => {
    const { email, code, incorrectCode } = await requestCode();
    await submitIncorrectCodes(email, incorrectCode, 4);

    expect(await api.verifySignInCode({ email, code })).toHaveProperty('token');
  });

  it('voids the code after 5 failures', async () => {
    const { email, code, incorrectCode } = await requestCode();
    await submitIncorrectCodes(email, incorrectCode, 5);

    await expect(api.verifySignInCode({ email, code })).rejects.toThrow('Too many wrong codes.');
  });

  it('returns 429 after 15 failures for one address, even with a new code', async () => {
    const { email, incorrectCode } = await requestCode();
    await submitIncorrectCodes(email, incorrectCode, 15);
    const { code } = await requestCode(email);

    await expect(api.verifySignInCode({ email, code })).rejects.toMatchObject({ status: 429 });
  });
});

describe('DELETE /auth/session', () => {
  it('revokes the token', async () => {
    const user = await signInUser(server);

    await user.api.signOut({});

    await expect(user.api.getAccount({})).rejects.toMatchObject({ status: 401 });
  });

  it('keeps the other sessions of the user', async () => {
    const firstDevice = await signInUser(server);
    const secondDevice = await signInUser(server, firstDevice.email);

    await firstDevice.api.signOut({});

    expect(await secondDevice.api.getAccount({})).toMatchObject({ email: firstDevice.email });
  });

  it('closes the sockets of the session', async () => {
    const admin = await createWorkspace(server);
    const { socket } = await connectSocket(admin);

    await admin.api.signOut({});

    await expect.poll(() => socket.connected).toBe(false);
  });
});
