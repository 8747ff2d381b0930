import { createFieldError, type Input, MISSING_APPROVAL_CONTENT_MESSAGE, type Process } from '@paraph/api-schema';

import { requireReadableAttachment, type StoredAttachment } from '#features/attachments/attachment-queries';
import { storeTextAsPdf } from '#features/documents/create-document';
import type { MemberContext } from '#infrastructure/context';

import { findStoredProcess, startProcess } from './start-process';
import { submitNewDocument } from './submit-new-document';

export async function startApprovalProcess(
  context: MemberContext,
  input: Input<'startApprovalProcess'>,
): Promise<Process> {
  const storedProcess = await findStoredProcess(context.database, context.member.id, input.idempotencyKey);
  if (storedProcess) return storedProcess;

  const { title, kind, approverIds } = input;
  const attachment = await resolveAttachment(context, input);
  return startProcess(context, input, async (transaction, sourceMessage) => {
    const document = { title, kind, attachment, approverIds, sourceMessageId: sourceMessage?.id };
    const documentId = await submitNewDocument(context, transaction, document);
    return { type: 'approval', formData: { title, kind }, documentId };
  });
}

function resolveAttachment(
  context: MemberContext,
  { attachmentId, title, text }: Input<'startApprovalProcess'>,
): Promise<StoredAttachment> {
  if (attachmentId) return requireReadableAttachment(context.database, context.member.id, attachmentId);
  if (text === '') throw createFieldError('text', MISSING_APPROVAL_CONTENT_MESSAGE);
  return storeTextAsPdf(context, title, text);
}
