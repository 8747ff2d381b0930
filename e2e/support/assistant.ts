import type { Locator, Page } from '@playwright/test';

import { tapButton } from './forms';

export async function sendRequest(page: Page, text: string): Promise<void> {
  await page.getByLabel('Ask about your work').fill(text);
  await tapButton(page, 'Send');
}

/** Returns the newest message once it has `text` and its answer. */
export async function waitForAnswer(page: Page, text: string): Promise<Locator> {
  const message = page.getByTestId('assistant-message').first();
  await message.filter({ hasText: text, hasNotText: 'Sending…' }).waitFor();
  return message;
}

export async function requestAnswer(page: Page, text: string): Promise<Locator> {
  await sendRequest(page, text);
  return waitForAnswer(page, text);
}
