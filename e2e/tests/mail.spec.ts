import { createWorkspace } from '@paraph/dev/api-actors';
import { MAIL_PASSWORD } from '@paraph/dev/mail/mail-account';

import { expect, test } from '../support/fixtures';

test('connects a mailbox, reads a mail and replies', async ({ stack, openPhone }) => {
  const owner = await createWorkspace(stack, { email: 'dana@kestrel.example' });
  await stack.mailProvider.addAccount(owner.email, [
    {
      from: 'Jonas Brandt <jonas@brandt.example>',
      subject: 'Delivery date',
      html: '<h1>Can we deliver on Monday?</h1>',
    },
  ]);
  const page = await openPhone(owner, '/mail');

  await page.getByRole('button', { name: 'Connect a mailbox' }).tap();
  await page.getByLabel('Password').fill(MAIL_PASSWORD);
  await page.getByRole('button', { name: 'Connect', exact: true }).tap();

  await page.getByRole('button', { name: 'Unread · Jonas Brandt · Delivery date' }).tap();
  await expect(page.getByRole('heading', { name: 'Can we deliver on Monday?' })).toBeVisible();

  await page.getByRole('button', { name: 'Reply', exact: true }).tap();
  await page.getByLabel('Your reply').fill('Monday suits us.');
  await page.getByRole('button', { name: 'Send reply' }).tap();
  await expect(page.getByText('You replied')).toBeVisible();
  expect(stack.mailbox.getEmails('jonas@brandt.example')).toMatchObject([
    { subject: 'Re: Delivery date', text: expect.stringContaining('Monday suits us.') },
  ]);

  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('button', { name: /^Jonas Brandt.*Answered/ })).toBeVisible();
});
