import { createWorkspace, uploadFile } from '@paraph/dev/api-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { createInflatingDocx, createInflatingPdf, createOversizedPng } from '@paraph/dev/fixtures/oversized-files';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { expect, it } from 'vitest';

import { getAttachmentText } from '#features/attachments/attachment-text';

const TIMEOUT_MS = 300_000;

const server = await startTestServer();
const member = await createWorkspace(server);

async function readText(content: Uint8Array) {
  const attachment = await uploadFile(member, 'File', content);
  return getAttachmentText(server.services, attachment.id);
}

it.each([
  { name: 'a truncated PDF', createFile: async () => (await createPdf('Offer')).subarray(0, 200), cause: 'damaged' },
  { name: 'a truncated DOCX', createFile: () => createDocx().subarray(0, -100), cause: 'damaged' },
  { name: 'a PDF that inflates to 4 GB', createFile: createInflatingPdf, cause: 'too_large' },
  { name: 'a DOCX that inflates to 201 MB', createFile: createInflatingDocx, cause: 'too_large' },
  { name: 'a PNG of 3,600 megapixels', createFile: createOversizedPng, cause: 'too_large' },
])(
  'reports $name as $cause, and reads the file beside it',
  async ({ createFile, cause }) => {
    const results = await Promise.all([readText(await createFile()), readText(createDocx(['Intact']))]);

    expect(results).toMatchObject([{ status: 'unreadable', cause }, { pages: ['Intact'] }]);
  },
  TIMEOUT_MS,
);
