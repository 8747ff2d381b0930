import { joinSpans, type MailSpan } from '@paraph/api-schema';

/** In points, for the bold 14-point font at a fontScale of 1. */
const CHARACTER_WIDTH = 9;
const CELL_PADDING = 20;
const MAX_WORD_LENGTH = 20;

interface ColumnLayout {
  width: number;
  isNumeric: boolean;
}

/** Each column fits its longest word. The rest of `availableWidth` is shared in proportion to the longest cells. */
export function layOutColumns(rows: MailSpan[][][], availableWidth: number, fontScale: number): ColumnLayout[] {
  const columns = (rows[0] ?? []).map((_cell, columnIndex) => {
    const texts = rows.map((cells) => joinSpans(cells[columnIndex] ?? []));
    const wordLength = Math.min(getMaxLength(texts.join(' ').split(/\s+/)), MAX_WORD_LENGTH);
    return {
      minWidth: wordLength * CHARACTER_WIDTH * fontScale + CELL_PADDING,
      weight: Math.max(getMaxLength(texts) - wordLength, 1),
      isNumeric: texts.slice(1).every((text) => /^(\D{0,4}[\d.,\s]+\D{0,4})?$/.test(text)),
    };
  });

  const spareWidth = Math.max(availableWidth - columns.reduce((sum, { minWidth }) => sum + minWidth, 0), 0);
  const totalWeight = columns.reduce((sum, { weight }) => sum + weight, 0);
  return columns.map(({ minWidth, weight, isNumeric }) => ({
    width: Math.floor(minWidth + (spareWidth * weight) / totalWeight),
    isNumeric,
  }));
}

function getMaxLength(texts: string[]): number {
  return texts.reduce((maxLength, text) => Math.max(maxLength, text.length), 0);
}
