import { describe, expect, it } from 'vitest';

import { selectAttachment } from '../select-attachment';

function buildFiles(fileNames: string[]) {
  return fileNames.map((fileName) => ({
    fileName,
    mimeType: fileName.endsWith('.png') ? 'image/png' : 'application/pdf',
  }));
}

describe('selectAttachment', () => {
  it.each([
    ['prefers the longest name', 'review lease v2', ['lease.pdf', 'lease_v2.pdf'], 'lease_v2.pdf'],
    ['matches whole words only', 'read invoice 12', ['invoice-1.pdf', 'invoice-12.pdf'], 'invoice-12.pdf'],
    ['ignores a name inside a word', 'please check', ['nda.pdf', 'lease.pdf'], 'nda.pdf'],
    ['ignores case and accents', 'check KUNDIGUNG', ['nda.pdf', 'Kündigung.pdf'], 'Kündigung.pdf'],
    ['uses a typed extension', 'read scan.png', ['scan.pdf', 'scan.png'], 'scan.png'],
    ['skips an image when no file is named', '', ['logo.png', '0042.pdf'], '0042.pdf'],
  ])('%s', (_title, text, fileNames, expectedFileName) => {
    expect(selectAttachment({ text, attachments: buildFiles(fileNames) })?.fileName).toBe(expectedFileName);
  });
});
