import { signInUser } from '@paraph/dev/api-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const defaultServer = await startTestServer({ environment: { WORKSPACE_CREATOR_EMAILS: '' } });
const restrictedServer = await startTestServer({
  environment: { WORKSPACE_CREATOR_EMAILS: 'Owner@one.example, two.example' },
});

const WORKSPACE_INPUT = { name: 'Fjord Trading', country: 'NO' } as const;

describe('POST /workspaces', () => {
  it('makes the caller the admin of the new workspace', async () => {
    const user = await signInUser(server, 'mira.kovac@paraph.example');

    await user.api.createWorkspace(WORKSPACE_INPUT);

    const { memberships } = await user.api.getAccount({});
    expect(memberships).toMatchObject([
      { workspace: WORKSPACE_INPUT, member: { displayName: 'Mira Kovac', role: 'admin', status: 'active' } },
    ]);
  });

  it('returns the stored workspace for a repeated idempotencyKey', async () => {
    const user = await signInUser(server);
    const workspace = await user.api.createWorkspace({ ...WORKSPACE_INPUT, idempotencyKey: 'key-1' });

    expect(await user.api.createWorkspace({ ...WORKSPACE_INPUT, idempotencyKey: 'key-1' })).toEqual(workspace);
  });

  it('returns a field error for each invalid field', async () => {
    const user = await signInUser(server);

    await expect(user.api.createWorkspace({ name: '  ', country: 'XX' })).rejects.toMatchObject({
      fieldErrors: { name: 'Enter your company’s name.', country: 'Choose a country.' },
    });
  });

  it('creates only the first workspace when WORKSPACE_CREATOR_EMAILS is unset', async () => {
    const users = [await signInUser(defaultServer), await signInUser(defaultServer)];

    const results = await Promise.allSettled(users.map((user) => user.api.createWorkspace(WORKSPACE_INPUT)));

    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it.each(['owner@one.example', 'anyone@two.example'])('admits %s by WORKSPACE_CREATOR_EMAILS', async (email) => {
    const user = await signInUser(restrictedServer, email);

    expect(await user.api.createWorkspace(WORKSPACE_INPUT)).toMatchObject(WORKSPACE_INPUT);
  });

  it.each(['other@one.example', 'anyone@not-two.example'])('returns 403 to %s, who is not listed', async (email) => {
    const user = await signInUser(restrictedServer, email);

    await expect(user.api.createWorkspace(WORKSPACE_INPUT)).rejects.toMatchObject({ status: 403 });
  });
});
