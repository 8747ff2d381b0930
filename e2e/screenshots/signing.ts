import type { DocumentSignatures, SealedCopy } from '@paraph/api-schema';
import { DEALER_AGREEMENT } from '@paraph/dev/demo/signature-contracts';
import { createApprovedContract } from '@paraph/dev/demo/signatures';
import {
  createCounterparty,
  declineWithLink,
  requestSignatures,
  signInApp,
  signWithLink,
} from '@paraph/dev/signing-actors';
import type { Page } from '@playwright/test';

import { enableAirplaneMode } from '../support/airplane-mode';
import { captureLoadStates, captureSubmissionStates } from '../support/common-states';
import { captureScreen, captureWithText, expect, test } from '../support/screenshot-fixtures';
import { drawSignature, fillCounterparty } from '../support/signing';

const FAILED_DELIVERY = {
  deliveryStatus: 'failed',
  deliveryError: 'The mail server answered: 550 Mailbox unavailable',
} as const;

/** The development stack accepts every e-mail and seals every file, so failures are written into the response. */
async function overrideSignatures(page: Page, fields: Partial<DocumentSignatures>): Promise<void> {
  await page.route('**/api/documents/*/signatures', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...fields } });
  });
}

test('partner signs', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.viktor, '/to-sign');
  await expect(page.getByText('Tooling loan agreement')).toBeVisible();
  await captureScreen(page, 'to-sign', 'waiting');

  await page.getByText('Tooling loan agreement').tap();
  await expect(page.getByRole('link', { name: /\.pdf/ }).locator('img')).toBeVisible();
  await captureScreen(page, 'partner-document', 'waiting');

  await page.getByRole('button', { name: 'Sign', exact: true }).tap();
  await expect(page.getByText('Sign document')).toBeInViewport();
  await captureScreen(page, 'sign', 'empty');
  await page.getByRole('tab', { name: 'Type' }).tap();
  await page.getByRole('button', { name: 'Sign document' }).tap();
  await expect(page.getByText('Tick the box')).toBeVisible();
  await captureScreen(page, 'sign', 'typed');

  await page.getByRole('tab', { name: 'Draw' }).tap();
  await drawSignature(page);
  await page.getByRole('checkbox').tap();
  await captureScreen(page, 'sign', 'drawn');
  await captureSubmissionStates(page, 'sign', 'Sign document', 'signDocument');
  await page.getByText('Read the terms').tap();
  await captureScreen(page, 'sign', 'terms');

  await page.getByRole('button', { name: 'Sign document' }).tap();
  await expect(page.getByText('Sealed copy', { exact: true })).toBeVisible();
  await captureScreen(page, 'partner-document', 'sealed');

  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByText('Nothing to sign')).toBeVisible();
  await captureScreen(page, 'to-sign', 'empty');
  await page.getByRole('tab', { name: 'Signed' }).tap();
  await expect(page.getByText('Voltaro mutual NDA')).toBeVisible();
  await captureScreen(page, 'to-sign', 'signed');
});

test('partner declines offline', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.amara, '/to-sign');
  await page.getByText('Customs representation mandate').tap();
  await page.getByRole('button', { name: 'Decline' }).tap();
  await expect(page.getByRole('button', { name: 'Decline to sign' })).toBeInViewport();
  await page.getByLabel('Reason (optional)').fill('Please add the port of Ghent.');
  await captureScreen(page, 'sign', 'decline');

  await enableAirplaneMode(page);
  await page.reload();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'partner-document', 'offline');
});

test('partner screens without content', async ({ demo, createPhone }) => {
  const documentPath = `/documents/${crypto.randomUUID()}`;
  const page = await createPhone(demo.members.viktor);
  await captureLoadStates(page, 'to-sign', '/to-sign', 'listSignatureTasks');
  await captureLoadStates(page, 'partner-document', documentPath, 'getPartnerDocument');
  await page.goto(documentPath);
  await captureWithText(page, 'Not available', 'partner-document', 'no-access');
});

test('colleague whose turn it is to sign', async ({ demo: { members }, openPhone }) => {
  const { items } = await members.ingrid.api.listSignatureTasks({ status: 'requested' });
  const page = await openPhone(members.ingrid, `/documents/${items[0]?.documentId}`);
  await page.locator('img').waitFor();
  await captureWithText(page, 'Your turn', 'signatures', 'own-turn');
});

test('owner requests signatures', async ({ demo, openPhone }) => {
  const { omar, claire } = demo.members;
  const document = await createApprovedContract(omar, claire, DEALER_AGREEMENT);
  const page = await openPhone(omar, `/documents/${document.id}`);
  await expect(page.getByText('Send to a counterparty')).toBeVisible();
  await page.locator('img').waitFor();
  await captureScreen(page, 'signatures', 'approved');

  await page.getByRole('button', { name: 'Request a signature' }).tap();
  await expect(page.getByText('Add a counterparty')).toBeVisible();
  await captureScreen(page, 'signature-request', 'empty');
  await page.getByText('Add a colleague or partner').tap();
  await page.getByRole('radio', { name: 'Helen Okafor' }).tap();
  await page.getByText('Add a counterparty').tap();
  await page.getByRole('button', { name: 'Send for signing' }).tap();
  await expect(page.getByText('Enter the full name.')).toBeVisible();
  await captureScreen(page, 'signature-request', 'invalid');

  await fillCounterparty(page, { name: 'Jonas Brandt', email: 'jonas@radhaus-brandt.example', countryName: 'Germany' });
  await page.getByRole('switch').tap();
  await captureScreen(page, 'signature-request', 'filled');
  await captureSubmissionStates(page, 'signature-request', 'Send for signing', 'requestSignatures');
  await page.getByRole('button', { name: 'Send for signing' }).tap();
  await expect(page.getByText('Open until')).toBeVisible();
  await page.getByText('Cancel signing').scrollIntoViewIfNeeded();
  await captureScreen(page, 'signatures', 'waiting');

  await page.getByRole('button', { name: 'Helen Okafor' }).tap();
  await expect(page.getByRole('button', { name: 'Resend' })).toBeVisible();
  await captureScreen(page, 'signatures', 'details');
});

test('owner sends a sealed copy after a decline', async ({ demo, stack, openPhone }) => {
  const { omar, claire, ingrid } = demo.members;
  const document = await createApprovedContract(omar, claire, DEALER_AGREEMENT);
  const [memberRequest] = await requestSignatures(omar, document, [ingrid]);
  await signInApp(ingrid, memberRequest);
  const [linkRequest] = await requestSignatures(omar, document, [createCounterparty()]);
  await stack.waitForJobs();
  await declineWithLink(stack, linkRequest, 'My co-director has to sign this, not me.');

  const page = await openPhone(omar, `/documents/${document.id}`);
  await page.locator('img').waitFor();
  await page.getByText('Request another signature').scrollIntoViewIfNeeded();
  await captureScreen(page, 'signatures', 'declined');
  await page.getByText('Send the sealed copy').tap();
  await expect(page.getByText('Recipient 1')).toBeVisible();
  await captureScreen(page, 'send-sealed-copy', 'empty');
});

test('owner sees a failed seal and a failed e-mail', async ({ demo, createPhone }) => {
  const { omar, claire } = demo.members;
  const document = await createApprovedContract(omar, claire, DEALER_AGREEMENT);
  const [signature] = await requestSignatures(omar, document, [createCounterparty()]);
  const page = await createPhone(omar);
  await overrideSignatures(page, {
    signatures: [{ ...signature, ...FAILED_DELIVERY }],
    sealedCopy: { id: document.id, versionNumber: 1, status: 'failed', attachment: null, deliveries: [] },
  });

  await page.goto(`/documents/${document.id}`);
  await page.locator('img').waitFor();
  await page.getByText('Cancel signing').scrollIntoViewIfNeeded();
  await captureScreen(page, 'signatures', 'failed');
});

test('owner sees sealing and a failed delivery of the sealed copy', async ({ demo, stack, createPhone }) => {
  const { omar, claire } = demo.members;
  const document = await createApprovedContract(omar, claire, DEALER_AGREEMENT);
  const signer = createCounterparty({ email: 'jonas@radhaus-brandt.example' });
  const [signature] = await requestSignatures(omar, document, [signer]);
  await stack.waitForJobs();
  await signWithLink(stack, signature);
  await stack.waitForJobs();
  const { sealedCopy } = await omar.api.getDocumentSignatures({ documentId: document.id });
  if (!sealedCopy) throw new Error(`document ${document.id} has no sealedCopy`);

  const deliveries = sealedCopy.deliveries.map((delivery) =>
    delivery.recipientEmail === signer.email ? { ...delivery, ...FAILED_DELIVERY } : delivery,
  );
  const states: { state: string; text: string; changes: Partial<SealedCopy> }[] = [
    { state: 'sealing', text: 'Sealing…', changes: { status: 'sealing', attachment: null, deliveries: [] } },
    { state: 'sent', text: 'Sent to', changes: {} },
    { state: 'delivery-failed', text: 'Not sent to', changes: { deliveries } },
  ];
  const page = await createPhone(omar);
  for (const { state, text, changes } of states) {
    await overrideSignatures(page, { sealedCopy: { ...sealedCopy, ...changes } });
    await page.goto(`/documents/${document.id}`);
    await page.locator('img').waitFor();
    await captureWithText(page, text, 'signatures', state);
  }
});
