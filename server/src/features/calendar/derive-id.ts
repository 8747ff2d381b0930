import { createHmac } from 'node:crypto';

/** Returns a version 8 UUID that is the same for the same `key` and `name`, and does not reveal `name`. */
export function deriveId(key: string | Buffer, name: string): string {
  const digest = createHmac('sha256', key).update(name).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
