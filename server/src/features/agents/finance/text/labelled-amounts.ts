import { type Cell, listNeighbors } from './cells';
import { findLabels, type Label } from './find-labels';
import { type Amount, findAmounts, findCurrencies, startsWithWord } from './parse-amounts';
import { compilePhrases } from './phrase-patterns';
import { LINE_ITEM_HEADINGS } from '../labels/total';

export interface LabelledAmount extends Amount {
  label: Label;
}

const LINE_ITEM_HEADING_PATTERN = compilePhrases(LINE_ITEM_HEADINGS);

/** Returns the amounts in the order of `findLabels`. */
export function findLabelledAmounts(cells: Cell[], field: 'net' | 'tax' | 'total'): LabelledAmount[] {
  return findLabels(cells, field).flatMap((label) => {
    const amount = findAmountInRow(label.cell) ?? findInlineAmount(label, field) ?? findAmountBelow(label);
    return amount
      ? { value: amount.value, currency: amount.currency ?? findCurrencies(label.cell.text)[0], label }
      : [];
  });
}

/** A row may hold a base before the amount, and a conversion into another currency after it. */
function findAmountInRow(labelCell: Cell): Amount | undefined {
  const amounts: Amount[] = [];
  for (const cell of listNeighbors(labelCell, 'next')) {
    if (startsWithWord(cell.text)) break;
    const [amount] = findAmounts(cell.text);
    if (amount) amounts.push({ value: amount.value, currency: amount.currency ?? findColumnCurrency(cell) });
  }
  return amounts.findLast(({ currency }) => !currency || currency === (amounts[0]?.currency ?? currency));
}

function findColumnCurrency(cell: Cell): Amount['currency'] {
  return listNeighbors(cell, 'above').flatMap(({ text }) => findCurrencies(text))[0];
}

/** A tax line may state its base first: "VAT 20% on 100.00 20.00". */
function findInlineAmount({ suffix }: Label, field: string): Amount | undefined {
  return findAmounts(suffix).at(field === 'tax' ? -1 : 0);
}

function findAmountBelow({ cell, isQualified }: Label): Amount | undefined {
  const { below } = cell;
  const isColumnHeading = listNeighbors(cell, 'previous').some(({ foldedText }) =>
    LINE_ITEM_HEADING_PATTERN.test(foldedText),
  );
  if (!below || isQualified || isColumnHeading || startsWithWord(below.text)) return undefined;
  return findAmounts(below.text)[0];
}
