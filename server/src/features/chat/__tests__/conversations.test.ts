import { addMember, enterWorkspace, inviteMember, signInUser } from '@paraph/dev/api-actors';
import { createGroup, sendMessage } from '@paraph/dev/chat-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { describe, expect, it } from 'vitest';

import { insertGroup } from '../groups';
import { addPartner, createTestGroup, getTexts } from './test-group';

const server = await startTestServer();

describe('direct chats', () => {
  it('are one conversation when both people open them at once', async () => {
    const { author, reader } = await createTestGroup(server);

    const [authorView, readerView] = await Promise.all([
      author.api.openDirectConversation({ memberId: reader.id }),
      reader.api.openDirectConversation({ memberId: author.id }),
    ]);

    expect(readerView).toMatchObject({ id: authorView.id, type: 'direct', title: null, peerMemberId: author.id });
  });

  it('take no third member', async () => {
    const { author, reader } = await createTestGroup(server);
    const { id } = await author.api.openDirectConversation({ memberId: reader.id });

    const request = author.api.addGroupMembers({ conversationId: id, memberIds: [(await inviteMember(author)).id] });

    await expect(request).rejects.toMatchObject({ status: 409 });
  });

  it('cannot be opened with oneself', async () => {
    const { author } = await createTestGroup(server);

    await expect(author.api.openDirectConversation({ memberId: author.id })).rejects.toMatchObject({ status: 400 });
  });
});

describe('groups', () => {
  it('are created once per idempotencyKey', async () => {
    const { author, reader } = await createTestGroup(server);
    const input = { title: 'Finance', memberIds: [reader.id], idempotencyKey: 'key-1' };

    const [group, repeatedGroup] = await Promise.all([author.api.createGroup(input), author.api.createGroup(input)]);

    expect(repeatedGroup.id).toBe(group.id);
  });

  it('notify their members of a new title', async () => {
    const { author, reader, conversationId } = await createTestGroup(server);
    const { getEvents } = await connectSocket(reader);

    await author.api.renameGroup({ conversationId, title: 'Renewal' });

    await expect
      .poll(() => getEvents('record:changed'))
      .toEqual([{ recordType: 'conversation', recordId: conversationId }]);
    expect((await reader.api.getConversation({ conversationId })).title).toBe('Renewal');
  });

  it('count no earlier message as unread for staff who join', async () => {
    const { author, group, conversationId } = await createTestGroup(server);
    await sendMessage(author, group, 'Earlier');
    const newMember = await addMember(server, author);

    await author.api.addGroupMembers({ conversationId, memberIds: [newMember.id] });

    expect((await newMember.api.getConversation({ conversationId })).unreadCount).toBe(0);
  });

  it('show earlier messages to staff who join', async () => {
    const { author, group, conversationId } = await createTestGroup(server);
    await sendMessage(author, group, 'Earlier');
    const newMember = await addMember(server, author);

    await author.api.addGroupMembers({ conversationId, memberIds: [newMember.id] });

    expect(getTexts(await newMember.api.listMessages({ conversationId }))).toEqual(['Earlier']);
  });

  it('keep messages unread for an invitee who accepts later', async () => {
    const { author } = await createTestGroup(server);
    const invitee = await inviteMember(author, { role: 'partner' });
    await sendMessage(author, await createGroup(author, [invitee]), 'Welcome');

    const user = await signInUser(server, invitee.email);
    await user.api.acceptInvitation({ memberId: invitee.id, displayName: 'Pia' });

    const { api } = await enterWorkspace(user, invitee.workspaceId);
    expect((await api.listConversations({})).items).toMatchObject([
      { unreadCount: 1, lastMessage: { text: 'Welcome' } },
    ]);
  });

  it('are no longer listed after leaving', async () => {
    const { reader, conversationId } = await createTestGroup(server);

    await reader.api.removeGroupMember({ conversationId, memberId: reader.id });

    expect((await reader.api.listConversations({})).items).toEqual([]);
  });

  it('cannot be left by the last staff member while a partner remains', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    await addPartner(server, author, group);
    await author.api.removeGroupMember({ conversationId, memberId: reader.id });

    const request = author.api.removeGroupMember({ conversationId, memberId: author.id });

    await expect(request).rejects.toMatchObject({ status: 409 });
  });
});

describe('GET /conversations', () => {
  it('pages by last activity', async () => {
    const { author, reader, group } = await createTestGroup(server);
    await createGroup(author, [reader], 'Finance');
    server.clock.advanceTime(1000);
    await sendMessage(author, group);

    const firstPage = await reader.api.listConversations({ limit: 1 });
    const secondPage = await reader.api.listConversations({ cursor: firstPage.nextCursor ?? undefined });

    expect([...firstPage.items, ...secondPage.items].map(({ title }) => title)).toEqual(['Supply deal', 'Finance']);
  });

  it('filters conversations with a partner', async () => {
    const { author, reader } = await createTestGroup(server);
    await addPartner(server, author, await createGroup(author, [reader], 'Freight'));

    const { items } = await reader.api.listConversations({ filter: 'partners' });

    expect(items).toMatchObject([{ title: 'Freight', hasPartner: true }]);
  });

  it('filters unread conversations', async () => {
    const { author, reader } = await createTestGroup(server);
    await sendMessage(author, await createGroup(author, [reader], 'Finance'));

    expect((await reader.api.listConversations({ filter: 'unread' })).items).toMatchObject([{ title: 'Finance' }]);
  });

  it('lists a group with isHiddenWhileEmpty only after its first message', async () => {
    const { author, reader } = await createTestGroup(server);
    const group = { workspaceId: author.workspaceId, createdBy: author.id, title: 'Contract', memberIds: [reader.id] };
    const id = await server.services.database.runTransaction((transaction) =>
      insertGroup(server.services, transaction, { ...group, isHiddenWhileEmpty: true }),
    );
    expect((await reader.api.listConversations({})).items).toHaveLength(1);

    await sendMessage(author, { id });

    expect((await reader.api.listConversations({})).items).toHaveLength(2);
  });
});
