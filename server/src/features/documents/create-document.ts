import { createFieldError, type DocumentDetails, type Input } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { storeAttachment } from '#features/attachments/attachment-content';
import { requireReadableAttachment, type StoredAttachment } from '#features/attachments/attachment-queries';
import { assertNotDeleted, requireVisibleMessage } from '#features/chat/message-queries';
import type { MemberContext } from '#infrastructure/context';
import { renderTextPdfOperation } from '#infrastructure/file-processing/operations';

import { loadDocumentDetails } from './document-queries';
import { insertDocument, type NewDocument } from './insert-document';

export function createDocument(context: MemberContext, input: Input<'createDocument'>): Promise<DocumentDetails> {
  return createFromSource(context, { ...input, ownerId: context.member.id }, 'draft');
}

export function registerDocument(context: MemberContext, input: Input<'registerDocument'>): Promise<DocumentDetails> {
  return createFromSource(context, input, 'registered');
}

/** Renders `text` as a PDF that the current member uploaded. Call it before a transaction, not inside one. */
export async function storeTextAsPdf(context: MemberContext, title: string, text: string): Promise<StoredAttachment> {
  const { id: uploadedBy, workspaceId } = context.member;
  const content = await context.fileProcessor.runOperation(renderTextPdfOperation, { title, text });
  const fileName = `${title.replace(/[/\\]/g, '-')}.pdf`;
  return storeAttachment(context, { workspaceId, uploadedBy, fileName, content });
}

async function createFromSource(
  context: MemberContext,
  input: Input<'registerDocument'>,
  state: NewDocument['state'],
): Promise<DocumentDetails> {
  // A retry must succeed even if the source message, its file or the owner has been removed since.
  const [storedDocumentId] = await context.database.queryColumn<string>(sql`
    SELECT id FROM documents WHERE created_by = ${context.member.id} AND idempotency_key = ${input.idempotencyKey}`);
  if (storedDocumentId) return loadDocumentDetails(context.database, context.member.id, storedDocumentId);

  const attachment = await resolveFirstVersion(context, input);
  const newDocument = { ...input, state, attachment, sourceMessageId: input.messageId };
  return context.database.runTransaction(async (transaction) => {
    const document = await insertDocument(context, transaction, newDocument);
    return loadDocumentDetails(transaction, context.member.id, document.id);
  });
}

async function resolveFirstVersion(
  context: MemberContext,
  { title, messageId, attachmentId }: Input<'createDocument'>,
): Promise<StoredAttachment> {
  const { database, member } = context;
  const message = messageId ? await requireVisibleMessage(database, member.id, messageId) : undefined;
  if (message) assertNotDeleted(message);

  if (attachmentId) return requireReadableAttachment(database, member.id, attachmentId);
  if (!message || message.attachmentIds.length > 1) throw createFieldError('attachmentId', 'Choose a file.');
  if (message.attachmentIds[0]) return requireReadableAttachment(database, member.id, message.attachmentIds[0]);
  return storeTextAsPdf(context, title, message.text);
}
