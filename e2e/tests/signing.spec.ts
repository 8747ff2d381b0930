import { addMember } from '@paraph/dev/api-actors';
import type { DevStack } from '@paraph/dev/dev-stack';
import { createApprovalTeam, createApprovedDocument, getHistory } from '@paraph/dev/document-actors';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { createCounterparty, getSigningUrl, requestSignatures } from '@paraph/dev/signing-actors';

import { chooseFile } from '../support/files';
import { expect, test } from '../support/fixtures';
import {
  confirmWithCode,
  drawSignature,
  fillCounterparty,
  getSealedPdf,
  openLatestEmail,
  verifyFile,
} from '../support/signing';

const COUNTERPARTY_EMAIL = 'jonas@brandt.example';

async function createContract(stack: DevStack) {
  const team = await createApprovalTeam(stack);
  const document = await createApprovedDocument(team.owner, team.firstApprover, { content: await createPdf() });
  return { ...team, document };
}

test('acceptance 09: a counterparty abroad signs, and the document is sent', async ({
  stack,
  openPhone,
  createPhone,
}) => {
  const { owner, document } = await createContract(stack);
  const ownerPage = await openPhone(owner, `/documents/${document.id}`);
  const signerPage = await createPhone();

  await test.step('the owner requests the signature', async () => {
    await ownerPage.getByRole('button', { name: 'Send to a counterparty' }).tap();
    await fillCounterparty(ownerPage, { name: 'Jonas Brandt', email: COUNTERPARTY_EMAIL, countryName: 'Germany' });
    await ownerPage.getByRole('button', { name: 'Send for signing' }).tap();
    await expect(ownerPage.getByText('Open until')).toBeVisible();
  });

  await test.step('the counterparty signs through the e-mailed link', async () => {
    await openLatestEmail(signerPage, stack, COUNTERPARTY_EMAIL);
    await signerPage.getByRole('link', { name: 'Review and sign' }).tap();
    await drawSignature(signerPage);
    await signerPage.getByRole('checkbox').check();
    await signerPage.getByRole('button', { name: 'Sign document' }).tap();
    await confirmWithCode(signerPage, stack, COUNTERPARTY_EMAIL);
    await expect(signerPage.getByRole('heading', { name: 'You have signed' })).toBeVisible();
  });

  await expect(ownerPage.getByText('Sent', { exact: true })).toBeVisible();
  await expect(ownerPage.getByRole('button', { name: 'Jonas Brandt' })).toContainText('Version 1 · Germany Signed');
  const history = await getHistory(owner, document);
  expect(history.slice(-3).map((event) => event.toState)).toEqual(['signing', 'signed', 'sent']);
  await verifyFile(signerPage, stack, getSealedPdf(stack, COUNTERPARTY_EMAIL));
  await expect(signerPage.getByRole('heading', { name: 'This file is intact' })).toBeVisible();
});

test('acceptance 10: a new version expires the open requests and restarts approval', async ({ stack, openPhone }) => {
  const { owner, firstApprover, document } = await createContract(stack);
  await requestSignatures(owner, document, [createCounterparty({ email: COUNTERPARTY_EMAIL })]);
  await stack.waitForJobs();
  const page = await openPhone(owner, `/documents/${document.id}`);

  await page.getByRole('button', { name: 'More actions' }).tap();
  await page.getByRole('button', { name: 'Upload a new version' }).tap();
  const file = { name: 'Revised.pdf', mimeType: 'application/pdf', content: await createPdf('Revised terms') };
  await page.getByRole('button', { name: 'Choose a file' }).tap();
  await chooseFile(page.getByRole('button', { name: /^Document/ }), file);
  await expect(page.getByRole('button', { name: 'Remove Revised.pdf' })).toBeVisible();
  await page.getByRole('button', { name: 'Upload version' }).tap();

  await expect(page.getByRole('button', { name: 'Jonas Brandt' })).toContainText('Expired');
  await expect(page.getByText('In approval', { exact: true })).toBeVisible();
  const { pendingStep } = await owner.api.getDocument({ documentId: document.id });
  expect(pendingStep).toMatchObject({ order: 1, approverId: firstApprover.id });
  await page.goto(getSigningUrl(stack, COUNTERPARTY_EMAIL));
  await expect(page.getByRole('heading', { name: 'There is a newer version' })).toBeVisible();
});

test('a partner draws a signature in the app', async ({ stack, openPhone }) => {
  const { admin, owner, document } = await createContract(stack);
  const partner = await addMember(stack, admin, { role: 'partner' });
  await requestSignatures(owner, document, [partner]);
  const page = await openPhone(partner, '/to-sign');

  await page.getByRole('button', { name: 'Supply agreement' }).tap();
  await page.getByRole('button', { name: 'Sign', exact: true }).tap();
  await drawSignature(page);
  await page.getByRole('checkbox').tap();
  await page.getByRole('button', { name: 'Sign document' }).tap();

  await expect(page.getByRole('button', { name: /^Sealed copy/ })).toBeVisible();
});

test('typing at the start of a typed signature keeps the cursor there', async ({ stack, openPhone }) => {
  const { admin, owner, document } = await createContract(stack);
  const partner = await addMember(stack, admin, { role: 'partner', displayName: 'Jonas Brandt' });
  await requestSignatures(owner, document, [partner]);
  const page = await openPhone(partner, `/documents/${document.id}`);
  await page.getByRole('button', { name: 'Sign', exact: true }).tap();
  await page.getByRole('tab', { name: 'Type' }).tap();

  await page.getByLabel('Typed signature').press('Home');
  await page.keyboard.type('Dr ');

  await expect(page.getByLabel('Typed signature')).toHaveValue('Dr Jonas Brandt');
});
