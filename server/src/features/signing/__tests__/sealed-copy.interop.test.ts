import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createPdf } from '@paraph/dev/fixtures/pdf';
import { createCounterparty, uploadForVerification } from '@paraph/dev/signing-actors';
import { startTestServer, type TestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

import { createToolDirectory, startTimestampAuthority, type ToolDirectory } from './external-tools';
import { changeByte, createSealedContract, fetchText } from './signing-fixtures';

interface CorpusEntry {
  file: string;
  pageCount: number;
  intactSignatureCount: number;
  isEncrypted: boolean;
  hasForm: boolean;
  userPassword?: string;
}

const PYHANKO_COMMAND = 'pyhanko sign validate --pretty-print --trust-replace --trust trusted.crt';

const timestampAuthority = await startTimestampAuthority();
const server = await startTestServer();
const timestampingServer = await startTestServer({ environment: { TIMESTAMP_AUTHORITY_URL: timestampAuthority.url } });

const readCorpusFile = (fileName: string) => readFile(path.join(process.env.CORPUS_DIRECTORY ?? '', 'pdf', fileName));
const corpus: CorpusEntry[] = process.env.CORPUS_DIRECTORY
  ? JSON.parse(String(await readCorpusFile('manifest.json')))
  : [];

/** Has two people sign `content`, and returns a directory with `sealed.pdf` and the authority in `trusted.crt`. */
async function signAndSeal(content: Uint8Array, sealingServer: TestServer = server): Promise<ToolDirectory> {
  // The validators compare each certificate and timestamp with the system clock.
  sealingServer.clock.setTime(new Date());
  const signers = [createCounterparty({ name: 'Әлия Серікова' }), createCounterparty({ name: '山田 太郎' })];
  const { owner, sealedPdf } = await createSealedContract(sealingServer, { content, signers });
  const authority = await fetchText(`${sealingServer.baseUrl}/certificate-authorities/${owner.workspaceId}`);
  const directory = await createToolDirectory();
  await directory.writeFile('sealed.pdf', sealedPdf);
  await directory.writeFile('trusted.crt', authority);
  await directory.runCommand('pdfdetach -saveall sealed.pdf');
  return directory;
}

async function expectValidSeal(directory: ToolDirectory): Promise<void> {
  expect(await directory.runCommand('pdfsig sealed.pdf')).toMatch(/Total document signed\s.*Signature is Valid/);
  expect(await directory.runCommand(`${PYHANKO_COMMAND} sealed.pdf`)).toContain('The signature is judged VALID');
  expect(await uploadForVerification(server, await directory.readFile('sealed.pdf'))).toContain('This file is intact');
}

describe('a PDF that two people signed', () => {
  it('has a seal that pdfsig and pyHanko find valid', async () => {
    await expectValidSeal(await signAndSeal(await createPdf()));
  });

  it('fails both validators after one changed byte', async () => {
    const directory = await signAndSeal(await createPdf());
    const sealedPdf = await directory.readFile('sealed.pdf');

    await directory.writeFile('changed.pdf', changeByte(sealedPdf, sealedPdf.indexOf('595')));

    expect(await directory.runCommand('pdfsig changed.pdf')).toContain('Digest Mismatch');
    expect(await directory.runCommand(`${PYHANKO_COMMAND} changed.pdf`)).toContain('The signature is judged INVALID');
  });

  it.each(['signature-1.p7s', 'signature-2.p7s'])('embeds %s, which OpenSSL verifies', async (fileName) => {
    const directory = await signAndSeal(await createPdf());

    const output = await directory.runCommand(
      `openssl cms -verify -binary -inform DER -in ${fileName} -content original.pdf -CAfile trusted.crt -out content`,
    );

    expect(output).toContain('Verification successful');
  });

  it('carries a timestamp that pyHanko trusts when TIMESTAMP_AUTHORITY_URL is set', async () => {
    const directory = await signAndSeal(await createPdf(), timestampingServer);
    await directory.writeFile('timestamp.crt', timestampAuthority.certificate);

    const output = await directory.runCommand(`${PYHANKO_COMMAND} --trust timestamp.crt sealed.pdf`);

    expect(output).toMatch(/The TSA certificate is trusted.*The signature is judged VALID/s);
  });
});

describe.skipIf(corpus.length === 0)('the PDFs in CORPUS_DIRECTORY', () => {
  it.each(corpus.filter((entry) => !entry.userPassword))('seals $file', async ({ file }) => {
    const content = await readCorpusFile(file);

    const directory = await signAndSeal(content);

    await expectValidSeal(directory);
    expect(content.equals(await directory.readFile('original.pdf'))).toBe(true);
  });

  it.each(corpus.filter((entry) => !entry.hasForm && !entry.isEncrypted))(
    'renders the pages of $file unchanged',
    async ({ file, pageCount }) => {
      const directory = await signAndSeal(await readCorpusFile(file));
      const renderPages = (fileName: string) => directory.runCommand(`pdftoppm -q -r 30 -l ${pageCount} ${fileName}`);

      expect((await renderPages('sealed.pdf')) === (await renderPages('original.pdf'))).toBe(true);
    },
  );

  it.each(corpus.filter((entry) => entry.intactSignatureCount > 0))(
    'keeps the earlier signatures of $file valid',
    async ({ file, intactSignatureCount }) => {
      const directory = await signAndSeal(await readCorpusFile(file));

      const output = await directory.runCommand('pdfsig -nocert original.pdf');

      expect(output.match(/Signature is Valid/g)).toHaveLength(intactSignatureCount);
    },
  );

  it.each(corpus.filter((entry) => entry.userPassword))('rejects $file', async ({ file }) => {
    await expect(signAndSeal(await readCorpusFile(file))).rejects.toThrow('This PDF needs a password to open.');
  });
});
