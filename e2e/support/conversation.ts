import type { Locator, Page } from '@playwright/test';

import { chooseFile, type TestFile } from './files';
import { longPressElement } from './gestures';

/** Excludes the rows of a conversation that stays mounted beneath its thread. */
export function getMessageRows(page: Page, text?: string | RegExp): Locator {
  return page.getByTestId('message-row').filter({ hasText: text, visible: true });
}

export async function openMessageMenu(page: Page, text: string): Promise<void> {
  await longPressElement(getMessageRows(page).getByText(text));
}

export function getComposerField(page: Page): Locator {
  return page.getByRole('textbox', { name: /^(Message|Reply in thread)$/ });
}

/** Also sends the files that `attachFile` has staged. */
export async function sendText(page: Page, text: string): Promise<void> {
  await getComposerField(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).tap();
}

export async function attachFile(page: Page, file: TestFile): Promise<void> {
  await page.getByRole('button', { name: 'Attach' }).tap();
  await chooseFile(page.getByRole('button', { name: /^Document A file/ }), file);
  await page.getByRole('heading', { name: 'Attach' }).waitFor({ state: 'hidden' });
}
