import { Parser } from 'htmlparser2';
import { format, isDateFormat, isValidFormat } from 'numfmt';

import { getLocalName } from './xml-text';

/** Workbooks from old Macs count days from 1904 instead of 1900. */
const DATE_1904_OFFSET_DAYS = 1462;
/** Unlike Excel's General format, it does not shorten a 12-digit account number to an exponent. */
const DEFAULT_FORMAT_CODE = '[>=100000000000]0;General';

/** From ECMA-376 part 1, section 18.8.30. Ids 14 and 22 depend on the reader's locale, so they use ISO 8601 here. */
const BUILT_IN_FORMAT_CODES: Record<string, string> = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  14: 'yyyy-mm-dd',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  18: 'h:mm AM/PM',
  19: 'h:mm:ss AM/PM',
  20: 'h:mm',
  21: 'h:mm:ss',
  22: 'yyyy-mm-dd h:mm',
  45: 'mm:ss',
  46: '[h]:mm:ss',
};

export type NumberFormatter = (value: number, styleIndex: number) => string;

/** XLSX stores a date, a time and a percentage as a plain number; only the cell's style tells them apart. */
export function createNumberFormatter(stylesXml: string, workbookXml: string): NumberFormatter {
  const formatCodes = parseFormatCodes(stylesXml);
  const uses1904Dates = /\bdate1904=["'](1|true)/.test(workbookXml);
  return (value, styleIndex) => {
    const formatCode = formatCodes[styleIndex] ?? DEFAULT_FORMAT_CODE;
    // A duration such as [h]:mm has no epoch.
    const needsOffset = uses1904Dates && isDateFormat(formatCode) && /[dy]/i.test(formatCode);
    return format(formatCode, needsOffset ? value + DATE_1904_OFFSET_DAYS : value).trim();
  };
}

/** Returns the format code of each cell style, by index. */
function parseFormatCodes(stylesXml: string): string[] {
  const customCodes = new Map<string, string | undefined>();
  const formatIds: string[] = [];
  let isInsideCellStyles = false;
  const parser = new Parser(
    {
      onopentag(qualifiedName, { numFmtId = '0', formatCode }) {
        const name = getLocalName(qualifiedName);
        if (name === 'cellXfs') isInsideCellStyles = true;
        if (name === 'xf' && isInsideCellStyles) formatIds.push(numFmtId);
        // Conditional formats, which follow the cell styles, may define the same ids again.
        if (name === 'numFmt' && formatIds.length === 0) customCodes.set(numFmtId, formatCode);
      },
      onclosetag(qualifiedName) {
        if (getLocalName(qualifiedName) === 'cellXfs') isInsideCellStyles = false;
      },
    },
    { xmlMode: true },
  );
  parser.end(stylesXml);

  return formatIds.map((formatId) => {
    const formatCode = customCodes.get(formatId) ?? BUILT_IN_FORMAT_CODES[formatId];
    return formatCode && isValidFormat(formatCode) ? formatCode : DEFAULT_FORMAT_CODE;
  });
}
