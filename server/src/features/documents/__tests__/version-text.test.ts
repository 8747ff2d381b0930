import { attachmentEndpoints } from '@paraph/api-schema';
import { fetchEndpoint, uploadFile } from '@paraph/dev/api-actors';
import { addVersion, createApprovalTeam, createDraft } from '@paraph/dev/document-actors';
import { createWav } from '@paraph/dev/fixtures/audio';
import { createDocx } from '@paraph/dev/fixtures/office';
import { createContractPdf, createPdf, createScannedPdf } from '@paraph/dev/fixtures/pdf';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const { admin, owner } = await createApprovalTeam(server);
const document = await createDraft(owner, { content: await createPdf('Payment is due in fifteen days.') });
const documentId = document.id;
await addVersion(owner, document, { fileName: 'Terms.docx', content: createDocx(['Payment is due in thirty days.']) });
await server.runJobs();

async function createScan(text: string) {
  const { id: attachmentId } = await uploadFile(
    owner,
    'Page.pdf',
    await createContractPdf({ title: text, clauses: [] }),
  );
  const pageImage = await fetchEndpoint(owner, attachmentEndpoints.downloadThumbnail, { attachmentId });
  return createScannedPdf(new Uint8Array(await pageImage.arrayBuffer()));
}

describe('version text', () => {
  it('is searched together with the title, in the current version only', async () => {
    expect((await owner.api.listDocuments({ query: 'supply thirty' })).items).toMatchObject([{ id: documentId }]);
    expect((await owner.api.listDocuments({ query: 'fifteen' })).items).toEqual([]);
  });

  it('is searched in a scan that has no text layer', async () => {
    const scan = await createDraft(owner, { content: await createScan('The warehouse lease ends in December.') });
    await server.runJobs();

    expect((await owner.api.listDocuments({ query: 'warehouse lease' })).items).toMatchObject([{ id: scan.id }]);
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

  it('are processing until the job has run', async () => {
    const { id } = await addVersion(owner, await createDraft(owner));

    expect(await owner.api.getVersionChanges({ documentId: id, versionNumber: 2 })).toEqual({ status: 'processing' });
  });

  it('return 404 to a member who cannot see the document', async () => {
    await expect(admin.api.getVersionChanges({ documentId, versionNumber: 2 })).rejects.toMatchObject({ status: 404 });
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
