import { Parser } from 'htmlparser2';

import { createNumberFormatter, type NumberFormatter } from './cell-formats';
import { extractXmlText, getLocalName } from './xml-text';

/** XML cannot contain NUL, so it separates the strings safely. */
const SHARED_STRING_RULES = { textElements: ['t'], ignoredElements: ['rPh'], separators: new Map([['si', '\0']]) };

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** What the worksheets of one XLSX file share. */
interface Workbook {
  sharedStrings: string[];
  formatNumber: NumberFormatter;
}

interface Cell {
  columnIndex: number;
  type: string;
  styleIndex: number;
  value: string;
}

/** `parts` maps the path of an archive entry to its XML. */
export function parseWorkbook(parts: Map<string, string>): Workbook {
  return {
    sharedStrings: extractXmlText(parts.get('xl/sharedStrings.xml') ?? '', SHARED_STRING_RULES).split('\0'),
    formatNumber: createNumberFormatter(parts.get('xl/styles.xml') ?? '', parts.get('xl/workbook.xml') ?? ''),
  };
}

/** Returns one line for each row of an XLSX worksheet, with a tab between its cells, from the first column in use. */
export function extractWorksheetText(xml: string, workbook: Workbook): string {
  const rows: string[][] = [];
  let row: string[] = [];
  let firstColumnIndex = Infinity;
  let cell: Cell | undefined;
  let isInsideValue = false;

  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = getLocalName(qualifiedName);
        isInsideValue = name === 'v' || name === 't';
        if (name !== 'c') return;
        const columnIndex = parseColumnIndex(attributes.r) ?? row.length;
        cell = { columnIndex, type: attributes.t ?? 'n', styleIndex: Number(attributes.s ?? 0), value: '' };
      },
      ontext(data) {
        if (cell && isInsideValue) cell.value += data;
      },
      onclosetag(qualifiedName) {
        const name = getLocalName(qualifiedName);
        isInsideValue = false;
        if (name === 'c' && cell?.value) {
          row[cell.columnIndex] = formatCell(cell, workbook).replace(/\s+/g, ' ');
          firstColumnIndex = Math.min(firstColumnIndex, cell.columnIndex);
        }
        if (name === 'row') {
          rows.push(row);
          row = [];
        }
      },
    },
    { xmlMode: true },
  );
  parser.end(xml);
  return rows.map((cells) => cells.slice(firstColumnIndex).join('\t')).join('\n');
}

/** `A1` is in column 0, and `AB7` in column 27. */
function parseColumnIndex(cellReference = ''): number | undefined {
  const letters = /^[A-Z]{1,3}/.exec(cellReference)?.[0];
  if (!letters) return undefined;
  return (
    [...letters].reduce((total, letter) => total * COLUMN_LETTERS.length + COLUMN_LETTERS.indexOf(letter) + 1, 0) - 1
  );
}

function formatCell({ type, styleIndex, value }: Cell, workbook: Workbook): string {
  switch (type) {
    case 's':
      return workbook.sharedStrings[Number(value)] ?? '';
    case 'n':
      return workbook.formatNumber(Number(value), styleIndex);
    case 'b':
      return value === '1' ? 'TRUE' : 'FALSE';
    default:
      return value;
  }
}
