import { randomBytes } from 'node:crypto';

import { PDF } from '@libpdf/core';
import { attachmentEndpoints } from '@paraph/api-schema';
import { addMember, fetchEndpoint } from '@paraph/dev/api-actors';
import { addVersion, approvePendingStep } from '@paraph/dev/document-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { createCounterparty, requestSignatures, signInApp, signWithLink } from '@paraph/dev/signing-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sql from 'sql-template-tag';
import { describe, expect, it, vi } from 'vitest';

import { DAY_MS } from '#infrastructure/clock';

import {
  createApprovedContract,
  createContractInSigning,
  createSealedContract,
  createSignedContract,
  getSealedCopyEmails,
  rejectEmails,
} from './signing-fixtures';
import { loadCertificateAuthority } from '../cryptography/certificate-authority';
import { sealEnvelope } from '../sealing/seal-envelope';

const server = await startTestServer();

async function getPageTexts(content: Uint8Array): Promise<string[]> {
  return (await PDF.load(content)).extractText().map((page) => page.text);
}

async function getEmbeddedFile(content: Uint8Array, fileName: string): Promise<Buffer> {
  return Buffer.from((await PDF.load(content)).getAttachment(fileName) ?? []);
}

function getDownloadUrl(recipient: string): string {
  return server.baseUrl + /\/sealed-copies\/[\w-]+/.exec(getSealedCopyEmails(server, recipient)[0].text);
}

/** Only the owner has signed, so the document stays `signed`. */
async function createInternallySignedContract() {
  const contract = await createApprovedContract(server);
  const [signature] = await requestSignatures(contract.owner, contract.document, [contract.owner]);
  await signInApp(contract.owner, signature);
  await server.runJobs();
  return contract;
}

describe('the sealed copy', () => {
  it('has the pages of the original and then the certificate', async () => {
    const { sealedPdf } = await createSealedContract(server, { content: await createPdf('First', 'Second') });

    expect(await getPageTexts(sealedPdf)).toEqual([
      'First',
      'Second',
      expect.stringContaining('Signature certificate'),
    ]);
  });

  it('embeds the original, each signature, the evidence and the authority', async () => {
    const signers = [createCounterparty(), createCounterparty()];
    const { sealedPdf } = await createSealedContract(server, { content: await createPdf(), signers });

    const fileNames = [...(await PDF.load(sealedPdf)).getAttachments().keys()];

    expect(fileNames).toEqual(['authority.crt', 'evidence.json', 'original.pdf', 'signature-1.p7s', 'signature-2.p7s']);
  });

  it('prints the names Әлия, Łukasz and 山田', async () => {
    const signers = ['Әлия', 'Łukasz', '山田'].map((name) => createCounterparty({ name }));

    const { sealedPdf } = await createSealedContract(server, { signers });

    const certificateText = (await getPageTexts(sealedPdf)).join('\n');
    expect(certificateText).toMatch(/Әлия.*Łukasz.*山田/s);
    expect(certificateText).not.toContain('□');
  });

  it('lists 20 signers over several pages', async () => {
    const signers = Array.from({ length: 20 }, () => createCounterparty());

    const { sealedPdf } = await createSealedContract(server, { signers });

    const signerCounts = (await getPageTexts(sealedPdf)).map((text) => text.match(/Signed on/g)?.length ?? 0);
    expect(signerCounts).toEqual([3, 4, 4, 4, 4, 1]);
  });

  it('is a certificate of its own for a Word file', async () => {
    const content = createDocx();

    const { sealedPdf } = await createSealedContract(server, { content, fileName: 'Agreement.docx' });

    expect(await getPageTexts(sealedPdf)).toHaveLength(1);
    expect(await getEmbeddedFile(sealedPdf, 'original.docx')).toEqual(Buffer.from(content));
  });

  it('is a certificate of its own for a PDF that is already signed', async () => {
    const { sealedPdf: signedPdf } = await createSealedContract(server);

    const { sealedPdf } = await createSealedContract(server, { content: signedPdf });

    expect(await getPageTexts(sealedPdf)).toHaveLength(1);
    expect(signedPdf.equals(await getEmbeddedFile(sealedPdf, 'original.pdf'))).toBe(true);
  });

  it('includes the signatures of an earlier envelope on the same version', async () => {
    const { owner, document } = await createInternallySignedContract();
    const [signature] = await requestSignatures(owner, document, [createCounterparty()]);
    await server.runJobs();

    await signWithLink(server, signature);
    await server.runJobs();

    expect(getSealedCopyEmails(server, signature.signerEmail)[0].text).toContain(
      'Signed by: Ada Admin, Jonas Brandt\n',
    );
  });

  it('leaves out a signature on an earlier version', async () => {
    const signers = [createCounterparty(), createCounterparty()];
    const { owner, document, signature } = await createContractInSigning(server, { signers });
    await signWithLink(server, signature);
    const secondVersion = await approvePendingStep(owner, await addVersion(owner, document));

    const [ownerSignature] = await requestSignatures(owner, secondVersion, [owner]);
    await signInApp(owner, ownerSignature);
    await server.runJobs();

    expect(getSealedCopyEmails(server, owner.email)[0].text).toContain('Signed by: Ada Admin\n');
  });

  it('can be downloaded by a partner who signed', async () => {
    const { owner, document, documentId } = await createApprovedContract(server);
    const partner = await addMember(server, owner, { role: 'partner' });
    const [signature] = await requestSignatures(owner, document, [partner]);
    await signInApp(partner, signature);
    await server.runJobs();
    const { sealedCopy } = await partner.api.getDocumentSignatures({ documentId });

    const attachmentId = sealedCopy?.attachment?.id;
    const response = await fetchEndpoint(partner, attachmentEndpoints.downloadAttachment, { attachmentId });

    expect(await response.text()).toMatch(/^%PDF-/);
  });
});

describe('the seal job', () => {
  it('shows a failure, retries and delivers one sealed PDF', async () => {
    const { signerEmail, getSignatures } = await createSignedContract(server);
    vi.spyOn(server.services.fileProcessor, 'runOperation').mockRejectedValueOnce(new Error('worker crashed'));

    await server.runJobs();
    expect((await getSignatures()).sealedCopy?.status).toBe('failed');
    await server.runJobs();

    expect((await getSignatures()).sealedCopy?.status).toBe('sealed');
    expect(getSealedCopyEmails(server, signerEmail)).toHaveLength(1);
  });

  it('delivers one sealed PDF when it runs twice at once', async () => {
    const { documentId, signerEmail } = await createSignedContract(server);
    const runSealJob = () => sealEnvelope(server.services, { documentId, envelopeNumber: 1 });

    await Promise.all([runSealJob(), runSealJob()]);
    await server.runJobs();

    expect(getSealedCopyEmails(server, signerEmail)).toHaveLength(1);
  });
});

describe('loadCertificateAuthority', () => {
  it('stores the private key encrypted', async () => {
    const { owner } = await createApprovedContract(server);

    const { privateKey } = await loadCertificateAuthority(server.services, owner.workspaceId);

    const [storedKey] = await server.services.database.queryColumn<Buffer>(
      sql`SELECT encrypted_private_key FROM certificate_authorities WHERE workspace_id = ${owner.workspaceId}`,
    );
    expect(storedKey.includes(Buffer.from(privateKey))).toBe(false);
  });

  it('gives concurrent first callers the same authority', async () => {
    const { owner } = await createApprovedContract(server);
    const loadAuthority = () => loadCertificateAuthority(server.services, owner.workspaceId);

    const [first, second] = await Promise.all([loadAuthority(), loadAuthority()]);

    expect(first).toEqual(second);
  });
});

describe('delivery of the sealed copy', () => {
  it('attaches it for the signer and the sender', async () => {
    const { owner, signerEmail } = await createSealedContract(server, { content: await createPdf() });

    const emails = [signerEmail, owner.email].flatMap((email) => getSealedCopyEmails(server, email));

    const expectedEmail = { attachments: [{ filename: 'Supply agreement (signed).pdf' }] };
    expect(emails).toMatchObject([expectedEmail, expectedEmail]);
  });

  it('makes the document sent only once SMTP accepts it for every counterparty', async () => {
    const signers = [createCounterparty(), createCounterparty()];
    const { owner, documentId, signerEmail, getState } = await createSignedContract(server, { signers });
    const rejection = await rejectEmails(server, 550, (email) => email.to === signerEmail);
    await server.runJobs();
    expect(await getState()).toBe('signed');

    rejection.mockRestore();
    await owner.api.retrySealedCopy({ documentId });
    await server.runJobs();

    expect(await getState()).toBe('sent');
  });

  it('leaves the document signed when there is no counterparty', async () => {
    const { getState } = await createInternallySignedContract();

    expect(await getState()).toBe('signed');
  });

  it('sends a download link for a copy above 7 MB', async () => {
    const pdf = await PDF.load(await createPdf());
    pdf.addAttachment('scan.bin', randomBytes(3_600_000));
    const { signerEmail } = await createSignedContract(server, { content: await pdf.save() });

    await server.runJobs();

    const response = await fetch(getDownloadUrl(signerEmail), { method: 'HEAD' });
    expect(response.headers.get('Content-Type')).toBe('application/pdf');
  });

  it('sends a download link that lasts 90 days when SMTP rejects the size', async () => {
    const { signerEmail } = await createSignedContract(server);
    await rejectEmails(server, 552, (email) => email.attachments !== undefined);
    await server.runJobs();

    server.clock.advanceTime(90 * DAY_MS);

    expect((await fetch(getDownloadUrl(signerEmail))).status).toBe(410);
  });
});

describe('POST /documents/:documentId/sealed-copy/deliveries', () => {
  it('e-mails the copy to a recipient who did not sign', async () => {
    const { owner, documentId } = await createInternallySignedContract();
    const recipient = createCounterparty();

    await owner.api.sendSealedCopy({ documentId, recipients: [recipient] });
    await server.runJobs();

    expect(getSealedCopyEmails(server, recipient.email)[0].text).toContain('Ada Admin sent you a signed document');
  });

  it('replaces an earlier recipient whose address was rejected', async () => {
    const { owner, documentId, getState } = await createInternallySignedContract();
    const mistypedRecipient = createCounterparty();
    await rejectEmails(server, 550, (email) => email.to === mistypedRecipient.email);
    await owner.api.sendSealedCopy({ documentId, recipients: [mistypedRecipient] });
    await server.runJobs();

    await owner.api.sendSealedCopy({ documentId, recipients: [createCounterparty()] });
    await server.runJobs();

    expect(await getState()).toBe('sent');
  });

  it('returns 409 before the document is signed', async () => {
    const { owner, documentId } = await createApprovedContract(server);

    const request = owner.api.sendSealedCopy({ documentId, recipients: [createCounterparty()] });

    await expect(request).rejects.toMatchObject({ status: 409 });
  });
});
