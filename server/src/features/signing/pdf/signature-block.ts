import { type EmbeddedFont, measureText, type PDFPage, type Rectangle, rgb } from '@libpdf/core';
import {
  buildSignaturePath,
  SIGNATURE_PAD_HEIGHT,
  SIGNATURE_PAD_WIDTH,
  type SignatureMark,
  type SignatureStroke,
} from '@paraph/api-schema';

import type { PdfTypesetter } from '#infrastructure/file-processing/pdf-typesetter';

import type { Block } from './layout-blocks';

const INK_COLOR = rgb(0.08, 0.14, 0.43);
const PAPER_COLOR = rgb(0.97, 0.97, 0.98);
const HANDWRITING_SIZE = 26;
const PRINT_SIZE = 18;
const TEXT_INSET = 12;

export interface SignatureFonts {
  typesetter: PdfTypesetter;
  handwritingFont: EmbeddedFont;
}

export function createSignatureBlock(fonts: SignatureFonts, mark: SignatureMark): Block {
  return (width) => {
    const height = (width * SIGNATURE_PAD_HEIGHT) / SIGNATURE_PAD_WIDTH;
    return {
      height,
      drawAt(page, left, top) {
        const box = { x: left, y: top - height, width, height };
        page.drawRectangle({ ...box, cornerRadius: 6, color: PAPER_COLOR });
        if (mark.type === 'drawn') drawStrokes(page, box, mark.strokes);
        else drawTypedName(page, box, fonts, mark.text.normalize());
      },
    };
  };
}

function drawStrokes(page: PDFPage, box: Rectangle, strokes: SignatureStroke[]): void {
  page.drawSvgPath(buildSignaturePath(strokes), {
    x: box.x,
    y: box.y + box.height,
    scale: box.width / SIGNATURE_PAD_WIDTH,
    borderColor: INK_COLOR,
    borderWidth: 1.2,
    lineCap: 'round',
    lineJoin: 'round',
  });
}

/** Centres `text` and shrinks it to fit. A script that the handwriting font lacks is set in print. */
function drawTypedName(page: PDFPage, box: Rectangle, fonts: SignatureFonts, text: string): void {
  const { typesetter, handwritingFont } = fonts;
  const isHandwritten = handwritingFont.canEncode(text);
  const unitWidth = isHandwritten ? measureText(text, handwritingFont, 1) : typesetter.measureText(text, { size: 1 });
  const size = Math.min(isHandwritten ? HANDWRITING_SIZE : PRINT_SIZE, (box.width - 2 * TEXT_INSET) / unitWidth);
  const x = box.x + (box.width - unitWidth * size) / 2;
  const y = box.y + box.height / 2 - size / 3;

  if (isHandwritten) page.drawText(text, { x, y, size, color: INK_COLOR, font: handwritingFont });
  else typesetter.drawText(page, text, { x, y, size, color: INK_COLOR });
}
