import { isResourceLimitError } from '#infrastructure/file-processing/file-operation';
import type { FileProcessor } from '#infrastructure/file-processing/file-processor';

import type { InvoiceFile, InvoiceResult } from './invoice';
import { parseInvoiceOperation, recognizeInvoiceOperation } from './operations';

/** Reads a file in file workers. `loadFile` is called once a worker is free, and again if the file needs OCR. */
export async function readInvoice(
  fileProcessor: FileProcessor,
  loadFile: () => Promise<InvoiceFile>,
): Promise<InvoiceResult> {
  try {
    const result = await fileProcessor.runOperation(parseInvoiceOperation, loadFile);
    if (result.status !== 'needs_ocr') return result;
    const { pageNumbers } = result;
    return await fileProcessor.runOperation(recognizeInvoiceOperation, async () => ({
      ...(await loadFile()),
      pageNumbers,
    }));
  } catch (error) {
    if (!isResourceLimitError(error)) throw error;
    return { status: 'unreadable', cause: 'too_large' };
  }
}
