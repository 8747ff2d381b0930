import { createWorkspace } from '@paraph/dev/api-actors';
import { sendMessage } from '@paraph/dev/chat-actors';
import { createTask, createWorkTeam } from '@paraph/dev/work-actors';

import { enableAirplaneMode } from '../support/airplane-mode';
import { getMessageRows, openMessageMenu } from '../support/conversation';
import { expect, test } from '../support/fixtures';
import { selectOption, tapButton } from '../support/forms';
import { holdRequests } from '../support/requests';
import { waitForStoredText } from '../support/storage';

test('acceptance 08: a message becomes a task in the assignee’s Tasks, linked to the message', async ({
  stack,
  openPhone,
}) => {
  const { manager, employee, colleague, chat } = await createWorkTeam(stack);
  await sendMessage(manager, chat, 'Ask Halden for 30-day terms');
  const creatorPage = await openPhone(employee, `/chats/${chat.id}`);
  const assigneePage = await openPhone(colleague, '/tasks');
  await expect(assigneePage.getByText('No open tasks')).toBeVisible();

  await openMessageMenu(creatorPage, 'Ask Halden for 30-day terms');
  await tapButton(creatorPage, 'Make task');
  await selectOption(creatorPage, 'Assignee', 'Tomas Reyes');
  await tapButton(creatorPage, 'Create task');

  await tapButton(assigneePage, /^Ask Halden for 30-day terms/);
  await tapButton(assigneePage, 'Open in Operations');
  await expect(getMessageRows(assigneePage, 'Ask Halden for 30-day terms')).toContainText('Task · You');
});

test('loads the chips of a conversation with one request', async ({ stack, createPhone }) => {
  const { employee, chat } = await createWorkTeam(stack);
  for (const text of ['First', 'Second', 'Third']) {
    await createTask(employee, { messageId: (await sendMessage(employee, chat, text)).id });
  }
  const page = await createPhone(employee);
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.goto('/chats');
  await page.getByText('Third').waitFor();
  // Connecting refetches every active query, so the chat opens only after a socket event has arrived.
  await sendMessage(employee, chat, 'Fourth');

  await page.getByText('Fourth').tap();

  await expect(getMessageRows(page, 'Task · You')).toHaveCount(3);
  expect(requestUrls.filter((url) => url.includes('/message-links'))).toHaveLength(1);
});

test('keeps the latest message in view when chips load after the messages', async ({ stack, createPhone }) => {
  const { employee, chat } = await createWorkTeam(stack);
  for (let index = 1; index <= 20; index++) {
    await createTask(employee, { messageId: (await sendMessage(employee, chat, `Message ${index}.`)).id });
  }
  const page = await createPhone(employee);
  const releaseRequests = await holdRequests(page, 'listMessageLinks');
  await page.goto(`/chats/${chat.id}`);
  await expect(getMessageRows(page, 'Message 20.')).toBeInViewport();

  await releaseRequests();

  await expect(getMessageRows(page, 'Message 20.').getByText('Task · You')).toBeInViewport();
});

test('opens a listed task offline after a cold start', async ({ stack, openPhone }) => {
  const admin = await createWorkspace(stack);
  await createTask(admin, { description: 'The policy ends in March.' });
  const page = await openPhone(admin, '/tasks');
  await page.getByRole('checkbox', { name: 'Renew cargo insurance' }).waitFor();

  await waitForStoredText(page, 'The policy ends in March.');
  await enableAirplaneMode(page);
  await page.reload();
  await tapButton(page, /^Renew cargo insurance/);

  await expect(page.getByText('The policy ends in March.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mark as done' })).toBeDisabled();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`shows a task that is due on 12 March on that day in ${timezoneId}`, async ({ stack, createPhone }) => {
    const admin = await createWorkspace(stack);
    await createTask(admin, { dueDate: '2021-03-12' });
    const page = await createPhone(admin);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', { timezoneId });

    await page.goto('/tasks');

    await expect(page.getByRole('button', { name: 'Fri 12 Mar 2021' })).toBeVisible();
  });
}
