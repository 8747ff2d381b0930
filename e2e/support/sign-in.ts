import type { ServerHandle } from '@paraph/dev/api-actors';
import type { Page } from '@playwright/test';

/** Starts on the Sign-in screen, and enters the code that `server` mailed. */
export async function signInWithCode(page: Page, server: ServerHandle, email: string): Promise<void> {
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).tap();
  const codeField = page.getByLabel('Sign-in code');
  await codeField.waitFor();
  await codeField.fill(server.getSignInCode(email));
}
