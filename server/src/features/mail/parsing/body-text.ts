import { joinSpans, type MailBlock, type MailBody } from '@paraph/api-schema';

/** The body as plain text, with `> ` before each quoted line. */
export function getBodyText(body: MailBody): string {
  return body.blocks
    .filter((block) => getBlockText(block) !== '')
    .map((block) => getBlockText(block).replace(/^/gm, '> '.repeat(block.quoteDepth)))
    .join('\n\n');
}

export function getBlockText(block: MailBlock): string {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return (block.listMarker ? `${block.listMarker} ` : '') + joinSpans(block.spans);
    case 'table':
      return block.rows.map((cells) => cells.map(joinSpans).join('\t')).join('\n');
    default:
      return '';
  }
}
