import type { Task } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import { matchVisibleTask, queryTasks } from '#features/tasks/task-queries';

import type { DateRange } from '../../language/request';
import { type AnswerContext, QUERY_LIMIT } from '../answer';

/** Returns the visible open tasks that meet `condition`, earliest due date first. */
function queryOpenTasks({ database, member }: AnswerContext, condition: Sql): Promise<Task[]> {
  const clauses = sql`
    WHERE status = 'open' AND ${condition} AND ${matchVisibleTask(member.id, sql`tasks.id`)}
    ORDER BY due_sort_date, created_at, id
    LIMIT ${QUERY_LIMIT}`;
  return queryTasks(database, member.id, clauses);
}

export function queryCompletableTasks(context: AnswerContext, condition: Sql): Promise<Task[]> {
  return queryOpenTasks(context, sql`${context.member.id} IN (assignee_id, creator_id) AND ${condition}`);
}

/** A `range` that includes today also includes what is overdue. */
export function listOpenTasks(
  context: AnswerContext,
  range: DateRange | null,
  assigneeId = context.member.id,
): Promise<Task[]> {
  const { today } = context;
  if (!range) return queryOpenTasks(context, sql`assignee_id = ${assigneeId}`);
  const startDate = range.startDate <= today && today <= range.endDate ? '-infinity' : range.startDate;
  return queryOpenTasks(
    context,
    sql`assignee_id = ${assigneeId} AND due_date BETWEEN ${startDate} AND ${range.endDate}`,
  );
}

export function filterTasksDueBefore(tasks: Task[], date: string): Task[] {
  return tasks.filter(({ dueDate }) => dueDate && dueDate < date);
}
