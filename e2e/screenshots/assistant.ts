import { askAssistant } from '@paraph/dev/assistant-actors';
import { sendMessage } from '@paraph/dev/chat-actors';
import { runQuery } from '@paraph/dev/postgres';
import { createWorkTeam } from '@paraph/dev/work-actors';

import { enableAirplaneMode } from '../support/airplane-mode';
import { requestAnswer, sendRequest } from '../support/assistant';
import { tapButton } from '../support/forms';
import { failRequests, holdRequests } from '../support/requests';
import { captureScreen, test } from '../support/screenshot-fixtures';

const REQUESTS_BY_STATE = {
  day: 'Summarize my day',
  chats: 'Summarize the battery supply chat',
  events: 'What’s on my calendar next week?',
  mail: 'Any unread e-mail?',
  unsupported: 'Book me a flight to Oslo',
  question: 'Mark a task as done',
  'complete-task': 'The cargo insurance task is done',
  leave: 'I’m off from 26 to 30 April',
  'mail-draft': 'E-mail Viktor that the samples have arrived',
  'create-task': 'Create a task for Bram to count the pallets by Tuesday',
};

test('answers and cards', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.omar, '/assistant');
  await page.getByText('How can I help?').waitFor();
  await captureScreen(page, 'assistant', 'empty');

  await requestAnswer(page, 'What’s waiting on me? And tell Viktor we’ll pay on Monday.');
  await captureScreen(page, 'assistant', 'default');

  await tapButton(page, 'Edit');
  await page.getByLabel('Your reply').waitFor();
  await captureScreen(page, 'assistant', 'edit-draft');

  await tapButton(page, 'Done');
  await tapButton(page, 'Send drafted reply');
  await page.getByText('Message sent').waitFor();
  await tapButton(page, /^Show \d+ more/);
  await captureScreen(page, 'assistant', 'sent');

  for (const [state, text] of Object.entries(REQUESTS_BY_STATE)) {
    await requestAnswer(page, text);
    await captureScreen(page, 'assistant', state);
  }

  await enableAirplaneMode(page);
  await page.getByText('Offline').filter({ visible: true }).first().waitFor();
  await captureScreen(page, 'assistant', 'offline');
});

test('loading and failures', async ({ stack, createPhone }) => {
  const { employee, colleague, chat } = await createWorkTeam(stack);
  const message = await sendMessage(colleague, chat);
  await askAssistant(employee, 'Catch me up on my chats');
  await colleague.api.deleteMessage({ messageId: message.id });
  await askAssistant(employee, 'When is my next meeting?');
  await runQuery(stack.databaseUrl, "UPDATE assistant_messages SET model_status = 'failed' WHERE sequence_number = 2");

  const page = await createPhone(employee);
  const stopFailing = await failRequests(page, 'listAssistantMessages');
  const releaseList = await holdRequests(page, 'listAssistantMessages');
  await page.goto('/assistant');
  await page.getByLabel('Ask about your work').waitFor();
  await captureScreen(page, 'assistant', 'loading');

  await releaseList();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'assistant', 'failed');

  await stopFailing();
  await tapButton(page, 'Retry');
  await page.getByRole('button', { name: 'Connect a calendar' }).waitFor();
  await failRequests(page, 'askAssistant');
  const releaseRequest = await holdRequests(page, 'askAssistant');
  await sendRequest(page, 'Contracts from Tomas last month');
  await page.getByText('Sending…').waitFor();
  await captureScreen(page, 'assistant', 'sending');

  await releaseRequest();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'assistant', 'rejected');

  await tapButton(page, 'Clear chat');
  await page.getByText('Clear this chat?').waitFor();
  await captureScreen(page, 'assistant', 'clear');
});
