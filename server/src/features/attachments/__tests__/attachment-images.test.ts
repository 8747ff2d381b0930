import { attachmentEndpoints } from '@paraph/api-schema';
import { addMember, createWorkspace, fetchEndpoint, uploadFile } from '@paraph/dev/api-actors';
import { createWav } from '@paraph/dev/fixtures/audio';
import { createPng, createRotatedJpeg } from '@paraph/dev/fixtures/images';
import { createPasswordProtectedPdf, createPdf } from '@paraph/dev/fixtures/pdf';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sharp from 'sharp';
import { expect, it, vi } from 'vitest';

const server = await startTestServer();
const admin = await createWorkspace(server);
const smallPng = await createPng({ width: 300, height: 200 });
const truncatedPng = smallPng.subarray(0, 200);
const rotatedJpeg = await createRotatedJpeg({ width: 1600, height: 1200 });

function fetchThumbnail(attachmentId: string, actor = admin) {
  return fetchEndpoint(actor, attachmentEndpoints.downloadThumbnail, { attachmentId });
}

it('reports the size of a photo after its EXIF orientation', async () => {
  expect(await uploadFile(admin, 'photo.jpg', rotatedJpeg)).toMatchObject({ width: 1200, height: 1600 });
});

it.each([
  { source: 'a photo, upright', content: rotatedJpeg, width: 600, height: 800 },
  { source: 'a small image, not enlarged', content: smallPng, width: 300, height: 200 },
  { source: 'the first page of a PDF', content: await createPdf(), width: 566, height: 800 },
])('returns a JPEG thumbnail of $source', async ({ content, width, height }) => {
  const { id } = await uploadFile(admin, 'upload', content);

  const response = await fetchThumbnail(id);

  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ format: 'jpeg', width, height });
});

it.each([
  { message: 'This file needs a password to open.', content: await createPasswordProtectedPdf() },
  { message: 'This file is damaged and can’t be read.', content: truncatedPng },
  { message: 'Paraph can’t read this type of file.', content: createWav() },
])('returns 404 with $message', async ({ message, content }) => {
  const { id } = await uploadFile(admin, 'upload', content);

  const response = await fetchThumbnail(id);

  expect(await response.json()).toEqual({ error: { code: 'not_found', message } });
});

it.each([
  { state: 'valid', content: smallPng },
  { state: 'damaged', content: truncatedPng },
])('parses a $state image once for concurrent and later requests', async ({ content }) => {
  const { id } = await uploadFile(admin, 'photo.png', content);
  const runOperation = vi.spyOn(server.services.fileProcessor, 'runOperation');

  await Promise.all([fetchThumbnail(id), fetchThumbnail(id)]);
  await fetchThumbnail(id);

  expect(runOperation).toHaveBeenCalledOnce();
});

it('returns 404 to a member who cannot read the file', async () => {
  const { id } = await uploadFile(admin, 'photo.png', smallPng);

  const response = await fetchThumbnail(id, await addMember(server, admin));

  expect(response.status).toBe(404);
});
