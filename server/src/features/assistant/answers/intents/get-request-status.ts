import type { DocumentState, DocumentSummary, Task } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { queryTasks } from '#features/tasks/task-queries';
import { requireMember } from '#features/workspaces/member-queries';
import { getCalendarDate } from '#infrastructure/clock';

import type { RequestOf } from '../../language/request';
import { type Answer, type AnswerContext, createReferences, MAX_LISTED_RESULTS } from '../answer';
import { describeDay } from '../dates';
import { searchDocuments } from '../queries/documents';
import { matchTerms } from '../search-terms';
import { buildSentence, getDocumentNoun, joinText, spellCount } from '../wording';

const STATE_PREDICATES: Record<DocumentState, string> = {
  draft: 'is a draft and isn’t in approval',
  registered: 'is registered and isn’t in approval yet',
  in_approval: 'is in approval',
  returned: 'was returned for changes',
  approved: 'is approved',
  signing: 'is approved and out for signature',
  signed: 'is approved and signed',
  sent: 'is signed and was sent to the counterparty',
  archived: 'is archived',
};

export async function answerRequestStatus(
  context: AnswerContext,
  { searchText, documentKind: kind }: RequestOf<'get_request_status'>,
): Promise<Answer> {
  // People call anything that they have submitted a request.
  const search = { searchText, kind: kind === 'request' ? null : kind };
  const ownSubmissionCondition = sql`documents.owner_id = ${context.member.id} AND documents.cycle_number > 0`;
  const ownDocuments = await searchDocuments(context, { ...search, condition: ownSubmissionCondition });
  const supportTasks = search.kind ? [] : await listSupportTasks(context, searchText);
  const isAboutOthers = searchText && ownDocuments.length + supportTasks.length === 0;
  const documents = isAboutOthers ? await searchDocuments(context, search) : ownDocuments;

  const count = documents.length + supportTasks.length;
  const summary = searchText
    ? `I found ${spellCount(count, getDocumentNoun(kind ?? 'request'))} matching “${searchText}”.`
    : `You’ve submitted ${spellCount(count, getDocumentNoun(kind ?? 'request'))}.`;
  const [document] = documents;
  const [task] = supportTasks;
  const status = document ? await describeDocument(context, document) : task && (await describeTask(context, task));
  return {
    text: joinText(count !== 1 && summary, status),
    results: [...createReferences('document', documents), ...createReferences('task', supportTasks)],
  };
}

/** The assignment of a support request is the only task that has a priority. */
function listSupportTasks({ database, member }: AnswerContext, searchText: string | null): Promise<Task[]> {
  const clauses = sql`
    WHERE creator_id = ${member.id} AND priority IS NOT NULL AND ${matchTerms(sql`search_vector`, searchText)}
    ORDER BY status_changed_at DESC
    LIMIT ${MAX_LISTED_RESULTS}`;
  return queryTasks(database, member.id, clauses);
}

async function describeDocument(context: AnswerContext, document: DocumentSummary): Promise<string> {
  const { id, title, state, pendingStep } = document;
  if (state === 'archived' && (await isRejected(context, id))) return `“${title}” was rejected.`;
  if (!pendingStep) return `“${title}” ${STATE_PREDICATES[state]}.`;

  const arrivalDate = getCalendarDate(new Date(pendingStep.pendingSince), context.timeZone);
  return buildSentence(
    `“${title}” isn’t approved yet. It went to ${await getMemberName(context, pendingStep.approverId)}`,
    describeDay(arrivalDate, context.today),
    pendingStep.stepCount > 1 && `for step ${pendingStep.order} of ${pendingStep.stepCount}`,
  );
}

async function describeTask(context: AnswerContext, { title, status, assigneeId }: Task): Promise<string> {
  if (status === 'open') return `“${title}” is with ${await getMemberName(context, assigneeId)}.`;
  return `“${title}” ${status === 'done' ? 'is done' : 'was cancelled'}.`;
}

async function isRejected({ database }: AnswerContext, documentId: string): Promise<boolean> {
  const stepIds = await database.queryColumn(sql`
    SELECT approval_steps.id FROM approval_steps JOIN documents USING (cycle_number)
    WHERE document_id = ${documentId} AND documents.id = document_id AND status = 'rejected'`);
  return stepIds.length > 0;
}

async function getMemberName({ database, member }: AnswerContext, memberId: string): Promise<string> {
  return memberId === member.id ? 'you' : (await requireMember(database, member.workspaceId, memberId)).displayName;
}
