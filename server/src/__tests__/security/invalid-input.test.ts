import {
  buildHttpRequest,
  type Endpoint,
  endpoints,
  errorBodySchema,
  getPathParameterNames,
  MAX_PAYLOAD_BYTES,
} from '@paraph/api-schema';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createFixture } from './support/fixture';
import { generateInputs } from './support/generate-inputs';
import {
  canChangeState,
  emitEvent,
  HTTP_OPERATIONS,
  type Reply,
  runOperation,
  sendRequest,
  SOCKET_OPERATIONS,
} from './support/operations';
import { buildValidInputs, getEntitledMember } from './support/valid-inputs';

const NESTED_ARRAYS = '['.repeat(100_000) + ']'.repeat(100_000);

const server = await startTestServer();
const fixture = await createFixture(server);
const validInputs = buildValidInputs(fixture);
const { owner } = fixture.members;

// A 429 would hide what the use case does with the input.
beforeEach(() => {
  vi.spyOn(server.services.rateLimiter, 'consumeAttempt').mockResolvedValue();
  vi.spyOn(server.services.rateLimiter, 'consumeBatchedAttempt').mockReturnValue();
});

/** A path or query string carries only well-formed text. */
function encodeUrlFields({ method, path }: Endpoint, input: unknown): object {
  const fields = Object.entries(input as object).map(([name, value]: [string, unknown]) => {
    const isInUrl = getPathParameterNames(path).includes(name) || (method === 'GET' && value !== undefined);
    const text = typeof value === 'string' ? value : String(JSON.stringify(value));
    return [name, isInUrl ? Buffer.from(text).toString() : value];
  });
  return Object.fromEntries(fields);
}

/** Input that the schema rejects needs a 4xx with a message. An extreme value that it accepts may also succeed. */
function isAcceptable({ status, body }: Reply, matchesSchema: boolean): boolean {
  if (status >= 500) return false;
  return matchesSchema || (status >= 400 && errorBodySchema.safeParse(JSON.parse(body)).success);
}

describe('input generated from the schema', () => {
  const endpointsWithInput = Object.entries<Endpoint>(HTTP_OPERATIONS).filter(
    ([, { input }]) => Object.keys(input.shape).length > 0,
  );

  it.each(endpointsWithInput)('%s', async (name, endpoint) => {
    const { connection } = getEntitledMember(fixture, name);
    const failures: string[] = [];

    for (const { value, description } of generateInputs(endpoint.input, validInputs.get(name) ?? {})) {
      const input = encodeUrlFields(endpoint, value);
      const reply = await runOperation(connection, name, input);
      const matchesSchema = endpoint.input.safeParse(input).success;
      if (!isAcceptable(reply, matchesSchema)) failures.push(`${reply.status} for ${description}`);
      if (matchesSchema && canChangeState(name, reply)) await fixture.restoreDatabase();
    }

    expect(failures).toEqual([]);
  });

  it.each(Object.entries(SOCKET_OPERATIONS))('socket event %s', async (eventName, { input: inputSchema }) => {
    const { socket } = await connectSocket(owner);
    const failures: string[] = [];

    for (const { value, description } of generateInputs(inputSchema, validInputs.get(eventName) ?? {})) {
      const reply = await emitEvent(socket, eventName, value);
      if (!isAcceptable(reply, inputSchema.safeParse(value).success))
        failures.push(`${reply.status} for ${description}`);
      if (canChangeState(eventName, reply)) await fixture.restoreDatabase();
    }

    expect(failures).toEqual([]);
  });
});

describe('a malformed request', () => {
  const request = buildHttpRequest(owner.connection, endpoints.updateProfile, { displayName: 'Mira' });

  it.each([
    { name: 'truncated JSON', body: '{"displayName":', expectedStatus: 400 },
    { name: 'null', body: 'null', expectedStatus: 400 },
    { name: 'an array', body: '[]', expectedStatus: 400 },
    { name: 'a field under __proto__', body: '{"__proto__":{"displayName":"Mira"}}', expectedStatus: 400 },
    { name: '100,000 nested arrays', body: `{"displayName":${NESTED_ARRAYS}}`, expectedStatus: 400 },
    { name: 'more than MAX_PAYLOAD_BYTES', body: ' '.repeat(MAX_PAYLOAD_BYTES + 1), expectedStatus: 413 },
  ])('gets $expectedStatus for $name as its body', async ({ body, expectedStatus }) => {
    expect((await sendRequest(request, body)).status).toBe(expectedStatus);
  });

  it.each([
    ['Content-Type', 'application/json; charset=ebcdic'],
    ['Content-Type', 'text/plain'],
    ['Content-Encoding', 'gzip'],
    ['X-Workspace-Id', "' OR true --"],
  ])('gets 400 for the header %s: %s', async (name, value) => {
    const reply = await sendRequest({ ...request, headers: { ...request.headers, [name]: value } }, request.body);

    expect(reply.status).toBe(400);
  });

  it.each(['/messages/%ED%A0%80', '/members?limit=1&limit=2', '/search?query[a]=b', '/sign/%'])(
    'gets 400 for %s',
    async (path) => {
      expect((await sendRequest({ ...request, method: 'GET', url: server.baseUrl + path }, undefined)).status).toBe(
        400,
      );
    },
  );

  it.each(['/attachments', '/verify'])('gets 400 for a truncated multipart body at %s', async (path) => {
    const headers = { ...request.headers, 'Content-Type': 'multipart/form-data; boundary=b' };
    const body = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-';

    expect((await sendRequest({ method: 'POST', url: server.baseUrl + path, headers }, body)).status).toBe(400);
  });
});

describe('a malformed socket packet', () => {
  it.each([[undefined], [null], ['text'], [[]], [Buffer.from([0, 255])]])(
    'gets 400 for the payload %o',
    async (payload) => {
      const { socket } = await connectSocket(owner);

      expect((await emitEvent(socket, 'message:send', payload)).status).toBe(400);
    },
  );

  it.each(['error', '__proto__', 'unknown'])('leaves the socket usable after the event name %s', async (eventName) => {
    const { socket } = await connectSocket(owner);

    socket.emit(eventName as 'typing', { conversationId: fixture.privateChat.id });

    expect((await emitEvent(socket, 'read', validInputs.get('read'))).status).toBe(200);
  });

  it.each([
    { name: 'truncated JSON', frames: ['2["read",'] },
    { name: 'an object as its event name', frames: ['2[{"toString":1}]'] },
    { name: 'more than MAX_PAYLOAD_BYTES', frames: [`2["read","${'a'.repeat(MAX_PAYLOAD_BYTES)}"]`] },
    { name: 'a binary part under 100,000 nested arrays', frames: [`51-["read",${NESTED_ARRAYS}]`, Buffer.from([0])] },
  ])('closes the socket for $name', async ({ frames }) => {
    const { socket } = await connectSocket(owner);

    for (const frame of frames) socket.io.engine.send(frame);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it.each([{ token: ['a'] }, { workspaceId: { toString: 1 } }, { workspaceId: '\0' }])(
    'gets 400 for the handshake %j',
    async (credentials) => {
      const connection = { ...owner.connection, ...(credentials as object) };

      await expect(connectSocket({ connection })).rejects.toMatchObject({ status: 400 });
    },
  );
});
