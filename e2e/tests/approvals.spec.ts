import { createGroup, sendFile } from '@paraph/dev/chat-actors';
import { createApprovalTeam, createDocumentInApproval, getHistory } from '@paraph/dev/document-actors';
import { createPdf } from '@paraph/dev/fixtures/pdf';

import { uploadPdf } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { getButton, selectOption } from '../support/forms';
import { swipeElement } from '../support/gestures';

test('acceptance 04: Return needs a comment', async ({ stack, openPhone }) => {
  const { owner, firstApprover } = await createApprovalTeam(stack);
  const document = await createDocumentInApproval(owner, [firstApprover]);
  const page = await openPhone(firstApprover, `/documents/${document.id}`);

  await getButton(page, 'Return').tap();
  await getButton(page, 'Return to owner').tap();
  await expect(page.getByText('Add a comment for the owner.')).toBeVisible();
  expect((await owner.api.getDocument({ documentId: document.id })).state).toBe('in_approval');

  await page.getByLabel('Comment').fill('Cap the liability at one year of fees.');
  await getButton(page, 'Return to owner').tap();
  await expect(page.getByText('Returned', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'History' }).tap();
  const latestEvent = page.getByRole('listitem').first();
  await expect(latestEvent).toContainText('Tomas Reyes returned version 1');
  await expect(latestEvent).toContainText('Cap the liability at one year of fees.');
});

test('acceptance 05: two approvals approve the document and add two history entries', async ({ stack, openPhone }) => {
  const { owner, firstApprover, secondApprover } = await createApprovalTeam(stack);
  const document = await createDocumentInApproval(owner, [firstApprover, secondApprover]);
  const earlierEvents = await getHistory(owner, document);
  const firstPage = await openPhone(firstApprover, '/approvals');
  const secondPage = await openPhone(secondApprover, '/approvals');
  await expect(secondPage.getByText('Nothing to approve')).toBeVisible();

  await swipeElement(getButton(firstPage, /Supply agreement/), 'right');
  await expect(firstPage.getByText('Nothing to approve')).toBeVisible();

  await getButton(secondPage, /Supply agreement/).tap();
  await secondPage.getByRole('tab', { name: 'History' }).tap();
  await getButton(secondPage, 'Approve').tap();

  await expect(secondPage.getByText('Approved', { exact: true })).toBeVisible();
  await expect(secondPage.getByRole('listitem').filter({ hasText: 'approved version 1' })).toHaveCount(2);
  expect((await getHistory(owner, document)).slice(earlierEvents.length)).toMatchObject([
    { action: 'approved', actorName: 'Tomas Reyes', toState: 'in_approval' },
    { action: 'approved', actorName: 'Priya Nair', toState: 'approved' },
  ]);
});

test('a PDF from a chat is submitted, returned with a swipe and revised', async ({ stack, openPhone }) => {
  const { owner, firstApprover } = await createApprovalTeam(stack);
  const group = await createGroup(owner, [firstApprover]);
  const content = await createPdf('Payment is due in fifteen days.');
  const message = await sendFile(owner, group, { fileName: 'Supply agreement.pdf', content });
  const ownerPage = await openPhone(owner, `/documents/new?messageId=${message.id}`);
  const approverPage = await openPhone(firstApprover, '/approvals');

  await getButton(ownerPage, 'Create document').tap();
  await getButton(ownerPage, 'Submit for approval').tap();
  await selectOption(ownerPage, 'Add approver', 'Tomas Reyes');
  await getButton(ownerPage, 'Start approval').tap();

  await swipeElement(getButton(approverPage, /Supply agreement/), 'left');
  await approverPage.getByLabel('Comment').fill('We need thirty days.');
  await getButton(approverPage, 'Return to owner').tap();

  await expect(ownerPage.getByText('We need thirty days.', { exact: true })).toBeVisible();
  await getButton(ownerPage, 'Upload a new version').tap();
  await uploadPdf(ownerPage, 'Supply agreement v2.pdf', await createPdf('Payment is due in thirty days.'));
  await getButton(ownerPage, 'Upload version').tap();

  await getButton(approverPage, /Supply agreement/).tap();
  await getButton(approverPage, /What changed/).tap();
  await expect(approverPage.getByLabel('Payment is due in (removed: fifteen) (added: thirty) days.')).toBeVisible();
});
