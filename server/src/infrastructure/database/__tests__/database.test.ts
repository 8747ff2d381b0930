import { startTestServer } from '@paraph/dev/testing/test-server';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

import { prepareStatement } from '../prepared-statement';

const { database } = (await startTestServer()).services;

describe('runTransaction', () => {
  it('rejects when work has caught the error of a failed statement', async () => {
    const result = database.runTransaction((transaction) => transaction.queryRows(sql`SELECT 1 / 0`).catch(() => []));

    await expect(result).rejects.toThrow('COMMIT of an aborted transaction returned command ROLLBACK');
  });
});

describe('prepareStatement', () => {
  const selectDouble = (value: number) => prepareStatement(sql`SELECT ${value}::integer * 2`);

  it('binds the values of each call', async () => {
    const results = await database.runTransaction(async (transaction) => [
      await transaction.queryColumn(selectDouble(1)),
      await transaction.queryColumn(selectDouble(2)),
    ]);

    expect(results).toEqual([[2], [4]]);
  });

  it('prepares a text once on a connection', async () => {
    const statements = await database.runTransaction(async (transaction) => {
      await transaction.queryColumn(selectDouble(1));
      await transaction.queryColumn(selectDouble(2));
      return transaction.queryColumn(sql`SELECT statement FROM pg_prepared_statements`);
    });

    expect(statements).toEqual(['SELECT $1::integer * 2']);
  });
});
