import { addVersion, createApprovalTeam, createDraft } from '@paraph/dev/document-actors';
import { createWav } from '@paraph/dev/fixtures/audio';
import { createDocx } from '@paraph/dev/fixtures/office';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const { admin, owner } = await createApprovalTeam(server);
const document = await createDraft(owner, { content: await createPdf('Payment is due in fifteen days.') });
const documentId = document.id;
await addVersion(owner, document, { fileName: 'Terms.docx', content: createDocx(['Payment is due in thirty days.']) });
await server.runJobs();

describe('version text', () => {
  it('is extracted from a Word file', async () => {
    expect(await owner.api.getVersionText({ documentId, versionNumber: 2 })).toEqual({
      status: 'ready',
      text: 'Payment is due in thirty days.',
      isTruncated: false,
    });
  });

  it('is processing until the job has run', async () => {
    const draft = await createDraft(owner);

    expect(await owner.api.getVersionText({ documentId: draft.id, versionNumber: 1 })).toEqual({
      status: 'processing',
    });
  });

  it('returns 404 to a member who cannot see the document', async () => {
    await expect(admin.api.getVersionText({ documentId, versionNumber: 1 })).rejects.toMatchObject({ status: 404 });
  });

  it('is searched together with the title, in the current version only', async () => {
    expect((await owner.api.listDocuments({ query: 'supply thirty' })).items).toMatchObject([{ id: documentId }]);
    expect((await owner.api.listDocuments({ query: 'fifteen' })).items).toEqual([]);
  });
});

describe('version changes', () => {
  it('compare a Word file with the PDF before it', async () => {
    expect(await owner.api.getVersionChanges({ documentId, versionNumber: 2 })).toMatchObject({
      passages: [
        [
          { type: 'unchanged' },
          { type: 'removed', text: 'fifteen ' },
          { type: 'added', text: 'thirty ' },
          { type: 'unchanged' },
        ],
      ],
    });
  });

  it('name the version that has no text', async () => {
    const draft = await createDraft(owner, { fileName: 'voice.wav', content: createWav(1) });
    await addVersion(owner, draft);
    await server.runJobs();

    expect(await owner.api.getVersionChanges({ documentId: draft.id, versionNumber: 2 })).toEqual({
      status: 'unavailable',
      reason: 'Version 1 can’t be compared. Paraph can’t read this type of file.',
    });
  });
});
