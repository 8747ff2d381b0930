import type { ModelStatus } from '@paraph/api-schema';

import type { AgentContext } from '#features/agents/agent-context';
import { getCalendarDate } from '#infrastructure/clock';

import type { Answer, AnswerContext, RecordReference, SelectedRequest, StoredAnswer } from './answer';
import { answerCompleteTask } from './intents/complete-task';
import { answerCreateTask } from './intents/create-task';
import { answerDraftReply } from './intents/draft-reply';
import { answerFindDocument } from './intents/find-document';
import { answerRequestStatus } from './intents/get-request-status';
import { answerListApprovals } from './intents/list-approvals';
import { answerListEvents } from './intents/list-events';
import { answerListMail } from './intents/list-mail';
import { answerListTasks } from './intents/list-tasks';
import { answerOpenResult } from './intents/open-result';
import { answerRequestLeave } from './intents/request-leave';
import { answerSummarizeChat } from './intents/summarize-chat';
import { answerSummarizeDay } from './intents/summarize-day';
import { answerUnsupported } from './intents/unsupported';
import { type Dialogue, interpretMessage } from './interpret-message';
import { createModelSession } from './model-session';
import type { Intent, RequestOf } from '../language/request';

export interface IncomingMessage extends Dialogue {
  timeZone: string;
  /** Set when the member tapped a choice. `text` is then its name, and is not parsed. */
  selectedRequest: SelectedRequest | undefined;
}

export interface AnsweredMessage {
  answers: StoredAnswer[];
  modelStatus: ModelStatus;
}

type IntentHandler<TIntent extends Intent> = (
  context: AnswerContext,
  request: RequestOf<TIntent>,
) => Answer | Promise<Answer>;

const HANDLERS_BY_INTENT: { [TIntent in Intent]: IntentHandler<TIntent> } = {
  list_approvals: answerListApprovals,
  summarize_day: answerSummarizeDay,
  find_document: answerFindDocument,
  summarize_chat: answerSummarizeChat,
  list_events: answerListEvents,
  list_tasks: answerListTasks,
  create_task: answerCreateTask,
  complete_task: answerCompleteTask,
  request_leave: answerRequestLeave,
  get_request_status: answerRequestStatus,
  list_mail: answerListMail,
  draft_reply: answerDraftReply,
  open_result: answerOpenResult,
  unsupported: answerUnsupported,
};

export async function answerMessage(agentContext: AgentContext, message: IncomingMessage): Promise<AnsweredMessage> {
  const { timeZone, history, selectedRequest } = message;
  const modelSession = createModelSession(agentContext);
  const today = getCalendarDate(agentContext.clock.getCurrentTime(), timeZone);
  const context = { ...agentContext, messageText: message.text, timeZone, today, modelSession };
  const selectedRequests = selectedRequest ? [selectedRequest] : await interpretMessage(context, message);

  // In order, because a request can refer to the results of the one before it.
  const answers: StoredAnswer[] = [];
  for (const { request, choice } of selectedRequests) {
    const previousResults = findLatestList([...history, ...answers]);
    const answer = await runHandler({ ...context, choice, previousResults }, request.intent, request);
    answers.push({ ...answer, request, choice });
  }
  return { answers, modelStatus: modelSession.getStatus() };
}

function runHandler<TIntent extends Intent>(
  context: AnswerContext,
  intent: TIntent,
  request: RequestOf<TIntent>,
): Answer | Promise<Answer> {
  return HANDLERS_BY_INTENT[intent](context, request);
}

/** Opening an item or running a card leaves the list in place, so "the third one" can follow "the second one". */
function findLatestList(answers: StoredAnswer[]): RecordReference[] {
  const lists = answers.filter(({ request, isExecuted }) => request.intent !== 'open_result' && !isExecuted);
  return lists.findLast(({ results }) => results)?.results ?? [];
}
