import { setTimeout } from 'node:timers/promises';

import type { Pool } from 'pg';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 120_000;

/** Resolves when no job is running or due. A job that failed and waits for its retry is not due. */
export async function waitForJobs(pool: Pool): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  let jobNames = await listDueJobNames(pool);
  while (jobNames.length > 0) {
    if (Date.now() > deadline) throw new Error(`jobs ${jobNames.join(', ')} exceeded TIMEOUT_MS ${TIMEOUT_MS}`);
    await setTimeout(POLL_INTERVAL_MS);
    jobNames = await listDueJobNames(pool);
  }
}

async function listDueJobNames(pool: Pool): Promise<string[]> {
  const { rows } = await pool.query<{ name: string }>(`
    SELECT DISTINCT task_identifier AS name FROM graphile_worker.jobs
    WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`);
  return rows.map(({ name }) => name);
}
