import { attachmentEndpoints } from '@paraph/api-schema';
import { addMember, createWorkspace, fetchEndpoint, inviteMember } from '@paraph/dev/api-actors';
import { createGroup, sendMessage } from '@paraph/dev/chat-actors';
import { createApprovedDocument } from '@paraph/dev/document-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { startSmtpServer } from '@paraph/dev/mail/smtp-server';
import { Mailbox } from '@paraph/dev/mailbox';
import { buildLoopbackUrl } from '@paraph/dev/network';
import { createCounterparty, getSigningUrl, requestSignatures, signWithLink } from '@paraph/dev/signing-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { assert, describe, expect, it, onTestFinished } from 'vitest';

import { getAttachmentText } from '#features/attachments/attachment-text';
import { queueNotificationEmails } from '#features/notification-digest/notification-email';
import { HOUR_MS } from '#infrastructure/clock';
import { createSmtpMailer } from '#infrastructure/mailer/mailer';

/** Syntax of HTML, Handlebars, a PDF string and a header. */
const MARKUP = '"><blink>{{title}}) Tj\\';
const TEXT = `${MARKUP}\r\nReply-To: thief@other.example`;

const server = await startTestServer();
const owner = await createWorkspace(server, { name: TEXT, displayName: TEXT });
const colleague = await addMember(server, owner, { displayName: TEXT });
await inviteMember(owner);
const document = await createApprovedDocument(owner, colleague, {
  title: TEXT,
  fileName: TEXT,
  content: createDocx([TEXT]),
});
const [signature] = await requestSignatures(owner, document, [createCounterparty({ name: TEXT })], { message: TEXT });
await server.runJobs();

const fetchSigningPage = async () => (await fetch(getSigningUrl(server, signature.signerEmail))).text();
const signingPage = await fetchSigningPage();
await signWithLink(server, signature, { type: 'typed', text: MARKUP });
await server.runJobs();
server.clock.advanceTime(HOUR_MS);
await queueNotificationEmails(server.services);
await server.runJobs();

const sealedFile = (await owner.api.getDocumentSignatures({ documentId: document.id })).sealedCopy?.attachment;
assert(sealedFile);
const downloadSealedFile = () =>
  fetchEndpoint(owner, attachmentEndpoints.downloadAttachment, { attachmentId: sealedFile.id });

async function fetchVerificationPage(): Promise<string> {
  const body = new FormData();
  body.set('file', await (await downloadSealedFile()).blob());
  return (await fetch(`${server.baseUrl}/verify`, { method: 'POST', body })).text();
}

describe('a public page', () => {
  it.each([
    { name: 'signing page', getHtml: async () => signingPage },
    { name: 'page of a signed request', getHtml: fetchSigningPage },
    { name: 'verification result', getHtml: fetchVerificationPage },
  ])('escapes markup in the $name', async ({ getHtml }) => {
    expect(new Set((await getHtml()).match(/(<|&lt;)blink/g))).toEqual(new Set(['&lt;blink']));
  });

  it('runs no inline or foreign script', async () => {
    const { headers } = await fetch(`${server.baseUrl}/verify`);

    expect(headers.get('Content-Security-Policy')).toMatch(/^default-src 'self';/);
  });
});

describe('an e-mail', () => {
  const emails = server.mailbox.emails.filter(({ text }) => text.includes(MARKUP));

  it('escapes markup in its HTML part', () => {
    expect(new Set(emails.flatMap(({ html }) => html.match(/(<|&lt;)blink/g)))).toEqual(new Set(['&lt;blink']));
  });

  it('gets no header from a line break in its subject', async () => {
    const mailbox = new Mailbox();
    const smtpServer = await startSmtpServer((email) => mailbox.addEmail(email));
    onTestFinished(() => smtpServer.close());
    const mailer = createSmtpMailer({
      ...server.services.configuration,
      SMTP_URL: buildLoopbackUrl(smtpServer.port, 'smtp'),
    });

    await mailer.sendEmail({ to: owner.email, subject: TEXT, text: '', html: '' });

    expect(mailbox.emails).toMatchObject([{ subject: `${MARKUP} Reply-To: thief@other.example`, replyTo: undefined }]);
  });
});

describe('a sealed PDF', () => {
  it('shows PDF operators as text', async () => {
    const result = await getAttachmentText(server.services, sealedFile.id);

    expect(result).toMatchObject({ pages: expect.arrayContaining([expect.stringContaining(MARKUP)]) });
  });

  it('downloads under a name without quotes, brackets or path separators', async () => {
    const { headers } = await downloadSealedFile();

    expect(headers.get('Content-Disposition')).toMatch(/^attachment; filename="[^"<>/\\]+\.pdf"/);
  });
});

describe('a search query', () => {
  it.each(['pallets | freight', '!freight', "' OR true --", '%', '_', ':*', '\\'])(
    'has no operator in %s',
    async (query) => {
      await sendMessage(owner, await createGroup(owner, [colleague]), 'pallets');

      expect((await owner.api.search({ query, type: 'message' })).items).toEqual([]);
    },
  );
});
