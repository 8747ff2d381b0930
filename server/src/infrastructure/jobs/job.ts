import sql from 'sql-template-tag';
import type { z } from 'zod';

import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

/** A payload holds ids only, never a code, a token or a user's text. */
export interface Job<TPayload> {
  name: string;
  payloadSchema: z.ZodType<TPayload>;
  /** A cron expression in UTC, for a job that runs periodically with an empty payload. */
  schedule?: string;
  /** Starts only while no other job is due, so that a backlog of such jobs delays nothing else. */
  isLowPriority?: boolean;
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
  await transaction.executeStatement(
    sql`SELECT graphile_worker.add_job(${job.name}, ${payloadJson}::json, job_key => ${jobKey},
      priority => ${job.isLowPriority ? 1 : 0})`,
  );
}
