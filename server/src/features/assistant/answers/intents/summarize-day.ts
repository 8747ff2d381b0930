import { countUnreadChats } from '#features/chat/unread-counts';
import { getMailbox } from '#features/mail/mailbox-queries';

import { listWaitingDocuments } from './list-approvals';
import { filterUnfinishedEvents, listEvents } from './list-events';
import type { DateRange, RequestOf } from '../../language/request';
import { type Answer, type AnswerContext, createReferences } from '../answer';
import { describeDateRange } from '../dates';
import { searchDocuments } from '../queries/documents';
import { filterTasksDueBefore, listOpenTasks } from '../queries/tasks';
import { buildSentence, formatList, joinText, spellCount } from '../wording';

type Summary = Required<Pick<Answer, 'text' | 'results'>>;

const PREVIEW_COUNTS = { event: 2, task: 2, document: 1 };

export async function answerSummarizeDay(context: AnswerContext, request: RequestOf<'summarize_day'>): Promise<Answer> {
  const { today } = context;
  const range = request.dateRange ?? { startDate: today, endDate: today };
  const schedule = await summarizeSchedule(context, range);
  if (range.endDate < today) return schedule;

  const backlog = await summarizeBacklog(context);
  return { text: `${schedule.text}\n${backlog.text}`, results: [...schedule.results, ...backlog.results] };
}

async function summarizeSchedule(context: AnswerContext, range: DateRange): Promise<Summary> {
  const events = await listEvents(context, range);
  const tasks = await listOpenTasks(context, range);
  const overdueCount = filterTasksDueBefore(tasks, context.today).length;
  const counts = formatList([
    describeCount(events.length, 'event'),
    describeCount(tasks.length - overdueCount, 'task', 'due'),
    describeCount(overdueCount, 'overdue task'),
  ]);
  const upcomingEvents = filterUnfinishedEvents(context, events).filter(({ isAllDay }) => !isAllDay);
  return {
    text: buildSentence(describeDateRange(range, context.today), 'you have', counts || 'no events and no tasks due'),
    results: [
      ...createReferences('event', upcomingEvents.length > 0 ? upcomingEvents : events, PREVIEW_COUNTS.event),
      ...createReferences('task', tasks, PREVIEW_COUNTS.task),
    ],
  };
}

/** What waits for the member now, whichever days they asked about. */
async function summarizeBacklog(context: AnswerContext): Promise<Summary> {
  const { database, member } = context;
  const { toApprove, toSign } = await listWaitingDocuments(context, {});
  const returnedDocuments = await searchDocuments(context, { state: 'returned', authorId: member.id });
  const { mailbox } = await getMailbox(context);
  const counts = formatList([
    describeCount(toApprove.length, 'approval'),
    describeCount(toSign.length, 'signature'),
    describeCount(returnedDocuments.length, 'returned document'),
    describeCount(await countUnreadChats(database, member.id), 'unread chat'),
    describeCount(mailbox?.unreadCount ?? 0, 'unread e-mail'),
  ]);
  return {
    text: counts ? `Waiting for you: ${counts}.` : 'Nothing waits for you.',
    results: createReferences('document', [...toApprove, ...toSign, ...returnedDocuments], PREVIEW_COUNTS.document),
  };
}

function describeCount(count: number, noun: string, suffix?: string): string | false {
  return count > 0 && joinText(spellCount(count, noun), suffix);
}
