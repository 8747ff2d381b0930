import { buffer } from 'node:stream/consumers';

import type { ServiceContext } from '#infrastructure/context';

import type { StoredAttachment } from './attachment-queries';
import { type AttachmentOwner, createAttachment, writeHashedObject } from './create-attachment';

export interface NewAttachment extends AttachmentOwner {
  fileName: string;
  content: Uint8Array;
}

/**
 * Stores a file that the server holds in memory, with the type check of an upload. Call it before the transaction that
 * references the attachment: if that transaction rolls back, the attachment expires.
 */
export function storeAttachment(
  context: ServiceContext,
  { fileName, content, ...owner }: NewAttachment,
): Promise<StoredAttachment> {
  return createAttachment(context, owner, async (objectKey) => ({
    ...(await writeHashedObject(context.fileStorage, objectKey, [content])),
    fileName,
  }));
}

export async function readAttachmentContent(
  context: ServiceContext,
  { objectKey }: Pick<StoredAttachment, 'objectKey'>,
): Promise<Buffer> {
  return buffer(await context.fileStorage.readObject(objectKey));
}
