import { ApiError, type Message, UnexpectedResponseError } from '@paraph/api-schema';

import type { StoredFile } from '@/device/file-store';
import { createMissingFileError } from '@/lib/errors';

import { type ChatContext, setStateEntry } from './chat-context';
import type { OutboxEntry } from './outbox-entry';
import type { OutboxQueue } from './outbox-queue';

export interface DeliveryContext extends ChatContext {
  queue: OutboxQueue;
  /** Aborted when the entry is removed or the engine stops. */
  signal: AbortSignal;
}

/** An expired session is not permanent: the outbox is kept until the user signs in again. */
export function isPermanentRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status < 500 && error.code !== 'rate_limited' && error.code !== 'unauthenticated';
}

/** Makes one attempt to upload the entry's remaining files and to send its message. */
export async function deliverEntry(context: DeliveryContext, entry: OutboxEntry): Promise<Message> {
  const { conversationId, parentId, idempotencyKey, text, voice } = entry;
  const attachmentIds = await uploadFiles(context, entry).finally(() => {
    setStateEntry(context.store, 'uploadProgress', idempotencyKey, undefined);
  });
  if (context.signal.aborted) throw new Error(`Delivery of idempotencyKey ${idempotencyKey} was aborted`);

  try {
    const message = await context.transport.sendMessage({
      conversationId,
      parentId,
      idempotencyKey,
      text,
      attachmentIds,
      voiceDurationSec: voice?.durationSec,
      voiceWaveform: voice?.waveform,
    });
    return requireRecord(message);
  } catch (error) {
    const hasEarlierUploads = entry.attachmentIds.length > 0;
    if (!hasEarlierUploads || !isExpiredUpload(error)) throw error;
    return deliverEntry(context, { ...entry, attachmentIds: [] });
  }
}

/** Another site may answer 200 with JSON of its own, which must not count as an acknowledgement. */
function requireRecord<TRecord extends { id: string }>(response: TRecord | null): TRecord {
  if (typeof response?.id !== 'string') throw new UnexpectedResponseError();
  return response;
}

function isExpiredUpload(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found' && error.fieldErrors?.attachmentIds !== undefined;
}

async function uploadFiles(context: DeliveryContext, entry: OutboxEntry): Promise<string[]> {
  const { fileStore, queue, signal, store, transport } = context;
  const totalBytes = Math.max(sumBytes(entry.files), 1);
  let { attachmentIds } = entry;

  for (const storedFile of entry.files.slice(attachmentIds.length)) {
    const file = await fileStore.resolveFile(storedFile);
    if (!file) throw createMissingFileError(storedFile.fileName);

    const uploadedBytes = sumBytes(entry.files.slice(0, attachmentIds.length));
    const reportProgress = (fileProgress: number): void => {
      const percent = Math.round((100 * (uploadedBytes + fileProgress * file.sizeBytes)) / totalBytes);
      setStateEntry(store, 'uploadProgress', entry.idempotencyKey, percent / 100);
    };
    const attachment = await transport.uploadFile(file, { signal, onProgress: reportProgress });
    attachmentIds = [...attachmentIds, requireRecord(attachment).id];
    queue.updateEntry(entry.idempotencyKey, { attachmentIds });
  }
  return attachmentIds;
}

function sumBytes(files: StoredFile[]): number {
  return files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}
