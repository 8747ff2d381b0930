import sql from 'sql-template-tag';

import { listWaitingDocuments } from './list-approvals';
import type { RequestOf } from '../../language/request';
import { type Answer, type AnswerContext, createReferences } from '../answer';
import { searchDocuments } from '../queries/documents';
import { matchTerms, sortByTitleMatch } from '../search-terms';
import { spellCount } from '../wording';

const CAPABILITIES = [
  'Sum up your day or a chat',
  'List approvals and tasks',
  'Check your calendar and mail',
  'Find or track a document',
  'Draft a chat or mail reply',
  'Prepare a task or leave',
]
  .map((capability) => `\n•  ${capability}`)
  .join('');

const TEXTS_BY_TOPIC = {
  greeting: `Hello! Here’s what I can do:${CAPABILITIES}`,
  thanks: 'No problem.',
  help: `I prepare, and you decide. Here’s what I can do:${CAPABILITIES}`,
  invalid_date: 'That date isn’t in the calendar. Ask me again with the day that you mean.',
  other: `I can’t help with that. Here’s what I can do:${CAPABILITIES}`,
};

export async function answerUnsupported(context: AnswerContext, { topic }: RequestOf<'unsupported'>): Promise<Answer> {
  if (topic === 'decision') return answerDecisionRequest(context);

  // A bare title or registration number has no intent.
  const titleCondition = matchTerms(sql`entry.title_vector`, context.messageText);
  const search = { searchText: context.messageText, condition: titleCondition };
  const documents = topic === 'other' ? await searchDocuments(context, search) : [];
  if (documents.length === 0) return { text: TEXTS_BY_TOPIC[topic] };
  return {
    text: `I found ${spellCount(documents.length, 'document')} of that name.`,
    results: createReferences('document', documents),
  };
}

async function answerDecisionRequest(context: AnswerContext): Promise<Answer> {
  const { toApprove, toSign } = await listWaitingDocuments(context, {});
  const results = createReferences('document', sortByTitleMatch([...toApprove, ...toSign], context.messageText));
  const nextStep = results.length > 0 ? 'Open a document to decide it yourself.' : 'Nothing waits for your decision.';
  return { text: `I never approve, reject or sign anything. ${nextStep}`, results };
}
