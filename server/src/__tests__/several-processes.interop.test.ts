import { addMember, createWorkspace, type MemberActor } from '@paraph/dev/api-actors';
import { createGroup, sendMessage } from '@paraph/dev/chat-actors';
import { startRedisServer } from '@paraph/dev/testing/redis';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket, type TestSocket } from '@paraph/dev/testing/test-socket';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

const POLL_OPTIONS = { timeout: 30_000 };

let redis = await startRedisServer();
afterAll(() => redis.stop('SIGKILL'));

const environment = { REDIS_URL: redis.url };
const firstServer = await startTestServer({ environment });
const { DATABASE_URL } = firstServer.services.configuration;
const secondServer = await startTestServer({ environment: { ...environment, DATABASE_URL } });

const sender = await createWorkspace(firstServer);
let remoteMember: MemberActor;
let group: { id: string };

beforeEach(async () => {
  remoteMember = await addMember(secondServer, sender);
  group = await createGroup(sender, [remoteMember]);
});

function getTexts(testSocket: TestSocket): string[] {
  return testSocket.getEvents('message:new').map(({ text }) => text);
}

/** Connects again after each disconnection, as the app does. */
async function connectPersistentSocket(member: MemberActor): Promise<TestSocket> {
  const testSocket = await connectSocket(member);
  testSocket.socket.on(
    'disconnect',
    (reason) => reason === 'io server disconnect' && setTimeout(() => testSocket.socket.connect()),
  );
  return testSocket;
}

describe('a member on another server', () => {
  it('receives messages once and in order', async () => {
    const remoteSocket = await connectSocket(remoteMember);
    const texts = Array.from({ length: 100 }, (_, index) => `Message ${index}`);

    for (const text of texts) await sendMessage(sender, group, text);

    await expect.poll(() => getTexts(remoteSocket), POLL_OPTIONS).toEqual(texts);
  });

  it('receives one gapless sequence when both servers write at once', async () => {
    const remoteSocket = await connectSocket(remoteMember);
    const sequenceNumbers = Array.from({ length: 100 }, (_, index) => index + 1);

    await Promise.all(sequenceNumbers.map((number) => sendMessage(number % 2 ? sender : remoteMember, group)));

    const getSortedNumbers = () =>
      remoteSocket
        .getEvents('message:new')
        .map(({ sequenceNumber }) => sequenceNumber)
        .sort((first, second) => first - second);
    await expect.poll(getSortedNumbers, POLL_OPTIONS).toEqual(sequenceNumbers);
  });

  it('is disconnected on removal', async () => {
    const { socket } = await connectSocket(remoteMember);

    await sender.api.removeMember({ memberId: remoteMember.id });

    await expect.poll(() => socket.connected, POLL_OPTIONS).toBe(false);
  });
});

it('delivers locally while Redis is frozen', async () => {
  const localSocket = await connectSocket(sender);
  process.kill(redis.pid, 'SIGSTOP');
  onTestFinished(() => void process.kill(redis.pid, 'SIGCONT'));

  await sendMessage(sender, group, 'Local');

  await expect.poll(() => getTexts(localSocket), POLL_OPTIONS).toEqual(['Local']);
});

describe('after Redis is killed', () => {
  beforeEach(() => redis.stop('SIGKILL'));

  async function restartRedis(): Promise<void> {
    redis = await startRedisServer(redis.port);
  }

  it('a member on the same server still receives messages', async () => {
    const localSocket = await connectSocket(sender);

    await sendMessage(sender, group, 'Local');

    await expect.poll(() => getTexts(localSocket), POLL_OPTIONS).toEqual(['Local']);
  });

  it('a restart disconnects a member who missed a message, and catch-up returns it', async () => {
    const { socket } = await connectSocket(remoteMember);
    await sendMessage(sender, group, 'Missed');

    await restartRedis();

    await expect.poll(() => socket.connected, POLL_OPTIONS).toBe(false);
    const { messages } = await remoteMember.api.listChanges({ conversationId: group.id, afterRevision: 0 });
    expect(messages.map(({ text }) => text)).toEqual(['Missed']);
  });

  it('a member who is removed meanwhile receives nothing', async () => {
    const remoteSocket = await connectSocket(remoteMember);
    await sender.api.removeMember({ memberId: remoteMember.id });

    await restartRedis();
    await sendMessage(sender, group, 'Confidential');

    await expect.poll(() => remoteSocket.socket.connected, POLL_OPTIONS).toBe(false);
    expect(getTexts(remoteSocket)).toEqual([]);
  });

  it('a restart restores delivery between the servers', async () => {
    const remoteSocket = await connectPersistentSocket(remoteMember);

    await restartRedis();

    await vi.waitFor(async () => {
      await sendMessage(sender, group, 'Restored');
      expect(getTexts(remoteSocket)).toContain('Restored');
    }, POLL_OPTIONS);
  });
});
