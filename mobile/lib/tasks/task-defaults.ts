import {
  calendarDateSchema,
  idSchema,
  type Message,
  summarizeMessage,
  type TaskFields,
  type TaskKind,
  taskKindSchema,
  truncateText,
} from '@paraph/api-schema';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { z } from 'zod';

import { getCalendarDate } from '@/lib/format/calendar-dates';

const MAX_SUGGESTED_TITLE_LENGTH = 120;

/** The parameters of `/tasks/new`. One that is not valid is ignored. */
export const newTaskParamsSchema = z.object({
  kind: taskKindSchema.catch('task'),
  title: z.string().optional().catch(undefined),
  description: z.string().catch(''),
  assigneeId: idSchema.optional().catch(undefined),
  dueDate: calendarDateSchema.optional().catch(undefined),
  messageId: idSchema.optional().catch(undefined),
});
export type NewTaskParams = z.infer<typeof newTaskParamsSchema>;

export function buildTaskDefaults(params: NewTaskParams, currentMemberId: string, currentTime: number): TaskFields {
  const { kind, title = '', description } = params;
  const isAssignment = kind === 'assignment';
  const assigneeId = params.assigneeId ?? (isAssignment ? '' : currentMemberId);
  const dueDate = params.dueDate ?? (isAssignment ? getCalendarDate(addBusinessDays(currentTime, 1)) : null);
  return { kind, title, description, assigneeId, dueDate };
}

/** The first line of a message. */
export function suggestTaskTitle(message: Pick<Message, 'text' | 'attachments' | 'voiceDurationSec'>): string {
  const [firstLine = ''] = summarizeMessage(message).split('\n');
  return truncateText(firstLine.trim(), MAX_SUGGESTED_TITLE_LENGTH);
}

/** The first colleague whom the message mentions. An assignment falls back to its author, then to `peerMemberId`. */
export function suggestAssigneeId(
  kind: TaskKind,
  { mentions, authorId }: Pick<Message, 'mentions' | 'authorId'>,
  peerMemberId: string | null,
  colleagueIds: string[],
): string | undefined {
  const mentionedIds = mentions.map(({ targetId }) => targetId);
  const candidateIds = kind === 'assignment' ? [...mentionedIds, authorId, peerMemberId] : mentionedIds;
  return candidateIds.find((memberId) => memberId && colleagueIds.includes(memberId)) ?? undefined;
}
