import { expect, it } from 'vitest';

import { type RankedMessage, selectKeyMessages } from '../answers/key-messages';

const DECISIONS = [
  'We agreed to move the warehouse audit to Friday.',
  'The carrier confirmed 14 pallets for next week.',
  'Please check the customs papers before tomorrow.',
  'Finance approved a budget of 12,000 for shelving.',
  'The forklift repair is delayed until Monday morning.',
];

function selectTexts(...messages: (string | Partial<RankedMessage>)[]) {
  const defaults = { text: '', authorId: 'author', conversationId: 'chat', replyCount: 0, pinnedAt: null };
  const rankedMessages = messages.map((message) => ({
    ...defaults,
    mentions: [],
    attachmentIds: [],
    reactions: [],
    ...(typeof message === 'string' ? { text: message } : message),
  }));
  return selectKeyMessages(rankedMessages, 'viewer').map(({ text }) => text);
}

it('prefers decisions and requests to small talk, and keeps their order', () => {
  expect(selectTexts('Good morning!', ...DECISIONS, 'Sounds good', 'Lunch?')).toEqual(DECISIONS);
});

it('keeps a short message that mentions the viewer', () => {
  const mention = { text: '@Ada ok?', mentions: [{ targetId: 'viewer', start: 0, end: 4 }] };

  expect(selectTexts(mention, ...DECISIONS)).toContain('@Ada ok?');
});

it('selects a repeated statement once', () => {
  expect(new Set(selectTexts(...DECISIONS, ...DECISIONS.slice(0, 1))).size).toBe(5);
});
