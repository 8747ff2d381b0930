import { randomUUID } from 'node:crypto';
import { access, mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DAY_MS } from '#infrastructure/clock';

import type { FileStorage } from './file-storage';

const PRIVATE_DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };

export function createDiskFileStorage(storageDirectory: string): FileStorage {
  const rootDirectory = path.resolve(storageDirectory);
  const temporaryDirectory = path.join(rootDirectory, 'pending-writes');

  function resolveKey(key: string): string {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) throw new Error(`key ${key} is outside ${rootDirectory}`);
    return filePath;
  }

  return {
    async writeObject(key, content) {
      const filePath = resolveKey(key);
      const temporaryPath = path.join(temporaryDirectory, randomUUID());
      await mkdir(temporaryDirectory, PRIVATE_DIRECTORY_OPTIONS);
      await deleteStaleFiles(temporaryDirectory);
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await mkdir(path.dirname(filePath), PRIVATE_DIRECTORY_OPTIONS);
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
      await syncParentDirectories(filePath, rootDirectory);
    },
    async readObject(key, range) {
      const file = await open(resolveKey(key));
      return file.createReadStream(range);
    },
    async hasObject(key) {
      try {
        await access(resolveKey(key));
        return true;
      } catch {
        return false;
      }
    },
    async deleteObjects(keyPrefix) {
      await rm(resolveKey(keyPrefix), { recursive: true, force: true });
    },
  };
}

/** A process that is killed during a write leaves its temporary file behind. */
async function deleteStaleFiles(temporaryDirectory: string): Promise<void> {
  for (const fileName of await readdir(temporaryDirectory)) {
    const filePath = path.join(temporaryDirectory, fileName);
    // stat fails when a concurrent write has just renamed its file.
    const stats = await stat(filePath).catch(() => undefined);
    if (stats && stats.mtimeMs < Date.now() - DAY_MS) await rm(filePath, { force: true });
  }
}

/** A new directory entry survives a power loss only after fsync of its directory. Windows cannot open a directory. */
async function syncParentDirectories(entryPath: string, rootDirectory: string): Promise<void> {
  if (entryPath === rootDirectory || process.platform === 'win32') return;
  const parentPath = path.dirname(entryPath);
  const directory = await open(parentPath);
  try {
    await directory.sync();
  } finally {
    await directory.close();
  }
  await syncParentDirectories(parentPath, rootDirectory);
}
