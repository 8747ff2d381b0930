import { mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, expect, it } from 'vitest';

import { createDiskFileStorage } from '../disk-file-storage';
import { readObjectBytes } from '../file-storage';

const storageDirectory = await mkdtemp(path.join(tmpdir(), 'paraph-storage-'));
const temporaryDirectory = path.join(storageDirectory, 'pending-writes');
const storage = createDiskFileStorage(storageDirectory);
const content = [Buffer.from('0123'), Buffer.from('456789')];

afterEach(() => rm(storageDirectory, { recursive: true, force: true }));

it('reads an inclusive byte range', async () => {
  await storage.writeObject('a/original', content);

  const bytes = await readObjectBytes(storage, 'a/original', { start: 2, end: 5 });

  expect(bytes.toString()).toBe('2345');
});

it('leaves no file when the content fails midway', async () => {
  async function* generateFailingContent() {
    yield* content;
    throw new Error('connection reset');
  }

  await expect(storage.writeObject('a/original', generateFailingContent())).rejects.toThrow('connection reset');

  expect(await readdir(storageDirectory, { recursive: true })).toEqual(['pending-writes']);
});

it('deletes the stale temporary file of a killed process at the next write', async () => {
  await storage.writeObject('a/original', content);
  await writeFile(path.join(temporaryDirectory, 'stale'), 'partial');
  await utimes(path.join(temporaryDirectory, 'stale'), 0, 0);
  await writeFile(path.join(temporaryDirectory, 'active'), 'partial');

  await storage.writeObject('b/original', content);

  expect(await readdir(temporaryDirectory)).toEqual(['active']);
});

it('deletes only the objects under the prefix', async () => {
  await storage.writeObject('a/original', content);
  await storage.writeObject('ab/original', content);

  await storage.deleteObjects('a');

  expect([await storage.hasObject('a/original'), await storage.hasObject('ab/original')]).toEqual([false, true]);
});

it('rejects a missing object before returning a stream', async () => {
  await expect(storage.readObject('a/missing')).rejects.toThrow('ENOENT');
});

it('rejects a key outside the storage directory', async () => {
  await expect(storage.readObject('../outside')).rejects.toThrow('key ../outside is outside');
});
