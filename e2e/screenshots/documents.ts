import { addMember, createWorkspace, type MemberActor } from '@paraph/dev/api-actors';
import { createGroup, sendMessage } from '@paraph/dev/chat-actors';
import { createDocumentInApproval, uploadDocumentFile } from '@paraph/dev/document-actors';
import { createPdf } from '@paraph/dev/fixtures/pdf';

import { enableAirplaneMode } from '../support/airplane-mode';
import { captureLoadStates, captureSubmissionStates } from '../support/common-states';
import { uploadPdf } from '../support/documents';
import { getButton, selectOption } from '../support/forms';
import { holdElement } from '../support/gestures';
import { captureScreen, captureWithText, expect, test } from '../support/screenshot-fixtures';

const LONG_NAME = 'Maria-Magdalena van der Westhuizen-Papadopoulou';
const LONG_TITLE =
  'Framework agreement on the collection, refurbishment and recycling of lithium battery packs in the Benelux';

async function getDocumentPath(viewer: MemberActor, title: string): Promise<string> {
  const { items } = await viewer.api.listDocuments({ query: title });
  return `/documents/${items.find((document) => document.title === title)?.id}`;
}

test('approvals', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.omar, '/approvals');
  await page.getByRole('tab', { name: 'Decided' }).tap();
  await captureWithText(page, 'You returned', 'approvals', 'decided');
  await page.getByRole('tab', { name: /^Waiting/ }).tap();
  await captureWithText(page, 'Motor supply agreement', 'approvals', 'waiting');

  const touch = await holdElement(getButton(page, /Motor supply agreement/), 0.2);
  await touch.moveBy(125, 0);
  await captureScreen(page, 'approvals', 'swipe');
  await touch.moveBy(-125, 0);
  await touch.release();

  await enableAirplaneMode(page);
  await captureWithText(page, 'Needs connection', 'approvals', 'offline');
});

test('approvals of an employee', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.sofia, '/approvals');
  await captureWithText(page, 'Nothing to approve', 'approvals', 'empty');
  await page.getByRole('tab', { name: 'Sent by me' }).tap();
  await captureWithText(page, 'With Omar Haddad', 'approvals', 'sent');
});

test('approvals with long names and 100 documents', async ({ stack, openPhone }) => {
  const admin = await createWorkspace(stack);
  const page = await openPhone(admin, '/documents');
  await captureWithText(page, 'No documents yet', 'documents', 'empty');

  const owner = await addMember(stack, admin, { displayName: LONG_NAME });
  await page.goto('about:blank');
  const attachmentId = await uploadDocumentFile(owner);
  const amount = { minorUnits: 1_234_567_890, currency: 'EUR' } as const;
  for (let index = 0; index < 100; index++) {
    await createDocumentInApproval(owner, [admin], { title: LONG_TITLE, attachmentId, amount });
  }
  await page.goto('/approvals');
  await captureWithText(page, 'Step 1 of 1', 'approvals', 'extremes');
  await getButton(page, /^Framework/)
    .first()
    .tap();
  await captureWithText(page, 'Your turn', 'document', 'extremes');
  await page.goto('/documents');
  await captureWithText(page, 'Maria-Magdalena', 'documents', 'extremes');
  await page.goto('/tracker');
  await captureWithText(page, 'In approval · 100', 'tracker', 'extremes');
});

test('document screens while loading and after a failure', async ({ demo: { members }, createPhone }) => {
  const documentPath = await getDocumentPath(members.omar, 'Motor supply agreement');
  const uncachedPage = await createPhone(members.omar);
  await captureLoadStates(uncachedPage, 'approvals', '/approvals', 'listDocuments');
  await captureLoadStates(uncachedPage, 'documents', '/documents', 'listDocuments');
  await captureLoadStates(await createPhone(members.omar), 'document', documentPath, 'getDocument');
  await captureLoadStates(
    uncachedPage,
    'document-changes',
    `${documentPath}/changes?versionNumber=2`,
    'getVersionChanges',
  );
});

test('document for an approver', async ({ demo: { members }, openPhone }) => {
  const page = await openPhone(members.omar, await getDocumentPath(members.omar, 'Motor supply agreement'));
  await page.locator('img').waitFor();
  await captureWithText(page, 'Your turn', 'document', 'overview');

  await page.getByRole('tab', { name: 'History' }).tap();
  await captureWithText(page, 'created the document', 'document', 'history');
  await page.getByRole('tab', { name: 'Versions' }).tap();
  await captureWithText(page, 'Current', 'document', 'versions');
  await getButton(page, /What changed/).tap();
  await captureWithText(page, 'changed passages', 'document-changes', 'content');

  await getButton(page, 'Back').tap();
  await getButton(page, 'More actions').tap();
  await captureWithText(page, 'Reject', 'document', 'menu');
  await getButton(page, 'Reassign to a colleague').tap();
  await expect(getButton(page, 'Reassign step')).toBeInViewport({ ratio: 1 });
  await selectOption(page, 'Colleague', 'Helen Okafor');
  await captureScreen(page, 'document', 'reassign');
  await page.reload();
  await getButton(page, 'Return').tap();
  await expect(getButton(page, 'Return to owner')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Return to owner').tap();
  await captureWithText(page, 'Add a comment for the owner.', 'document-return', 'invalid');
  await page.getByRole('textbox').fill('Please cap the liability at 12 months of fees.');
  await captureSubmissionStates(page, 'document-return', 'Return to owner', 'returnDocument');

  await enableAirplaneMode(page);
  await page.reload();
  await captureWithText(page, 'Needs connection', 'document', 'offline');
});

test('document for its owner', async ({ demo: { members }, openPhone }) => {
  const { sofia, pawel } = members;
  const page = await openPhone(sofia, await getDocumentPath(sofia, 'Supplier visit to Porto'));
  await captureWithText(page, 'frame makers', 'document', 'returned');
  await getButton(page, 'Upload a new version').tap();
  await uploadPdf(page, 'Supplier visit v2.pdf', await createPdf());
  await captureWithText(page, 'Omar Haddad', 'document-new-version', 'filled');
  await captureSubmissionStates(page, 'document-new-version', 'Upload version', 'addDocumentVersion');

  await page.goto(await getDocumentPath(sofia, 'Letter to tyre suppliers'));
  await captureWithText(page, 'Dear supplier', 'document', 'draft');
  await getButton(page, 'More actions').tap();
  await getButton(page, 'Edit details').tap();
  await captureWithText(page, 'Amount (optional)', 'document-edit', 'filled');
  await captureSubmissionStates(page, 'document-edit', 'Save', 'updateDocument');
  await getButton(page, 'Back').tap();
  await getButton(page, 'More actions').tap();
  await getButton(page, 'Archive').tap();
  await captureWithText(page, 'Archive this document?', 'document', 'archive');
  await getButton(page, 'Archive document').tap();
  await captureWithText(page, /^Restore$/, 'document', 'archived');

  await page.goto(await getDocumentPath(sofia, 'Motor supply agreement'));
  await page.locator('img').waitFor();
  await captureWithText(page, 'Remind Omar', 'document', 'submitted');
  await page.goto(await getDocumentPath(pawel, 'Invoice A-0877'));
  await captureWithText(page, 'Not available', 'document', 'no-access');
});

test('documents list and forms', async ({ demo: { members }, openPhone }) => {
  const page = await openPhone(members.omar, '/documents');
  await captureWithText(page, 'Climate chamber rental', 'documents', 'content');
  await selectOption(page, 'Any kind', 'Contract');
  await page.getByRole('searchbox').fill('loading docks');
  await page.getByText('Motor supply agreement').filter({ visible: true }).waitFor({ state: 'detached' });
  await captureScreen(page, 'documents', 'search');
  await page.getByRole('searchbox').fill('zeppelin');
  await captureWithText(page, 'No documents match', 'documents', 'no-matches');

  await getButton(page, 'New').tap();
  await uploadPdf(page, 'Invoice 7731.pdf', await createPdf());
  await page.getByLabel('Amount (optional)').fill('12,500');
  await captureWithText(page, 'Do you mean', 'document-new', 'ambiguous-amount');
  await getButton(page, '€12,500.00').tap();
  await captureSubmissionStates(page, 'document-new', 'Create document', 'createDocument');
  await getButton(page, 'Create document').tap();
  await page.locator('img').waitFor();
  await captureScreen(page, 'document', 'created');
  await getButton(page, 'Submit for approval').tap();
  await selectOption(page, 'Add approver', 'Claire Dubois');
  await selectOption(page, 'Add approver', 'Paweł Zieliński');
  await captureScreen(page, 'document-submit', 'filled');
  await captureSubmissionStates(page, 'document-submit', 'Start approval', 'submitDocument');

  const text = 'Request to replace the torque wrenches\nFour of our six wrenches failed calibration this week.';
  const message = await sendMessage(members.yuki, await createGroup(members.yuki, [members.omar]), text);
  await page.goto(`/documents/new?messageId=${message.id}`);
  await captureWithText(page, 'failed calibration', 'document-new', 'from-message');
});

test('approval settings', async ({ demo: { members }, openPhone }) => {
  const page = await openPhone(members.ingrid, '/settings/approval-templates');
  await captureWithText(page, 'Helen Okafor above', 'approval-templates', 'content');
  await getButton(page, /^Invoice\s*The owner/).tap();
  await captureWithText(page, 'Step 2', 'approval-template', 'content');
  await captureSubmissionStates(page, 'approval-template', 'Save template', 'saveApprovalTemplate');

  await page.goto('/settings/delegation');
  await captureWithText(page, 'First day', 'delegation', 'empty');
  const year = new Date().getFullYear() + 1;
  await members.ingrid.api.saveDelegation({
    delegateId: members.helen.id,
    firstDay: `${year}-07-05`,
    lastDay: `${year}-07-23`,
  });
  await page.reload();
  await captureWithText(page, 'Helen Okafor decides', 'delegation', 'planned');
  await captureSubmissionStates(page, 'delegation', 'Save delegation', 'saveDelegation');

  const employeePage = await openPhone(members.sofia, '/settings/approval-templates');
  await captureWithText(employeePage, 'Not available', 'approval-templates', 'no-access');
});
