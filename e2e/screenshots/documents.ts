import type { MemberActor } from '@paraph/dev/api-actors';
import { createGroup, sendMessage } from '@paraph/dev/chat-actors';
import { createDocumentInApproval } from '@paraph/dev/document-actors';
import { createPdf } from '@paraph/dev/fixtures/pdf';

import { enableAirplaneMode } from '../support/airplane-mode';
import { uploadPdf } from '../support/documents';
import { getButton, selectOption } from '../support/forms';
import { holdElement } from '../support/gestures';
import { failRequests, holdRequests } from '../support/requests';
import { captureScreen, captureWithText, test } from '../support/screenshot-fixtures';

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
  await failRequests(page, 'listDocuments');
  await page.getByRole('tab', { name: 'Decided' }).tap();
  await captureWithText(page, 'Retry', 'approvals', 'error');
});

test('document for an approver', async ({ demo: { members }, createPhone }) => {
  const page = await createPhone(members.omar);
  const releaseRequests = await holdRequests(page, 'getDocument');
  await page.goto(await getDocumentPath(members.omar, 'Motor supply agreement'));
  await captureWithText(page, 'Back', 'document', 'loading');
  await releaseRequests();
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
  await selectOption(page, 'Colleague', 'Helen Okafor');
  await captureScreen(page, 'document', 'reassign');
  await page.reload();
  await getButton(page, 'Return').tap();
  await captureWithText(page, 'Return for revision', 'document', 'return');
  await getButton(page, 'Return to owner').tap();
  await captureWithText(page, 'Add a comment for the owner.', 'document', 'return-invalid');
});

test('document for its owner', async ({ demo: { members }, openPhone }) => {
  const { sofia, pawel } = members;
  const page = await openPhone(sofia, await getDocumentPath(sofia, 'Supplier visit to Porto'));
  await captureWithText(page, 'frame makers', 'document', 'returned');
  await getButton(page, 'Upload a new version').tap();
  await uploadPdf(page, 'Supplier visit v2.pdf', await createPdf());
  await captureWithText(page, 'Omar Haddad', 'document-new-version', 'filled');

  await page.goto(await getDocumentPath(sofia, 'Letter to tyre suppliers'));
  await captureWithText(page, 'Dear supplier', 'document', 'draft');
  await getButton(page, 'More actions').tap();
  await getButton(page, 'Archive').tap();
  await captureWithText(page, 'Archive this document?', 'document', 'archive');
  await getButton(page, 'Archive document').tap();
  await captureWithText(page, /^Restore$/, 'document', 'archived');

  const title =
    'Framework agreement on the collection, refurbishment and recycling of lithium battery packs in the Benelux';
  const longDocument = await createDocumentInApproval(sofia, [pawel], { title, content: await createPdf(title) });
  await page.goto(`/documents/${longDocument.id}`);
  await captureWithText(page, 'Waiting since', 'document', 'long-title');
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
  await getButton(page, 'Create document').tap();
  await page.locator('img').waitFor();
  await captureScreen(page, 'document', 'created');
  await getButton(page, 'Submit for approval').tap();
  await selectOption(page, 'Add approver', 'Claire Dubois');
  await selectOption(page, 'Add approver', 'Paweł Zieliński');
  await captureScreen(page, 'document-submit', 'filled');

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
});
