import type { Page, SearchResult } from '@paraph/api-schema';
import sql, { empty, join } from 'sql-template-tag';

import { getVisibleTaskSet } from '#features/tasks/task-queries';
import type { MemberContext } from '#infrastructure/context';
import { matchIdSets } from '#infrastructure/database/id-sets';
import { createPage, decodeCursor, timeAndIdSchema } from '#infrastructure/database/pagination';
import { findExcerpt, highlightText } from '#infrastructure/full-text/highlights';
import { matchIndexedVector } from '#infrastructure/full-text/search-query';

import type { SearchRequest } from '../search-source';

type TaskResult = SearchResult<'task'>;
type TaskRow = Omit<TaskResult, 'type' | 'excerpt' | 'contentExcerpt'> & { title: string; content: string };

export async function searchTasks(
  { database, member }: MemberContext,
  { query, cursor, limit }: SearchRequest,
): Promise<Page<TaskResult>> {
  const lastSortKey = decodeCursor(timeAndIdSchema, cursor);
  const visibleMatchCondition = await matchIdSets(database, sql`tasks.id`, [
    getVisibleTaskSet(member.id),
    { kind: 'filter', query: sql`SELECT id FROM tasks WHERE ${matchIndexedVector(sql`search_vector`, query)}` },
  ]);
  const rows = await database.queryRows<TaskRow>(sql`
    SELECT id, title, kind, status, assignee_id, created_at, concat_ws(' ', description, source_excerpt) AS content
    FROM tasks
    WHERE workspace_id = ${member.workspaceId} AND ${visibleMatchCondition}
      ${lastSortKey ? sql`AND (created_at, id) < (${join(lastSortKey)})` : empty}
    ORDER BY created_at DESC, id DESC
    LIMIT ${limit + 1}`);
  const results = rows.map(({ title, content, ...row }): TaskResult => {
    const excerpt = highlightText(title, query);
    const contentExcerpt = excerpt.highlights.length > 0 ? null : findExcerpt(content, query);
    return { ...row, type: 'task', excerpt, contentExcerpt };
  });
  return createPage(results, limit, (result) => [result.createdAt, result.id]);
}
