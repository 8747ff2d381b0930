import { type ApiConnection, type Attachment, buildHttpRequest, attachmentEndpoints } from '@paraph/api-schema';

import type { FileStore, StoredFile } from '@/device/file-store';
import type { FileTransfer, ProgressHandler } from '@/device/file-transfer';
import type { LocalFile } from '@/device/local-file';

/** A file on the server, in the outbox, or just picked. */
export type FileReference = Attachment | StoredFile | LocalFile;

/** Only an `Attachment` has a separate thumbnail; a file on the device is its own. */
export type FileVariant = 'original' | 'thumbnail';

/** Resolves with a local URI. */
export type FileLoader = (file: FileReference, variant: FileVariant, onProgress?: ProgressHandler) => Promise<string>;

interface FileLoaderDependencies {
  connection: ApiConnection;
  scopeId: string;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
}

export function getFileKey(file: FileReference): string {
  if ('id' in file) return file.id;
  return 'fileId' in file ? file.fileId : file.uri;
}

export function createFileLoader({ connection, scopeId, fileStore, fileTransfer }: FileLoaderDependencies): FileLoader {
  async function resolveStoredFile(file: StoredFile): Promise<string> {
    const localFile = await fileStore.resolveFile(file);
    if (!localFile) throw new Error(`fileId ${file.fileId} is not in the file store`);
    return localFile.uri;
  }

  return async (file, variant, onProgress) => {
    if ('uri' in file) return file.uri;
    if ('fileId' in file) return resolveStoredFile(file);

    const isOriginal = variant === 'original';
    const endpoint = isOriginal ? attachmentEndpoints.downloadAttachment : attachmentEndpoints.downloadThumbnail;
    const request = buildHttpRequest(connection, endpoint, { attachmentId: file.id });
    const fileName = isOriginal ? file.fileName : 'thumbnail.jpg';
    return fileTransfer.downloadFile(request, { scopeId, cacheKey: `${file.id}-${variant}`, fileName }, onProgress);
  };
}
