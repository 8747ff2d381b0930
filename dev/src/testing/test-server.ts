import { createServer, type ServerDependencies } from '@paraph/server/create-server';
import { jobHandlers } from '@paraph/server/features';
import type { ServiceContext } from '@paraph/server/infrastructure/context';
import { createJobRunnerOptions } from '@paraph/server/infrastructure/jobs/job-runner';
import type { Mailer } from '@paraph/server/infrastructure/mailer/mailer';
import { closeDependencies } from '@paraph/server/start-server';
import { runOnce } from 'graphile-worker';
import { afterAll, afterEach, inject, vi } from 'vitest';

import type { ServerHandle } from '../api-actors';
import { createFakeNetwork, type FakeNetwork } from '../fake-network';
import { Mailbox } from '../mailbox';
import { deleteData } from '../server-data';
import { createDevDependencies } from '../server-dependencies';
import { TestClock } from './test-clock';
import { createTestData } from './test-data';

const JOB_RESULT_TIMEOUT_MS = 50_000;
/** A Wednesday morning, so that no test depends on the day on which it runs, or crosses midnight. */
const START_TIME = '2027-01-06T09:00:00Z';

export interface TestServer extends ServerHandle {
  clock: TestClock;
  mailbox: Mailbox;
  network: FakeNetwork;
  services: ServiceContext;
  /** Runs every queued job, including those that wait for a retry. No job runs by itself in a test. */
  runJobs(): Promise<void>;
}

export interface TestServerOptions {
  environment?: Record<string, string>;
  dependencies?: Partial<ServerDependencies>;
}

/** Starts a server with its own database for one test file. Await it at the top level of the file. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const data = await createTestData({ databaseUrl: inject('templateDatabaseUrl') });
  const clock = new TestClock(START_TIME);
  const mailbox = new Mailbox();
  const network = await createFakeNetwork();
  const dependencies: ServerDependencies = {
    ...(await createDevDependencies({
      DATABASE_URL: data.databaseUrl,
      SMTP_URL: 'smtp://127.0.0.1',
      PUBLIC_URL: 'https://paraph.example',
      PORT: '0',
      STORAGE_DIRECTORY: data.storageDirectory,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      ...options.environment,
    })),
    clock,
    mailer: createMemoryMailer(mailbox),
    outbound: network.outbound,
    ...options.dependencies,
  };
  const server = createServer(dependencies);
  const port = await server.listen();

  const runningJobIds = new Set<string>();
  async function areJobResultsSaved(): Promise<boolean> {
    const statement = 'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL AND id <> ALL ($1)';
    return (await dependencies.pool.query(statement, [[...runningJobIds]])).rowCount === 0;
  }

  afterEach(() => clock.resetTime());
  afterAll(async () => {
    await server.close();
    await closeDependencies(dependencies);
    await deleteData(data);
  });

  return {
    baseUrl: `http://127.0.0.1:${port}`,
    clock,
    mailbox,
    network,
    services: server.services,
    getSignInCode: (email) => mailbox.getLatestCode(email),
    async runJobs() {
      await dependencies.pool.query(
        'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs',
      );
      await runOnce(createJobRunnerOptions(dependencies.pool, server.services, jobHandlers, runningJobIds));
      // runOnce does not await the statement that unlocks a failed job, and the next call would skip a locked one.
      await vi.waitUntil(areJobResultsSaved, JOB_RESULT_TIMEOUT_MS);
    },
  };
}

function createMemoryMailer(mailbox: Mailbox): Mailer {
  return {
    sendEmail(email) {
      mailbox.addEmail(email);
      return Promise.resolve();
    },
  };
}
