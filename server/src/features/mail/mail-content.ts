import { ApiError, MAX_MAIL_MEGABYTES } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { storeAttachment } from '#features/attachments/attachment-content';
import { PendingCalls } from '#features/attachments/pending-calls';
import { FileOperationError } from '#infrastructure/file-processing/file-operation';

import type { StoredMailItem } from './mail-queries';
import { type MailOwnerContext, runMessageSession } from './message-session';
import { parseMailOperation } from './parsing/operations';
import type { MailContent, ParsedFile, ParsedMail } from './parsing/parse-mail';
import { MAX_MAIL_BYTES } from './protocols/imap-session';

const pendingLoads = new PendingCalls<MailContent>();

/** Returns the cached content. The first call downloads the message and stores its files as attachments. */
export function loadMailContent(context: MailOwnerContext, item: StoredMailItem): Promise<MailContent> {
  return pendingLoads.runOnce(item.id, async () => {
    const [cachedContent] = await context.database.queryColumn<MailContent>(
      sql`SELECT content FROM mail_contents WHERE mail_item_id = ${item.id}`,
    );
    if (cachedContent) return cachedContent;

    const mail = await downloadMail(context, item);
    await cacheMail(context, item.id, mail);
    return mail.content;
  });
}

async function downloadMail(context: MailOwnerContext, item: StoredMailItem): Promise<ParsedMail> {
  if (item.sizeBytes > MAX_MAIL_BYTES) throw createUnreadableError(`is larger than ${MAX_MAIL_MEGABYTES} MB`);
  const source = await runMessageSession(context, item, async (client, uid) => {
    const message = await client.fetchOne(uid, { source: true }, { uid: true });
    return message && (message.source ?? false);
  });

  try {
    return await context.fileProcessor.runOperation(parseMailOperation, source);
  } catch (error) {
    if (!(error instanceof FileOperationError) || ['timeout', 'killed'].includes(error.reason)) throw error;
    context.logger.warn({ err: error, mailItemId: item.id }, 'mail parsing failed');
    throw createUnreadableError('is damaged or too complex');
  }
}

function createUnreadableError(cause: string): ApiError {
  return new ApiError('invalid_input', `This mail ${cause}. Open it in your mail app.`);
}

async function cacheMail(context: MailOwnerContext, mailItemId: string, { content, files }: ParsedMail): Promise<void> {
  const attachmentIds: (string | null)[] = [];
  for (const file of files) attachmentIds.push(await storeFile(context, file));

  await context.database.runTransaction(async (transaction) => {
    // Inserts nothing if the mail was deleted or another process cached it. The unused attachments then expire.
    const insertedCount = await transaction.executeStatement(sql`
      INSERT INTO mail_contents (mail_item_id, content)
      SELECT id, ${JSON.stringify(content)} FROM mail_items WHERE id = ${mailItemId} FOR KEY SHARE
      ON CONFLICT DO NOTHING`);
    if (insertedCount === 0) return;

    for (const [index, file] of files.entries()) {
      await transaction.executeStatement(sql`
        INSERT INTO mail_files (mail_item_id, file_index, file_name, size_bytes, content_id, attachment_id)
        VALUES (${mailItemId}, ${index}, ${file.fileName}, ${file.bytes.length}, ${file.contentId},
          ${attachmentIds[index]})`);
    }
  });
}

/** Returns the attachment's id, or null for a file that an upload would also reject. */
async function storeFile(context: MailOwnerContext, { fileName, bytes }: ParsedFile): Promise<string | null> {
  const owner = { workspaceId: context.member.workspaceId, uploadedBy: context.member.id };
  try {
    const attachment = await storeAttachment(context, { ...owner, fileName, content: bytes });
    return attachment.id;
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}
