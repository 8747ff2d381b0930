import { attachmentEndpoints } from '@paraph/api-schema';
import { addMember, fetchEndpoint, type MemberActor } from '@paraph/dev/api-actors';
import { createGroup, sendFile, sendMessage, sendReply } from '@paraph/dev/chat-actors';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { describe, expect, it } from 'vitest';

import { addPartner, createTestGroup, getTexts } from './test-group';

const server = await startTestServer();

async function listMemberNames({ api }: MemberActor): Promise<string[]> {
  return (await api.listMembers({})).items.map(({ displayName }) => displayName).sort();
}

describe('a message from before the partner joined', async () => {
  const { author, group, conversationId } = await createTestGroup(server);
  const root = await sendFile(author, group, { fileName: 'margins.pdf', content: await createPdf() });
  const partner = await addPartner(server, author, group);
  await author.api.setMessagePinned({ messageId: root.id, isPinned: true });
  await sendReply(author, root, '@Pia Partner must not see this');

  it('is absent from the timeline, with its later replies', async () => {
    expect((await partner.api.listMessages({ conversationId })).messages).toEqual([]);
    expect((await partner.api.listMessages({ conversationId, parentId: root.id })).messages).toEqual([]);
  });

  it('is absent from the changes, which still advance the cursor', async () => {
    const changes = await partner.api.listChanges({ conversationId, afterRevision: 0 });

    expect(changes).toEqual({ messages: [], throughRevision: 4, hasMore: false });
  });

  it('is absent from the preview and the counts', async () => {
    const { items } = await partner.api.listConversations({});

    expect(items).toMatchObject([{ lastMessage: null, unreadCount: 0, unreadReplyCount: 0, mentionCount: 0 }]);
  });

  it.each(['listPinnedMessages', 'listSharedFiles', 'listThreads'] as const)('is absent from %s', async (name) => {
    expect((await partner.api[name]({ conversationId })).items).toEqual([]);
  });

  it('returns 404 by id', async () => {
    await expect(partner.api.getMessage({ messageId: root.id })).rejects.toMatchObject({ status: 404 });
  });

  it('takes no reply from the partner', async () => {
    await expect(sendReply(partner, root)).rejects.toMatchObject({ status: 404 });
  });

  it('has a file that the partner cannot download', async () => {
    const input = { attachmentId: root.attachmentIds[0] };

    expect((await fetchEndpoint(partner, attachmentEndpoints.downloadAttachment, input)).status).toBe(404);
  });
});

describe('a partner', () => {
  it('gets no event when an earlier message is edited or replied to', async () => {
    const { author, group } = await createTestGroup(server);
    const earlierMessage = await sendMessage(author, group);
    const { getEvents } = await connectSocket(await addPartner(server, author, group));

    await author.api.editMessage({ messageId: earlierMessage.id, text: 'Internal' });
    await sendReply(author, earlierMessage);
    await sendMessage(author, group, 'Shared');

    await expect.poll(() => getTexts(getEvents('message:new'))).toEqual(['Shared']);
    expect(getEvents('message:updated')).toEqual([]);
  });

  it('lists only the people in shared conversations, once each', async () => {
    const { author, group } = await createTestGroup(server);
    await addMember(server, author, { displayName: 'Other Employee' });
    const partner = await addPartner(server, author, group);
    await author.api.openDirectConversation({ memberId: partner.id });

    expect(await listMemberNames(partner)).toEqual(['Ada Admin', 'Pia Partner', 'Rita Reader']);
  });

  it('still lists someone who left after writing a visible message', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    const partner = await addPartner(server, author, group);
    await sendMessage(reader, group);

    await reader.api.removeGroupMember({ conversationId, memberId: reader.id });

    expect(await listMemberNames(partner)).toContain('Rita Reader');
  });

  it('does not list someone who left and wrote only earlier messages', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    await sendMessage(reader, group);
    const partner = await addPartner(server, author, group);

    await reader.api.removeGroupMember({ conversationId, memberId: reader.id });

    expect(await listMemberNames(partner)).toEqual(['Ada Admin', 'Pia Partner']);
  });
});

describe('a partner’s request', async () => {
  const { author, group, conversationId } = await createTestGroup(server);
  const partner = await addPartner(server, author, group);

  it.each([
    ['start a direct chat', () => partner.api.openDirectConversation({ memberId: author.id })],
    ['create a group', () => createGroup(partner, [author])],
    ['rename a group', () => partner.api.renameGroup({ conversationId, title: 'Renamed' })],
    ['add a member', () => partner.api.addGroupMembers({ conversationId, memberIds: [author.id] })],
    ['remove a member', () => partner.api.removeGroupMember({ conversationId, memberId: author.id })],
  ])('to %s returns 403', async (_description, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ status: 403 });
  });
});
