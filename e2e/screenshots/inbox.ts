import { createWorkspace } from '@paraph/dev/api-actors';
import { createAssignment } from '@paraph/dev/work-actors';

import { enableAirplaneMode } from '../support/airplane-mode';
import { getButton, tapButton } from '../support/forms';
import { failRequests, holdRequests } from '../support/requests';
import { captureScreen, captureWithText, test } from '../support/screenshot-fixtures';

test('a manager', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.omar);
  await page.getByText('Pending approvals').waitFor();
  await captureScreen(page, 'inbox', 'manager');

  await getButton(page, 'Add a task').scrollIntoViewIfNeeded();
  await captureScreen(page, 'inbox', 'quick-actions');

  await tapButton(page, /^Notifications/);
  await page.getByText('needs your approval').first().waitFor();
  await captureScreen(page, 'notifications', 'default');

  await tapButton(page, 'Notification settings');
  await page.getByText('By e-mail').waitFor();
  await captureScreen(page, 'notification-settings', 'default');
});

test('large counts', async ({ demo, openPhone }) => {
  const { ingrid, omar } = demo.members;
  await Promise.all(Array.from({ length: 100 }, () => createAssignment(ingrid, omar)));
  const page = await openPhone(omar);
  await captureWithText(page, '99+', 'inbox', 'extremes');
});

test('an employee', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.sofia);
  await page.getByText('Pending approvals').waitFor();
  await captureScreen(page, 'inbox', 'employee');

  await enableAirplaneMode(page);
  await page.getByText('Offline').first().waitFor();
  await captureScreen(page, 'inbox', 'offline');
});

test('a new workspace', async ({ stack, createPhone }) => {
  const page = await createPhone(await createWorkspace(stack, { name: 'Nordic Cycling Industries Association' }));
  const stopFailing = await failRequests(page, 'getInbox');
  const releaseRequests = await holdRequests(page, 'getInbox');
  await page.goto('/');
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, 'inbox', 'loading');

  await releaseRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'inbox', 'failed');

  await stopFailing();
  await tapButton(page, 'Retry');
  await page.getByText('Get started').waitFor();
  await captureScreen(page, 'inbox', 'empty');

  await tapButton(page, 'Notifications');
  await page.getByText('No notifications yet').waitFor();
  await captureScreen(page, 'notifications', 'empty');
});
