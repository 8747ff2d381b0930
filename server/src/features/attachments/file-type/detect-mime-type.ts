import { ACCEPTED_MIME_TYPES } from '@paraph/api-schema';
import { fileTypeFromTokenizer } from 'file-type';

import type { FileStorage } from '#infrastructure/storage/file-storage';

import type { StoredAttachment } from '../attachment-queries';
import { detectCompoundFileType } from './compound-file';
import { isAudioOnlyMp4, isAudioOnlyWebm } from './media-tracks';
import { ObjectTokenizer } from './object-tokenizer';

/** PDF readers accept a header anywhere in the first 1,024 bytes, and web applications often emit white space first. */
const PDF_HEADER_BYTES = 1024;

/** Returns an accepted MIME type, or `undefined`. It reads only headers and indexes, never the whole object. */
export async function detectMimeType(
  fileStorage: FileStorage,
  { objectKey, sizeBytes, fileName }: Pick<StoredAttachment, 'objectKey' | 'sizeBytes' | 'fileName'>,
): Promise<string | undefined> {
  const tokenizer = new ObjectTokenizer(fileStorage, objectKey, sizeBytes);
  const header = await tokenizer.readBytes(0, PDF_HEADER_BYTES);
  if (header.toString().trimStart().startsWith('%PDF-')) return 'application/pdf';

  const detectedType = (await fileTypeFromTokenizer(tokenizer))?.mime;
  switch (detectedType) {
    case 'application/x-cfb':
      return detectCompoundFileType(tokenizer, fileName);
    case 'audio/x-m4a':
    case 'video/mp4':
      return (await isAudioOnlyMp4(tokenizer)) ? 'audio/mp4' : undefined;
    case 'video/3gpp':
      return (await isAudioOnlyMp4(tokenizer)) ? 'audio/3gpp' : undefined;
    case 'video/webm':
      return (await isAudioOnlyWebm(tokenizer)) ? 'audio/webm' : undefined;
    case 'audio/ogg; codecs=opus':
      return 'audio/ogg';
    case 'image/apng':
      return 'image/png';
    default:
      return ACCEPTED_MIME_TYPES.find((mimeType) => mimeType === detectedType);
  }
}
