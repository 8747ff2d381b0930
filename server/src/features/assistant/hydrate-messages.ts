import type { AssistantAnswer, AssistantCard, AssistantMessage } from '@paraph/api-schema';

import { listOverlappingLeave } from '#features/processes/leave/leave-queries';
import type { MemberContext } from '#infrastructure/context';

import type { StoredAnswer, StoredCard } from './answers/answer';
import type { StoredMessage } from './stored-messages';
import { loadVisibleRecords, type VisibleRecords } from './visible-records';

const RESTRICTED_TEXT = 'This answer was about something that was deleted or that you can no longer see.';

/** Replaces the references in each answer with the records, as the member sees them now. */
export async function hydrateMessages(
  context: MemberContext,
  storedMessages: StoredMessage[],
  timeZone: string,
): Promise<AssistantMessage[]> {
  const messages = await Promise.all(storedMessages.map((message) => markRequestedLeave(context, message)));
  const answers = messages.flatMap((message) => message.answers);
  const records = await loadVisibleRecords(context, answers, timeZone);
  return messages.map(({ sequenceNumber, ...message }) => ({
    ...message,
    answers: message.answers.map((answer) => hydrateAnswer(answer, records)),
  }));
}

/** The text and the card of an answer can quote its records, so both are withheld when any of those is missing. */
function hydrateAnswer(answer: StoredAnswer, records: VisibleRecords): AssistantAnswer {
  const { results = [], choices = [], sourceMessageIds = [], missingConnection = null } = answer;
  const items = results.flatMap(({ id }) => records.items.get(id) ?? []);
  const card = answer.card ? hydrateCard(answer.card, records) : null;
  const visibleParts = { items, choices: choices.flatMap(({ id }) => records.labels.get(id) ?? []), missingConnection };

  const hasAllSources = sourceMessageIds.every((id) => records.sourceMessageIds.has(id));
  if (items.length < results.length || card === undefined || !hasAllSources) {
    return { ...visibleParts, status: 'restricted', text: RESTRICTED_TEXT, card: null };
  }
  return { ...visibleParts, status: answer.isExecuted ? 'executed' : 'answered', text: answer.text, card };
}

/** Returns undefined when the member does not see the card's target. */
function hydrateCard(card: StoredCard, { labels }: VisibleRecords): AssistantCard | undefined {
  if (!('target' in card)) return card;
  const label = labels.get(card.target.id);
  if (!label) return undefined;
  if (card.type === 'complete_task') return { type: card.type, task: label };
  return { type: card.type, recipient: label, parentId: card.parentId, text: card.text };
}

/** A leave card is submitted through the leave form. It counts as executed once a later request shares a day with it. */
async function markRequestedLeave(context: MemberContext, message: StoredMessage): Promise<StoredMessage> {
  const answers = message.answers.map(async (answer): Promise<StoredAnswer> => {
    if (answer.card?.type !== 'request_leave') return answer;
    const overlappingLeave = await listOverlappingLeave(context, answer.card.proposal);
    const id = overlappingLeave.find(({ createdAt }) => createdAt > message.createdAt)?.documentId;
    if (!id) return answer;
    return { request: answer.request, isExecuted: true, text: 'Leave requested', results: [{ type: 'document', id }] };
  });
  return { ...message, answers: await Promise.all(answers) };
}
