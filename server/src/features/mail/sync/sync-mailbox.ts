import { ApiError, type EmptyOutput } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext, ServiceContext } from '#infrastructure/context';
import { enqueueJob } from '#infrastructure/jobs/job';
import type { RateLimit } from '#infrastructure/rate-limiter';

import type { MessageFlags } from './fetch-messages';
import { type InboxChanges, readInboxChanges } from './read-inbox-changes';
import { saveInboxChanges } from './save-inbox-changes';
import { getNextSyncTime, syncMailboxJob } from './sync-jobs';
import { publishMailChange } from '../mail-events';
import { findStoredMailbox, getMailbox, type StoredMailbox } from '../mailbox-queries';
import { summarizeMessagesOperation } from '../parsing/operations';
import { runImapSession } from '../protocols/imap-session';
import { MailServerError } from '../protocols/mail-server-error';

const REFRESH_LIMIT: RateLimit = { name: 'mailbox-refresh', maxAttempts: 20, windowMinutes: 1 };

export async function refreshMailbox(context: MemberContext): Promise<EmptyOutput> {
  const { mailbox } = await getMailbox(context);
  if (!mailbox) throw new ApiError('conflict', 'Connect a mailbox first.');
  await context.rateLimiter.consumeAttempt(REFRESH_LIMIT, context.member.id);
  // While the status is syncing, the next batch is already queued, and it starts with the newest mail.
  if (mailbox.status !== 'syncing') await syncMailbox(context, { memberId: context.member.id });
  return {};
}

/** Applies deletions and flag changes, caches one batch of messages, and enqueues itself while more remain. */
export async function syncMailbox(context: ServiceContext, { memberId }: { memberId: string }): Promise<void> {
  const mailbox = await findStoredMailbox(context, memberId);
  if (!mailbox) return;

  // The cache is read before the server, so a flag that the user sets during the sync is never seen as a difference.
  const messages = await context.database.queryRows<MessageFlags>(sql`
    SELECT uid, is_read, is_answered FROM mail_items WHERE mailbox_id = ${mailbox.id}`);
  try {
    const changes = await runImapSession(context.outbound, mailbox.account, (client) =>
      readInboxChanges(client, { ...mailbox, messages }),
    );
    await saveSuccess(context, mailbox, changes);
  } catch (error) {
    if (!(error instanceof MailServerError)) throw error;
    await saveFailure(context, mailbox, error);
  }
}

async function saveSuccess(context: ServiceContext, mailbox: StoredMailbox, changes?: InboxChanges): Promise<void> {
  const { clock, database, fileProcessor } = context;
  const summaries = changes?.newMessages.length
    ? await fileProcessor.runOperation(summarizeMessagesOperation, changes.newMessages)
    : [];

  await database.runTransaction(async (transaction) => {
    const updatedCount = await transaction.executeStatement(sql`
      UPDATE mailboxes
      SET revision = revision + 1, failure_message = NULL, synced_at = ${clock.getCurrentTime()},
        next_sync_at = ${getNextSyncTime(clock)}
      WHERE id = ${mailbox.id} AND revision = ${mailbox.revision}`);
    if (updatedCount === 0) return;

    publishMailChange(context, transaction, mailbox.memberId);
    if (!changes) return;
    await saveInboxChanges(transaction, mailbox.id, changes, summaries);
    if (changes.syncedCount < changes.totalCount) {
      await enqueueJob(transaction, syncMailboxJob, { memberId: mailbox.memberId });
    }
  });
}

function saveFailure(context: ServiceContext, mailbox: StoredMailbox, error: MailServerError): Promise<void> {
  context.logger.info({ mailboxId: mailbox.id, reason: String(error.cause) }, 'mailbox sync failed');
  const nextSyncTime = error.fieldName === 'password' ? null : getNextSyncTime(context.clock);
  return context.database.runTransaction(async (transaction) => {
    await transaction.executeStatement(sql`
      UPDATE mailboxes SET failure_message = ${error.message}, next_sync_at = ${nextSyncTime}
      WHERE id = ${mailbox.id} AND revision = ${mailbox.revision}`);
    publishMailChange(context, transaction, mailbox.memberId);
  });
}
