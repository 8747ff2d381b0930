import type { MailBody } from '@paraph/api-schema';

import { BlockBuilder, PLAIN_FORMAT } from './block-builder';
import { finishBody } from './finish-body';

const QUOTE_PREFIX_PATTERN = /^(> ?){0,20}/;

export function convertPlainText(text: string): MailBody {
  const builder = new BlockBuilder();
  let previousQuoteDepth = 0;
  for (const line of text.split(/\r?\n/)) {
    const quotePrefix = QUOTE_PREFIX_PATTERN.exec(line)?.[0] ?? '';
    const quoteDepth = quotePrefix.replaceAll(' ', '').length;
    if (quoteDepth !== previousQuoteDepth) builder.endBlock();
    previousQuoteDepth = quoteDepth;

    const format = { ...PLAIN_FORMAT, block: { ...PLAIN_FORMAT.block, quoteDepth } };
    builder.appendPreformattedText(`${line.slice(quotePrefix.length)}\n`, format);
  }
  return { ...finishBody(builder.blocks), hasBlockedImages: false };
}
