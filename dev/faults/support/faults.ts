import { execa } from 'execa';
import pg from 'pg';
import { vi } from 'vitest';

import type { FaultEnvironment } from './fault-environment';
import type { Workload } from './workload';
import { runQuery } from '../../src/postgres';

type InjectFault = (environment: FaultEnvironment, workload: Workload) => Promise<void>;

const KILL_COUNT = 20;
const SOCKET_CUT_COUNT = 5;
const EFFECT_TIMEOUT_MS = 60_000;

const killServer: InjectFault = async (environment, workload) => {
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    await workload.waitForProgress({ messageCount: 500, decisionCount: 25 });
    await environment.killAndRestartServer();
  }
};

const restartDatabase: InjectFault = async ({ cluster, data }, workload) => {
  for (const mode of ['fast', 'immediate'] as const) {
    await workload.waitForProgress({ messageCount: 100, decisionCount: 10, signatureCount: 1 });
    await blockTextExtraction(data.databaseUrl);
    await cluster.stop(mode);
    await workload.waitForProgress({ failureCount: 100 });
    await cluster.start();
  }
};

/** Resolves when a job waits for a lock that ends only with the database, so that the job's result cannot be saved. */
async function blockTextExtraction(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  client.on('error', () => void client.end());
  await client.connect();
  await client.query('BEGIN; LOCK TABLE attachment_texts IN EXCLUSIVE MODE');
  const statement = "SELECT FROM pg_locks WHERE relation = 'attachment_texts'::regclass AND NOT granted";
  await vi.waitUntil(async () => (await client.query(statement)).rowCount, EFFECT_TIMEOUT_MS);
}

const stopSmtp: InjectFault = async ({ data, smtpProxy }, workload) => {
  await smtpProxy.stop();
  await workload.waitForProgress({ messageCount: 100, signatureCount: 2 });
  const statement = "SELECT FROM sealed_copy_deliveries WHERE delivery_status = 'failed'";
  await vi.waitUntil(async () => (await runQuery(data.databaseUrl, statement)).rowCount, EFFECT_TIMEOUT_MS);
  await smtpProxy.start();
};

/** A write beyond the file size limit fails midway with EFBIG, as it does with ENOSPC on a full disk. */
const fillStorage: InjectFault = async (environment, workload) => {
  const setFileSizeLimit = (limit: string) =>
    execa('prlimit', [`--pid=${environment.getServerPid()}`, `--fsize=${limit}:`]);
  await setFileSizeLimit('512');
  await workload.waitForProgress({ messageCount: 100, failureCount: 50 });
  await setFileSizeLimit('unlimited');
};

/** Each cut follows the commit of a message whose acknowledgement was lost. */
const cutSockets: InjectFault = async ({ clientProxy, data }, workload) => {
  async function hasUnacknowledgedMessage(): Promise<boolean> {
    const statement = 'SELECT FROM messages WHERE workspace_id = $1';
    const { rows } = await runQuery(data.databaseUrl, statement, [workload.admin.workspaceId]);
    return rows.length > workload.log.messages.length;
  }

  for (let cutIndex = 0; cutIndex < SOCKET_CUT_COUNT; cutIndex += 1) {
    await workload.waitForProgress({ messageCount: 50, decisionCount: 2 });
    clientProxy.dropResponses();
    await vi.waitUntil(hasUnacknowledgedMessage, EFFECT_TIMEOUT_MS);
    await clientProxy.stop();
    await clientProxy.start();
  }
};

/** Each function returns after the fault has ended. */
export const FAULTS = [
  { name: `${KILL_COUNT} kills of the server`, injectFault: killServer },
  { name: 'restarts of PostgreSQL', injectFault: restartDatabase },
  { name: 'an SMTP outage', injectFault: stopSmtp },
  { name: 'full storage', injectFault: fillStorage },
  { name: 'cut sockets', injectFault: cutSockets },
];
