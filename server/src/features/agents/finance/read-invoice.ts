import { FileOperationError } from '#infrastructure/file-processing/file-operation';
import type { FileProcessor } from '#infrastructure/file-processing/file-processor';

import type { InvoiceFile, InvoiceResult } from './invoice';
import { parseInvoiceOperation, recognizeInvoiceOperation } from './operations';

/** Reads a file in worker threads. `loadFile` is called once a thread is free, and again if the file needs OCR. */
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
    if (!(error instanceof FileOperationError) || error.reason === 'handler_error') throw error;
    return { status: 'unreadable', cause: 'too_large' };
  }
}
