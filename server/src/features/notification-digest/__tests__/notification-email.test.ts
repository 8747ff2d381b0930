import type { MemberActor } from '@paraph/dev/api-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { buildDraft, createMemberPair, storeDrafts } from '#features/notifications/__tests__/notification-fixtures';
import { MINUTE_MS } from '#infrastructure/clock';

import { queueNotificationEmails } from '../notification-email';

const server = await startTestServer();

async function runDigestAfter(minuteCount: number) {
  server.clock.advanceTime(minuteCount * MINUTE_MS);
  await queueNotificationEmails(server.services);
  await server.runJobs();
}

function getDigests(member: MemberActor) {
  return server.mailbox.getEmails(member.email).filter(({ subject }) => subject.endsWith('· Fjord Trading'));
}

afterEach(() => vi.unstubAllEnvs());

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('the e-mail delay in %s', (timeZone) => {
  it.each([
    { minuteCount: 14, emailCount: 0 },
    { minuteCount: 15, emailCount: 1 },
  ])('sends $emailCount e-mails after $minuteCount minutes', async ({ minuteCount, emailCount }) => {
    vi.stubEnv('TZ', timeZone);
    const { recipient } = await createMemberPair(server);
    await recipient.api.updateReminderTimeZone({ timeZone });
    await storeDrafts(server, buildDraft(recipient));

    await runDigestAfter(minuteCount);

    expect(getDigests(recipient)).toHaveLength(emailCount);
  });
});

describe('the notification e-mail', () => {
  it('includes the notifications that arrived during the delay', async () => {
    const { recipient } = await createMemberPair(server);
    await storeDrafts(server, buildDraft(recipient));
    await runDigestAfter(10);
    await storeDrafts(server, buildDraft(recipient));

    await runDigestAfter(5);
    await runDigestAfter(60);

    expect(getDigests(recipient)).toMatchObject([{ subject: '2 updates for you · Fjord Trading' }]);
  });

  it('links to the record in its workspace', async () => {
    const { recipient } = await createMemberPair(server);
    await storeDrafts(server, buildDraft(recipient));

    await runDigestAfter(15);

    expect(getDigests(recipient)[0].text).toContain(
      `https://paraph.example/open/${recipient.workspaceId}?path=%2Fdocuments%2F1`,
    );
  });

  it('contains neither detail nor preview', async () => {
    const { recipient } = await createMemberPair(server);
    await storeDrafts(server, buildDraft(recipient, { detail: 'confidential', preview: 'confidential' }));

    await runDigestAfter(15);

    expect(JSON.stringify(getDigests(recipient)[0])).not.toContain('confidential');
  });

  it('is not sent for a notification that was read', async () => {
    const { recipient } = await createMemberPair(server);
    await storeDrafts(server, buildDraft(recipient));
    await recipient.api.markNotificationsRead({});

    await runDigestAfter(15);

    expect(getDigests(recipient)).toEqual([]);
  });

  it('is not sent when e-mail is off for the category', async () => {
    const { recipient } = await createMemberPair(server);
    await recipient.api.updateNotificationSetting({ category: 'documents', channel: 'email', isEnabled: false });
    await storeDrafts(server, buildDraft(recipient));

    await runDigestAfter(15);

    expect(getDigests(recipient)).toEqual([]);
  });

  it('is not sent to a member who was removed during the delay', async () => {
    const { admin, recipient } = await createMemberPair(server);
    await storeDrafts(server, buildDraft(recipient));
    await admin.api.removeMember({ memberId: recipient.id });

    await runDigestAfter(15);

    expect(getDigests(recipient)).toEqual([]);
  });

  it('is sent by the retry after SMTP fails', async () => {
    const { recipient } = await createMemberPair(server);
    await runDigestAfter(60);
    await storeDrafts(server, buildDraft(recipient));
    vi.spyOn(server.services.mailer, 'sendEmail').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await runDigestAfter(15);

    await server.runJobs();

    expect(getDigests(recipient)).toHaveLength(1);
  });
});
