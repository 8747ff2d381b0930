import { readFile } from 'node:fs/promises';

import { type PDF, type PDFPage, rgb, white } from '@libpdf/core';

import { createPdfTypesetter, type PdfTypesetter } from '#infrastructure/file-processing/pdf-typesetter';

import { SIGNATURE_FONT_PATH } from '../signature-font';
import { type CertificateContent, createCertificateSections, TEXT_STYLES } from './certificate-sections';
import type { Block } from './layout-blocks';

const PAGE_SIZE = { width: 595, height: 842 };
const MARGIN = 48;
const CONTENT_TOP = PAGE_SIZE.height - 88;
const CONTENT_BOTTOM = 60;
const FOOTER_BASELINE = 36;
const SECTION_GAP = 12;

const LOGO_SIZE = 24;
const LOGO_COLOR = rgb(0.8, 0.29, 0.08);
/** The path of assets/logo.svg, in its 64-unit view box. */
const LOGO_PATH = 'M21 50 29 17c14-5 21 3 16 11-4 6-14 8-29 8m13 11c5-5 6-4 7-1s5 1 13-2';

export async function appendCertificatePages(pdf: PDF, content: CertificateContent): Promise<void> {
  const typesetter = await createPdfTypesetter(pdf, JSON.stringify(content));
  const handwritingFont = pdf.embedFont(await readFile(SIGNATURE_FONT_PATH));
  const pages = drawSections(pdf, createCertificateSections({ typesetter, handwritingFont }, content));

  for (const [index, page] of pages.entries()) {
    drawLogo(typesetter, page);
    drawFooter(typesetter, page, `Certificate ${content.sealedCopyId}`, `Page ${index + 1} of ${pages.length}`);
  }
}

function drawSections(pdf: PDF, sections: Block[]): PDFPage[] {
  let page = pdf.addPage(PAGE_SIZE);
  let top = CONTENT_TOP;
  const pages = [page];
  for (const measureSection of sections) {
    const section = measureSection(PAGE_SIZE.width - 2 * MARGIN);
    if (top - section.height < CONTENT_BOTTOM) {
      page = pdf.addPage(PAGE_SIZE);
      top = CONTENT_TOP;
      pages.push(page);
    }
    section.drawAt(page, MARGIN, top);
    top -= section.height + SECTION_GAP;
  }
  return pages;
}

function drawLogo(typesetter: PdfTypesetter, page: PDFPage): void {
  const top = PAGE_SIZE.height - MARGIN;
  const bottom = top - LOGO_SIZE;
  page.drawRectangle({ x: MARGIN, y: bottom, width: LOGO_SIZE, height: LOGO_SIZE, cornerRadius: 7, color: LOGO_COLOR });
  page.drawSvgPath(LOGO_PATH, {
    x: MARGIN,
    y: top,
    scale: LOGO_SIZE / 64,
    borderColor: white,
    borderWidth: 1.5,
    lineCap: 'round',
    lineJoin: 'round',
  });
  typesetter.drawText(page, 'Paraph', { ...TEXT_STYLES.heading, x: MARGIN + LOGO_SIZE + 8, y: bottom + 8 });
}

function drawFooter(typesetter: PdfTypesetter, page: PDFPage, leftText: string, rightText: string): void {
  const style = TEXT_STYLES.caption;
  const rightX = PAGE_SIZE.width - MARGIN - typesetter.measureText(rightText, style);
  typesetter.drawText(page, leftText, { ...style, x: MARGIN, y: FOOTER_BASELINE });
  typesetter.drawText(page, rightText, { ...style, x: rightX, y: FOOTER_BASELINE });
}
