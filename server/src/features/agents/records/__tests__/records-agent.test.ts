import type { Conversation } from '@paraph/api-schema';
import { acceptProposal, readAgentRun, runAgent } from '@paraph/dev/agent-actors';
import type { MemberActor } from '@paraph/dev/api-actors';
import { sendFile } from '@paraph/dev/chat-actors';
import { createDraft } from '@paraph/dev/document-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { createPasswordProtectedPdf } from '@paraph/dev/fixtures/pdf';
import { getMailAccount } from '@paraph/dev/mail/mail-account';
import { createWorkTeam } from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

import { getAttachmentText } from '#features/attachments/attachment-text';
import { startMailTestServer } from '#features/mail/__tests__/mail-test-server';

const { server, provider, createMailOwner } = await startMailTestServer();

const INVOICE_LINES = ['Brandt Logistik', 'Invoice 2027-0142', 'Total due: EUR 18,420.00'];
const INVOICE_MAIL = {
  from: 'Jonas Brandt <jonas@brandt.example>',
  subject: 'December freight',
  attachments: [
    { filename: 'General terms.docx', content: Buffer.from(createDocx()) },
    { filename: 'Invoice 0142.docx', content: Buffer.from(createDocx(INVOICE_LINES)) },
  ],
};

async function proposeForFile(
  author: MemberActor,
  chat: Conversation,
  { lines = INVOICE_LINES, text = '@records' } = {},
) {
  const root = await sendFile(author, chat, { fileName: 'scan_0042.docx', content: createDocx(lines) });
  return runAgent(server, author, root, text);
}

async function proposeForLatestMail(owner: MemberActor) {
  await owner.api.refreshMailbox({});
  const mailItemId = (await owner.api.listMailItems({})).items[0]?.id ?? '';
  await owner.api.startMailRun({ mailItemId });
  await server.runJobs();
  const { run } = await owner.api.getMailRun({ mailItemId });
  if (!run) throw new Error(`mailItemId ${mailItemId} has no run`);
  return run;
}

async function connectInbox(owner: MemberActor, draft = INVOICE_MAIL) {
  await provider.addAccount(owner.email, [draft]);
  await owner.api.connectMailbox(getMailAccount(owner.email));
  await server.runJobs();
}

describe('a mention with a file', () => {
  it('proposes kind and title from the content, and the requester as the owner', async () => {
    const { employee, chat } = await createWorkTeam(server);

    const run = await proposeForFile(employee, chat);

    expect(run.proposal).toMatchObject({ kind: 'invoice', title: 'Invoice 2027-0142', ownerId: employee.id });
  });

  it('proposes the colleague whom the document names', async () => {
    const { employee, colleague, chat } = await createWorkTeam(server);

    const run = await proposeForFile(colleague, chat, { lines: ['Attn: MIRA KOVAC', ...INVOICE_LINES] });

    expect(run.proposal).toMatchObject({ ownerId: employee.id, ownerReason: 'Named in the document.' });
  });

  it('proposes the colleague whom the request names', async () => {
    const { employee, colleague, chat } = await createWorkTeam(server);

    const run = await proposeForFile(employee, chat, { text: '@records this is for Tomas' });

    expect(run.proposal).toMatchObject({ ownerId: colleague.id, ownerReason: 'Named in the request.' });
  });

  it('proposes the owner of a similar document', async () => {
    const { employee, manager, chat } = await createWorkTeam(server);
    await createDraft(employee, { kind: 'invoice', title: 'Brandt Logistik, November' });

    const run = await proposeForFile(manager, chat);

    expect(run.proposal).toMatchObject({ ownerId: employee.id, ownerReason: 'Owns a similar document.' });
  });

  it('ignores a similar document that the requester cannot see', async () => {
    const { employee, colleague, chat } = await createWorkTeam(server);
    await createDraft(employee, { kind: 'invoice', title: 'Brandt Logistik, November' });

    const run = await proposeForFile(colleague, chat);

    expect(run.proposal).toMatchObject({
      ownerId: colleague.id,
      ownerReason: 'No colleague is named in it or owns anything similar.',
    });
  });

  it('reports a file that it cannot read', async () => {
    const { employee, chat } = await createWorkTeam(server);
    const root = await sendFile(employee, chat, { fileName: 'Lease.pdf', content: await createPasswordProtectedPdf() });

    const run = await runAgent(server, employee, root, '@records');

    expect(run).toMatchObject({ proposal: { kind: 'contract' }, findings: [{ title: 'Unreadable file' }] });
  });

  it('asks for a file when there is none', async () => {
    const { employee, chat } = await createWorkTeam(server);

    const run = await runAgent(server, employee, chat, '@records register this');

    expect(run.text).toBe('Attach the file that you want to register, and mention @records again.');
  });
});

describe('registering a proposal', () => {
  it('creates a registered document with the user’s corrections', async () => {
    const { employee, colleague, chat } = await createWorkTeam(server);
    const run = await proposeForFile(employee, chat);

    const document = await acceptProposal(employee, run, { ownerId: colleague.id });

    expect(document).toMatchObject({ state: 'registered', kind: 'invoice', ownerId: colleague.id });
  });

  it('links the run to the document for its owner', async () => {
    const { employee, colleague, chat } = await createWorkTeam(server);
    const run = await proposeForFile(employee, chat);

    const document = await acceptProposal(employee, run, { ownerId: colleague.id });

    expect(await readAgentRun(colleague, run)).toMatchObject({ documentId: document.id });
  });

  it('notifies the owner', async () => {
    const { employee, colleague, chat } = await createWorkTeam(server);

    await acceptProposal(employee, await proposeForFile(employee, chat), { ownerId: colleague.id });

    expect((await colleague.api.listNotifications({})).items).toMatchObject([{ type: 'document_registered' }]);
  });

  it('creates one document for two concurrent taps', async () => {
    const { employee, chat } = await createWorkTeam(server);
    const run = await proposeForFile(employee, chat);

    const [first, second] = await Promise.all([acceptProposal(employee, run), acceptProposal(employee, run)]);

    expect(second.id).toBe(first.id);
  });

  it('returns 404 for another member’s run', async () => {
    const { employee, colleague, chat } = await createWorkTeam(server);
    const run = await proposeForFile(employee, chat);

    await expect(acceptProposal(colleague, run)).rejects.toMatchObject({ status: 404 });
  });
});

describe('registering a mail', () => {
  it('reads the file whose name says what it is', async () => {
    const { owner } = await createMailOwner(INVOICE_MAIL);

    expect(await proposeForLatestMail(owner)).toMatchObject({
      triggerMessageId: null,
      attachment: { fileName: 'Invoice 0142.docx' },
      proposal: { kind: 'invoice', title: 'December freight' },
    });
  });

  it('renders a mail without a file as a PDF', async () => {
    const { owner } = await createMailOwner({ subject: 'Price change', text: 'Our prices rise in March.' });

    const { versions } = await acceptProposal(owner, await proposeForLatestMail(owner));

    expect(await getAttachmentText(server.services, versions[0]?.attachment.id ?? '')).toMatchObject({
      pages: [expect.stringMatching(/From: Jonas Brandt.*Our prices rise in March\./s)],
    });
  });

  it('keeps one document and registeredDocumentId after a resync', async () => {
    const { owner, imapAccount } = await createMailOwner(INVOICE_MAIL);
    const document = await acceptProposal(owner, await proposeForLatestMail(owner));
    imapAccount.resetUidValidity('INBOX', { uids: 'renumber' });

    const repeatedDocument = await acceptProposal(owner, await proposeForLatestMail(owner));

    expect(repeatedDocument.id).toBe(document.id);
    expect((await owner.api.listMailItems({})).items).toMatchObject([{ registeredDocumentId: document.id }]);
  });

  it('tells a second recipient only that a colleague has registered it', async () => {
    const { employee, colleague } = await createWorkTeam(server);
    const draft = { ...INVOICE_MAIL, messageId: '<0142@brandt.example>' };
    await connectInbox(employee, draft);
    await connectInbox(colleague, draft);
    await acceptProposal(employee, await proposeForLatestMail(employee));

    const run = await proposeForLatestMail(colleague);

    expect(run).toMatchObject({ text: 'A colleague has already registered this.', proposal: null, documentId: null });
    expect((await colleague.api.listMailItems({})).items).toMatchObject([{ registeredDocumentId: null }]);
  });

  it('proposes the owner of the sender’s earlier documents', async () => {
    const { employee, colleague } = await createWorkTeam(server);
    await connectInbox(employee);
    await acceptProposal(employee, await proposeForLatestMail(employee), { ownerId: colleague.id });
    await provider.deliverMail(employee.email, { ...INVOICE_MAIL, subject: 'January freight' });

    const { proposal } = await proposeForLatestMail(employee);

    expect(proposal).toMatchObject({ ownerId: colleague.id, ownerReason: 'Owns the last document from this sender.' });
  });

  it('returns 404 for another member’s mail', async () => {
    const { employee, admin } = await createWorkTeam(server);
    await connectInbox(employee);
    const mailItemId = (await proposeForLatestMail(employee)).mailItemId ?? '';

    await expect(admin.api.startMailRun({ mailItemId })).rejects.toMatchObject({ status: 404 });
    await expect(admin.api.getMailRun({ mailItemId })).rejects.toMatchObject({ status: 404 });
  });

  it('rejects while the agent is off', async () => {
    const { owner, mailItemId } = await createMailOwner(INVOICE_MAIL);
    await owner.api.updateAgentSetting({ agent: 'records', isEnabled: false });

    await expect(owner.api.startMailRun({ mailItemId })).rejects.toThrow('This agent is off in this workspace.');
  });
});

it('returns the registered document for a retry after the message was deleted', async () => {
  const { employee, chat } = await createWorkTeam(server);
  const run = await proposeForFile(employee, chat);
  const { id } = await acceptProposal(employee, run);
  await employee.api.deleteMessage({ messageId: run.triggerMessageId ?? '' });
  await server.runJobs();

  expect(await acceptProposal(employee, run)).toMatchObject({ id });
});
