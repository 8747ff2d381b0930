import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { MailAddress } from '@paraph/api-schema';
import { createWorkspace } from '@paraph/dev/api-actors';
import { FAKE_HOSTS } from '@paraph/dev/fake-hosts';
import { getMailAccount } from '@paraph/dev/mail/mail-account';
import { LOOPBACK_HOST } from '@paraph/dev/network';
import { startDovecot } from '@paraph/dev/testing/dovecot';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { listSubjects, startMailTestServer } from './mail-test-server';
import { getBodyText } from '../parsing/body-text';
import { syncMailbox } from '../sync/sync-mailbox';

interface CorpusEntry {
  file: string;
  subject: string | null;
  from: MailAddress | null;
  attachmentNames: string[];
  inlineImageNames: string[];
  contentTypes: string[];
}

const corpusDirectory = process.env.CORPUS_DIRECTORY && path.join(process.env.CORPUS_DIRECTORY, 'mail');
const readCorpusFile = (fileName: string) => readFile(path.join(corpusDirectory ?? '', fileName));
const corpusEntries: CorpusEntry[] = corpusDirectory ? JSON.parse(String(await readCorpusFile('expected.json'))) : [];

const { server } = await startMailTestServer();
const dovecot = await startDovecot(server.network.tlsIdentity);
beforeEach(() => server.network.registerHost(FAKE_HOSTS.imap, dovecot.tlsPort));
afterAll(() => dovecot.stop());

function createSources(messageCount: number): string[] {
  return Array.from(
    { length: messageCount },
    (_value, index) => `From: jonas@brandt.example\nSubject: Mail ${index + 1}\n\nText ${index + 1}\n`,
  );
}

async function connectAccount(sources: (string | Buffer)[]) {
  const owner = await createWorkspace(server);
  await dovecot.addAccount(owner.email, sources);
  await owner.api.connectMailbox(getMailAccount(owner.email));
  return owner;
}

async function syncAccount(sources: (string | Buffer)[]) {
  const owner = await connectAccount(sources);
  await server.runJobs();
  const { items } = await owner.api.listMailItems({});
  return { owner, mailItemId: items[0]?.id ?? '' };
}

describe('Dovecot', () => {
  it('serves the first page of 10,000 messages before the rest has synced', async () => {
    const owner = await connectAccount(createSources(10_000));

    await syncMailbox(server.services, { memberId: owner.id });
    const { items } = await owner.api.listMailItems({});
    const { body } = await owner.api.getMailItem({ mailItemId: items[0]?.id ?? '' });

    expect(getBodyText(body)).toBe('Text 10000');
    expect(await owner.api.getMailbox({})).toMatchObject({ mailbox: { status: 'syncing', syncedCount: 50 } });

    await server.runJobs();

    expect(await owner.api.getMailbox({})).toMatchObject({ mailbox: { status: 'ready', unreadCount: 10_000 } });
  });

  it('lists a message with 300 nested parts beside the others', async () => {
    const nestedParts = Array.from(
      { length: 300 },
      (_value, index) => `Content-Type: multipart/mixed; boundary=b${index}x\n\n--b${index}x\n`,
    );

    const { owner } = await syncAccount([...createSources(1), `MIME-Version: 1.0\n${nestedParts.join('')}\nText\n`]);

    expect(await listSubjects(owner)).toEqual([null, 'Mail 1']);
  });

  it('reports a deletion', async () => {
    const { owner } = await syncAccount(createSources(3));
    await dovecot.runDoveadm('expunge', '-u', owner.email, 'mailbox', 'INBOX', 'uid', '2');

    await owner.api.refreshMailbox({});

    expect(await listSubjects(owner)).toEqual(['Mail 3', 'Mail 1']);
  });

  it('reports a flag change', async () => {
    const { owner } = await syncAccount(createSources(2));
    await dovecot.runDoveadm('flags', 'add', '-u', owner.email, '\\Seen', 'mailbox', 'INBOX', 'uid', '2');

    await owner.api.refreshMailbox({});

    expect(await listSubjects(owner, { filter: 'unread' })).toEqual(['Mail 1']);
  });

  it('reports a UIDVALIDITY change', async () => {
    const { owner, mailItemId } = await syncAccount(createSources(2));
    await dovecot.runDoveadm('mailbox', 'update', '-u', owner.email, '--uid-validity', '4000000000', 'INBOX');

    await owner.api.refreshMailbox({});

    expect(await listSubjects(owner)).toEqual(['Mail 2', 'Mail 1']);
    await expect(owner.api.getMailItem({ mailItemId })).rejects.toMatchObject({ status: 404 });
  });

  it('stores the read flag', async () => {
    const { owner, mailItemId } = await syncAccount(createSources(1));

    await owner.api.markMailItem({ mailItemId, isRead: true });

    expect(await dovecot.runDoveadm('mailbox', 'status', '-u', owner.email, 'unseen', 'INBOX')).toBe('INBOX unseen=0');
  });

  it('stores a reply in Sent', async () => {
    const { owner, mailItemId } = await syncAccount(createSources(1));

    await owner.api.sendMailReply({ mailItemId, idempotencyKey: 'reply-1', text: 'Agreed.' });
    await server.runJobs();

    expect(await dovecot.runDoveadm('mailbox', 'status', '-u', owner.email, 'messages', 'Sent')).toBe(
      'Sent messages=1',
    );
  });

  it('accepts STARTTLS', async () => {
    const owner = await connectAccount([]);
    server.network.registerHost(FAKE_HOSTS.imap, dovecot.startTlsPort);

    expect(await owner.api.connectMailbox({ ...getMailAccount(owner.email), imapSecurity: 'starttls' })).toEqual({});
  });

  it.each([
    ['refused the user name or password', { password: 'incorrect' }],
    ['The TLS certificate of 127.0.0.1', { imapHost: LOOPBACK_HOST, imapPort: dovecot.tlsPort }],
    ['does not accept an encrypted (TLS) connection', { imapHost: LOOPBACK_HOST, imapPort: dovecot.startTlsPort }],
  ])('causes the message "%s"', async (message, settings) => {
    const owner = await createWorkspace(server);

    await expect(owner.api.connectMailbox({ ...getMailAccount(owner.email), ...settings })).rejects.toThrow(message);
  });
});

describe.runIf(corpusDirectory)('the mail corpus', () => {
  it.each(corpusEntries)('reads $file', async ({ file, subject, from, ...expected }) => {
    const { owner, mailItemId } = await syncAccount([await readCorpusFile(file)]);

    const mail = await owner.api.getMailItem({ mailItemId });

    expect(mail).toMatchObject({ subject, from, hasAttachments: expected.attachmentNames.length > 0 });
    expect(mail.files.map(({ fileName }) => fileName)).toEqual(expected.attachmentNames);
    expect(mail.inlineImages.map(({ attachment }) => attachment.fileName)).toEqual(expected.inlineImageNames);
    expect(mail.body.blocks.length > 0).toBe(expected.contentTypes.length > expected.attachmentNames.length);
    expect(getBodyText(mail.body)).not.toMatch(/\uFFFD|<\/\w+>|&\w+;|=\?\S+\?=/);
  });
});
