import sql from 'sql-template-tag';
import type { z } from 'zod';

import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

/** Retries are at most 4 minutes apart, so a job outlasts an outage of almost 3 days. */
const MAX_ATTEMPTS = 1000;

/** Each group has its own workers, so a backlog in one delays no other. */
export type WorkerGroup = 'default' | 'agents' | 'extraction' | 'sync';

/** A payload holds ids only, never a code, a token or a user's text. */
export interface Job<TPayload> {
  name: string;
  payloadSchema: z.ZodType<TPayload>;
  /** A cron expression in UTC, for a job that runs periodically with an empty payload. */
  schedule?: string;
  /** Required for a job that can take minutes, because `default` sends e-mail and seals documents. */
  workerGroup?: WorkerGroup;
}

export interface JobHandler {
  job: Job<unknown>;
  handleJob(context: ServiceContext, payload: unknown): Promise<void>;
}

export function defineJob<TPayload>(job: Job<TPayload>): Job<TPayload> {
  return job;
}

/** A job that throws is retried with exponential backoff, so `runUseCase` must be idempotent. */
export function defineJobHandler<TPayload>(
  job: Job<TPayload>,
  runUseCase: (context: ServiceContext, payload: TPayload) => Promise<void>,
): JobHandler {
  return { job, handleJob: (context, payload) => runUseCase(context, job.payloadSchema.parse(payload)) };
}

/** Adds a job that runs once `transaction` commits. It replaces a waiting job with the same name and payload. */
export async function enqueueJob<TPayload>(
  transaction: Transaction,
  job: Job<TPayload>,
  payload: TPayload,
): Promise<void> {
  const payloadJson = JSON.stringify(payload);
  const jobKey = `${job.name}:${payloadJson}`;
  const [jobId] = await transaction.queryColumn(sql`
    SELECT id FROM graphile_worker.add_job(${job.name}, ${payloadJson}::json, job_key => ${jobKey},
      max_attempts => ${MAX_ATTEMPTS})`);
  // add_job adds nothing when a worker takes the waiting job during the call, and that run misses this transaction.
  if (!jobId) await enqueueJob(transaction, job, payload);
}
