import { createRequire } from 'node:module';

import sharp, { type Sharp } from 'sharp';
import Tesseract from 'tesseract.js';

import { MINUTE_MS } from '#infrastructure/clock';

import { catchUnreadableFile, type FileInput, type RecognizedText, type UnreadableFile } from './file-results';
import { decodeImage } from './formats/image';
import { openPdf } from './formats/pdf';
import { rasterizePdfPage } from './formats/pdf-raster';
import type { TextRun } from './formats/text-layout';

/** About 260 dpi on an A4 page. */
const OCR_BOUNDS = { width: 3000, height: 3000 };
/** No page is started after this CPU time, so that a long scan returns its first pages within `maxCpuTimeMs`. */
const OCR_CPU_TIME_MS = 7 * MINUTE_MS;
/** Out of 100. A rotated page, or one in another script, scores lower and gives wrong text. */
const MIN_CONFIDENCE = 65;
const ROTATION_DEGREES = [0, 180, 90, 270];

const { langPath } = createRequire(import.meta.url)('@tesseract.js-data/eng') as { langPath: string };

type OcrInput = FileInput & { pageNumbers: number[] };

interface OcrMode {
  segmentation: Tesseract.PSM;
  /** Deskews the page and reports the position of each word. */
  needsPositions: boolean;
}

const PROSE_MODE: OcrMode = { segmentation: Tesseract.PSM.AUTO, needsPositions: false };
/** `PSM.AUTO` drops isolated words, such as the amounts of a table. */
const FORM_MODE: OcrMode = { segmentation: Tesseract.PSM.SPARSE_TEXT, needsPositions: true };

export function recognizeText(input: OcrInput): Promise<RecognizedText> {
  return runWithWorker(PROSE_MODE, async (worker) => {
    const pages = await recognizeFile(worker, input, PROSE_MODE);
    const textByPageNumber = new Map([...pages].map(([pageNumber, { text }]) => [pageNumber, text.trim() && text]));
    return { status: 'recognized', textByPageNumber };
  });
}

/** Returns the words of each legible page, with positions in pixels. */
export function recognizeTextRuns(
  input: OcrInput,
): Promise<{ status: 'recognized'; pages: TextRun[][] } | UnreadableFile> {
  return runWithWorker(FORM_MODE, async (worker) => {
    const pages = await recognizeFile(worker, input, FORM_MODE);
    return { status: 'recognized', pages: [...pages.values()].map(convertToTextRuns) };
  });
}

async function runWithWorker<TResult>(
  { segmentation }: OcrMode,
  recognize: (worker: Tesseract.Worker) => Promise<TResult>,
): Promise<TResult | UnreadableFile> {
  // Without langPath, Tesseract downloads its model from a CDN; without cacheMethod it writes to the working directory.
  const worker = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  try {
    await worker.setParameters({ tessedit_pageseg_mode: segmentation, user_defined_dpi: '260' });
    return await catchUnreadableFile(() => recognize(worker));
  } finally {
    await worker.terminate();
  }
}

function recognizeFile(
  worker: Tesseract.Worker,
  { pageNumbers, ...file }: OcrInput,
  mode: OcrMode,
): Promise<Map<number, Tesseract.Page>> {
  async function recognizePages(loadPageImage: (pageNumber: number) => Promise<Sharp>) {
    const initialCpuUsage = process.cpuUsage();
    const pages = new Map<number, Tesseract.Page>();
    for (const pageNumber of pageNumbers) {
      if (process.cpuUsage(initialCpuUsage).user / 1000 > OCR_CPU_TIME_MS) break;
      const page = await recognizeImage(worker, await loadPageImage(pageNumber), mode);
      if (page) pages.set(pageNumber, page);
    }
    return pages;
  }

  return file.mimeType === 'application/pdf'
    ? openPdf(file.content, (pdf) => recognizePages((pageNumber) => rasterizePdfPage(pdf, pageNumber, OCR_BOUNDS)))
    : recognizePages(async () => (await decodeImage(file)).resize({ ...OCR_BOUNDS, fit: 'inside' }));
}

/** Returns a page with blank `text` for an image without text, and `undefined` if it is illegible at every rotation. */
async function recognizeImage(
  worker: Tesseract.Worker,
  image: Sharp,
  { needsPositions }: OcrMode,
): Promise<Tesseract.Page | undefined> {
  const grayscalePng = await image.removeAlpha().toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();
  for (const degrees of ROTATION_DEGREES) {
    const png = degrees === 0 ? grayscalePng : await sharp(grayscalePng).rotate(degrees).toBuffer();
    // Requesting the debug output keeps Tesseract's diagnostics out of the server's log.
    const outputFormats = { text: true, blocks: needsPositions, debug: true };
    const { data } = await worker.recognize(png, { rotateAuto: needsPositions }, outputFormats);
    if (!data.text.trim() || data.confidence >= MIN_CONFIDENCE) return data;
  }
  return undefined;
}

function convertToTextRuns({ blocks }: Tesseract.Page): TextRun[] {
  const lines = (blocks ?? []).flatMap(({ paragraphs }) => paragraphs).flatMap((paragraph) => paragraph.lines);
  return lines.flatMap(({ words, baseline, rowAttributes }) =>
    words.map(({ text, bbox }) => ({
      text: `${text} `,
      left: bbox.x0,
      width: bbox.x1 - bbox.x0,
      baseline: (baseline.y0 + baseline.y1) / 2,
      fontSize: rowAttributes.rowHeight,
    })),
  );
}
