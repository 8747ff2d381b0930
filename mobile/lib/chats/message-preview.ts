import { getAttachmentKind, type Message } from '@paraph/api-schema';

import { formatDuration } from '@/lib/format/duration';
import { formatCount, joinDetails } from '@/lib/format/text';

/** No row shows more, and native text layout would otherwise measure all 10,000 characters of a message. */
const MAX_PREVIEW_LENGTH = 300;

export function formatTextPreview(text: string): string {
  return text.trim().slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

/** One line for a list: the text, or else a description of the voice clip or the files. */
export function formatMessagePreview({ deleted, text, voiceDurationSec, attachments }: Message): string {
  if (deleted) return 'Message deleted';
  if (text) return formatTextPreview(text);
  if (voiceDurationSec) return joinDetails('Voice message', formatDuration(voiceDurationSec));

  const hasOnlyImages = attachments.every(({ mimeType }) => getAttachmentKind(mimeType) === 'image');
  if (attachments.length > 1) return formatCount(attachments.length, hasOnlyImages ? 'photo' : 'file');
  return hasOnlyImages ? 'Photo' : (attachments[0]?.fileName ?? '');
}
