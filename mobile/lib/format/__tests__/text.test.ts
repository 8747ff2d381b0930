import { describe, expect, it } from 'vitest';

import { allowAddressBreaks, formatCappedCount, getInitials, matchesQuery, splitBulletList } from '../text';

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

it('allows a line break before the "@" and each dot of an address', () => {
  expect(allowAddressBreaks('ana.berg@kestrel.example').split('\u200b')).toEqual([
    'ana',
    '.berg',
    '@kestrel',
    '.example',
  ]);
});

it.each([
  [
    'I can:\n•  Find a document\n• List tasks',
    { introduction: 'I can:', bulletItems: ['Find a document', 'List tasks'] },
  ],
  ['Rent • March\nis paid.', { introduction: 'Rent • March\nis paid.', bulletItems: [] }],
])('splits the bullet list from %j', (text, expectedParts) => {
  expect(splitBulletList(text)).toEqual(expectedParts);
});
