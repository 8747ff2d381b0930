import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { addVersion, approvePendingStep, createDraft } from '@paraph/dev/document-actors';
import { createPasswordProtectedPdf } from '@paraph/dev/fixtures/pdf';
import { createCounterparty, getSigningUrl, requestSignatures, signWithLink } from '@paraph/dev/signing-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

import { DAY_MS } from '#infrastructure/clock';

import { createApprovedContract, createContractInSigning, fetchText, rejectEmails } from './signing-fixtures';
import { expireOverdueRequests } from '../requests/expire-requests';

const server = await startTestServer();

describe('POST /documents/:documentId/signatures', () => {
  it('ties the request to the version and its hash', async () => {
    const { document, signature } = await createContractInSigning(server);

    expect(signature).toMatchObject({ status: 'requested', versionNumber: 1, fileSha256: document.versions[0].sha256 });
  });

  it('e-mails a counterparty the message and a signing link', async () => {
    const { owner, document } = await createApprovedContract(server);
    const counterparty = createCounterparty();

    await requestSignatures(owner, document, [counterparty], { message: 'As agreed today.' });
    await server.runJobs();

    expect(server.mailbox.getEmails(counterparty.email)).toMatchObject([
      {
        subject: 'Ada Admin asks you to sign “Supply agreement”',
        replyTo: owner.email,
        text: expect.stringMatching(/As agreed today\..*https:\/\/paraph\.example\/sign\/[\w-]{43}/s),
      },
    ]);
  });

  it('e-mails a colleague a link into the app', async () => {
    const { owner, document } = await createApprovedContract(server);
    const colleague = await addMember(server, owner);

    await requestSignatures(owner, document, [colleague]);
    await server.runJobs();

    expect(server.mailbox.getEmails(colleague.email).map(({ text }) => text)).toContainEqual(
      expect.stringContaining(`?path=%2Fdocuments%2F${document.id}`),
    );
  });

  it('asks ordered signers one after the other', async () => {
    const { owner, document } = await createApprovedContract(server);
    const signers = [createCounterparty(), createCounterparty()];
    const [first, second] = await requestSignatures(owner, document, signers, { isOrdered: true });
    await server.runJobs();
    expect(server.mailbox.getEmails(second.signerEmail)).toHaveLength(0);

    await signWithLink(server, first);
    await server.runJobs();

    expect(server.mailbox.getEmails(second.signerEmail)).toHaveLength(1);
  });

  it('accepts a retry after a new version was added', async () => {
    const { owner, document } = await createApprovedContract(server);
    const input = { documentId: document.id, versionNumber: 1, signers: [createCounterparty()], idempotencyKey: 'key' };
    await owner.api.requestSignatures(input);
    await addVersion(owner, document);

    expect((await owner.api.requestSignatures(input)).signatures).toMatchObject([{ expiryReason: 'superseded' }]);
  });

  it('returns the stored request for a repeated idempotencyKey', async () => {
    const { owner, document } = await createApprovedContract(server);
    const signers = [createCounterparty()];
    const [signature] = await requestSignatures(owner, document, signers, { idempotencyKey: 'key' });

    const [repeatedSignature] = await requestSignatures(owner, document, signers, { idempotencyKey: 'key' });

    expect(repeatedSignature.id).toBe(signature.id);
  });

  it('returns 409 for a draft', async () => {
    const owner = await createWorkspace(server);

    const request = requestSignatures(owner, await createDraft(owner), [createCounterparty()]);

    await expect(request).rejects.toMatchObject({ status: 409 });
  });

  it('returns 409 when versionNumber is not the current version', async () => {
    const { owner, document } = await createApprovedContract(server);
    await approvePendingStep(owner, await addVersion(owner, document));

    const request = requestSignatures(owner, document, [createCounterparty()], { versionNumber: 1 });

    await expect(request).rejects.toThrow('The document is now at version 2.');
  });

  it('returns 403 to a signer who is not the owner', async () => {
    const { owner, document } = await createApprovedContract(server);
    const colleague = await addMember(server, owner);
    await requestSignatures(owner, document, [colleague]);

    await expect(requestSignatures(colleague, document, [createCounterparty()])).rejects.toMatchObject({ status: 403 });
  });

  it('returns 404 to a member of another workspace', async () => {
    const { document } = await createApprovedContract(server);

    const request = requestSignatures(await createWorkspace(server), document, [createCounterparty()]);

    await expect(request).rejects.toMatchObject({ status: 404 });
  });

  it('rejects a PDF that needs a password', async () => {
    const { owner, document } = await createApprovedContract(server, { content: await createPasswordProtectedPdf() });

    await expect(requestSignatures(owner, document, [createCounterparty()])).rejects.toThrow('needs a password');
  });
});

describe('invitation delivery', () => {
  it('shows the answer of an SMTP server that rejects the address', async () => {
    const { owner, document, getSignatures } = await createApprovedContract(server);
    await rejectEmails(server, 550);

    await requestSignatures(owner, document, [createCounterparty()]);
    await server.runJobs();

    expect((await getSignatures()).signatures).toMatchObject([
      { deliveryStatus: 'failed', deliveryError: 'The mail server answered: 550 Mailbox unavailable' },
    ]);
  });

  it.each([
    { responseCode: 451, expectedStatus: 'sent' },
    { responseCode: 550, expectedStatus: 'failed' },
  ])(
    'is $expectedStatus at the next job run after one reply $responseCode',
    async ({ responseCode, expectedStatus }) => {
      const { owner, document, getSignatures } = await createApprovedContract(server);
      const rejection = await rejectEmails(server, responseCode);
      await requestSignatures(owner, document, [createCounterparty()]);
      await server.runJobs();

      rejection.mockRestore();
      await server.runJobs();

      expect((await getSignatures()).signatures[0].deliveryStatus).toBe(expectedStatus);
    },
  );
});

describe('POST /documents/:documentId/signatures/:signatureId/resend', () => {
  it('revokes the previous link at once', async () => {
    const { owner, documentId, signature, signerEmail } = await createContractInSigning(server);

    await owner.api.resendSignatureRequest({ documentId, signatureId: signature.id });

    expect(await fetchText(getSigningUrl(server, signerEmail))).toContain('This link was replaced');
  });

  it('sends a link that is valid for another 14 days', async () => {
    const { owner, documentId, signature, getState } = await createContractInSigning(server);
    server.clock.advanceTime(13 * DAY_MS);

    await owner.api.resendSignatureRequest({ documentId, signatureId: signature.id });
    await server.runJobs();
    server.clock.advanceTime(13 * DAY_MS);
    await signWithLink(server, signature);

    expect(await getState()).toBe('signed');
  });
});

describe('POST /documents/:documentId/signatures/cancel', () => {
  it('expires the open requests', async () => {
    const { owner, documentId } = await createContractInSigning(server);

    const { signatures } = await owner.api.cancelSigning({ documentId });

    expect(signatures).toMatchObject([{ status: 'expired', expiryReason: 'cancelled' }]);
  });

  it('e-mails the signers who were asked', async () => {
    const { owner, documentId, signerEmail } = await createContractInSigning(server);

    await owner.api.cancelSigning({ documentId });
    await server.runJobs();

    expect(server.mailbox.getEmails(signerEmail)[1].text).toContain('This request was cancelled');
  });
});

describe('expireOverdueRequests', () => {
  it.each([
    { dayCount: 13, expectedState: 'signing' },
    { dayCount: 14, expectedState: 'approved' },
  ])('leaves the document $expectedState after $dayCount days', async ({ dayCount, expectedState }) => {
    const signers = [createCounterparty(), createCounterparty()];
    const { getState } = await createContractInSigning(server, { signers });
    server.clock.advanceTime(dayCount * DAY_MS);

    await expireOverdueRequests(server.services);

    expect(await getState()).toBe(expectedState);
  });
});
