import { startTestServer } from '@paraph/dev/testing/test-server';
import sql from 'sql-template-tag';
import { describe, expect, it, vi } from 'vitest';

import type { Transaction } from '../database';
import { prepareStatement } from '../prepared-statement';

const { database } = (await startTestServer()).services;

function raiseDeadlock(transaction: Transaction): Promise<unknown> {
  return transaction.executeStatement(sql`DO 'BEGIN RAISE deadlock_detected; END'`);
}

describe('runTransaction', () => {
  it('runs work again after a deadlock', async () => {
    const work = vi.fn<typeof raiseDeadlock>().mockImplementationOnce(raiseDeadlock).mockResolvedValue('committed');

    expect(await database.runTransaction(work)).toBe('committed');
  });

  it('rejects when every attempt ends in a deadlock', async () => {
    await expect(database.runTransaction(raiseDeadlock)).rejects.toMatchObject({ code: '40P01' });
  });

  it('does not run work again after another error', async () => {
    const work = vi.fn((transaction: Transaction) => transaction.executeStatement(sql`SELECT 1 / 0`));

    await Promise.allSettled([database.runTransaction(work)]);

    expect(work).toHaveBeenCalledTimes(1);
  });

  it('rejects when work has caught the error of a failed statement', async () => {
    const result = database.runTransaction((transaction) => transaction.queryRows(sql`SELECT 1 / 0`).catch(() => []));

    await expect(result).rejects.toThrow('COMMIT of an aborted transaction returned command ROLLBACK');
  });
});

describe('sendStatement', () => {
  it('runs before the next statement', async () => {
    const values = await database.runTransaction((transaction) => {
      transaction.sendStatement(sql`SET LOCAL application_name = 'sent'`);
      return transaction.queryColumn(sql`SHOW application_name`);
    });

    expect(values).toEqual(['sent']);
  });

  it('rejects the transaction with its own error when a later statement fails too', async () => {
    const result = database.runTransaction((transaction) => {
      transaction.sendStatement(sql`SELECT 1 / 0`);
      return transaction.queryRows(sql`SELECT 1`);
    });

    await expect(result).rejects.toThrow('division by zero');
  });

  it('runs no commit callback when it fails', async () => {
    const callback = vi.fn();

    await Promise.allSettled([
      database.runTransaction(async (transaction) => {
        transaction.sendStatement(sql`SELECT 1 / 0`);
        transaction.onCommit(callback);
      }),
    ]);

    expect(callback).not.toHaveBeenCalled();
  });

  it('leaves a prepared statement usable that was first sent after its failure', async () => {
    const statement = prepareStatement(sql`SELECT 'usable'`);

    await Promise.allSettled([
      database.runTransaction((transaction) => {
        transaction.sendStatement(sql`SELECT 1 / 0`);
        return transaction.queryColumn(statement);
      }),
    ]);

    expect(await database.queryColumn(statement)).toEqual(['usable']);
  });
});

describe('runPipeline', () => {
  it('runs the statements in the order in which they were started', async () => {
    const [, values] = await database.runPipeline((connection) =>
      Promise.all([
        connection.executeStatement(sql`SET paraph.step = 'first'`),
        connection.queryColumn(sql`SHOW paraph.step`),
      ]),
    );

    expect(values).toEqual(['first']);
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
      return transaction.queryColumn(sql`SELECT statement FROM pg_prepared_statements WHERE statement LIKE '%* 2'`);
    });

    expect(statements).toEqual(['SELECT $1::integer * 2']);
  });
});
