import type { LocalFile } from '@/device/local-file';

export function convertBlob(blob: Blob, fileName: string): LocalFile {
  const mimeType = blob.type || 'application/octet-stream';
  return { uri: URL.createObjectURL(blob), fileName, mimeType, sizeBytes: blob.size };
}

export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}
