import type { CurrencyCode, InvoiceProposal } from '@paraph/api-schema';

import type { FileInput, UnreadableFile } from '#infrastructure/file-processing/file-results';

/** In major units, with the sign that the file states. */
export type InvoiceAmounts = Record<'net' | 'tax' | 'total' | 'amountDue', number | null>;

export interface Invoice
  extends InvoiceAmounts, Pick<InvoiceProposal, 'supplier' | 'invoiceNumber' | 'issueDate' | 'dueDate' | 'iban'> {
  isCreditNote: boolean;
  currency: CurrencyCode | null;
}

export interface InvoiceFile extends FileInput {
  /** The company that received the invoice, which is therefore not its supplier. */
  buyerName?: string;
}

export interface ParsedInvoice {
  status: 'parsed';
  source: InvoiceProposal['source'];
  invoice: Invoice;
}

export type InvoiceResult = ParsedInvoice | { status: 'not_invoice' } | UnreadableFile;

/** Tax that is rounded per line can make the total differ by this much. */
export const MAX_ROUNDING_MINOR_UNITS = 2;
