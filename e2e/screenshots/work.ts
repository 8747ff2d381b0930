import { createWorkspace } from '@paraph/dev/api-actors';
import { createAssignment, createTask, startSupport } from '@paraph/dev/work-actors';

import { disableAirplaneMode, enableAirplaneMode } from '../support/airplane-mode';
import { captureLoadStates, captureSubmissionStates } from '../support/common-states';
import { getMessageRows, openMessageMenu } from '../support/conversation';
import { selectDate, selectOption, tapButton } from '../support/forms';
import { captureScreen, captureWithText, test } from '../support/screenshot-fixtures';

test('task list', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.omar, '/tasks');
  await captureWithText(page, 'Renew the cargo insurance', 'tasks', 'open');
  await tapButton(page, /^Send Meridian our volumes/);
  await captureWithText(page, 'Source message', 'task', 'open');
  await tapButton(page, 'Edit');
  await captureWithText(page, 'Edit task', 'task', 'edit');
  await captureSubmissionStates(page, 'task-edit', 'Save', 'updateTask');
  await tapButton(page, 'Back');
  await tapButton(page, 'Mark as done');
  await captureWithText(page, 'Marked as done', 'task', 'done');
  await tapButton(page, 'Back');
  await page.getByRole('radio', { name: 'Done' }).tap();
  await captureWithText(page, 'Book the forklift inspection', 'tasks', 'done');
  await tapButton(page, 'Search');
  await page.getByRole('searchbox').fill('zeppelin');
  await captureWithText(page, 'No tasks match', 'tasks', 'no-matches');
  await tapButton(page, 'Show all tasks');
  await page.getByText('Book the forklift inspection').waitFor();
});

test('task states', async ({ demo, createPhone, openPhone }) => {
  const { helen, pawel } = demo.members;
  const uncachedPage = await createPhone(pawel);
  await captureLoadStates(uncachedPage, 'tasks', '/tasks', 'listTasks');
  await captureLoadStates(uncachedPage, 'task', `/tasks/${crypto.randomUUID()}`, 'getTask');
  await captureWithText(await openPhone(pawel, `/tasks/${crypto.randomUUID()}`), 'Not available', 'task', 'no-access');

  const page = await openPhone(pawel, '/tasks');
  await captureWithText(page, 'No open tasks', 'tasks', 'empty');
  const title = 'Reconcile the freight, customs and insurance charges of every battery shipment since last summer';
  await createAssignment(helen, pawel, { title, description: 'Start with the two shipments that were split.' });
  for (let index = 1; index <= 100; index++) await createTask(pawel, { title: `Check delivery note ${index}` });
  await page.getByRole('checkbox', { name: title }).waitFor();
  await captureWithText(page, 'Open · 99+', 'tasks', 'extremes');
  await enableAirplaneMode(page);
  await captureWithText(page, /^Offline/, 'tasks', 'offline');
  await tapButton(page, /^Reconcile/);
  await captureWithText(page, 'Needs connection', 'task', 'offline');
});

test('tasks of their creator', async ({ demo, openPhone }) => {
  const { omar, yuki } = demo.members;
  const { taskId } = await startSupport(omar, yuki, { description: 'The battery lasts 20 minutes.', priority: 'high' });
  const page = await openPhone(omar, `/tasks/${taskId}`);
  await captureWithText(page, 'Priority', 'task', 'support');
  await page.goto('/tasks');
  await page.getByRole('tab', { name: 'Assigned by me' }).tap();
  await captureWithText(page, 'Laptop replacement', 'tasks', 'assigned');
  await tapButton(page, 'New assignment');
  await tapButton(page, 'Create assignment');
  await page.getByRole('alert').first().waitFor();
  await captureScreen(page, 'task-new', 'invalid');
});

test('chips and cards', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.omar, '/chats');
  await tapButton(page, /Operations team/);
  await captureWithText(page, 'Assignment · Sofia Marchetti', 'conversation', 'chips');
  await openMessageMenu(page, 'Meridian needs our spring volumes by tomorrow.');
  await tapButton(page, 'Make assignment');
  await captureWithText(page, 'Create assignment', 'task', 'from-message');
  await tapButton(page, 'Back');
  await getMessageRows(page)
    .getByRole('button', { name: /^Annual leave/ })
    .tap();
  await page.locator('img').waitFor();
  await page.getByText('Substitute', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'document', 'leave');
});

test('process forms', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.sofia, '/chats');
  await tapButton(page, /Operations team/);
  await tapButton(page, 'Attach');
  await captureWithText(page, 'Start process', 'conversation', 'start-process');
  await tapButton(page, /^Start process/);
  await captureWithText(page, 'What do you need?', 'process', 'types');
  await tapButton(page, /^HR leave/);
  await selectDate(page, 'First day', '2030-04-22');
  await selectDate(page, 'Last day', '2030-04-26');
  await captureWithText(page, /not counting/, 'process', 'leave');
  await captureSubmissionStates(page, 'process', 'Send for approval', 'startLeaveProcess');

  await page.goto('/processes/new?type=finance_invoice&supplier=Karton%20Noord&invoiceNumber=KN-5531&amount=2,870');
  await tapButton(page, 'Send for approval');
  await captureWithText(page, /already submitted/, 'process', 'invoice-errors');
  await page.goto('/processes/new?type=support');
  await captureWithText(page, 'Priority', 'process', 'support');
  await page.goto('/processes/new?type=approval');
  await captureWithText(page, 'Add approver', 'process', 'approval');

  const { items } = await demo.members.sofia.api.listDocuments({ kind: 'leave', state: 'returned' });
  await page.goto(`/documents/${items[0]?.id}`);
  await page.locator('img').waitFor();
  await captureWithText(page, 'Correct and resubmit', 'document', 'leave-returned');
  await tapButton(page, 'Correct and resubmit');
  await captureWithText(page, /\d working days/, 'process', 'correction');
});

test('tracker', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.omar, '/tracker');
  await captureWithText(page, /In approval · \d/, 'tracker', 'groups');
  await enableAirplaneMode(page);
  await captureWithText(page, /^Offline/, 'tracker', 'offline');
  await disableAirplaneMode(page);
  await tapButton(page, /\d Over 5 days/);
  await page.getByRole('heading', { name: 'Over 5 days' }).waitFor();
  await captureScreen(page, 'tracker', 'stale');
  await tapButton(page, /^Label printer/);
  await captureWithText(page, 'Last change', 'tracker', 'item');
  await tapButton(page, 'Remind');
  await selectOption(page, 'All types', 'Leave');
  await captureWithText(page, 'Nothing matches', 'tracker', 'no-matches');
  await tapButton(page, 'Clear filters');
  await page.getByText(/In approval · \d/).waitFor();

  await captureWithText(await openPhone(demo.members.sofia, '/tracker'), 'Not available', 'tracker', 'no-access');
});

test('tracker states', async ({ stack, createPhone, openPhone }) => {
  const admin = await createWorkspace(stack);
  await captureLoadStates(await createPhone(admin), 'tracker', '/tracker', 'getTracker');
  await captureWithText(await openPhone(admin, '/tracker'), 'No work in progress', 'tracker', 'empty');
});
