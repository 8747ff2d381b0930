import type { Task } from '@paraph/api-schema';

import type { RequestOf } from '../../language/request';
import { type Answer, type AnswerContext, createReferences } from '../answer';
import { describeDateRange } from '../dates';
import { resolveColleague } from '../names';
import { filterTasksDueBefore, listOpenTasks } from '../queries/tasks';
import { describeTruncation, formatList, joinText, spellCount } from '../wording';

export async function answerListTasks(context: AnswerContext, request: RequestOf<'list_tasks'>): Promise<Answer> {
  const { record: assignee, question } = await resolveColleague(context, request.personName, 'personName');
  if (question) return question;

  const isOwnList = !assignee || assignee.id === context.member.id;
  const subject = isOwnList ? 'You have' : `Among those that you can see, ${request.personName} has`;
  const notice = request.personName && !assignee && `I found no colleague called “${request.personName}”.`;
  const openTasks = await listOpenTasks(context, request.dateRange, assignee?.id);
  const tasks = request.isOverdueOnly ? filterTasksDueBefore(openTasks, context.today) : openTasks;
  return {
    text: joinText(
      notice,
      `${subject} ${describeTasks(tasks, request, context.today)}.`,
      describeTruncation(tasks.length),
    ),
    results: createReferences('task', tasks),
  };
}

function describeTasks(tasks: Task[], { dateRange, isOverdueOnly }: RequestOf<'list_tasks'>, today: string): string {
  if (isOverdueOnly) return spellCount(tasks.length, 'overdue task');

  const overdueCount = filterTasksDueBefore(tasks, dateRange?.startDate ?? today).length;
  const overdueText = overdueCount > 0 && spellCount(overdueCount, 'overdue task');
  if (!dateRange) return spellCount(tasks.length, 'open task') + (overdueText ? `, including ${overdueText}` : '');

  const dueText = `${spellCount(tasks.length - overdueCount, 'task')} due ${describeDateRange(dateRange, today)}`;
  return formatList([dueText, overdueText]);
}
