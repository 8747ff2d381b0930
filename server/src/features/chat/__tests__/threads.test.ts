import { createGroup, markRead, sendMessage, sendReply } from '@paraph/dev/chat-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { describe, expect, it } from 'vitest';

import { DAY_MS } from '#infrastructure/clock';

import { createTestGroup } from './test-group';

const server = await startTestServer();

async function createTestThread() {
  const testGroup = await createTestGroup(server);
  return { ...testGroup, root: await sendMessage(testGroup.author, testGroup.group, 'Root') };
}

describe('a reply', () => {
  it('updates replyCount under the revision after its own', async () => {
    const { author, reader, root } = await createTestThread();
    const { getEvents } = await connectSocket(author);

    await sendReply(reader, root);

    await expect.poll(() => getEvents('message:updated')).toMatchObject([{ id: root.id, replyCount: 1, revision: 3 }]);
    expect(getEvents('message:new')).toMatchObject([{ parentId: root.id, revision: 2 }]);
  });

  it('leaves the count and the thread list when deleted', async () => {
    const { author, reader, root } = await createTestThread();
    await sendReply(reader, root, 'Kept');

    await reader.api.deleteMessage({ messageId: (await sendReply(reader, root)).id });

    const { items } = await author.api.listThreads({});
    expect(items).toMatchObject([{ root: { replyCount: 1 }, lastReply: { text: 'Kept' }, unreadCount: 1 }]);
  });

  it('cannot have a reply as its parent', async () => {
    const { reader, root } = await createTestThread();

    await expect(sendReply(reader, await sendReply(reader, root))).rejects.toMatchObject({ status: 404 });
  });

  it('cannot have a parent in another conversation', async () => {
    const { author, reader, root } = await createTestThread();

    const request = sendMessage(author, await createGroup(author, [reader]), { parentId: root.id, text: 'Reply' });

    await expect(request).rejects.toMatchObject({ status: 404 });
  });
});

describe('followed threads', () => {
  it('list a month-old root first when it gets a reply', async () => {
    const { author, reader, group, root } = await createTestThread();
    server.clock.advanceTime(29 * DAY_MS);
    await sendReply(reader, await sendMessage(author, group, 'Recent root'));
    server.clock.advanceTime(DAY_MS);
    await sendReply(reader, root);

    const firstPage = await author.api.listThreads({ limit: 1 });
    const secondPage = await author.api.listThreads({ cursor: firstPage.nextCursor ?? undefined });

    expect(firstPage.items).toMatchObject([
      { root: { text: 'Root' }, conversationTitle: 'Supply deal', unreadCount: 1 },
    ]);
    expect(secondPage.items).toMatchObject([{ root: { text: 'Recent root' } }]);
  });

  it('stay unread when only the conversation is read', async () => {
    const { author, reader, group, root } = await createTestThread();
    await sendReply(reader, root);

    await markRead(author, await sendMessage(reader, group));

    expect(await author.api.getUnreadCounts({})).toEqual({ unreadChatCount: 1, unreadThreadCount: 1 });
  });

  it('make their chat match the unread filter', async () => {
    const { author, reader, group, root } = await createTestThread();

    await sendReply(reader, root);

    expect((await author.api.listConversations({ filter: 'unread' })).items).toMatchObject([{ id: group.id }]);
  });

  it.each([
    ['Hello', 0],
    ['@Ada Admin', 1],
  ])('with the reply %s give a muted chat unreadChatCount %i', async (text, expectedCount) => {
    const { author, reader, group, root } = await createTestThread();
    await author.api.setConversationMuted({ conversationId: group.id, isMuted: true });

    await sendReply(reader, root, text);

    expect((await author.api.getUnreadCounts({})).unreadChatCount).toBe(expectedCount);
  });

  it('clear on every device when the reply is read', async () => {
    const { author, reader, root } = await createTestThread();
    const otherDevice = await connectSocket(author);

    await markRead(author, await sendReply(reader, root));

    await expect.poll(() => otherDevice.getEvents('read')).toMatchObject([{ parentId: root.id, memberId: author.id }]);
    expect(await author.api.getUnreadCounts({})).toEqual({ unreadChatCount: 0, unreadThreadCount: 0 });
  });

  it('exclude a thread in which the member took no part', async () => {
    const { author, reader, root } = await createTestThread();

    await sendReply(author, root);

    expect((await reader.api.listThreads({})).items).toEqual([]);
  });

  it('count as unread from the reply that mentions the member', async () => {
    const { author, reader, root, conversationId } = await createTestThread();
    await sendReply(author, root);

    await sendReply(author, root, '@Rita Reader can you check?');

    expect(await reader.api.getConversation({ conversationId })).toMatchObject({
      unreadReplyCount: 1,
      mentionCount: 1,
    });
  });

  it('include every thread of a direct chat', async () => {
    const { author, reader } = await createTestGroup(server);
    const directChat = await author.api.openDirectConversation({ memberId: reader.id });

    await sendReply(author, await sendMessage(author, directChat));

    expect((await reader.api.listThreads({})).items).toMatchObject([{ peerMemberId: author.id, unreadCount: 1 }]);
  });

  it('include a thread followed manually, with its earlier replies read', async () => {
    const { author, reader, root } = await createTestThread();
    await sendReply(author, root);

    await reader.api.setThreadFollowed({ rootId: root.id, isFollowing: true });

    expect((await reader.api.listThreads({})).items).toMatchObject([{ root: { id: root.id }, unreadCount: 0 }]);
  });

  it('stay unfollowed after another reply', async () => {
    const { author, reader, root } = await createTestThread();
    await sendReply(reader, root);
    await author.api.setThreadFollowed({ rootId: root.id, isFollowing: false });

    await sendReply(reader, root);

    expect((await author.api.getThread({ rootId: root.id })).isFollowing).toBe(false);
  });
});
