import { grayscale, PDF } from '@libpdf/core';

import { createPdfTypesetter, type PdfTypesetter, type TextStyle } from './pdf-typesetter';

const A4_SIZE = { width: 595, height: 842 };
const MARGIN = 64;
const CONTENT_WIDTH = A4_SIZE.width - 2 * MARGIN;
const LINE_SPACING = 1.5;
const TITLE_STYLE: TextStyle = { size: 20, isBold: true, color: grayscale(0.08) };
const BODY_STYLE: TextStyle = { size: 11, color: grayscale(0.12) };
const FOOTER_STYLE: TextStyle = { size: 8, color: grayscale(0.42) };

/** Lays out a title and plain text on numbered A4 pages. */
export async function renderTextPdf({ title, text }: { title: string; text: string }): Promise<Uint8Array> {
  const pdf = PDF.create();
  pdf.setTitle(title);
  const typesetter = await createPdfTypesetter(pdf, title + text);
  const layOutLines = (block: string, style: TextStyle): { line: string; style: TextStyle }[] =>
    typesetter.wrapText(block, style, CONTENT_WIDTH).map((line) => ({ line, style }));

  let page = pdf.addPage(A4_SIZE);
  let lineTop = A4_SIZE.height - MARGIN;
  for (const { line, style } of [...layOutLines(title, TITLE_STYLE), ...layOutLines(`\n${text}`, BODY_STYLE)]) {
    if (lineTop - style.size < MARGIN) {
      page = pdf.addPage(A4_SIZE);
      lineTop = A4_SIZE.height - MARGIN;
    }
    typesetter.drawText(page, line, { ...style, x: MARGIN, y: lineTop - style.size });
    lineTop -= style.size * LINE_SPACING;
  }
  drawPageNumbers(pdf, typesetter);
  return pdf.save({ subsetFonts: true });
}

function drawPageNumbers(pdf: PDF, typesetter: PdfTypesetter): void {
  const pages = pdf.getPages();
  for (const [index, page] of pages.entries()) {
    const label = `Page ${index + 1} of ${pages.length}`;
    const x = MARGIN + CONTENT_WIDTH - typesetter.measureText(label, FOOTER_STYLE);
    typesetter.drawText(page, label, { ...FOOTER_STYLE, x, y: MARGIN / 2 });
  }
}
