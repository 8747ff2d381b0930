import { mailEndpoints } from '@paraph/api-schema';
import { addMember, createWorkspace, fetchEndpoint } from '@paraph/dev/api-actors';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { getMailAccount, MAIL_PASSWORD } from '@paraph/dev/mail/mail-account';
import { startSmtpServer } from '@paraph/dev/mail/smtp-server';
import { LOOPBACK_HOST } from '@paraph/dev/network';
import sql from 'sql-template-tag';
import { afterAll, describe, expect, it } from 'vitest';

import { listSubjects, startMailTestServer } from './mail-test-server';

const { server, provider, createMailOwner } = await startMailTestServer();
const plainSmtpServer = await startSmtpServer(() => {});
const tlsSmtpServer = await startSmtpServer(() => {}, server.network.tlsIdentity);
server.network.registerHost('internal.kestrel.example', plainSmtpServer.port);
afterAll(() => Promise.all([plainSmtpServer.close(), tlsSmtpServer.close()]));

describe('connectMailbox', () => {
  it.each([
    [{ password: 'incorrect' }, { password: 'imap.kestrel.example refused the user name or password.' }],
    [{ imapHost: 'imap.typo.example' }, { imapHost: 'No server is named imap.typo.example. Check the spelling.' }],
    [{ imapHost: 'internal.kestrel.example' }, { imapHost: expect.stringContaining('is on a private network') }],
    [{ smtpHost: 'internal.kestrel.example' }, { smtpHost: expect.stringContaining('is on a private network') }],
    [
      { imapHost: 'internal.kestrel.example', imapSecurity: 'none' },
      { imapSecurity: 'The connection to internal.kestrel.example has to be encrypted with TLS.' },
    ],
    [
      { imapHost: LOOPBACK_HOST, imapPort: plainSmtpServer.port },
      { imapSecurity: '127.0.0.1 does not accept an encrypted (TLS) connection on this port.' },
    ],
    [
      { smtpHost: LOOPBACK_HOST, smtpPort: plainSmtpServer.port },
      { smtpSecurity: '127.0.0.1 does not accept an encrypted (TLS) connection on this port.' },
    ],
    [
      { smtpHost: LOOPBACK_HOST, smtpPort: tlsSmtpServer.port },
      { smtpHost: expect.stringContaining('TLS certificate') },
    ],
  ] as const)('names the cause for %o', async (settings, fieldErrors) => {
    const owner = await createWorkspace(server);
    await provider.addAccount(owner.email);

    const connection = owner.api.connectMailbox({ ...getMailAccount(owner.email), ...settings });

    await expect(connection).rejects.toMatchObject({ status: 400, fieldErrors });
    expect(await owner.api.getMailbox({})).toEqual({ mailbox: null });
  });

  it('never returns the password', async () => {
    const { owner } = await createMailOwner();

    expect(JSON.stringify(await owner.api.getMailbox({}))).not.toContain(MAIL_PASSWORD);
  });

  it('encrypts the stored password', async () => {
    const { owner } = await createMailOwner();

    const [storedText] = await server.services.database.queryColumn<string>(sql`
      SELECT settings::text || encode(encrypted_password, 'escape') FROM mailboxes WHERE member_id = ${owner.id}`);

    expect(storedText).not.toContain(MAIL_PASSWORD);
  });

  it('keeps the cached mail when the same account reconnects', async () => {
    const { owner } = await createMailOwner({ subject: 'Offer' });

    await owner.api.connectMailbox(getMailAccount(owner.email));

    expect(await listSubjects(owner)).toEqual(['Offer']);
  });

  it('deletes the cached mail when another account is connected', async () => {
    const { owner } = await createMailOwner({ subject: 'Offer' });
    await provider.addAccount('second@kestrel.example');

    await owner.api.connectMailbox(getMailAccount('second@kestrel.example'));

    expect(await listSubjects(owner)).toEqual([]);
  });
});

describe('disconnectMailbox', () => {
  it('deletes the cached mail', async () => {
    const { owner } = await createMailOwner({ subject: 'Offer' });

    await owner.api.disconnectMailbox({});

    expect(await listSubjects(owner)).toEqual([]);
  });

  it('deletes the attachments', async () => {
    const attachments = [{ filename: 'Offer.pdf', content: Buffer.from(await createPdf()) }];
    const { owner, mailItemId } = await createMailOwner({ attachments });
    const { files } = await owner.api.getMailItem({ mailItemId });

    await owner.api.disconnectMailbox({});
    await server.runJobs();

    const attachmentId = files[0]?.attachment?.id ?? '';
    await expect(owner.api.getAttachment({ attachmentId })).rejects.toMatchObject({ status: 404 });
  });
});

describe('a partner', async () => {
  const partner = await addMember(server, await createWorkspace(server), { role: 'partner' });

  it.each(Object.entries(mailEndpoints))('gets 403 from %s', async (_name, endpoint) => {
    const response = await fetchEndpoint(partner, endpoint, { mailItemId: crypto.randomUUID() });

    expect(response.status).toBe(403);
  });
});
