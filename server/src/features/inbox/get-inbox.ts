import { DEFAULT_PAGE_SIZE, type Inbox, INBOX_PREVIEW_SIZE, type Input } from '@paraph/api-schema';

import { listCalendarEvents } from '#features/calendar/event-queries';
import { countDocuments, listDocuments } from '#features/documents/list-documents';
import { countUnreadNotifications } from '#features/notifications/list-notifications';
import { listSignatureTasks } from '#features/signing/list-signature-tasks';
import { previewOpenTasks } from '#features/tasks/list-tasks';
import { getCalendarDate } from '#infrastructure/clock';
import type { MemberContext } from '#infrastructure/context';

export async function getInbox(context: MemberContext, { timeZone }: Input<'getInbox'>): Promise<Inbox> {
  const today = getCalendarDate(context.clock.getCurrentTime(), timeZone);
  const [pendingApprovals, returnedPage, signaturePage, openTasks, calendar, unreadNotificationCount] =
    await Promise.all([
      previewPendingApprovals(context),
      listDocuments(context, { scope: 'sent', state: 'returned', limit: DEFAULT_PAGE_SIZE }),
      listSignatureTasks(context, { status: 'requested', limit: DEFAULT_PAGE_SIZE }),
      previewOpenTasks(context, INBOX_PREVIEW_SIZE),
      listCalendarEvents(context, { firstDay: today, lastDay: today, timeZone }),
      countUnreadNotifications(context),
    ]);
  return {
    pendingApprovals,
    returnedDocuments: returnedPage.items,
    waitingSignatures: signaturePage.items,
    openTasks,
    todayEvents: calendar.events,
    unreadNotificationCount,
  };
}

async function previewPendingApprovals(context: MemberContext): Promise<Inbox['pendingApprovals']> {
  const { items, nextCursor } = await listDocuments(context, { scope: 'waiting', limit: INBOX_PREVIEW_SIZE });
  return { items, count: nextCursor ? await countDocuments(context, { scope: 'waiting' }) : items.length };
}
