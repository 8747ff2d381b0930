import type { Conversation, Notification } from '@paraph/api-schema';
import type { MemberActor } from '@paraph/dev/api-actors';
import { markRead, sendMessage, sendReply } from '@paraph/dev/chat-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { Client } from 'pg';
import { describe, expect, it, vi } from 'vitest';

import { insertMessage } from '../insert-messages';
import { addPartner, createTestGroup } from './test-group';

const server = await startTestServer();

const MENTION = '@Rita Reader please check';

async function createDirectChat(): Promise<{ author: MemberActor; reader: MemberActor; chat: Conversation }> {
  const { author, reader } = await createTestGroup(server);
  const chat = await author.api.openDirectConversation({ memberId: reader.id });
  return { author, reader, chat };
}

async function listNotifications({ api }: MemberActor): Promise<Notification[]> {
  return (await api.listNotifications({})).items;
}

describe('a group message', () => {
  it('takes three statements without a mention', async () => {
    const { author, conversationId } = await createTestGroup(server);
    const draft = { conversationId, author: { kind: 'member', id: author.id }, text: 'Hello' } as const;

    const statementCount = await server.services.database.runTransaction(async (transaction) => {
      using querySpy = vi.spyOn(Client.prototype, 'query');
      await insertMessage(server.services, transaction, draft);
      // A timer of the server can send a statement on another connection meanwhile.
      const connections = querySpy.mock.contexts;
      return connections.filter((connection) => connection === connections[0]).length;
    });

    expect(statementCount).toBe(3);
  });

  it('notifies a mentioned member who has muted the group', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    await reader.api.setConversationMuted({ conversationId, isMuted: true });

    const message = await sendMessage(author, group, MENTION);

    expect(await listNotifications(reader)).toMatchObject([
      {
        title: 'Ada Admin mentioned you',
        subject: 'Supply deal',
        detail: null,
        path: `/chats/${conversationId}?messageId=${message.id}`,
      },
    ]);
  });

  it('does not notify a mentioned partner who cannot see the thread', async () => {
    const { author, group } = await createTestGroup(server);
    const root = await sendMessage(author, group);
    const partner = await addPartner(server, author, group);

    await sendReply(author, root, '@Pia Partner');

    expect(await listNotifications(partner)).toEqual([]);
  });
});

describe('a direct message', () => {
  it('notifies once, also with a mention', async () => {
    const { author, reader, chat } = await createDirectChat();

    await sendMessage(author, chat, MENTION);

    expect(await listNotifications(reader)).toMatchObject([{ type: 'direct_message' }]);
  });

  it('emits a preview that ends on a whole code point', async () => {
    const { author, reader, chat } = await createDirectChat();
    const { getEvents } = await connectSocket(reader);

    await sendMessage(author, chat, `a${'🎉'.repeat(300)}`);

    await expect.poll(() => getEvents('notification:new')).toMatchObject([{ detail: `a${'🎉'.repeat(199)}` }]);
  });

  it('notifies only for a mention when the chat is muted', async () => {
    const { author, reader, chat } = await createDirectChat();
    await reader.api.setConversationMuted({ conversationId: chat.id, isMuted: true });

    await sendMessage(author, chat, MENTION);
    await sendMessage(author, chat);

    expect(await listNotifications(reader)).toMatchObject([{ type: 'mention' }]);
  });
});

describe('reading', () => {
  it('marks the notification as read although later messages are unread', async () => {
    const { author, reader, group } = await createTestGroup(server);
    const mention = await sendMessage(author, group, MENTION);
    await sendMessage(author, group);

    await markRead(reader, mention);

    expect(await listNotifications(reader)).toMatchObject([{ isRead: true }]);
  });

  it('leaves the notification of a later direct message unread', async () => {
    const { author, reader, chat } = await createDirectChat();
    const firstMessage = await sendMessage(author, chat);
    await sendMessage(author, chat);

    await markRead(reader, firstMessage);

    expect(await listNotifications(reader)).toMatchObject([{ isRead: false }]);
  });

  it('treats a thread separately from its conversation', async () => {
    const { author, reader, group } = await createTestGroup(server);
    const root = await sendMessage(author, group, MENTION);
    const reply = await sendReply(author, root, MENTION);

    await markRead(reader, reply);

    expect(await listNotifications(reader)).toMatchObject([
      { isRead: true, path: `/chats/${group.id}/threads/${root.id}?messageId=${reply.id}` },
      { isRead: false },
    ]);
  });
});

describe('a notification', () => {
  it('is deleted with its message', async () => {
    const { author, reader, group } = await createTestGroup(server);
    await markRead(reader, await sendMessage(author, group, MENTION));
    const message = await sendMessage(author, group, MENTION);

    await author.api.deleteMessage({ messageId: message.id });

    expect(await listNotifications(reader)).toEqual([]);
  });

  it('moves to an earlier unread mention when its message is deleted', async () => {
    const { author, reader, group } = await createTestGroup(server);
    const root = await sendMessage(author, group);
    const earlierReply = await sendReply(author, root, MENTION);
    const laterReply = await sendReply(author, root, MENTION);

    await author.api.deleteMessage({ messageId: laterReply.id });

    expect(await listNotifications(reader)).toMatchObject([
      { isRead: false, path: `/chats/${group.id}/threads/${root.id}?messageId=${earlierReply.id}` },
    ]);
  });

  it('is deleted when its recipient is removed from the group', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    await sendReply(author, await sendMessage(author, group, MENTION), MENTION);

    await author.api.removeGroupMember({ conversationId, memberId: reader.id });

    expect(await listNotifications(reader)).toEqual([]);
  });
});
