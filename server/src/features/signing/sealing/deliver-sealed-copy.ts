import { type DeliveryStatus, idSchema } from '@paraph/api-schema';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { applyCommand } from '#features/documents/apply-command';
import { publishDocumentChange } from '#features/documents/document-events';
import { lockDocument } from '#features/documents/lock-document';
import type { DocumentSnapshot } from '#features/documents/transitions/index';
import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { defineJob, enqueueJob } from '#infrastructure/jobs/job';

import { type DeliveryResult, trackDelivery } from '../email-delivery';
import { type Delivery, sendSealedCopyEmail } from './sealed-copy-email';
import { findLatestSealedCopy } from './sealed-copy-queries';

export const deliverSealedCopyJob = defineJob({
  name: 'deliver-sealed-copy',
  payloadSchema: z.object({ deliveryId: idSchema }),
});

export async function enqueueDeliveries(transaction: Transaction, deliveryIds: string[]): Promise<void> {
  for (const deliveryId of deliveryIds) await enqueueJob(transaction, deliverSealedCopyJob, { deliveryId });
}

/** Does nothing while the copy is not sealed; the seal job enqueues the delivery again. */
export async function deliverSealedCopy(
  context: ServiceContext,
  { deliveryId }: { deliveryId: string },
): Promise<void> {
  const delivery = await context.database.queryOptionalRow<Delivery>(sql`
    SELECT delivery.id, recipient_email, is_party, message, workspace_id, document_id, version_number, envelope_number,
      attachment_id, has_original_pages
    FROM sealed_copy_deliveries delivery JOIN sealed_copies ON sealed_copies.id = sealed_copy_id
    WHERE delivery.id = ${deliveryId} AND delivery_status <> 'sent' AND sealed_copies.status = 'sealed'`);
  if (!delivery) return;

  await trackDelivery(
    () => sendSealedCopyEmail(context, delivery),
    (result) => saveDeliveryResult(context, delivery, result),
  );
}

export function updateSentState(context: ServiceContext, { documentId }: { documentId: string }): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await markSentIfDelivered(context, transaction, await lockDocument(transaction, documentId));
  });
}

/** A signed document is sent once SMTP has accepted its latest sealed copy for every counterparty. */
async function markSentIfDelivered(
  context: ServiceContext,
  transaction: Transaction,
  document: DocumentSnapshot,
): Promise<void> {
  if (document.state !== 'signed') return;
  const sealedCopy = await findLatestSealedCopy(transaction, document.id);
  const deliveries = await transaction.queryRows<{ recipientName: string; deliveryStatus: DeliveryStatus }>(sql`
    SELECT recipient_name, delivery_status FROM sealed_copy_deliveries
    WHERE sealed_copy_id = ${sealedCopy?.id} AND is_counterparty ORDER BY recipient_name`);
  if (deliveries.length === 0 || deliveries.some(({ deliveryStatus }) => deliveryStatus !== 'sent')) return;

  const recipientNames = deliveries.map((delivery) => delivery.recipientName);
  await applyCommand(context, transaction, document, { kind: 'system' }, { type: 'mark_sent', recipientNames });
}

function saveDeliveryResult(context: ServiceContext, delivery: Delivery, result: DeliveryResult): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const document = await lockDocument(transaction, delivery.documentId);
    await transaction.executeStatement(sql`
      UPDATE sealed_copy_deliveries
      SET delivery_status = ${result.deliveryStatus}, delivery_error = ${result.deliveryError}
      WHERE id = ${delivery.id}`);
    await markSentIfDelivered(context, transaction, document);
    await publishDocumentChange(context, transaction, document.id);
  });
}
