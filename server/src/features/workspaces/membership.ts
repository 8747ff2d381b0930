import { ApiError, type Credentials, idSchema, WORKSPACE_HEADER } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { requireSession } from '#features/auth/sessions';
import type { CurrentMember, MemberIdentity, ServiceContext } from '#infrastructure/context';

/** Reads the session and its membership in one statement, because nearly every request needs both. */
export async function requireMembership(context: ServiceContext, credentials: Credentials): Promise<MemberIdentity> {
  const workspaceId = idSchema.safeParse(credentials.workspaceId).data;
  const memberColumn = sql`, (
    SELECT json_build_object('id', id, 'workspaceId', workspace_id, 'role', role) FROM members
    WHERE user_id = sessions.user_id AND workspace_id = ${workspaceId} AND status = 'active'
  ) AS member`;
  const { member, ...session } = await requireSession<{ member: CurrentMember | null }>(
    context,
    credentials.token,
    memberColumn,
  );

  if (!workspaceId) throw new ApiError('invalid_input', `Choose a workspace: ${WORKSPACE_HEADER} must be its id.`);
  // Not `membership_inactive`, on which the app would erase its data for `workspaceId`.
  if (session.signOnWorkspaceId && session.signOnWorkspaceId !== workspaceId) {
    throw new ApiError('forbidden', 'Your company sign-on does not open this workspace. Sign in by e-mail.');
  }
  if (!member) throw new ApiError('membership_inactive', 'You are not a member of this workspace.');
  return { session, member };
}
