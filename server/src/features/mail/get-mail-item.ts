import type { Input, MailDetails, MailFile, MailReply } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { selectAttachmentJson } from '#features/attachments/attachment-queries';

import { loadMailContent } from './mail-content';
import { createMissingMailError, requireMailItem } from './mail-queries';
import { getMailbox } from './mailbox-queries';
import type { MailOwnerContext } from './message-session';
import { selectReplyRecipients } from './replies/reply-recipients';

export const MAIL_REPLY_COLUMNS = sql`id, text, recipients, rejected_addresses, sent_at`;

/** Fills the cache if necessary, and changes nothing on the IMAP server. */
export async function getMailItem(
  context: MailOwnerContext,
  { mailItemId }: Input<'getMailItem'>,
): Promise<MailDetails> {
  const storedItem = await requireMailItem(context, mailItemId);
  const content = await loadMailContent(context, storedItem);
  const { mailbox } = await getMailbox(context);
  if (!mailbox) throw createMissingMailError();

  const files = await context.database.queryRows<MailFile & { contentId: string | null }>(sql`
    SELECT file_name, size_bytes, content_id, ${selectAttachmentJson(sql`mail_files.attachment_id`)} AS attachment
    FROM mail_files WHERE mail_item_id = ${mailItemId} ORDER BY file_index`);
  const replies = await context.database.queryRows<MailReply>(sql`
    SELECT ${MAIL_REPLY_COLUMNS} FROM mail_replies
    WHERE mail_item_id = ${mailItemId} AND sent_at IS NOT NULL ORDER BY sent_at`);

  const { uid, uidValidity, sizeBytes, ...item } = storedItem;
  return {
    ...item,
    to: content.to,
    cc: content.cc,
    replyRecipients: selectReplyRecipients(content, mailbox.settings.emailAddress),
    body: content.body,
    files: files.flatMap(({ contentId, ...file }) => (contentId && file.attachment ? [] : [file])),
    inlineImages: files.flatMap(({ contentId, attachment }) =>
      contentId && attachment ? [{ contentId, attachment }] : [],
    ),
    replies,
  };
}
