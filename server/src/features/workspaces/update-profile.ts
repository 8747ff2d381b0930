import type { Input, Member } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import { buildSearchVector } from '#infrastructure/full-text/search-vector';

import { publishMemberChange } from './member-events';
import { requireMember } from './member-queries';

export function updateProfile(context: MemberContext, { displayName }: Input<'updateProfile'>): Promise<Member> {
  const { database, member } = context;
  return database.runTransaction(async (transaction) => {
    await transaction.executeStatement(sql`
      UPDATE members SET display_name = ${displayName}, search_vector = ${buildSearchVector(displayName)}
      WHERE id = ${member.id}`);
    await publishMemberChange(context, transaction, member.id);
    return requireMember(transaction, member.workspaceId, member.id);
  });
}
