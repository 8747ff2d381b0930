import { randomUUID } from 'node:crypto';

import { endpoints } from '@paraph/api-schema';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

import { routes } from '#features';

const server = await startTestServer();

function postJson(path: string, body: string) {
  return fetch(server.baseUrl + path, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body });
}

describe('HTTP app', () => {
  it('has a route for every endpoint of the API client', () => {
    const routedEndpoints = routes.map((route) => route.endpoint);

    const missingEntries = Object.entries(endpoints).filter(([, endpoint]) => !routedEndpoints.includes(endpoint));

    expect(missingEntries.map(([name]) => name)).toEqual([]);
  });

  it('reports its health', async () => {
    const response = await fetch(`${server.baseUrl}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
  });

  it('describes path parameters in /openapi.json', async () => {
    const response = await fetch(`${server.baseUrl}/openapi.json`);

    const { paths } = await response.json();
    expect(paths['/members/{memberId}'].patch.parameters).toMatchObject([{ name: 'memberId', in: 'path' }]);
  });

  it('returns 401 without a token', async () => {
    expect((await fetch(`${server.baseUrl}/members`)).status).toBe(401);
  });

  it('returns an error body for an unknown path', async () => {
    const response = await fetch(`${server.baseUrl}/unknown`);

    expect(await response.json()).toMatchObject({ error: { code: 'not_found' } });
  });

  it('returns 400 for malformed JSON', async () => {
    expect((await postJson('/auth/code', '{"email":')).status).toBe(400);
  });

  it('returns 413 for a body above 256 KB', async () => {
    expect((await postJson('/auth/code', JSON.stringify({ email: 'a'.repeat(256 * 1024) }))).status).toBe(413);
  });

  it('serves a page that links to a screen of the app', async () => {
    const workspaceId = randomUUID();

    const response = await fetch(`${server.baseUrl}/open/${workspaceId}?path=/chats`);

    expect(await response.text()).toContain(`href="paraph://open/${workspaceId}?path&#x3D;%2Fchats"`);
  });
});
