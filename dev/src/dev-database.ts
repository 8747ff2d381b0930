import { dropDatabase, ensureDatabase, runQuery } from './postgres';

/** Exists from before the first migration until the seed has completed. */
const SEED_MARKER_TABLE = 'seed_in_progress';

/**
 * Creates the database and calls `seedDatabase` if it has no tables. A database whose seed was interrupted is dropped
 * and seeded again; any other database with tables is left as it is.
 */
export async function ensureSeededDatabase(databaseUrl: string, seedDatabase: () => Promise<void>): Promise<void> {
  await ensureDatabase(databaseUrl);
  const tableNames = await listTableNames(databaseUrl);
  if (tableNames.includes(SEED_MARKER_TABLE)) {
    await dropDatabase(databaseUrl);
    await ensureDatabase(databaseUrl);
  } else if (tableNames.length > 0) {
    return;
  }

  await runQuery(databaseUrl, `CREATE TABLE ${SEED_MARKER_TABLE} ()`);
  await seedDatabase();
  await runQuery(databaseUrl, `DROP TABLE ${SEED_MARKER_TABLE}`);
}

async function listTableNames(databaseUrl: string): Promise<string[]> {
  const { rows } = await runQuery(databaseUrl, 'SELECT relname FROM pg_stat_user_tables');
  return rows.map((row: { relname: string }) => row.relname);
}
