import { ApiError, type EmptyOutput, endpoints, type Input } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { openDirectConversation } from '#features/chat/open-direct-conversation';
import { sendMessage } from '#features/chat/send-message';
import { sendMailReply } from '#features/mail/replies/send-reply';
import { completeTask } from '#features/tasks/change-task';
import { createTask } from '#features/tasks/create-task';
import { getTask } from '#features/tasks/task-queries';
import type { MemberContext } from '#infrastructure/context';
import { parseInput } from '#infrastructure/errors';

import type { Answer, StoredCard } from './answers/answer';
import { requireStoredAnswer, serializeAnswers, writeStoredMessages } from './stored-messages';

type CardOf<TType extends StoredCard['type']> = Extract<StoredCard, { type: TType }>;

/** The only part of the assistant that changes a record. Each use case checks the member's permission itself. */
export async function executeAssistantCard(
  context: MemberContext,
  input: Input<'executeAssistantCard'>,
): Promise<EmptyOutput> {
  const { request, card, isExecuted } = await requireStoredAnswer(context, input);
  if (isExecuted) return {};

  const confirmation = await runCard(context, card, input);
  const answerJson = serializeAnswers({ ...confirmation, request, isExecuted: true });
  await writeStoredMessages(
    context,
    sql`
      UPDATE assistant_messages SET answers = jsonb_set(answers, ${[input.answerIndex]}, ${answerJson})
      WHERE id = ${input.assistantMessageId}`,
  );
  return {};
}

function runCard(
  context: MemberContext,
  card: StoredCard | undefined,
  { assistantMessageId, answerIndex, text }: Input<'executeAssistantCard'>,
): Promise<Answer> {
  // The same for every tap, so that a concurrent call or a retry after a crash finds the stored record.
  const idempotencyKey = `assistant-${assistantMessageId}-${answerIndex}`;
  switch (card?.type) {
    case 'send_reply':
      return runReplyCard(context, { ...card, text: text ?? card.text }, idempotencyKey);
    case 'create_task':
      return runNewTaskCard(context, card, idempotencyKey);
    case 'complete_task':
      return runCompletionCard(context, card);
    default:
      throw new ApiError('conflict', 'This answer has nothing to confirm.');
  }
}

async function runReplyCard(
  context: MemberContext,
  { target, parentId, text }: CardOf<'send_reply'>,
  idempotencyKey: string,
): Promise<Answer> {
  if (target.type === 'mail') {
    await sendMailReply(context, { mailItemId: target.id, text, isReplyAll: false, idempotencyKey });
    return { text: 'Reply sent', results: [target] };
  }
  const chat = target.type === 'member' ? await openDirectConversation(context, { memberId: target.id }) : target;
  const input = parseInput(endpoints.sendMessage.input, { conversationId: chat.id, parentId, text, idempotencyKey });
  const { id } = await sendMessage(context, input);
  return { text: 'Message sent', results: [{ type: 'message', id }] };
}

async function runNewTaskCard(
  context: MemberContext,
  card: CardOf<'create_task'>,
  idempotencyKey: string,
): Promise<Answer> {
  const kind = card.dueDate && card.assigneeId !== context.member.id ? 'assignment' : 'task';
  const { id } = await createTask(context, parseInput(endpoints.createTask.input, { ...card, kind, idempotencyKey }));
  return { text: 'Task created', results: [{ type: 'task', id }] };
}

async function runCompletionCard(context: MemberContext, { target }: CardOf<'complete_task'>): Promise<Answer> {
  const input = { taskId: target.id };
  try {
    await completeTask(context, input);
  } catch (error) {
    // completeTask takes no idempotencyKey, and rejects a task that an earlier tap has completed.
    if ((await getTask(context, input)).status !== 'done') throw error;
  }
  return { text: 'Task completed', results: [target] };
}
