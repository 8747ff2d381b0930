import type { RequestInput } from '@paraph/api-schema';
import type { MemberActor } from '@paraph/dev/api-actors';
import {
  createApprovalTeam,
  createApprovedDocument,
  createDocumentInApproval,
  createDraft,
} from '@paraph/dev/document-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const { admin, owner, firstApprover, secondApprover } = await createApprovalTeam(server);
await createDocumentInApproval(owner, [firstApprover], { title: 'Warehouse lease' });
await createDocumentInApproval(owner, [firstApprover], { title: 'Freight invoice', kind: 'invoice' });
await createDocumentInApproval(owner, [secondApprover, firstApprover], { title: 'Café supplies' });
await createApprovedDocument(owner, firstApprover, { title: 'Travel policy' });
await createDraft(owner, { title: 'Unsent letter' });

/** Reads one document per page, so that every test also covers the cursor. */
async function listTitles(viewer: MemberActor, input: RequestInput<'listDocuments'>): Promise<string[]> {
  const { items, nextCursor } = await viewer.api.listDocuments({ ...input, limit: 1 });
  const laterTitles = nextCursor ? await listTitles(viewer, { ...input, cursor: nextCursor }) : [];
  return [...items.map((document) => document.title), ...laterTitles];
}

describe('GET /documents', () => {
  it('lists pending steps, longest wait first, in scope waiting', async () => {
    expect(await listTitles(firstApprover, { scope: 'waiting' })).toEqual(['Warehouse lease', 'Freight invoice']);
  });

  it('lists submitted documents, latest change first, in scope sent', async () => {
    expect(await listTitles(owner, { scope: 'sent' })).toEqual([
      'Travel policy',
      'Café supplies',
      'Freight invoice',
      'Warehouse lease',
    ]);
  });

  it('includes the caller’s decision in scope decided', async () => {
    const { items } = await firstApprover.api.listDocuments({ scope: 'decided' });

    expect(items).toMatchObject([{ title: 'Travel policy', viewerDecision: { status: 'approved' } }]);
  });

  it('gives the caller’s decision the time of its step', async () => {
    const [summary] = (await firstApprover.api.listDocuments({ scope: 'decided' })).items;

    const { steps } = await firstApprover.api.getDocument({ documentId: summary?.id ?? '' });

    expect(summary?.viewerDecision).toEqual({ status: 'approved', decidedAt: steps[0]?.decidedAt });
  });

  it.each<[RequestInput<'listDocuments'>, string[]]>([
    [{ kind: 'invoice' }, ['Freight invoice']],
    [{ state: 'draft' }, ['Unsent letter']],
    [{ query: 'CAFE supp' }, ['Café supplies']],
    [{ query: '&!' }, []],
  ])('filters by %j', async (input, expected) => {
    expect(await listTitles(owner, input)).toEqual(expected);
  });

  it('finds a document by its edited title', async () => {
    const draft = await createDraft(admin);

    await admin.api.updateDocument({ documentId: draft.id, title: 'Cleaning contract' });

    expect(await listTitles(admin, { query: 'cleaning' })).toEqual(['Cleaning contract']);
  });

  it('does not find a document that the caller cannot see', async () => {
    expect(await listTitles(admin, { query: 'warehouse' })).toEqual([]);
  });
});
