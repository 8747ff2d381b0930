import { createDocumentInApproval, getHistory } from '@paraph/dev/document-actors';
import { createLegalTeam, createPolicy, createPolicyPdf, sendContract } from '@paraph/dev/policy-actors';

import { sendText } from '../support/conversation';
import { chooseFile } from '../support/files';
import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/forms';

test('acceptance 06: the legal agent answers in the thread with findings, and the document is unchanged', async ({
  stack,
  openPhone,
}) => {
  const { admin, employee, chat } = await createLegalTeam(stack);
  await createPolicy(admin);
  const contract = await sendContract(employee, chat);
  const document = await createDocumentInApproval(employee, [admin], { attachmentId: contract.attachments[0]?.id });
  const expectedHistory = await getHistory(employee, document);
  const approverPage = await openPhone(admin, '/approvals');
  const page = await openPhone(employee, `/chats/${chat.id}/threads/${contract.id}`);

  await sendText(page, '@legal review this');

  await expect(page.getByText('3 policy rules checked · 2 findings')).toBeVisible();
  await expect(page.getByText('The liability of the Customer under this Agreement shall be unlimited.')).toBeVisible();
  await expect(approverPage.getByText('1 high risk')).toBeVisible();
  expect((await employee.api.getDocument({ documentId: document.id })).state).toBe('in_approval');
  expect(await getHistory(employee, document)).toEqual(expectedHistory);
});

test('acceptance 07: without policies, the legal agent says that none are set', async ({ stack, openPhone }) => {
  const { employee, chat } = await createLegalTeam(stack);
  const contract = await sendContract(employee, chat);
  const page = await openPhone(employee, `/chats/${chat.id}/threads/${contract.id}`);

  await sendText(page, '@legal review this');

  await expect(page.getByText('No policies are set')).toBeVisible();
});

test('an admin uploads a policy, deletes a rule and removes the policy', async ({ stack, openPhone }) => {
  const page = await openPhone((await createLegalTeam(stack)).admin, '/settings/policies');
  const file = { name: 'Contracting policy.pdf', mimeType: 'application/pdf', content: createPolicyPdf() };

  await tapButton(page, 'Upload a policy');
  await chooseFile(page.getByRole('button', { name: 'PDF: Choose a file' }), file);
  await expect(page.getByLabel('Title')).toHaveValue('Contracting policy');
  await tapButton(page, 'Add policy');
  await expect(page.getByText('Used in legal reviews')).toBeVisible();
  await stack.waitForJobs();

  await tapButton(page, /^Payment terms/);
  await page.getByRole('textbox', { name: 'Period' }).fill('45');
  await tapButton(page, 'Delete rule');
  await tapButton(page, 'Delete');
  await expect(page.getByRole('tab', { name: 'Rules · 2' })).toBeVisible();

  await tapButton(page, 'Remove policy');
  await tapButton(page, 'Remove');
  await expect(page.getByText('No policies yet')).toBeVisible();
});
