import { addMember, createWorkspace, type MemberActor, uploadFile } from '@paraph/dev/api-actors';
import { buildMessageInput, createGroup, sendMessage } from '@paraph/dev/chat-actors';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

import { createTestGroup } from './test-group';

const server = await startTestServer();

/** Leaves the member's sockets connected, as when the disconnect is lost between processes. */
async function setStatusToRemoved({ id }: MemberActor): Promise<void> {
  await server.services.database.executeStatement(sql`UPDATE members SET status = 'removed' WHERE id = ${id}`);
}

describe('an admin outside the conversation', async () => {
  const { author, group } = await createTestGroup(server);
  const message = await sendMessage(author, group);
  const otherAdmin = await addMember(server, author, { role: 'admin' });
  const input = {
    ...buildMessageInput(group),
    parentId: undefined,
    messageId: message.id,
    rootId: message.id,
    memberId: author.id,
    memberIds: [otherAdmin.id],
    text: 'Hello',
    title: 'Renamed',
    emoji: '👍',
    afterRevision: 0,
    sequenceNumber: 1,
    isMuted: true,
    isSelected: true,
    isPinned: true,
    isFollowing: true,
  };

  it.each([
    'getConversation',
    'renameGroup',
    'addGroupMembers',
    'removeGroupMember',
    'setConversationMuted',
    'listMessages',
    'listChanges',
    'listPinnedMessages',
    'listSharedFiles',
    'sendMessage',
    'getMessage',
    'editMessage',
    'deleteMessage',
    'setReaction',
    'setMessagePinned',
    'getMessageReaders',
    'getThread',
    'setThreadFollowed',
    'markRead',
  ] as const)('gets 404 from %s', async (endpointName) => {
    await expect(otherAdmin.api[endpointName](input)).rejects.toMatchObject({ status: 404 });
  });
});

describe('an edit', () => {
  it('is emitted to nobody outside the conversation', async () => {
    const { author, group } = await createTestGroup(server);
    const outsider = await addMember(server, author);
    const hiddenMessage = await sendMessage(author, group);
    const visibleMessage = await sendMessage(author, await createGroup(author, [outsider]));
    const { getEvents } = await connectSocket(outsider);

    await author.api.editMessage({ messageId: hiddenMessage.id, text: 'Hidden' });
    await author.api.editMessage({ messageId: visibleMessage.id, text: 'Visible' });

    await expect.poll(() => getEvents('message:updated')).toMatchObject([{ text: 'Visible' }]);
  });
});

describe('a removed member', () => {
  it('receives nothing over a socket that is still connected', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    const { socket, getEvents } = await connectSocket(reader);
    await setStatusToRemoved(reader);

    await sendMessage(author, group);

    // An acknowledgement arrives after every event that was emitted before it.
    await socket.emitWithAck('read', { conversationId, sequenceNumber: 0 });
    expect(getEvents('message:new')).toEqual([]);
  });

  it('cannot send over a socket that is still connected', async () => {
    const { reader, group } = await createTestGroup(server);
    const { socket } = await connectSocket(reader);
    await setStatusToRemoved(reader);

    const acknowledgement = await socket.emitWithAck('message:send', buildMessageInput(group));

    expect(acknowledgement).toMatchObject({ error: { code: 'not_found' } });
  });

  it('cannot edit their message, which stays', async () => {
    const { author, reader, group } = await createTestGroup(server);
    const { id: messageId } = await sendMessage(reader, group, 'Original');
    await setStatusToRemoved(reader);

    await expect(reader.api.editMessage({ messageId, text: 'Edited' })).rejects.toMatchObject({ status: 403 });
    expect(await author.api.getMessage({ messageId })).toMatchObject({ authorId: reader.id, text: 'Original' });
  });

  it('is left out of memberIds', async () => {
    const { author, reader, conversationId } = await createTestGroup(server);

    await setStatusToRemoved(reader);

    expect((await author.api.getConversation({ conversationId })).memberIds).toEqual([author.id]);
  });

  it('cannot be written to in a direct chat', async () => {
    const { author, reader } = await createTestGroup(server);
    const directChat = await author.api.openDirectConversation({ memberId: reader.id });

    await setStatusToRemoved(reader);

    await expect(sendMessage(author, directChat)).rejects.toMatchObject({ status: 409 });
  });
});

describe('an id from another workspace', async () => {
  const { author, group, conversationId } = await createTestGroup(server);
  const otherAdmin = await createWorkspace(server);
  const attachment = await uploadFile(otherAdmin, 'offer.pdf', await createPdf());

  it.each([
    ['an attachment', () => sendMessage(author, group, { attachmentIds: [attachment.id] })],
    ['the peer of a direct chat', () => author.api.openDirectConversation({ memberId: otherAdmin.id })],
    ['a member of a new group', () => createGroup(author, [otherAdmin])],
    ['an added member', () => author.api.addGroupMembers({ conversationId, memberIds: [otherAdmin.id] })],
  ])('returns 404 as %s', async (_description, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ status: 404 });
  });
});
