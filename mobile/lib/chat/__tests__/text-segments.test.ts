import { expect, it } from 'vitest';

import { splitMessageText } from '../text-segments';

it('leaves trailing punctuation out of a link', () => {
  expect(splitMessageText('See example.com/terms.', [])).toEqual([
    { type: 'text', text: 'See ' },
    { type: 'link', text: 'example.com/terms', url: 'https://example.com/terms' },
    { type: 'text', text: '.' },
  ]);
});

it('links an e-mail address', () => {
  expect(splitMessageText('ada@example.com', [])).toMatchObject([{ url: 'mailto:ada@example.com' }]);
});

it.each(['file:///etc/hosts', 'ftp://example.com', 'javascript:alert(1)'])('does not link %s', (text) => {
  expect(splitMessageText(text, [])).toEqual([{ type: 'text', text }]);
});

it('shows one mention for two people with the same name', () => {
  const mentions = ['first', 'second'].map((targetId) => ({ targetId, start: 3, end: 7 }));

  expect(splitMessageText('Hi @Ada', mentions)).toEqual([
    { type: 'text', text: 'Hi ' },
    { type: 'mention', text: '@Ada' },
  ]);
});
