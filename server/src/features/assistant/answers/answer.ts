import type { AssistantAnswer, AssistantCard, AssistantItem, RecordLabel } from '@paraph/api-schema';

import type { AgentContext } from '#features/agents/agent-context';

import type { ModelSession } from './model-session';
import { type AssistantRequest, LAST_RESULT_POSITION } from '../language/request';

export const MAX_LISTED_RESULTS = 10;
export const MAX_CHOICES = 6;
/** Queries stop at this many rows, so a count is exact only below it. */
export const QUERY_LIMIT = 100;

export interface RecordReference {
  type: AssistantItem['type'] | RecordLabel['type'];
  id: string;
}

export type StoredCard =
  | AssistantCard<'create_task' | 'request_leave'>
  | { type: 'send_reply'; target: RecordReference; parentId: string | null; text: string }
  | { type: 'complete_task'; target: RecordReference };

export type MissingField =
  'assigneeName' | 'conversationName' | 'personName' | 'recipientName' | 'searchText' | 'text' | 'title';

export interface Answer {
  /** May quote only the records of `results`, `sourceMessageIds` and `card`, because it is withheld with those. */
  text: string;
  results?: RecordReference[];
  /** The chat messages from which a model wrote `text` or the draft. */
  sourceMessageIds?: string[];
  card?: StoredCard;
  /** Makes the answer a question: the member's next message can fill this field of the request. */
  missingField?: MissingField;
  choices?: RecordReference[];
  missingConnection?: AssistantAnswer['missingConnection'];
}

export interface StoredAnswer extends Answer, SelectedRequest {
  isExecuted?: boolean;
}

/** A request, with the record that the member chose when the assistant asked about it. */
export interface SelectedRequest {
  request: AssistantRequest;
  choice?: RecordReference;
}

export interface AnswerContext extends AgentContext, Pick<SelectedRequest, 'choice'> {
  /** All that the member typed. */
  messageText: string;
  timeZone: string;
  /** The calendar date in `timeZone`. */
  today: string;
  /** The latest list, to which "the second one" refers. */
  previousResults: RecordReference[];
  modelSession: ModelSession;
}

export function createReferences(
  type: RecordReference['type'],
  records: { id: string }[],
  limit = MAX_LISTED_RESULTS,
): RecordReference[] {
  return records.slice(0, limit).map(({ id }) => ({ type, id }));
}

export function getResultAt(results: RecordReference[], position: number): RecordReference | undefined {
  return position === LAST_RESULT_POSITION ? results.at(-1) : results[position - 1];
}
