import type { Role } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { Signer } from '#features/documents/transitions/index';
import type { Queryable } from '#infrastructure/database/database';

/**
 * A counterparty is anyone but active staff: a partner, or a person outside the workspace. An invited partner has a
 * `memberId`, so that the request is listed for them once they join.
 */
export async function identifyRecipient(
  database: Queryable,
  workspaceId: string,
  email: string,
): Promise<Pick<Signer, 'memberId' | 'isCounterparty'>> {
  const member = await database.queryOptionalRow<{ id: string; role: Role }>(sql`
    SELECT members.id, members.role FROM members JOIN users ON users.id = members.user_id
    WHERE members.workspace_id = ${workspaceId} AND users.email = ${email}
      AND (members.status = 'active' OR (members.status = 'invited' AND members.role = 'partner'))`);
  return { memberId: member?.id ?? null, isCounterparty: !member || member.role === 'partner' };
}
