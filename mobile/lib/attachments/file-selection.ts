import { getFileErrorMessage, getMimeTypeExtensions, MAX_MESSAGE_ATTACHMENTS } from '@paraph/api-schema';

import type { PickOptions } from '@/device/file-picker';
import type { LocalFile } from '@/device/local-file';

import { resolveMimeType } from './file-details';

export const FILE_COUNT_ERROR_MESSAGE = `You can attach up to ${MAX_MESSAGE_ATTACHMENTS} files at a time.`;

export interface FileSelection {
  acceptedFiles: LocalFile[];
  /** One text for each distinct reason. */
  errorMessages: string[];
}

/** Applies the server's limits before the upload. */
export function selectFiles(files: LocalFile[], { maxFileCount, mimeTypes }: PickOptions): FileSelection {
  const acceptedFiles: LocalFile[] = [];
  const fileNamesByErrorMessage = new Map<string, string[]>();
  for (const file of files) {
    const countErrorMessage = acceptedFiles.length >= maxFileCount ? FILE_COUNT_ERROR_MESSAGE : undefined;
    const errorMessage = getTypeErrorMessage(file, mimeTypes) ?? getFileErrorMessage(file) ?? countErrorMessage;
    if (errorMessage)
      fileNamesByErrorMessage.set(errorMessage, [...(fileNamesByErrorMessage.get(errorMessage) ?? []), file.fileName]);
    else acceptedFiles.push(file);
  }
  const errorMessages = Array.from(fileNamesByErrorMessage, ([errorMessage, fileNames]) =>
    fileNames.length === 1
      ? `“${fileNames[0]}” wasn’t added. ${errorMessage}`
      : `${fileNames.length} files weren’t added. ${errorMessage}`,
  );
  return { acceptedFiles, errorMessages };
}

function getTypeErrorMessage(file: LocalFile, mimeTypes: string[] | undefined): string | undefined {
  if (!mimeTypes || mimeTypes.includes(resolveMimeType(file))) return undefined;
  const typeNames = mimeTypes.map((mimeType) => getMimeTypeExtensions(mimeType)[0]?.toUpperCase());
  return `Only ${typeNames.join(', ')} files can be used here.`;
}
