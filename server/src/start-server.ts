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
import { createRedisConnection } from '#infrastructure/realtime/redis-connection';
import { createDiskFileStorage } from '#infrastructure/storage/disk-file-storage';
import { createS3FileStorage } from '#infrastructure/storage/s3-file-storage';

import { createServer, type ServerDependencies } from './create-server';
import { jobHandlers } from './features';

export interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in progress, then closes the dependencies. */
  stop(): Promise<void>;
}

/** Builds the real dependencies. `fileWorkerUrl` is the script of the worker threads that parse files. */
export function createDependencies(configuration: Configuration, fileWorkerUrl: URL): ServerDependencies {
  const logger = createLogger(configuration.LOG_LEVEL);
  return {
    configuration,
    logger,
    clock: systemClock,
    pool: createPool(configuration.DATABASE_URL, logger),
    redis: configuration.REDIS_URL ? createRedisConnection(configuration.REDIS_URL, logger) : undefined,
    mailer: createSmtpMailer(configuration),
    outbound: createOutboundPolicy({
      allowedHosts: configuration.OUTBOUND_ALLOWED_HOSTS,
      resolveHost: resolveHostWithDns,
    }),
    languageModel: createLanguageModel(configuration),
    fileStorage: configuration.S3_BUCKET
      ? createS3FileStorage(configuration.S3_BUCKET, configuration)
      : createDiskFileStorage(configuration.STORAGE_DIRECTORY),
    fileProcessor: createFileProcessor(fileWorkerUrl),
  };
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
