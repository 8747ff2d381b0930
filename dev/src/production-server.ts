import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { createApiClient } from '@paraph/api-schema';
import { execa } from 'execa';

import type { ServerHandle } from './api-actors';
import { startSmtpServer } from './mail/smtp-server';
import { Mailbox } from './mailbox';
import { buildLoopbackUrl, findFreePort } from './network';
import { createTemporaryData, deleteData, type ServerData } from './server-data';
import packageJson from '../../package.json' with { type: 'json' };

type Environment = Record<string, string>;

export interface ProductionServer extends ServerHandle {
  port: number;
  pid: number;
  /** Sends `signal`, by default SIGTERM, and returns the exit code, or undefined if a signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | undefined>;
}

/** The database, storage directory, SMTP server and SECRET_KEY that the processes of one installation share. */
export interface Deployment {
  data: ServerData;
  mailbox: Mailbox;
  /** Runs the command of `npm start`, on a free port unless `environment` sets PORT, and waits until it is healthy. */
  startServer(environment?: Environment): Promise<ProductionServer>;
  /** Stops the servers and deletes the data. */
  close(): Promise<void>;
}

const ROOT_DIRECTORY = new URL('../..', import.meta.url);
const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

export async function buildServer(): Promise<void> {
  await execa('npm', ['run', 'build'], { cwd: ROOT_DIRECTORY });
}

/** The data is empty, or a copy of `template`. */
export async function createDeployment(template?: Partial<ServerData>): Promise<Deployment> {
  const data = await createTemporaryData(template);
  const mailbox = new Mailbox();
  const smtpServer = await startSmtpServer((email) => mailbox.addEmail(email));
  const sharedEnvironment = {
    DATABASE_URL: data.databaseUrl,
    SMTP_URL: buildLoopbackUrl(smtpServer.port, 'smtp'),
    MAIL_FROM: 'paraph@paraph.example',
    SECRET_KEY: randomBytes(32).toString('hex'),
    STORAGE_DIRECTORY: data.storageDirectory,
    WORKSPACE_CREATOR_EMAILS: 'paraph.example',
  };
  const servers: ProductionServer[] = [];

  return {
    data,
    mailbox,
    async startServer(environment) {
      const server = await startServerProcess({ ...sharedEnvironment, ...environment }, mailbox);
      servers.push(server);
      return server;
    },
    async close() {
      await Promise.all(servers.map((server) => server.stop()));
      await smtpServer.close();
      await deleteData(data);
    },
  };
}

async function startServerProcess(environment: Environment, mailbox: Mailbox): Promise<ProductionServer> {
  const port = Number(environment.PORT ?? (await findFreePort()));
  const baseUrl = buildLoopbackUrl(port);
  // With `exec`, the server replaces the shell, so `pid` and signals refer to the server itself.
  const subprocess = execa('sh', ['-c', `exec ${packageJson.scripts.start}`], {
    cwd: ROOT_DIRECTORY,
    env: { PUBLIC_URL: baseUrl, ...environment, PORT: String(port) },
    stdout: process.env.LOG_LEVEL ? 'inherit' : 'ignore',
    stderr: 'inherit',
    reject: false,
    // The server has its own deadline, SHUTDOWN_TIMEOUT_SECONDS.
    forceKillAfterDelay: false,
  });
  async function stopServer(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | undefined> {
    subprocess.kill(signal);
    return (await subprocess).exitCode;
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (subprocess.pid && subprocess.exitCode === null && Date.now() < deadline) {
    if (await isHealthy(baseUrl)) {
      return {
        baseUrl,
        port,
        pid: subprocess.pid,
        stop: stopServer,
        getSignInCode: (email) => mailbox.getLatestCode(email),
      };
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  await stopServer('SIGKILL');
  throw new Error(`server at ${baseUrl} exited or was not healthy within START_TIMEOUT_MS ${START_TIMEOUT_MS}`);
}

async function isHealthy(baseUrl: string): Promise<boolean> {
  try {
    await createApiClient({ baseUrl }).getHealth({});
    return true;
  } catch {
    return false;
  }
}
