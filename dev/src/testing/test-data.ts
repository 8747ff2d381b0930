import { migrateDatabase } from '@paraph/server/infrastructure/database/migrations';
import { createPool } from '@paraph/server/infrastructure/database/pool';
import { createLogger } from '@paraph/server/infrastructure/logger';

import { createTemporaryDatabase, disableSynchronousCommit, dropDatabase } from '../postgres';
import { createTemporaryData, type ServerData } from '../server-data';

/** Returns the URL of a new database with the schema and no rows. Copying it is faster than migrating another. */
export async function createMigratedDatabase(): Promise<string> {
  const databaseUrl = await createTemporaryDatabase();
  const logger = createLogger('silent');
  const pool = createPool(databaseUrl, logger);
  try {
    await migrateDatabase(pool, logger);
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  } finally {
    await pool.end();
  }
  return databaseUrl;
}

/** As `createTemporaryData`, for a test that neither crashes PostgreSQL nor measures it. */
export async function createTestData(template?: Partial<ServerData>): Promise<ServerData> {
  const data = await createTemporaryData(template);
  await disableSynchronousCommit(data.databaseUrl);
  return data;
}
