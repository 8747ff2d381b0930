import { type Attachment, type HttpRequest, NetworkError, parseErrorResponse } from '@paraph/api-schema';
import { get, set } from 'idb-keyval';

import type { FileTransfer, UploadOptions } from '@/device/file-transfer';
import { deduplicateDownloads } from '@/lib/attachments/deduplicate-downloads';

import { readBlob } from './blob-files';
import { DOWNLOAD_KEY_SUFFIX } from './browser-file-store';

export const browserFileTransfer: FileTransfer = {
  async uploadFile(request, file, options = {}) {
    options.onProgress?.(0);
    const formData = new FormData();
    formData.append('fileName', file.fileName);
    formData.append('file', await readBlob(file.uri));
    const responseBody = await sendRequest(request, formData, options);
    return JSON.parse(await responseBody.text()) as Attachment;
  },
  downloadFile: deduplicateDownloads(async (request, { scopeId, cacheKey }, onProgress) => {
    const cachedBlob = await get<Blob>([scopeId, cacheKey, DOWNLOAD_KEY_SUFFIX]);
    if (cachedBlob) return URL.createObjectURL(cachedBlob);
    const blob = await sendRequest(request, null, { onProgress });
    await set([scopeId, cacheKey, DOWNLOAD_KEY_SUFFIX], blob);
    return URL.createObjectURL(blob);
  }),
};

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
async function sendRequest(request: HttpRequest, body: FormData | null, options: UploadOptions): Promise<Blob> {
  const { onProgress, signal } = options;
  signal?.throwIfAborted();
  const xhr = new XMLHttpRequest();
  xhr.open(request.method, request.url);
  xhr.responseType = 'blob';
  Object.entries(request.headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
  const progressTarget = body ? xhr.upload : xhr;
  progressTarget.onprogress = ({ loaded, total }) => onProgress?.(total > 0 ? loaded / total : 0);
  signal?.addEventListener('abort', () => xhr.abort());

  await new Promise((resolve, reject) => {
    xhr.onload = resolve;
    xhr.onerror = () => reject(new NetworkError());
    xhr.onabort = () => reject(new DOMException('signal aborted the upload', 'AbortError'));
    xhr.send(body);
  });
  const responseBody = xhr.response as Blob;
  if (xhr.status >= 400) throw parseErrorResponse(xhr.status, await responseBody.text());
  return responseBody;
}
