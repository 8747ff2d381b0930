import { expect, it } from 'vitest';

import { wrapLines } from '../wrap-lines';

it.each([
  {
    rule: 'breaks at the last space that fits',
    text: 'pay within ten days',
    expectedLines: ['pay within', 'ten days'],
  },
  { rule: 'keeps blank lines and indentation', text: 'one\r\n\r\n  two', expectedLines: ['one', '', '  two'] },
  { rule: 'splits a word wider than a line', text: '0123456789abc', expectedLines: ['0123456789', 'abc'] },
])('$rule', ({ text, expectedLines }) => {
  expect(wrapLines(text, 10, (part) => part.length)).toEqual(expectedLines);
});
