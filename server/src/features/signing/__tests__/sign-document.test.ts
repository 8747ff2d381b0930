import { createApiClient, type SignerCredentials } from '@paraph/api-schema';
import { addMember } from '@paraph/dev/api-actors';
import { addVersion } from '@paraph/dev/document-actors';
import {
  createCounterparty,
  createDrawnMark,
  declineWithLink,
  getLinkCredentials,
  getSigningToken,
  requestSignatures,
  signInApp,
  signWithLink,
} from '@paraph/dev/signing-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

import { DAY_MS, MINUTE_MS } from '#infrastructure/clock';
import { createLogger } from '#infrastructure/logger';

import { createApprovedContract, createContractInSigning } from './signing-fixtures';

const logLines: string[] = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const server = await startTestServer({ dependencies: { logger } });
const publicApi = createApiClient({ baseUrl: server.baseUrl });

function signWithCredentials(credentials: SignerCredentials) {
  return publicApi.signDocument({ ...credentials, mark: createDrawnMark(), hasConsented: true });
}

function replaceCode({ signatureId, link }: Required<SignerCredentials>): SignerCredentials {
  return { signatureId, link: { ...link, code: link.code === '000000' ? '111111' : '000000' } };
}

async function createPartnerRequest() {
  const contract = await createApprovedContract(server);
  const partner = await addMember(server, contract.owner, { role: 'partner' });
  const [signature] = await requestSignatures(contract.owner, contract.document, [partner, createCounterparty()]);
  await server.runJobs();
  return { ...contract, partner, signature };
}

describe('POST /signatures/:signatureId/sign with a session', () => {
  it('gives the signature a time and a certificate', async () => {
    const { partner, signature, documentId } = await createPartnerRequest();

    await signInApp(partner, signature);

    expect((await partner.api.getDocumentSignatures({ documentId })).signatures).toMatchObject([
      { status: 'signed', signedAt: expect.any(String), certificateRef: expect.stringMatching(/^[0-9A-F]{32}$/) },
    ]);
  });

  it('accepts one of two concurrent calls', async () => {
    const { partner, signature } = await createPartnerRequest();

    const results = await Promise.allSettled([signInApp(partner, signature), signInApp(partner, signature)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('returns 404 for the request of someone else', async () => {
    const { owner, signature } = await createContractInSigning(server);

    await expect(signInApp(owner, signature)).rejects.toMatchObject({ status: 404 });
  });

  it('returns 401 without credentials', async () => {
    const { signature } = await createContractInSigning(server);

    await expect(signWithCredentials({ signatureId: signature.id })).rejects.toMatchObject({ status: 401 });
  });

  it('returns 409 before the signer’s turn', async () => {
    const { owner, document } = await createApprovedContract(server);
    const [, signature] = await requestSignatures(owner, document, [createCounterparty(), owner], { isOrdered: true });

    await expect(signInApp(owner, signature)).rejects.toThrow('Someone else has to sign first.');
  });

  it('requires consent', async () => {
    const { partner, signature } = await createPartnerRequest();
    const input = { signatureId: signature.id, mark: createDrawnMark(), hasConsented: false as true };

    await expect(partner.api.signDocument(input)).rejects.toThrow('Tick the box');
  });
});

describe('POST /signatures/:signatureId/sign with a link', () => {
  it('records the evidence', async () => {
    const { signature } = await createContractInSigning(server);

    await signWithLink(server, signature);

    const evidence = await server.services.database.queryRow(
      sql`SELECT * FROM signature_evidence WHERE signature_request_id = ${signature.id}`,
    );
    expect(evidence).toMatchObject({
      fileSha256: signature.fileSha256,
      consentText: 'I agree to sign electronically and to be bound by this document.',
      authenticationMethod: 'link_and_code',
      ipAddress: '127.0.0.1',
      userAgent: 'node',
    });
  });

  it('rejects a wrong code', async () => {
    const { signature } = await createContractInSigning(server);
    const credentials = await getLinkCredentials(server, signature);

    await expect(signWithCredentials(replaceCode(credentials))).rejects.toThrow('That code is not right.');
  });

  it('voids the code after five wrong ones', async () => {
    const { signature } = await createContractInSigning(server);
    const credentials = await getLinkCredentials(server, signature);

    await Promise.allSettled(Array.from({ length: 5 }, () => signWithCredentials(replaceCode(credentials))));

    await expect(signWithCredentials(credentials)).rejects.toThrow('Too many wrong codes.');
  });

  it('rejects a code after 10 minutes', async () => {
    const { signature } = await createContractInSigning(server);
    const credentials = await getLinkCredentials(server, signature);

    server.clock.advanceTime(10 * MINUTE_MS);

    await expect(signWithCredentials(credentials)).rejects.toThrow('That code has expired.');
  });

  it('rejects a link after 14 days, before the expiry job has run', async () => {
    const { signature } = await createContractInSigning(server);
    server.clock.advanceTime(14 * DAY_MS - 5 * MINUTE_MS);
    const credentials = await getLinkCredentials(server, signature);

    server.clock.advanceTime(5 * MINUTE_MS);

    await expect(signWithCredentials(credentials)).rejects.toThrow('A request stays open for 14 days.');
  });

  it('rejects a link once a new version is uploaded', async () => {
    const { owner, document, signature } = await createContractInSigning(server);
    const credentials = await getLinkCredentials(server, signature);

    await addVersion(owner, document);

    await expect(signWithCredentials(credentials)).rejects.toThrow('The document was changed');
  });

  it('returns 404 when the link belongs to another request', async () => {
    const signers = [createCounterparty(), createCounterparty()];
    const { signatures } = await createContractInSigning(server, { signers });
    const { link } = await getLinkCredentials(server, signatures[0]);

    await expect(signWithCredentials({ signatureId: signatures[1].id, link })).rejects.toMatchObject({ status: 404 });
  });

  it('logs neither the token nor the code', async () => {
    const { signature } = await createContractInSigning(server);
    const credentials = await getLinkCredentials(server, signature);

    await fetch(`${server.baseUrl}/sign/${credentials.link.token}`, { method: 'HEAD' });
    await signWithCredentials(credentials);

    expect(logLines.join('')).not.toMatch(new RegExp(`${credentials.link.token}|"${credentials.link.code}`));
  });
});

describe('POST /signing-codes', () => {
  it('returns 429 for the eleventh code', async () => {
    const { signerEmail } = await createContractInSigning(server);
    const requestCode = () => publicApi.requestSigningCode({ token: getSigningToken(server, signerEmail) });

    await Promise.all(Array.from({ length: 10 }, requestCode));

    await expect(requestCode()).rejects.toMatchObject({ status: 429 });
  });
});

describe('POST /signatures/:signatureId/decline', () => {
  async function declineFirstRequest() {
    const signers = [createCounterparty({ name: 'A' }), createCounterparty({ name: 'B' })];
    const { signature, getSignatures } = await createContractInSigning(server, { signers });
    await declineWithLink(server, signature, 'Wrong price.');
    return (await getSignatures()).signatures;
  }

  it('records the comment', async () => {
    expect((await declineFirstRequest())[0]).toMatchObject({ status: 'declined', declineComment: 'Wrong price.' });
  });

  it('expires the other requests', async () => {
    expect((await declineFirstRequest())[1]).toMatchObject({ status: 'expired', expiryReason: 'envelope_closed' });
  });
});

describe('GET /documents/:documentId/signatures', () => {
  it('shows a partner only their own request', async () => {
    const { partner, documentId } = await createPartnerRequest();

    const { signatures } = await partner.api.getDocumentSignatures({ documentId });

    expect(signatures).toMatchObject([{ signerMemberId: partner.id }]);
  });

  it('returns 404 to a partner who was not asked', async () => {
    const { owner, documentId } = await createContractInSigning(server);
    const partner = await addMember(server, owner, { role: 'partner' });

    await expect(partner.api.getDocumentSignatures({ documentId })).rejects.toMatchObject({ status: 404 });
  });
});

describe('GET /signatures', () => {
  it('lists the requests that wait for the caller', async () => {
    const { partner } = await createPartnerRequest();

    const { items } = await partner.api.listSignatureTasks({});

    expect(items).toMatchObject([{ documentTitle: 'Supply agreement', senderName: 'Ada Admin', versionNumber: 1 }]);
  });

  it('moves a signed request to status signed', async () => {
    const { partner, signature } = await createPartnerRequest();

    await signInApp(partner, signature);

    expect((await partner.api.listSignatureTasks({ status: 'requested' })).items).toEqual([]);
    expect((await partner.api.listSignatureTasks({ status: 'signed' })).items).toMatchObject([{ id: signature.id }]);
  });

  it('leaves out an overdue request', async () => {
    const { partner } = await createPartnerRequest();

    server.clock.advanceTime(14 * DAY_MS);

    expect((await partner.api.listSignatureTasks({})).items).toEqual([]);
  });
});

describe('signature_evidence', () => {
  it('rejects UPDATE', async () => {
    const update = server.services.database.executeStatement(sql`UPDATE signature_evidence SET ip_address = ''`);

    await expect(update).rejects.toThrow('signature_evidence is append-only');
  });
});
