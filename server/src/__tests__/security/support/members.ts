import { createApiClient } from '@paraph/api-schema';
import {
  addMember,
  createWorkspace,
  inviteMember,
  type MemberActor,
  type ServerHandle,
  signInUser,
} from '@paraph/dev/api-actors';

export type Members = Awaited<ReturnType<typeof createMembers>>;

/** permission-matrix.md describes them. `removed` is still active, so that they can be given access first. */
export async function createMembers(server: ServerHandle) {
  const admin = await createWorkspace(server);
  const [outsider, removed, invited, partner, employee, manager, owner, colleague] = await Promise.all([
    createWorkspace(server, { name: 'Other company' }),
    addMember(server, admin, { role: 'admin' }),
    signInInvitee(server, admin),
    addMember(server, admin, { role: 'partner' }),
    addMember(server, admin),
    addMember(server, admin, { role: 'manager' }),
    addMember(server, admin),
    addMember(server, admin),
  ]);
  await admin.api.updateMember({ memberId: owner.id, managerId: manager.id });
  return { outsider, removed, invited, partner, employee, manager, admin, owner, colleague };
}

async function signInInvitee(server: ServerHandle, admin: MemberActor): Promise<MemberActor> {
  const invitee = await inviteMember(admin, { role: 'admin' });
  const user = await signInUser(server, invitee.email);
  const connection = { ...user.connection, workspaceId: admin.workspaceId };
  return { ...invitee, connection, api: createApiClient(connection) };
}
