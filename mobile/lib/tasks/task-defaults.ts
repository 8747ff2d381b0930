import {
  calendarDateSchema,
  type CountryCode,
  getWeekendDays,
  idSchema,
  type Message,
  summarizeMessage,
  type TaskFields,
  type TaskKind,
  taskKindSchema,
  truncateText,
} from '@paraph/api-schema';
import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { z } from 'zod';

import { addCalendarDays, getCalendarDate } from '@/lib/format/calendar-dates';

const MAX_SUGGESTED_TITLE_LENGTH = 120;
/** In the order of `Date.getDay`. */
const WEEKDAY_NAMES = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const DEADLINE_PATTERN = new RegExp(`\\b(?:by|due|due on) (today|tomorrow|${WEEKDAY_NAMES.join('|')})\\b(.*)`, 'i');
/** Text after the day's name that can name a later day, as in "by Friday next week" or "by Friday, Jan 22". */
const LATER_DAY_PATTERNS = [
  /^[\s,(]+(?:(?:of )?next|week|after next|in \w+ weeks?)\b/i,
  /^[\s,(]+(?:the )?(?:\d{1,2}(?:st|nd|rd|th)?|\d{4})\b(?!:| ?[ap]m\b)/i,
  /^[\s,(]+(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.? \d/i,
];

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

export function buildTaskDefaults(
  params: NewTaskParams,
  currentMemberId: string,
  currentTime: number,
  country: CountryCode,
): TaskFields {
  const { kind, title = '', description } = params;
  const isAssignment = kind === 'assignment';
  const assigneeId = params.assigneeId ?? (isAssignment ? '' : currentMemberId);
  const dueDate = params.dueDate ?? (isAssignment ? getNextWeekday(currentTime, country) : null);
  return { kind, title, description, assigneeId, dueDate };
}

/** Skips the weekend of `country`, but no public holiday. */
function getNextWeekday(time: Date | number, country: CountryCode): string {
  const nextDay = addDays(time, 1);
  const isWeekend = getWeekendDays(country).includes(getISODay(nextDay));
  return isWeekend ? getNextWeekday(nextDay, country) : getCalendarDate(nextDay);
}

/** The first line of a message. */
export function suggestTaskTitle(message: Pick<Message, 'text' | 'attachments' | 'voiceDurationSec'>): string {
  const [firstLine = ''] = summarizeMessage(message).split('\n');
  return truncateText(firstLine.trim(), MAX_SUGGESTED_TITLE_LENGTH);
}

/** The day of "by Friday" or "due tomorrow", counted from the day of the message. A day before `today` gives none. */
export function suggestDueDate(
  { text, createdAt }: Pick<Message, 'text' | 'createdAt'>,
  today: string,
): string | undefined {
  const [, dayName, followingText = ''] = DEADLINE_PATTERN.exec(text) ?? [];
  if (!dayName || LATER_DAY_PATTERNS.some((pattern) => pattern.test(followingText))) return undefined;
  const sentAt = new Date(createdAt);
  const dueDate = addCalendarDays(getCalendarDate(sentAt), countDaysUntil(dayName.toLowerCase(), sentAt));
  return dueDate >= today ? dueDate : undefined;
}

function countDaysUntil(dayName: string, fromTime: Date): number {
  if (dayName === 'today') return 0;
  if (dayName === 'tomorrow') return 1;
  return (WEEKDAY_NAMES.indexOf(dayName) - fromTime.getDay() + 7) % 7;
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
