import { parseCronItems, run, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';

import type { ServiceContext } from '#infrastructure/context';
import { createDatabase } from '#infrastructure/database/database';
import { createPool } from '#infrastructure/database/pool';
import { isPermanentRejection } from '#infrastructure/mailer/smtp-rejection';

import type { JobHandler, WorkerGroup } from './job';
import { createJobLogger } from './job-logger';
import { startJobRecovery } from './job-recovery';

const WORKER_COUNTS: Record<WorkerGroup, number> = { default: 4, agents: 4, extraction: 2, sync: 4 };
/** One LISTEN connection for each group, and two for taking and completing jobs. */
const QUEUE_CONNECTION_COUNT = Object.keys(WORKER_COUNTS).length + 2;

export interface JobRunner {
  /** Takes no new job and waits for the running ones. */
  stop(): Promise<void>;
}

/** `runningJobIds` holds the id of each job while its handler runs. */
export function createJobRunnerOptions(
  pool: Pool,
  services: ServiceContext,
  handlers: JobHandler[],
  runningJobIds = new Set<string>(),
): RunnerOptions {
  const taskList: TaskList = {};
  for (const handler of handlers) {
    taskList[handler.job.name] = async (payload, { job }) => {
      runningJobIds.add(job.id);
      try {
        await handler.handleJob(services, payload);
      } catch (error) {
        if (!isPermanentRejection(error)) throw error;
        services.logger.warn({ job: handler.job.name }, 'job ended by a permanent SMTP rejection');
      } finally {
        runningJobIds.delete(job.id);
      }
    };
  }
  return { pgPool: pool, taskList, logger: createJobLogger(services.logger), noHandleSignals: true };
}

/** Runs queued and periodic jobs. The queue has its own connections, so that busy requests delay no heartbeat. */
export async function startJobRunner(services: ServiceContext, handlers: JobHandler[]): Promise<JobRunner> {
  const pool = createPool(services.configuration.DATABASE_URL, services.logger, QUEUE_CONNECTION_COUNT);
  const runningJobIds = new Set<string>();
  const runners = await Promise.all(
    Object.entries(WORKER_COUNTS).flatMap(([workerGroup, concurrency]) => {
      const groupHandlers = handlers.filter(({ job }) => (job.workerGroup ?? 'default') === workerGroup);
      if (groupHandlers.length === 0) return [];
      const options = createJobRunnerOptions(pool, services, groupHandlers, runningJobIds);
      return run({ ...options, concurrency, parsedCronItems: parseSchedules(groupHandlers) });
    }),
  );
  const stopRecovery = startJobRecovery(createDatabase(pool), services.logger, runningJobIds);

  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
      await stopRecovery();
      await pool.end();
    },
  };
}

function parseSchedules(handlers: JobHandler[]): RunnerOptions['parsedCronItems'] {
  return parseCronItems(
    handlers.flatMap(({ job }) =>
      job.schedule ? [{ task: job.name, match: job.schedule, options: { jobKey: job.name } }] : [],
    ),
  );
}
