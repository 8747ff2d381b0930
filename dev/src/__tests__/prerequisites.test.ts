import { createServer } from 'node:net';

import { expect, it, onTestFinished } from 'vitest';

import { assertPortAvailable, findFreePort, startListener } from '../network';
import { runQuery } from '../postgres';

it('names a port that is in use', async () => {
  const listener = await startListener(createServer());
  onTestFinished(() => listener.close());

  await expect(assertPortAvailable(listener.port, 'api')).rejects.toThrow(
    `Port ${listener.port} (api) is already in use.`,
  );
});

it('says what to start or set when PostgreSQL does not answer', async () => {
  const databaseUrl = `postgres://paraph@127.0.0.1:${await findFreePort()}/paraph_dev`;

  await expect(runQuery(databaseUrl, 'SELECT')).rejects.toThrow('Start PostgreSQL 15 or later, or set DATABASE_URL');
});
