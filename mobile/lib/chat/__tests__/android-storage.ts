import type { StringStorage } from '@/lib/storage/key-value-store';

const MAX_ROW_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

/** An in-memory AsyncStorage that enforces Android's limits. */
export class AndroidStorage implements StringStorage {
  private readonly rows = new Map<string, Buffer>();

  async getItem(key: string): Promise<string | null> {
    return this.rows.get(key)?.toString() ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    const row = Buffer.from(value);
    const totalBytes = [...new Map(this.rows).set(key, row).values()].reduce((sum, { length }) => sum + length, 0);
    if (row.length > MAX_ROW_BYTES) throw new Error(`key ${key} has ${row.length} bytes, above MAX_ROW_BYTES`);
    if (totalBytes > MAX_TOTAL_BYTES) throw new Error(`totalBytes ${totalBytes} exceeds MAX_TOTAL_BYTES`);
    this.rows.set(key, row);
  }

  async removeItem(key: string): Promise<void> {
    this.rows.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.rows.keys()].sort();
  }
}
