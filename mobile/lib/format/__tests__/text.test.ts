import { describe, expect, it } from 'vitest';

import { formatCappedCount, getInitials, matchesQuery } from '../text';

describe('getInitials', () => {
  it.each([
    ['mira kovač', 'MK'],
    ['Әлия', 'Ә'],
    ['𠮷田 花子', '𠮷花'],
    ['(Q4) – Budget review', 'QB'],
  ])('abbreviates %s as %s', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});

describe('matchesQuery', () => {
  it('ignores case, accents and term order', () => {
    expect(matchesQuery('Łukasz Kovač', 'KOVAC lukasz')).toBe(true);
  });

  it('requires every term', () => {
    expect(matchesQuery('Łukasz Kovač', 'lukasz berg')).toBe(false);
  });
});

describe('formatCappedCount', () => {
  it('caps the count at 99', () => {
    expect([99, 100].map(formatCappedCount)).toEqual(['99', '99+']);
  });
});
