import { askAssistant } from '@paraph/dev/assistant-actors';
import { createDocumentInApproval } from '@paraph/dev/document-actors';
import { connectMailbox } from '@paraph/dev/mail-actors';
import { createWorkTeam } from '@paraph/dev/work-actors';

import { enableAirplaneMode } from '../support/airplane-mode';
import { requestAnswer, waitForAnswer } from '../support/assistant';
import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/forms';
import { waitForStoredText } from '../support/storage';

test('sends an edited chat draft only after its tap', async ({ stack, openPhone }) => {
  const { employee, colleague } = await createWorkTeam(stack);
  const { id: conversationId } = await colleague.api.openDirectConversation({ memberId: employee.id });
  const listMessages = async () => (await colleague.api.listMessages({ conversationId })).messages;
  const page = await openPhone(employee, '/assistant');

  await requestAnswer(page, 'Tell Tomas we’ll pay on Monday');
  await tapButton(page, 'Edit');
  await page.getByLabel('Your reply').fill('We’ll pay on Tuesday.');
  await tapButton(page, 'Done');
  expect(await listMessages()).toEqual([]);
  await tapButton(page, 'Send drafted reply');
  await expect(page.getByText('Message sent')).toBeVisible();
  expect(await listMessages()).toMatchObject([{ authorId: employee.id, text: 'We’ll pay on Tuesday.' }]);
});

test('sends a mail draft only after its tap', async ({ stack, openPhone }) => {
  const { employee } = await createWorkTeam(stack);
  const mail = { from: 'Jonas Brandt <jonas@brandt.example>', subject: 'Delivery date', text: 'Is Monday possible?' };
  await stack.mailProvider.addAccount(employee.email, [mail]);
  await connectMailbox(employee);
  const page = await openPhone(employee, '/assistant');

  await requestAnswer(page, 'E-mail Jonas that Monday suits us');
  await page.getByText('To jonas@brandt.example').waitFor();
  expect(stack.mailbox.getEmails('jonas@brandt.example')).toEqual([]);
  await tapButton(page, 'Send drafted reply');
  await expect(page.getByText('Reply sent')).toBeVisible();
  expect(stack.mailbox.getEmails('jonas@brandt.example')).toMatchObject([{ subject: 'Re: Delivery date' }]);
});

test('completes a task that it has created, from cards', async ({ stack, openPhone }) => {
  const { employee } = await createWorkTeam(stack);
  const page = await openPhone(employee, '/assistant');

  await requestAnswer(page, 'Remind me to call the landlord tomorrow');
  await tapButton(page, 'Create task');
  await expect(page.getByText('Task created')).toBeVisible();

  await requestAnswer(page, 'Mark the landlord task as done');
  await tapButton(page, 'Complete task');
  await expect(page.getByText('Task completed')).toBeVisible();
  expect((await employee.api.listTasks({ status: 'done' })).items).toMatchObject([{ title: 'Call the landlord' }]);
});

test('requests leave from a card', async ({ stack, openPhone }) => {
  const { employee, manager } = await createWorkTeam(stack);
  const page = await openPhone(employee, '/assistant');

  await requestAnswer(page, 'I’m off from 4 to 8 February 2030');
  await tapButton(page, 'Review and send');
  await tapButton(page, 'Send for approval');
  await expect(page.getByTestId('assistant-message').getByText('Leave requested')).toBeVisible();
  const { items } = await manager.api.listDocuments({ scope: 'waiting' });
  expect(items).toMatchObject([{ title: 'Annual leave, 4–8 February 2030' }]);
});

test('opens a document from an answer that another device asked for, and keeps it offline', async ({
  stack,
  openPhone,
}) => {
  const { employee, manager } = await createWorkTeam(stack);
  await createDocumentInApproval(employee, [manager]);
  const page = await openPhone(manager, '/assistant');
  await page.getByText('How can I help?').waitFor();

  await askAssistant(manager, 'What is waiting on me?');
  await waitForAnswer(page, 'What is waiting on me?');
  await tapButton(page, 'Open document');
  await expect(page.getByRole('heading', { name: 'Supply agreement' })).toBeVisible();

  await tapButton(page, 'Back');
  await page.waitForURL('**/assistant');
  await waitForStoredText(page, 'One document waits for your approval.');
  await enableAirplaneMode(page);
  await page.reload();
  await expect(page.getByText('One document waits for your approval.')).toBeVisible();
});
