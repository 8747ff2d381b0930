import type { Element } from 'domhandler';

import type { TextFormat } from './block-builder';
import { parseSafeUrl } from './links';

const IGNORED_TAG_PATTERN = /^(script|style|title|template|iframe|object|svg|math|select|textarea|audio|video|xml)$/;
const PARAGRAPH_TAG_PATTERN = /^(p|h[1-6]|blockquote|pre|ul|ol|li|dl|figure)$/;
const LINE_TAG_PATTERN = /^(div|center|section|article|header|footer|main|nav|aside|address|dt|dd|tr|td|th|form)$/;
const HIDDEN_STYLE_PATTERN = /;(display:none|visibility:hidden|(max-height|opacity):0(px)?)[;!]/;

/** Lower case, without white space, and with a semicolon on both sides of each declaration. */
function getInlineStyle({ attribs }: Element): string {
  return `;${(attribs.style ?? '').toLowerCase().replace(/\s/g, '')};`;
}

export function isHiddenElement(element: Element): boolean {
  return (
    IGNORED_TAG_PATTERN.test(element.name) ||
    'hidden' in element.attribs ||
    HIDDEN_STYLE_PATTERN.test(getInlineStyle(element))
  );
}

export function getElementLayout(element: Element): 'paragraph' | 'line' | 'inline' {
  // Outlook writes each line as a paragraph without margins.
  if (element.name === 'p' && /MsoNormal|MsoPlainText/.test(element.attribs.class ?? '')) return 'line';
  if (PARAGRAPH_TAG_PATTERN.test(element.name)) return 'paragraph';
  return LINE_TAG_PATTERN.test(element.name) || getInlineStyle(element).includes(';display:block') ? 'line' : 'inline';
}

/** Colours, fonts and sizes are dropped, so that every mail is legible in both themes and at any text size. */
export function applyElementFormat(element: Element, parentFormat: TextFormat): TextFormat {
  const { name, attribs } = element;
  const style = getInlineStyle(element);
  const block = { ...parentFormat.block };
  const span = { ...parentFormat.span };

  if (/^h[1-3]$/.test(name)) block.type = 'heading';
  if (name === 'blockquote') block.quoteDepth += 1;
  if (name === 'li') block.listDepth += 1;
  if (/^(b|strong|th|dt|h[4-6])$/.test(name) || /;font-weight:(bold|[6-9]00)/.test(style)) span.isBold = true;
  if (/;font-weight:(normal|[1-4]00)/.test(style)) span.isBold = undefined;
  if (/^(i|em|cite)$/.test(name) || style.includes(';font-style:italic')) span.isItalic = true;
  if (/^(s|strike|del)$/.test(name) || style.includes('line-through')) span.isStrikethrough = true;
  if (name === 'a') span.url = parseSafeUrl(attribs.href ?? '');
  return { block, span };
}
