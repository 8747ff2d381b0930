import { attachmentEndpoints } from '@paraph/api-schema';
import { addMember, enterWorkspace, fetchEndpoint, inviteMember, signInUser } from '@paraph/dev/api-actors';
import { addVersion } from '@paraph/dev/document-actors';
import { createCounterparty, getSigningUrl, requestSignatures, signInApp } from '@paraph/dev/signing-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

import { createApprovedContract, fetchText } from './signing-fixtures';

const server = await startTestServer();

/** The owner cancels the partner's request, then signs the same version alone. */
async function createContractSealedWithoutPartner() {
  const contract = await createApprovedContract(server);
  const { owner, document, documentId } = contract;
  const partner = await addMember(server, owner, { role: 'partner' });
  await requestSignatures(owner, document, [partner]);
  await owner.api.cancelSigning({ documentId });
  const [signature] = await requestSignatures(owner, document, [owner]);
  await signInApp(owner, signature);
  await server.runJobs();
  return { ...contract, partner };
}

describe('a partner whose request was cancelled', () => {
  it('is not shown the sealed copy of that version', async () => {
    const { partner, documentId } = await createContractSealedWithoutPartner();

    const { sealedCopy } = await partner.api.getDocumentSignatures({ documentId });

    expect(sealedCopy).toBeNull();
  });

  it('gets 404 for the file of the sealed copy', async () => {
    const { partner, getSignatures } = await createContractSealedWithoutPartner();
    const attachmentId = (await getSignatures()).sealedCopy?.attachment?.id;

    const response = await fetchEndpoint(partner, attachmentEndpoints.downloadAttachment, { attachmentId });

    expect(response.status).toBe(404);
  });
});

describe('a partner who is asked to sign before accepting their invitation', () => {
  it('has the request in their list after joining', async () => {
    const { owner, document } = await createApprovedContract(server);
    const { id: memberId, email, displayName } = await inviteMember(owner, { role: 'partner' });
    const [signature] = await requestSignatures(owner, document, [createCounterparty({ email })]);
    const user = await signInUser(server, email);

    await user.api.acceptInvitation({ memberId, displayName });

    const partner = await enterWorkspace(user, owner.workspaceId);
    expect((await partner.api.listSignatureTasks({})).items).toMatchObject([{ id: signature.id }]);
  });
});

describe('a partner who signed a version of a document that was renamed later', async () => {
  const { owner, document, documentId } = await createApprovedContract(server, { title: 'Supply agreement' });
  const partner = await addMember(server, owner, { role: 'partner' });
  const [signature] = await requestSignatures(owner, document, [partner, createCounterparty()]);
  await server.runJobs();
  await signInApp(partner, signature);
  await addVersion(owner, document);
  await owner.api.withdrawDocument({ documentId });
  await owner.api.updateDocument({ documentId, title: 'Exit plan', kind: 'other' });

  it('gets the earlier title and kind in the document', async () => {
    const partnerDocument = await partner.api.getPartnerDocument({ documentId });

    expect(partnerDocument).toMatchObject({ title: 'Supply agreement', kind: 'contract' });
  });

  it('gets the earlier title and kind in their list', async () => {
    const { items } = await partner.api.listSignatureTasks({ status: 'signed' });

    expect(items).toMatchObject([{ documentTitle: 'Supply agreement', documentKind: 'contract' }]);
  });

  it('does not get the later title on the page of their link', async () => {
    expect(await fetchText(getSigningUrl(server, partner.email))).not.toContain('Exit plan');
  });
});
