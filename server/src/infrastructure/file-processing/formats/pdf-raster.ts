import { createCanvas } from '@napi-rs/canvas';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { RenderParameters } from 'pdfjs-dist/types/src/display/api';
import sharp, { type Sharp } from 'sharp';

import type { Size } from '../file-results';

/** Draws a page at the largest size that fits in `bounds`. */
export async function rasterizePdfPage(pdf: PDFDocumentProxy, pageNumber: number, bounds: Size): Promise<Sharp> {
  const page = await pdf.getPage(pageNumber);
  const pageSize = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.min(bounds.width / pageSize.width, bounds.height / pageSize.height),
  });
  const width = Math.max(1, Math.round(viewport.width));
  const height = Math.max(1, Math.round(viewport.height));

  const canvas = createCanvas(width, height);
  // pdf.js supports this canvas in Node, but declares only the browser's.
  await page.render({ canvas: canvas as unknown as RenderParameters['canvas'], viewport }).promise;
  page.cleanup();
  const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
  return sharp(data, { raw: { width, height, channels: 4 } });
}
