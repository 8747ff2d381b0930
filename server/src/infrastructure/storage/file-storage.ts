import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in HTTP's Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export type ObjectContent = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** An object store. A key is a slash-separated path that the server generates; it never contains user input. */
export interface FileStorage {
  /** Resolves once the object is durable. If `content` or the write fails, nothing is stored. */
  writeObject(key: string, content: ObjectContent): Promise<void>;
  /** Rejects if the object does not exist. The caller consumes or destroys the stream. */
  readObject(key: string, range?: ByteRange): Promise<Readable>;
  hasObject(key: string): Promise<boolean>;
  /** Deletes every object whose key starts with `keyPrefix` and a slash. */
  deleteObjects(keyPrefix: string): Promise<void>;
}

export async function readObjectBytes(fileStorage: FileStorage, key: string, range?: ByteRange): Promise<Buffer> {
  const stream = await fileStorage.readObject(key, range);
  return Buffer.concat((await stream.toArray()) as Buffer[]);
}
