import { enterWorkspace, inviteMember, signInUser } from '@paraph/dev/api-actors';
import { createCounterparty, requestSignatures } from '@paraph/dev/signing-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { describe, expect, it } from 'vitest';

import { createApprovedContract } from './signing-fixtures';

const server = await startTestServer();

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
