import { attachmentEndpoints } from '@paraph/api-schema';
import { addMember, createWorkspace, fetchEndpoint, uploadFile } from '@paraph/dev/api-actors';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { expect, it } from 'vitest';

const server = await startTestServer();
const admin = await createWorkspace(server);
const uploader = await addMember(server, admin);
const content = Buffer.concat([await createPdf()], 2000);
const attachment = await uploadFile(uploader, 'Договор №1.pdf', content);

function downloadAttachment(headers: Record<string, string> = {}, actor = uploader) {
  return fetchEndpoint(actor, attachmentEndpoints.downloadAttachment, { attachmentId: attachment.id }, headers);
}

it('returns the uploaded bytes', async () => {
  const response = await downloadAttachment();

  expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
});

it('sends the type, size and real name of the file', async () => {
  const response = await downloadAttachment();

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-length': '2000',
    'content-disposition': expect.stringMatching(/^attachment;.*UTF-8''%D0%94%D0%BE.*%E2%84%961\.pdf$/),
  });
});

it('sends headers that stop a browser from running or sharing the file', async () => {
  const response = await downloadAttachment();

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'private, no-cache',
  });
});

it.each([
  { range: 'bytes=0-4', start: 0, end: 4 },
  { range: 'bytes=100-', start: 100, end: 1999 },
  { range: 'bytes=-1500', start: 500, end: 1999 },
  { range: 'bytes=10-99999', start: 10, end: 1999 },
])('returns 206 for Range $range', async ({ range, start, end }) => {
  const response = await downloadAttachment({ Range: range });

  expect(response.status).toBe(206);
  expect(response.headers.get('Content-Range')).toBe(`bytes ${start}-${end}/2000`);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(content.subarray(start, end + 1));
});

it('returns 416 for a range that starts after the last byte', async () => {
  const response = await downloadAttachment({ Range: 'bytes=2000-' });

  expect(response.status).toBe(416);
  expect(response.headers.get('Content-Range')).toBe('bytes */2000');
});

it.each<Record<string, string>>([
  { Range: 'malformed' },
  { Range: 'bytes=0-1,10-11' },
  { Range: 'bytes=0-1', 'If-Range': '"other"' },
])('returns the whole file for %o', async (headers) => {
  const response = await downloadAttachment(headers);

  expect(response.status).toBe(200);
});

it('returns 304 when the cached copy is current', async () => {
  const etag = (await downloadAttachment()).headers.get('ETag') ?? '';

  // fetch adds Cache-Control: no-cache to a conditional request that sets none.
  const response = await downloadAttachment({ 'If-None-Match': etag, 'Cache-Control': 'max-age=0' });

  expect(response.status).toBe(304);
});

it('returns 404 to an admin with whom the file was not shared', async () => {
  const response = await downloadAttachment({}, admin);

  expect(response.status).toBe(404);
});

it('returns 404 in another workspace of the uploader', async () => {
  const otherMembership = await createWorkspace(server, { email: uploader.email });

  const response = await downloadAttachment({}, otherMembership);

  expect(response.status).toBe(404);
});
