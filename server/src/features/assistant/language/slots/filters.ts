import type { DocumentKind, DocumentState } from '@paraph/api-schema';

import type { DateReference } from '#features/agents/dates/resolve-day';

import { extractDateRange } from './date-range';
import { extractAuthorName, extractDescriptionAfter, extractNameAfter } from './person-name';
import { DOCUMENT_KIND_PHRASES, DOCUMENT_STATE_PHRASES, RETURNED } from '../fragments/documents';
import { STOP_WORD } from '../fragments/stop-words';
import { INTENT_DEFINITIONS } from '../intents';
import { type DateRange, hasField, type Intent } from '../request';
import { buildAlternation, compilePattern } from '../text/pattern';
import { type Extraction, formatSlotText, hasMatch, matchTokens, removeAllMatches, type Token } from '../text/tokens';

interface Filters {
  dateRange: DateRange | null;
  documentState: DocumentState | null;
  personName: string | null;
  documentKind: DocumentKind | null;
  searchText: string | null;
  isUnreadOnly: boolean;
  isOverdueOnly: boolean;
  isNextOnly: boolean;
}

const FORWARD_LOOKING_INTENTS: Intent[] = ['list_events', 'list_tasks', 'summarize_day'];
/** These intents list everything by default, so only the words after a SUBJECT_MARKER narrow them. */
const SUBJECT_ONLY_INTENTS: Intent[] = ['list_events', 'list_mail'];
const SUBJECT_MARKER = compilePattern(
  '(?<!^|(me|what|how) )about|regarding|concerning|mentioning|subject|called|named|titled|^(when|what time|where) is',
);
const PAST_TENSE = compilePattern('since|from the weekend|happened|missed|(did|was|were) (?!i (add|put|set))[^ ]+');
const SENDER_PREPOSITION = compilePattern('from|(owned |created |submitted )?by');
const ATTENDEE_PREPOSITION = compilePattern('with|(?<=i )(meet|meeting|seeing)');
const ASSIGNEE_PREPOSITION = compilePattern(
  '(?<=i )(give|gave|given|assign|assigned)( to)?|assigned to|^(what|which) tasks does',
);
const NAME_PREPOSITIONS_BY_INTENT: Partial<Record<Intent, RegExp>> = {
  list_events: ATTENDEE_PREPOSITION,
  list_tasks: ASSIGNEE_PREPOSITION,
};
const RETURNED_TO_USER = compilePattern(`${RETURNED} to me`);
const UNREAD = compilePattern('unread|unopened|unseen|new|not (yet )?(read|opened|seen)');
const OVERDUE = compilePattern('overdue|late|past due|behind');
const NEXT = compilePattern('next(?! (meetings|appointments|events|calls))');

const STOP_WORDS_BY_INTENT = new Map(
  INTENT_DEFINITIONS.map(({ intent, stopWords = [] }) => [
    intent,
    compilePattern(buildAlternation(...stopWords, STOP_WORD)),
  ]),
);

function createPhraseExtractor<TValue>(phrases: [TValue, string][]): (tokens: Token[]) => Extraction<TValue> {
  const matchers = phrases.map(([value, source]) => ({ value, pattern: compilePattern(source) }));
  return (tokens) => {
    for (const { value, pattern } of matchers) {
      const match = matchTokens(tokens, pattern);
      if (match) return { value, remainder: match.remainder };
    }
    return { value: null, remainder: tokens };
  };
}

const extractDocumentKind = createPhraseExtractor(DOCUMENT_KIND_PHRASES);
const extractDocumentState = createPhraseExtractor(DOCUMENT_STATE_PHRASES);

function extractPersonName(tokens: Token[], intent: Intent): Extraction<string> {
  const preposition = NAME_PREPOSITIONS_BY_INTENT[intent] ?? SENDER_PREPOSITION;
  const person = extractNameAfter(tokens, preposition);
  if (person.value) return person;

  // For the other intents, a description stays in `searchText`.
  const stopWords = SUBJECT_ONLY_INTENTS.includes(intent) ? STOP_WORDS_BY_INTENT.get(intent) : undefined;
  const description = stopWords && extractDescriptionAfter(tokens, preposition, stopWords);
  if (description?.value) return description;
  return intent === 'list_events' ? person : extractAuthorName(tokens);
}

function findMarkedSubject(tokens: Token[]): Token[] {
  return matchTokens(tokens, SUBJECT_MARKER)?.after ?? [];
}

function parseSearchText(tokens: Token[], intent: Intent): string | null {
  const subject = SUBJECT_ONLY_INTENTS.includes(intent) ? findMarkedSubject(tokens) : tokens;
  const stopWords = STOP_WORDS_BY_INTENT.get(intent);
  const searchText = formatSlotText(stopWords ? removeAllMatches(subject, stopWords) : subject);
  return searchText && searchText.replace(/["“”?!]|,(?= )/g, '');
}

/** Words of a filter for which `intent` has no field stay in `searchText`, as "invoice" does in a search of mail. */
export function parseFilters(tokens: Token[], intent: Intent, reference: DateReference): Filters {
  const direction = FORWARD_LOOKING_INTENTS.includes(intent) && !hasMatch(tokens, PAST_TENSE) ? 'future' : 'past';
  const impliedPersonName = intent === 'find_document' && hasMatch(tokens, RETURNED_TO_USER) ? 'me' : null;
  let remainder = tokens;

  function extractField<TValue>(field: keyof Filters, extract: (tokens: Token[]) => Extraction<TValue>): TValue | null {
    if (!hasField(intent, field)) return null;
    const extraction = extract(remainder);
    remainder = extraction.remainder;
    return extraction.value;
  }

  return {
    dateRange: extractField('dateRange', (rest) => extractDateRange(rest, { ...reference, direction })),
    documentState: extractField('documentState', extractDocumentState),
    personName: extractField('personName', (rest) => extractPersonName(rest, intent)) ?? impliedPersonName,
    documentKind: extractField('documentKind', extractDocumentKind),
    searchText: parseSearchText(remainder, intent),
    isUnreadOnly: hasMatch(remainder, UNREAD),
    isOverdueOnly: hasMatch(remainder, OVERDUE),
    isNextOnly: hasMatch(remainder, NEXT),
  };
}
