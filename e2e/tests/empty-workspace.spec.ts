import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/forms';
import { signInWithCode } from '../support/sign-in';

test('acceptance 01: a new workspace has four counts of 0 and the empty texts', async ({ stack, openPhone }) => {
  const page = await openPhone();
  await signInWithCode(page, stack, 'sol@tindra.example');

  await tapButton(page, 'Create a workspace');
  await page.getByLabel('Company name').fill('Tindra Marine');
  await page.getByLabel('Your name').fill('Sol Berg');
  await tapButton(page, 'Create workspace');

  for (const label of ['Pending approvals', 'Unread chats', 'Events today', 'Open tasks']) {
    await expect(page.getByRole('button', { name: `${label}: 0` })).toContainText('0');
  }
  await tapButton(page, 'Unread chats: 0');
  await expect(page.getByRole('heading', { name: 'No chats yet — start one' })).toBeVisible();
  await page.getByRole('tab', { name: 'Inbox' }).tap();
  await tapButton(page, 'Pending approvals: 0');
  await expect(page.getByRole('heading', { name: 'Nothing to approve' })).toBeVisible();
});
