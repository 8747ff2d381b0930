import { getAttachmentKind } from '@paraph/api-schema';

import { inspectPdfAttachment } from '#features/attachments/attachment-content';
import type { StoredAttachment } from '#features/attachments/attachment-queries';
import { getAttachmentText } from '#features/attachments/attachment-text';
import type { ServiceContext } from '#infrastructure/context';

/** At most one member is set. With none, the page offers only the download. */
export interface FilePreview {
  /** The dimensions reserve each page's space before its image loads. */
  pages?: { number: number; width: number | null; height: number | null }[];
  text?: string;
  isAudio?: boolean;
}

export async function getFilePreview(context: ServiceContext, attachment: StoredAttachment): Promise<FilePreview> {
  switch (getAttachmentKind(attachment.mimeType)) {
    case 'pdf':
      return getPdfPreview(context, attachment);
    case 'image':
      return { pages: [{ number: 1, width: attachment.width, height: attachment.height }] };
    case 'audio':
      return { isAudio: true };
    default: {
      const extractedText = await getAttachmentText(context, attachment.id);
      return extractedText.status === 'extracted' ? { text: extractedText.pages.join('\n\n') } : {};
    }
  }
}

async function getPdfPreview(context: ServiceContext, attachment: StoredAttachment): Promise<FilePreview> {
  const inspection = await inspectPdfAttachment(context, attachment);
  if (inspection.status !== 'inspected') return {};
  const pages = inspection.pageSizes.map(({ width, height }, index) => ({
    number: index + 1,
    width: Math.round(width),
    height: Math.round(height),
  }));
  return { pages };
}
