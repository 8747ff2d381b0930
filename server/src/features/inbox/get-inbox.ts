import { type Inbox, INBOX_PREVIEW_SIZE, type Input } from '@paraph/api-schema';
import { DateTime } from 'luxon';

import { listCalendarEvents } from '#features/calendar/event-queries';
import { countUnreadChats } from '#features/chat/unread-counts';
import { countDocuments, type DocumentFilter, listDocuments } from '#features/documents/list-documents';
import { countUnreadNotifications } from '#features/notifications/list-notifications';
import { countWaitingSignatures, listWaitingSignatures } from '#features/signing/list-signature-tasks';
import { previewOpenTasks } from '#features/tasks/list-tasks';
import type { MemberContext } from '#infrastructure/context';

export async function getInbox(context: MemberContext, { timeZone }: Input<'getInbox'>): Promise<Inbox> {
  const [
    pendingApprovals,
    returnedDocuments,
    waitingSignatures,
    openTasks,
    todayEvents,
    unreadChatCount,
    unreadNotificationCount,
  ] = await Promise.all([
    previewDocuments(context, { scope: 'waiting' }),
    previewDocuments(context, { scope: 'sent', state: 'returned' }),
    previewSignatures(context),
    previewOpenTasks(context, INBOX_PREVIEW_SIZE),
    listTodayEvents(context, timeZone),
    countUnreadChats(context.database, context.member.id),
    countUnreadNotifications(context),
  ]);
  return {
    pendingApprovals,
    returnedDocuments,
    waitingSignatures,
    openTasks,
    todayEvents,
    unreadChatCount,
    unreadNotificationCount,
  };
}

async function previewDocuments(context: MemberContext, filter: DocumentFilter): Promise<Inbox['pendingApprovals']> {
  const { items, nextCursor } = await listDocuments(context, { ...filter, limit: INBOX_PREVIEW_SIZE });
  return { items, count: nextCursor ? await countDocuments(context, filter) : items.length };
}

async function previewSignatures(context: MemberContext): Promise<Inbox['waitingSignatures']> {
  const items = await listWaitingSignatures(context, INBOX_PREVIEW_SIZE);
  return { items, count: items.length < INBOX_PREVIEW_SIZE ? items.length : await countWaitingSignatures(context) };
}

async function listTodayEvents(context: MemberContext, timeZone: string): Promise<Inbox['todayEvents']> {
  const today = DateTime.fromJSDate(context.clock.getCurrentTime(), { zone: timeZone }).toFormat('yyyy-MM-dd');
  const { events } = await listCalendarEvents(context, { firstDay: today, lastDay: today, timeZone });
  return events;
}
