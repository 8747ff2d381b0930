import { createTask } from '@paraph/dev/work-actors';

import { enableAirplaneMode } from '../support/airplane-mode';
import { failRequests, holdRequests } from '../support/requests';
import { captureScreen, captureWithText, expect, test } from '../support/screenshot-fixtures';

test('search', async ({ demo, openPhone }) => {
  await createTask(demo.members.omar, { title: 'Call Voltaro', description: 'Ask for a longer warranty.' });
  const page = await openPhone(demo.members.omar, '/search');
  const searchField = page.getByRole('searchbox');
  await expect(page.getByText('Find anything')).toBeVisible();
  await captureScreen(page, 'search', 'initial');

  const releaseRequests = await holdRequests(page, 'search');
  await searchField.fill('batt');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'search', 'loading');

  await releaseRequests();
  await expect(page.getByRole('heading', { name: 'Groups' })).toBeVisible();
  await captureScreen(page, 'search', 'all');

  await page.getByRole('radio', { name: 'Files' }).tap();
  await expect(page.getByText(/price list/)).toBeVisible();
  await captureScreen(page, 'search', 'files');

  await page.getByRole('radio', { name: 'All' }).tap();
  await searchField.fill('warranty');
  await expect(page.getByText(/24-month/).first()).toBeVisible();
  await captureScreen(page, 'search', 'content');

  await searchField.fill('pawel zielin');
  await expect(page.getByRole('heading', { name: 'People' })).toBeVisible();
  await captureScreen(page, 'search', 'people');

  await searchField.fill('zeppelin');
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'search', 'empty');

  const stopFailing = await failRequests(page, 'search');
  await searchField.fill('freight');
  await captureWithText(page, 'Couldn’t load this', 'search', 'failed');

  await stopFailing();
  await enableAirplaneMode(page);
  await searchField.fill('invoice');
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await captureScreen(page, 'search', 'offline');
});
