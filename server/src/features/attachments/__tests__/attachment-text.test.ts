import { createWorkspace, uploadFile } from '@paraph/dev/api-actors';
import { createWav } from '@paraph/dev/fixtures/audio';
import { createDocx } from '@paraph/dev/fixtures/office';
import { createPasswordProtectedPdf, createPdf, createScannedPdf } from '@paraph/dev/fixtures/pdf';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { expect, it, vi } from 'vitest';

import { FileOperationError, type FileOperationFailure } from '#infrastructure/file-processing/file-operation';
import { openPdf } from '#infrastructure/file-processing/formats/pdf';
import { rasterizePdfPage } from '#infrastructure/file-processing/formats/pdf-raster';

import { getAttachmentText } from '../attachment-text';

const CLAUSE = 'The buyer shall pay each invoice within thirty days of delivery.';

const server = await startTestServer();
const admin = await createWorkspace(server);

async function extractText(content: Uint8Array) {
  const { id } = await uploadFile(admin, 'upload', content);
  return getAttachmentText(server.services, id);
}

async function createPageImage(text: string, rotationDegrees: number) {
  const image = await openPdf(await createPdf(text), (pdf) => rasterizePdfPage(pdf, 1, { width: 1600, height: 1600 }));
  return image.rotate(rotationDegrees).jpeg().toBuffer();
}

function failNextOperation(reason: FileOperationFailure) {
  const error = new FileOperationError('readTextLayer', reason);
  vi.spyOn(server.services.fileProcessor, 'runOperation').mockRejectedValueOnce(error);
}

it('keeps the pages, paragraphs and lines of a PDF', async () => {
  const pages = ['Payment\nNet 30\n\nTerm\nOne year', 'Signatures'];

  expect(await extractText(await createPdf(...pages))).toEqual({
    status: 'extracted',
    pages,
    usedOcr: false,
    isTruncated: false,
  });
});

it('keeps the paragraphs of a DOCX', async () => {
  expect(await extractText(createDocx(['Шарт', 'R&D <2027>']))).toMatchObject({ pages: ['Шарт\n\nR&D <2027>'] });
});

it('recognizes the text of a scanned PDF', async () => {
  const scan = await createScannedPdf(await createPageImage(CLAUSE, 0));

  expect(await extractText(scan)).toMatchObject({ pages: [CLAUSE], usedOcr: true });
});

it('recognizes the text of an upside-down photo', async () => {
  expect(await extractText(await createPageImage(CLAUSE, 180))).toMatchObject({ pages: [CLAUSE], usedOcr: true });
});

it('marks text beyond 2,000,000 characters as truncated', async () => {
  const text = await extractText(createDocx(['a'.repeat(2_000_001)]));

  expect(text).toMatchObject({ isTruncated: true });
  expect(text).toHaveProperty('pages.0.length', 2_000_000);
});

it.each([
  { cause: 'password_protected', content: await createPasswordProtectedPdf() },
  { cause: 'damaged', content: Buffer.from('%PDF-1.7 truncated') },
  { cause: 'no_text', content: createDocx([' ']) },
  { cause: 'unsupported_type', content: createWav() },
])('reports $cause instead of empty text', async ({ cause, content }) => {
  expect(await extractText(content)).toEqual({ status: 'unreadable', cause });
});

it('reports a file that exceeds a resource limit as too_large', async () => {
  failNextOperation('resource_limit');

  expect(await extractText(createDocx())).toEqual({ status: 'unreadable', cause: 'too_large' });
});

it.each(['timeout', 'killed', 'handler_error'] as const)('stores no result after the failure %s', async (reason) => {
  const { id } = await uploadFile(admin, 'contract.docx', createDocx([CLAUSE]));
  failNextOperation(reason);
  await expect(getAttachmentText(server.services, id)).rejects.toThrow(reason);

  expect(await getAttachmentText(server.services, id)).toMatchObject({ pages: [CLAUSE] });
});

it('parses a file once for concurrent and later calls', async () => {
  const { id } = await uploadFile(admin, 'contract.docx', createDocx());
  const runOperation = vi.spyOn(server.services.fileProcessor, 'runOperation');

  await Promise.all([getAttachmentText(server.services, id), getAttachmentText(server.services, id)]);
  await getAttachmentText(server.services, id);

  expect(runOperation).toHaveBeenCalledOnce();
});
