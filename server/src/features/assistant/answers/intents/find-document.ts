import type { DocumentState, DocumentSummary } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { RequestOf } from '../../language/request';
import { type Answer, type AnswerContext, createReferences } from '../answer';
import { describeDateRange } from '../dates';
import { resolveColleague } from '../names';
import { type DocumentSearch, searchDocuments } from '../queries/documents';
import { searchSharedFiles } from '../queries/messages';
import { matchAnyTerm, sortByTitleMatch } from '../search-terms';
import { buildSentence, describeTruncation, getDocumentNoun, joinText, spellCount } from '../wording';

/** Each goes before or after the noun. */
const STATE_MODIFIERS: Record<DocumentState, { prefix?: string; suffix?: string }> = {
  draft: { prefix: 'draft' },
  registered: { prefix: 'registered' },
  in_approval: { suffix: 'in approval' },
  returned: { prefix: 'returned' },
  approved: { prefix: 'approved' },
  signing: { suffix: 'out for signature' },
  signed: { prefix: 'signed' },
  sent: { prefix: 'sent' },
  archived: { prefix: 'archived' },
};

export async function answerFindDocument(context: AnswerContext, request: RequestOf<'find_document'>): Promise<Answer> {
  const { searchText, personName, documentKind: kind, documentState: state, dateRange } = request;
  if (!searchText && !personName && !kind && !state && !dateRange) return askForSubject(context);

  const { record: author, question } = await resolveColleague(context, personName, 'personName');
  if (question) return question;

  // A name that no colleague has is a company or an outside contact, which the text of a document names.
  const fullText = joinText(searchText, !author && personName);
  const search = { kind, state, dateRange, authorId: author?.id, searchText: fullText };
  const documents = await searchDocuments(context, search);
  const authorName = author?.id === context.member.id ? 'you' : personName;
  const summary = describeMatches(documents.length, { ...request, personName: authorName }, context.today);
  if (documents.length > 0) {
    const text = joinText(summary, describeTruncation(documents.length));
    return { text, results: createReferences('document', documents) };
  }

  const alternative = await findAlternatives(context, search);
  return { ...alternative, text: joinText(summary, alternative.text) };
}

async function askForSubject(context: AnswerContext): Promise<Answer> {
  const documents = await searchDocuments(context, {});
  if (documents.length === 0) return { text: 'You have no documents yet.', results: [] };
  return {
    text: 'Which document? Give me a few words from its title or text. This one changed last.',
    missingField: 'searchText',
    results: createReferences('document', documents),
  };
}

/** Drops the filters that people misremember most, then looks among the files in chats, and last for any one word. */
async function findAlternatives(
  context: AnswerContext,
  { searchText, authorId, kind }: DocumentSearch,
): Promise<Answer> {
  if (!searchText) return listClosest(authorId || kind ? await searchDocuments(context, { authorId, kind }) : []);

  const textMatches = await searchDocuments(context, { searchText });
  if (textMatches.length > 0) return listClosest(textMatches);

  const messages = await searchSharedFiles(context, searchText);
  if (messages.length > 0) {
    return { text: 'A file of that name was shared in a chat.', results: createReferences('message', messages) };
  }
  const wordMatches = await searchDocuments(context, { condition: matchAnyTerm(sql`entry.title_vector`, searchText) });
  return listClosest(sortByTitleMatch(wordMatches, searchText));
}

function listClosest(documents: DocumentSummary[]): Answer {
  const text = ['Try fewer or different words.', 'This one comes closest.'][documents.length] ?? 'These come closest.';
  return { text, results: createReferences('document', documents) };
}

function describeMatches(count: number, request: RequestOf<'find_document'>, today: string): string {
  const { searchText, personName, documentKind, documentState, dateRange } = request;
  const { prefix, suffix } = documentState ? STATE_MODIFIERS[documentState] : {};
  return buildSentence(
    `I found ${spellCount(count, joinText(prefix, getDocumentNoun(documentKind)))}`,
    suffix,
    searchText && `matching “${searchText}”`,
    personName && `from ${personName}`,
    dateRange && `${documentState ? 'changed' : 'added'} ${describeDateRange(dateRange, today)}`,
  );
}
