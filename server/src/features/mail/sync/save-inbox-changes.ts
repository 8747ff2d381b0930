import sql from 'sql-template-tag';

import type { Transaction } from '#infrastructure/database/database';

import type { InboxChanges } from './read-inbox-changes';
import type { MailSummary } from '../parsing/summarize-messages';

export async function saveInboxChanges(
  transaction: Transaction,
  mailboxId: string,
  changes: InboxChanges,
  summaries: MailSummary[],
): Promise<void> {
  await transaction.executeStatement(sql`
    DELETE FROM mail_items WHERE mailbox_id = ${mailboxId} AND uid = ANY(${changes.deletedUids})`);

  await transaction.executeStatement(sql`
    UPDATE mail_items SET is_read = flags."isRead", is_answered = flags."isAnswered"
    FROM json_to_recordset(${JSON.stringify(changes.changedFlags)})
      AS flags (uid bigint, "isRead" boolean, "isAnswered" boolean)
    WHERE mailbox_id = ${mailboxId} AND mail_items.uid = flags.uid`);

  await transaction.executeStatement(sql`
    INSERT INTO mail_items (mailbox_id, uid, subject, sender, received_at, snippet, size_bytes, is_read, is_answered,
      has_attachments, search_vector, identity_key)
    SELECT ${mailboxId}, summaries.*
    FROM json_to_recordset(${JSON.stringify(summaries)})
      AS summaries (uid bigint, subject text, "from" jsonb, "receivedAt" timestamptz, snippet text, "sizeBytes" bigint,
        "isRead" boolean, "isAnswered" boolean, "hasAttachments" boolean, "searchVector" tsvector, "identityKey" text)`);

  await transaction.executeStatement(sql`
    UPDATE mailboxes
    SET uid_validity = ${changes.uidValidity}, sync_token = ${changes.syncToken},
      synced_count = ${changes.syncedCount}, total_count = ${changes.totalCount}
    WHERE id = ${mailboxId}`);
}
