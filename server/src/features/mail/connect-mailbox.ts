import { createFieldError, type EmptyOutput } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { deleteUnusedAttachmentsJob } from '#features/attachments/delete-unused-attachments';
import type { MemberContext } from '#infrastructure/context';
import { encryptValue } from '#infrastructure/encryption';
import { enqueueJob } from '#infrastructure/jobs/job';
import type { RateLimit } from '#infrastructure/rate-limiter';

import { publishMailChange } from './mail-events';
import { getPasswordScope } from './mailbox-queries';
import { INBOX_PATH, runImapSession } from './protocols/imap-session';
import { type MailAccount, MailServerError } from './protocols/mail-server-error';
import { runSmtpSession } from './protocols/smtp-session';
import { getNextSyncTime, syncMailboxJob } from './sync/sync-jobs';

const CONNECTION_TEST_LIMIT: RateLimit = { name: 'mailbox-connection', maxAttempts: 20, windowMinutes: 15 };

export async function connectMailbox(context: MemberContext, account: MailAccount): Promise<EmptyOutput> {
  const { clock, configuration, member } = context;
  await context.rateLimiter.consumeAttempt(CONNECTION_TEST_LIMIT, member.id);
  await verifyAccount(context, account);

  const { password, ...settings } = account;
  const encryptedPassword = encryptValue(configuration.SECRET_KEY, getPasswordScope(member.id), Buffer.from(password));
  return context.database.runTransaction(async (transaction) => {
    // The cached mail stays only when the settings name the same account.
    await transaction.executeStatement(sql`
      DELETE FROM mailboxes WHERE member_id = ${member.id}
        AND (settings ->> 'imapHost', settings ->> 'username') <> (${settings.imapHost}, ${settings.username})`);
    await transaction.executeStatement(sql`
      INSERT INTO mailboxes (workspace_id, member_id, settings, encrypted_password, next_sync_at)
      VALUES (${member.workspaceId}, ${member.id}, ${JSON.stringify(settings)}, ${encryptedPassword},
        ${getNextSyncTime(clock)})
      ON CONFLICT (member_id) DO UPDATE
      SET settings = excluded.settings, encrypted_password = excluded.encrypted_password,
        next_sync_at = excluded.next_sync_at, failure_message = NULL, revision = mailboxes.revision + 1`);
    await enqueueJob(transaction, syncMailboxJob, { memberId: member.id });
    publishMailChange(context, transaction, member.id);
    return {};
  });
}

export function disconnectMailbox(context: MemberContext): Promise<EmptyOutput> {
  return context.database.runTransaction(async (transaction) => {
    await transaction.executeStatement(sql`DELETE FROM mailboxes WHERE member_id = ${context.member.id}`);
    await enqueueJob(transaction, deleteUnusedAttachmentsJob, {});
    publishMailChange(context, transaction, context.member.id);
    return {};
  });
}

async function verifyAccount({ outbound }: MemberContext, account: MailAccount): Promise<void> {
  try {
    await runImapSession(outbound, account, (client) => client.mailboxOpen(INBOX_PATH, { readOnly: true }));
    await runSmtpSession(outbound, account, (transport) => transport.verify());
  } catch (error) {
    throw error instanceof MailServerError ? createFieldError(error.fieldName, error.message) : error;
  }
}
