import { attachmentEndpoints, MAX_MESSAGE_LENGTH } from '@paraph/api-schema';
import { fetchEndpoint, uploadFile } from '@paraph/dev/api-actors';
import { buildMessageInput, sendFile, sendMessage } from '@paraph/dev/chat-actors';
import { createWav } from '@paraph/dev/fixtures/audio';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { describe, expect, it } from 'vitest';

import { insertMessage } from '../insert-messages';
import { createTestGroup, getTexts } from './test-group';

const server = await startTestServer();

describe('message:send', () => {
  it('delivers the acknowledged message to the other members', async () => {
    const { author, reader, group } = await createTestGroup(server);
    const [sender, recipient] = [await connectSocket(author), await connectSocket(reader)];

    const acknowledgement = await sender.socket.emitWithAck('message:send', buildMessageInput(group, 'Hello'));

    await expect.poll(() => getTexts(recipient.getEvents('message:new'))).toEqual(['Hello']);
    expect(acknowledgement).toEqual({ result: recipient.getEvents('message:new')[0] });
  });

  it('keeps the order of messages that are sent without waiting', async () => {
    const { author, group, conversationId } = await createTestGroup(server);
    const { socket } = await connectSocket(author);
    const texts = Array.from({ length: 40 }, (_, index) => `Message ${index}`);

    await Promise.all(texts.map((text) => socket.emitWithAck('message:send', buildMessageInput(group, text))));

    expect(getTexts(await author.api.listMessages({ conversationId }))).toEqual(texts);
  });

  it('stores the rest of a batch when one message is rejected', async () => {
    const { author, group } = await createTestGroup(server);
    const { socket } = await connectSocket(author);

    const acknowledgements = await Promise.all(
      ['A', 'B', '', 'C'].map((text) => socket.emitWithAck('message:send', buildMessageInput(group, text))),
    );

    expect(acknowledgements).toMatchObject([
      { result: { text: 'A', revision: 1 } },
      { result: { text: 'B', revision: 2 } },
      { error: { code: 'invalid_input', message: 'Write a message or attach a file.' } },
      { result: { text: 'C', revision: 3 } },
    ]);
  });

  it('returns the stored message when a new connection repeats its idempotencyKey', async () => {
    const { author, group, conversationId } = await createTestGroup(server);
    const input = buildMessageInput(group);
    const message = await author.api.sendMessage(input);
    const { socket } = await connectSocket(author);

    expect(await socket.emitWithAck('message:send', input)).toEqual({ result: message });
    expect(await author.api.listMessages({ conversationId })).toMatchObject({ messages: [message], revision: 1 });
  });

  it('stores one message when an idempotencyKey repeats within a batch', async () => {
    const { author, group, conversationId } = await createTestGroup(server);
    const { socket } = await connectSocket(author);
    const repeatedInput = buildMessageInput(group, 'B');
    const inputs = [buildMessageInput(group, 'A'), repeatedInput, repeatedInput];

    await Promise.all(inputs.map((input) => socket.emitWithAck('message:send', input)));

    expect(getTexts(await author.api.listMessages({ conversationId }))).toEqual(['A', 'B']);
  });
});

describe('POST /conversations/:conversationId/messages', () => {
  it('rejects text above MAX_MESSAGE_LENGTH', async () => {
    const { author, group } = await createTestGroup(server);

    const request = sendMessage(author, group, 'x'.repeat(MAX_MESSAGE_LENGTH + 1));

    await expect(request).rejects.toMatchObject({ status: 400, message: 'Use at most 10,000 characters.' });
  });

  it('accepts one word of MAX_MESSAGE_LENGTH characters', async () => {
    const { author, group } = await createTestGroup(server);

    expect((await sendMessage(author, group, 'ж'.repeat(MAX_MESSAGE_LENGTH))).text).toHaveLength(10_000);
  });

  it('records the range of a mention', async () => {
    const { author, reader, group } = await createTestGroup(server);

    const message = await sendMessage(author, group, 'Hi @rita reader!');

    expect(message.mentions).toEqual([{ targetId: reader.id, start: 3, end: 15 }]);
  });

  it('keeps attachments in the order of attachmentIds', async () => {
    const { author, reader, group } = await createTestGroup(server);
    const firstFile = await uploadFile(author, 'first.pdf', await createPdf());
    const secondFile = await uploadFile(author, 'second.pdf', await createPdf());

    const message = await sendMessage(author, group, { attachmentIds: [secondFile.id, firstFile.id] });

    expect(message.attachments).toEqual([secondFile, firstFile]);
    expect(await reader.api.getMessage({ messageId: message.id })).toEqual(message);
  });
});

describe('voice messages', () => {
  const clip = { fileName: 'voice.wav', content: createWav(10), voiceDurationSec: 10, voiceWaveform: [0, 50, 100] };

  it('carry their duration and waveform', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    await sendFile(author, group, clip);

    const { messages } = await reader.api.listMessages({ conversationId });

    expect(messages).toMatchObject([{ voiceDurationSec: 10, voiceWaveform: [0, 50, 100] }]);
  });

  it('answer a recipient’s Range request with 206', async () => {
    const { author, reader, group } = await createTestGroup(server);
    const input = { attachmentId: (await sendFile(author, group, clip)).attachmentIds[0] };

    const response = await fetchEndpoint(reader, attachmentEndpoints.downloadAttachment, input, { Range: 'bytes=0-9' });

    expect(response.status).toBe(206);
  });

  it('are rejected when the attachment is not audio', async () => {
    const { author, group } = await createTestGroup(server);

    const request = sendFile(author, group, { ...clip, fileName: 'offer.pdf', content: await createPdf() });

    await expect(request).rejects.toMatchObject({ message: 'A voice message needs exactly one audio file.' });
  });
});

describe('insertMessage', () => {
  it('stores an agent’s reply, which has no authorId', async () => {
    const { author, group, conversationId } = await createTestGroup(server);
    const root = await sendMessage(author, group);
    const draft = { conversationId, parentId: root.id, author: { kind: 'agent', id: null }, text: 'Done' } as const;

    await server.services.database.runTransaction((transaction) => insertMessage(server.services, transaction, draft));

    expect((await author.api.listThreads({})).items).toMatchObject([
      { unreadCount: 1, lastReply: { authorKind: 'agent', authorId: null, text: 'Done' } },
    ]);
  });
});
