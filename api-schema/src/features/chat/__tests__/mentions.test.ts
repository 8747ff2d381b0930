import { describe, expect, it } from 'vitest';

import { findMentions } from '../mentions';

const targets = [
  { id: 'ann', displayName: 'Ann' },
  { id: 'ann-lee', displayName: 'Ann Lee' },
  { id: 'aliya', displayName: 'Әлия' },
  { id: 'yamada', displayName: '山田' },
];

describe('findMentions', () => {
  it('returns the range of the name with its @', () => {
    expect(findMentions('👍 @Ann, thanks', targets)).toEqual([{ targetId: 'ann', start: 3, end: 7 }]);
  });

  it('ends the range with the text when another target has a longer name', () => {
    expect(findMentions('@Ann', targets)).toEqual([{ targetId: 'ann', start: 0, end: 4 }]);
  });

  it.each([
    ['prefers the longest name', '@Ann Lee and (@Ann)', ['ann-lee', 'ann']],
    ['ignores letter case', '@әлия', ['aliya']],
    ['needs no spaces in Japanese', 'これは@山田さんへ', ['yamada']],
    ['ignores a longer word', '@Annual report', []],
    ['ignores an e-mail address', 'office@ann.example', []],
    ['ignores a URL', 'https://social.example/@ann', []],
  ])('%s', (_description, text, expectedIds) => {
    expect(findMentions(text, targets).map(({ targetId }) => targetId)).toEqual(expectedIds);
  });

  it('mentions every target who has that name', () => {
    const mentions = findMentions('@Ann', [...targets, { id: 'other-ann', displayName: 'Ann' }]);

    expect(mentions.map(({ targetId }) => targetId)).toEqual(['ann', 'other-ann']);
  });
});
