import type { MailBlock, MailSpan } from '@paraph/api-schema';
import { type ChildNode, type Element, isTag, isText } from 'domhandler';

import { getBlockText } from './body-text';
import { isHiddenElement } from './html-elements';

const MAX_ROW_COUNT = 200;
const MAX_COLUMN_COUNT = 12;
const MAX_CELL_LENGTH = 160;

interface Cell {
  blocks: MailBlock[];
  columnSpan: number;
}

/** Mail uses tables for layout as well as for data. A grid of short texts stays a table; other cells are stacked. */
export function convertTable(
  table: Element,
  quoteDepth: number,
  convertCell: (node: ChildNode) => MailBlock[],
): MailBlock[] {
  const rows = listRows(table).map((nodes) =>
    nodes.map((node) => ({ blocks: convertCell(node), columnSpan: getColumnSpan(node) })),
  );
  const grid = table.attribs.role === 'presentation' ? undefined : buildGrid(rows);
  return grid ? [{ type: 'table', quoteDepth, rows: grid }] : rows.flat().flatMap(({ blocks }) => blocks);
}

/** Content outside a `<tr>`, such as a caption, becomes a row of one cell. */
function listRows(parent: Element): ChildNode[][] {
  return listVisibleChildren(parent).flatMap((node) => {
    if (isTag(node) && /^(thead|tbody|tfoot)$/.test(node.name) && parent.name === 'table') return listRows(node);
    return isTag(node) && node.name === 'tr' ? [listVisibleChildren(node)] : [[node]];
  });
}

function listVisibleChildren({ children }: Element): ChildNode[] {
  return children.filter((node) => (isTag(node) ? !isHiddenElement(node) : isText(node) && node.data.trim() !== ''));
}

function getColumnSpan(node: ChildNode): number {
  const columnSpan = isTag(node) ? Number.parseInt(node.attribs.colspan ?? '', 10) : 1;
  return columnSpan > 1 ? Math.min(columnSpan, MAX_COLUMN_COUNT) : 1;
}

function buildGrid(allRows: Cell[][]): MailSpan[][][] | undefined {
  const rows = allRows.filter((cells) => countFilledCells(cells) > 0);
  const dataRowCount = rows.filter((cells) => countFilledCells(cells) > 1).length;
  if (dataRowCount < 2 || rows.length > MAX_ROW_COUNT || !rows.flat().every(isShortText)) return undefined;

  const grid = rows.map((cells) => cells.flatMap(expandCell));
  // Spacer columns, which are empty in every row, are dropped.
  const filledIndexes = grid.flatMap((cells) => cells.flatMap((spans, index) => (spans.length > 0 ? [index] : [])));
  const columnIndexes = [...new Set(filledIndexes)].sort((first, second) => first - second);
  if (columnIndexes.length > MAX_COLUMN_COUNT) return undefined;
  return grid.map((cells) => columnIndexes.map((index) => cells[index] ?? []));
}

function countFilledCells(cells: Cell[]): number {
  return cells.filter(({ blocks }) => blocks.length > 0).length;
}

function isShortText({ blocks }: Cell): boolean {
  return blocks.every((block) => 'spans' in block) && blocks.map(getBlockText).join('').length <= MAX_CELL_LENGTH;
}

/** Returns the cell's text, then an empty cell for each further column that it spans. */
function expandCell({ blocks, columnSpan }: Cell): MailSpan[][] {
  const spans = blocks.flatMap((block) => ('spans' in block ? [{ text: '\n' }, ...block.spans] : [])).slice(1);
  return Array.from({ length: columnSpan }, (_value, index) => (index === 0 ? spans : []));
}
