import { MAX_INVITATIONS_PER_REQUEST, MAX_MESSAGES_PER_MINUTE } from '@paraph/api-schema';
import { addMember, createWorkspace, inviteMember, uploadFile } from '@paraph/dev/api-actors';
import { buildMessageInput, createGroup, sendMessage } from '@paraph/dev/chat-actors';
import { createDraft } from '@paraph/dev/document-actors';
import { createCounterparty } from '@paraph/dev/signing-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import sql from 'sql-template-tag';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { MINUTE_MS } from '#infrastructure/clock';
import { createPool } from '#infrastructure/database/pool';
import { createRateLimiter } from '#infrastructure/rate-limiter';

const server = await startTestServer();

// A batched limit reads this clock. It stands still, in another window for each test, so that no test outlasts its window.
let currentTimeMs = server.clock.getCurrentTime().getTime();
beforeEach(() => {
  currentTimeMs += MINUTE_MS;
  vi.spyOn(server.clock, 'getCurrentTime').mockImplementation(() => new Date(currentTimeMs));
});

function repeatCall(count: number, runCall: () => Promise<unknown>) {
  return Promise.allSettled(Array.from({ length: count }, runCall));
}

async function exhaustMessageLimit() {
  const author = await createWorkspace(server);
  const colleague = await addMember(server, author);
  const group = await createGroup(author, [colleague]);
  const { socket } = await connectSocket(author);
  await repeatCall(MAX_MESSAGES_PER_MINUTE, () => socket.emitWithAck('message:send', buildMessageInput(group)));
  return { author, colleague, group };
}

describe('messages', () => {
  it('share one limit between the socket and HTTP', async () => {
    const { author, group } = await exhaustMessageLimit();

    await expect(sendMessage(author, group)).rejects.toMatchObject({ status: 429 });
  });

  it('are limited per member', async () => {
    const { colleague, group } = await exhaustMessageLimit();

    expect(await sendMessage(colleague, group)).toMatchObject({ sequenceNumber: 601 });
  });
});

it('limits uploads to 600 in 10 minutes', async () => {
  const member = await createWorkspace(server);
  await server.services.rateLimiter.consumeAttempt(
    { name: 'uploads', maxAttempts: 600, windowMinutes: 10 },
    member.id,
    600,
  );

  await expect(uploadFile(member, 'Scan.pdf', new Uint8Array(1))).rejects.toMatchObject({ status: 429 });
});

it('limits invitations to 2,500 addresses an hour', async () => {
  const admin = await createWorkspace(server);
  const emails = Array.from({ length: MAX_INVITATIONS_PER_REQUEST }, () => admin.email);
  await repeatCall(5, () => admin.api.inviteMembers({ emails, role: 'employee' }));

  await expect(inviteMember(admin)).rejects.toMatchObject({ status: 429 });
});

it('limits the resends of an invitation to 5 an hour', async () => {
  const admin = await createWorkspace(server);
  const { id: memberId } = await inviteMember(admin);
  await repeatCall(5, () => admin.api.resendInvitation({ memberId }));

  await expect(admin.api.resendInvitation({ memberId })).rejects.toMatchObject({ status: 429 });
});

it('limits signing e-mails to 500 recipients an hour', async () => {
  const owner = await createWorkspace(server);
  const draft = await createDraft(owner);
  const input = {
    documentId: draft.id,
    // A request for another version is counted and then rejected, so the test sends no e-mail.
    versionNumber: draft.currentVersion + 1,
    signers: Array.from({ length: 20 }, () => createCounterparty()),
  };
  await repeatCall(25, () => owner.api.requestSignatures(input));

  await expect(owner.api.requestSignatures(input)).rejects.toMatchObject({ status: 429 });
});

describe('after 1,200 requests for public pages in a minute', () => {
  const fetchPath = (path: string) => fetch(server.baseUrl + path, { method: 'HEAD' });

  beforeEach(async () => {
    const limit = { name: 'public-requests-per-ip-address', maxAttempts: 1200, windowMinutes: 1 };
    for (let index = 1; index < 1200; index++) server.services.rateLimiter.consumeBatchedAttempt(limit, '127.0.0.1');
    expect((await fetchPath('/verify')).status).toBe(200);
  });

  it('returns 429 with Retry-After for a page', async () => {
    const { status, headers } = await fetchPath('/verify');

    expect([status, headers.has('Retry-After')]).toEqual([429, true]);
  });

  it('still answers the health check', async () => {
    expect((await fetchPath('/health')).status).toBe(200);
  });
});

describe('a second process', () => {
  const { configuration, database, logger, rateLimiter } = server.services;
  const pool = createPool(configuration.DATABASE_URL, logger);
  afterAll(() => pool.end());
  const secondLimiter = createRateLimiter(pool, server.services);
  // consumeAttempt reads the system clock, so the window is longer than any test.
  const limit = { name: 'test', maxAttempts: 2, windowMinutes: 60 };

  it('counts the attempts of the first', async () => {
    await rateLimiter.consumeAttempt(limit, 'subject', 2);

    await expect(secondLimiter.consumeAttempt(limit, 'subject')).rejects.toMatchObject({ status: 429 });
  });

  it('counts all addresses of an IPv6 /64 network together', async () => {
    await rateLimiter.consumeAttempt(limit, '2001:db8::1', 2);

    await expect(secondLimiter.consumeAttempt(limit, '2001:db8::2')).rejects.toMatchObject({ status: 429 });
  });

  it('learns of the batched attempts of the first', async () => {
    // Polling alone stays far below maxAttempts.
    const batchedLimit = { name: 'batched', maxAttempts: 10_000, windowMinutes: 1 };
    for (let index = 0; index < 10_000; index++) rateLimiter.consumeBatchedAttempt(batchedLimit, 'subject');

    await vi.waitFor(
      () => expect(() => secondLimiter.consumeBatchedAttempt(batchedLimit, 'subject')).toThrow('Too many attempts'),
      50_000,
    );
  });

  it('stores 100 batched attempts with one statement', async () => {
    const runQuery = vi.spyOn(pool, 'query');
    const newLimiter = createRateLimiter(pool, server.services);

    for (let index = 0; index < 100; index++)
      newLimiter.consumeBatchedAttempt({ ...limit, name: 'stored' }, `subject-${index}`);

    await expect
      .poll(() => database.queryColumn(sql`SELECT count(*) FROM rate_limits WHERE key LIKE 'stored:%'`))
      .toEqual([100]);
    expect(runQuery.mock.calls.filter((call) => JSON.stringify(call).includes('stored:'))).toHaveLength(1);
  });

  it('counts batched attempts anew in the next window', () => {
    const consumeAttempt = () => secondLimiter.consumeBatchedAttempt(limit, 'next-window');
    consumeAttempt();
    consumeAttempt();

    currentTimeMs += limit.windowMinutes * MINUTE_MS;

    expect(consumeAttempt).not.toThrow();
  });
});
