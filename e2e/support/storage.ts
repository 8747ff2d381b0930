import type { Page } from '@playwright/test';

/** Call it before a reload, because the app stores data after it shows it. `keyPart` selects the AsyncStorage keys. */
export async function waitForStoredText(page: Page, text: string, keyPart = ''): Promise<void> {
  await page.waitForFunction(
    (search) =>
      Object.entries(localStorage).some(([key, value]) => key.includes(search.keyPart) && value.includes(search.text)),
    { text, keyPart },
  );
}
