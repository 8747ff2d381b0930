import { MINUTE_MS } from '#infrastructure/clock';
import { defineFileOperation } from '#infrastructure/file-processing/file-operation';

export const parseInvoiceOperation = defineFileOperation({
  name: 'parseInvoice',
  queue: 'background',
  maxCpuTimeMs: MINUTE_MS,
  loadHandler: async () => (await import('./parse-invoice')).parseInvoice,
});

export const recognizeInvoiceOperation = defineFileOperation({
  name: 'recognizeInvoice',
  queue: 'ocr',
  maxCpuTimeMs: 10 * MINUTE_MS,
  loadHandler: async () => (await import('./recognize-invoice')).recognizeInvoice,
});

export const financeFileOperations = [parseInvoiceOperation, recognizeInvoiceOperation];
