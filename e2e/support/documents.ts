import type { Locator, Page } from '@playwright/test';

import { chooseFile } from './files';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Taps the control that opens a picker sheet, picks `optionName` and waits until the sheet has closed. */
export async function pickOption(page: Page, controlName: string | RegExp, optionName: string): Promise<void> {
  await getButton(page, controlName).tap();
  const option = page.getByRole('radio', { name: optionName });
  await option.tap();
  await option.waitFor({ state: 'detached' });
}

/** Fills the form's File field and waits for the upload. */
export async function uploadPdf(page: Page, name: string, content: Uint8Array): Promise<void> {
  await getButton(page, 'File: Choose a file').tap();
  await chooseFile(getButton(page, /^Document\s*A file/), { name, mimeType: 'application/pdf', content });
  await getButton(page, `Remove ${name}`).waitFor();
}
