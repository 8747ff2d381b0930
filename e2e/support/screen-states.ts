import { ApiError, type EndpointName } from '@paraph/api-schema';
import type { Page } from '@playwright/test';

import { tapButton } from './forms';
import { failRequests, holdRequests } from './requests';
import { captureScreen, captureWithText } from './screenshot-fixtures';

interface ScreenRead {
  screen: string;
  path: string;
  endpointName: EndpointName;
}

interface FormSubmission {
  screen: string;
  buttonName: string | RegExp;
  endpointName: EndpointName;
  refusalMessage: string;
}

/** Captures `loading` and `load-failed` for each of `reads`. `page` must not have cached their responses. */
export async function captureLoadStates(page: Page, reads: ScreenRead[]): Promise<void> {
  for (const { screen, path, endpointName } of reads) {
    const stopFailing = await failRequests(page, endpointName);
    const releaseRequests = await holdRequests(page, endpointName);
    await page.goto(path);
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
    await captureScreen(page, screen, 'loading');
    await releaseRequests();
    await captureWithText(page, 'Couldn’t load this', screen, 'load-failed');
    await stopFailing();
  }
}

/** Submits the filled form on `page`, and captures `submitting` and `refused`. The server receives no request. */
export async function captureSubmitStates(page: Page, submission: FormSubmission): Promise<void> {
  const { screen, buttonName, endpointName, refusalMessage } = submission;
  const stopFailing = await failRequests(page, endpointName, new ApiError('conflict', refusalMessage));
  const releaseRequests = await holdRequests(page, endpointName);
  await tapButton(page, buttonName);
  await page.locator('[aria-busy=true]').first().waitFor();
  await captureScreen(page, screen, 'submitting');
  await releaseRequests();
  await captureWithText(page, refusalMessage, screen, 'refused');
  await stopFailing();
}
