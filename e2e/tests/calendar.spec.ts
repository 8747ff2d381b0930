import { createWorkspace } from '@paraph/dev/api-actors';
import { CALDAV_LOGIN } from '@paraph/dev/calendar-actors';

import { expect, test } from '../support/fixtures';

test('connects a calendar and opens an event’s join link', async ({ stack, createPhone }) => {
  const page = await createPhone(await createWorkspace(stack));
  // The event is at 10:00 on the day of the sync, so it lies ahead even if midnight passes during the test.
  await page.clock.setSystemTime(new Date().setHours(9, 0));
  await page.goto('/calendar');
  await page.context().route('https://meet.kestrel.example/**', (route) => route.fulfill({ body: 'Meeting' }));

  await page.getByRole('button', { name: 'Connect a calendar' }).tap();
  await page.getByLabel('Server address').fill(CALDAV_LOGIN.address);
  await page.getByLabel('User name').fill('omar@kestrel.example');
  await page.getByLabel('Password').fill(CALDAV_LOGIN.password);
  await page.getByRole('button', { name: 'Connect', exact: true }).tap();
  await page.getByRole('button', { name: /^Voltaro negotiation/ }).tap();
  await page.getByText('Organizer').waitFor();
  await page.getByRole('button', { name: 'Join Voltaro negotiation' }).tap();

  await expect(page).toHaveURL('https://meet.kestrel.example/voltaro-supply');
});
