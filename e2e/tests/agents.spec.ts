import { askAgent } from '@paraph/dev/agent-actors';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { connectMailbox } from '@paraph/dev/mail-actors';
import { createWorkTeam, getWaitingDocument } from '@paraph/dev/work-actors';

import { getComposerField, getMessageRows, sendText } from '../support/conversation';
import { expect, test } from '../support/fixtures';
import { selectOption, tapButton } from '../support/forms';

test('the HR agent asks for the last day and prefills a leave request, unseen by the chat', async ({
  stack,
  openPhone,
}) => {
  const { manager, employee, colleague, chat } = await createWorkTeam(stack);
  const page = await openPhone(employee, `/chats/${chat.id}`);
  const colleaguePage = await openPhone(colleague, `/chats/${chat.id}`);

  await getComposerField(page).fill('@');
  await tapButton(page, 'Mention hr');
  await expect(page.getByText('Everyone in this chat sees what you type')).toBeVisible();
  await sendText(page, '@hr I’m off from 4 February 2030');
  await tapButton(page, /^See the agent’s answer/);
  await expect(page.getByText('When does it end?')).toBeVisible();

  await sendText(page, 'until Friday');
  await expect(getMessageRows(page, 'Annual leave')).toContainText(/Working days5.*ApproverPriya Nair/);
  await tapButton(page, 'Review and send');
  await tapButton(page, 'Send for approval');

  await expect(page.getByRole('button', { name: 'Open document' })).toBeVisible();
  expect((await getWaitingDocument(manager)).title).toBe('Annual leave, 4–8 February 2030');
  await tapButton(colleaguePage, /^See the agent’s answer/);
  await expect(getMessageRows(colleaguePage, 'Replied privately')).toHaveCount(2);
});

test('the records agent suggests how to register a mail, and a tap registers it', async ({ stack, openPhone }) => {
  const { employee, colleague } = await createWorkTeam(stack);
  const content = Buffer.from(await createPdf('Invoice number 0142. For Priya Nair. Total due: EUR 18,420.00'));
  await stack.mailProvider.addAccount(employee.email, [
    {
      from: 'jonas@brandt.example',
      subject: 'December freight',
      text: 'Attached.',
      attachments: [{ filename: '0142.pdf', content }],
    },
  ]);
  const [mail] = await connectMailbox(employee);
  const page = await openPhone(employee, `/mail/${mail?.id}`);

  await tapButton(page, 'Register');
  await page.getByRole('button', { name: 'Owner: Priya Nair' }).waitFor();
  expect((await employee.api.listDocuments({})).items).toEqual([]);
  await selectOption(page, 'Owner', 'Tomas Reyes');
  await tapButton(page, 'Register as invoice');
  await tapButton(page, 'Open document');

  await expect(page).toHaveURL(/\/documents\//);
  expect((await colleague.api.listDocuments({})).items).toMatchObject([
    { title: 'December freight', kind: 'invoice', state: 'registered', ownerId: colleague.id },
  ]);
});

test('a card shows the answer although no event follows its running state', async ({ stack, createPhone }) => {
  const { employee, chat } = await createWorkTeam(stack);
  const run = await askAgent(employee, chat, '@hr sick today');
  const page = await createPhone(employee);
  await page.route('**/agent-run', (route) =>
    route.fulfill({ json: { agent: 'hr', run: { ...run, status: 'running' } } }),
  );
  await page.goto(`/chats/${chat.id}/threads/${run.triggerMessageId}`, { waitUntil: 'networkidle' });
  await page.getByText('Working on it…').waitFor();

  await page.unroute('**/agent-run');

  await expect(page.getByRole('button', { name: 'Review and send' })).toBeVisible();
});
