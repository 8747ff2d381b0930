import { expect, it } from 'vitest';

import { createAttachment, createLocalFile } from '../../../../dev/device-fakes/fake-files';
import { formatFileDetails, formatFileSize, getFileCategory, splitTextLines } from '../file-details';

it('lists the type, page count and size of a PDF', () => {
  expect(formatFileDetails(createAttachment({ pageCount: 12, sizeBytes: 356_352 }))).toBe('PDF · 12 pages · 348 KB');
});

it.each([
  [1, '1 KB'],
  [1_048_000, '1 MB'],
  [2_500_000, '2.4 MB'],
  [104_857_600, '100 MB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

it.each([
  ['Budget.xls', 'spreadsheet'],
  ['Pitch.odp', 'presentation'],
  ['Letter.docx', 'document'],
  ['Scan.HEIC', 'image'],
])('categorizes %s by its extension when the picker knows no type', (fileName, expectedCategory) => {
  expect(getFileCategory(createLocalFile({ fileName, mimeType: 'application/octet-stream' }))).toBe(expectedCategory);
});

it('separates the cells of each spreadsheet row', () => {
  const file = { fileName: 'Budget.xls', mimeType: 'application/vnd.ms-excel', sizeBytes: 1 };

  expect(splitTextLines('Item\tVAT\tCost\nRent\t\t6400', file)).toEqual(['Item · VAT · Cost', 'Rent · – · 6400']);
});
