import { expect, it } from 'vitest';

import { getScreenName } from '../screen-names';

it.each([
  ['chats', 'Chats'],
  ['chats/[conversationId]/index', 'the chat'],
  ['chats/[conversationId]/threads/[rootId]', 'the thread'],
  ['processes/new', 'the previous screen'],
])('calls the route %s "%s"', (routeName, expectedName) => {
  expect(getScreenName(routeName)).toBe(expectedName);
});
