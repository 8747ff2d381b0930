import { getAttachmentKind } from '@paraph/api-schema';

import {
  catchUnreadableFile,
  type FileInput,
  type TextLayer,
  type UnreadableFile,
  UnreadableFileError,
} from './file-results';
import { extractOfficePages } from './formats/office-text';
import { openPdf } from './formats/pdf';
import { readPdfTextLayer } from './formats/pdf-text';

export function readTextLayer(file: FileInput): Promise<TextLayer | UnreadableFile> {
  return catchUnreadableFile(async (): Promise<TextLayer> => {
    switch (getAttachmentKind(file.mimeType)) {
      case 'pdf':
        return openPdf(file.content, readPdfTextLayer);
      case 'office':
        return { status: 'parsed', pages: await extractOfficePages(file), scannedPageNumbers: [] };
      case 'image':
        return { status: 'parsed', pages: [''], scannedPageNumbers: [1] };
      default:
        throw new UnreadableFileError('unsupported_type');
    }
  });
}
