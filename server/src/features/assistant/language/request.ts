import { documentKindSchema, documentStateSchema } from '@paraph/api-schema';
import { z } from 'zod';

export const MAX_REQUESTS_PER_MESSAGE = 3;
export const LAST_RESULT_POSITION = -1;

const dateRangeSchema = z.object({ startDate: z.iso.date(), endDate: z.iso.date() });
export type DateRange = z.infer<typeof dateRangeSchema>;

const dateRange = dateRangeSchema.nullable().describe('The days that the user names, both inclusive.');
const personName = z.string().nullable();
const documentKind = documentKindSchema.nullable();
const searchText = z
  .string()
  .nullable()
  .describe('The words that identify the subject, without any word that another field expresses.');
const resultPosition = z
  .int()
  .min(LAST_RESULT_POSITION)
  .describe(`An item of the previous answer: 1 is the first and ${LAST_RESULT_POSITION} is the last.`);

function defineRequest<TIntent extends string, TShape extends z.ZodRawShape>(
  intent: TIntent,
  description: string,
  shape: TShape,
) {
  return z.object({ intent: z.literal(intent), ...shape }).describe(description);
}

/** What a member asks of the assistant. A field that the message does not state is null or false. */
export const assistantRequestSchema = z.discriminatedUnion('intent', [
  defineRequest('list_approvals', 'List the documents that wait for the approval or signature of the user.', {
    personName: personName.describe('The colleague who submitted them, as typed.'),
    documentKind,
  }),
  defineRequest('summarize_day', 'Summarize meetings, approvals, tasks, mail and chats together.', { dateRange }),
  defineRequest('find_document', 'Find documents or files.', {
    searchText,
    personName: personName.describe('The name after "from" or "by", as typed. It can also be a company.'),
    documentKind,
    documentState: documentStateSchema.nullable(),
    dateRange,
  }),
  defineRequest('summarize_chat', 'Summarize one chat, or all unread chats.', {
    conversationName: z.string().nullable().describe('The title of the group or the name of the colleague, as typed.'),
    dateRange,
  }),
  defineRequest('list_events', 'List calendar events.', {
    searchText,
    personName: personName.describe('The name after "with", as typed.'),
    dateRange,
    isNextOnly: z.boolean().describe('The user asks only for the next event.'),
  }),
  defineRequest('list_tasks', 'List open tasks, to-dos or reminders.', {
    personName: personName.describe('The colleague who has them, as typed. Null for the user.'),
    dateRange: dateRange.describe('The due dates, both inclusive.'),
    isOverdueOnly: z.boolean(),
  }),
  defineRequest('create_task', 'Propose a task or reminder.', {
    title: z.string().nullable().describe('What is to be done, without the assignee and the due date.'),
    assigneeName: personName.describe('As typed. Null for the user.'),
    dueDate: z.iso.date().nullable(),
  }),
  defineRequest('complete_task', 'Propose to mark a task as done or take it off the list.', {
    searchText,
    resultPosition: resultPosition.nullable(),
  }),
  defineRequest('request_leave', 'Prepare a request for vacation, sick leave or other time off.', {
    text: z.string().describe('The words of the user, unchanged.'),
  }),
  defineRequest('get_request_status', 'Report the state of a request or document that the user submitted.', {
    searchText,
    documentKind,
  }),
  defineRequest('list_mail', 'List received e-mail.', {
    searchText,
    personName: personName.describe('The sender, as typed.'),
    dateRange,
    isUnreadOnly: z.boolean(),
  }),
  defineRequest('draft_reply', 'Draft a chat message or an e-mail.', {
    recipientName: personName.describe('A name or an e-mail address, as typed.'),
    channel: z.enum(['chat', 'mail']).nullable(),
    text: z.string().nullable().describe('The message as the recipient reads it.'),
    resultPosition: resultPosition.nullable(),
  }),
  defineRequest('open_result', 'Open an item of the previous answer.', { resultPosition }),
  defineRequest('unsupported', 'Anything else.', {
    topic: z
      .enum(['greeting', 'thanks', 'help', 'decision', 'invalid_date', 'other'])
      .describe(
        '"help" asks what the assistant can do. "decision" asks it to approve, reject or sign. "invalid_date" names a day that does not exist.',
      ),
  }),
]);

export type AssistantRequest = z.infer<typeof assistantRequestSchema>;
export type Intent = AssistantRequest['intent'];
export type RequestOf<TIntent extends Intent> = Extract<AssistantRequest, { intent: TIntent }>;

export function hasField(intent: Intent, fieldName: string): boolean {
  return assistantRequestSchema.options.some(({ shape }) => shape.intent.value === intent && fieldName in shape);
}
