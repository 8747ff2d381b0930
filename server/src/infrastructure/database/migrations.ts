import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { createJobLogger } from '#infrastructure/jobs/job-logger';
import { resolvePackagePath } from '#infrastructure/package-files';

/** Applies pending migrations. Processes that start together wait for each other on an advisory lock. */
export async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    const migrations = await runSqlMigrations({
      dbClient: client,
      dir: resolvePackagePath('migrations'),
      migrationsTable: 'schema_migrations',
      direction: 'up',
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
    for (const { name } of migrations) logger.info({ migration: name }, 'migration applied');
  } finally {
    client.release();
  }
  await runJobQueueMigrations({ pgPool: pool, logger: createJobLogger(logger) });
}
