import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { findFreePort, LOOPBACK_HOST } from '../../src/network';
import { runQuery } from '../../src/postgres';
import { startProgram } from '../../src/testing/program';

/** `immediate` skips the checkpoint, so the next start recovers from the write-ahead log as after a crash. */
const SHUTDOWN_SIGNALS = { fast: 'SIGINT', immediate: 'SIGQUIT' } as const;

export interface PostgresCluster {
  /** Logs in as a role that may create databases and is not a superuser. */
  url: string;
  start(): Promise<void>;
  stop(mode: keyof typeof SHUTDOWN_SIGNALS): Promise<void>;
  /** Stops the cluster and deletes its data. */
  close(): Promise<void>;
}

/** Starts a new cluster on a free loopback port, with the default durability settings. */
export async function createPostgresCluster(): Promise<PostgresCluster> {
  const { stdout: programDirectory } = await execa('pg_config', ['--bindir']);
  const directory = await mkdtemp(path.join(tmpdir(), 'paraph-postgres-'));
  const user = await findUnprivilegedUser();
  if (user) await chown(directory, user.uid, user.gid);
  const options = { ...user, cwd: directory, env: { PGDATA: directory, LC_ALL: 'C.UTF-8' } };
  await execa(path.join(programDirectory, 'initdb'), ['--username=postgres', '--auth=trust', '--no-sync'], options);

  const port = await findFreePort();
  const startPostgres = () =>
    startProgram(path.join(programDirectory, 'postgres'), ['-h', LOOPBACK_HOST, '-p', String(port), '-k', directory], {
      ...options,
      readyText: 'ready to accept connections',
    });
  let program = await startPostgres();
  await runQuery(`postgres://postgres@${LOOPBACK_HOST}:${port}/postgres`, 'CREATE ROLE paraph LOGIN CREATEDB');

  return {
    url: `postgres://paraph@${LOOPBACK_HOST}:${port}/postgres`,
    async start() {
      program = await startPostgres();
    },
    stop: (mode) => program.stop(SHUTDOWN_SIGNALS[mode]),
    async close() {
      await program.stop(SHUTDOWN_SIGNALS.immediate);
      await rm(directory, { recursive: true });
    },
  };
}

/** PostgreSQL does not run as root. */
async function findUnprivilegedUser(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const readId = async (flag: string) => Number((await execa('id', [flag, 'nobody'])).stdout);
  return { uid: await readId('-u'), gid: await readId('-g') };
}
