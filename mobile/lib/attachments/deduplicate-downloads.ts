import type { HttpRequest } from '@paraph/api-schema';

import type { DownloadTarget, FileTransfer, ProgressHandler } from '@/device/file-transfer';

type DownloadFile = (request: HttpRequest, target: DownloadTarget, onProgress: ProgressHandler) => Promise<string>;

interface ActiveDownload {
  result: Promise<string>;
  progressHandlers: ProgressHandler[];
}

/** Concurrent calls for one target share a download, and each receives its progress. */
export function deduplicateDownloads(downloadFile: DownloadFile): FileTransfer['downloadFile'] {
  const activeDownloads = new Map<string, ActiveDownload>();

  function startDownload(key: string, request: HttpRequest, target: DownloadTarget): ActiveDownload {
    const progressHandlers: ProgressHandler[] = [];
    const reportProgress: ProgressHandler = (progress) => progressHandlers.forEach((handler) => handler(progress));
    const result = downloadFile(request, target, reportProgress).finally(() => activeDownloads.delete(key));
    const download = { result, progressHandlers };
    activeDownloads.set(key, download);
    return download;
  }

  return (request, target, onProgress) => {
    const key = `${target.scopeId}/${target.cacheKey}`;
    const download = activeDownloads.get(key) ?? startDownload(key, request, target);
    if (onProgress) download.progressHandlers.push(onProgress);
    return download.result;
  };
}
