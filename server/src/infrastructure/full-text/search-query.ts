import sql, { type Sql } from 'sql-template-tag';

import { extractLexemes } from './tokenizer';

/** Each term costs one index scan. */
const MAX_TERMS = 16;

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
  return { terms, tsquery: sql`${terms.map((term) => `'${term}':*`).join(' & ')}::tsquery` };
}
