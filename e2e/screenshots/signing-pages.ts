import { randomBytes } from 'node:crypto';

import type { Signature, SignerInput } from '@paraph/api-schema';
import type { DemoCompany } from '@paraph/dev/demo/company';
import { DEALER_AGREEMENT } from '@paraph/dev/demo/signature-contracts';
import { createApprovedContract } from '@paraph/dev/demo/signatures';
import { addVersion, createApprovedDocument, type DraftOptions } from '@paraph/dev/document-actors';
import { createWav } from '@paraph/dev/fixtures/audio';
import { createLayoutPdf } from '@paraph/dev/fixtures/invoices';
import { createDocx } from '@paraph/dev/fixtures/office';
import { declineWithLink, getSigningUrl, requestSignatures, signWithLink } from '@paraph/dev/signing-actors';
import type { Page, Route } from '@playwright/test';

import { captureScreen, captureWithText, expect, test } from '../support/screenshot-fixtures';
import { confirmWithCode, drawSignature, getSealedPdf, openLatestEmail, verifyFile } from '../support/signing';

const DESKTOP_VIEWPORT = { width: 1280, height: 860 };
const DAY_MS = 24 * 60 * 60 * 1000;
/** The sealed copy holds the original twice, which makes it too large for an attachment. */
const LARGE_FILE_BYTES = 3_600_000;

const SIGNER: SignerInput = { name: 'Łukasz Wójcik', email: 'lukasz@radhaus-brandt.example', country: 'PL' };
const OTHER_SIGNERS: [SignerInput, SignerInput] = [
  { name: 'Әлия Серікова', email: 'aliya@radhaus-brandt.example', country: 'KZ' },
  { name: 'Jonas Brandt', email: 'jonas@radhaus-brandt.example', country: 'DE' },
];

async function sendSigningLinks({ members, stack }: DemoCompany) {
  const document = await createApprovedContract(members.omar, members.claire, DEALER_AGREEMENT);
  const [signature, ...otherSignatures] = await requestSignatures(members.omar, document, [SIGNER, ...OTHER_SIGNERS], {
    message: 'This is the version we agreed on Tuesday.',
  });
  await stack.waitForJobs();
  return { signature, otherSignatures, url: getSigningUrl(stack, SIGNER.email) };
}

async function sendFileForSigning({ members, stack }: DemoCompany, options: DraftOptions): Promise<Signature> {
  const document = await createApprovedDocument(members.omar, members.claire, options);
  const [signature] = await requestSignatures(members.omar, document, [SIGNER]);
  await stack.waitForJobs();
  return signature;
}

async function capturePhoneAndDesktop(page: Page, screen: string, state: string): Promise<void> {
  const phoneViewport = page.viewportSize() ?? DESKTOP_VIEWPORT;
  await captureScreen(page, screen, state);
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await captureScreen(page, `${screen}-desktop`, state);
  await page.setViewportSize(phoneViewport);
}

test('signing page and verification', async ({ demo, stack, createPhone }) => {
  const { otherSignatures, url } = await sendSigningLinks(demo);
  for (const signature of otherSignatures) await signWithLink(stack, signature);
  const page = await createPhone();
  await openLatestEmail(page, stack, SIGNER.email);
  await captureScreen(page, 'signing-email', 'invitation');

  await page.goto(url);
  await capturePhoneAndDesktop(page, 'signing-page', 'open');
  await page.getByRole('button', { name: 'Decline', exact: true }).tap();
  await captureScreen(page, 'signing-page', 'decline');
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('radio', { name: 'Type' }).check();
  await page.getByRole('button', { name: 'Sign document' }).tap();
  await captureScreen(page, 'signing-page', 'typed');
  await page.getByLabel('Type your name').fill('Maria-Magdalena van der Westhuizen');
  await captureScreen(page, 'signing-page', 'typed-long');
  await page.getByRole('radio', { name: 'Draw' }).check();
  await drawSignature(page);
  await page.getByRole('checkbox').check();
  await captureScreen(page, 'signing-page', 'drawn');
  await page.getByRole('button', { name: 'Sign document' }).tap();
  await expect(page.getByLabel('Confirmation code')).toBeVisible();
  await capturePhoneAndDesktop(page, 'signing-page', 'code');

  const mailPage = await createPhone();
  await openLatestEmail(mailPage, stack, SIGNER.email);
  await captureScreen(mailPage, 'signing-email', 'code');
  await page.getByLabel('Confirmation code').fill('000000');
  const heldRoute = new Promise<Route>((resolve) => page.route('**/sign', resolve, { times: 1 }));
  await page.getByRole('button', { name: 'Confirm and sign' }).tap();
  await captureScreen(page, 'signing-page', 'submitting');
  await (await heldRoute).continue();
  await expect(page.getByRole('alert')).not.toBeEmpty();
  await captureScreen(page, 'signing-page', 'rejected');
  await confirmWithCode(page, stack, SIGNER.email);
  await expect(page.getByText('You have signed')).toBeVisible();
  await capturePhoneAndDesktop(page, 'signing-page', 'signed');
  await openLatestEmail(mailPage, stack, SIGNER.email);
  await captureScreen(mailPage, 'signing-email', 'sealed');

  const sealedPdf = getSealedPdf(stack, SIGNER.email);
  await page.goto(`${stack.baseUrl}/verify`);
  await capturePhoneAndDesktop(page, 'verification', 'upload');
  const uploads = {
    intact: sealedPdf,
    modified: Buffer.concat([sealedPdf, Buffer.from('\n')]),
    unknown: Buffer.from('%PDF-1.7'),
  };
  for (const [state, content] of Object.entries(uploads)) {
    await verifyFile(page, stack, content);
    await expect(page.getByText('Verify another file')).toBeVisible();
    await captureScreen(page, 'verification', state);
  }
});

test('closed signing links', async ({ demo, stack, createPhone }) => {
  const owner = demo.members.omar;
  const closeActions: Record<string, (signature: Signature, otherSignature: Signature) => unknown> = {
    declined: (signature) => declineWithLink(stack, signature),
    stopped: (_signature, otherSignature) => declineWithLink(stack, otherSignature),
    superseded: ({ documentId }) => addVersion(owner, { id: documentId }),
    replaced: ({ id, documentId }) => owner.api.resendSignatureRequest({ documentId, signatureId: id }),
    expired: () => stack.clock.advanceTime(15 * DAY_MS),
    cancelled: ({ documentId }) => owner.api.cancelSigning({ documentId }),
  };
  const page = await createPhone();
  for (const [state, closeRequest] of Object.entries(closeActions)) {
    const { signature, otherSignatures, url } = await sendSigningLinks(demo);
    await closeRequest(signature, otherSignatures[0]);
    await page.goto(url);
    await captureScreen(page, 'signing-page', state);
  }
  await openLatestEmail(page, stack, SIGNER.email);
  await captureScreen(page, 'signing-email', 'cancelled');

  await page.goto(`${stack.baseUrl}/sign/incomplete`);
  await captureScreen(page, 'signing-page', 'invalid');
});

test('signing page of files that are not PDFs', async ({ demo, stack, createPhone }) => {
  const paragraphs = DEALER_AGREEMENT.clauses.flatMap(({ heading, text }) => [heading, text]);
  const files: Record<string, DraftOptions> = {
    office: {
      title: 'Framework agreement on the collection, refurbishment and recycling of lithium battery packs',
      fileName: 'Framework_agreement_battery_recycling_Benelux_final.docx',
      content: createDocx(paragraphs),
    },
    audio: { title: 'Verbal order confirmation', fileName: 'Order confirmation.wav', content: createWav(12) },
  };
  const page = await createPhone();
  for (const [state, options] of Object.entries(files)) {
    await sendFileForSigning(demo, options);
    await page.goto(getSigningUrl(stack, SIGNER.email));
    await capturePhoneAndDesktop(page, 'signing-page', state);
  }
});

test('download link of a large sealed copy', async ({ demo, stack, createPhone }) => {
  const content = await createLayoutPdf('Supply agreement', { 'scan.bin': randomBytes(LARGE_FILE_BYTES) });
  await signWithLink(stack, await sendFileForSigning(demo, { content }));
  const page = await createPhone();
  await openLatestEmail(page, stack, SIGNER.email);
  await captureScreen(page, 'signing-email', 'download-link');

  stack.clock.advanceTime(91 * DAY_MS);
  const downloadUrl = await page.getByRole('link', { name: 'Download the sealed PDF' }).getAttribute('href');
  await page.goto(downloadUrl ?? '');
  await captureWithText(page, 'This download has expired', 'sealed-copy-download', 'expired');
});
