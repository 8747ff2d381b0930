import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { parseXmlInvoice } from './parse-xml-invoice';
import type { Invoice } from '../invoice';

interface EmbeddedFile {
  filename: string;
  content: Uint8Array | null;
}

const STANDARD_FILE_NAME_PATTERN = /^(factur-x|zugferd-invoice|xrechnung)\.xml$/i;
const DECLARATION_BYTE_COUNT = 100;

/** Any file name is accepted. Standard names are tried first, because another file may be a referenced invoice. */
export async function findEmbeddedInvoice(pdf: PDFDocumentProxy): Promise<Invoice | undefined> {
  const files = Object.values(((await pdf.getAttachments()) ?? {}) as Record<string, EmbeddedFile>);
  files.sort((first, second) => Number(hasStandardName(second)) - Number(hasStandardName(first)));
  for (const { content } of files) {
    const text = content ? new TextDecoder(detectEncoding(content)).decode(content) : '';
    const invoice = text.trimStart().startsWith('<') ? parseXmlInvoice(text) : undefined;
    if (invoice) return invoice;
  }
  return undefined;
}

function hasStandardName({ filename }: EmbeddedFile): boolean {
  return STANDARD_FILE_NAME_PATTERN.test(filename);
}

function detectEncoding(content: Uint8Array): string {
  const declaration = Buffer.from(content.subarray(0, DECLARATION_BYTE_COUNT)).toString('latin1');
  if (declaration.startsWith('\xFF\xFE')) return 'utf-16le';
  if (declaration.startsWith('\xFE\xFF')) return 'utf-16be';
  return /^<\?xml[^>]+encoding=["'](iso-8859-1|windows-1252)/i.test(declaration) ? 'windows-1252' : 'utf-8';
}
