import pg, { type Pool, type PoolClient } from 'pg';

import { columnTypes } from './column-types';
import type { Statement } from './prepared-statement';
import { createRows } from './rows';

const DEADLOCK_DETECTED = '40P01';
const MAX_DEADLOCK_RETRIES = 2;
const BEGIN: Statement = { text: 'BEGIN', values: [] };

/** Runs SQL. Column names arrive in camelCase: `display_name` becomes `displayName`. */
export interface Queryable {
  queryRows<TRow>(statement: Statement): Promise<TRow[]>;
  queryOptionalRow<TRow>(statement: Statement): Promise<TRow | undefined>;
  /** Throws when the statement returns no row. */
  queryRow<TRow>(statement: Statement): Promise<TRow>;
  /** Returns the first column of every row. */
  queryColumn<TValue>(statement: Statement): Promise<TValue[]>;
  /** Returns the number of affected rows. */
  executeStatement(statement: Statement): Promise<number>;
}

export interface Transaction extends Queryable {
  /** Sends `statement` without waiting for its result, which saves a round trip. Its error fails the transaction. */
  sendStatement(statement: Statement): void;
  /** Runs `callback` after COMMIT, and never after ROLLBACK. Socket events are emitted this way. */
  onCommit(callback: () => void): void;
}

export interface Database extends Queryable {
  /**
   * `work` must query only through its `transaction`: a second connection can deadlock an exhausted pool. It runs again
   * when PostgreSQL aborts it to end a deadlock, so its effects outside the database belong in `onCommit`.
   */
  runTransaction<TResult>(work: (transaction: Transaction) => Promise<TResult>): Promise<TResult>;
  /** Statements that `work` starts together share a round trip and run in order, each in a transaction of its own. */
  runPipeline<TResult>(work: (connection: Queryable) => Promise<TResult>): Promise<TResult>;
}

export function createDatabase(pool: Pool): Database {
  return {
    ...createQueryable(pool),
    runTransaction: (work) => retryOnDeadlock(() => runTransaction(pool, work)),
    async runPipeline(work) {
      const client = await pool.connect();
      return work(createQueryable(client)).finally(() => client.release());
    },
  };
}

/** Locks cannot always be ordered: a statement that updates several rows, such as notifications, picks its own order. */
async function retryOnDeadlock<TResult>(runAttempt: () => Promise<TResult>): Promise<TResult> {
  for (let retryCount = 0; retryCount < MAX_DEADLOCK_RETRIES; retryCount++) {
    try {
      return await runAttempt();
    } catch (error) {
      if (!(error instanceof pg.DatabaseError) || error.code !== DEADLOCK_DETECTED) throw error;
    }
  }
  return runAttempt();
}

async function runTransaction<TResult>(
  pool: Pool,
  work: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult> {
  const commitCallbacks: (() => void)[] = [];
  const client = await pool.connect();
  const queryable = createQueryable(client);
  let sentStatementError: unknown;
  const transaction: Transaction = {
    ...queryable,
    sendStatement(statement) {
      queryable.executeStatement(statement).catch((error: unknown) => (sentStatementError ??= error));
    },
    onCommit: (callback) => commitCallbacks.push(callback),
  };

  let result: TResult;
  try {
    transaction.sendStatement(BEGIN);
    result = await work(transaction);
    const { command } = await client.query('COMMIT');
    // PostgreSQL answers ROLLBACK, without an error, when `work` has caught the error of a failed statement.
    if (command !== 'COMMIT') throw new Error(`COMMIT of an aborted transaction returned command ${command}`);
  } catch (error) {
    await rollBackAndRelease(client);
    // Every statement after a failed one reports only that the transaction is aborted.
    throw sentStatementError ?? error;
  }
  client.release();
  for (const callback of commitCallbacks) callback();
  return result;
}

async function rollBackAndRelease(client: PoolClient): Promise<void> {
  try {
    await client.query('ROLLBACK');
    client.release();
  } catch {
    // ROLLBACK fails only on a broken connection, which release(true) destroys.
    client.release(true);
  }
}

function createQueryable(client: Pool | PoolClient): Queryable {
  const runQuery = ({ name, text, values }: Statement) =>
    client.query<unknown[]>({ name, text, values, rowMode: 'array', types: columnTypes });

  async function queryRows<TRow>(statement: Statement): Promise<TRow[]> {
    const { fields, rows } = await runQuery(statement);
    return createRows(fields, rows) as TRow[];
  }

  async function queryOptionalRow<TRow>(statement: Statement): Promise<TRow | undefined> {
    const [row] = await queryRows<TRow>(statement);
    return row;
  }

  async function queryRow<TRow>(statement: Statement): Promise<TRow> {
    const row = await queryOptionalRow<TRow>(statement);
    if (row === undefined) throw new Error(`queryRow received no row from: ${statement.text}`);
    return row;
  }

  async function queryColumn<TValue>(statement: Statement): Promise<TValue[]> {
    const { rows } = await runQuery(statement);
    return rows.map(([value]) => value as TValue);
  }

  async function executeStatement(statement: Statement): Promise<number> {
    const { rowCount } = await runQuery(statement);
    return rowCount ?? 0;
  }

  return { queryRows, queryOptionalRow, queryRow, queryColumn, executeStatement };
}
