import type { Page } from '@playwright/test';

/** Taps the button that opens the fake identity provider, and logs in there as `email`. */
export async function logInThroughProvider(page: Page, buttonName: string, email: string): Promise<void> {
  const [providerPage] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: buttonName }).tap(),
  ]);
  await providerPage.getByLabel('Company account').fill(email);
  await Promise.all([
    providerPage.waitForEvent('close'),
    providerPage.getByRole('button', { name: 'Log in' }).dispatchEvent('click'),
  ]);
}
