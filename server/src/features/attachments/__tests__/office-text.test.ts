import { addMember, createWorkspace, uploadFile } from '@paraph/dev/api-actors';
import { createCompoundFile } from '@paraph/dev/fixtures/containers';
import { createDocx } from '@paraph/dev/fixtures/office';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { expect, it } from 'vitest';

const server = await startTestServer();
const admin = await createWorkspace(server);

async function getOfficeText(content: Uint8Array, reader = admin) {
  const { id: attachmentId } = await uploadFile(admin, 'Terms.docx', content);
  return reader.api.getOfficeText({ attachmentId });
}

it('returns the paragraphs of a DOCX', async () => {
  expect(await getOfficeText(createDocx(['Payment', 'Net 30']))).toEqual({
    status: 'extracted',
    text: 'Payment\n\nNet 30',
    isTruncated: false,
  });
});

it('truncates the text at 100,000 characters', async () => {
  expect(await getOfficeText(createDocx(['a'.repeat(100_001)]))).toMatchObject({
    text: 'a'.repeat(100_000),
    isTruncated: true,
  });
});

it('reports a password-protected file', async () => {
  expect(await getOfficeText(createCompoundFile('EncryptedPackage'))).toMatchObject({ cause: 'password_protected' });
});

it('extracts no text from a PDF', async () => {
  expect(await getOfficeText(await createPdf('Payment'))).toMatchObject({ cause: 'unsupported_type' });
});

it('returns 404 to a member with whom the file was not shared', async () => {
  await expect(getOfficeText(createDocx(), await addMember(server, admin))).rejects.toMatchObject({ status: 404 });
});
