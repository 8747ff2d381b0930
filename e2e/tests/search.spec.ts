import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { createGroup, sendMessage } from '@paraph/dev/chat-actors';

import { getMessageRows } from '../support/conversation';
import { expect, test } from '../support/fixtures';

test('a search result opens its conversation at an old message', async ({ stack, openPhone }) => {
  const admin = await createWorkspace(stack);
  const group = await createGroup(admin, [await addMember(stack, admin)]);
  await sendMessage(admin, group, 'ДОГОВОР поставки');
  await Promise.all(Array.from({ length: 120 }, () => sendMessage(admin, group)));
  const page = await openPhone(admin, '/chats');

  await page.getByRole('button', { name: 'Search' }).tap();
  await page.getByRole('searchbox').fill('догов');
  await page.getByRole('button', { name: /поставки/ }).tap();

  await expect(getMessageRows(page, 'ДОГОВОР поставки')).toBeInViewport();
});
