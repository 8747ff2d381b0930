import { z } from 'zod';

import { calendarDateSchema, idSchema } from '../../core/fields';
import { leaveProposalSchema } from '../agents';
import { calendarEventSchema } from '../calendar';
import { messageSchema } from '../chat';
import { documentSummarySchema } from '../documents';
import { mailItemSchema } from '../mail';
import { taskSchema } from '../tasks';

/** `text` is shortened. */
const messageExcerptSchema = messageSchema
  .pick({ id: true, conversationId: true, parentId: true, authorId: true, text: true, createdAt: true })
  .extend({
    fileNames: z.array(z.string()),
    /** Null in a direct chat, which is named after `peerMemberId`. */
    conversationTitle: z.string().nullable(),
    peerMemberId: idSchema.nullable(),
  });
export type MessageExcerpt = z.infer<typeof messageExcerptSchema>;

const assistantItemSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('document'), record: documentSummarySchema }),
  z.object({ type: z.literal('task'), record: taskSchema }),
  z.object({ type: z.literal('event'), record: calendarEventSchema }),
  z.object({ type: z.literal('mail'), record: mailItemSchema }),
  z.object({ type: z.literal('message'), record: messageExcerptSchema }),
]);
export type AssistantItem = z.infer<typeof assistantItemSchema>;

/** Names a choice or a recipient. `detail` tells two of the same name apart. */
const recordLabelSchema = z.object({
  type: z.enum(['member', 'conversation', 'task', 'mail']),
  id: idSchema,
  name: z.string(),
  detail: z.string(),
  /** A partner, or a chat that a partner reads. */
  hasPartner: z.boolean(),
});
export type RecordLabel = z.infer<typeof recordLabelSchema>;

/** What the assistant has prepared. `request_leave` opens a form; the others run with `executeAssistantCard`. */
const assistantCardSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('send_reply'),
    recipient: recordLabelSchema,
    /** The root message, for a reply in a thread. */
    parentId: idSchema.nullable(),
    text: z.string(),
  }),
  z.object({
    type: z.literal('create_task'),
    title: z.string(),
    assigneeId: idSchema,
    dueDate: calendarDateSchema.nullable(),
  }),
  z.object({ type: z.literal('complete_task'), task: recordLabelSchema }),
  z.object({ type: z.literal('request_leave'), proposal: leaveProposalSchema }),
]);
type AnyCard = z.infer<typeof assistantCardSchema>;
export type AssistantCard<TType extends AnyCard['type'] = AnyCard['type']> = Extract<AnyCard, { type: TType }>;

/** The answer to one request. Its records are in their current state, and only those that the caller still sees. */
export const assistantAnswerSchema = z.object({
  /** `executed` replaces an answer whose card has run. `restricted` has lost its text along with a record. */
  status: z.enum(['answered', 'executed', 'restricted']),
  text: z.string(),
  items: z.array(assistantItemSchema),
  card: assistantCardSchema.nullable(),
  /** The records among which `text` asks the caller to choose. */
  choices: z.array(recordLabelSchema),
  /** What the caller has to connect before the request can be answered. */
  missingConnection: z.enum(['mailbox', 'calendar']).nullable(),
});
export type AssistantAnswer = z.infer<typeof assistantAnswerSchema>;
