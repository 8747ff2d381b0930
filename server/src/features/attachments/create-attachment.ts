import { createHash } from 'node:crypto';

import { ApiError, FILE_REJECTION_MESSAGES, getContentErrorMessage } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { DAY_MS, getOffsetTime } from '#infrastructure/clock';
import type { ServiceContext } from '#infrastructure/context';
import type { FileStorage, ObjectContent } from '#infrastructure/storage/file-storage';

import { STORED_ATTACHMENT_COLUMNS, type StoredAttachment } from './attachment-queries';
import { normalizeFileName } from './file-name';
import { detectMimeType } from './file-type/detect-mime-type';
import { deleteScheduledObject, scheduleObjectDeletion } from './object-deletions';
import { generateObjectKey } from './object-keys';
import { measureFile } from './parse-stored-file';

const UNUSED_ATTACHMENT_LIFETIME_MS = 7 * DAY_MS;

export type AttachmentOwner = Pick<StoredAttachment, 'workspaceId' | 'uploadedBy'>;
export type StoredObject = Pick<StoredAttachment, 'objectKey' | 'sizeBytes' | 'sha256'>;
export type StoredFile = StoredObject & { fileName: string };

/** Calls `writeFile` with a new key, checks the file and inserts its row. Any failure deletes the object. */
export async function createAttachment(
  context: ServiceContext,
  owner: AttachmentOwner,
  writeFile: (objectKey: string) => Promise<StoredFile>,
): Promise<StoredAttachment> {
  const objectKey = generateObjectKey();
  await scheduleObjectDeletion(context, objectKey);
  try {
    return await insertAttachment(context, owner, await writeFile(objectKey));
  } catch (error) {
    await deleteScheduledObject(context, objectKey);
    throw error;
  }
}

/** Streams `content` to storage, computing its size and hash on the way. */
export async function writeHashedObject(
  fileStorage: FileStorage,
  objectKey: string,
  content: ObjectContent,
): Promise<StoredObject> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  async function* hashChunks(): AsyncGenerator<Uint8Array> {
    for await (const chunk of content) {
      hash.update(chunk);
      sizeBytes += chunk.length;
      yield chunk;
    }
  }
  await fileStorage.writeObject(objectKey, hashChunks());
  return { objectKey, sizeBytes, sha256: hash.digest('hex') };
}

async function insertAttachment(
  context: ServiceContext,
  owner: AttachmentOwner,
  file: StoredFile,
): Promise<StoredAttachment> {
  if (file.sizeBytes === 0) throw new ApiError('invalid_input', FILE_REJECTION_MESSAGES.empty);
  const mimeType = await detectMimeType(context.fileStorage, file);
  if (!mimeType) throw new ApiError('unsupported_file_type', getContentErrorMessage(file.fileName));
  const fileName = normalizeFileName(file.fileName, mimeType);
  const { pageCount, width, height } = await measureFile(context, { ...file, mimeType });

  return context.database.queryRow(sql`
    WITH cancelled_deletion AS (DELETE FROM pending_object_deletions WHERE object_key = ${file.objectKey})
    INSERT INTO attachments (workspace_id, uploaded_by, object_key, file_name, mime_type, size_bytes, sha256,
      page_count, width, height, created_at, expires_at)
    VALUES (${owner.workspaceId}, ${owner.uploadedBy}, ${file.objectKey}, ${fileName}, ${mimeType}, ${file.sizeBytes},
      ${file.sha256}, ${pageCount}, ${width}, ${height}, ${context.clock.getCurrentTime()},
      ${getOffsetTime(context.clock, UNUSED_ATTACHMENT_LIFETIME_MS)})
    RETURNING ${STORED_ATTACHMENT_COLUMNS}`);
}
