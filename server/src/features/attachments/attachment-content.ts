import type { ServiceContext } from '#infrastructure/context';
import type { PdfInspection } from '#infrastructure/file-processing/file-results';
import { inspectPdfOperation } from '#infrastructure/file-processing/operations';
import { readObjectBytes } from '#infrastructure/storage/file-storage';

import type { StoredAttachment } from './attachment-queries';
import { type AttachmentOwner, createAttachment, writeHashedObject } from './create-attachment';
import { parseStoredFile } from './parse-stored-file';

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

export function readAttachmentContent(
  context: ServiceContext,
  { objectKey }: Pick<StoredAttachment, 'objectKey'>,
): Promise<Buffer> {
  return readObjectBytes(context.fileStorage, objectKey);
}

/** Unlike `Attachment.pageCount`, this covers a PDF of any size and gives the cause of a failure. */
export function inspectPdfAttachment(context: ServiceContext, attachment: StoredAttachment): Promise<PdfInspection> {
  return parseStoredFile(context, attachment, inspectPdfOperation, {});
}
