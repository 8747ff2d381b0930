import type { Task } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import { queryTasks } from '#features/tasks/task-queries';

import type { DateRange } from '../../language/request';
import { type AnswerContext, QUERY_LIMIT } from '../answer';

/** Returns the open tasks that the member has or has given and that meet `condition`, earliest due date first. */
export function queryOpenTasks({ database, member }: AnswerContext, condition: Sql): Promise<Task[]> {
  const clauses = sql`
    WHERE ${member.id} IN (assignee_id, creator_id) AND status = 'open' AND ${condition}
    ORDER BY due_sort_date, created_at, id
    LIMIT ${QUERY_LIMIT}`;
  return queryTasks(database, member.id, clauses);
}

/** Returns the member's own open tasks. A `range` that includes today also includes what is overdue. */
export function listOwnTasks(context: AnswerContext, range: DateRange | null): Promise<Task[]> {
  const { member, today } = context;
  if (!range) return queryOpenTasks(context, sql`assignee_id = ${member.id}`);
  const startDate = range.startDate <= today && today <= range.endDate ? '-infinity' : range.startDate;
  return queryOpenTasks(
    context,
    sql`assignee_id = ${member.id} AND due_date BETWEEN ${startDate} AND ${range.endDate}`,
  );
}

export function filterTasksDueBefore(tasks: Task[], date: string): Task[] {
  return tasks.filter(({ dueDate }) => dueDate && dueDate < date);
}
