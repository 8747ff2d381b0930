import type { DocumentKind } from '@paraph/api-schema';

import { MAX_LISTED_RESULTS, QUERY_LIMIT } from './answer';
import { capitalizeText } from '../language/text/tokens';

type OptionalText = string | false | null | undefined;

const NUMBER_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const LIST_FORMAT = new Intl.ListFormat('en-GB');

const DOCUMENT_NOUNS: Record<DocumentKind, string> = {
  contract: 'contract',
  letter: 'letter',
  request: 'request',
  invoice: 'invoice',
  leave: 'leave request',
  other: 'document',
};

export function getDocumentNoun(kind: DocumentKind | null): string {
  return DOCUMENT_NOUNS[kind ?? 'other'];
}

/** "no tasks", "one task", "12 tasks" or "at least 100 tasks". */
export function spellCount(count: number, noun: string): string {
  const countText = count === QUERY_LIMIT ? `at least ${count}` : (NUMBER_WORDS[count] ?? count);
  return `${countText} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present with spaces. */
export function joinText(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' ');
}

/** "a, b and c" */
export function formatList(parts: OptionalText[]): string {
  return LIST_FORMAT.format(parts.flatMap((part) => part || []));
}

/** Joins the parts, capitalizes the result and ends it with a full stop. */
export function buildSentence(...parts: OptionalText[]): string {
  return `${capitalizeText(joinText(...parts))}.`;
}

/** A sentence for a list that shows only some of `count` records. */
export function describeTruncation(count: number): OptionalText {
  return count > MAX_LISTED_RESULTS && `Here are the first ${MAX_LISTED_RESULTS}.`;
}
