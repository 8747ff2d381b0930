import { ApiError, type Input, type Task } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import { ATTACHMENT_JSON } from '#features/attachments/attachment-queries';
import type { MemberContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';
import { type IdSet, lookUpId } from '#infrastructure/database/id-sets';

import { getAllowedActions, type TaskAccess } from './task-rules';

/** A condition that checks one task at a time. */
export function matchVisibleTask(viewerId: string, taskId: Sql | string): Sql {
  return lookUpId(taskId, getVisibleTaskSet(viewerId));
}

export function getVisibleTaskSet(viewerId: string): IdSet {
  return { kind: 'visibility', query: sql`SELECT task_id FROM visible_tasks WHERE viewer_id = ${viewerId}` };
}

/** `clauses` follow `FROM tasks`, and include a WHERE clause that checks access. */
export async function queryTasks(database: Queryable, viewerId: string, clauses: Sql): Promise<Task[]> {
  const rows = await database.queryRows<Omit<Task, 'allowedActions'> & TaskAccess>(sql`
    SELECT id, workspace_id, kind, title, description, assignee_id, creator_id, due_date, status, priority,
      source_message_id, source_excerpt, created_at, status_changed_at,
      (SELECT members.status = 'removed' FROM members WHERE members.id = tasks.creator_id) AS is_creator_removed,
      (SELECT coalesce(json_agg(${ATTACHMENT_JSON} ORDER BY position), '[]')
        FROM task_attachments JOIN attachments ON attachments.id = attachment_id
        WHERE task_id = tasks.id) AS attachments,
      (SELECT json_build_object('conversationId', conversation_id, 'title', conversations.title, 'authorId', author_id)
        FROM visible_messages JOIN conversations ON conversations.id = conversation_id
        WHERE viewer_id = ${viewerId} AND visible_messages.id = tasks.source_message_id) AS source_chat
    FROM tasks ${clauses}`);
  return rows.map((row) => {
    const { isCreatorRemoved, ...task } = row;
    return { ...task, allowedActions: getAllowedActions(row, viewerId) };
  });
}

export async function requireVisibleTask(database: Queryable, viewerId: string, taskId: string): Promise<Task> {
  const [task] = await queryTasks(
    database,
    viewerId,
    sql`WHERE id = ${taskId} AND ${matchVisibleTask(viewerId, taskId)}`,
  );
  if (!task) throw new ApiError('not_found', 'This task doesn’t exist, or it now belongs to someone else.');
  return task;
}

/** Checks no access: a member who has just reassigned a task may no longer see it. */
export async function loadTask(database: Queryable, viewerId: string, taskId: string): Promise<Task> {
  const [task] = await queryTasks(database, viewerId, sql`WHERE id = ${taskId}`);
  if (!task) throw new Error(`taskId ${taskId} does not exist`);
  return task;
}

export function getTask({ database, member }: MemberContext, { taskId }: Input<'getTask'>): Promise<Task> {
  return requireVisibleTask(database, member.id, taskId);
}
