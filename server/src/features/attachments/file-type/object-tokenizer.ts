import { AbstractRandomAccessTokenizer, EndOfStreamError } from 'strtok3';

import { type FileStorage, readObjectBytes } from '#infrastructure/storage/file-storage';

/** Parsers read a few bytes at a time, and each storage read opens a file or sends a request. */
const READ_AHEAD_BYTES = 128 * 1024;

/** Random access to a stored object, in the form that the file-type package reads. */
export class ObjectTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: { size: number };
  private readonly fileStorage: FileStorage;
  private readonly objectKey: string;
  private block: Buffer = Buffer.alloc(0);
  private blockStart = 0;

  constructor(fileStorage: FileStorage, objectKey: string, sizeBytes: number) {
    super();
    this.fileStorage = fileStorage;
    this.objectKey = objectKey;
    this.fileInfo = { size: sizeBytes };
  }

  /** Returns fewer than `length` bytes at the end of the object. */
  async readBytes(start: number, length: number): Promise<Buffer> {
    const end = Math.min(start + length, this.fileInfo.size);
    if (end <= start) return Buffer.alloc(0);

    if (start < this.blockStart || end > this.blockStart + this.block.length) {
      const blockEnd = Math.min(end + READ_AHEAD_BYTES, this.fileInfo.size);
      this.block = await readObjectBytes(this.fileStorage, this.objectKey, { start, end: blockEnd - 1 });
      this.blockStart = start;
    }
    return this.block.subarray(start - this.blockStart, end - this.blockStart);
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: { position: number; length: number; mayBeLess?: boolean },
  ): Promise<number> {
    const bytes = await this.readBytes(position, length);
    if (bytes.length < length && !mayBeLess) throw new EndOfStreamError();
    return bytes.copy(target);
  }
}
