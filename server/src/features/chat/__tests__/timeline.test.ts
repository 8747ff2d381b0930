import { sendFile, sendMessage, sendReply } from '@paraph/dev/chat-actors';
import { createWav } from '@paraph/dev/fixtures/audio';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

import { createTestGroup, getTexts } from './test-group';

const server = await startTestServer();

describe('GET /conversations/:conversationId/messages', async () => {
  const { author, reader, group, conversationId } = await createTestGroup(server);
  for (const text of ['1', '2']) await sendMessage(author, group, text);
  const root = await sendMessage(author, group, '3');
  for (const text of ['4', '5']) await sendMessage(author, group, text);
  const reply = await sendReply(author, root, 'Reply');

  it.each([
    ['the latest root messages', { limit: 2 }, [['4', '5'], true, false]],
    ['the page before a position', { beforeSequenceNumber: 3, limit: 2 }, [['1', '2'], false, true]],
    ['the page after a position', { afterSequenceNumber: 1, limit: 2 }, [['2', '3'], true, true]],
    ['the page around a message', { aroundMessageId: root.id, limit: 3 }, [['2', '3', '4'], true, true]],
    ['the page around the root of a reply', { aroundMessageId: reply.id, limit: 1 }, [['3'], true, true]],
    ['the replies to parentId', { parentId: root.id }, [['Reply'], false, false]],
  ])('returns %s with hasOlder and hasNewer', async (_description, input, expected) => {
    const page = await reader.api.listMessages({ conversationId, ...input });

    expect([getTexts(page), page.hasOlder, page.hasNewer]).toEqual(expected);
  });
});

describe('GET /conversations/:conversationId/changes', () => {
  it('returns an edit and a deletion that the client missed', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    const [firstMessage, secondMessage] = [await sendMessage(author, group), await sendMessage(author, group)];
    await author.api.editMessage({ messageId: secondMessage.id, text: 'Edited' });
    await author.api.deleteMessage({ messageId: firstMessage.id });

    const changes = await reader.api.listChanges({ conversationId, afterRevision: 2 });

    expect(changes).toMatchObject({
      messages: [{ text: 'Edited' }, { deleted: true }],
      throughRevision: 4,
      hasMore: false,
    });
  });

  it('returns 120 missed messages and one sent during catch-up once each', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    await Promise.all(Array.from({ length: 120 }, () => sendMessage(author, group)));

    const firstPage = await reader.api.listChanges({ conversationId, afterRevision: 0, limit: 100 });
    await sendMessage(author, group);
    const secondPage = await reader.api.listChanges({ conversationId, afterRevision: firstPage.throughRevision });

    const sequenceNumbers = [...firstPage.messages, ...secondPage.messages].map((message) => message.sequenceNumber);
    expect(sequenceNumbers).toEqual(Array.from({ length: 121 }, (_, index) => index + 1));
    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  });
});

describe('GET /conversations/:conversationId/pins', () => {
  it('pages through pinned messages, newest first', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    for (const text of ['Pinned 1', 'Other', 'Pinned 2']) {
      const message = await sendMessage(author, group, text);
      await author.api.setMessagePinned({ messageId: message.id, isPinned: text !== 'Other' });
    }

    const firstPage = await reader.api.listPinnedMessages({ conversationId, limit: 1 });
    const secondPage = await reader.api.listPinnedMessages({
      conversationId,
      cursor: firstPage.nextCursor ?? undefined,
    });

    expect([getTexts(firstPage.items), getTexts(secondPage.items)]).toEqual([['Pinned 2'], ['Pinned 1']]);
  });
});

describe('GET /conversations/:conversationId/files', () => {
  it('pages through files, newest first, without voice clips', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    await sendFile(author, group, { fileName: 'first.pdf', content: await createPdf() });
    await sendFile(author, group, { fileName: 'voice.wav', content: createWav(1), voiceDurationSec: 1 });
    await sendFile(author, group, { fileName: 'second.pdf', content: await createPdf() });

    const firstPage = await reader.api.listSharedFiles({ conversationId, limit: 1 });
    const secondPage = await reader.api.listSharedFiles({ conversationId, cursor: firstPage.nextCursor ?? undefined });

    const fileNames = [...firstPage.items, ...secondPage.items].map(({ attachment }) => attachment.fileName);
    expect(fileNames).toEqual(['second.pdf', 'first.pdf']);
  });
});
