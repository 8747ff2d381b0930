import { sendFile, sendMessage } from '@paraph/dev/chat-actors';
import { getPendingStepInput, returnPendingStep } from '@paraph/dev/document-actors';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { createWorkTeam, getWaitingDocument } from '@paraph/dev/work-actors';
import type { Locator, Page } from '@playwright/test';

import { getMessageRows, openMessageMenu } from '../support/conversation';
import { chooseFile } from '../support/files';
import { expect, test } from '../support/fixtures';
import { selectDate, selectOption, tapButton } from '../support/forms';

function getCard(page: Page, title: string): Locator {
  return getMessageRows(page).getByRole('button', { name: new RegExp(`^${title}`) });
}

async function openProcessForm(page: Page, messageText: string, typeName: RegExp): Promise<void> {
  await openMessageMenu(page, messageText);
  await tapButton(page, 'Start process');
  await tapButton(page, typeName);
}

test('HR leave from the composer is returned, corrected and approved, unseen by the chat', async ({
  stack,
  openPhone,
}) => {
  const { manager, employee, colleague, chat } = await createWorkTeam(stack);
  const page = await openPhone(employee, `/chats/${chat.id}`);
  const colleaguePage = await openPhone(colleague, `/chats/${chat.id}`);

  await tapButton(page, 'Attach');
  await tapButton(page, /^Start process/);
  await tapButton(page, /^HR leave/);
  await selectDate(page, 'First day', '2030-02-04');
  await selectDate(page, 'Last day', '2030-02-10');
  await tapButton(page, 'Send for approval');
  await expect(getCard(page, 'Annual leave')).toContainText(/5 working days.*Waiting.*With Priya Nair/);

  await returnPendingStep(manager, await getWaitingDocument(manager), 'Please be back on Thursday.');
  await getCard(page, 'Annual leave').tap();
  await tapButton(page, 'Correct and resubmit');
  await selectDate(page, 'Last day', '2030-02-06');
  await tapButton(page, 'Resubmit');
  await expect(page.getByRole('heading', { name: 'Annual leave, 4–6 February 2030' })).toBeVisible();
  await tapButton(page, 'Back');
  await manager.api.approveDocument(getPendingStepInput(await getWaitingDocument(manager)));

  await expect(getCard(page, 'Annual leave')).toContainText(/3 working days.*Done/);
  await expect(getMessageRows(colleaguePage)).toContainText('Started a process');
  await expect(colleaguePage.getByText(/leave/i)).toHaveCount(0);
});

test('a finance invoice from a file in the chat is approved', async ({ stack, openPhone }) => {
  const { admin, manager, employee, colleague, chat } = await createWorkTeam(stack);
  await admin.api.saveApprovalTemplate({ kind: 'invoice', steps: [{ approverId: null, aboveAmount: null }] });
  await sendFile(colleague, chat, { fileName: 'Freight.pdf', content: await createPdf(), text: 'December freight' });
  const page = await openPhone(employee, `/chats/${chat.id}`);
  const managerPage = await openPhone(manager, `/chats/${chat.id}`);

  await openProcessForm(page, 'December freight', /^Finance invoice/);
  await page.getByRole('textbox', { name: 'Supplier' }).fill('Brandt Logistik');
  await page.getByRole('textbox', { name: 'Invoice number' }).fill('0142');
  await page.getByRole('textbox', { name: 'Amount' }).fill('1 234,50');
  await selectDate(page, 'Due date', '2030-03-12');
  await tapButton(page, 'Send for approval');
  await getCard(managerPage, 'Invoice 0142').tap();
  await tapButton(managerPage, 'Approve');

  await expect(getCard(page, 'Invoice 0142')).toContainText(/1,234\.50.*Done/);
});

test('a support request with a file is completed by its assignee', async ({ stack, openPhone }) => {
  const { employee, colleague, chat } = await createWorkTeam(stack);
  await sendMessage(employee, chat, 'My laptop won’t charge');
  const page = await openPhone(employee, `/chats/${chat.id}`);
  const assigneePage = await openPhone(colleague, '/tasks');

  await openProcessForm(page, 'My laptop won’t charge', /^Support request/);
  await selectOption(page, 'Assignee', 'Tomas Reyes');
  await tapButton(page, /^Files/);
  const file = { name: 'Receipt.pdf', mimeType: 'application/pdf', content: await createPdf() };
  await chooseFile(page.getByRole('button', { name: /^Document A file/ }), file);
  await page.getByRole('button', { name: 'Remove Receipt.pdf' }).waitFor();
  await tapButton(page, 'Send request');
  await tapButton(assigneePage, /^My laptop won’t charge/);
  await expect(assigneePage.getByText('Receipt.pdf')).toBeVisible();
  await tapButton(assigneePage, 'Mark as done');

  await expect(getCard(page, 'My laptop won’t charge')).toContainText('Done');
});

test('an approval of a message’s text is rejected', async ({ stack, openPhone }) => {
  const { manager, employee, chat } = await createWorkTeam(stack);
  await sendMessage(employee, chat, 'A stand at the trade fair');
  const page = await openPhone(employee, `/chats/${chat.id}`);

  await openProcessForm(page, 'A stand at the trade fair', /^Approval Get a decision/);
  await selectOption(page, 'Add approver', 'Priya Nair');
  await tapButton(page, 'Send for approval');
  await expect(getCard(page, 'A stand at the trade fair')).toContainText('Waiting');
  const step = getPendingStepInput(await getWaitingDocument(manager));
  await manager.api.rejectDocument({ ...step, comment: 'Not this year.' });

  await expect(getCard(page, 'A stand at the trade fair')).toContainText('Rejected');
});
