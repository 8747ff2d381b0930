import type { TextRun } from '#infrastructure/file-processing/formats/text-layout';

import { buildCells, type Cell } from './cells';
import { compilePhrases } from './phrase-patterns';
import { readAmounts } from './read-amounts';
import { readDates } from './read-dates';
import { readIban } from './read-iban';
import { readInvoiceNumber } from './read-invoice-number';
import { readSupplier } from './read-supplier';
import type { Invoice, InvoiceResult } from '../invoice';
import { CREDIT_NOTE_TITLES, INVOICE_TITLES, OTHER_TITLES } from '../labels/title';

type TitleKind = 'credit_note' | 'invoice' | 'other';

const TITLE_PATTERNS: [TitleKind, RegExp][] = [
  ['credit_note', compilePhrases(CREDIT_NOTE_TITLES)],
  ['invoice', compilePhrases(INVOICE_TITLES)],
  ['other', compilePhrases(OTHER_TITLES)],
];
const MAX_TITLE_LENGTH = 90;
const MAX_LOWER_CASE_TITLE_WORDS = 4;
/** Sizes that OCR reports for the same type differ by up to this factor. */
const FONT_SIZE_TOLERANCE = 1.2;

export function parseTextInvoice(pages: TextRun[][], source: 'text' | 'ocr', buyerName?: string): InvoiceResult {
  const cells = pages.flatMap(buildCells);
  if (cells.length === 0) return { status: 'unreadable', cause: 'no_text' };

  const titleKind = findTitleKind(cells);
  const amounts = readAmounts(cells);
  const invoice: Invoice = {
    ...amounts,
    ...readDates(cells, amounts.currency),
    isCreditNote: titleKind === 'credit_note',
    supplier: readSupplier(cells, buyerName),
    invoiceNumber: readInvoiceNumber(cells),
    iban: readIban(cells),
  };
  return isInvoice(invoice, titleKind) ? { status: 'parsed', source, invoice } : { status: 'not_invoice' };
}

/** The title is the first in the largest type. At the same size, "Purchase order" is a field of an invoice. */
function findTitleKind(cells: Cell[]): TitleKind | undefined {
  const titles = cells.flatMap((cell) => listTitleKinds(cell).map((kind) => ({ kind, fontSize: cell.fontSize })));
  const maxFontSize = Math.max(...titles.map(({ fontSize }) => fontSize));
  const kinds = titles.filter(({ fontSize }) => fontSize * FONT_SIZE_TOLERANCE >= maxFontSize).map(({ kind }) => kind);
  return kinds.find((kind) => kind !== 'other') ?? kinds[0];
}

/** A lower-case word in a longer cell is part of a sentence. */
function listTitleKinds({ text, foldedText }: Cell): TitleKind[] {
  if (text.length > MAX_TITLE_LENGTH) return [];
  const isShort = text.split(' ').length <= MAX_LOWER_CASE_TITLE_WORDS;
  return TITLE_PATTERNS.flatMap(([kind, pattern]) => {
    const index = foldedText.search(pattern);
    const isReference = kind === 'other' && text.includes(':');
    return index >= 0 && !isReference && (isShort || /\p{Lu}/u.test(text.charAt(index))) ? kind : [];
  });
}

/** A till receipt may have no title. */
function isInvoice({ invoiceNumber, issueDate, tax, total }: Invoice, titleKind: TitleKind | undefined): boolean {
  if (titleKind === 'other') return false;
  if (!titleKind) return total !== null && issueDate !== null && tax !== null;
  return [invoiceNumber, issueDate, total].filter((value) => value !== null).length >= 2;
}
