import { type Input, type Process, SUPPORT_WORKING_DAYS, supportDetailsSchema } from '@paraph/api-schema';

import { insertTask } from '#features/tasks/create-task';
import { buildExcerpt } from '#features/tasks/task-text';
import { getCalendarDate } from '#infrastructure/clock';
import type { MemberContext } from '#infrastructure/context';

import { startProcess } from './start-process';
import { addWorkingDays, getWorkspaceCountry } from './working-days';

export async function startSupportProcess(
  context: MemberContext,
  input: Input<'startSupportProcess'>,
): Promise<Process> {
  const { subject, description, priority, assigneeId, attachmentIds, timeZone } = input;
  const country = await getWorkspaceCountry(context.database, context.member.workspaceId);
  const today = getCalendarDate(context.clock.getCurrentTime(), timeZone);
  const dueDate = await addWorkingDays(country, today, SUPPORT_WORKING_DAYS[priority]);

  return startProcess(context, input, async (transaction, sourceMessage) => {
    const task = await insertTask(context, transaction, {
      kind: 'assignment',
      title: subject,
      description,
      priority,
      assigneeId,
      attachmentIds,
      dueDate,
      sourceMessageId: sourceMessage?.id ?? null,
      sourceExcerpt: sourceMessage ? buildExcerpt(sourceMessage) : null,
    });
    return { type: 'support', formData: supportDetailsSchema.parse(input), taskId: task.id };
  });
}
