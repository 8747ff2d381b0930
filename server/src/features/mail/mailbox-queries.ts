import type { Mailbox, MailSettings, Output } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { ReadContext, ServiceContext } from '#infrastructure/context';
import { decryptValue, type EncryptionScope } from '#infrastructure/encryption';

import type { MailAccount } from './protocols/mail-server-error';

/** A mailbox with its decrypted password. It never leaves the server. */
export interface StoredMailbox {
  id: string;
  memberId: string;
  account: MailAccount;
  revision: number;
  uidValidity: number | null;
  syncToken: string | null;
}

type MailboxRow = Omit<StoredMailbox, 'account'> & { settings: MailSettings; encryptedPassword: Buffer };

export function getPasswordScope(memberId: string): EncryptionScope {
  return { purpose: 'mailbox-password', recordId: memberId };
}

export async function getMailbox({ database, member }: ReadContext): Promise<Output<'getMailbox'>> {
  const mailbox = await database.queryOptionalRow<Mailbox>(sql`
    SELECT settings, failure_message, synced_at, synced_count, total_count,
      CASE
        WHEN failure_message IS NOT NULL THEN 'failed'
        WHEN synced_at IS NULL OR synced_count < total_count THEN 'syncing'
        ELSE 'ready'
      END AS status,
      (SELECT count(*) FROM mail_items WHERE mailbox_id = mailboxes.id AND NOT is_read) AS unread_count
    FROM mailboxes WHERE member_id = ${member.id}`);
  return { mailbox: mailbox ?? null };
}

export async function findStoredMailbox(
  { configuration, database }: ServiceContext,
  memberId: string,
): Promise<StoredMailbox | undefined> {
  const row = await database.queryOptionalRow<MailboxRow>(sql`
    SELECT id, member_id, settings, encrypted_password, revision, uid_validity, sync_token
    FROM mailboxes WHERE member_id = ${memberId}`);
  if (!row) return undefined;

  const { settings, encryptedPassword, ...mailbox } = row;
  const password = decryptValue(configuration.SECRET_KEY, getPasswordScope(memberId), encryptedPassword).toString();
  return { ...mailbox, account: { ...settings, password } };
}
