import { attachmentEndpoints } from '@paraph/api-schema';
import { addMember, fetchEndpoint } from '@paraph/dev/api-actors';
import { createPng } from '@paraph/dev/fixtures/images';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { describe, expect, it } from 'vitest';

import { listSubjects, startMailTestServer } from './mail-test-server';

const { server, provider, createMailOwner } = await startMailTestServer();
const pdfFile = { filename: 'Tariff.pdf', content: Buffer.from(await createPdf()) };

describe('listMailItems', async () => {
  const { owner } = await createMailOwner(
    { subject: 'Invoice', attachments: [pdfFile] },
    { subject: 'Visit', from: 'Zoë Müller <zoe@harbour.example>', text: 'The warehouse opens at nine.' },
  );

  it.each([
    ['invo', ['Invoice']],
    ['tariff', ['Invoice']],
    ['muller', ['Visit']],
    ['zoe@harbour.example', ['Visit']],
    ['warehouse', ['Visit']],
    ['&!', []],
  ])('searches for %s', async (query, expected) => {
    expect(await listSubjects(owner, { query })).toEqual(expected);
  });

  it('filters by attachments', async () => {
    expect(await listSubjects(owner, { filter: 'attachments' })).toEqual(['Invoice']);
  });

  it('continues from nextCursor', async () => {
    const { nextCursor } = await owner.api.listMailItems({ limit: 1 });

    expect(await listSubjects(owner, { cursor: nextCursor ?? '' })).toEqual(['Invoice']);
  });
});

describe('getMailItem', () => {
  it('stores a PDF as an attachment that the owner can download', async () => {
    const { owner, mailItemId } = await createMailOwner({ attachments: [pdfFile] });
    const { files } = await owner.api.getMailItem({ mailItemId });

    const attachmentId = files[0]?.attachment?.id;
    const response = await fetchEndpoint(owner, attachmentEndpoints.downloadAttachment, { attachmentId });

    expect(Buffer.from(await response.arrayBuffer())).toEqual(pdfFile.content);
  });

  it('lists a file of a rejected type without an attachment', async () => {
    const { owner, mailItemId } = await createMailOwner({ attachments: [{ filename: 'page.html', content: '<p>' }] });

    const { files } = await owner.api.getMailItem({ mailItemId });

    expect(files).toEqual([{ fileName: 'page.html', sizeBytes: 3, attachment: null }]);
  });

  it('returns an embedded image apart from the files', async () => {
    const image = {
      filename: 'logo.png',
      cid: 'logo',
      content: Buffer.from(await createPng({ width: 40, height: 20 })),
    };
    const { owner, mailItemId } = await createMailOwner({ html: '<img src="cid:logo">', attachments: [image] });

    expect(await owner.api.getMailItem({ mailItemId })).toMatchObject({
      hasAttachments: false,
      files: [],
      inlineImages: [{ contentId: 'logo', attachment: { width: 40 } }],
    });
  });

  it('leaves the mail unread', async () => {
    const { owner, imapAccount, mailItemId } = await createMailOwner({});

    await owner.api.getMailItem({ mailItemId });

    expect(imapAccount.getMailbox('INBOX').unseen).toBe(1);
  });

  it('serves an opened mail without the IMAP server', async () => {
    const { owner, mailItemId } = await createMailOwner({ subject: 'Offer' });
    await owner.api.getMailItem({ mailItemId });
    provider.control.updateUser(owner.email, { password: 'changed' });

    expect((await owner.api.getMailItem({ mailItemId })).subject).toBe('Offer');
  });

  it('returns 404 for a mail that was expunged after the last sync', async () => {
    const { owner, imapAccount, mailItemId } = await createMailOwner({});
    imapAccount.expungeMessages('INBOX', [1]);

    await expect(owner.api.getMailItem({ mailItemId })).rejects.toMatchObject({ status: 404 });
  });

  it('returns 404 when UIDVALIDITY changed after the last sync', async () => {
    const { owner, imapAccount, mailItemId } = await createMailOwner({});
    imapAccount.resetUidValidity('INBOX');

    await expect(owner.api.getMailItem({ mailItemId })).rejects.toMatchObject({ status: 404 });
  });
});

describe('another admin of the workspace', async () => {
  const { owner, mailItemId } = await createMailOwner({ attachments: [pdfFile] });
  const { files } = await owner.api.getMailItem({ mailItemId });
  const admin = await addMember(server, owner, { role: 'admin' });

  it('gets 404 for the mail', async () => {
    await expect(admin.api.getMailItem({ mailItemId })).rejects.toMatchObject({ status: 404 });
  });

  it('gets 404 for its attachment', async () => {
    const attachmentId = files[0]?.attachment?.id ?? '';

    await expect(admin.api.getAttachment({ attachmentId })).rejects.toMatchObject({ status: 404 });
  });
});

describe('markMailItem', () => {
  it.each([
    [true, [], 0],
    [false, ['\\Seen'], 1],
  ])('stores isRead %s in the cache and on the IMAP server', async (isRead, flags, unreadCount) => {
    const { owner, imapAccount, mailItemId } = await createMailOwner({ flags });

    await owner.api.markMailItem({ mailItemId, isRead });

    expect((await owner.api.getMailbox({})).mailbox?.unreadCount).toBe(unreadCount);
    expect(imapAccount.getMailbox('INBOX').unseen).toBe(unreadCount);
  });
});
