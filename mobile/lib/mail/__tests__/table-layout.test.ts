import { describe, expect, it } from 'vitest';

import { layOutColumns } from '../table-layout';

const ROWS = [
  ['Item', 'Sum'],
  ['Belt drive kit', '€4.50'],
].map((texts) => texts.map((text) => [{ text }]));

describe('layOutColumns', () => {
  it('gives most of the spare width to the column that wraps', () => {
    expect(layOutColumns(ROWS, 230, 1).map(({ width }) => width)).toEqual([155, 75]);
  });

  it('exceeds availableWidth instead of breaking a word', () => {
    expect(layOutColumns(ROWS, 100, 2).map(({ width }) => width)).toEqual([110, 110]);
  });

  it('marks a column of amounts as numeric', () => {
    expect(layOutColumns(ROWS, 230, 1).map(({ isNumeric }) => isNumeric)).toEqual([false, true]);
  });
});
