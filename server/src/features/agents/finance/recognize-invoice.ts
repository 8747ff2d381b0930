import { recognizeTextRuns } from '#infrastructure/file-processing/recognize-text';

import type { InvoiceFile, InvoiceResult } from './invoice';
import { parseTextInvoice } from './text/parse-text-invoice';

export async function recognizeInvoice(file: InvoiceFile & { pageNumbers: number[] }): Promise<InvoiceResult> {
  const result = await recognizeTextRuns(file);
  return result.status === 'unreadable' ? result : parseTextInvoice(result.pages, 'ocr', file.buyerName);
}
