import { CALDAV_LOGIN, connectDemoCalendar } from '@paraph/dev/calendar-actors';
import { runQuery } from '@paraph/dev/postgres';

import { disableAirplaneMode, enableAirplaneMode } from '../support/airplane-mode';
import { captureLoadStates, captureSubmissionStates } from '../support/common-states';
import { captureScreen, captureWithText, test } from '../support/screenshot-fixtures';

test('calendar with events', async ({ demo, stack, createPhone }) => {
  const page = await createPhone(demo.members.omar);
  await page.clock.setSystemTime(new Date().setHours(9, 41));
  await page.goto('/calendar');
  await page.getByRole('button', { name: /^Budget review, / }).waitFor();
  await captureScreen(page, 'calendar', 'agenda');
  await enableAirplaneMode(page);
  await captureWithText(page, /^Offline/, 'calendar', 'offline');
  await disableAirplaneMode(page);

  await page.getByRole('tab', { name: 'Day' }).tap();
  await captureScreen(page, 'calendar', 'day');
  await page.getByText('15:00', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar', 'day-overlap');

  await page.getByRole('button', { name: /^Voltaro negotiation/ }).tap();
  await page.getByText('Organizer').waitFor();
  await captureScreen(page, 'calendar-event', 'full');

  stack.calendarServer.password = 'changed';
  await demo.members.omar.api.refreshCalendars({});
  await page.goto('/calendar');
  await page.getByRole('button', { name: 'Fix' }).waitFor();
  await captureScreen(page, 'calendar', 'stale');

  await page.getByRole('button', { name: 'Fix' }).tap();
  await page.getByRole('button', { name: 'Reconnect' }).waitFor();
  await captureScreen(page, 'calendar-settings', 'failed');
});

test('calendar without events', async ({ demo, stack, openPhone }) => {
  const page = await openPhone(demo.members.yuki, '/calendar');
  await page.getByText('No calendar connected').waitFor();
  await captureScreen(page, 'calendar', 'not-connected');

  await page.getByRole('button', { name: 'Connect a calendar' }).tap();
  await page.getByLabel('Server address').fill(CALDAV_LOGIN.address);
  await page.getByLabel('Password').fill('wrong');
  await page.getByRole('button', { name: 'Connect', exact: true }).tap();
  await page.getByText('refused this user name').waitFor();
  await captureScreen(page, 'calendar-connect', 'rejected');
  await captureSubmissionStates(page, 'calendar-connect', 'Connect', 'connectCalendar');

  await page.getByRole('tab', { name: 'ICS link' }).tap();
  await captureWithText(page, 'Calendar link', 'calendar-connect', 'link');

  await connectDemoCalendar(demo.members.yuki, 'workshop@kestrel.example');
  await page.goto('/calendar');
  await page.getByText('Nothing planned').waitFor();
  await captureScreen(page, 'calendar', 'empty');

  await page.goto('/settings/calendar');
  await page.getByText('Last synced').waitFor();
  await captureScreen(page, 'calendar-settings', 'connected');

  await runQuery(stack.databaseUrl, `UPDATE calendar_connections SET status = 'syncing', synced_at = NULL`);
  await page.goto('/calendar');
  await page.getByText('Syncing your calendar').waitFor();
  await captureScreen(page, 'calendar', 'syncing');

  stack.calendarServer.password = 'changed';
  await demo.members.yuki.api.refreshCalendars({});
  await page.getByText('Couldn’t sync your calendar').waitFor();
  await captureScreen(page, 'calendar', 'sync-failed');
});

test('calendar screens without content', async ({ demo, createPhone }) => {
  const eventPath = `/calendar/${crypto.randomUUID()}`;
  const page = await createPhone(demo.members.omar);
  await captureLoadStates(page, 'calendar', '/calendar', 'listCalendarEvents');
  await captureLoadStates(page, 'calendar-event', eventPath, 'getCalendarEvent');
  await page.goto(eventPath);
  await captureWithText(page, 'Not available', 'calendar-event', 'no-access');
});
