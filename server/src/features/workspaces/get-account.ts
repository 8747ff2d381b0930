import type { Account, Member, Workspace } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { UserContext } from '#infrastructure/context';

import { canCreateWorkspace } from './create-workspace';
import { buildOwnMemberCondition, SELECT_MEMBERS } from './member-queries';

export async function getAccount(context: UserContext): Promise<Account> {
  const { clock, database, session } = context;
  const members = await database.queryRows<Member>(sql`
    ${SELECT_MEMBERS}
    WHERE ${buildOwnMemberCondition(session)} AND members.status <> 'removed'
      AND (members.status = 'active' OR members.invitation_expires_at > ${clock.getCurrentTime()})`);
  const workspaces = await database.queryRows<Workspace>(sql`
    SELECT id, name, country, created_at FROM workspaces
    WHERE id = ANY (${members.map((member) => member.workspaceId)})
    ORDER BY name, id`);
  const memberships = workspaces.flatMap((workspace) =>
    members.filter((member) => member.workspaceId === workspace.id).map((member) => ({ workspace, member })),
  );

  return {
    userId: session.userId,
    email: session.email,
    memberships: memberships.filter(({ member }) => member.status === 'active'),
    invitations: memberships.filter(({ member }) => member.status === 'invited'),
    canCreateWorkspace: !session.signOnWorkspaceId && (await canCreateWorkspace(context, database)),
    signOnWorkspaceId: session.signOnWorkspaceId,
  };
}
