import { getAttachmentKind, type Input, MAX_OFFICE_TEXT_LENGTH, type Output } from '@paraph/api-schema';

import type { MemberContext } from '#infrastructure/context';

import { requireReadableAttachment } from './attachment-queries';
import { getAttachmentText } from './attachment-text';

export async function getOfficeText(
  context: MemberContext,
  { attachmentId }: Input<'getOfficeText'>,
): Promise<Output<'getOfficeText'>> {
  const { mimeType } = await requireReadableAttachment(context.database, context.member.id, attachmentId);
  // A PDF or an image may need OCR, which takes longer than a request may.
  if (getAttachmentKind(mimeType) !== 'office') return { status: 'unreadable', cause: 'unsupported_type' };

  const extractedText = await getAttachmentText(context, attachmentId);
  if (extractedText.status === 'unreadable') return extractedText;
  const text = extractedText.pages.filter(Boolean).join('\n\n');
  return {
    status: 'extracted',
    text: text.slice(0, MAX_OFFICE_TEXT_LENGTH),
    isTruncated: text.length > MAX_OFFICE_TEXT_LENGTH,
  };
}
