import { ACCEPTED_MIME_TYPES, getAttachmentKind, getFileExtension, getMimeTypeExtensions } from '@paraph/api-schema';

import type { FileMetadata } from '@/device/local-file';
import { formatCount, joinDetails } from '@/lib/format/text';

const BYTES_PER_KILOBYTE = 1024;

export type FileCategory = 'pdf' | 'image' | 'audio' | 'document' | 'spreadsheet' | 'presentation';

export function getFileCategory(file: FileMetadata): FileCategory {
  const mimeType = resolveMimeType(file);
  const kind = getAttachmentKind(mimeType);
  if (kind && kind !== 'office') return kind;
  if (/spreadsheet|excel/.test(mimeType)) return 'spreadsheet';
  return /presentation|powerpoint/.test(mimeType) ? 'presentation' : 'document';
}

/** "PDF · 12 pages · 348 KB" */
export function formatFileDetails(file: FileMetadata & { pageCount?: number | null }): string {
  const [extension] = getMimeTypeExtensions(resolveMimeType(file));
  const pageCountText = file.pageCount ? formatCount(file.pageCount, 'page') : undefined;
  return joinDetails(extension?.toUpperCase(), pageCountText, formatFileSize(file.sizeBytes));
}

/** "348 KB" or "2.4 MB" */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((kilobytes / BYTES_PER_KILOBYTE).toFixed(1))} MB`;
}

/** "1.2 MB of 4.8 MB" */
export function formatTransferProgress(progress: number, sizeBytes: number): string {
  return `${formatFileSize(progress * sizeBytes)} of ${formatFileSize(sizeBytes)}`;
}

/** The cells of a spreadsheet row get a visible separator, and an empty cell a dash. */
export function splitTextLines(text: string, file: FileMetadata): string[] {
  const lines = text.split('\n');
  if (getFileCategory(file) !== 'spreadsheet') return lines;
  return lines.map((line) => line && joinDetails(...line.split('\t').map((cell) => cell || '–')));
}

/** A picker may report a generic or unofficial `mimeType`; the extension then decides. */
export function resolveMimeType({ fileName, mimeType }: FileMetadata): string {
  if (ACCEPTED_MIME_TYPES.includes(mimeType)) return mimeType;
  const extension = getFileExtension(fileName);
  return ACCEPTED_MIME_TYPES.find((candidate) => getMimeTypeExtensions(candidate).includes(extension)) ?? mimeType;
}
