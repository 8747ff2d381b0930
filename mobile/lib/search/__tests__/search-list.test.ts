import type { SearchResult } from '@paraph/api-schema';
import { describe, expect, it } from 'vitest';

import { buildSearchListItems } from '../search-list';

function createResults(...ids: string[]): SearchResult[] {
  return ids.map((id) => ({ type: 'conversation', id, excerpt: { text: id, highlights: [] } }));
}

describe('buildSearchListItems', () => {
  it('keeps exactly maxResultsPerType results as they are', () => {
    expect(buildSearchListItems(createResults('a', 'b'), 2).map(({ result }) => result?.id)).toEqual(['a', 'b']);
  });

  it('replaces the results above maxResultsPerType with one item', () => {
    expect(buildSearchListItems(createResults('a', 'b', 'c'), 1).map(({ result }) => result?.id)).toEqual([
      'a',
      undefined,
    ]);
  });
});
