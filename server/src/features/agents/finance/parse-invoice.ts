import { getAttachmentKind } from '@paraph/api-schema';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { catchUnreadableFile } from '#infrastructure/file-processing/file-results';
import { extractOfficePages } from '#infrastructure/file-processing/formats/office-text';
import { openPdf } from '#infrastructure/file-processing/formats/pdf';
import { needsOcr, readTextRuns } from '#infrastructure/file-processing/formats/pdf-text';
import { joinTextRuns, type TextRun } from '#infrastructure/file-processing/formats/text-layout';

import type { Invoice, InvoiceFile, InvoiceResult } from './invoice';
import { convertTabbedText } from './text/cells';
import { parseTextInvoice } from './text/parse-text-invoice';
import { findEmbeddedInvoice } from './xml/embedded-invoice';

type ParseResult = InvoiceResult | { status: 'needs_ocr'; pageNumbers: number[] };

/** Read from each end of a PDF. The pages in between hold line items. */
const OUTER_PAGE_COUNT = 3;

export function parseInvoice(file: InvoiceFile): Promise<ParseResult> {
  return catchUnreadableFile(async (): Promise<ParseResult> => {
    switch (getAttachmentKind(file.mimeType)) {
      case 'pdf':
        return openPdf(file.content, (pdf) => parsePdf(pdf, file.buyerName));
      case 'office':
        return parseTextInvoice(
          (await extractOfficePages(file)).filter(isOuterPage).map(convertTabbedText),
          'text',
          file.buyerName,
        );
      case 'image':
        return { status: 'needs_ocr', pageNumbers: [1] };
      default:
        return { status: 'unreadable', cause: 'unsupported_type' };
    }
  });
}

async function parsePdf(pdf: PDFDocumentProxy, buyerName: string | undefined): Promise<ParseResult> {
  const pageNumbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1).filter(isOuterPage);
  const pages: TextRun[][] = [];
  let hasScannedPage = false;
  for (const pageNumber of pageNumbers) {
    const page = await pdf.getPage(pageNumber);
    const runs = await readTextRuns(page);
    pages.push(runs);
    hasScannedPage ||= await needsOcr(page, joinTextRuns(runs));
  }

  const textResult = parseTextInvoice(pages, 'text', buyerName);
  const textInvoice = textResult.status === 'parsed' ? textResult.invoice : undefined;
  const xmlInvoice = await findEmbeddedInvoice(pdf);
  if (xmlInvoice) return { status: 'parsed', source: 'xml', invoice: addPaymentDetails(xmlInvoice, textInvoice) };

  const hasTotal = typeof textInvoice?.total === 'number';
  return hasScannedPage && !hasTotal ? { status: 'needs_ocr', pageNumbers } : textResult;
}

function isOuterPage(_page: unknown, index: number, pages: unknown[]): boolean {
  return index < OUTER_PAGE_COUNT || index >= pages.length - OUTER_PAGE_COUNT;
}

/** The MINIMUM profile has neither `dueDate` nor `iban`, and the other profiles may omit them. */
function addPaymentDetails(xmlInvoice: Invoice, textInvoice: Invoice | undefined): Invoice {
  return {
    ...xmlInvoice,
    dueDate: xmlInvoice.dueDate ?? textInvoice?.dueDate ?? null,
    iban: xmlInvoice.iban ?? textInvoice?.iban ?? null,
  };
}
