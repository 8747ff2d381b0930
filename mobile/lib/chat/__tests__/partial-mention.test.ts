import { expect, it } from 'vitest';

import { findPartialMention, completeMention, suggestMentions } from '../partial-mention';

const TARGETS = ['Amir Haddad', 'Mira Kovač', 'Tomas Reyes'].map((displayName) => ({ id: displayName, displayName }));

function suggestNames(text: string): string[] {
  const mention = findPartialMention(text, text.length);
  return mention ? suggestMentions(mention, TARGETS).map(({ displayName }) => displayName) : [];
}

it.each([
  ['Ask @', ['Amir Haddad', 'Mira Kovač', 'Tomas Reyes']],
  ['@mir', ['Mira Kovač', 'Amir Haddad']],
  ['@kovac', ['Mira Kovač']],
  ['@Tomas R', ['Tomas Reyes']],
  ['@Tomas Reyes ', []],
  ['Meet @ noon', []],
  ['ada@mir', []],
  ['mir', []],
])('suggests for %j the names %j', (text, expected) => {
  expect(suggestNames(text)).toEqual(expected);
});

it('keeps the text after the cursor when inserting a mention', () => {
  const mention = { start: 4, end: 7, name: 'to' };

  expect(completeMention('Ask @to today', mention, { id: '1', displayName: 'Tomas Reyes' })).toBe(
    'Ask @Tomas Reyes today',
  );
});
