import { ignoreError } from '@/lib/errors';
import type { KeyValueStore } from '@/lib/storage/key-value-store';

/**
 * Returns the rows under `keyPrefix` that have `version`, by the rest of their key. A row of another version stays
 * stored for the app version that wrote it. So does one that cannot be read, which must not hide the others.
 */
export async function readStoredRows<TRow extends { version: number }>(
  storage: KeyValueStore,
  keyPrefix: string,
  version: number,
): Promise<Map<string, TRow>> {
  const rowsById = new Map<string, TRow>();
  for (const key of await storage.listKeys(keyPrefix)) {
    const row = await storage.readValue<TRow>(key).catch(ignoreError);
    if (row?.version === version) rowsById.set(key.slice(keyPrefix.length), row);
  }
  return rowsById;
}
