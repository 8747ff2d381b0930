import type { Locator, Page } from '@playwright/test';

/** A string matches the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).tap();
}

/** Opens the picker of the control whose name starts with `label`, and picks `optionName`. */
export async function selectOption(page: Page, label: string, optionName: string): Promise<void> {
  await tapButton(page, new RegExp(`^${label}`));
  const option = page.getByRole('radio', { name: optionName });
  await option.tap();
  await option.waitFor({ state: 'hidden' });
}

/** `date` is `YYYY-MM-DD`. */
export async function selectDate(page: Page, label: string, date: string): Promise<void> {
  await tapButton(page, new RegExp(`^${label}`));
  await page.getByLabel('Date', { exact: true }).fill(date);
  await tapButton(page, 'Done');
}
