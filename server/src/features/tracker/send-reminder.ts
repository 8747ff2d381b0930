import {
  ApiError,
  hasAccess,
  type Input,
  type NotificationType,
  type Output,
  REMINDER_INTERVAL_HOURS,
  type TrackerState,
} from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { createNotifications } from '#features/notifications/create-notifications';
import { type Clock, getOffsetTime, HOUR_MS } from '#infrastructure/clock';
import type { CurrentMember, MemberContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

import { matchVisibleItem, TRACKER_COLUMNS, type TrackerRow } from './tracker-rows';

const NOTIFICATION_TYPES: Partial<Record<TrackerState, NotificationType>> = {
  in_approval: 'approval_reminder',
  signing: 'signature_reminder',
  in_progress: 'task_reminder',
};

/** Writes no history event and leaves the item's age as it is. */
export function sendReminder(
  context: MemberContext,
  { itemId }: Input<'sendReminder'>,
): Promise<Output<'sendReminder'>> {
  const { clock, database, member } = context;
  return database.runTransaction(async (transaction) => {
    const item = await requireRemindableItem(transaction, member, itemId);
    const holderIds = item.holders.flatMap(({ memberId }) => (memberId && memberId !== member.id ? [memberId] : []));
    if (holderIds.length === 0) throw new ApiError('conflict', 'This isn’t waiting for anyone else in the workspace.');

    const recipientIds = await recordReminders(transaction, clock, item, holderIds);
    if (recipientIds.length === 0) {
      throw new ApiError('conflict', `They were already reminded in the last ${REMINDER_INTERVAL_HOURS} hours.`);
    }

    await createNotifications(context, transaction, [
      {
        type: NOTIFICATION_TYPES[item.state] ?? 'document_reminder',
        recipientIds,
        actorId: member.id,
        recordId: item.id,
        subject: item.title,
        path: item.type === 'support' ? `/tasks/${item.id}` : `/documents/${item.id}`,
      },
    ]);
    const recipients = item.holders.filter(({ memberId }) => memberId && recipientIds.includes(memberId));
    return { recipientNames: recipients.map(({ name }) => name) };
  });
}

async function requireRemindableItem(
  transaction: Transaction,
  member: CurrentMember,
  itemId: string,
): Promise<TrackerRow> {
  const item = await transaction.queryOptionalRow<TrackerRow>(sql`
    SELECT ${TRACKER_COLUMNS} FROM tracker_items items WHERE id = ${itemId} AND ${matchVisibleItem(member.id)}`);
  if (!item) throw new ApiError('not_found', 'This item doesn’t exist, or you don’t have access to it.');
  if (item.ownerId !== member.id && !hasAccess(member.role, 'manager')) {
    throw new ApiError('forbidden', 'Only the owner or a manager can send a reminder.');
  }
  return item;
}

/** Returns those of `holderIds` whose last reminder predates the interval or the item's last change. */
function recordReminders(
  transaction: Transaction,
  clock: Clock,
  item: TrackerRow,
  holderIds: string[],
): Promise<string[]> {
  const intervalStart = getOffsetTime(clock, -REMINDER_INTERVAL_HOURS * HOUR_MS);
  return transaction.queryColumn(sql`
    INSERT INTO tracker_reminders (item_id, recipient_id, sent_at)
    SELECT ${item.id}, id, ${clock.getCurrentTime()} FROM members WHERE id = ANY(${holderIds}) ORDER BY id
    ON CONFLICT (item_id, recipient_id) DO UPDATE SET sent_at = excluded.sent_at
    WHERE tracker_reminders.sent_at <= ${intervalStart} OR tracker_reminders.sent_at < ${item.changedAt}
    RETURNING recipient_id`);
}
