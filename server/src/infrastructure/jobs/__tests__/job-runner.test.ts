import { startTestServer } from '@paraph/dev/testing/test-server';
import sql from 'sql-template-tag';
import { expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';

import { defineJob, defineJobHandler, enqueueJob, type Job, type WorkerGroup } from '../job';
import { recoverJobs } from '../job-recovery';
import { startJobRunner } from '../job-runner';

const { services } = await startTestServer();
const { database } = services;

async function createQueuedJob(jobCount: number, workerGroup?: WorkerGroup): Promise<Job<{ index: number }>> {
  const job = defineJob({
    name: `test-${crypto.randomUUID()}`,
    payloadSchema: z.object({ index: z.int() }),
    workerGroup,
  });
  await database.runTransaction(async (transaction) => {
    for (let index = 0; index < jobCount; index += 1) await enqueueJob(transaction, job, { index });
  });
  return job;
}

function listJobIds({ name }: { name: string }): Promise<number[]> {
  return database.queryColumn(sql`SELECT id FROM graphile_worker.jobs WHERE task_identifier = ${name}`);
}

it('runs a default job while every other group has a blocked backlog', async () => {
  let unblockJobs = () => {};
  const blockedRun = new Promise<void>((resolve) => (unblockJobs = resolve));
  const slowJobs = await Promise.all(
    (['agents', 'extraction', 'sync'] as const).map((group) => createQueuedJob(20, group)),
  );
  const handleJob = vi.fn(async () => {});

  const runner = await startJobRunner(services, [
    ...slowJobs.map((job) => defineJobHandler(job, () => blockedRun)),
    defineJobHandler(await createQueuedJob(1), handleJob),
  ]);
  onTestFinished(() => {
    unblockJobs();
    return runner.stop();
  });

  await expect.poll(() => handleJob).toHaveBeenCalledOnce();
});

it.each([
  { command: 'RCPT TO', responseCode: 550, expectedJobCount: 0 },
  { command: 'RCPT TO', responseCode: 451, expectedJobCount: 1 },
  { command: 'MAIL FROM', responseCode: 530, expectedJobCount: 1 },
])(
  'keeps $expectedJobCount jobs after SMTP answers $command with $responseCode',
  async ({ expectedJobCount, ...reply }) => {
    const job = await createQueuedJob(1);
    const handleJob = vi
      .fn()
      .mockRejectedValue(Object.assign(new Error(), { code: 'EENVELOPE', response: 'No', ...reply }));

    const runner = await startJobRunner(services, [defineJobHandler(job, handleJob)]);
    await expect.poll(() => handleJob).toHaveBeenCalled();
    await runner.stop();

    expect(await listJobIds(job)).toHaveLength(expectedJobCount);
  },
);

it('shortens a retry delay of 6 hours to 4 minutes', async () => {
  const jobIds = await listJobIds(await createQueuedJob(1));
  await database.executeStatement(
    sql`SELECT graphile_worker.reschedule_jobs(${jobIds}, attempts => 10, run_at => now() + interval '6 hours')`,
  );

  await recoverJobs(database, []);

  const delayMinutes = await database.queryColumn(sql`
    SELECT ceil(extract(epoch FROM run_at - now()) / 60)::integer FROM graphile_worker.jobs WHERE id = ANY (${jobIds})`);
  expect(delayMinutes).toEqual([4]);
});
