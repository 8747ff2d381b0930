import { createRequire } from 'node:module';

import sharp, { type Sharp } from 'sharp';
import Tesseract from 'tesseract.js';

import { MINUTE_MS } from '#infrastructure/clock';

import { catchUnreadableFile, type FileInput, type RecognizedText } from './file-results';
import { decodeImage } from './formats/image';
import { openPdf } from './formats/pdf';
import { rasterizePdfPage } from './formats/pdf-raster';

/** About 260 dpi on an A4 page. */
const OCR_BOUNDS = { width: 3000, height: 3000 };
/** No page is started after this time, so that a long scan returns its first pages before the operation's timeout. */
const OCR_DURATION_LIMIT_MS = 7 * MINUTE_MS;
/** Out of 100. A rotated page, or one in another script, scores lower and gives wrong text. */
const MIN_CONFIDENCE = 65;
const ROTATION_DEGREES = [0, 180, 90, 270];

const { langPath } = createRequire(import.meta.url)('@tesseract.js-data/eng') as { langPath: string };

export async function recognizeText({
  pageNumbers,
  ...file
}: FileInput & { pageNumbers: number[] }): Promise<RecognizedText> {
  // Without langPath, Tesseract downloads its model from a CDN; without cacheMethod it writes to the working directory.
  const worker = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  try {
    await worker.setParameters({ tessedit_pageseg_mode: Tesseract.PSM.AUTO, user_defined_dpi: '260' });
    return await catchUnreadableFile(() =>
      file.mimeType === 'application/pdf'
        ? openPdf(file.content, (pdf) =>
            recognizePages(worker, pageNumbers, (pageNumber) => rasterizePdfPage(pdf, pageNumber, OCR_BOUNDS)),
          )
        : recognizePages(worker, pageNumbers, async () =>
            (await decodeImage(file)).resize({ ...OCR_BOUNDS, fit: 'inside' }),
          ),
    );
  } finally {
    await worker.terminate();
  }
}

async function recognizePages(
  worker: Tesseract.Worker,
  pageNumbers: number[],
  loadPageImage: (pageNumber: number) => Promise<Sharp>,
): Promise<RecognizedText> {
  const deadline = performance.now() + OCR_DURATION_LIMIT_MS;
  const textByPageNumber = new Map<number, string>();
  for (const pageNumber of pageNumbers) {
    if (performance.now() > deadline) break;
    const text = await recognizeImage(worker, await loadPageImage(pageNumber));
    if (text !== undefined) textByPageNumber.set(pageNumber, text);
  }
  return { status: 'recognized', textByPageNumber };
}

/** Returns an empty string for an image without text, and `undefined` for text that is illegible at every rotation. */
async function recognizeImage(worker: Tesseract.Worker, image: Sharp): Promise<string | undefined> {
  const grayscalePng = await image.removeAlpha().toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();
  for (const degrees of ROTATION_DEGREES) {
    const png = degrees === 0 ? grayscalePng : await sharp(grayscalePng).rotate(degrees).toBuffer();
    // Requesting the debug output keeps Tesseract's diagnostics out of the server's log.
    const { data } = await worker.recognize(png, {}, { text: true, debug: true });
    if (!data.text.trim()) return '';
    if (data.confidence >= MIN_CONFIDENCE) return data.text;
  }
  return undefined;
}
