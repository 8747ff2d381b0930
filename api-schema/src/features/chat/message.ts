import { z } from 'zod';

import { createTextSchema, idempotencyKeySchema, idSchema, timestampSchema } from '../../core/fields';
import { attachmentSchema } from '../attachments';
import { mentionSchema } from './mentions';

/** Per member. It leaves room for an outbox that is sent at once after a day offline. */
export const MAX_MESSAGES_PER_MINUTE = 600;
export const MAX_MESSAGE_LENGTH = 10_000;
export const MAX_MESSAGE_ATTACHMENTS = 10;
export const MAX_VOICE_DURATION_SEC = 300;
export const MAX_WAVEFORM_SAMPLES = 64;
export const MAX_WAVEFORM_LEVEL = 100;
/** The number of different emoji on one message. */
export const MAX_MESSAGE_REACTIONS = 20;
export const MESSAGE_EDIT_WINDOW_HOURS = 24;

const MAX_EMOJI_LENGTH = 16;

export const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH);
export const emojiSchema = z.emoji('Choose an emoji.').max(MAX_EMOJI_LENGTH, 'Choose one emoji.');

const reactionSchema = z.object({ emoji: z.string(), memberIds: z.array(idSchema) });
export type Reaction = z.infer<typeof reactionSchema>;

/** The same for every recipient. A deleted message keeps its position and its thread, and has no content. */
export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** The root message, for a reply in a thread. */
  parentId: idSchema.nullable(),
  /** The conversation's revision when the message was created; the display order. */
  sequenceNumber: z.int(),
  /** The conversation's revision at the latest change. Of two copies, the higher one wins. */
  revision: z.int(),
  /** Null unless `authorKind` is `member`. */
  authorId: idSchema.nullable(),
  authorKind: z.enum(['member', 'agent', 'assistant']),
  /** With `authorId`, identifies the outbox entry that this message replaces. */
  idempotencyKey: z.string().nullable(),
  text: z.string(),
  mentions: z.array(mentionSchema),
  attachmentIds: z.array(idSchema),
  /** The records of `attachmentIds`, in the same order. */
  attachments: z.array(attachmentSchema),
  /** Set for a voice message, whose only attachment is the clip. */
  voiceDurationSec: z.int().nullable(),
  voiceWaveform: z.array(z.int()).nullable(),
  reactions: z.array(reactionSchema),
  /** Excludes deleted replies. */
  replyCount: z.int(),
  pinnedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
  deleted: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

export const sendMessageInputSchema = z.object({
  conversationId: idSchema,
  idempotencyKey: idempotencyKeySchema,
  parentId: idSchema.nullish(),
  /** May be empty when there is an attachment. */
  text: messageTextSchema.default(''),
  /** Files that the sender can read. */
  attachmentIds: z
    .array(idSchema)
    .max(MAX_MESSAGE_ATTACHMENTS, `A message can have up to ${MAX_MESSAGE_ATTACHMENTS} files.`)
    .default([]),
  voiceDurationSec: z
    .int()
    .min(1, 'This recording is too short.')
    .max(MAX_VOICE_DURATION_SEC, `Voice messages can be up to ${MAX_VOICE_DURATION_SEC / 60} minutes long.`)
    .nullish(),
  voiceWaveform: z.array(z.int().min(0).max(MAX_WAVEFORM_LEVEL)).max(MAX_WAVEFORM_SAMPLES).nullish(),
});
export type SendMessageInput = z.input<typeof sendMessageInputSchema>;

/** Whether the author may still edit or delete the message. */
export function isWithinEditWindow(message: Pick<Message, 'createdAt'>, currentTime: Date): boolean {
  return currentTime.getTime() - Date.parse(message.createdAt) <= MESSAGE_EDIT_WINDOW_HOURS * 3_600_000;
}
