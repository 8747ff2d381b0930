import { type MailBlock, type MailSpan, type MailTextBlock, removeUnstorableCharacters } from '@paraph/api-schema';

/** Newsletters pad their preview text with these. A joiner is kept after a letter, where some scripts need it. */
const INVISIBLE_PATTERN = /[\u00AD\u200B\uFEFF]|\u034F|(?<![\p{L}\p{M}])\u200C/gu;

export interface TextFormat {
  block: Pick<MailTextBlock, 'type' | 'quoteDepth' | 'listDepth'>;
  span: Omit<MailSpan, 'text'>;
}

export const PLAIN_FORMAT: TextFormat = { block: { type: 'paragraph', quoteDepth: 0, listDepth: 0 }, span: {} };

/** Collects text into blocks. An empty line ends a block, and white space is written only between words. */
export class BlockBuilder {
  readonly blocks: MailBlock[] = [];
  /** Given to the next text block. */
  listMarker: string | undefined;
  private openBlock: MailTextBlock | undefined;
  private separator: '' | ' ' | '\n' = '';

  /** Collapses white space, as HTML does. */
  appendText(text: string, format: TextFormat): void {
    const collapsedText = removeInvisibleCharacters(text).replace(/[\t\n\r ]+/g, ' ');
    // Outlook writes an empty line as one no-break space.
    if (collapsedText === '\u00A0' && this.separator === '\n') this.endBlock();
    if (/^\s/.test(collapsedText)) this.separator ||= ' ';
    this.appendSpan(collapsedText.trim(), format);
    if (/\s$/.test(collapsedText)) this.separator ||= ' ';
  }

  /** Keeps line breaks and indentation. */
  appendPreformattedText(text: string, format: TextFormat): void {
    for (const [index, line] of removeInvisibleCharacters(text).split(/\r?\n/).entries()) {
      if (index > 0) this.breakLine();
      this.appendSpan(line.trimEnd(), format);
      if (/\s$/.test(line)) this.separator ||= ' ';
    }
  }

  /** As `<br>`: on an empty line it ends the block. */
  breakLine(): void {
    if (this.separator === '\n') this.endBlock();
    this.endLine();
  }

  /** As the edge of a `<div>`: on an empty line it does nothing. */
  endLine(): void {
    this.separator = '\n';
  }

  endBlock(): void {
    this.openBlock = undefined;
  }

  addBlock(block: MailBlock): void {
    this.endBlock();
    this.blocks.push(block);
  }

  private appendSpan(text: string, format: TextFormat): void {
    if (text === '') return;
    if (this.openBlock) {
      const hasSameFormat = isSameFormat(this.openBlock.spans.at(-1), format.span);
      mergeSpan(this.openBlock.spans, { ...(hasSameFormat && format.span), text: this.separator });
    } else {
      this.openBlock = { ...format.block, listMarker: this.listMarker, spans: [] };
      this.blocks.push(this.openBlock);
      this.listMarker = undefined;
    }
    mergeSpan(this.openBlock.spans, { ...format.span, text });
    this.separator = '';
  }
}

function removeInvisibleCharacters(text: string): string {
  return removeUnstorableCharacters(text).replace(INVISIBLE_PATTERN, '');
}

function mergeSpan(spans: MailSpan[], span: MailSpan): void {
  const lastSpan = spans.at(-1);
  if (lastSpan && isSameFormat(lastSpan, span)) lastSpan.text += span.text;
  else if (span.text !== '') spans.push(span);
}

function isSameFormat(span: MailSpan | undefined, format: TextFormat['span']): boolean {
  return (['isBold', 'isItalic', 'isStrikethrough', 'url'] as const).every((key) => span?.[key] === format[key]);
}
