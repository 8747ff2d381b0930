import { readFileSync } from 'node:fs';

import type { ApiConnection } from '@paraph/api-schema';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

import { routes, socketHandlers } from '#features';

import { createFixture } from './support/fixture';
import { canChangeState, findEndpoint, runOperation } from './support/operations';
import { buildValidInputs } from './support/valid-inputs';

const CALLER_NAMES = [
  'anonymous',
  'outsider',
  'removed',
  'invited',
  'partner',
  'employee',
  'manager',
  'admin',
  'owner',
] as const;

const server = await startTestServer();
const fixture = await createFixture(server);
const validInputs = buildValidInputs(fixture);
const matrix = readMatrix();

/** Maps each row name to the expected cell of each caller. */
function readMatrix(): Map<string, object> {
  const lines = readFileSync(new URL('permission-matrix.md', import.meta.url), 'utf8').split('\n');
  const rows = lines.filter((line) => line.startsWith('| `')).map((line) => line.split(/[ `]*\|[ `]*/).slice(1));
  return new Map(
    rows.map(([rowName = '', ...cells]) => [
      rowName,
      Object.fromEntries(CALLER_NAMES.map((name, index) => [name, cells[index]])),
    ]),
  );
}

async function getCell(connection: ApiConnection, rowName: string, input: object): Promise<string> {
  const reply = await runOperation(connection, rowName, input);
  if (canChangeState(rowName, reply)) await fixture.restoreDatabase();
  return reply.status + (fixture.privateDataPattern.test(JSON.stringify(reply)) ? '+' : '');
}

describe('coverage', () => {
  it('has a row for every route', () => {
    const coveredEndpoints = [...matrix.keys()].map(findEndpoint);

    const uncoveredRoutes = routes.filter(({ endpoint }) => !coveredEndpoints.includes(endpoint));

    expect(uncoveredRoutes.map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`)).toEqual([]);
  });

  it('has a row for every socket event', () => {
    expect(socketHandlers.filter(({ eventName }) => !matrix.has(eventName))).toEqual([]);
  });

  it('has a request for every row', () => {
    expect([...matrix.keys()].filter((rowName) => !validInputs.has(rowName))).toEqual([]);
  });
});

it.each([...validInputs])('%s', async (rowName, input) => {
  const cells: Record<string, string> = {};
  for (const name of CALLER_NAMES) {
    const connection = name === 'anonymous' ? { baseUrl: server.baseUrl } : fixture.members[name].connection;
    cells[name] = await getCell(connection, rowName, input);
  }

  expect(cells).toEqual(matrix.get(rowName));
});

it('returns 403 from every workspace operation to an outsider who selects this workspace', async () => {
  const { outsider, owner } = fixture.members;
  const connection = { ...outsider.connection, workspaceId: owner.workspaceId };
  const rows = [...validInputs].filter(
    ([rowName]) => !['public', 'user'].includes(findEndpoint(rowName)?.access ?? ''),
  );

  const cells = await Promise.all(rows.map(([rowName, input]) => getCell(connection, rowName, input)));

  expect(new Set(cells)).toEqual(new Set(['403']));
});
