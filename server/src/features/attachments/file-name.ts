import { getFileExtension, getMimeTypeExtensions } from '@paraph/api-schema';

/** File systems allow 255 bytes in a name. The rest is for the extension and a suffix such as " (2)". */
const MAX_STEM_BYTES = 240;

/**
 * Makes a name safe to show and to save on any device. The name ends with an extension of `mimeType`, so that another
 * program never opens the file as a type that the content check did not accept.
 */
export function normalizeFileName(fileName: string, mimeType: string): string {
  const safeName = fileName
    .normalize()
    .replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, '')
    .replace(/[/\\:*?"<>|]/g, '_')
    .trim();

  const extensions = getMimeTypeExtensions(mimeType);
  const hasValidExtension = extensions.includes(getFileExtension(safeName));
  const fullName = hasValidExtension ? safeName : `${safeName}.${extensions[0]}`;
  const dotIndex = fullName.lastIndexOf('.');
  const stem = fullName.slice(0, dotIndex).replace(/^[.\s]+/, '') || 'File';
  return truncateUtf8(stem, MAX_STEM_BYTES) + fullName.slice(dotIndex);
}

function truncateUtf8(text: string, maxBytes: number): string {
  return text.slice(0, new TextEncoder().encodeInto(text, new Uint8Array(maxBytes)).read);
}
