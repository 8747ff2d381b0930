import { Readable } from 'node:stream';

import { ApiError, type Input, type MailReply } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { requireMember } from '#features/workspaces/member-queries';
import type { MemberContext } from '#infrastructure/context';
import { enqueueJob } from '#infrastructure/jobs/job';

import { type ComposedReply, composeReply } from './compose-reply';
import { selectReplyRecipients } from './reply-recipients';
import { saveSentReplyJob } from './save-sent-reply';
import { MAIL_REPLY_COLUMNS } from '../get-mail-item';
import { loadMailContent } from '../mail-content';
import { publishMailChange } from '../mail-events';
import { createMissingMailError, requireMailItem } from '../mail-queries';
import { findStoredMailbox } from '../mailbox-queries';
import { hasSmtpReply, type MailAccount } from '../protocols/mail-server-error';
import { runSmtpSession } from '../protocols/smtp-session';

type ReplyInput = Input<'sendMailReply'>;

/** The SMTP server may have accepted the message. */
class UnconfirmedReplyError extends ApiError {
  constructor() {
    super(
      'conflict',
      'Your mail server hasn’t confirmed this reply, but it may have been sent. Check with the recipient before you write it again.',
    );
  }
}

export async function sendMailReply(context: MemberContext, input: ReplyInput): Promise<MailReply> {
  const storedReply = await findSentReply(context, input);
  if (storedReply) return storedReply;

  const mailbox = await findStoredMailbox(context, context.member.id);
  if (!mailbox) throw createMissingMailError();
  const message = await prepareMessage(context, mailbox.account, input);

  // The row is inserted before the SMTP exchange, so that a concurrent retry cannot send a second copy.
  const [replyId] = await context.database.queryColumn<string>(sql`
    INSERT INTO mail_replies (mail_item_id, idempotency_key, text, recipients, message_id, source)
    SELECT id, ${input.idempotencyKey}, ${input.text}, ${JSON.stringify(message.recipients)}, ${message.messageId},
      ${message.source}
    FROM mail_items WHERE id = ${input.mailItemId} FOR KEY SHARE
    ON CONFLICT DO NOTHING
    RETURNING id`);
  if (!replyId) {
    const concurrentReply = await findSentReply(context, input);
    if (!concurrentReply) throw new UnconfirmedReplyError();
    return concurrentReply;
  }

  const rejectedAddresses = await submitMessage(context, mailbox.account, message).catch(async (error: unknown) => {
    // The row of an unconfirmed reply stays, so that a retry with its idempotencyKey sends nothing.
    if (error instanceof UnconfirmedReplyError) throw error;
    await context.database.executeStatement(sql`DELETE FROM mail_replies WHERE id = ${replyId}`);
    throw error;
  });

  const sentAt = context.clock.getCurrentTime().toISOString();
  await context.database.runTransaction(async (transaction) => {
    await transaction.executeStatement(sql`UPDATE mail_items SET is_answered = true WHERE id = ${input.mailItemId}`);
    await transaction.executeStatement(sql`
      UPDATE mail_replies SET sent_at = ${sentAt}, rejected_addresses = ${rejectedAddresses} WHERE id = ${replyId}`);
    await enqueueJob(transaction, saveSentReplyJob, { replyId });
    publishMailChange(context, transaction, context.member.id);
  });
  return { id: replyId, text: input.text, recipients: message.recipients, rejectedAddresses, sentAt };
}

async function prepareMessage(context: MemberContext, account: MailAccount, input: ReplyInput): Promise<ComposedReply> {
  const item = await requireMailItem(context, input.mailItemId);
  const content = await loadMailContent(context, item);
  const { to, cc } = selectReplyRecipients(content, account.emailAddress);
  if (to.length === 0) throw new ApiError('conflict', 'This mail has no address to reply to.');

  const { displayName } = await requireMember(context.database, context.member.workspaceId, context.member.id);
  return composeReply({
    original: { ...content, receivedAt: item.receivedAt },
    from: { name: displayName, address: account.emailAddress },
    to,
    cc: input.isReplyAll ? cc : [],
    text: input.text,
    date: context.clock.getCurrentTime(),
  });
}

/** Returns the rejected addresses. It throws if the server accepts no recipient. */
async function submitMessage(
  { outbound }: MemberContext,
  account: MailAccount,
  { recipients, source }: ComposedReply,
): Promise<string[]> {
  const envelope = { from: account.emailAddress, to: recipients.map(({ address }) => address) };
  // nodemailer first reads the stream after login. From then on, only the server's reply rules out delivery.
  let hasStartedTransfer = false;
  const raw = new Readable({
    read() {
      hasStartedTransfer = true;
      this.push(source);
      this.push(null);
    },
  });
  try {
    const result = await runSmtpSession(outbound, account, (transport) => transport.sendMail({ envelope, raw }));
    return result.rejected;
  } catch (error) {
    throw hasStartedTransfer && !hasSmtpReply(error) ? new UnconfirmedReplyError() : error;
  }
}

async function findSentReply(context: MemberContext, input: ReplyInput): Promise<MailReply | undefined> {
  await requireMailItem(context, input.mailItemId);
  return context.database.queryOptionalRow(sql`
    SELECT ${MAIL_REPLY_COLUMNS} FROM mail_replies
    WHERE mail_item_id = ${input.mailItemId} AND idempotency_key = ${input.idempotencyKey} AND sent_at IS NOT NULL`);
}
