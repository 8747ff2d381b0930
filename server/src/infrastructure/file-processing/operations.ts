import { MINUTE_MS } from '#infrastructure/clock';

import { defineFileOperation } from './file-operation';

export const inspectPdfOperation = defineFileOperation({
  name: 'inspectPdf',
  queue: 'interactive',
  maxCpuTimeMs: 30_000,
  loadHandler: async () => (await import('./formats/pdf')).inspectPdf,
});

export const inspectImageOperation = defineFileOperation({
  name: 'inspectImage',
  queue: 'interactive',
  maxCpuTimeMs: 30_000,
  loadHandler: async () => (await import('./formats/image')).inspectImage,
});

export const renderPageOperation = defineFileOperation({
  name: 'renderPage',
  queue: 'interactive',
  maxCpuTimeMs: MINUTE_MS,
  loadHandler: async () => (await import('./render-page')).renderPage,
});

export const renderTextPdfOperation = defineFileOperation({
  name: 'renderTextPdf',
  queue: 'interactive',
  maxCpuTimeMs: MINUTE_MS,
  loadHandler: async () => (await import('./render-text-pdf')).renderTextPdf,
});

export const readTextLayerOperation = defineFileOperation({
  name: 'readTextLayer',
  queue: 'background',
  maxCpuTimeMs: 3 * MINUTE_MS,
  loadHandler: async () => (await import('./read-text-layer')).readTextLayer,
});

export const recognizeTextOperation = defineFileOperation({
  name: 'recognizeText',
  queue: 'ocr',
  maxCpuTimeMs: 10 * MINUTE_MS,
  loadHandler: async () => (await import('./recognize-text')).recognizeText,
});

export const commonFileOperations = [
  inspectPdfOperation,
  inspectImageOperation,
  renderPageOperation,
  renderTextPdfOperation,
  readTextLayerOperation,
  recognizeTextOperation,
];
