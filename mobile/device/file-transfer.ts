import type { Attachment, HttpRequest } from '@paraph/api-schema';

import type { LocalFile } from './local-file';

/** `progress` runs from 0 to 1. */
export type ProgressHandler = (progress: number) => void;

export interface UploadOptions {
  /** The first call has 0 and precedes the connection, so a stalled upload shows as running. */
  onProgress?: ProgressHandler;
  signal?: AbortSignal;
}

export interface DownloadTarget {
  scopeId: string;
  /** Identifies content that never changes, such as an attachment id. */
  cacheKey: string;
  /** The name that other apps see when the file is shared. */
  fileName: string;
}

/** Both methods reject with `ApiError` or `NetworkError`. */
export interface FileTransfer {
  /** Sends the multipart fields `fileName` and `file`. After an abort it rejects with an error named `AbortError`. */
  uploadFile(request: HttpRequest, file: LocalFile, options?: UploadOptions): Promise<Attachment>;
  /** Resolves with the local URI. A cached file needs no network, and concurrent calls share one download. */
  downloadFile(request: HttpRequest, target: DownloadTarget, onProgress?: ProgressHandler): Promise<string>;
}
