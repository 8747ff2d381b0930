import type { DevStack } from '@paraph/dev/dev-stack';
import { expect, type Page } from '@playwright/test';

import { holdElement } from './gestures';

/** Distances in points. The first move is downwards, which would drag the sheet if the pad did not claim the touch. */
const SIGNATURE_MOVES = [
  [0, 35],
  [30, -75],
  [15, 70],
  [30, -45],
  [12, 40],
  [90, -20],
] as const;

/** Works in the app and on the signing page. */
export async function drawSignature(page: Page): Promise<void> {
  const touch = await holdElement(page.getByRole('img', { name: 'Signature pad' }), 0.25);
  for (const [deltaX, deltaY] of SIGNATURE_MOVES) await touch.moveBy(deltaX, deltaY);
  await touch.release();
}

/** Fills the last counterparty of the app's request form. */
export async function fillCounterparty(
  page: Page,
  { name, email, countryName }: { name: string; email: string; countryName: string },
): Promise<void> {
  await page.getByLabel('Full name').last().fill(name);
  await page.getByLabel('E-mail address').last().fill(email);
  await page.getByRole('button', { name: 'Country: Choose' }).tap();
  await page.getByPlaceholder('Search').fill(countryName);
  await page.getByRole('radio', { name: countryName }).tap();
  await expect(page.getByRole('radio', { name: countryName })).toBeHidden();
}

/** Enters the code that the signing page had e-mailed to `email`. */
export async function confirmWithCode(page: Page, stack: DevStack, email: string): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await page.getByLabel('Confirmation code').fill(stack.mailbox.getLatestCode(email));
  await page.getByRole('button', { name: /^Confirm and/ }).tap();
}

/** Shows the HTML part of the latest e-mail to `recipient`, as a mail client would. */
export async function openLatestEmail(page: Page, stack: DevStack, recipient: string): Promise<void> {
  await stack.waitForJobs();
  const email = stack.mailbox.getEmails(recipient).at(-1);
  if (!email) throw new Error(`recipient ${recipient} has received no e-mail`);
  // The content security policy of the previous page would block the e-mail's inline styles.
  await page.goto('about:blank');
  await page.setContent(email.html);
}

export function getSealedPdf(stack: DevStack, recipient: string): Buffer {
  const sealedFile = stack.mailbox.getEmails(recipient).at(-1)?.attachments?.[0];
  if (!sealedFile) throw new Error(`the latest e-mail to recipient ${recipient} has no attachment`);
  return sealedFile.content;
}

export async function verifyFile(page: Page, stack: DevStack, content: Buffer): Promise<void> {
  await page.goto(`${stack.baseUrl}/verify`);
  await page
    .getByLabel('Sealed PDF')
    .setInputFiles({ name: 'sealed.pdf', mimeType: 'application/pdf', buffer: content });
  await page.getByRole('button', { name: 'Verify', exact: true }).tap();
}
