import type { UnreadableCause } from '@paraph/api-schema';

export interface FileInput {
  content: Uint8Array;
  mimeType: string;
}

export interface Size {
  width: number;
  height: number;
}

export interface UnreadableFile {
  status: 'unreadable';
  cause: UnreadableCause;
}

export type PdfInspection = { status: 'inspected'; pageCount: number; pageSizes: Size[] } | UnreadableFile;

export type ImageInspection = ({ status: 'inspected' } & Size) | UnreadableFile;

export type RenderedPage = { status: 'rendered'; jpeg: Uint8Array } | UnreadableFile;

/** The text that a file stores as text. `scannedPageNumbers` start at 1 and name the pages that need OCR. */
export interface TextLayer {
  status: 'parsed';
  pages: string[];
  scannedPageNumbers: number[];
}

/** A page that is illegible, or that OCR did not reach in time, has no entry. */
export type RecognizedText = { status: 'recognized'; textByPageNumber: Map<number, string> } | UnreadableFile;

export class UnreadableFileError extends Error {
  override readonly name = 'UnreadableFileError';
  readonly unreadableCause: UnreadableCause;

  constructor(unreadableCause: UnreadableCause) {
    super(`file is unreadable with cause ${unreadableCause}`);
    this.unreadableCause = unreadableCause;
  }
}

/** Parsers throw errors of any type on malformed input, so an error that names no cause means `damaged`. */
export async function catchUnreadableFile<TResult>(
  parseFile: () => Promise<TResult>,
): Promise<TResult | UnreadableFile> {
  try {
    return await parseFile();
  } catch (error) {
    return { status: 'unreadable', cause: error instanceof UnreadableFileError ? error.unreadableCause : 'damaged' };
  }
}
