import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

import { SetupError } from './setup-error';

const CONNECTION_TIMEOUT_MS = 30_000;
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

/** DATABASE_URL, or else `paraph_dev` on localhost. */
export function getDevDatabaseUrl(): string {
  const userName = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL || `postgres://${userName}@localhost:5432/paraph_dev`;
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0) await createDatabase(databaseName);
}

/** Creates a database with a random name, empty or copied from `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseName = `paraph_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName, templateUrl && getDatabaseName(templateUrl));
  return buildDatabaseUrl(databaseName).href;
}

/** New connections commit without waiting for the disk. The difference shows only after a crash of PostgreSQL. */
export async function disableSynchronousCommit(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    `ALTER DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} SET synchronous_commit = off`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`);
}

export async function assertPostgresAvailable(): Promise<void> {
  await runAdminQuery('SELECT');
}

/** Runs one statement on a connection of its own. */
export async function runQuery(databaseUrl: string, text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
  } catch (error) {
    throw createConnectionError(client, error as NodeJS.ErrnoException);
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseName: string, templateName = 'template0'): Promise<void> {
  const [database, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  try {
    await runAdminQuery(`CREATE DATABASE ${database} TEMPLATE ${template} ENCODING 'UTF8'`);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== INSUFFICIENT_PRIVILEGE_CODE) throw error;
    throw new SetupError(
      `Cannot create the database ${database}: ${error.message}`,
      'Run `ALTER ROLE <user> CREATEDB` as a superuser, or set DATABASE_URL to a user who may create databases.',
    );
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function buildDatabaseUrl(databaseName: string): URL {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url;
}

function runAdminQuery(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  return runQuery(buildDatabaseUrl('postgres').href, text, values);
}

function createConnectionError(client: pg.Client, { message, code }: NodeJS.ErrnoException): SetupError {
  const userText = client.user ? `as "${client.user}"` : 'without a user name';
  return new SetupError(
    `Cannot connect to PostgreSQL at ${client.host}:${client.port} ${userText}: ${message || code}`,
    'Start PostgreSQL 15 or later, or set DATABASE_URL to a server whose user may create databases, for example:',
    '  export DATABASE_URL=postgres://user:password@localhost:5432/paraph_dev',
  );
}
