import type { MemberActor } from '@paraph/dev/api-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { describe, expect, it } from 'vitest';

import { buildDraft, createMemberPair, storeDrafts } from './notification-fixtures';

const server = await startTestServer();

async function listNotifications(member: MemberActor) {
  return (await member.api.listNotifications({})).items;
}

describe('createNotifications', () => {
  it('names the actor in the title', async () => {
    const { admin, recipient } = await createMemberPair(server);

    await storeDrafts(server, buildDraft(recipient, { type: 'document_returned', actorId: admin.id }));

    expect(await listNotifications(recipient)).toMatchObject([
      { title: 'Ada Admin returned your document', isRead: false },
    ]);
  });

  it('does not notify the actor', async () => {
    const { recipient } = await createMemberPair(server);

    await storeDrafts(server, buildDraft(recipient, { actorId: recipient.id }));

    expect(await listNotifications(recipient)).toEqual([]);
  });

  it('keeps the last of two drafts with the same type and recordId', async () => {
    const { recipient } = await createMemberPair(server);
    const draft = buildDraft(recipient);

    await storeDrafts(server, draft, { ...draft, subject: 'Renamed' });

    expect(await listNotifications(recipient)).toMatchObject([{ subject: 'Renamed' }]);
  });

  it('makes a read notification unread when its event is repeated', async () => {
    const { recipient } = await createMemberPair(server);
    const draft = buildDraft(recipient);
    await storeDrafts(server, draft);
    await recipient.api.markNotificationsRead({});

    await storeDrafts(server, draft);

    expect(await listNotifications(recipient)).toMatchObject([{ isRead: false }]);
  });

  it('emits preview without storing it', async () => {
    const { recipient } = await createMemberPair(server);
    const { getEvents } = await connectSocket(recipient);

    await storeDrafts(server, buildDraft(recipient, { type: 'direct_message', preview: 'Lunch?' }));

    await expect.poll(() => getEvents('notification:new')).toMatchObject([{ detail: 'Lunch?' }]);
    expect(await listNotifications(recipient)).toMatchObject([{ detail: null }]);
  });

  it('emits only record:changed when push is off for the category', async () => {
    const { recipient } = await createMemberPair(server);
    await recipient.api.updateNotificationSetting({ category: 'documents', channel: 'push', isEnabled: false });
    const { getEvents } = await connectSocket(recipient);

    await storeDrafts(server, buildDraft(recipient));

    await expect.poll(() => getEvents('record:changed')).toMatchObject([{ recordType: 'notification' }]);
    expect(getEvents('notification:new')).toEqual([]);
  });
});

describe('GET /notifications', () => {
  it('continues after the cursor', async () => {
    const { recipient } = await createMemberPair(server);
    for (const subject of ['A', 'B', 'C']) {
      await storeDrafts(server, buildDraft(recipient, { subject }));
      server.clock.advanceTime(1000);
    }
    const { nextCursor } = await recipient.api.listNotifications({ limit: 2 });

    const page = await recipient.api.listNotifications({ limit: 2, cursor: nextCursor });

    expect(page).toMatchObject({ items: [{ subject: 'A' }], nextCursor: null });
  });
});

describe('POST /notifications/read', () => {
  it('marks only the notifications of recordId', async () => {
    const { recipient } = await createMemberPair(server);
    const draft = buildDraft(recipient, { subject: 'Opened' });
    await storeDrafts(server, draft, buildDraft(recipient));

    await recipient.api.markNotificationsRead({ recordId: draft.recordId });

    expect((await listNotifications(recipient)).filter(({ isRead }) => isRead)).toMatchObject([{ subject: 'Opened' }]);
  });

  it('ignores the notificationId of another member', async () => {
    const { admin, recipient } = await createMemberPair(server);
    await storeDrafts(server, buildDraft(recipient));
    const [{ id }] = await listNotifications(recipient);

    await admin.api.markNotificationsRead({ notificationId: id });

    expect(await listNotifications(recipient)).toMatchObject([{ isRead: false }]);
  });
});

describe('notification settings', () => {
  it('lists the switches that are off', async () => {
    const { api } = (await createMemberPair(server)).recipient;

    await api.updateNotificationSetting({ category: 'tasks', channel: 'email', isEnabled: false });
    await api.updateNotificationSetting({ category: 'tasks', channel: 'push', isEnabled: false });
    await api.updateNotificationSetting({ category: 'tasks', channel: 'push', isEnabled: true });

    expect(await api.getNotificationSettings({})).toEqual({ optOuts: [{ category: 'tasks', channel: 'email' }] });
  });

  it('rejects an unknown timeZone', async () => {
    const { recipient } = await createMemberPair(server);

    await expect(recipient.api.updateReminderTimeZone({ timeZone: 'Mars/Olympus' })).rejects.toMatchObject({
      fieldErrors: { timeZone: 'This time zone is not known.' },
    });
  });
});
