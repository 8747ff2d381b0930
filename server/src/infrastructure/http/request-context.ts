import { type AccessLevel, ApiError, hasAccess, type MemberAccessLevel, WORKSPACE_HEADER } from '@paraph/api-schema';
import type { Request } from 'express';

import type { Authenticator, MemberContext, PublicContext, ServiceContext, UserContext } from '#infrastructure/context';

const FORBIDDEN_MESSAGES: Record<MemberAccessLevel, string> = {
  member: 'Only members of this workspace can do this.',
  staff: 'This is not available to partners.',
  manager: 'Only managers and admins can do this.',
  admin: 'Only an admin can do this.',
};

/** Authenticates `request` as far as `accessLevel` requires. */
export async function createRequestContext(
  services: ServiceContext,
  authenticator: Authenticator,
  accessLevel: AccessLevel,
  request: Request,
  acceptsSignOnSession = false,
): Promise<PublicContext & (ServiceContext | UserContext | MemberContext)> {
  const client = { ipAddress: request.ip ?? '', userAgent: request.get('User-Agent') ?? '' };
  if (accessLevel === 'public') return { ...services, client };

  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (accessLevel === 'user') {
    const session = await authenticator.requireSession(services, token);
    if (session.signOnWorkspaceId && !acceptsSignOnSession) {
      throw new ApiError('forbidden', 'Company sign-on opens one workspace only. Sign in by e-mail to do this.');
    }
    return { ...services, client, session };
  }

  const workspaceId = request.get(WORKSPACE_HEADER);
  const { session, member } = await authenticator.requireMembership(services, { token, workspaceId });
  if (!hasAccess(member.role, accessLevel)) throw new ApiError('forbidden', FORBIDDEN_MESSAGES[accessLevel]);
  return { ...services, client, session, member };
}
