import { MAX_TASK_TITLE_LENGTH, truncateText } from '@paraph/api-schema';

import type { RequestOf } from '../../language/request';
import { capitalizeText } from '../../language/text/tokens';
import type { Answer, AnswerContext } from '../answer';
import { resolveColleague } from '../names';

export async function answerCreateTask(
  context: AnswerContext,
  { title, assigneeName, dueDate }: RequestOf<'create_task'>,
): Promise<Answer> {
  if (!title?.trim()) return { text: 'What needs to be done?', missingField: 'title' };

  const { record: assignee, question } = await resolveColleague(context, assigneeName, 'assigneeName');
  if (question) return question;
  if (assigneeName && !assignee) {
    return { text: `I found no colleague called “${assigneeName}”. Who should do this?`, missingField: 'assigneeName' };
  }

  return {
    text: 'Shall I add this task?',
    card: {
      type: 'create_task',
      title: truncateText(capitalizeText(title.trim()), MAX_TASK_TITLE_LENGTH),
      assigneeId: assignee?.id ?? context.member.id,
      dueDate,
    },
  };
}
