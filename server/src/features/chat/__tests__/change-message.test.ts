import { attachmentEndpoints, MAX_MESSAGE_REACTIONS } from '@paraph/api-schema';
import { fetchEndpoint } from '@paraph/dev/api-actors';
import { sendFile, sendMessage } from '@paraph/dev/chat-actors';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

import { DAY_MS, MINUTE_MS } from '#infrastructure/clock';

import { createTestGroup } from './test-group';

const server = await startTestServer();

async function createTestMessage() {
  const testGroup = await createTestGroup(server);
  return { ...testGroup, messageId: (await sendMessage(testGroup.author, testGroup.group, 'Draft')).id };
}

describe('PATCH /messages/:messageId', () => {
  it('takes the next revision and keeps the sequenceNumber', async () => {
    const { author, messageId } = await createTestMessage();
    server.clock.advanceTime(DAY_MS - MINUTE_MS);

    const message = await author.api.editMessage({ messageId, text: 'Final' });

    expect(message).toMatchObject({ text: 'Final', sequenceNumber: 1, revision: 2, editedAt: expect.any(String) });
  });

  it('does not mark unchanged text as edited', async () => {
    const { author, messageId } = await createTestMessage();

    expect(await author.api.editMessage({ messageId, text: 'Draft' })).toMatchObject({ revision: 1, editedAt: null });
  });

  it('returns 409 for a deleted message', async () => {
    const { author, messageId } = await createTestMessage();
    await author.api.deleteMessage({ messageId });

    await expect(author.api.editMessage({ messageId, text: 'Final' })).rejects.toMatchObject({ status: 409 });
  });
});

describe.each(['editMessage', 'deleteMessage'] as const)('%s', (endpointName) => {
  it('returns 403 to anyone but the author', async () => {
    const { reader, messageId } = await createTestMessage();

    await expect(reader.api[endpointName]({ messageId, text: 'Final' })).rejects.toMatchObject({ status: 403 });
  });

  it('returns 409 after 24 hours', async () => {
    const { author, messageId } = await createTestMessage();
    server.clock.advanceTime(DAY_MS + MINUTE_MS);

    await expect(author.api[endpointName]({ messageId, text: 'Final' })).rejects.toMatchObject({ status: 409 });
  });
});

describe('DELETE /messages/:messageId', () => {
  it('erases the text, the reactions and the pin', async () => {
    const { author, reader, messageId } = await createTestMessage();
    await reader.api.setReaction({ messageId, emoji: '👍', isSelected: true });
    await reader.api.setMessagePinned({ messageId, isPinned: true });

    const message = await author.api.deleteMessage({ messageId });

    expect(message).toMatchObject({ deleted: true, text: '', reactions: [], pinnedAt: null });
  });

  it('ends the recipients’ access to its file', async () => {
    const { author, reader, group } = await createTestGroup(server);
    const { id, attachmentIds } = await sendFile(author, group, { fileName: 'offer.pdf', content: await createPdf() });

    await author.api.deleteMessage({ messageId: id });

    const input = { attachmentId: attachmentIds[0] };
    expect((await fetchEndpoint(reader, attachmentEndpoints.downloadAttachment, input)).status).toBe(404);
  });
});

describe('PUT /messages/:messageId/reaction', () => {
  it('counts each member once when requests are concurrent or repeated', async () => {
    const { author, reader, messageId } = await createTestMessage();

    await Promise.all(
      [author, reader, reader].map(({ api }) => api.setReaction({ messageId, emoji: '👍', isSelected: true })),
    );

    const { reactions } = await author.api.getMessage({ messageId });
    expect(reactions.map(({ memberIds }) => memberIds.length)).toEqual([2]);
  });

  it('drops an emoji when its last member removes it', async () => {
    const { reader, messageId } = await createTestMessage();
    await reader.api.setReaction({ messageId, emoji: '❤️', isSelected: true });

    expect((await reader.api.setReaction({ messageId, emoji: '❤️', isSelected: false })).reactions).toEqual([]);
  });

  it('rejects text that is not an emoji', async () => {
    const { reader, messageId } = await createTestMessage();

    const request = reader.api.setReaction({ messageId, emoji: 'ok', isSelected: true });

    await expect(request).rejects.toMatchObject({ status: 400, message: 'Choose an emoji.' });
  });

  it('rejects a new emoji beyond MAX_MESSAGE_REACTIONS', async () => {
    const { reader, messageId } = await createTestMessage();
    const emojis = Array.from({ length: MAX_MESSAGE_REACTIONS }, (_, index) => String.fromCodePoint(0x1f600 + index));
    for (const emoji of emojis) await reader.api.setReaction({ messageId, emoji, isSelected: true });

    const request = reader.api.setReaction({ messageId, emoji: '👍', isSelected: true });

    await expect(request).rejects.toMatchObject({ status: 409 });
  });
});
