import { type MemberActor, uploadFile } from '@paraph/dev/api-actors';
import { createGroup, sendMessage } from '@paraph/dev/chat-actors';
import { createWav } from '@paraph/dev/fixtures/audio';
import { createCompoundFile } from '@paraph/dev/fixtures/containers';
import { createJpeg } from '@paraph/dev/fixtures/images';
import { createDocx } from '@paraph/dev/fixtures/office';
import { createContractPdf, createPasswordProtectedPdf } from '@paraph/dev/fixtures/pdf';

import { chooseFile } from '../support/files';
import { holdRequests } from '../support/requests';
import { captureScreen, expect, test } from '../support/screenshot-fixtures';

const DOWNLOAD_URL_PATTERN = /\/attachments\/[^/]+$/;
const LONG_FILE_NAME = 'Warehouse lease with the landlord’s comments, second round (final).pdf';
const LEASE = {
  title: 'Warehouse lease',
  subtitle: 'Unit 4, Harbour Road',
  clauses: [
    {
      heading: 'Premises',
      text: 'The landlord lets Unit 4, with two loading bays and six parking spaces, for storing and assembling bicycles.',
    },
    {
      heading: 'Term',
      text: 'The lease starts on 1 March and runs for three years. Either party may end it with six months of written notice.',
    },
    {
      heading: 'Rent',
      text: 'The rent is EUR 6,400 a month, paid in advance on the first working day. It includes heating and water.',
    },
    {
      heading: 'Repairs',
      text: 'The landlord maintains the roof, the walls and the doors of the loading bays. The tenant maintains the interior.',
    },
  ],
  parties: ['Kestrel Cycles', 'Harbour Estates'],
};

const createLeasePdf = () => createContractPdf(LEASE);
const createLeaseDocx = () =>
  createDocx([LEASE.title, ...LEASE.clauses.flatMap(({ heading, text }) => [heading, text])]);

async function uploadFiles(actor: MemberActor, contentByFileName: Record<string, Uint8Array>): Promise<string[]> {
  const uploads = Object.entries(contentByFileName).map(([fileName, content]) => uploadFile(actor, fileName, content));
  return (await Promise.all(uploads)).map(({ id }) => id);
}

test('viewer content', async ({ demo, createPhone }) => {
  const { sofia } = demo.members;
  const page = await createPhone(sofia);
  const scenarios = [
    ['pdf', LONG_FILE_NAME, await createLeasePdf(), page.getByText('1 of 1')],
    ['image', 'Harbour.jpg', await createJpeg(), page.getByRole('img', { name: 'Harbour.jpg' })],
    ['office', 'Warehouse lease.docx', createLeaseDocx(), page.getByText('Repairs')],
    ['audio', 'Landlord call.wav', createWav(30), page.getByRole('button', { name: 'Play' })],
    ['password', 'Payroll.pdf', await createPasswordProtectedPdf(), page.getByText('Password required')],
    ['no-preview', 'Salaries.xlsx', createCompoundFile('EncryptedPackage'), page.getByText('No preview')],
  ] as const;

  for (const [state, fileName, content, expectedElement] of scenarios) {
    const { id } = await uploadFile(sofia, fileName, content);
    await page.goto(`/files/${id}`);
    await expect(expectedElement).toBeVisible();
    await captureScreen(page, 'file', state);
  }
});

test('zoomed image', async ({ demo, openPhone }) => {
  const { id } = await uploadFile(demo.members.sofia, 'Harbour.jpg', await createJpeg());
  const page = await openPhone(demo.members.sofia, `/files/${id}`);

  await page.getByRole('img', { name: 'Harbour.jpg' }).dblclick();

  await captureScreen(page, 'file', 'image-zoomed');
});

test('viewer loading and failures', async ({ demo, createPhone }) => {
  const { sofia } = demo.members;
  const [pdfId, docxId] = await uploadFiles(sofia, {
    'Warehouse lease.pdf': await createLeasePdf(),
    'Warehouse lease.docx': createLeaseDocx(),
  });
  const page = await createPhone(sofia);

  await holdRequests(page, 'getOfficeText');
  await page.goto(`/files/${docxId}`);
  await expect(page.getByRole('button', { name: 'Open in…' })).toBeVisible();
  await captureScreen(page, 'file', 'loading');

  await page.route(DOWNLOAD_URL_PATTERN, () => undefined);
  await page.goto(`/files/${pdfId}`);
  await expect(page.getByText('Downloading…')).toBeVisible();
  await captureScreen(page, 'file', 'downloading');

  await page.route(DOWNLOAD_URL_PATTERN, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'file', 'failed');

  await page.goto(`/files/${crypto.randomUUID()}`);
  await expect(page.getByText('This file was deleted, or you don’t have access to it.')).toBeVisible();
  await captureScreen(page, 'file', 'no-access');
});

test('attachments in a chat', async ({ demo, openPhone }) => {
  const { sofia, omar } = demo.members;
  const group = await createGroup(sofia, [omar], 'New warehouse');
  const [photo, pdf] = await Promise.all([createJpeg(), createLeasePdf()]);
  const photoIds = await uploadFiles(omar, { 'Quay.jpg': photo, 'Bay.jpg': photo, 'View.jpg': photo });
  await sendMessage(omar, group, { text: 'The view from the loading bay.', attachmentIds: photoIds });
  const fileIds = await uploadFiles(sofia, {
    [LONG_FILE_NAME]: pdf,
    'Our changes.docx': createLeaseDocx(),
    'Moving budget.xls': createCompoundFile('Workbook'),
  });
  await sendMessage(sofia, group, { attachmentIds: fileIds });

  const page = await openPhone(sofia, `/chats/${group.id}`);
  await expect(page.getByRole('link', { name: /\.jpg/ }).locator('img')).toHaveCount(3);
  await captureScreen(page, 'attachments', 'sent');

  await page.getByRole('button', { name: 'Attach' }).tap();
  const documentRow = page.getByRole('button', { name: /^Document/ });
  await expect(documentRow).toBeVisible();
  await captureScreen(page, 'attachments', 'sources');

  await chooseFile(documentRow, { name: 'Floor plans.zip', mimeType: 'application/zip', content: Buffer.from('PK') });
  await expect(page.getByText(/wasn’t added/)).toBeVisible();
  await captureScreen(page, 'attachments', 'rejected');

  await chooseFile(page.getByRole('button', { name: /^Photo library/ }), {
    name: 'Quay.jpg',
    mimeType: 'image/jpeg',
    content: photo,
  });
  await expect(documentRow).toBeHidden();
  await page.getByRole('button', { name: 'Attach' }).tap();
  await chooseFile(documentRow, { name: 'Floor plan.pdf', mimeType: 'application/pdf', content: pdf });
  await expect(documentRow).toBeHidden();
  await captureScreen(page, 'attachments', 'staged');

  await page.route(/\/attachments$/, () => undefined);
  await page.getByRole('button', { name: 'Send', exact: true }).tap();
  await expect(page.getByRole('button', { name: 'Cancel upload' })).toBeVisible();
  await captureScreen(page, 'attachments', 'uploading');
});
