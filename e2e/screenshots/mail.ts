import type { Mailbox } from '@paraph/api-schema';
import type { MemberActor } from '@paraph/dev/api-actors';
import { API_PATH_PREFIX } from '@paraph/dev/gateway';
import { MAIL_PASSWORD } from '@paraph/dev/mail/mail-account';
import type { Page } from '@playwright/test';

import { enableAirplaneMode } from '../support/airplane-mode';
import { captureLoadStates, captureSubmissionStates } from '../support/common-states';
import { tapButton } from '../support/forms';
import { captureScreen, captureWithText, expect, test } from '../support/screenshot-fixtures';

/** A sync of the fake provider ends too soon to capture, so the response is changed instead. */
async function reloadWithMailbox(page: Page, owner: MemberActor, changes: Partial<Mailbox>) {
  const { mailbox } = await owner.api.getMailbox({});
  const json = { mailbox: { ...mailbox, ...changes } };
  await page.route(`**${API_PATH_PREFIX}/mailbox`, (route) => route.fulfill({ json }));
  await page.reload();
}

test('connecting a mailbox', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.bram, '/mail');
  await captureWithText(page, 'No mailbox connected', 'mail', 'not-connected');

  await tapButton(page, 'Connect a mailbox');
  await captureWithText(page, 'Incoming server', 'mailbox-form', 'empty');

  await page.getByLabel('Password').fill(MAIL_PASSWORD);
  await page.getByLabel('Incoming server').fill('imap.kestrl.example');
  await tapButton(page, 'Connect');
  await captureWithText(page, 'Check the incoming server', 'mailbox-form', 'rejected');

  await page.getByLabel('Incoming server').clear();
  await captureSubmissionStates(page, 'mailbox-form', 'Connect', 'connectMailbox');
  await tapButton(page, 'Connect');
  await captureWithText(page, 'Your inbox is empty', 'mail', 'empty');

  await reloadWithMailbox(page, demo.members.bram, { status: 'syncing' });
  await captureWithText(page, 'Syncing your mail', 'mail', 'first-sync');
});

test('the mail list', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.omar, '/mail');
  await captureWithText(page, 'Amara Diallo', 'mail', 'full');

  await page.getByRole('searchbox').fill('tandem');
  await captureWithText(page, 'No mail matches', 'mail', 'no-match');
  await tapButton(page, 'Show all mail');
  await page.getByText('Amara Diallo').first().waitFor();

  await reloadWithMailbox(page, demo.members.omar, {
    status: 'syncing',
    syncedCount: 2550,
    totalCount: 8412,
    unreadCount: 640,
  });
  await captureWithText(page, '2,550 of 8,412', 'mail', 'syncing');

  await enableAirplaneMode(page);
  await captureWithText(page, /^Offline/, 'mail', 'offline');
});

test('mail screens without content', async ({ demo, createPhone, openPhone }) => {
  const readerPath = `/mail/${crypto.randomUUID()}`;
  const page = await createPhone(demo.members.omar);
  await captureLoadStates(page, 'mail', '/mail', 'listMailItems');
  await captureLoadStates(page, 'mail-reader', readerPath, 'getMailItem');
  await page.goto(readerPath);
  await captureWithText(page, 'Not available', 'mail-reader', 'no-access');
  await captureWithText(await openPhone(demo.members.viktor, '/mail'), 'Not available', 'mail', 'partner');
});

test('mailbox settings', async ({ demo, stack, openPhone }) => {
  const page = await openPhone(demo.members.omar, '/settings/mailbox');
  await captureWithText(page, 'Last synced', 'mailbox', 'connected');

  stack.mailProvider.control.updateUser(demo.members.omar.email, { password: 'changed' });
  await tapButton(page, 'Sync now');
  await captureWithText(page, 'Reconnect', 'mailbox', 'failed');

  await page.goto('/mail');
  await captureWithText(page, 'Reconnect', 'mail', 'sync-failed');
});

test('the mail reader', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.omar, '/mail');
  await tapButton(page, /Amara Diallo/);
  await captureWithText(page, 'MF-20931.pdf', 'mail-reader', 'attachment');

  await tapButton(page, 'Back');
  await tapButton(page, /Cycle Trade Weekly/);
  await expect(page.locator('img')).toBeVisible();
  await captureWithText(page, 'In brief', 'mail-reader', 'newsletter');

  await tapButton(page, 'Back');
  await tapButton(page, /Dekker Parts/);
  await captureWithText(page, 'Images from the web', 'mail-reader', 'table');

  await page.getByRole('link', { name: 'Track this order' }).tap();
  await captureWithText(page, 'Open this link?', 'mail-reader', 'link');
});

test('replying to a mail', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.omar, '/mail');
  await tapButton(page, /Viktor Lindqvist/);
  await tapButton(page, 'Show quoted text');
  await tapButton(page, /viktor@voltaro.example/);
  await captureWithText(page, 'Yuki Tanabe', 'mail-reader', 'expanded');

  await tapButton(page, 'Reply');
  await page.getByLabel('Your reply').fill('Thanks, Viktor. Please address them to Yuki at the test lab.');
  await captureScreen(page, 'mail-reply', 'filled');
  await captureSubmissionStates(page, 'mail-reply', 'Send reply', 'sendMailReply');

  await tapButton(page, 'Send reply');
  await page.getByText('You replied').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'mail-reader', 'replied');
});
