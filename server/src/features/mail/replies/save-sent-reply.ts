import { idSchema } from '@paraph/api-schema';
import type { ImapFlow } from 'imapflow';
import sql from 'sql-template-tag';
import { z } from 'zod';

import type { ServiceContext } from '#infrastructure/context';
import { defineJob } from '#infrastructure/jobs/job';

import type { MessageReference } from '../mail-queries';
import { findStoredMailbox } from '../mailbox-queries';
import { ANSWERED_FLAG, INBOX_PATH, requireImapResult, runImapSession, SEEN_FLAG } from '../protocols/imap-session';
import { MailServerError } from '../protocols/mail-server-error';

interface SentReply extends MessageReference {
  memberId: string;
  messageId: string;
  source: Buffer;
}

export const saveSentReplyJob = defineJob({
  name: 'save-sent-reply',
  payloadSchema: z.object({ replyId: idSchema }),
  workerGroup: 'sync',
});

/** Flags the original as answered and copies the reply to Sent, so that the user's other mail apps show both. */
export async function saveSentReply(context: ServiceContext, { replyId }: { replyId: string }): Promise<void> {
  const reply = await context.database.queryOptionalRow<SentReply>(sql`
    SELECT viewer_id AS member_id, uid, uid_validity, message_id, source
    FROM mail_replies JOIN visible_mail_items ON visible_mail_items.id = mail_replies.mail_item_id
    WHERE mail_replies.id = ${replyId} AND source IS NOT NULL`);
  const mailbox = reply && (await findStoredMailbox(context, reply.memberId));
  if (!mailbox) return;

  try {
    await runImapSession(context.outbound, mailbox.account, async (client) => {
      await flagOriginal(client, reply);
      await appendToSent(client, reply);
    });
  } catch (error) {
    // Retrying a rejected password could lock the account.
    if (!(error instanceof MailServerError) || error.fieldName !== 'password') throw error;
  }
  await context.database.executeStatement(sql`UPDATE mail_replies SET source = NULL WHERE id = ${replyId}`);
}

async function flagOriginal(client: ImapFlow, { uid, uidValidity }: MessageReference): Promise<void> {
  const inbox = await client.mailboxOpen(INBOX_PATH);
  if (Number(inbox.uidValidity) === uidValidity) await client.messageFlagsAdd([uid], [ANSWERED_FLAG], { uid: true });
}

async function appendToSent(client: ImapFlow, { messageId, source }: SentReply): Promise<void> {
  const sentPath = (await client.list()).find(({ specialUse }) => specialUse === '\\Sent')?.path;
  if (!sentPath) return;

  // Some providers store a copy of each submitted message themselves, and this job may be a retry.
  await client.mailboxOpen(sentPath);
  const copies = requireImapResult('SEARCH', await client.search({ header: { 'message-id': messageId } }));
  if (copies.length === 0) requireImapResult('APPEND', await client.append(sentPath, source, [SEEN_FLAG]));
}
