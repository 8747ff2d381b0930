import { createFieldError, type Delegation, type EmptyOutput, type Input, type Output } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { assertActiveStaff, preventMemberRemoval } from '#features/workspaces/active-staff';
import { DAY_MS, MINUTE_MS } from '#infrastructure/clock';
import type { MemberContext } from '#infrastructure/context';

export async function getDelegation({ clock, database, member }: MemberContext): Promise<Output<'getDelegation'>> {
  const delegation = await database.queryOptionalRow<Delegation>(sql`
    SELECT delegate_id, first_day, last_day FROM delegations
    WHERE member_id = ${member.id} AND ends_at > ${clock.getCurrentTime()}`);
  return { delegation: delegation ?? null };
}

export async function saveDelegation(
  { clock, database, member }: MemberContext,
  { delegateId, firstDay, lastDay, utcOffsetMinutes }: Input<'saveDelegation'>,
): Promise<Delegation> {
  const utcOffsetMs = utcOffsetMinutes * MINUTE_MS;
  const startsAt = new Date(Date.parse(firstDay) - utcOffsetMs);
  const endsAt = new Date(Date.parse(lastDay) + DAY_MS - utcOffsetMs);
  if (delegateId === member.id) throw createFieldError('delegateId', 'Choose someone other than yourself.');
  if (endsAt <= clock.getCurrentTime()) throw createFieldError('lastDay', 'The last day can’t be in the past.');

  await database.runTransaction(async (transaction) => {
    await preventMemberRemoval(transaction, member.workspaceId);
    await assertActiveStaff(transaction, member.workspaceId, 'delegateId', [delegateId]);
    await transaction.executeStatement(sql`
      INSERT INTO delegations (member_id, workspace_id, delegate_id, first_day, last_day, starts_at, ends_at)
      VALUES (${member.id}, ${member.workspaceId}, ${delegateId}, ${firstDay}, ${lastDay}, ${startsAt}, ${endsAt})
      ON CONFLICT (member_id) DO UPDATE
      SET delegate_id = excluded.delegate_id, first_day = excluded.first_day, last_day = excluded.last_day,
        starts_at = excluded.starts_at, ends_at = excluded.ends_at`);
  });
  return { delegateId, firstDay, lastDay };
}

export async function deleteDelegation({ database, member }: MemberContext): Promise<EmptyOutput> {
  await database.executeStatement(sql`DELETE FROM delegations WHERE member_id = ${member.id}`);
  return {};
}
