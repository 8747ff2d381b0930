import { ApiError, idSchema, WORKSPACE_HEADER } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { CurrentMember, UserContext } from '#infrastructure/context';
import { prepareStatement } from '#infrastructure/database/prepared-statement';

export async function requireMembership(
  { database, session }: UserContext,
  workspaceId: string | undefined,
): Promise<CurrentMember> {
  if (!idSchema.safeParse(workspaceId).success) {
    throw new ApiError('invalid_input', `Choose a workspace: ${WORKSPACE_HEADER} must be its id.`);
  }
  // Not `membership_inactive`, on which the app would erase its data for `workspaceId`.
  if (session.signOnWorkspaceId && session.signOnWorkspaceId !== workspaceId?.toLowerCase()) {
    throw new ApiError('forbidden', 'Your company sign-on does not open this workspace. Sign in by e-mail.');
  }
  const member = await database.queryOptionalRow<CurrentMember>(
    prepareStatement(sql`
    SELECT id, workspace_id, role FROM members
    WHERE user_id = ${session.userId} AND workspace_id = ${workspaceId} AND status = 'active'`),
  );
  if (!member) throw new ApiError('membership_inactive', 'You are not a member of this workspace.');
  return member;
}
