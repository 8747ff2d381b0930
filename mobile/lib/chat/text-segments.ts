import type { Mention } from '@paraph/api-schema';
import { find as findLinks } from 'linkifyjs';

/** Other schemes, such as `file:`, could open something on the reader's phone. */
const ALLOWED_URL_PATTERN = /^(https?|mailto):/i;

export type MessageSegment = { type: 'text' | 'mention'; text: string } | { type: 'link'; text: string; url: string };

interface TextRange {
  start: number;
  end: number;
  url?: string;
}

/** Splits `text` into plain text, links and mentions. Of two overlapping ranges, the earlier one wins. */
export function splitMessageText(text: string, mentions: Mention[]): MessageSegment[] {
  const links = findLinks(text, { defaultProtocol: 'https' })
    .filter(({ href }) => ALLOWED_URL_PATTERN.test(href))
    .map(({ start, end, href }) => ({ start, end, url: href }));
  const ranges: TextRange[] = [...mentions, ...links].sort((first, second) => first.start - second.start);

  const segments: MessageSegment[] = [];
  let offset = 0;
  for (const { start, end, url } of ranges) {
    if (start < offset) continue;
    const rangeText = text.slice(start, end);
    segments.push({ type: 'text', text: text.slice(offset, start) });
    segments.push(url ? { type: 'link', text: rangeText, url } : { type: 'mention', text: rangeText });
    offset = end;
  }
  segments.push({ type: 'text', text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
