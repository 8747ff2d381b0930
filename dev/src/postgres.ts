import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

export class PostgresUnavailableError extends Error {
  override readonly name = 'PostgresUnavailableError';

  constructor(url: URL, cause: unknown) {
    const { message, code } = cause as NodeJS.ErrnoException;
    super(
      [
        `Cannot connect to PostgreSQL at ${url.host} as "${url.username}": ${message || code}`,
        'Start PostgreSQL 15 or later, or set DATABASE_URL to a server whose user may create databases, for example:',
        '  export DATABASE_URL=postgres://user:password@localhost:5432/paraph_dev',
      ].join('\n'),
    );
  }
}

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

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`);
}

async function createDatabase(databaseName: string, templateName = 'template0'): Promise<void> {
  const [database, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  await runAdminQuery(`CREATE DATABASE ${database} TEMPLATE ${template} ENCODING 'UTF8'`);
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function buildDatabaseUrl(databaseName: string): URL {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url;
}

async function runAdminQuery(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const adminUrl = buildDatabaseUrl('postgres');
  const client = new pg.Client({ connectionString: adminUrl.href, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
  } catch (error) {
    throw new PostgresUnavailableError(adminUrl, error);
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}
