import { Parser } from 'htmlparser2';

import { extractXmlText, getLocalName } from './xml-text';

/** XML cannot contain NUL, so it separates the strings safely. */
const SHARED_STRING_RULES = { textElements: ['t'], ignoredElements: ['rPh'], separators: new Map([['si', '\0']]) };

export function parseSharedStrings(xml: string): string[] {
  return extractXmlText(xml, SHARED_STRING_RULES).split('\0');
}

/** Returns one line for each row of an XLSX worksheet, with tabs between its unformatted values. */
export function extractWorksheetText(xml: string, sharedStrings: string[]): string {
  let text = '';
  let cellValue = '';
  let isSharedString = false;
  let isInsideValue = false;

  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = getLocalName(qualifiedName);
        isInsideValue = name === 'v' || name === 't';
        if (name !== 'c') return;
        cellValue = '';
        isSharedString = attributes.t === 's';
      },
      ontext(data) {
        if (isInsideValue) cellValue += data;
      },
      onclosetag(qualifiedName) {
        const name = getLocalName(qualifiedName);
        isInsideValue = false;
        if (name === 'c' && cellValue)
          text += `${isSharedString ? (sharedStrings[Number(cellValue)] ?? '') : cellValue}\t`;
        if (name === 'row') text += '\n';
      },
    },
    { xmlMode: true },
  );
  parser.end(xml);
  return text;
}
