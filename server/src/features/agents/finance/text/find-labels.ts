import type { Cell } from './cells';
import { compilePhrases, listPhrases } from './phrase-patterns';
import { CURRENCY_LABELS } from '../labels/currency';
import { DUE_DATE_LABELS } from '../labels/due-date';
import { IBAN_LABELS } from '../labels/iban';
import { INVOICE_NUMBER_LABELS } from '../labels/invoice-number';
import { ISSUE_DATE_LABELS } from '../labels/issue-date';
import { NET_LABELS } from '../labels/net';
import { BUYER_LABELS, SUPPLIER_LABELS } from '../labels/supplier';
import { TAX_LABELS } from '../labels/tax';
import { OTHER_AMOUNT_LABELS, TOTAL_LABELS } from '../labels/total';

const LABELS_BY_FIELD = {
  invoiceNumber: INVOICE_NUMBER_LABELS,
  issueDate: ISSUE_DATE_LABELS,
  dueDate: DUE_DATE_LABELS,
  currency: CURRENCY_LABELS,
  net: NET_LABELS,
  tax: TAX_LABELS,
  total: TOTAL_LABELS,
  iban: IBAN_LABELS,
  supplier: SUPPLIER_LABELS,
  buyer: BUYER_LABELS,
};

export interface Label {
  cell: Cell;
  /** The index of the label's group; 0 is the most specific. */
  rank: number;
  /** The text of `cell` on each side of the label. `suffix` starts after the label's punctuation. */
  prefix: string;
  suffix: string;
  /** A one-word label directly after another word, which may change its meaning: "Customer number". */
  isQualified: boolean;
}

/** One pattern for all fields, so that the longest label wins: "Due date" is not also read as "Date". */
const LABEL_PATTERN = new RegExp(compilePhrases(...Object.values(LABELS_BY_FIELD).flat(), OTHER_AMOUNT_LABELS), 'g');
/** A longer word is a compound with a meaning of its own, such as "Rechnungsdatum". */
const GENERIC_LABEL_PATTERN = /^\S{1,9}$/;
const QUALIFIER_PATTERN = /\p{L}(?<!\b(your|ihre|votre|uw|su))[ .-]{0,2}$/iu;
const LEADING_PUNCTUATION_PATTERN = /^(?:[\s:.,#*=)]|[-–—](?=\s))+/;

/** Returns the labels of `field` by rank, then in reading order. */
export function findLabels(cells: Cell[], field: keyof typeof LABELS_BY_FIELD): Label[] {
  const keysByRank = LABELS_BY_FIELD[field].map((phrases) => listPhrases(phrases).map(buildLabelKey));
  const labels = cells.flatMap((cell) =>
    [...cell.foldedText.matchAll(LABEL_PATTERN)].map(({ 0: labelText, index }): Label => {
      const prefix = cell.text.slice(0, index);
      return {
        cell,
        rank: keysByRank.findIndex((keys) => keys.includes(buildLabelKey(labelText))),
        prefix,
        suffix: cell.text.slice(index + labelText.length).replace(LEADING_PUNCTUATION_PATTERN, ''),
        isQualified: GENERIC_LABEL_PATTERN.test(labelText) && QUALIFIER_PATTERN.test(prefix),
      };
    }),
  );
  return labels.filter(({ rank }) => rank >= 0).sort((first, second) => first.rank - second.rank);
}

/** Whether `foldedText` has no word that is not part of a label. */
export function hasOnlyLabels(foldedText: string): boolean {
  return !/\p{L}/u.test(foldedText.replace(LABEL_PATTERN, ''));
}

/** The texts that may start with the label's value: the rest of its cell, or else the cells beside and below it. */
function listValueTexts({ cell, suffix }: Label): string[] {
  const inlineText = suffix.replace(/^\([^)]*\)/, '').replace(LEADING_PUNCTUATION_PATTERN, '');
  if (inlineText) return [inlineText];
  return [cell.next, cell.below].flatMap((neighbor) => neighbor?.text.replace(LEADING_PUNCTUATION_PATTERN, '') ?? []);
}

/** Returns the first value that `parseValue` accepts. */
export function findLabelledValue<TValue>(
  labels: Label[],
  parseValue: (text: string, label: Label) => TValue | undefined,
): TValue | undefined {
  return labels
    .flatMap((label) => listValueTexts(label).map((text) => parseValue(text, label)))
    .find((value) => value !== undefined);
}

function buildLabelKey(foldedText: string): string {
  return foldedText.replace(/[^a-z#]/g, '');
}
