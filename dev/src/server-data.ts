import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase, dropDatabase } from './postgres';

/** The locations of everything that a server persists. */
export interface ServerData {
  databaseUrl: string;
  storageDirectory: string;
}

/** Creates a database and a storage directory, each empty or copied from `template`, which no server may be using. */
export async function createTemporaryData(template: Partial<ServerData> = {}): Promise<ServerData> {
  const databaseUrl = await createTemporaryDatabase(template.databaseUrl);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'paraph-test-'));
  if (template.storageDirectory) await cp(template.storageDirectory, storageDirectory, { recursive: true });
  return { databaseUrl, storageDirectory };
}

export async function listStoredKeys({ storageDirectory }: Pick<ServerData, 'storageDirectory'>): Promise<string[]> {
  const entries = await readdir(storageDirectory, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return files.map(({ parentPath, name }) => path.relative(storageDirectory, path.join(parentPath, name))).sort();
}

export async function deleteData({ databaseUrl, storageDirectory }: ServerData): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(storageDirectory, { recursive: true, force: true });
}
