import type { Pool, PoolClient } from 'pg';
import type { Sql } from 'sql-template-tag';

import { columnTypes } from './column-types';

/** Runs SQL. Column names arrive in camelCase: `display_name` becomes `displayName`. */
export interface Queryable {
  queryRows<TRow>(statement: Sql): Promise<TRow[]>;
  queryOptionalRow<TRow>(statement: Sql): Promise<TRow | undefined>;
  /** Throws when the statement returns no row. */
  queryRow<TRow>(statement: Sql): Promise<TRow>;
  /** Returns the first column of every row. */
  queryColumn<TValue>(statement: Sql): Promise<TValue[]>;
  /** Returns the number of affected rows. */
  executeStatement(statement: Sql): Promise<number>;
}

export interface Transaction extends Queryable {
  /** Runs `callback` after COMMIT, and never after ROLLBACK. Socket events are emitted this way. */
  onCommit(callback: () => void): void;
}

export interface Database extends Queryable {
  /** `work` must query only through its `transaction`: a second connection can deadlock an exhausted pool. */
  runTransaction<TResult>(work: (transaction: Transaction) => Promise<TResult>): Promise<TResult>;
}

export function createDatabase(pool: Pool): Database {
  return { ...createQueryable(pool), runTransaction: (work) => runTransaction(pool, work) };
}

async function runTransaction<TResult>(
  pool: Pool,
  work: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult> {
  const commitCallbacks: (() => void)[] = [];
  const client = await pool.connect();
  let result: TResult;
  try {
    await client.query('BEGIN');
    result = await work({ ...createQueryable(client), onCommit: (callback) => commitCallbacks.push(callback) });
    await client.query('COMMIT');
  } catch (error) {
    await rollBackAndRelease(client);
    throw error;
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
  const runQuery = ({ text, values }: Sql) =>
    client.query<unknown[]>({ text, values, rowMode: 'array', types: columnTypes });

  async function queryRows<TRow>(statement: Sql): Promise<TRow[]> {
    const { fields, rows } = await runQuery(statement);
    const keys = fields.map((field) => convertToCamelCase(field.name));
    return rows.map((row) => Object.fromEntries(keys.map((key, index) => [key, row[index]])) as TRow);
  }

  async function queryOptionalRow<TRow>(statement: Sql): Promise<TRow | undefined> {
    const [row] = await queryRows<TRow>(statement);
    return row;
  }

  async function queryRow<TRow>(statement: Sql): Promise<TRow> {
    const row = await queryOptionalRow<TRow>(statement);
    if (row === undefined) throw new Error(`queryRow received no row from: ${statement.text}`);
    return row;
  }

  async function queryColumn<TValue>(statement: Sql): Promise<TValue[]> {
    const { rows } = await runQuery(statement);
    return rows.map(([value]) => value as TValue);
  }

  async function executeStatement(statement: Sql): Promise<number> {
    const { rowCount } = await runQuery(statement);
    return rowCount ?? 0;
  }

  return { queryRows, queryOptionalRow, queryRow, queryColumn, executeStatement };
}

function convertToCamelCase(columnName: string): string {
  return columnName.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}
