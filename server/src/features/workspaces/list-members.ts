import { idSchema, type Input, type Member, type Page } from '@paraph/api-schema';
import sql, { empty } from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';

import { SELECT_MEMBERS } from './member-queries';

export async function listMembers(
  { database, member }: MemberContext,
  { cursor, limit }: Input<'listMembers'>,
): Promise<Page<Member>> {
  const lastMemberId = decodeCursor(idSchema, cursor);
  const rows = await database.queryRows<Member>(sql`
    ${SELECT_MEMBERS}
    JOIN visible_members ON visible_members.member_id = members.id
    WHERE visible_members.viewer_id = ${member.id} ${lastMemberId ? sql`AND members.id > ${lastMemberId}` : empty}
    ORDER BY members.id
    LIMIT ${limit + 1}`);
  return createPage(rows, limit, (row) => row.id);
}
