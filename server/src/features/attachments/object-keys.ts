import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';

/** The first segment spreads the objects of a disk store over 256 directories. */
export function generateObjectKey(): string {
  const uuid = randomUUID();
  return `${uuid.slice(0, 2)}/${uuid}/original`;
}

/** A file and the images rendered from it share this prefix, so they are deleted together. */
export function getKeyPrefix(objectKey: string): string {
  return posix.dirname(objectKey);
}
