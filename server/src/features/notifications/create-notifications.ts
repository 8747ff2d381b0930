import { NOTIFICATION_EMAIL_DELAY_MINUTES, type NotificationType } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { getOffsetTime, MINUTE_MS } from '#infrastructure/clock';
import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

import { convertToNotification, NOTIFICATION_COLUMNS, type NotificationRow } from './notification-rows';
import { matchEnabledChannel } from './notification-settings';
import { NOTIFICATION_DEFINITIONS } from './notification-types';

export interface NotificationDraft {
  type: NotificationType;
  /** `actorId` and members who are not active are skipped. */
  recipientIds: string[];
  actorId: string | null;
  /** The document or task; for a message, its thread's root or else its conversation. */
  recordId: string;
  /** The title of the document, task or group. E-mails show it. */
  subject: string | null;
  /** A decision's comment. It is stored, but not e-mailed. */
  detail?: string | null;
  /** A message's text. It reaches connected phones, and is neither stored nor e-mailed. */
  preview?: string;
  /** The app's route, such as `/documents/<id>`. */
  path: string;
}

interface InsertedRow extends NotificationRow {
  recipientId: string;
  preview: string | null;
  isPushEnabled: boolean;
}

/** Stores `drafts` with one statement, or none without recipients, and emits them when `transaction` commits. */
export async function createNotifications(
  { clock, realtime }: ServiceContext,
  transaction: Transaction,
  drafts: NotificationDraft[],
): Promise<void> {
  const values = drafts.flatMap(({ recipientIds, ...draft }, draftIndex) =>
    recipientIds
      .filter((recipientId) => recipientId !== draft.actorId)
      .map((recipientId) => ({
        ...draft,
        category: NOTIFICATION_DEFINITIONS[draft.type].category,
        recipientId,
        draftIndex,
      })),
  );
  if (values.length === 0) return;

  const emailDueAt = getOffsetTime(clock, NOTIFICATION_EMAIL_DELAY_MINUTES * MINUTE_MS);
  const rows = await transaction.queryRows<InsertedRow>(sql`
    WITH drafts AS (
      SELECT DISTINCT ON ("recordId", "recipientId", type)
        "recordId" AS record_id, "recipientId" AS recipient_id, "actorId" AS actor_id,
        type, category, subject, detail, preview, path
      FROM json_to_recordset(${JSON.stringify(values)}) AS draft (
        "recordId" uuid, "recipientId" uuid, "actorId" uuid, "draftIndex" integer,
        type text, category text, subject text, detail text, preview text, path text)
      ORDER BY "recordId", "recipientId", type, "draftIndex" DESC
    ), inserted AS (
      INSERT INTO notifications (
        workspace_id, recipient_id, type, category, record_id, actor_id, subject, detail, path, created_at, email_due_at)
      SELECT workspace_id, recipient_id, type, category, record_id, actor_id, subject, detail, path,
        ${clock.getCurrentTime()}, ${emailDueAt}
      FROM drafts JOIN members ON members.id = recipient_id AND members.status = 'active'
      ON CONFLICT (record_id, recipient_id, type) DO UPDATE SET
        actor_id = excluded.actor_id, subject = excluded.subject, detail = excluded.detail, path = excluded.path,
        created_at = excluded.created_at, is_read = false,
        email_due_at = coalesce(notifications.email_due_at, excluded.email_due_at)
      RETURNING *
    )
    SELECT ${NOTIFICATION_COLUMNS}, recipient_id, preview, ${matchEnabledChannel('push')} AS is_push_enabled
    FROM inserted notifications
    JOIN (SELECT record_id, recipient_id, type, preview FROM drafts) previews USING (record_id, recipient_id, type)`);

  transaction.onCommit(() => {
    for (const { recipientId, preview, isPushEnabled, ...row } of rows) {
      const notification = convertToNotification({ ...row, detail: preview ?? row.detail });
      if (isPushEnabled) realtime.emitEvent([recipientId], 'notification:new', notification);
      else realtime.emitEvent([recipientId], 'record:changed', { recordType: 'notification', recordId: row.id });
    }
  });
}
