import { ApiError, type EndpointName } from '@paraph/api-schema';
import type { Page } from '@playwright/test';

import { enableAirplaneMode } from './airplane-mode';
import { getButton, tapButton } from './forms';
import { failRequests, holdRequests } from './requests';
import { captureScreen, captureWithText, expect } from './screenshot-fixtures';

const REJECTION = new ApiError('rate_limited', 'Too many attempts. Try again in a few minutes.');

/** Opens `path` on a page that has not cached the response of `endpointName`, and captures `loading` and `failed`. */
export async function captureLoadStates(
  page: Page,
  screen: string,
  path: string,
  endpointName: EndpointName,
): Promise<void> {
  const stopFailing = await failRequests(page, endpointName);
  const releaseRequests = await holdRequests(page, endpointName);
  await page.goto(path);
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, screen, 'loading');

  await releaseRequests();
  await captureWithText(page, 'Couldn’t load this', screen, 'failed');
  await stopFailing();
}

/** `captureLoadStates`, and then `offline` with cached content. */
export async function captureQueryStates(
  page: Page,
  screen: string,
  path: string,
  endpointName: EndpointName,
): Promise<void> {
  await captureLoadStates(page, screen, path, endpointName);
  await tapButton(page, 'Retry');
  await expect(getButton(page, 'Retry').or(page.getByRole('progressbar'))).toHaveCount(0);
  await enableAirplaneMode(page);
  await captureWithText(page, /^Offline/, screen, 'offline');
}

/** Submits the valid form that `page` shows, and captures `submitting` and `server-rejection`. */
export async function captureSubmissionStates(
  page: Page,
  screen: string,
  submitLabel: string,
  endpointName: EndpointName,
): Promise<void> {
  const stopFailing = await failRequests(page, endpointName, REJECTION);
  const releaseRequests = await holdRequests(page, endpointName);
  await tapButton(page, submitLabel);
  await expect(getButton(page, submitLabel)).toHaveAttribute('aria-busy', 'true');
  await captureScreen(page, screen, 'submitting');

  await releaseRequests();
  await captureWithText(page, REJECTION.message, screen, 'server-rejection');
  await stopFailing();
}
