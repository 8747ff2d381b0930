import { emailSchema } from '@paraph/api-schema';
import sql, { join, type Sql } from 'sql-template-tag';

import { parseSearchQuery } from '#infrastructure/full-text/search-query';
import { extractLexemes } from '#infrastructure/full-text/tokenizer';

const MAX_ALTERNATIVE_TERMS = 8;
const STOP_WORDS = new Set('a about an and at for from in is it my of on our s the to with'.split(' '));
/** Terms match as prefixes, so "renewed" without its ending finds "Renew" and "renewal". */
const INFLECTION_PATTERN = /(?<=^[a-z]{4,})(ies|ing|ed|s)$/;

export function extractTerms(text: string): string[] {
  const lexemes = extractLexemes(text);
  const contentWords = lexemes.filter((lexeme) => !STOP_WORDS.has(lexeme));
  return (contentWords.length > 0 ? contentWords : lexemes).map((word) => word.replace(INFLECTION_PATTERN, ''));
}

/** Whether the tsvector in `column` has every term of `text`. Without a text, every row matches. */
export function matchTerms(column: Sql, text: string | null): Sql {
  if (!text) return sql`true`;
  const query = parseSearchQuery(extractTerms(text).join(' '));
  return query ? sql`${column} @@ ${query.tsquery}` : sql`false`;
}

/** As `matchTerms`, but one term is enough. */
export function matchAnyTerm(column: Sql, text: string): Sql {
  const terms = extractTerms(text).slice(0, MAX_ALTERNATIVE_TERMS);
  return sql`(${join([sql`false`, ...terms.map((term) => matchTerms(column, term))], ' OR ')})`;
}

/** The share of the terms of `searchText` that `text` has, from 0 to 1. */
function getMatchRatio(text: string, searchText: string): number {
  const lexemes = extractLexemes(text);
  const terms = extractTerms(searchText);
  const matchedTerms = terms.filter((term) => lexemes.some((lexeme) => lexeme.startsWith(term)));
  return matchedTerms.length / Math.max(terms.length, 1);
}

/** Puts the records whose title has more of the terms of `searchText` first. Equal ones keep their order. */
export function sortByTitleMatch<TRecord extends { title: string }>(records: TRecord[], searchText: string): TRecord[] {
  const matches = records.map((record) => ({ record, ratio: getMatchRatio(record.title, searchText) }));
  return matches.sort((left, right) => right.ratio - left.ratio).map(({ record }) => record);
}

/** The counterpart of `matchTerms` for a record that has no search vector. */
export function hasAllTerms(text: string, searchText: string | null): boolean {
  return !searchText || getMatchRatio(text, searchText) === 1;
}

/**
 * If `contactText` is an e-mail address, whether `addresses` has exactly that address; otherwise true. Terms match as
 * prefixes, so `hasAllTerms` alone would accept daniel@example.com for dan@example.com.
 */
export function matchesAddress(addresses: (string | null | undefined)[], contactText: string | null): boolean {
  const contactAddress = emailSchema.safeParse(contactText).data;
  return !contactAddress || addresses.some((address) => address?.toLowerCase() === contactAddress);
}
