import type { Color, PDFPage } from '@libpdf/core';

import type { PdfTypesetter, TextStyle } from '#infrastructure/file-processing/pdf-typesetter';

const LINE_HEIGHT_RATIO = 1.4;

/** Content whose height is known. Lengths are in points, and `top` is measured from the bottom of the page. */
interface MeasuredBlock {
  height: number;
  drawAt(page: PDFPage, left: number, top: number): void;
}

/** Lays content out in the available `width`. */
export type Block = (width: number) => MeasuredBlock;

export function createTextBlock(typesetter: PdfTypesetter, text: string, style: TextStyle): Block {
  const lineHeight = style.size * LINE_HEIGHT_RATIO;
  return (width) => {
    const lines = typesetter.wrapText(text, style, width);
    return {
      height: lines.length * lineHeight,
      drawAt(page, left, top) {
        for (const [index, line] of lines.entries()) {
          typesetter.drawText(page, line, { ...style, x: left, y: top - index * lineHeight - style.size });
        }
      },
    };
  };
}

export function createStack(blocks: Block[], gap: number): Block {
  return (width) => {
    const children = blocks.map((block) => block(width));
    return {
      height: children.reduce((sum, child) => sum + child.height + gap, -gap),
      drawAt(page, left, top) {
        let childTop = top;
        for (const child of children) {
          child.drawAt(page, left, childTop);
          childTop -= child.height + gap;
        }
      },
    };
  };
}

export function createColumns(first: Block, second: Block, options: { secondWidth: number; gap: number }): Block {
  return (width) => {
    const firstColumn = first(width - options.secondWidth - options.gap);
    const secondColumn = second(options.secondWidth);
    return {
      height: Math.max(firstColumn.height, secondColumn.height),
      drawAt(page, left, top) {
        firstColumn.drawAt(page, left, top);
        secondColumn.drawAt(page, left + width - options.secondWidth, top);
      },
    };
  };
}

export function createCard(
  block: Block,
  { padding, ...colors }: { padding: number; color?: Color; borderColor?: Color },
): Block {
  return (width) => {
    const content = block(width - 2 * padding);
    const height = content.height + 2 * padding;
    return {
      height,
      drawAt(page, left, top) {
        page.drawRectangle({ x: left, y: top - height, width, height, cornerRadius: 10, borderWidth: 0.6, ...colors });
        content.drawAt(page, left + padding, top - padding);
      },
    };
  };
}
