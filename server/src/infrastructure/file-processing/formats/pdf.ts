import { createRequire } from 'node:module';
import path from 'node:path';

import { getDocument, type PDFDocumentProxy, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import {
  catchUnreadableFile,
  type FileInput,
  type PdfInspection,
  type Size,
  UnreadableFileError,
} from '../file-results';

const pdfjsDirectory = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** Opens `content`, passes it to `readPdf` and releases it. */
export async function openPdf<TResult>(
  content: Uint8Array,
  readPdf: (pdf: PDFDocumentProxy) => Promise<TResult>,
): Promise<TResult> {
  const loadingTask = getDocument({
    // PDF.js detaches the array that it is given.
    data: new Uint8Array(content),
    cMapUrl: `${pdfjsDirectory}/cmaps/`,
    standardFontDataUrl: `${pdfjsDirectory}/standard_fonts/`,
    wasmUrl: `${pdfjsDirectory}/wasm/`,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await readPdf(await loadingTask.promise);
  } catch (error) {
    const needsPassword = error instanceof Error && error.name === 'PasswordException';
    throw needsPassword ? new UnreadableFileError('password_protected') : error;
  } finally {
    await loadingTask.destroy();
  }
}

export function inspectPdf({ content }: FileInput): Promise<PdfInspection> {
  return catchUnreadableFile(async () => {
    const pageSizes = await openPdf(content, readPageSizes);
    if (pageSizes.length === 0) throw new UnreadableFileError('damaged');
    return { status: 'inspected', pageCount: pageSizes.length, pageSizes };
  });
}

/** Sizes are in points, after the page's crop box and rotation. */
async function readPageSizes(pdf: PDFDocumentProxy): Promise<Size[]> {
  const pageSizes: Size[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { width, height } = (await pdf.getPage(pageNumber)).getViewport({ scale: 1 });
    pageSizes.push({ width: Math.round(width), height: Math.round(height) });
  }
  return pageSizes;
}
