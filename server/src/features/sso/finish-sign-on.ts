import { ApiError, type Input, type Output, type SignOnGrant } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { createSession } from '#features/auth/sessions';
import type { MemberContext, PublicContext, ServiceContext } from '#infrastructure/context';
import { hashToken } from '#infrastructure/secrets';

import type { ProviderIdentity } from './openid-provider';
import { consumeTicket, createExpiryError, createTicket } from './tickets';

export async function finishSignOn(
  context: PublicContext,
  input: Input<'finishSignOn'>,
): Promise<Output<'finishSignOn'>> {
  const { clock, database } = context;
  const { workspaceId, issuer, subject, email } = await redeemGrant(context, input);

  return database.runTransaction(async (transaction) => {
    // The lock makes a change of issuer wait, so that it also ends this session.
    const member = await transaction.queryOptionalRow<{ userId: string }>(sql`
      SELECT members.user_id
      FROM sign_on_providers
      JOIN sign_on_identities identity USING (workspace_id, issuer)
      JOIN members ON members.id = identity.member_id AND members.status <> 'removed'
      WHERE identity.workspace_id = ${workspaceId} AND issuer = ${issuer} AND subject = ${subject}
      FOR KEY SHARE OF sign_on_providers`);
    if (member) {
      const token = await createSession(transaction, {
        userId: member.userId,
        deviceName: input.deviceName,
        createdAt: clock.getCurrentTime(),
        signOnWorkspaceId: workspaceId,
      });
      return { status: 'signed_in', token };
    }

    const ticket = { workspaceId, issuer, payload: { subject } };
    const linkToken = await createTicket({ clock, database: transaction }, 'link', ticket);
    const { name } = await transaction.queryRow<{ name: string }>(sql`
      SELECT name FROM workspaces WHERE id = ${workspaceId}`);
    return { status: 'link_required', linkToken, workspaceName: name, email };
  });
}

export async function testSignOn(context: MemberContext, grant: SignOnGrant): Promise<Output<'testSignOn'>> {
  const { workspaceId, email } = await redeemGrant(context, grant);
  if (workspaceId !== context.member.workspaceId) throw createExpiryError();
  return { email };
}

/** Runs outside a transaction, so that a wrong `codeVerifier` also uses the code up. */
async function redeemGrant(
  context: ServiceContext,
  { code, codeVerifier }: SignOnGrant,
): Promise<ProviderIdentity & { workspaceId: string; issuer: string }> {
  const ticket = await consumeTicket(context, 'code', code);
  if (ticket?.payload.appCodeChallenge !== hashToken(codeVerifier).toString('base64url')) throw createExpiryError();
  const { result } = ticket.payload;
  if ('failureMessage' in result) throw new ApiError('forbidden', result.failureMessage);
  return { ...result.identity, workspaceId: ticket.workspaceId, issuer: ticket.issuer };
}
