import { createApiClient } from '@paraph/api-schema';
import { generateEmail, signInUser } from '@paraph/dev/api-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, it, vi } from 'vitest';

import { DAY_MS } from '#infrastructure/clock';

import { deleteExpiredRows } from '../delete-expired-rows';

const server = await startTestServer();
const { database } = server.services;
const api = createApiClient(server);

it('answers /health with 503 while the database is unreachable', async () => {
  vi.spyOn(database, 'executeStatement').mockRejectedValue(new Error('ECONNREFUSED'));

  await expect(api.getHealth({})).rejects.toMatchObject({ status: 503 });
});

describe.each(['sign_in_codes', 'sessions', 'rate_limits'])('the clean-up of %s', (tableName) => {
  async function hasRowsAfterCleanup(elapsedMs: number): Promise<boolean> {
    // rate-limiter-flexible writes the system's time into rate_limits.
    server.clock.setTime(new Date());
    await signInUser(server);
    await api.requestSignInCode({ email: generateEmail() });
    server.clock.advanceTime(elapsedMs);
    await deleteExpiredRows(server.services);
    return (await database.queryRows(sql`SELECT FROM ${raw(tableName)}`)).length > 0;
  }

  it('keeps current rows', async () => {
    expect(await hasRowsAfterCleanup(0)).toBe(true);
  });

  it('deletes expired rows', async () => {
    expect(await hasRowsAfterCleanup(400 * DAY_MS)).toBe(false);
  });
});
