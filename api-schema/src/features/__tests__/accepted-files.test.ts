import { describe, expect, it } from 'vitest';

import { type DeclaredFile, getAttachmentKind, getContentErrorMessage, getFileErrorMessage } from '../accepted-files';

describe('getContentErrorMessage', () => {
  it('names the type that the extension suggests', () => {
    expect(getContentErrorMessage('Budget.xlsx')).toBe('This isn’t a valid XLSX file. It may be damaged or renamed.');
  });

  it.each(['plans.zip', 'tour.mp4', 'scan'])('lists the accepted types for %s', (fileName) => {
    expect(getContentErrorMessage(fileName)).toBe('Only PDFs, images, Office documents and audio can be shared.');
  });
});

describe('getFileErrorMessage', () => {
  it.each<DeclaredFile>([
    { fileName: 'contract.pdf', mimeType: 'application/pdf', sizeBytes: 104_857_600 },
    { fileName: 'IMG_0042.HEIC', mimeType: null, sizeBytes: null },
    { fileName: 'memo.m4a', mimeType: 'audio/x-m4a' },
    { fileName: 'voice', mimeType: 'audio/webm;codecs=opus' },
    { fileName: 'budget.xlsx', mimeType: 'application/octet-stream' },
    { fileName: 'scan', mimeType: '' },
  ])('accepts $fileName declared as $mimeType', (file) => {
    expect(getFileErrorMessage(file)).toBeUndefined();
  });

  it.each<DeclaredFile>([
    { fileName: 'logo.svg', mimeType: 'image/svg+xml' },
    { fileName: 'clip.mp4', mimeType: 'video/mp4' },
    { fileName: 'contract.pdf.zip' },
    { fileName: 'README', mimeType: 'text/plain' },
  ])('rejects $fileName declared as $mimeType', (file) => {
    expect(getFileErrorMessage(file)).toBe('Only PDFs, images, Office documents and audio can be shared.');
  });

  it('rejects one byte over the limit', () => {
    expect(getFileErrorMessage({ fileName: 'scan.pdf', sizeBytes: 104_857_601 })).toBe('Files can be up to 100 MB.');
  });

  it('rejects an empty file', () => {
    expect(getFileErrorMessage({ fileName: 'scan.pdf', sizeBytes: 0 })).toBe('This file is empty.');
  });
});

it.each([
  ['application/pdf', 'pdf'],
  ['image/heic', 'image'],
  ['application/msword', 'office'],
  ['audio/mp4', 'audio'],
  ['image/svg+xml', undefined],
])('getAttachmentKind maps %s to %s', (mimeType, expectedKind) => {
  expect(getAttachmentKind(mimeType)).toBe(expectedKind);
});
