import { type AgentRun, ApiError, type DocumentDetails, type Input, type MailAddress } from '@paraph/api-schema';
import { DateTime } from 'luxon';
import sql from 'sql-template-tag';

import { requireReadableAttachment, type StoredAttachment } from '#features/attachments/attachment-queries';
import { assertNotDeleted, requireVisibleMessage } from '#features/chat/message-queries';
import { storeTextAsPdf } from '#features/documents/create-document';
import { loadDocumentDetails } from '#features/documents/document-queries';
import { getDocument } from '#features/documents/get-document';
import { insertDocument } from '#features/documents/insert-document';
import { publishMailChange } from '#features/mail/mail-events';
import type { MemberContext } from '#infrastructure/context';
import { lockIdempotencyKey } from '#infrastructure/database/idempotency-lock';

import { buildMailRequest } from './mail-request';
import { requireOwnRun } from './run-queries';
import type { RequestMail } from '../agent';
import { findRegistration, getRegistrationSource, REGISTERED_BY_COLLEAGUE_TEXT } from '../records/registration-queries';

interface RunInput {
  attachment: StoredAttachment;
  mail?: RequestMail;
  sourceMessageId?: string;
}

/** The requester's tap on a proposal of the records agent. Each mail and each file gives one document. */
export async function registerProposal(
  context: MemberContext,
  { agentRunId, attachmentId, ...fields }: Input<'registerProposal'>,
): Promise<DocumentDetails> {
  const { clock, database, member } = context;
  const run = await requireOwnRun(database, member.id, agentRunId);
  // A retry must succeed even if the message or the mail has been deleted since.
  const [storedDocumentId] = await database.queryColumn<string | null>(
    sql`SELECT document_id FROM agent_runs WHERE id = ${run.id} AND proposal ->> 'type' = 'registration'`,
  );
  if (storedDocumentId) return getDocument(context, { documentId: storedDocumentId });

  const { attachment, mail, sourceMessageId } = await loadRunInput(context, run, attachmentId);
  const { sourceKey, senderAddress } = await getRegistrationSource(database, mail, attachment.id);

  return database.runTransaction(async (transaction) => {
    await lockIdempotencyKey(transaction, member.workspaceId, sourceKey);
    const registration = await findRegistration(transaction, member, sourceKey);
    if (registration?.isVisible) return loadDocumentDetails(transaction, member.id, registration.documentId);
    if (registration) throw new ApiError('conflict', REGISTERED_BY_COLLEAGUE_TEXT);

    const { id } = await insertDocument(context, transaction, {
      ...fields,
      state: 'registered',
      attachment,
      sourceMessageId,
    });
    await transaction.executeStatement(sql`
      INSERT INTO registrations (workspace_id, source_key, document_id, sender_address, created_at)
      VALUES (${member.workspaceId}, ${sourceKey}, ${id}, ${senderAddress}, ${clock.getCurrentTime()})`);
    await transaction.executeStatement(sql`UPDATE agent_runs SET document_id = ${id} WHERE id = ${run.id}`);
    if (mail) publishMailChange(context, transaction, member.id);
    return loadDocumentDetails(transaction, member.id, id);
  });
}

/** Checks access again: the message or the file may have been deleted since the run. */
async function loadRunInput(context: MemberContext, run: AgentRun, mailFileId = run.attachment?.id): Promise<RunInput> {
  const { database, member } = context;
  const isRegistration = run.proposal?.type === 'registration';
  if (isRegistration && run.mailItemId) {
    const { mail, timeZone } = await buildMailRequest(context, run.mailItemId);
    const attachment = mailFileId
      ? await requireReadableAttachment(database, member.id, mailFileId)
      : await storeTextAsPdf(context, mail.subject || 'Mail', formatMail(mail, timeZone));
    return { attachment, mail };
  }
  if (isRegistration && run.triggerMessageId && run.attachment) {
    assertNotDeleted(await requireVisibleMessage(database, member.id, run.triggerMessageId));
    const attachment = await requireReadableAttachment(database, member.id, run.attachment.id);
    return { attachment, sourceMessageId: run.triggerMessageId };
  }
  throw new ApiError('conflict', 'The agent hasn’t suggested anything to register.');
}

function formatMail({ from, to, receivedAt, text }: RequestMail, timeZone: string): string {
  const receivedTime = DateTime.fromISO(receivedAt, { zone: timeZone, locale: 'en' });
  return [
    `From: ${from ? formatAddress(from) : 'Unknown sender'}`,
    `To: ${to.map(formatAddress).join(', ')}`,
    `Received: ${receivedTime.toFormat('d MMMM yyyy, HH:mm ZZZZ')}`,
    '',
    text,
  ].join('\n');
}

function formatAddress({ name, address }: MailAddress): string {
  return name ? `${name} <${address}>` : address;
}
