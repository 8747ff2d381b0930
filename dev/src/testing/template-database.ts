import { migrateDatabase } from '@paraph/server/infrastructure/database/migrations';
import { createPool } from '@paraph/server/infrastructure/database/pool';
import { createLogger } from '@paraph/server/infrastructure/logger';
import type { TestProject } from 'vitest/node';

import { createTemporaryDatabase, dropDatabase } from '../postgres';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Vitest's global setup: migrates one database, which every test file then copies. */
export default async function createTemplateDatabase(project: TestProject): Promise<() => Promise<void>> {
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
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
