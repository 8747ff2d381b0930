import type { DocumentSummary } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { listSignatureTasks } from '#features/signing/list-signature-tasks';

import type { RequestOf } from '../../language/request';
import { type Answer, type AnswerContext, createReferences, QUERY_LIMIT } from '../answer';
import { resolveColleague } from '../names';
import { type DocumentSearch, searchDocuments } from '../queries/documents';
import { buildSentence, getDocumentNoun, joinText, spellCount } from '../wording';

interface WaitingDocuments {
  /** Longest wait first. */
  toApprove: DocumentSummary[];
  toSign: DocumentSummary[];
}

export async function answerListApprovals(
  context: AnswerContext,
  { personName, documentKind }: RequestOf<'list_approvals'>,
): Promise<Answer> {
  const { record: author, question } = await resolveColleague(context, personName, 'personName');
  if (question) return question;

  const search = { kind: documentKind, authorId: author?.id, searchText: author ? null : personName };
  const { toApprove, toSign } = await listWaitingDocuments(context, search);
  const describeWait = (count: number, action: string): string =>
    buildSentence(
      spellCount(count, getDocumentNoun(documentKind)),
      personName && `from ${personName}`,
      `${count === 1 ? 'waits' : 'wait'} for your ${action}`,
    );
  return {
    text: joinText(
      describeWait(toApprove.length, 'approval'),
      toSign.length > 0 && describeWait(toSign.length, 'signature'),
      toApprove.length > 1 && 'This one has waited longest.',
    ),
    results: createReferences('document', [...toApprove, ...toSign]),
  };
}

export async function listWaitingDocuments(context: AnswerContext, search: DocumentSearch): Promise<WaitingDocuments> {
  const { items: signatureTasks } = await listSignatureTasks(context, { status: 'requested', limit: QUERY_LIMIT });
  const condition = sql`documents.id = ANY(${signatureTasks.map(({ documentId }) => documentId)}::uuid[] || ARRAY(
    SELECT document_id FROM approval_steps WHERE approver_id = ${context.member.id} AND status = 'pending'))`;
  const documents = await searchDocuments(context, { ...search, condition, order: sql`pending_step.pending_since` });
  return {
    toApprove: documents.filter(({ pendingStep }) => pendingStep),
    toSign: documents.filter(({ pendingStep }) => !pendingStep),
  };
}
