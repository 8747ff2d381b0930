import { ApiError, type Input, type Output } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { createSession } from '#features/auth/sessions';
import { redeemSignInCode } from '#features/auth/verify-sign-in-code';
import type { PublicContext } from '#infrastructure/context';

import { consumeTicket, createExpiryError, findTicket } from './tickets';

/** A provider can claim any address, so only the e-mail code decides which member an identity belongs to. */
export async function linkSignOnIdentity(
  context: PublicContext,
  { linkToken, email, code, deviceName }: Input<'linkSignOnIdentity'>,
): Promise<Output<'linkSignOnIdentity'>> {
  const { clock, database } = context;
  const ticket = await findTicket(context, 'link', linkToken);
  if (!ticket) throw createExpiryError();
  await redeemSignInCode(context, email, code);

  const { workspaceId, issuer, payload } = ticket;
  return database.runTransaction(async (transaction) => {
    await transaction.executeStatement(sql`
      SELECT FROM sign_on_providers WHERE workspace_id = ${workspaceId} FOR NO KEY UPDATE`);
    if (!(await consumeTicket({ clock, database: transaction }, 'link', linkToken))) throw createExpiryError();

    const createdAt = clock.getCurrentTime();
    const member = await transaction.queryOptionalRow<{ id: string; userId: string }>(sql`
      SELECT members.id, members.user_id FROM members JOIN users ON users.id = members.user_id
      WHERE members.workspace_id = ${workspaceId} AND users.email = ${email}
        AND (members.status = 'active' OR members.invitation_expires_at > ${createdAt})`);
    if (!member) throw new ApiError('forbidden', `${email} is not in this workspace. Ask an admin to invite you.`);

    await transaction.executeStatement(sql`
      DELETE FROM sign_on_identities
      WHERE member_id = ${member.id} OR (workspace_id, issuer, subject) = (${workspaceId}, ${issuer}, ${payload.subject})`);
    await transaction.executeStatement(sql`
      INSERT INTO sign_on_identities (workspace_id, issuer, subject, member_id)
      VALUES (${workspaceId}, ${issuer}, ${payload.subject}, ${member.id})`);
    const session = { userId: member.userId, deviceName, createdAt, signOnWorkspaceId: workspaceId };
    return { token: await createSession(transaction, session) };
  });
}
