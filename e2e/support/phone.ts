import type { UserActor } from '@paraph/dev/api-actors';
import type { Browser, Page } from '@playwright/test';

import { installAirplaneMode } from './airplane-mode';

const TOKEN_STORAGE_KEY = 'paraph.session-token';

/** A page with storage of its own, like one installation of the app. It holds the session token of `actor`, if any. */
export async function createPhonePage(browser: Browser, previewUrl: string, actor?: UserActor): Promise<Page> {
  const token = actor?.connection.token;
  const localStorage = token ? [{ name: TOKEN_STORAGE_KEY, value: token }] : [];
  const page = await browser.newPage({
    baseURL: previewUrl,
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  await installAirplaneMode(page);
  return page;
}
