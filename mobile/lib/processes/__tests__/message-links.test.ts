import { describe, expect, it } from 'vitest';

import { selectMessageLinks } from '../message-links';

const items = [
  { id: 3, messageSequenceNumber: 9 },
  { id: 2, messageSequenceNumber: 9 },
  { id: 1, messageSequenceNumber: 5 },
];

describe('selectMessageLinks', () => {
  it('returns the links of one message, oldest first', () => {
    expect(selectMessageLinks([{ items, nextCursor: null }], 9)?.links).toMatchObject([{ id: 2 }, { id: 3 }]);
  });

  it('returns undefined for a message without links within the loaded pages', () => {
    expect(selectMessageLinks([{ items, nextCursor: 'next' }], 7)).toBeUndefined();
  });

  it.each([5, 4])('needs the next page for sequenceNumber %i', (sequenceNumber) => {
    expect(selectMessageLinks([{ items, nextCursor: 'next' }], sequenceNumber)?.missingPageCursor).toBe('next');
  });
});
