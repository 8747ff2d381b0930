import { expect, it } from 'vitest';

import { getScreenName } from '../screen-names';

it.each([
  ['chats', 'Chats'],
  ['chats/[conversationId]/index', 'Chat'],
  ['chats/[conversationId]/threads/[rootId]', 'Thread'],
  ['settings/mailbox/index', 'Mailbox'],
])('calls the route %s "%s"', (routeName, expectedName) => {
  expect(getScreenName(routeName)).toBe(expectedName);
});

it('has no name for an unlisted route under a listed one', () => {
  expect(getScreenName('settings/delegation')).toBeUndefined();
});
