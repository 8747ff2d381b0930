import { addMember, createWorkspace, inviteMember } from '@paraph/dev/api-actors';
import { createGroup, sendMessage } from '@paraph/dev/chat-actors';

import { expect, test } from '../support/fixtures';
import { signInWithCode } from '../support/sign-in';

test('acceptance 12: a partner lists only their chat and has no Work Tracker', async ({ stack, openPhone }) => {
  const admin = await createWorkspace(stack);
  const colleague = await addMember(stack, admin);
  const partner = await inviteMember(admin, { role: 'partner' });
  await sendMessage(admin, await createGroup(admin, [colleague], 'Internal pricing'));
  await sendMessage(admin, await createGroup(admin, [partner], 'Brandt deliveries'));

  const page = await openPhone();
  await signInWithCode(page, stack, partner.email);
  await page.getByRole('button', { name: /Fjord Trading/ }).tap();
  await page.getByLabel('Your name').fill('Jonas Brandt');
  await page.getByRole('button', { name: 'Join workspace' }).tap();

  await expect(page.getByRole('button', { name: /Ada: Hello/ })).toHaveText([/Brandt deliveries/]);
  await expect(page.getByText('Internal pricing')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'New', exact: true })).toHaveCount(0);
  await expect(page.getByRole('tab')).toHaveText([/Chats/, /To sign/, /Settings/]);

  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(page.getByText('Work Tracker')).toHaveCount(0);

  await page.goto('/tracker');
  await expect(page.getByRole('heading', { name: 'Not available' })).toBeVisible();
});
