import {
  calendarDateSchema,
  idSchema,
  type Input,
  type Output,
  type Page,
  type Task,
  type TaskScope,
  timestampSchema,
} from '@paraph/api-schema';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import { z } from 'zod';

import type { ReadContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';
import { parseSearchQuery } from '#infrastructure/full-text/search-query';

import { queryTasks } from './task-queries';

const EARLIEST_DUE_FIRST = {
  orderBy: sql`due_sort_date, created_at, id`,
  cursorComparison: sql`(due_sort_date, created_at, id) >`,
  sortKeySchema: z.tuple([calendarDateSchema.or(z.literal('infinity')), timestampSchema, idSchema]),
  getSortKey: (task: Task) => [task.dueDate ?? 'infinity', task.createdAt, task.id],
};

const LATEST_CLOSED_FIRST = {
  orderBy: sql`status_changed_at DESC, id DESC`,
  cursorComparison: sql`(status_changed_at, id) <`,
  sortKeySchema: z.tuple([timestampSchema, idSchema]),
  getSortKey: (task: Task) => [task.statusChangedAt, task.id],
};

export async function listTasks(
  { database, member }: ReadContext,
  { scope, status, query, cursor, limit }: Input<'listTasks'>,
): Promise<Page<Task>> {
  const order = status === 'open' ? EARLIEST_DUE_FIRST : LATEST_CLOSED_FIRST;
  const sortKey = decodeCursor<string[]>(order.sortKeySchema, cursor);
  const clauses = sql`
    WHERE ${matchScope(member.id, scope)} AND status = ${status}
      ${query ? sql`AND ${matchText(query)}` : empty}
      ${sortKey ? sql`AND ${order.cursorComparison} (${join(sortKey)})` : empty}
    ORDER BY ${order.orderBy}
    LIMIT ${limit + 1}`;
  return createPage(await queryTasks(database, member.id, clauses), limit, order.getSortKey);
}

export async function countOpenTasks({ database, member }: ReadContext): Promise<Output<'countOpenTasks'>> {
  return {
    assigned_to_me: await countOpenTasksInScope(database, member.id, 'assigned_to_me'),
    assigned_by_me: await countOpenTasksInScope(database, member.id, 'assigned_by_me'),
  };
}

/** Counts the open tasks assigned to the member, and returns the `limit` that are due first. */
export async function previewOpenTasks(context: ReadContext, limit: number): Promise<{ count: number; items: Task[] }> {
  const scope = 'assigned_to_me';
  const { items, nextCursor } = await listTasks(context, { scope, status: 'open', limit });
  const count = nextCursor ? await countOpenTasksInScope(context.database, context.member.id, scope) : items.length;
  return { items, count };
}

export async function countOpenTasksInScope(database: Queryable, memberId: string, scope: TaskScope): Promise<number> {
  const { count } = await database.queryRow<{ count: number }>(
    sql`SELECT count(*) FROM tasks WHERE ${matchScope(memberId, scope)} AND status = 'open'`,
  );
  return count;
}

/** Both scopes are subsets of `visible_tasks`. */
function matchScope(viewerId: string, scope: TaskScope): Sql {
  return scope === 'assigned_to_me'
    ? sql`assignee_id = ${viewerId}`
    : sql`creator_id = ${viewerId} AND assignee_id <> ${viewerId}`;
}

function matchText(query: string): Sql {
  const tsquery = parseSearchQuery(query)?.tsquery;
  return tsquery ? sql`search_vector @@ ${tsquery}` : sql`false`;
}
