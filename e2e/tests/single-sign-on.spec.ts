import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { enableSignOn, linkIdentity } from '@paraph/dev/sign-on-actors';

import { expect, test } from '../support/fixtures';
import { logInThroughProvider } from '../support/sign-on';

test('signs in through the provider and links the account by e-mail code', async ({ stack, openPhone }) => {
  const admin = await createWorkspace(stack);
  await enableSignOn(admin, { name: 'fjord' });
  const page = await openPhone();

  await page.getByRole('button', { name: 'Use company sign-on' }).tap();
  await page.getByLabel('Sign-on name').fill('Fjord');
  await logInThroughProvider(page, 'Continue', admin.email);
  await page.getByRole('button', { name: 'Send code' }).tap();
  await page.getByLabel('Sign-in code').waitFor();
  await page.getByLabel('Sign-in code').fill(stack.getSignInCode(admin.email));

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('takes a linked member of two workspaces straight into the provider’s own', async ({ stack, openPhone }) => {
  const admin = await createWorkspace(stack);
  await addMember(stack, await createWorkspace(stack, { name: 'Other Company' }), { email: admin.email });
  await linkIdentity(stack, await enableSignOn(admin, { name: 'fjord' }), admin.email);
  const page = await openPhone(undefined, '/sign-in/company');

  await page.getByLabel('Sign-on name').fill('fjord');
  await logInThroughProvider(page, 'Continue', admin.email);

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await expect(page.getByText('Fjord Trading')).toBeVisible();
});
