import { parseCronItems, run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';

import type { ServiceContext } from '#infrastructure/context';

import type { JobHandler } from './job';
import { createJobLogger } from './job-logger';

const JOB_CONCURRENCY = 4;

export function createJobRunnerOptions(pool: Pool, services: ServiceContext, handlers: JobHandler[]): RunnerOptions {
  const taskList: TaskList = Object.fromEntries(
    handlers.map((handler) => [handler.job.name, (payload) => handler.handleJob(services, payload)]),
  );
  return { pgPool: pool, taskList, logger: createJobLogger(services.logger), noHandleSignals: true };
}

/** Runs queued and periodic jobs until `Runner.stop` is called. */
export function startJobRunner(pool: Pool, services: ServiceContext, handlers: JobHandler[]): Promise<Runner> {
  const cronItems = handlers.flatMap(({ job }) =>
    job.schedule ? [{ task: job.name, match: job.schedule, options: { jobKey: job.name } }] : [],
  );
  return run({
    ...createJobRunnerOptions(pool, services, handlers),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
