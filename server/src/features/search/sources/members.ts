import type { Member, Page, SearchResult } from '@paraph/api-schema';
import sql, { empty, join } from 'sql-template-tag';

import { SELECT_MEMBERS } from '#features/workspaces/member-queries';
import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';
import { highlightText } from '#infrastructure/full-text/highlights';

import { nameAndIdSchema, type SearchRequest } from '../search-source';

type MemberResult = SearchResult<'member'>;

export async function searchMembers(
  { database, member: viewer }: MemberContext,
  { query, cursor, limit }: SearchRequest,
): Promise<Page<MemberResult>> {
  const lastSortKey = decodeCursor(nameAndIdSchema, cursor);
  const members = await database.queryRows<Member>(sql`
    ${SELECT_MEMBERS}
    JOIN visible_members ON visible_members.member_id = members.id
    WHERE viewer_id = ${viewer.id} AND members.id <> ${viewer.id} AND members.status <> 'removed'
      AND members.search_vector @@ ${query.tsquery}
      ${lastSortKey ? sql`AND (members.display_name, members.id) > (${join(lastSortKey)})` : empty}
    ORDER BY members.display_name, members.id
    LIMIT ${limit + 1}`);
  const results = members.map((member): MemberResult => ({
    type: 'member',
    id: member.id,
    excerpt: highlightText(member.displayName, query),
    member,
  }));
  return createPage(results, limit, ({ member }) => [member.displayName, member.id]);
}
