import { type Inbox, INBOX_PREVIEW_SIZE } from '@paraph/api-schema';

import { countUnreadChats } from '#features/chat/unread-counts';
import { countDocuments, type DocumentFilter, listDocuments } from '#features/documents/list-documents';
import { countUnreadNotifications } from '#features/notifications/list-notifications';
import type { MemberContext } from '#infrastructure/context';

export async function getInbox(context: MemberContext): Promise<Inbox> {
  const [pendingApprovals, returnedDocuments, unreadChatCount, unreadNotificationCount] = await Promise.all([
    previewDocuments(context, { scope: 'waiting' }),
    previewDocuments(context, { scope: 'sent', state: 'returned' }),
    countUnreadChats(context.database, context.member.id),
    countUnreadNotifications(context),
  ]);
  return { pendingApprovals, returnedDocuments, unreadChatCount, unreadNotificationCount };
}

async function previewDocuments(context: MemberContext, filter: DocumentFilter): Promise<Inbox['pendingApprovals']> {
  const { items, nextCursor } = await listDocuments(context, { ...filter, limit: INBOX_PREVIEW_SIZE });
  return { items, count: nextCursor ? await countDocuments(context, filter) : items.length };
}
