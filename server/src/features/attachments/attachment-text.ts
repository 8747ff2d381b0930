import { removeUnstorableCharacters } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';
import type { TextLayer, UnreadableFile } from '#infrastructure/file-processing/file-results';
import { readTextLayerOperation, recognizeTextOperation } from '#infrastructure/file-processing/operations';

import { getAttachment, type StoredAttachment } from './attachment-queries';
import { parseStoredFile } from './parse-stored-file';
import { PendingCalls } from './pending-calls';

/** About 700 pages of a contract. */
const MAX_TEXT_LENGTH = 2_000_000;
/** OCR makes mistakes, so it replaces a page's text layer only when it finds much more text. */
const MIN_OCR_LENGTH_RATIO = 2;

export interface ReadableText {
  status: 'extracted';
  /** `\n` separates lines and `\n\n` paragraphs. At least one page has text. */
  pages: string[];
  usedOcr: boolean;
  /** Some text is missing: the file exceeds a limit, or a scanned page is illegible. */
  isTruncated: boolean;
}

export type ExtractedText = ReadableText | UnreadableFile;

const pendingExtractions = new PendingCalls<ExtractedText>();

/**
 * Extracts the text once and stores it. The first call can take minutes on a scan, so call it outside a transaction.
 * The caller has checked access.
 */
export function getAttachmentText(context: ServiceContext, attachmentId: string): Promise<ExtractedText> {
  const { database } = context;
  return pendingExtractions.runOnce(attachmentId, async () => {
    const storedText = await findStoredText(database, attachmentId);
    if (storedText) return storedText;

    const text = await extractText(context, await getAttachment(database, attachmentId));
    await database.executeStatement(sql`
      INSERT INTO attachment_texts (attachment_id, extracted_text) VALUES (${attachmentId}, ${JSON.stringify(text)})
      ON CONFLICT DO NOTHING`);
    return text;
  });
}

/** Returns `undefined` until `getAttachmentText` has finished for `attachmentId`. */
async function findStoredText(database: Queryable, attachmentId: string): Promise<ExtractedText | undefined> {
  const [text] = await database.queryColumn<ExtractedText>(
    sql`SELECT extracted_text FROM attachment_texts WHERE attachment_id = ${attachmentId}`,
  );
  return text;
}

async function extractText(context: ServiceContext, attachment: StoredAttachment): Promise<ExtractedText> {
  const textLayer = await parseStoredFile(context, attachment, readTextLayerOperation, {});
  if (textLayer.status === 'unreadable') return textLayer;
  const text = await addScannedText(context, attachment, textLayer);
  if (text.status === 'unreadable') return text;

  const pages = truncatePages(text.pages).map(normalizePage);
  if (!pages.some(Boolean)) return { status: 'unreadable', cause: 'no_text' };
  const textLength = text.pages.reduce((length, page) => length + page.length, 0);
  return { ...text, pages, isTruncated: text.isTruncated || textLength > MAX_TEXT_LENGTH };
}

async function addScannedText(
  context: ServiceContext,
  attachment: StoredAttachment,
  { pages, scannedPageNumbers: pageNumbers }: TextLayer,
): Promise<ExtractedText> {
  const textWithoutOcr: ReadableText = { status: 'extracted', pages, usedOcr: false, isTruncated: false };
  if (pageNumbers.length === 0) return textWithoutOcr;

  const ocr = await parseStoredFile(context, attachment, recognizeTextOperation, { pageNumbers });
  if (ocr.status === 'unreadable') return pages.some(Boolean) ? { ...textWithoutOcr, isTruncated: true } : ocr;

  const mergedPages = pages.map((layerText, index) => {
    const ocrText = ocr.textByPageNumber.get(index + 1)?.trim() ?? '';
    return ocrText.length > layerText.length * MIN_OCR_LENGTH_RATIO ? ocrText : layerText;
  });
  return {
    status: 'extracted',
    pages: mergedPages,
    usedOcr: mergedPages.some((page, index) => page !== pages[index]),
    isTruncated: ocr.textByPageNumber.size < pageNumbers.length,
  };
}

function truncatePages(pages: string[]): string[] {
  const keptPages: string[] = [];
  let remainingLength = MAX_TEXT_LENGTH;
  for (const page of pages) {
    if (remainingLength <= 0) break;
    keptPages.push(page.slice(0, remainingLength));
    remainingLength -= page.length;
  }
  return keptPages;
}

function normalizePage(page: string): string {
  const lines = removeUnstorableCharacters(page)
    .split('\n')
    .map((line) => line.trimEnd());
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
