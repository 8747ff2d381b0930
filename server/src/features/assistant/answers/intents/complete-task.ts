import type { Task } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { RequestOf } from '../../language/request';
import { type Answer, type AnswerContext, createReferences, getResultAt, MAX_CHOICES } from '../answer';
import { listOpenTasks, queryCompletableTasks } from '../queries/tasks';
import { matchTerms, sortByTitleMatch } from '../search-terms';

export async function answerCompleteTask(context: AnswerContext, request: RequestOf<'complete_task'>): Promise<Answer> {
  const matches = await findMatchingTasks(context, request);
  if (matches.length > 1) return askForTask('Which task do you mean?', matches);
  if (matches[0]) {
    const card = { type: 'complete_task', target: { type: 'task', id: matches[0].id } } as const;
    return { text: 'Shall I mark this task as done?', card };
  }

  const openTasks = await listOpenTasks(context, null);
  const { searchText } = request;
  if (openTasks.length === 0) return { text: 'You have no open tasks.' };
  if (!searchText) return askForTask('Which of your open tasks is done?', openTasks);
  return askForTask(
    `No open task matches “${searchText}”. Is it one of these?`,
    sortByTitleMatch(openTasks, searchText),
  );
}

async function findMatchingTasks(
  context: AnswerContext,
  { searchText, resultPosition }: RequestOf<'complete_task'>,
): Promise<Task[]> {
  if (context.choice) return queryCompletableTasks(context, sql`id = ${context.choice.id}`);
  if (searchText && !resultPosition) return queryCompletableTasks(context, matchTerms(sql`search_vector`, searchText));

  // "It" or "the first one" refers to the tasks of the latest list.
  const listedTasks = context.previousResults.filter(({ type }) => type === 'task');
  const candidates = resultPosition ? [getResultAt(listedTasks, resultPosition)] : listedTasks;
  return queryCompletableTasks(context, sql`id = ANY(${candidates.flatMap((task) => task?.id ?? [])})`);
}

function askForTask(text: string, tasks: Task[]): Answer {
  return { text, missingField: 'searchText', choices: createReferences('task', tasks, MAX_CHOICES) };
}
