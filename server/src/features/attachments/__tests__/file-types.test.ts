import { createWorkspace, uploadFile } from '@paraph/dev/api-actors';
import { createWav } from '@paraph/dev/fixtures/audio';
import { createCompoundFile, createMp4Container, createWebmContainer } from '@paraph/dev/fixtures/containers';
import { createDocx, createZip } from '@paraph/dev/fixtures/office';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { expect, it } from 'vitest';

const DOCX = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const ODT = 'application/vnd.oasis.opendocument.text';

const admin = await createWorkspace(await startTestServer());

it.each([
  ['a PDF after a byte order mark', 'application/pdf', Buffer.from('\ufeff\r\n%PDF-1.7')],
  ['a DOCX', DOCX, createDocx()],
  ['an ODT', ODT, createZip({ mimetype: ODT, 'content.xml': '' })],
  ['a DOC', 'application/msword', createCompoundFile('WordDocument')],
  ['an XLS', 'application/vnd.ms-excel', createCompoundFile('Workbook')],
  ['a PPT', 'application/vnd.ms-powerpoint', createCompoundFile('PowerPoint Document')],
  ['a WAV', 'audio/wav', createWav()],
  ['audio with the M4A brand of iOS', 'audio/mp4', createMp4Container('M4A ', ['soun'])],
  ['audio with the mp42 brand of Android', 'audio/mp4', createMp4Container('mp42', ['soun'])],
  ['audio with the 3gp4 brand of Android', 'audio/3gpp', createMp4Container('3gp4', ['soun'])],
  ['audio in the WebM of Chromium', 'audio/webm', createWebmContainer(['A_OPUS'])],
])('accepts %s as %s, whatever its name', async (_description, expectedType, content) => {
  const attachment = await uploadFile(admin, 'upload.bin', content);

  expect(attachment.mimeType).toBe(expectedType);
});

it('accepts a password-protected DOCX', async () => {
  const attachment = await uploadFile(admin, 'salaries.docx', createCompoundFile('EncryptedPackage'));

  expect(attachment.mimeType).toBe(DOCX);
});

it.each([
  ['SVG', Buffer.from('<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['HTML', Buffer.from('<!doctype html><p>%PDF-1.7</p>')],
  ['a ZIP archive', createZip({ 'contract.pdf': '%PDF-1.7' })],
  ['a truncated ZIP archive', createDocx().subarray(0, 40)],
  ['a Windows executable', Buffer.from('MZ'.padEnd(512, '\0'))],
  ['a Windows installer', createCompoundFile('\x05SummaryInformation')],
  ['an MP4 video', createMp4Container('mp42', ['soun', 'vide'])],
  ['a video with the M4A brand', createMp4Container('M4A ', ['soun', 'vide'])],
  ['a WebM video', createWebmContainer(['A_OPUS', 'V_VP9'])],
])('rejects %s, whatever its name', async (_description, content) => {
  await expect(uploadFile(admin, 'contract.pdf', content)).rejects.toMatchObject({
    status: 415,
    message: 'This isn’t a valid PDF file. It may be damaged or renamed.',
  });
});
