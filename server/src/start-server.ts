import type { Logger } from 'pino';

import type { Configuration } from '#configuration';
import { systemClock } from '#infrastructure/clock';
import { migrateDatabase } from '#infrastructure/database/migrations';
import { createPool } from '#infrastructure/database/pool';
import { createFileProcessor } from '#infrastructure/file-processing/file-processor';
import { startJobRunner } from '#infrastructure/jobs/job-runner';
import { createLanguageModel } from '#infrastructure/language-model';
import { createLogger } from '#infrastructure/logger';
import { createSmtpMailer } from '#infrastructure/mailer/mailer';
import { createOutboundPolicy } from '#infrastructure/outbound/outbound-policy';
import { resolveHostWithDns } from '#infrastructure/outbound/resolve-target';
import type { RedisConnection } from '#infrastructure/realtime/redis-connection';
import { createDiskFileStorage } from '#infrastructure/storage/disk-file-storage';
import type { FileStorage } from '#infrastructure/storage/file-storage';

import { createServer, type ServerDependencies } from './create-server';
import { jobHandlers } from './features';

export interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in progress, then closes the dependencies. */
  stop(): Promise<void>;
}

/** Builds the real dependencies. `fileWorkerUrl` is the script of the worker processes that parse files. */
export async function createDependencies(
  configuration: Configuration,
  fileWorkerUrl: URL,
): Promise<ServerDependencies> {
  const logger = createLogger(configuration.LOG_LEVEL);
  return {
    configuration,
    logger,
    clock: systemClock,
    pool: createPool(configuration.DATABASE_URL, logger),
    redis: await loadRedisConnection(configuration, logger),
    mailer: createSmtpMailer(configuration),
    outbound: createOutboundPolicy({
      allowedHosts: configuration.OUTBOUND_ALLOWED_HOSTS,
      resolveHost: resolveHostWithDns,
    }),
    languageModel: createLanguageModel(configuration),
    fileStorage: await loadFileStorage(configuration),
    fileProcessor: createFileProcessor(fileWorkerUrl),
  };
}

// The Redis and S3 clients are imported only when they are configured, which saves their memory otherwise.

async function loadRedisConnection({ REDIS_URL }: Configuration, logger: Logger): Promise<RedisConnection | undefined> {
  if (!REDIS_URL) return undefined;
  const { createRedisConnection } = await import('#infrastructure/realtime/redis-connection');
  return createRedisConnection(REDIS_URL, logger);
}

async function loadFileStorage(configuration: Configuration): Promise<FileStorage> {
  if (!configuration.S3_BUCKET) return createDiskFileStorage(configuration.STORAGE_DIRECTORY);
  const { createS3FileStorage } = await import('#infrastructure/storage/s3-file-storage');
  return createS3FileStorage(configuration.S3_BUCKET, configuration);
}

export async function closeDependencies({ fileProcessor, pool, redis }: ServerDependencies): Promise<void> {
  redis?.close();
  await fileProcessor.close();
  await pool.end();
}

/** Migrates the database, then runs jobs and serves requests. */
export async function startServer(dependencies: ServerDependencies): Promise<RunningServer> {
  await migrateDatabase(dependencies.pool, dependencies.logger);
  const server = createServer(dependencies);
  const jobRunner = await startJobRunner(server.services, jobHandlers);
  const port = await server.listen();

  return {
    port,
    async stop() {
      await Promise.all([server.close(), jobRunner.stop()]);
      await closeDependencies(dependencies);
    },
  };
}
