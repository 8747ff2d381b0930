import { getFileRefusal, getMimeTypeExtensions, MAX_MESSAGE_ATTACHMENTS } from '@paraph/api-schema';

import type { PickOptions } from '@/device/file-picker';
import type { LocalFile } from '@/device/local-file';

import { resolveMimeType } from './file-details';

export const FILE_COUNT_REFUSAL = `You can attach up to ${MAX_MESSAGE_ATTACHMENTS} files at a time.`;

export interface FileSelection {
  acceptedFiles: LocalFile[];
  /** One text for each distinct reason. */
  refusalMessages: string[];
}

/** Applies the server's limits before the upload. */
export function selectFiles(files: LocalFile[], { maxFileCount, mimeTypes }: PickOptions): FileSelection {
  const acceptedFiles: LocalFile[] = [];
  const fileNamesByRefusal = new Map<string, string[]>();
  for (const file of files) {
    const countRefusal = acceptedFiles.length >= maxFileCount ? FILE_COUNT_REFUSAL : undefined;
    const refusal = getTypeRefusal(file, mimeTypes) ?? getFileRefusal(file) ?? countRefusal;
    if (refusal) fileNamesByRefusal.set(refusal, [...(fileNamesByRefusal.get(refusal) ?? []), file.fileName]);
    else acceptedFiles.push(file);
  }
  const refusalMessages = Array.from(fileNamesByRefusal, ([refusal, fileNames]) =>
    fileNames.length === 1
      ? `“${fileNames[0]}” wasn’t added. ${refusal}`
      : `${fileNames.length} files weren’t added. ${refusal}`,
  );
  return { acceptedFiles, refusalMessages };
}

function getTypeRefusal(file: LocalFile, mimeTypes: string[] | undefined): string | undefined {
  if (!mimeTypes || mimeTypes.includes(resolveMimeType(file))) return undefined;
  const typeNames = mimeTypes.map((mimeType) => getMimeTypeExtensions(mimeType)[0]?.toUpperCase());
  return `Only ${typeNames.join(', ')} files can be used here.`;
}
