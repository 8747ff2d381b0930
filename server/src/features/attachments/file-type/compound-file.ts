import { ACCEPTED_MIME_TYPES, getFileExtension, getMimeTypeExtensions } from '@paraph/api-schema';

import type { ObjectTokenizer } from './object-tokenizer';

// Offsets and sizes from [MS-CFB] sections 2.2 and 2.6.1.
const HEADER_BYTES = 512;
const SECTOR_SHIFT_OFFSET = 30;
const DIRECTORY_SECTOR_OFFSET = 48;
const ENTRY_BYTES = 128;
const ENTRY_NAME_BYTES = 64;
const MAX_ENTRY_COUNT = 512;

const MIME_TYPE_BY_STREAM_NAME = new Map([
  ['WordDocument', 'application/msword'],
  ['1Table', 'application/msword'],
  ['Workbook', 'application/vnd.ms-excel'],
  ['Book', 'application/vnd.ms-excel'],
  ['PowerPoint Document', 'application/vnd.ms-powerpoint'],
  ['Current User', 'application/vnd.ms-powerpoint'],
]);

/** Identifies a legacy Office file by its stream names, because many exporters leave the root CLSID empty. */
export async function detectCompoundFileType(
  tokenizer: ObjectTokenizer,
  fileName: string,
): Promise<string | undefined> {
  const streamNames = await readStreamNames(tokenizer);
  if (streamNames.includes('EncryptedPackage')) return findOpenXmlType(getFileExtension(fileName));
  return streamNames.map((name) => MIME_TYPE_BY_STREAM_NAME.get(name)).find(Boolean);
}

/** Encryption hides whether a file is a DOCX, XLSX or PPTX, so its extension decides. */
function findOpenXmlType(extension: string): string | undefined {
  return ACCEPTED_MIME_TYPES.find(
    (mimeType) => /openxmlformats|macroenabled/.test(mimeType) && getMimeTypeExtensions(mimeType).includes(extension),
  );
}

async function readStreamNames(tokenizer: ObjectTokenizer): Promise<string[]> {
  const header = await tokenizer.readBytes(0, HEADER_BYTES);
  if (header.length < HEADER_BYTES) return [];

  const sectorBytes = 2 ** header.readUInt8(SECTOR_SHIFT_OFFSET);
  const directoryStart = (header.readUInt32LE(DIRECTORY_SECTOR_OFFSET) + 1) * sectorBytes;
  const directory = await tokenizer.readBytes(directoryStart, MAX_ENTRY_COUNT * ENTRY_BYTES);
  return Array.from({ length: directory.length / ENTRY_BYTES }, (_value, index) => {
    const entryStart = index * ENTRY_BYTES;
    return directory.toString('utf16le', entryStart, entryStart + ENTRY_NAME_BYTES).replace(/\0.*/s, '');
  });
}
