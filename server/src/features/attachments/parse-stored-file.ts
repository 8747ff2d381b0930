import { getAttachmentKind } from '@paraph/api-schema';

import type { ServiceContext } from '#infrastructure/context';
import { type FileOperation, isResourceLimitError } from '#infrastructure/file-processing/file-operation';
import type { FileInput, UnreadableFile } from '#infrastructure/file-processing/file-results';
import { inspectImageOperation, inspectPdfOperation } from '#infrastructure/file-processing/operations';
import { readObjectBytes } from '#infrastructure/storage/file-storage';

import type { StoredAttachment } from './attachment-queries';

/** A parser needs the whole file in memory, which must stay flat during uploads. */
const MAX_MEASURED_FILE_BYTES = 10 * 1024 * 1024;

type TypedObject = Pick<StoredAttachment, 'objectKey' | 'mimeType' | 'sizeBytes'>;

/** Runs `operation` on a stored file. A file that exceeds the CPU time or memory limit is unreadable as `too_large`. */
export async function parseStoredFile<TOptions extends object, TOutput>(
  context: ServiceContext,
  { objectKey, mimeType }: TypedObject,
  operation: FileOperation<FileInput & NoInfer<TOptions>, TOutput>,
  options: TOptions,
): Promise<TOutput | UnreadableFile> {
  try {
    return await context.fileProcessor.runOperation(operation, async () => ({
      ...options,
      mimeType,
      content: await readObjectBytes(context.fileStorage, objectKey),
    }));
  } catch (error) {
    if (!isResourceLimitError(error)) throw error;
    context.logger.warn({ err: error, objectKey }, 'file operation exceeded a limit');
    return { status: 'unreadable', cause: 'too_large' };
  }
}

/** Returns the page count of a PDF or the size of an image. A file that cannot be parsed can still be shared. */
export async function measureFile(
  context: ServiceContext,
  file: TypedObject,
): Promise<{ pageCount?: number; width?: number; height?: number }> {
  const kind = getAttachmentKind(file.mimeType);
  if (file.sizeBytes > MAX_MEASURED_FILE_BYTES || (kind !== 'pdf' && kind !== 'image')) return {};
  try {
    const inspection = await (kind === 'pdf'
      ? parseStoredFile(context, file, inspectPdfOperation, {})
      : parseStoredFile(context, file, inspectImageOperation, {}));
    return inspection.status === 'inspected' ? inspection : {};
  } catch (error) {
    context.logger.error({ err: error, objectKey: file.objectKey }, 'file inspection failed');
    return {};
  }
}
