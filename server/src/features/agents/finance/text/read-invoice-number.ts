import { MAX_INVOICE_NUMBER_LENGTH } from '@paraph/api-schema';

import type { Cell } from './cells';
import { findLabelledValue, findLabels, type Label } from './find-labels';
import { findDates } from './parse-dates';

/** One code, which may follow a series in capitals ("RE 2027-14") and have spaces around a slash ("14 / 2027"). */
const NUMBER_PATTERN =
  /^(?:[A-Z]{1,4} (?=\d))?[A-Za-z\d]+(?:(?:[-_./]{1,2}| [/-] (?=\d+(?![\d./ ])))[A-Za-z\d]+)*(?:(?: \d{2,})+$)?/;
const AMOUNT_OR_PAGE_PATTERN = /^(\d[\d,]*\.\d{2}(?![\d./-])|\d[\d.]*,\d{2}(?!\d)|\d ?(of|\/) ?\d$)/;
/** In a cell of its own, a code before a capitalised word or another code is a house number or a postal code. */
const ADDRESS_REMAINDER_PATTERN = /^,? [\p{Lu}\d]/u;

export function readInvoiceNumber(cells: Cell[]): string | null {
  const labels = findLabels(cells, 'invoiceNumber').filter(({ isQualified }) => !isQualified);
  return findLabelledValue(labels, parseInvoiceNumber) ?? null;
}

function parseInvoiceNumber(text: string, { suffix }: Label): string | undefined {
  const [invoiceNumber = ''] = NUMBER_PATTERN.exec(text) ?? [];
  const isDate = findDates(text, 'day_first')[0]?.index === 0 && invoiceNumber.split(/[-./]/).length <= 3;
  const isAddress = !suffix && ADDRESS_REMAINDER_PATTERN.test(text.slice(invoiceNumber.length));
  if (isDate || isAddress || AMOUNT_OR_PAGE_PATTERN.test(text) || !/\d/.test(invoiceNumber)) return undefined;
  return invoiceNumber.length <= MAX_INVOICE_NUMBER_LENGTH ? invoiceNumber : undefined;
}
