import type { Conversation, Message, SendMessageInput } from '@paraph/api-schema';

import { type MemberActor, uploadFile } from './api-actors';
import { createWav } from './fixtures/audio';

type MessageContent = string | Partial<SendMessageInput>;
type FileMessage = { fileName: string; content: Uint8Array } & Partial<SendMessageInput>;

export function createGroup(
  owner: MemberActor,
  members: { id: string }[],
  title = 'Supply deal',
): Promise<Conversation> {
  return owner.api.createGroup({ title, memberIds: members.map(({ id }) => id) });
}

export function buildMessageInput(conversation: { id: string }, content: MessageContent = 'Hello'): SendMessageInput {
  const fields = typeof content === 'string' ? { text: content } : content;
  return { conversationId: conversation.id, idempotencyKey: crypto.randomUUID(), ...fields };
}

export function sendMessage(
  author: MemberActor,
  conversation: { id: string },
  content?: MessageContent,
): Promise<Message> {
  return author.api.sendMessage(buildMessageInput(conversation, content));
}

export function sendReply(author: MemberActor, root: Message, text = 'Agreed'): Promise<Message> {
  return sendMessage(author, { id: root.conversationId }, { parentId: root.id, text });
}

export async function sendFile(
  author: MemberActor,
  conversation: { id: string },
  { fileName, content, ...fields }: FileMessage,
): Promise<Message> {
  const attachment = await uploadFile(author, fileName, content);
  return sendMessage(author, conversation, { attachmentIds: [attachment.id], ...fields });
}

/** The argument of `sendFile` for a voice message. */
export function createVoiceMessage(voiceDurationSec: number): FileMessage {
  const voiceWaveform = Array.from({ length: 40 }, (_, index) => 20 + ((index * index * 37) % 79));
  return { fileName: 'Voice message.wav', content: createWav(voiceDurationSec), voiceDurationSec, voiceWaveform };
}

/** Marks `message` and everything before it in its timeline as read. */
export async function markRead(
  reader: MemberActor,
  { conversationId, parentId, sequenceNumber }: Message,
): Promise<void> {
  await reader.api.markRead({ conversationId, parentId, sequenceNumber });
}
