import { countrySpecs, isValidIBAN } from 'ibantools';

import type { Cell } from './cells';
import { findLabelledValue, findLabels } from './find-labels';
import { compilePhrases } from './phrase-patterns';
import { DIRECT_DEBIT_PHRASES } from '../labels/iban';

/** A lookahead, so that a VAT number before an IBAN does not consume it. OCR reads a zero as the letter O. */
const IBAN_PATTERN = /\b(?=([A-Z]{2} ?[\dO]{2}(?:[ .-]?(?!BIC|SWIFT)[A-Z\d*•](?![a-z])){8,32}))/g;
const MASK_PATTERN = /XXX|[*•]{2}/;
const DIRECT_DEBIT_PATTERN = compilePhrases(DIRECT_DEBIT_PHRASES);

/** An invalid IBAN is returned only when it is labelled as an IBAN. */
export function readIban(cells: Cell[]): string | null {
  const supplierCells = cells.filter(
    ({ foldedText, previous }) => !DIRECT_DEBIT_PATTERN.test(`${previous?.foldedText ?? ''} ${foldedText}`),
  );
  const labelledIban = findLabelledValue(findLabels(supplierCells, 'iban'), (text) => findIbans(text)[0]);
  return labelledIban ?? supplierCells.flatMap(({ text }) => findIbans(text)).find((iban) => isValidIBAN(iban)) ?? null;
}

function findIbans(text: string): string[] {
  return [...text.replaceAll('xx', 'XX').matchAll(IBAN_PATTERN)].flatMap(([, printedIban = '']) => {
    const iban = printedIban.replace(/[ .-]/g, '');
    const expectedLength = countrySpecs[iban.slice(0, 2)]?.chars;
    if (!expectedLength) return [];
    const truncatedIban = iban.slice(0, expectedLength);
    if (MASK_PATTERN.test(truncatedIban)) return [];
    const ibanWithZeros = truncatedIban.replace(/(?<=^.{2,3}|\dO*)O/g, '0');
    return [truncatedIban, ibanWithZeros].find((candidate) => isValidIBAN(candidate)) ?? iban;
  });
}
