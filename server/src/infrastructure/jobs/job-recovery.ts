import type { Logger } from 'pino';
import sql from 'sql-template-tag';

import type { Queryable } from '#infrastructure/database/database';

// The statements use now() and not Clock, because graphile-worker writes the database's time.
const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT = sql`interval '30 seconds'`;
const MAX_RETRY_DELAY = sql`interval '4 minutes'`;

/** Calls `recoverJobs` periodically. Returns the function that stops it. */
export function startJobRecovery(
  database: Queryable,
  logger: Logger,
  runningJobIds: ReadonlySet<string>,
): () => Promise<void> {
  const runRecovery = (): Promise<void> =>
    recoverJobs(database, [...runningJobIds]).catch((error: unknown) => {
      logger.warn({ err: error }, 'job recovery failed');
    });
  const timer = setInterval(() => void runRecovery(), HEARTBEAT_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    // graphile-worker does not await the statement that completes a job, and pool.end() drops waiting statements.
    // This last run waits behind them.
    return runRecovery();
  };
}

/** Records that this process is running `runningJobIds`, and makes the interrupted jobs of any process due again. */
export async function recoverJobs(database: Queryable, runningJobIds: string[]): Promise<void> {
  await recordHeartbeats(database, runningJobIds);
  await unlockInterruptedJobs(database);
  await limitRetryDelays(database);
}

async function recordHeartbeats(database: Queryable, jobIds: string[]): Promise<void> {
  await database.executeStatement(sql`
    INSERT INTO job_heartbeats (job_id, recorded_at) SELECT unnest(${jobIds}::bigint[]), now()
    ON CONFLICT (job_id) DO UPDATE SET recorded_at = excluded.recorded_at`);
  await database.executeStatement(sql`DELETE FROM job_heartbeats WHERE recorded_at < now() - ${HEARTBEAT_TIMEOUT}`);
}

/**
 * graphile-worker leaves a job locked for 4 hours when its process is killed or its result cannot be saved. It can
 * unlock only all jobs of a worker pool, so none of them may have a heartbeat. After a database restart, every process
 * gets HEARTBEAT_TIMEOUT to report its jobs.
 */
async function unlockInterruptedJobs(database: Queryable): Promise<void> {
  await database.executeStatement(sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by])
    FROM graphile_worker.jobs LEFT JOIN job_heartbeats ON job_id = jobs.id
    WHERE locked_by IS NOT NULL
    GROUP BY locked_by
    HAVING max(greatest(locked_at, recorded_at, pg_postmaster_start_time())) < now() - ${HEARTBEAT_TIMEOUT}`);
}

/** graphile-worker's backoff grows to 6 hours, which would hold e-mail long after an SMTP outage has ended. */
async function limitRetryDelays(database: Queryable): Promise<void> {
  await database.executeStatement(sql`
    SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now() + ${MAX_RETRY_DELAY})
    FROM graphile_worker.jobs
    WHERE attempts > 0 AND locked_at IS NULL AND run_at > now() + ${MAX_RETRY_DELAY}`);
}
