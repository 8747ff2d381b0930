import { OPS, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { TextLayer } from '../file-results';
import { joinTextRuns, type TextRun } from './text-layout';

/** A scan often has a little real text, such as a page number or the id that a signing service stamped on it. */
const MAX_SCAN_TEXT_LENGTH = 120;
const IMAGE_OPERATORS = [OPS.paintImageXObject, OPS.paintImageMaskXObject, OPS.paintInlineImageXObject];
/** A font without a Unicode map yields glyph indexes, which read as control or private-use characters. */
const UNMAPPED_CHARACTER_PATTERN = /(?!\s)[\p{Cc}\p{Co}\uFFFD]/gu;
const MAX_UNMAPPED_CHARACTER_RATIO = 0.2;

export async function readPdfTextLayer(pdf: PDFDocumentProxy): Promise<TextLayer> {
  const pages: string[] = [];
  const scannedPageNumbers: number[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const text = `${joinTextRuns(await readTextRuns(page))}\n\n${await readFormValues(page)}`.trim();
    pages.push(text);
    if (await needsOcr(page, text)) scannedPageNumbers.push(pageNumber);
    page.cleanup();
  }
  return { status: 'parsed', pages, scannedPageNumbers };
}

/** Returns no runs for a page whose text layer is unreadable. */
export async function readTextRuns(page: PDFPageProxy): Promise<TextRun[]> {
  const { items } = await page.getTextContent();
  const runs = items
    .filter((item) => 'str' in item)
    .map(({ str, width, transform }) => {
      const [scaleX = 1, skewY = 0, skewX = 0, scaleY = 1, x = 0, y = 0] = transform as number[];
      const angle = Math.atan2(skewY, scaleX);
      return {
        text: str,
        width,
        fontSize: Math.hypot(skewX, scaleY),
        left: x * Math.cos(angle) + y * Math.sin(angle),
        baseline: x * Math.sin(angle) - y * Math.cos(angle),
      };
    });
  const text = runs.map((run) => run.text).join('');
  const unmappedCount = text.match(UNMAPPED_CHARACTER_PATTERN)?.length ?? 0;
  return unmappedCount > text.length * MAX_UNMAPPED_CHARACTER_RATIO ? [] : runs;
}

/** What a person typed into a form is stored in annotations, outside the page's text. */
async function readFormValues(page: PDFPageProxy): Promise<string> {
  const annotations = (await page.getAnnotations()) as {
    fieldType?: string;
    fieldName?: string;
    fieldValue?: string;
  }[];
  return annotations
    .filter(({ fieldType, fieldValue }) => fieldType === 'Tx' && fieldValue)
    .map(({ fieldName, fieldValue }) => `${fieldName}: ${fieldValue}`)
    .join('\n');
}

export async function needsOcr(page: PDFPageProxy, text: string): Promise<boolean> {
  if (text.length === 0) return true;
  if (text.length > MAX_SCAN_TEXT_LENGTH) return false;
  const { fnArray } = await page.getOperatorList();
  return fnArray.some((operator) => IMAGE_OPERATORS.includes(operator));
}
