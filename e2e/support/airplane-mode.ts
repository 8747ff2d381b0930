import { isApiPath } from '@paraph/dev/gateway';
import type { Page } from '@playwright/test';

// Playwright's `setOffline` does not fit: it also blocks the app's bundle, leaves WebSockets open, and lets
// `navigator.onLine` return to true on a reload.

const STORAGE_KEY = 'e2e.airplane-mode';

/** Call it before the first navigation of `page`. */
export async function installAirplaneMode(page: Page): Promise<void> {
  await page.addInitScript(overrideConnectivity, STORAGE_KEY);
}

/** Cuts HTTP and WebSocket traffic to the API. `page.reload()` is then a cold start without a network. */
export async function enableAirplaneMode(page: Page): Promise<void> {
  await page.route(isApiUrl, (route) => route.abort('internetdisconnected'));
  await page.evaluate((storageKey) => sessionStorage.setItem(storageKey, 'enabled'), STORAGE_KEY);
  await page.evaluate(dispatchConnectivityEvents);
}

/** Cuts WebSocket traffic, and answers every HTTP request to the API with a web page. */
export async function enableCaptivePortal(page: Page): Promise<void> {
  await enableAirplaneMode(page);
  await page.route(isApiUrl, (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }));
}

export async function disableAirplaneMode(page: Page): Promise<void> {
  await page.unroute(isApiUrl);
  await page.evaluate((storageKey) => sessionStorage.removeItem(storageKey), STORAGE_KEY);
  await page.evaluate(dispatchConnectivityEvents);
}

function isApiUrl(url: URL): boolean {
  return isApiPath(url.pathname);
}

/** Runs in the page. */
function overrideConnectivity(storageKey: string): void {
  Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage.getItem(storageKey) === null });
  // NetInfo listens to the `online` and `offline` events only in a browser without `navigator.connection`.
  Object.defineProperty(navigator, 'connection', { value: undefined });

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (!navigator.onLine) this.close();
      window.addEventListener('offline', () => this.close());
    }
  };
}

/** Runs in the page. */
function dispatchConnectivityEvents(): void {
  window.dispatchEvent(new Event(navigator.onLine ? 'online' : 'offline'));
}
