import { randomUUID } from 'node:crypto';
import { access, mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { FileStorage } from './file-storage';

const OWNER_ONLY_DIRECTORY_MODE = 0o700;

export function createDiskFileStorage(storageDirectory: string): FileStorage {
  const rootDirectory = path.resolve(storageDirectory);

  function resolveKey(key: string): string {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) throw new Error(`key ${key} is outside ${rootDirectory}`);
    return filePath;
  }

  return {
    async writeObject(key, content) {
      const filePath = resolveKey(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
      try {
        await writeFile(temporaryPath, content, { flush: true });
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
