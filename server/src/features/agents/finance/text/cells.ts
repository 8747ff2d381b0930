import { removeUnstorableCharacters } from '@paraph/api-schema';

import type { TextRun } from '#infrastructure/file-processing/formats/text-layout';

import { foldCharacters } from './phrase-patterns';

/** Words on one line with no wide gap between them, linked to the nearest cell in each direction. */
export interface Cell {
  text: string;
  /** Has the same offsets as `text`. */
  foldedText: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  previous?: Cell;
  next?: Cell;
  above?: Cell;
  below?: Cell;
}

type Box = Omit<Cell, 'foldedText'>;

const MAX_CELLS_PER_PAGE = 1500;
const MAX_CELL_LENGTH = 400;
const MAX_BASELINE_OFFSET_EM = 0.5;
const MIN_WORD_GAP_EM = 0.15;
const MIN_CELL_GAP_EM = 1.1;
const MAX_LINE_DISTANCE_EM = 3.2;
const TAB_WIDTH_EM = 10;
const LEADER_PATTERN = /(?:[._] ?){3,}/g;

/** Returns the cells of one page, row by row. */
export function buildCells(runs: TextRun[]): Cell[] {
  const cells = groupIntoRows(runs)
    .flatMap(mergeRuns)
    .slice(0, MAX_CELLS_PER_PAGE)
    .map((box): Cell => {
      const text = normalizeText(box.text);
      return { ...box, text, foldedText: foldCharacters(text) };
    })
    .filter(({ text }) => /[\p{L}\p{N}\p{Sc}#]/u.test(text));
  for (const cell of cells) linkNeighbors(cell, cells);
  return cells;
}

/** The cells that follow `cell` in `direction`, nearest first. */
export function listNeighbors(cell: Cell, direction: 'previous' | 'next' | 'above' | 'below', maxCount = 8): Cell[] {
  const neighbor = cell[direction];
  return neighbor && maxCount > 0 ? [neighbor, ...listNeighbors(neighbor, direction, maxCount - 1)] : [];
}

/** Positions the text of an Office file, in which tabs separate the cells of a table row. */
export function convertTabbedText(pageText: string): TextRun[] {
  return pageText.split('\n').flatMap((line, lineIndex) =>
    line.split('\t').map((text, columnIndex) => ({
      text,
      left: columnIndex * TAB_WIDTH_EM,
      width: 1,
      baseline: lineIndex,
      fontSize: 1,
    })),
  );
}

function groupIntoRows(runs: TextRun[]): TextRun[][] {
  const rows: [TextRun, ...TextRun[]][] = [];
  for (const run of runs
    .filter(({ text }) => text.replace(LEADER_PATTERN, '').trim())
    .sort((first, second) => first.baseline - second.baseline)) {
    const row = rows.at(-1);
    if (row && run.baseline - row[0].baseline <= Math.min(run.fontSize, row[0].fontSize) * MAX_BASELINE_OFFSET_EM)
      row.push(run);
    else rows.push([run]);
  }
  return rows.map((row) => row.sort((first, second) => first.left - second.left));
}

function mergeRuns(row: TextRun[]): Box[] {
  const boxes: Box[] = [];
  for (const { text, left, width, baseline, fontSize } of row.filter(
    (run, index) => !isOverprint(run, row[index - 1]),
  )) {
    const box = boxes.at(-1);
    const gapEm = box ? (left - box.right) / Math.min(fontSize, box.fontSize) : Infinity;
    if (box && gapEm < MIN_CELL_GAP_EM) {
      box.text += gapEm > MIN_WORD_GAP_EM ? ` ${text}` : text;
      box.right = Math.max(box.right, left + width);
    } else {
      boxes.push({ text, left, right: left + width, baseline, fontSize });
    }
  }
  return boxes;
}

/** Some producers imitate bold type by drawing a run twice. */
function isOverprint(run: TextRun, previousRun: TextRun | undefined): boolean {
  return run.text === previousRun?.text && run.left - previousRun.left < run.width / 3;
}

/** Chromium maps the hyphen that some fonts substitute between digits or capitals to U+0000. */
function normalizeText(text: string): string {
  return removeUnstorableCharacters(text.slice(0, MAX_CELL_LENGTH).replace(/(?<=\w)\0(?=\w)/g, '-'))
    .normalize('NFC')
    .replace(/[‐‑−\u00AD]/g, '-')
    .replace(/(?<=\bn)\.? ?[º°]/gi, '° ')
    .replace(LEADER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

function linkNeighbors(cell: Cell, cells: Cell[]): void {
  const getOffsetEm = (other: Cell): number =>
    Math.abs(other.baseline - cell.baseline) / Math.max(cell.fontSize, other.fontSize);
  const nearbyCells = cells.filter((other) => getOffsetEm(other) <= MAX_LINE_DISTANCE_EM);
  const row = nearbyCells
    .filter((other) => getOffsetEm(other) <= MAX_BASELINE_OFFSET_EM)
    .sort((first, second) => first.left - second.left);
  const column = nearbyCells.filter(
    (other) => getOffsetEm(other) > MAX_BASELINE_OFFSET_EM && other.left < cell.right && cell.left < other.right,
  );
  cell.previous = row.findLast(({ left }) => left < cell.left);
  cell.next = row.find(({ left }) => left > cell.left);
  cell.above = column.findLast(({ baseline }) => baseline < cell.baseline);
  cell.below = column.find(({ baseline }) => baseline > cell.baseline);
}
