import type { ClauseCategory } from '@paraph/api-schema';
import { describe, expect, it } from 'vitest';

import { findClauses } from '../find-clauses';
import { CLAUSE_EXAMPLES } from './clause-examples';

function findCategories(sentence: string): ClauseCategory[] {
  return Object.values(findClauses([sentence]))
    .flat()
    .map(({ category }) => category);
}

describe.each(Object.entries(CLAUSE_EXAMPLES))('%s', (category, { positives, negatives }) => {
  it.each(positives)('matches "%s"', (sentence) => {
    expect(findCategories(sentence)).toContain(category);
  });

  it.each(negatives)('does not match "%s"', (sentence) => {
    expect(findCategories(sentence)).not.toContain(category);
  });
});
