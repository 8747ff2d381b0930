import type { EmptyOutput, Input, NotificationType } from '@paraph/api-schema';
import sql, { empty, type Sql } from 'sql-template-tag';

import type { MemberContext, ServiceContext } from '#infrastructure/context';
import type { Queryable, Transaction } from '#infrastructure/database/database';

interface NotificationFilter {
  recordId: string;
  types: NotificationType[];
  /** By default, every recipient. */
  recipientIds?: string[];
}

export async function markNotificationsRead(
  { database, member, realtime }: MemberContext,
  { notificationId, recordId }: Input<'markNotificationsRead'>,
): Promise<EmptyOutput> {
  const recipientIds = await updateReadState(
    database,
    sql`recipient_id = ${member.id}
      ${notificationId ? sql`AND id = ${notificationId}` : empty} ${recordId ? sql`AND record_id = ${recordId}` : empty}`,
  );
  realtime.emitEvent(recipientIds, 'record:changed', { recordType: 'notification', recordId: member.id });
  return {};
}

/** Marks as read the notifications that ask for an action which is no longer open, so that they are not e-mailed. */
export async function resolveNotifications(
  { realtime }: ServiceContext,
  transaction: Transaction,
  { recordId, types, recipientIds }: NotificationFilter,
): Promise<void> {
  const affectedMemberIds = await updateReadState(
    transaction,
    sql`record_id = ${recordId} AND type = ANY (${types})
      ${recipientIds ? sql`AND recipient_id = ANY (${recipientIds})` : empty}`,
  );
  realtime.publishRecordChange(transaction, affectedMemberIds, { recordType: 'notification', recordId });
}

/** Returns the recipients of the notifications that were unread. */
function updateReadState(database: Queryable, condition: Sql): Promise<string[]> {
  return database.queryColumn(sql`
    WITH updated AS (
      UPDATE notifications SET is_read = true, email_due_at = NULL WHERE NOT is_read AND ${condition}
      RETURNING recipient_id
    )
    SELECT DISTINCT recipient_id FROM updated`);
}
