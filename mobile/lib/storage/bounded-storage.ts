import { ignoreError } from '@/lib/errors';

import type { StringStorage } from './key-value-store';

// Android limits AsyncStorage to 2 MB a row and 6 MB in total. The cache leaves half of it to the outbox and drafts.
const MAX_CACHE_BYTES = 3_000_000;
const MAX_CACHE_ROW_BYTES = 1_000_000;
/** Every row counts as at least one SQLite page, which also bounds the number of rows. */
const MIN_ROW_BYTES = 4096;
const INDEX_KEY = 'cache-index';

/** Maps each key to its size in bytes, least recently used first. */
type CacheIndex = Map<string, number>;

/** A cache over `storage` that evicts its least recently used rows. A row above MAX_CACHE_ROW_BYTES is not stored. */
export function createBoundedStorage(storage: StringStorage): StringStorage {
  let index: CacheIndex | undefined;
  let previousOperation: Promise<unknown> = Promise.resolve();

  /** Runs operations one at a time, so that the index always matches the rows. */
  function runOperation<TResult>(operation: (index: CacheIndex) => Promise<TResult>): Promise<TResult> {
    const result = previousOperation.then(async () => {
      index ??= new Map(JSON.parse((await storage.getItem(INDEX_KEY)) ?? '[]') as [string, number][]);
      return operation(index);
    });
    previousOperation = result.catch(ignoreError);
    return result;
  }

  async function readRow(index: CacheIndex, key: string): Promise<string | null> {
    const sizeBytes = index.get(key);
    if (sizeBytes === undefined) return null;
    index.delete(key);
    index.set(key, sizeBytes);
    return storage.getItem(key);
  }

  async function deleteRow(index: CacheIndex, key: string): Promise<void> {
    await storage.removeItem(key);
    index.delete(key);
  }

  async function writeRow(index: CacheIndex, key: string, value: string): Promise<void> {
    const sizeBytes = Math.max(new TextEncoder().encode(key + value).length, MIN_ROW_BYTES);
    if (sizeBytes > MAX_CACHE_ROW_BYTES) return deleteRow(index, key);

    index.delete(key);
    let totalBytes = [...index.values()].reduce((sum, rowBytes) => sum + rowBytes, sizeBytes);
    for (const [oldestKey, rowBytes] of index) {
      if (totalBytes <= MAX_CACHE_BYTES) break;
      await deleteRow(index, oldestKey);
      totalBytes -= rowBytes;
    }
    // The index is written first, so that a crash leaves no row that can never be evicted.
    index.set(key, sizeBytes);
    await storage.setItem(INDEX_KEY, JSON.stringify([...index]));
    await storage.setItem(key, value);
  }

  return {
    getItem: (key) => runOperation((index) => readRow(index, key)),
    setItem: (key, value) => runOperation((index) => writeRow(index, key, value)),
    removeItem: (key) => runOperation((index) => deleteRow(index, key)),
    getAllKeys: () => runOperation(() => storage.getAllKeys()),
  };
}
