import { openMessageMenu } from '../support/conversation';
import { tapButton } from '../support/forms';
import { captureWithText, test } from '../support/screenshot-fixtures';

test('toasts above the tab bar, a floating button and the composer', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.omar, '/tasks');
  await page.getByRole('checkbox', { name: 'Renew the cargo insurance' }).tap();
  await captureWithText(page, 'Marked as done', 'tasks', 'toast');

  await page.goto('/');
  await page.getByRole('checkbox').first().tap();
  await captureWithText(page, 'Marked as done', 'inbox', 'toast');

  await page.goto('/chats');
  await tapButton(page, /Operations team/);
  await openMessageMenu(page, 'Meridian needs our spring volumes by tomorrow.');
  await tapButton(page, 'Copy text');
  await captureWithText(page, 'Copied', 'conversation', 'toast');
});
