import { createCounterparty, declineWithLink, requestSignatures } from '@paraph/dev/signing-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

import { createSignedContract } from './signing-fixtures';

const server = await startTestServer();

/** The first envelope's sealed copy is delivered while a second envelope is open. */
async function createContractWithSecondEnvelope() {
  const contract = await createSignedContract(server);
  const [openSignature] = await requestSignatures(contract.owner, contract.document, [createCounterparty()]);
  await server.runJobs();
  return { ...contract, openSignature };
}

describe('a document that is not signed when its sealed copy is delivered', () => {
  it('becomes sent when it is restored from the archive', async () => {
    const { owner, documentId, getState } = await createSignedContract(server);
    await owner.api.archiveDocument({ documentId });
    await server.runJobs();

    await owner.api.restoreDocument({ documentId });
    await server.runJobs();

    expect(await getState()).toBe('sent');
  });

  it('becomes sent when the signer of the second envelope declines', async () => {
    const { openSignature, getState } = await createContractWithSecondEnvelope();

    await declineWithLink(server, openSignature);
    await server.runJobs();

    expect(await getState()).toBe('sent');
  });

  it('becomes sent when the second envelope is cancelled', async () => {
    const { owner, documentId, getState } = await createContractWithSecondEnvelope();

    await owner.api.cancelSigning({ documentId });
    await server.runJobs();

    expect(await getState()).toBe('sent');
  });
});
