import type { Page } from '@playwright/test';

// Chromium dispatches a MediaQueryList's change event at the next frame, and drops it when a script reads `matches`
// first. Any render of the app reads it, so these functions dispatch the event themselves.

const DARK_SCHEME_QUERY = '(prefers-color-scheme: dark)';

/** Makes `matchMedia` return one shared list for the dark scheme. Call it before the first navigation of `page`. */
export async function installColorSchemeEmulation(page: Page): Promise<void> {
  await page.addInitScript((darkSchemeQuery) => {
    const createQueryList = window.matchMedia.bind(window);
    const darkSchemeList = createQueryList(darkSchemeQuery);
    window.matchMedia = (query) => (query === darkSchemeQuery ? darkSchemeList : createQueryList(query));
  }, DARK_SCHEME_QUERY);
}

/** Switches the colours that CSS sets and those that JavaScript sets. */
export async function emulateColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate((darkSchemeQuery) => {
    const darkSchemeList = window.matchMedia(darkSchemeQuery);
    const { media, matches } = darkSchemeList;
    darkSchemeList.dispatchEvent(new MediaQueryListEvent('change', { media, matches }));
  }, DARK_SCHEME_QUERY);
}
