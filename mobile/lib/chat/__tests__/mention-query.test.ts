import { expect, it } from 'vitest';

import { findMentionQuery, insertMention, suggestMentions } from '../mention-query';

const TARGETS = ['Amir Haddad', 'Mira Kovač', 'Tomas Reyes'].map((displayName) => ({ id: displayName, displayName }));

function suggestNames(text: string): string[] {
  const query = findMentionQuery(text, text.length);
  return query ? suggestMentions(query, TARGETS).map(({ displayName }) => displayName) : [];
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
  const query = { start: 4, end: 7, name: 'to' };

  expect(insertMention('Ask @to today', query, { id: '1', displayName: 'Tomas Reyes' })).toBe('Ask @Tomas Reyes today');
});
