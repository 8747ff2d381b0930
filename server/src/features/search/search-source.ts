import { idSchema, type Page, removeUnstorableCharacters, type SearchResult } from '@paraph/api-schema';
import { z } from 'zod';

import type { MemberContext } from '#infrastructure/context';
import type { SearchQuery } from '#infrastructure/full-text/search-query';

export interface SearchRequest {
  query: SearchQuery;
  conversationId?: string;
  cursor?: string;
  limit: number;
}

/** Searches one record type through that type's visibility view. */
export type SearchSource = (context: MemberContext, request: SearchRequest) => Promise<Page<SearchResult>>;

/** The cursor of a source that sorts by name. */
export const nameAndIdSchema = z.tuple([z.string().overwrite(removeUnstorableCharacters), idSchema]);
