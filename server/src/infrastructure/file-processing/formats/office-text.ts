import { strFromU8, unzipSync } from 'fflate';
import WordExtractor from 'word-extractor';

import { type FileInput, UnreadableFileError } from '../file-results';
import { extractWorksheetText, parseWorkbook } from './spreadsheet-text';
import { extractXmlText, type XmlTextRules } from './xml-text';

const MAX_UNCOMPRESSED_XML_BYTES = 200 * 1024 * 1024;
const UNSUPPORTED_MIME_TYPES = ['application/vnd.ms-excel', 'application/vnd.ms-powerpoint', 'application/rtf'];

const OPEN_XML_RULES: XmlTextRules = {
  textElements: ['t'],
  // pPr defines tab stops, Fallback repeats a text box, and moveFrom is the old position of a tracked move.
  ignoredElements: ['pPr', 'Fallback', 'moveFrom'],
  separators: new Map(Object.entries({ p: '\n\n', br: '\n', cr: '\n', tab: '\t', noBreakHyphen: '-' })),
};

const OPEN_DOCUMENT_RULES: XmlTextRules = {
  textElements: ['p', 'h'],
  ignoredElements: ['annotation', 'tracked-changes', 'binary-data'],
  separators: new Map(Object.entries({ p: '\n\n', h: '\n\n', 'line-break': '\n', tab: '\t', s: ' ' })),
};

/** Maps the path of an archive entry to its XML. */
type XmlParts = Map<string, string>;

/** Returns one page for each slide of a PPTX and each sheet of an XLSX, and a single page for other formats. */
export async function extractOfficePages({ content, mimeType }: FileInput): Promise<string[]> {
  if (UNSUPPORTED_MIME_TYPES.includes(mimeType)) throw new UnreadableFileError('unsupported_type');
  if (mimeType === 'application/msword') return [await extractLegacyWordText(content)];

  const parts = readXmlParts(content);
  if (mimeType.includes('opendocument')) {
    return selectParts(parts, /^content\.xml$/).map((xml) => extractXmlText(xml, OPEN_DOCUMENT_RULES));
  }
  if (mimeType.includes('sheet')) {
    const workbook = parseWorkbook(parts);
    return selectParts(parts, /^xl\/worksheets\/[^/]+$/).map((xml) => extractWorksheetText(xml, workbook));
  }
  if (mimeType.includes('presentation')) {
    return selectParts(parts, /^ppt\/slides\/[^/]+$/).map((xml) => extractXmlText(xml, OPEN_XML_RULES));
  }
  const wordParts = selectParts(parts, /^word\/(document\d*|footnotes|endnotes)\.xml$/);
  return [wordParts.map((xml) => extractXmlText(xml, OPEN_XML_RULES)).join('')];
}

async function extractLegacyWordText(content: Uint8Array): Promise<string> {
  const document = await new WordExtractor().extract(Buffer.from(content));
  return [document.getBody(), document.getFootnotes(), document.getEndnotes()].join('\n').replaceAll('\n', '\n\n');
}

function readXmlParts(content: Uint8Array): XmlParts {
  // Microsoft Office saves an encrypted DOCX, XLSX or PPTX as a compound file instead of a ZIP archive.
  if (strFromU8(content.subarray(0, 2)) !== 'PK') throw new UnreadableFileError('password_protected');

  let uncompressedBytes = 0;
  const entries = unzipSync(content, {
    // fflate inflates into a buffer of originalSize bytes, so a false size cannot exceed the limit.
    filter({ name, originalSize }) {
      if (!name.endsWith('.xml')) return false;
      uncompressedBytes += originalSize;
      if (uncompressedBytes > MAX_UNCOMPRESSED_XML_BYTES) throw new UnreadableFileError('too_large');
      return true;
    },
  });
  const parts = new Map(Object.entries(entries).map(([name, bytes]) => [name, strFromU8(bytes)]));
  if (parts.get('META-INF/manifest.xml')?.includes('encryption-data'))
    throw new UnreadableFileError('password_protected');
  return parts;
}

/** Returns the XML of the matching parts, with slide2.xml before slide10.xml. */
function selectParts(parts: XmlParts, pathPattern: RegExp): string[] {
  const matchingParts = [...parts].filter(([path]) => pathPattern.test(path));
  if (matchingParts.length === 0) throw new UnreadableFileError('damaged');
  return matchingParts
    .sort(([first], [second]) => first.localeCompare(second, 'en', { numeric: true }))
    .map(([, xml]) => xml);
}
