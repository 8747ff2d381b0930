import { getAnswer, getItemTitles } from '@paraph/dev/assistant-actors';
import { sendFile } from '@paraph/dev/chat-actors';
import {
  createApprovedDocument,
  createDocumentInApproval,
  createDraft,
  getPendingStepInput,
} from '@paraph/dev/document-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { createWorkTeam, startLeave, startSupport } from '@paraph/dev/work-actors';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();

beforeEach(() => server.clock.setTime('2027-01-29T09:00:00Z'));

describe('list_approvals', () => {
  it('lists the longest wait first', async () => {
    const { employee, manager } = await createWorkTeam(server);
    await createDocumentInApproval(employee, [manager], { title: 'Warehouse lease' });
    await createDocumentInApproval(employee, [manager], { title: 'Freight framework' });

    const answer = await getAnswer(manager, 'What awaits my approval?');

    expect(answer.text).toBe('Two documents wait for your approval. This one has waited longest.');
    expect(getItemTitles(answer)).toEqual(['Warehouse lease', 'Freight framework']);
  });

  it('leaves out a step that is still queued', async () => {
    const { employee, manager, colleague } = await createWorkTeam(server);
    await createDocumentInApproval(employee, [colleague, manager]);

    expect((await getAnswer(manager, 'What awaits my approval?')).text).toBe('No documents wait for your approval.');
  });
});

describe('find_document', () => {
  it('filters by kind, colleague and month', async () => {
    const { employee, manager } = await createWorkTeam(server);
    await createDraft(employee, { title: 'January contract' });
    await createDraft(employee, { title: 'January letter', kind: 'letter' });
    await createDraft(manager, { title: 'Own contract' });
    server.clock.setTime('2027-02-02T09:00:00Z');
    await createDraft(employee, { title: 'February contract' });

    expect(getItemTitles(await getAnswer(manager, 'contracts from Mira last month'))).toEqual(['January contract']);
  });

  it('searches for a name that no colleague has', async () => {
    const { employee } = await createWorkTeam(server);
    await createDraft(employee, { title: 'Halden supply' });
    await createDraft(employee, { title: 'Brandt freight' });

    expect(getItemTitles(await getAnswer(employee, 'contracts from Halden'))).toEqual(['Halden supply']);
  });

  it('says so when only a document of another kind matches', async () => {
    const { employee } = await createWorkTeam(server);
    await createDraft(employee, { title: 'Halden supply' });

    const answer = await getAnswer(employee, 'Find the Halden invoice');

    expect(answer.text).toBe('I found no invoices matching “Halden”. This one comes closest.');
  });

  it('finds a document from its bare title', async () => {
    const { employee } = await createWorkTeam(server);
    await createDraft(employee, { title: 'HX-2041' });

    expect(getItemTitles(await getAnswer(employee, 'HX-2041'))).toEqual(['HX-2041']);
  });

  it('falls back to a title that has some of the words', async () => {
    const { employee } = await createWorkTeam(server);
    await createDraft(employee, { title: 'Halden supply' });

    expect(getItemTitles(await getAnswer(employee, 'Find the Halden timber contract'))).toEqual(['Halden supply']);
  });

  it('falls back to a file in a chat', async () => {
    const { employee, colleague, chat } = await createWorkTeam(server);
    await sendFile(colleague, chat, { fileName: 'Floor plan.docx', content: createDocx() });

    const { items } = await getAnswer(employee, 'Find the floor plan document');

    expect(items).toMatchObject([{ record: { fileNames: ['Floor plan.docx'] } }]);
  });
});

describe('get_request_status', () => {
  it('names the approver of pending leave', async () => {
    const { employee } = await createWorkTeam(server);
    await startLeave(employee);

    const { text } = await getAnswer(employee, 'Has my leave been approved?');

    expect(text).toBe('“Annual leave, 1–5 February 2027” isn’t approved yet. It went to Priya Nair today.');
  });

  it('reports an approval', async () => {
    const { employee, manager } = await createWorkTeam(server);
    await createApprovedDocument(employee, manager);

    expect((await getAnswer(employee, 'What is the status of my request?')).text).toBe(
      '“Supply agreement” is approved.',
    );
  });

  it('reports a rejection', async () => {
    const { employee, manager } = await createWorkTeam(server);
    const document = await createDocumentInApproval(employee, [manager]);
    await manager.api.rejectDocument({ ...getPendingStepInput(document), comment: 'Too expensive.' });

    expect((await getAnswer(employee, 'What is the status of my request?')).text).toBe(
      '“Supply agreement” was rejected.',
    );
  });

  it('names the assignee of a support request', async () => {
    const { employee, colleague } = await createWorkTeam(server);
    await startSupport(employee, colleague);

    const { text } = await getAnswer(employee, 'What is the status of my laptop request?');

    expect(text).toBe('“Laptop replacement” is with Tomas Reyes.');
  });
});
