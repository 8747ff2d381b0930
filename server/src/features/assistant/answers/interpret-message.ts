import { calendarDateSchema } from '@paraph/api-schema';
import { z } from 'zod';

import { getDateLocale } from '#features/agents/dates/date-locale';
import { getWorkspaceCountry } from '#features/processes/working-days';

import { type AnswerContext, getResultAt, type SelectedRequest, type StoredAnswer } from './answer';
import { formatDate } from './dates';
import { parseRequests } from '../language/parse-requests';
import { type AssistantRequest, assistantRequestSchema, MAX_REQUESTS_PER_MESSAGE } from '../language/request';

export interface Dialogue {
  text: string;
  /** The latest answers, oldest first. */
  history: StoredAnswer[];
  /** The answer that `text` may reply to. */
  question: StoredAnswer | undefined;
}

type InterpretationContext = Omit<AnswerContext, 'previousResults'>;

const INSTRUCTIONS = `Convert "message", which an employee typed to a workplace assistant, into typed requests, in order.
Resolve dates against "today". Set each field that the message does not state to null or false, and invent no name.
When the message only changes a filter of "previousRequest", as in "and tomorrow?", return that request with the change.
When the message answers "openQuestion", return its request with "missingField" filled in.`;

const modelOutputSchema = z.object({
  requests: z.array(assistantRequestSchema.refine(hasSupportedDates)).min(1).max(MAX_REQUESTS_PER_MESSAGE),
});

/** A message that starts like this changes the subject, whatever the assistant has asked. */
const NEW_SUBJECT_PATTERN =
  /^(what|which|who|how|show|list|find|summari[sz]e|catch me up|create a task|draft a|request leave|help$|never ?mind|cancel$)/i;

export async function interpretMessage(context: InterpretationContext, dialogue: Dialogue): Promise<SelectedRequest[]> {
  const { text, history, question } = dialogue;
  const previousRequest = history.map(({ request }) => request).findLast(canHaveFollowUp) ?? null;
  const modelOutput = await context.modelSession.generateObject({
    instructions: INSTRUCTIONS,
    input: {
      message: text,
      today: formatDate(context.today, 'cccc, yyyy-MM-dd'),
      previousRequest,
      openQuestion: question && { request: question.request, missingField: question.missingField },
    },
    outputSchema: modelOutputSchema,
  });
  const locale = getDateLocale(await getWorkspaceCountry(context.database, context.member.workspaceId));
  const parseContext = {
    now: context.clock.getCurrentTime(),
    timeZone: context.timeZone,
    locale,
    previousRequest,
  };
  const requests = modelOutput?.requests ?? parseRequests(text, parseContext);

  const isNewSubject = modelOutput ? requests[0]?.intent !== question?.request.intent : NEW_SUBJECT_PATTERN.test(text);
  const reply = question && (findChoice(question, requests) ?? (!isNewSubject && fillField(question, requests, text)));
  return reply ? [reply] : requests.map((request) => ({ request }));
}

/** Reads "the second one" as one of the question's choices. */
function findChoice(question: StoredAnswer, [request]: AssistantRequest[]): SelectedRequest | undefined {
  if (!question.choices || !request || !('resultPosition' in request) || !request.resultPosition) return undefined;
  if (request.intent !== 'open_result' && request.intent !== question.request.intent) return undefined;
  return { request: question.request, choice: getResultAt(question.choices, request.resultPosition) };
}

/** Reads `text` as the value of the field that the question asks for, unless it is a request of its own. */
function fillField(question: StoredAnswer, requests: AssistantRequest[], text: string): SelectedRequest | undefined {
  const { request, missingField } = question;
  if (!missingField) return undefined;
  const isUnrecognized = requests.every((parsed) => parsed.intent === 'unsupported' && parsed.topic === 'other');

  if (request.intent === 'request_leave') {
    const isAboutLeave = isUnrecognized || requests.every(({ intent }) => intent === request.intent);
    return isAboutLeave ? { request: { ...request, text: `${request.text}\n${text}` } } : undefined;
  }
  const filledRequest = { ...request, [missingField]: text };
  // A title or a message such as "Send the contract to Mira" reads like a request.
  if (missingField === 'title' || missingField === 'text') return { request: filledRequest, choice: question.choice };
  return isUnrecognized ? { request: filledRequest } : undefined;
}

function canHaveFollowUp({ intent }: AssistantRequest): boolean {
  return intent !== 'unsupported' && intent !== 'open_result';
}

function hasSupportedDates(request: AssistantRequest): boolean {
  const rangeDates = 'dateRange' in request && request.dateRange ? Object.values(request.dateRange) : [];
  const dates = request.intent === 'create_task' && request.dueDate ? [request.dueDate] : rangeDates;
  return dates.every((date) => calendarDateSchema.safeParse(date).success);
}
