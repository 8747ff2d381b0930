import { MINUTE_MS } from '#infrastructure/clock';
import { defineFileOperation } from '#infrastructure/file-processing/file-operation';

export const sealPdfOperation = defineFileOperation({
  name: 'sealPdf',
  queue: 'background',
  maxCpuTimeMs: 5 * MINUTE_MS,
  loadHandler: async () => (await import('./seal-pdf')).sealPdf,
});

export const inspectSealsOperation = defineFileOperation({
  name: 'inspectSeals',
  queue: 'interactive',
  maxCpuTimeMs: MINUTE_MS,
  loadHandler: async () => (await import('./inspect-seals')).inspectSeals,
});
