import { addVersion, getHistory } from '@paraph/dev/document-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { declineWithLink, getSigningUrl, signWithLink, uploadForVerification } from '@paraph/dev/signing-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

import { DAY_MS } from '#infrastructure/clock';

import { changeByte, createContractInSigning, createSealedContract, fetchText } from './signing-fixtures';
import { createAuthorityCredential } from '../cryptography/certificates';

const server = await startTestServer();

type Contract = Awaited<ReturnType<typeof createContractInSigning>>;

describe('GET /sign/:token', () => {
  it('shows every page as an image', async () => {
    const { signerEmail } = await createContractInSigning(server, { content: await createPdf('One', 'Two') });

    const html = await fetchText(getSigningUrl(server, signerEmail));

    const imagePaths = html.match(/\/sign\/[\w-]+\/pages\/\d+/g) ?? [];
    const responses = await Promise.all(imagePaths.map((path) => fetch(server.baseUrl + path, { method: 'HEAD' })));
    expect(responses.map(({ headers }) => headers.get('Content-Type'))).toEqual(['image/jpeg', 'image/jpeg']);
  });

  it('shows the text of a Word file', async () => {
    const file = { content: createDocx(['Payment is due in 30 days.']), fileName: 'Agreement.docx' };
    const { signerEmail } = await createContractInSigning(server, file);

    expect(await fetchText(getSigningUrl(server, signerEmail))).toContain('Payment is due in 30 days.');
  });

  it('allows resources from its own origin only', async () => {
    const { signerEmail } = await createContractInSigning(server);

    const { headers } = await fetch(getSigningUrl(server, signerEmail));

    expect(headers.get('Content-Security-Policy')).toMatch(/^default-src 'self';/);
  });

  it('escapes the title', async () => {
    const { signerEmail } = await createContractInSigning(server, { title: '<b>Terms</b>' });

    expect(await fetchText(getSigningUrl(server, signerEmail))).toContain('<h1>&lt;b&gt;Terms&lt;/b&gt;</h1>');
  });

  it('changes nothing when a mail scanner opens the link three times', async () => {
    const { owner, document, signature, signerEmail, getSignatures, getState } = await createContractInSigning(server);
    const getRecords = async () => [
      await getSignatures(),
      await getHistory(owner, document),
      server.mailbox.emails.length,
    ];
    const expectedRecords = await getRecords();

    for (const method of ['HEAD', 'GET', 'GET']) await fetch(getSigningUrl(server, signerEmail), { method });

    expect(await getRecords()).toEqual(expectedRecords);
    await signWithLink(server, signature);
    expect(await getState()).toBe('signed');
  });

  it.each<[string, (contract: Contract) => unknown]>([
    ['You have signed', ({ signature }) => signWithLink(server, signature)],
    ['You declined to sign', ({ signature }) => declineWithLink(server, signature)],
    ['This request has expired', () => server.clock.advanceTime(14 * DAY_MS)],
    ['There is a newer version', ({ owner, document }) => addVersion(owner, document)],
    ['This request was cancelled', ({ owner, documentId }) => owner.api.cancelSigning({ documentId })],
  ])('shows “%s”', async (expectedHeading, closeRequest) => {
    const contract = await createContractInSigning(server);

    await closeRequest(contract);

    expect(await fetchText(getSigningUrl(server, contract.signerEmail))).toContain(`<h1>${expectedHeading}</h1>`);
  });

  it('explains an unknown token', async () => {
    expect(await fetchText(`${server.baseUrl}/sign/unknown`)).toContain('This link doesn’t work');
  });
});

describe('GET /sign/:token/file', () => {
  it('returns the version’s bytes', async () => {
    const content = await createPdf();
    const { signerEmail } = await createContractInSigning(server, { content });

    const response = await fetch(`${getSigningUrl(server, signerEmail)}/file`);

    expect(new Uint8Array(await response.arrayBuffer())).toEqual(content);
  });

  it('redirects to the explanation once the request is cancelled', async () => {
    const { owner, documentId, signerEmail } = await createContractInSigning(server);

    await owner.api.cancelSigning({ documentId });

    const response = await fetch(`${getSigningUrl(server, signerEmail)}/file`, { redirect: 'manual' });
    expect(response.headers.get('Location')).toMatch(/\/sign\/[\w-]+$/);
  });
});

describe('POST /verify', () => {
  it('says who signed which version of an intact file', async () => {
    const { sealedPdf } = await createSealedContract(server);

    const html = await uploadForVerification(server, sealedPdf);

    expect(html).toMatch(/This file is intact.*Version 1 was signed by.*Jonas Brandt.*Germany/s);
  });

  it.each<[string, (sealedPdf: Buffer) => Buffer]>([
    ['one changed byte', (sealedPdf) => changeByte(sealedPdf, 200)],
    ['appended bytes', (sealedPdf) => Buffer.concat([sealedPdf, Buffer.from('%update\n')])],
    ['a change in the seal’s padding', (sealedPdf) => changeByte(sealedPdf, sealedPdf.lastIndexOf('00000000>'))],
  ])('detects %s', async (_description, modifyFile) => {
    const { sealedPdf } = await createSealedContract(server);

    expect(await uploadForVerification(server, modifyFile(sealedPdf))).toContain('This file was changed');
  });

  it('does not accept a seal that the workspace’s authority did not issue', async () => {
    const { owner, sealedPdf } = await createSealedContract(server);
    const { certificate } = await createAuthorityCredential({ commonName: 'Other', country: 'NO' }, new Date());

    await server.services.database.executeStatement(sql`
      UPDATE certificate_authorities SET certificate = ${Buffer.from(certificate)}
      WHERE workspace_id = ${owner.workspaceId}`);

    expect(await uploadForVerification(server, sealedPdf)).toContain('No seal from this server');
  });

  it('finds no seal in an unsigned PDF', async () => {
    expect(await uploadForVerification(server, await createPdf())).toContain('No seal from this server');
  });

  it('asks for a file when the request has none', async () => {
    const response = await fetch(`${server.baseUrl}/verify`, { method: 'POST' });

    expect(await response.text()).toContain('Choose one PDF file.');
  });
});
