import {
  ApiError,
  type AssistantMessage,
  type ChoiceSelection,
  type Input,
  MAX_ASSISTANT_MESSAGES_PER_MINUTE,
} from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { createAgentContext } from '#features/agents/agent-context';
import { getOffsetTime, MINUTE_MS } from '#infrastructure/clock';
import type { MemberContext } from '#infrastructure/context';
import type { RateLimit } from '#infrastructure/rate-limiter';
import { serializeErrorWithoutMessage } from '#infrastructure/serialize-error';

import type { SelectedRequest } from './answers/answer';
import { type AnsweredMessage, answerMessage, type IncomingMessage } from './answers/answer-message';
import { hydrateMessages } from './hydrate-messages';
import {
  createMissingAnswerError,
  queryStoredMessages,
  requireStoredAnswer,
  serializeAnswers,
  writeStoredMessages,
} from './stored-messages';

type AskInput = Input<'askAssistant'>;

const MESSAGE_LIMIT: RateLimit = {
  name: 'assistant',
  maxAttempts: MAX_ASSISTANT_MESSAGES_PER_MINUTE,
  windowMinutes: 1,
};
/** A follow-up can refer to the answers of this many earlier messages. */
const HISTORY_MESSAGE_COUNT = 10;
/** After this time, a message is no longer read as the reply to the assistant's last question. */
const QUESTION_TIMEOUT_MS = 30 * MINUTE_MS;

export async function askAssistant(context: MemberContext, input: AskInput): Promise<AssistantMessage> {
  const { clock, member, rateLimiter } = context;
  const storedMessage = await findMessage(context, input);
  if (storedMessage) return storedMessage;

  await rateLimiter.consumeAttempt(MESSAGE_LIMIT, member.id);
  const { answers, modelStatus } = await runAnswerLogic(context, await buildIncomingMessage(context, input));
  await writeStoredMessages(
    context,
    sql`
      INSERT INTO assistant_messages (workspace_id, member_id, idempotency_key, text, answers, model_status, created_at)
      VALUES (${member.workspaceId}, ${member.id}, ${input.idempotencyKey}, ${input.text}, ${serializeAnswers(answers)},
        ${modelStatus}, ${clock.getCurrentTime()})
      ON CONFLICT (member_id, idempotency_key) DO NOTHING`,
  );

  const message = await findMessage(context, input);
  if (!message) throw createMissingAnswerError();
  return message;
}

async function findMessage(context: MemberContext, input: AskInput): Promise<AssistantMessage | undefined> {
  const messages = await queryStoredMessages(context, sql`idempotency_key = ${input.idempotencyKey}`, 1);
  const [message] = await hydrateMessages(context, messages, input.timeZone);
  return message;
}

async function buildIncomingMessage(
  context: MemberContext,
  { text, timeZone, selection }: AskInput,
): Promise<IncomingMessage> {
  const messages = await queryStoredMessages(context, sql`true`, HISTORY_MESSAGE_COUNT);
  const [lastMessage] = messages;
  const isRecent = lastMessage && new Date(lastMessage.createdAt) > getOffsetTime(context.clock, -QUESTION_TIMEOUT_MS);
  return {
    text,
    timeZone,
    history: messages.toReversed().flatMap((message) => message.answers),
    question: isRecent ? lastMessage.answers.findLast((answer) => answer.missingField) : undefined,
    selectedRequest: selection && (await requireSelectedRequest(context, selection)),
  };
}

async function requireSelectedRequest(context: MemberContext, selection: ChoiceSelection): Promise<SelectedRequest> {
  const { request, choices } = await requireStoredAnswer(context, selection);
  const choice = choices?.find(({ id }) => id === selection.choiceId);
  if (!choice) throw createMissingAnswerError();
  return { request, choice };
}

/** The general error handler would log the error's message, which can quote the member's text. */
async function runAnswerLogic(context: MemberContext, message: IncomingMessage): Promise<AnsweredMessage> {
  try {
    return await answerMessage(createAgentContext(context, context.member), message);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    context.logger.error({ error: serializeErrorWithoutMessage(error) }, 'assistant request failed');
    throw new ApiError('internal_error', 'The assistant couldn’t answer this. Try again in a moment.');
  }
}
