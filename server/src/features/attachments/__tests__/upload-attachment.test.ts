import { readdir } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';

import { attachmentEndpoints, buildHttpRequest, MAX_ATTACHMENT_BYTES } from '@paraph/api-schema';
import { createWorkspace, uploadFile } from '@paraph/dev/api-actors';
import { createWav } from '@paraph/dev/fixtures/audio';
import { createPasswordProtectedPdf, createPdf } from '@paraph/dev/fixtures/pdf';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { getAttachment } from '../attachment-queries';

const FILE_PART =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="cache-1.pdf"\r\n\r\n%PDF-1.7\r\n';
const NAME_PART = '--boundary\r\nContent-Disposition: form-data; name="fileName"\r\n\r\nШарт.pdf\r\n';
const FINAL_BOUNDARY = '--boundary--\r\n';

const server = await startTestServer();
const admin = await createWorkspace(server);
const { url, method, headers: credentials } = buildHttpRequest(admin.connection, attachmentEndpoints.uploadAttachment);
const headers = { ...credentials, 'Content-Type': 'multipart/form-data; boundary=boundary' };

function createPaddedPdf(sizeBytes: number) {
  return Buffer.concat([Buffer.from('%PDF-1.7')], sizeBytes);
}

async function countStoredFiles() {
  const entries = await readdir(server.services.configuration.STORAGE_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).length;
}

describe('an accepted upload', () => {
  it('returns the attachment without its storage details', async () => {
    const content = await createPdf('First page', 'Second page');

    expect(await uploadFile(admin, '契約 Әлия.pdf', content)).toEqual({
      id: expect.any(String),
      fileName: '契約 Әлия.pdf',
      mimeType: 'application/pdf',
      sizeBytes: content.length,
      uploadedBy: admin.id,
      pageCount: 2,
      width: null,
      height: null,
    });
  });

  it('is returned by the metadata endpoint', async () => {
    const attachment = await uploadFile(admin, 'memo.wav', createWav());

    expect(await admin.api.getAttachment({ attachmentId: attachment.id })).toEqual({
      ...attachment,
      workspaceId: admin.workspaceId,
      objectKey: expect.any(String),
    });
  });

  it('stores the SHA-256 of the content', async () => {
    const { id } = await uploadFile(admin, 'header.pdf', Buffer.from('%PDF-1.7'));

    const { sha256 } = await getAttachment(server.services.database, id);

    expect(sha256).toBe('86edbaa24831badfa0a8b04bb410141e2ee4182b6d0014493fe262a7a331c20b');
  });

  it('takes its name from a fileName field that follows the file', async () => {
    const response = await fetch(url, { method, headers, body: FILE_PART + NAME_PART + FINAL_BOUNDARY });

    expect(await response.json()).toMatchObject({ fileName: 'Шарт.pdf' });
  });

  it('can be a password-protected PDF, which has no pageCount', async () => {
    const attachment = await uploadFile(admin, 'payroll.pdf', await createPasswordProtectedPdf());

    expect(attachment.pageCount).toBeNull();
  });

  it('can have exactly MAX_ATTACHMENT_BYTES', async () => {
    const attachment = await uploadFile(admin, 'scan.pdf', createPaddedPdf(MAX_ATTACHMENT_BYTES));

    expect(attachment.sizeBytes).toBe(104_857_600);
  });
});

describe('a failed upload stores nothing', () => {
  let initialFileCount = 0;

  beforeEach(async () => {
    initialFileCount = await countStoredFiles();
  });

  it.each([
    { status: 413, message: 'Files can be up to 100 MB.', content: createPaddedPdf(MAX_ATTACHMENT_BYTES + 1) },
    { status: 400, message: 'This file is empty.', content: Buffer.alloc(0) },
    {
      status: 415,
      message: 'This isn’t a valid PDF file. It may be damaged or renamed.',
      content: Buffer.from('text'),
    },
  ])('when it is rejected with $status', async ({ status, message, content }) => {
    await expect(uploadFile(admin, 'scan.pdf', content)).rejects.toMatchObject({ status, message });

    expect(await countStoredFiles()).toBe(initialFileCount);
  });

  it.each([
    { problem: 'no file', body: NAME_PART + FINAL_BOUNDARY },
    { problem: 'two files', body: FILE_PART + FILE_PART + FINAL_BOUNDARY },
    { problem: 'no final boundary', body: FILE_PART },
  ])('when the body has $problem', async ({ body }) => {
    const response = await fetch(url, { method, headers, body });

    expect(response.status).toBe(400);
    expect(await countStoredFiles()).toBe(initialFileCount);
  });

  it('when the client disconnects', async () => {
    const request = createHttpRequest(url, { method, headers }).on('error', () => undefined);
    request.write(FILE_PART + 'content');
    await expect.poll(countStoredFiles).toBe(initialFileCount + 1);

    request.destroy();

    await expect.poll(countStoredFiles).toBe(initialFileCount);
  });

  it('when the disk fills up, and returns a status that the app retries', async () => {
    const { fileStorage } = server.services;
    const { writeObject } = fileStorage;
    async function* failAfterFirstChunk(content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>) {
      for await (const chunk of content) {
        yield chunk;
        throw new Error('ENOSPC: no space left on device');
      }
    }
    vi.spyOn(fileStorage, 'writeObject').mockImplementation((key, content) =>
      writeObject(key, failAfterFirstChunk(content)),
    );

    await expect(uploadFile(admin, 'scan.pdf', createPaddedPdf(5_000_000))).rejects.toMatchObject({ status: 503 });

    expect(await countStoredFiles()).toBe(initialFileCount);
  });
});
