import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { type Attachment, attachmentEndpoints } from '@paraph/api-schema';
import { createWorkspace, fetchEndpoint, uploadFile } from '@paraph/dev/api-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { getAttachmentText } from '../attachment-text';

interface ManifestEntry {
  file: string;
  pageCount?: number;
  userPassword?: string;
}

const IMAGE_EXTENSIONS = /\.(jpe?g|png|gif|webp|heic|heif|avif|tiff?)$/;
const TEXT_DOCUMENT_EXTENSIONS = /\.(pdf|docx?|xlsx|pptx|od[tsp])$/;

async function readManifest(setName: string): Promise<(ManifestEntry & { directory: string })[]> {
  if (!process.env.CORPUS_DIRECTORY) return [];
  const directory = path.join(process.env.CORPUS_DIRECTORY, setName);
  const entries = JSON.parse(await readFile(path.join(directory, 'manifest.json'), 'utf8')) as ManifestEntry[];
  return entries.map((entry) => ({ ...entry, directory }));
}

function getExpectedTextOutcomes({ file, userPassword }: ManifestEntry): string[] {
  if (userPassword) return ['password_protected'];
  if (IMAGE_EXTENSIONS.test(file)) return ['extracted', 'no_text'];
  return TEXT_DOCUMENT_EXTENSIONS.test(file) ? ['extracted'] : ['unsupported_type'];
}

const entries = [...(await readManifest('office-media')), ...(await readManifest('pdf'))];
const server = await startTestServer();
const admin = await createWorkspace(server);

it.runIf(process.env.CORPUS_DIRECTORY)('finds files in CORPUS_DIRECTORY', () => {
  expect(entries).not.toEqual([]);
});

describe.each(entries)('$file', (entry) => {
  const hasThumbnail = (entry.file.endsWith('.pdf') && !entry.userPassword) || IMAGE_EXTENSIONS.test(entry.file);
  let content: Buffer;
  let attachment: Attachment;

  beforeAll(async () => {
    content = await readFile(path.join(entry.directory, entry.file));
    attachment = await uploadFile(admin, entry.file, content);
  });

  it('downloads with the same bytes and name', async () => {
    const response = await fetchEndpoint(admin, attachmentEndpoints.downloadAttachment, {
      attachmentId: attachment.id,
    });

    expect(response.headers.get('Content-Disposition')?.replaceAll('"', '')).toBe(`attachment; filename=${entry.file}`);
    expect(content.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  it('has the page count of the manifest', () => {
    expect(attachment.pageCount).toBe(entry.userPassword ? null : (entry.pageCount ?? null));
  });

  it(hasThumbnail ? 'has a thumbnail that is not blank' : 'has no thumbnail', async () => {
    const response = await fetchEndpoint(admin, attachmentEndpoints.downloadThumbnail, { attachmentId: attachment.id });

    expect(response.status).toBe(hasThumbnail ? 200 : 404);
    if (hasThumbnail) expect((await sharp(await response.arrayBuffer()).stats()).entropy).toBeGreaterThan(0);
  });

  it('gives its text or the cause', async () => {
    const text = await getAttachmentText(server.services, attachment.id);

    expect(text.status === 'extracted' ? text.status : text.cause).toBeOneOf(getExpectedTextOutcomes(entry));
  });
});
