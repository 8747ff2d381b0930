import type { MailSpan } from '@paraph/api-schema';
import { expect, it } from 'vitest';

import { describeTableRows } from '../table-text';

function createRow(texts: string[], isBold = false): MailSpan[][] {
  return texts.map((text) => (text ? [{ text, isBold }] : []));
}

const HEADER = createRow(['Item', 'Quantity', 'Amount'], true);

it('names each cell by its column', () => {
  expect(describeTableRows([HEADER, createRow(['Belt drive', '120', '€5,040.00'])])).toEqual([
    'Table, row 1 of 2. Item, Quantity, Amount',
    'Row 2 of 2. Item: Belt drive, Quantity: 120, Amount: €5,040.00',
  ]);
});

it('omits an empty cell', () => {
  expect(describeTableRows([HEADER, createRow(['Total', '', '€90.00'])])[1]).toBe(
    'Row 2 of 2. Item: Total, Amount: €90.00',
  );
});

it('takes no column names from a first row that is not bold', () => {
  const rows = [createRow(['Order', '58213']), createRow(['Carrier', 'DHL'])];

  expect(describeTableRows(rows)[1]).toBe('Row 2 of 2. Carrier, DHL');
});
