import {
  type Attachment,
  type HttpRequest,
  NetworkError,
  parseErrorResponse,
  parseResponse,
  UnexpectedResponseError,
} from '@paraph/api-schema';
import { Directory, File, FileMode, UploadType } from 'expo-file-system';

import { deduplicateDownloads } from '@/lib/attachments/deduplicate-downloads';
import { sanitizePathSegment } from '@/lib/attachments/file-names';

import type { DownloadTarget, FileTransfer, ProgressHandler, UploadOptions } from '../file-transfer';
import type { LocalFile } from '../local-file';
import { deleteIfExists, encodeDirectoryName, getDownloadDirectory, requireFile } from './scope-directories';

const SNIFFED_BYTE_COUNT = 512;
/** A tag after an optional UTF-8 byte order mark. No file type that the server accepts starts like this. */
const MARKUP_PATTERN = /^(\xef\xbb\xbf)?\s*<[!?a-z]/i;

export const nativeFileTransfer: FileTransfer = { uploadFile, downloadFile: deduplicateDownloads(downloadFile) };

async function uploadFile(request: HttpRequest, file: LocalFile, options: UploadOptions = {}): Promise<Attachment> {
  const { onProgress, signal } = options;
  onProgress?.(0);
  const response = await requireFile(file)
    .upload(request.url, {
      headers: request.headers,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mimeType,
      // The file part carries the name on disk, which is a generated id.
      parameters: { fileName: file.fileName },
      // iOS's default background session waits for an unreachable server instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(calculateProgress(bytesSent, totalBytes)),
      signal,
    })
    .catch((error: unknown) => {
      throw signal?.aborted ? error : new NetworkError(error);
    });
  return parseResponse(response.status, response.body) as Attachment;
}

async function downloadFile(
  request: HttpRequest,
  target: DownloadTarget,
  onProgress: ProgressHandler,
): Promise<string> {
  const scopeDirectory = getDownloadDirectory(target.scopeId);
  const entryName = encodeDirectoryName(target.cacheKey);
  const cachedFile = new File(scopeDirectory, entryName, sanitizePathSegment(target.fileName));
  if (cachedFile.exists) return cachedFile.uri;

  // Android streams into the destination, so an interrupted download would look like a cached file.
  const partialFile = new File(scopeDirectory, `${entryName}.partial`);
  try {
    new Directory(scopeDirectory, entryName).create({ intermediates: true, idempotent: true });
    await File.downloadFileAsync(request.url, partialFile, {
      headers: request.headers,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(calculateProgress(bytesWritten, totalBytes)),
    });
    if (isWebPage(partialFile)) throw new UnexpectedResponseError();
    await partialFile.move(cachedFile);
    return cachedFile.uri;
  } catch (error) {
    deleteIfExists(partialFile);
    if (error instanceof UnexpectedResponseError) throw error;
    throw isStatusError(error) ? await fetchResponseError(request) : new NetworkError(error);
  }
}

/** `downloadFileAsync` reports no Content-Type, and a captive portal's page must not be cached as the file. */
function isWebPage(file: File): boolean {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return MARKUP_PATTERN.test(String.fromCharCode(...handle.readBytes(SNIFFED_BYTE_COUNT)));
  } finally {
    handle.close();
  }
}

function isStatusError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('response has status');
}

/** `downloadFileAsync` discards an error response's body, so this repeats the request for one byte. */
async function fetchResponseError({ url, headers }: HttpRequest): Promise<Error> {
  try {
    const response = await fetch(url, { headers: { ...headers, Range: 'bytes=0-0' } });
    return parseErrorResponse(response.status, await response.text());
  } catch (error) {
    return new NetworkError(error);
  }
}

/** `totalBytes` is -1 without a Content-Length header. */
function calculateProgress(transferredBytes: number, totalBytes: number): number {
  return totalBytes > 0 ? transferredBytes / totalBytes : 0;
}
