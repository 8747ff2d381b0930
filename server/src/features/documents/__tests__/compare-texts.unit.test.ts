import { describe, expect, it } from 'vitest';

import { compareTexts } from '../version-text/compare-texts';

function createWords(prefix: string, wordCount: number): string {
  return Array.from({ length: wordCount }, (_, index) => `${prefix}${index}`).join(' ');
}

describe('compareTexts', () => {
  it('marks a replaced word', () => {
    expect(compareTexts('Pay within 15 days.', 'Pay within 30 days.')).toMatchObject({
      passages: [
        [
          { type: 'unchanged', text: 'Pay within ' },
          { type: 'removed', text: '15 ' },
          { type: 'added', text: '30 ' },
          { type: 'unchanged', text: 'days. ' },
        ],
      ],
    });
  });

  it('ignores different line breaks', () => {
    expect(compareTexts('Pay within\n15 days.', 'Pay\n\nwithin 15 days.\n')).toMatchObject({ passages: [] });
  });

  it('keeps ten words of context around distant changes', () => {
    const unchangedWords = createWords('w', 30);

    expect(compareTexts(unchangedWords, `first ${unchangedWords} last`)).toMatchObject({
      passages: [
        [{ text: 'first ' }, { text: 'w0 w1 w2 w3 w4 w5 w6 w7 w8 w9 …' }],
        [{ text: '… w20 w21 w22 w23 w24 w25 w26 w27 w28 w29 ' }, { text: 'last ' }],
      ],
    });
  });

  it('compares Chinese by character', () => {
    expect(compareTexts('十日内付款', '五日内付款')).toMatchObject({
      passages: [[{ text: '十' }, { text: '五' }, { type: 'unchanged', text: '日内付款 ' }]],
    });
  });

  it('truncates after 200 passages', () => {
    const clauses = Array.from({ length: 201 }, (_, index) => createWords(`clause${index}-`, 25));

    expect(compareTexts(clauses.join(' '), `new ${clauses.join(' new ')}`)).toMatchObject({
      passages: { length: 200 },
      isTruncated: true,
    });
  });
});
