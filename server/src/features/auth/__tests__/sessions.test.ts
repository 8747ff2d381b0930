import { createWorkspace, enterWorkspace, signInUser, type UserActor } from '@paraph/dev/api-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { DAY_MS, MINUTE_MS } from '#infrastructure/clock';

vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
// The next test file of this worker shares the global timers.
afterAll(() => vi.useRealTimers());
const server = await startTestServer();

async function getSessionId(user: UserActor): Promise<string> {
  const { items } = await user.api.listSessions({ limit: 1 });
  return items[0]?.id ?? '';
}

describe('GET /sessions', () => {
  it('lists the calling device, then the newest first', async () => {
    const user = await signInUser(server, undefined, 'Pixel 9');
    await signInUser(server, user.email, 'iPad Air');
    await signInUser(server, user.email, 'iPhone 16');

    const firstPage = await user.api.listSessions({ limit: 2 });
    const secondPage = await user.api.listSessions({ cursor: firstPage.nextCursor ?? '' });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { deviceName: 'Pixel 9', isCurrent: true },
      { deviceName: 'iPhone 16', isCurrent: false },
      { deviceName: 'iPad Air', isCurrent: false },
    ]);
  });

  it('omits an expired session', async () => {
    const { email } = await signInUser(server);
    server.clock.advanceTime(91 * DAY_MS);
    const user = await signInUser(server, email);

    expect((await user.api.listSessions({})).items).toHaveLength(1);
  });
});

describe('revoking', () => {
  it('ends the HTTP and socket access of that session', async () => {
    const revokedDevice = await createWorkspace(server);
    const currentDevice = await signInUser(server, revokedDevice.email);
    const { socket } = await connectSocket(revokedDevice);

    await currentDevice.api.revokeSession({ sessionId: await getSessionId(revokedDevice) });

    await expect(revokedDevice.api.getAccount({})).rejects.toMatchObject({ status: 401 });
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('keeps only the calling session when the others are revoked', async () => {
    const user = await signInUser(server);
    await signInUser(server, user.email);

    await user.api.revokeOtherSessions({});

    expect((await user.api.listSessions({})).items).toMatchObject([{ isCurrent: true }]);
  });
});

describe('expiry', () => {
  it('returns 401 after 90 days without use', async () => {
    const user = await signInUser(server);

    server.clock.advanceTime(90 * DAY_MS);

    await expect(user.api.getAccount({})).rejects.toMatchObject({ status: 401 });
  });

  it('restarts the 90 days on use', async () => {
    const user = await signInUser(server);
    server.clock.advanceTime(89 * DAY_MS);
    await user.api.getAccount({});

    server.clock.advanceTime(89 * DAY_MS);

    await expect(user.api.getAccount({})).resolves.toMatchObject({ email: user.email });
  });

  it('closes only the sockets of expired sessions', async () => {
    const admin = await createWorkspace(server);
    const expiredConnection = await connectSocket(admin);
    server.clock.advanceTime(90 * DAY_MS);
    const validConnection = await connectSocket(
      await enterWorkspace(await signInUser(server, admin.email), admin.workspaceId),
    );

    vi.advanceTimersByTime(MINUTE_MS);

    await expect
      .poll(() => [expiredConnection.socket.connected, validConnection.socket.connected])
      .toEqual([false, true]);
  });
});
