import {
  type MailBlock,
  type MailBody,
  type MailSpan,
  MAX_MAIL_BODY_LENGTH,
  MAX_MAIL_BODY_SPANS,
  removeUnstorableCharacters,
} from '@paraph/api-schema';

import { linkAddresses } from './links';

/** Links the addresses in the text, and truncates it at MAX_MAIL_BODY_LENGTH or MAX_MAIL_BODY_SPANS. */
export function finishBody(sourceBlocks: MailBlock[]): Omit<MailBody, 'hasBlockedImages'> {
  let remainingLength = MAX_MAIL_BODY_LENGTH;
  let remainingSpanCount = MAX_MAIL_BODY_SPANS;
  let isTruncated = false;

  function finishSpan(span: MailSpan): MailSpan[] {
    if (isTruncated) return [];
    const spans = linkAddresses({ ...span, text: removeUnstorableCharacters(span.text.slice(0, remainingLength)) });
    const retainedSpans = spans.slice(0, remainingSpanCount);
    remainingLength -= span.text.length + (span.url?.length ?? 0);
    remainingSpanCount -= spans.length;
    isTruncated = remainingLength < 0 || remainingSpanCount < 0;
    return retainedSpans;
  }

  const blocks: MailBlock[] = [];
  for (const block of sourceBlocks) {
    isTruncated ||= blocks.length === MAX_MAIL_BODY_SPANS;
    if (isTruncated) break;
    if (block.type === 'table') {
      blocks.push({ ...block, rows: block.rows.map((cells) => cells.map((spans) => spans.flatMap(finishSpan))) });
    } else {
      blocks.push('spans' in block ? { ...block, spans: block.spans.flatMap(finishSpan) } : block);
    }
  }
  return { blocks, isTruncated };
}
