import { inviteMember } from '@paraph/dev/api-actors';
import { markRead, sendMessage, sendReply } from '@paraph/dev/chat-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

import { addPartner, createTestGroup } from './test-group';

const server = await startTestServer();

describe('unread counts', () => {
  it('cover other people’s messages above the read position', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    await markRead(reader, await sendMessage(author, group, '@Rita Reader first'));
    await sendMessage(author, group, '@Rita Reader second');
    await sendMessage(author, group);
    await sendMessage(reader, group);

    expect(await reader.api.getConversation({ conversationId })).toMatchObject({ unreadCount: 2, mentionCount: 1 });
  });

  it('leave out a deleted message', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    const message = await sendMessage(author, group, '@Rita Reader hello');

    await author.api.deleteMessage({ messageId: message.id });

    expect(await reader.api.getConversation({ conversationId })).toMatchObject({ unreadCount: 0, mentionCount: 0 });
  });

  it('stop at MAX_UNREAD_COUNT', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);

    await Promise.all(Array.from({ length: 101 }, () => sendMessage(author, group)));

    expect((await reader.api.getConversation({ conversationId })).unreadCount).toBe(100);
  });

  it.each([
    { isMuted: false, text: 'Hello', expectedCount: 1 },
    { isMuted: true, text: 'Hello', expectedCount: 0 },
    { isMuted: true, text: '@Rita Reader', expectedCount: 1 },
  ])(
    'give unreadChatCount $expectedCount for $text when isMuted is $isMuted',
    async ({ isMuted, text, expectedCount }) => {
      const { author, reader, group, conversationId } = await createTestGroup(server);
      await reader.api.setConversationMuted({ conversationId, isMuted });

      await sendMessage(author, group, text);

      expect((await reader.api.getUnreadCounts({})).unreadChatCount).toBe(expectedCount);
    },
  );
});

describe('read', () => {
  it('never moves the position back', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    const firstMessage = await sendMessage(author, group);
    await markRead(reader, await sendMessage(author, group));

    await markRead(reader, firstMessage);

    expect((await reader.api.getConversation({ conversationId })).lastReadSequenceNumber).toBe(2);
  });

  it('does not cover future messages', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    await reader.api.markRead({ conversationId, sequenceNumber: 1000 });

    await sendMessage(author, group);

    expect((await reader.api.getConversation({ conversationId })).unreadCount).toBe(1);
  });

  it('reaches the author and the reader’s other device', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    await sendMessage(author, group);
    const recipients = [await connectSocket(author), await connectSocket(reader)];
    const { socket } = await connectSocket(reader);

    await socket.emitWithAck('read', { conversationId, sequenceNumber: 1 });

    const event = { conversationId, parentId: null, memberId: reader.id, sequenceNumber: 1 };
    await expect.poll(() => recipients.map(({ getEvents }) => getEvents('read'))).toEqual([[event], [event]]);
  });

  it('gives the author a receipt for the messages up to the position', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    const [readMessage, unreadMessage] = [await sendMessage(author, group), await sendMessage(author, group)];
    await markRead(author, unreadMessage);

    await markRead(reader, readMessage);

    expect((await author.api.getConversation({ conversationId })).othersReadSequenceNumber).toBe(1);
    expect(await author.api.getMessageReaders({ messageId: readMessage.id })).toEqual({
      readerCount: 1,
      memberIds: [reader.id],
    });
    expect(await author.api.getMessageReaders({ messageId: unreadMessage.id })).toEqual({
      readerCount: 0,
      memberIds: [],
    });
  });
});

describe('message readers', () => {
  it('include a partner only for a message that the partner sees', async () => {
    const { author, group } = await createTestGroup(server);
    const earlierMessage = await sendMessage(author, group);
    const partner = await addPartner(server, author, group);
    const laterMessage = await sendMessage(author, group);

    await markRead(partner, laterMessage);

    expect((await author.api.getMessageReaders({ messageId: earlierMessage.id })).memberIds).toEqual([]);
    expect((await author.api.getMessageReaders({ messageId: laterMessage.id })).memberIds).toEqual([partner.id]);
  });

  it('of a reply follow the position in its thread', async () => {
    const { author, reader, group } = await createTestGroup(server);
    const root = await sendMessage(author, group);
    const [readReply, unreadReply] = [await sendReply(author, root), await sendReply(author, root)];

    await markRead(reader, readReply);
    await markRead(reader, await sendMessage(author, group));

    expect((await author.api.getMessageReaders({ messageId: readReply.id })).memberIds).toEqual([reader.id]);
    expect((await author.api.getMessageReaders({ messageId: unreadReply.id })).memberIds).toEqual([]);
  });

  it('are all counted, and listed up to MAX_LISTED_READERS', async () => {
    const { author, group, conversationId } = await createTestGroup(server);
    const invitees = await Promise.all(Array.from({ length: 50 }, () => inviteMember(author)));
    await author.api.addGroupMembers({ conversationId, memberIds: invitees.map(({ id }) => id) });
    const message = await sendMessage(author, group);
    await server.services.database.executeStatement(sql`
      UPDATE conversation_members SET last_read_sequence_number = 1 WHERE conversation_id = ${conversationId}`);

    const { readerCount, memberIds } = await author.api.getMessageReaders({ messageId: message.id });

    expect([readerCount, memberIds.length]).toEqual([51, 50]);
  });
});

describe('typing', () => {
  it('reaches the other members with the sender’s memberId', async () => {
    const { author, reader, conversationId } = await createTestGroup(server);
    const [sender, recipient] = [await connectSocket(author), await connectSocket(reader)];

    sender.socket.emit('typing', { conversationId });

    await expect
      .poll(() => recipient.getEvents('typing'))
      .toEqual([{ conversationId, parentId: null, memberId: author.id }]);
  });
});
