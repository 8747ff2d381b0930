import sql, { type Sql } from 'sql-template-tag';

import { extractLexemes } from './tokenizer';

/** Each term costs one index scan. */
const MAX_TERMS = 16;
/** A shorter term is a prefix in so many rows that reading its GIN entries costs more than it excludes. */
const MIN_SELECTIVE_TERM_LENGTH = 4;

export interface SearchQuery {
  /** A row matches when each term is the prefix of one of its lexemes. */
  terms: string[];
  /** Use as `search_vector @@ ${tsquery}`. */
  tsquery: Sql;
}

/** Returns undefined when `text` has no letter or digit. Punctuation separates terms and is never query syntax. */
export function parseSearchQuery(text: string): SearchQuery | undefined {
  const terms = extractLexemes(text).slice(0, MAX_TERMS);
  if (terms.length === 0) return undefined;
  return { terms, tsquery: buildTsquery(terms) };
}

export function isSelectiveTerm(term: string): boolean {
  return term.length >= MIN_SELECTIVE_TERM_LENGTH;
}

/** Equals `column @@ tsquery`, for a column with a GIN index. IS TRUE keeps the short terms out of the index scan. */
export function matchIndexedVector(column: Sql, { terms, tsquery }: SearchQuery): Sql {
  const longTerms = terms.filter(isSelectiveTerm);
  const shortTerms = terms.filter((term) => !isSelectiveTerm(term));
  if (longTerms.length === 0 || shortTerms.length === 0) return sql`${column} @@ ${tsquery}`;
  return sql`${column} @@ ${buildTsquery(longTerms)} AND (${column} @@ ${buildTsquery(shortTerms)}) IS TRUE`;
}

/** A row is tested term by term, so the longest terms, which normally exclude the most rows, come first. */
export function buildTsquery(terms: string[]): Sql {
  const sortedTerms = terms.toSorted((left, right) => right.length - left.length);
  return sql`${sortedTerms.map((term) => `'${term}':*`).join(' & ')}::tsquery`;
}
