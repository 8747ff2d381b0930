import { ApiError, type DocumentSignatures, type Input, type Recipient } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { publishDocumentChange } from '#features/documents/document-events';
import { lockVisibleDocument } from '#features/documents/lock-document';
import { envelopeCompletedJob } from '#features/documents/signature-jobs';
import { type DocumentSnapshot, getAllowedActions } from '#features/documents/transitions/index';
import type { CurrentMember, MemberContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { enqueueJob } from '#infrastructure/jobs/job';

import { EMAILS_PER_MEMBER } from '../email-delivery';
import { getDocumentSignatures } from '../get-document-signatures';
import { identifyRecipient } from '../identify-recipient';
import { enqueueDeliveries } from './deliver-sealed-copy';
import { findLatestSealedCopy, type StoredSealedCopy } from './sealed-copy-queries';

type SendSealedCopyInput = Input<'sendSealedCopy'>;

export async function sendSealedCopy(context: MemberContext, input: SendSealedCopyInput): Promise<DocumentSignatures> {
  const { database, member, rateLimiter } = context;
  await rateLimiter.consumeAttempt(EMAILS_PER_MEMBER, member.id, input.recipients.length);
  await database.runTransaction(async (transaction) => {
    const { document, sealedCopy } = await lockOwnSealedCopy(transaction, member, input.documentId);
    const repeatedCount = await transaction.executeStatement(sql`
      SELECT FROM sealed_copy_deliveries JOIN sealed_copies ON sealed_copies.id = sealed_copy_id
      WHERE document_id = ${document.id} AND idempotency_key = ${input.idempotencyKey}`);
    if (repeatedCount > 0) return;
    if (!getAllowedActions(document, member.id).includes('send_sealed_copy')) {
      throw new ApiError('conflict', 'The signed copy can be sent only while the document’s status is “signed”.');
    }

    // A mistyped address from an earlier call would keep the document from ever becoming `sent`.
    await transaction.executeStatement(sql`
      DELETE FROM sealed_copy_deliveries
      WHERE sealed_copy_id = ${sealedCopy.id} AND delivery_status = 'failed' AND NOT is_party`);
    for (const recipient of input.recipients) await addDelivery(transaction, sealedCopy, recipient, input);
    await publishDocumentChange(context, transaction, document.id);
  });
  return getDocumentSignatures(context, input);
}

export async function retrySealedCopy(
  context: MemberContext,
  { documentId }: Input<'retrySealedCopy'>,
): Promise<DocumentSignatures> {
  await context.database.runTransaction(async (transaction) => {
    const { sealedCopy } = await lockOwnSealedCopy(transaction, context.member, documentId);
    if (sealedCopy.status !== 'sealed') {
      await transaction.executeStatement(sql`UPDATE sealed_copies SET status = 'sealing' WHERE id = ${sealedCopy.id}`);
      await enqueueJob(transaction, envelopeCompletedJob, { documentId, envelopeNumber: sealedCopy.envelopeNumber });
    }
    const deliveryIds = await transaction.queryColumn<string>(sql`
      UPDATE sealed_copy_deliveries SET delivery_status = 'pending', delivery_error = NULL
      WHERE sealed_copy_id = ${sealedCopy.id} AND delivery_status = 'failed'
      RETURNING id`);
    await enqueueDeliveries(transaction, deliveryIds);
    await publishDocumentChange(context, transaction, documentId);
  });
  return getDocumentSignatures(context, { documentId });
}

async function lockOwnSealedCopy(
  transaction: Transaction,
  member: CurrentMember,
  documentId: string,
): Promise<{ document: DocumentSnapshot; sealedCopy: StoredSealedCopy }> {
  const document = await lockVisibleDocument(transaction, member, documentId);
  if (document.ownerId !== member.id) throw new ApiError('forbidden', 'Only the document’s owner can do this.');
  const sealedCopy = await findLatestSealedCopy(transaction, documentId);
  if (!sealedCopy) throw new ApiError('conflict', 'This document has not been signed yet.');
  return { document, sealedCopy };
}

async function addDelivery(
  transaction: Transaction,
  sealedCopy: StoredSealedCopy,
  { name, email }: Recipient,
  { message, idempotencyKey }: SendSealedCopyInput,
): Promise<void> {
  const { isCounterparty } = await identifyRecipient(transaction, sealedCopy.workspaceId, email);
  const deliveryIds = await transaction.queryColumn<string>(sql`
    INSERT INTO sealed_copy_deliveries
      (sealed_copy_id, recipient_name, recipient_email, is_party, is_counterparty, message, idempotency_key)
    VALUES (${sealedCopy.id}, ${name}, ${email}, false, ${isCounterparty}, ${message || null}, ${idempotencyKey})
    ON CONFLICT (sealed_copy_id, recipient_email) DO UPDATE
    SET delivery_status = 'pending', delivery_error = NULL, message = excluded.message,
      idempotency_key = excluded.idempotency_key
    RETURNING id`);
  await enqueueDeliveries(transaction, deliveryIds);
}
