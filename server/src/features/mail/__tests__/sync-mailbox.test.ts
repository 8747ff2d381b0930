import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { getMailAccount, MAIL_PASSWORD } from '@paraph/dev/mail/mail-account';
import { describe, expect, it, vi } from 'vitest';

import { MINUTE_MS } from '#infrastructure/clock';
import { OutboundError } from '#infrastructure/outbound/outbound-error';

import { listSubjects, startMailTestServer } from './mail-test-server';
import { findStoredMailbox } from '../mailbox-queries';
import { scheduleMailboxSyncs } from '../sync/sync-jobs';

const { server, provider, createMailOwner } = await startMailTestServer();

async function runPeriodicSync() {
  server.clock.advanceTime(5 * MINUTE_MS);
  await scheduleMailboxSyncs(server.services);
  await server.runJobs();
}

describe('the periodic sync', () => {
  it('lists a new mail first', async () => {
    const { owner } = await createMailOwner({ subject: 'First' });
    await provider.deliverMail(owner.email, { subject: 'Second' });

    await runPeriodicSync();

    expect(await listSubjects(owner)).toEqual(['Second', 'First']);
  });

  it('recovers after the server was unreachable', async () => {
    const { owner } = await createMailOwner();
    const error = new OutboundError('unreachable', 'imap.kestrel.example');
    vi.spyOn(server.services.outbound, 'resolveTarget').mockRejectedValueOnce(error);
    await owner.api.refreshMailbox({});

    await runPeriodicSync();

    expect((await owner.api.getMailbox({})).mailbox?.status).toBe('ready');
  });

  it('does not try a rejected password again', async () => {
    const { owner } = await createMailOwner();
    provider.control.updateUser(owner.email, { password: 'changed' });
    await owner.api.refreshMailbox({});
    provider.control.updateUser(owner.email, { password: MAIL_PASSWORD });

    await runPeriodicSync();

    expect((await owner.api.getMailbox({})).mailbox?.status).toBe('failed');
  });

  it('deletes the mailbox of a removed member', async () => {
    const admin = await createWorkspace(server);
    const member = await addMember(server, admin);
    await provider.addAccount(member.email);
    await member.api.connectMailbox(getMailAccount(member.email));
    await admin.api.removeMember({ memberId: member.id });

    await runPeriodicSync();

    expect(await findStoredMailbox(server.services, member.id)).toBeUndefined();
  });
});

describe('refreshMailbox', () => {
  it('removes an expunged mail', async () => {
    const { owner, imapAccount } = await createMailOwner({ subject: 'First' }, { subject: 'Second' });
    imapAccount.expungeMessages('INBOX', [1]);

    await owner.api.refreshMailbox({});

    expect(await listSubjects(owner)).toEqual(['Second']);
  });

  it('removes a mail that is flagged as deleted', async () => {
    const { owner, imapAccount } = await createMailOwner({ subject: 'First' });
    imapAccount.setFlags('INBOX', [1], ['\\Deleted']);

    await owner.api.refreshMailbox({});

    expect(await listSubjects(owner)).toEqual([]);
  });

  it('applies a flag that another mail app has set', async () => {
    const { owner, imapAccount } = await createMailOwner({ subject: 'First' }, { subject: 'Second' });
    imapAccount.setFlags('INBOX', [2], ['\\Seen']);

    await owner.api.refreshMailbox({});

    expect(await listSubjects(owner, { filter: 'unread' })).toEqual(['First']);
  });

  it('replaces the cache after a UIDVALIDITY change', async () => {
    const { owner, imapAccount } = await createMailOwner({ subject: 'First' }, { subject: 'Second' });
    imapAccount.expungeMessages('INBOX', [1]);
    imapAccount.resetUidValidity('INBOX', { uids: 'renumber' });

    await owner.api.refreshMailbox({});

    expect(await listSubjects(owner)).toEqual(['Second']);
  });

  it('caches a mail once when two syncs overlap', async () => {
    const { owner } = await createMailOwner();
    await provider.deliverMail(owner.email, { subject: 'First' });

    await Promise.all([owner.api.refreshMailbox({}), owner.api.refreshMailbox({})]);

    expect(await listSubjects(owner)).toEqual(['First']);
  });

  it('reports the cause of a failure', async () => {
    const { owner } = await createMailOwner();
    provider.control.updateUser(owner.email, { password: 'changed' });

    await owner.api.refreshMailbox({});

    expect((await owner.api.getMailbox({})).mailbox).toMatchObject({
      status: 'failed',
      failureMessage: 'imap.kestrel.example refused the user name or password.',
    });
  });
});

describe('the first sync', () => {
  it('continues after the first batch', async () => {
    const { owner } = await createMailOwner(...Array.from({ length: 60 }, () => ({})));

    expect((await owner.api.getMailbox({})).mailbox).toMatchObject({ status: 'ready', syncedCount: 60 });
  });

  it('stores a subject that contains NUL', async () => {
    const { owner } = await createMailOwner({ raw: 'Subject: =?utf-8?Q?Of=00fer?=\r\n\r\nHello' });

    expect(await listSubjects(owner)).toEqual(['Offer']);
  });
});
