import sql from 'sql-template-tag';
import { z } from 'zod';

import { applyCommand } from '#features/documents/apply-command';
import { lockDocument } from '#features/documents/lock-document';
import type { ServiceContext } from '#infrastructure/context';
import { defineJob } from '#infrastructure/jobs/job';

import { getSignature } from '../signature-queries';
import { getVersionDetails } from '../version-details';
import { renderRequestClosedEmail } from './request-emails';
import { getClosedState } from './request-state';

export const expireOverdueRequestsJob = defineJob({
  name: 'expire-overdue-signature-requests',
  payloadSchema: z.object({}),
  schedule: '*/10 * * * *',
});

export async function expireOverdueRequests(context: ServiceContext): Promise<void> {
  const { clock, database } = context;
  const overdueRequests = await database.queryRows<{ id: string; documentId: string }>(sql`
    SELECT request.id, request.document_id
    FROM signature_requests request JOIN signature_invitations ON signature_request_id = request.id
    WHERE request.status = 'requested' AND expires_at <= ${clock.getCurrentTime()}
    ORDER BY expires_at`);

  for (const { id, documentId } of overdueRequests) {
    await database.runTransaction(async (transaction) => {
      const document = await lockDocument(transaction, documentId);
      // Since the query above, the request may have been resent or closed with its envelope.
      const signature = await getSignature(transaction, id);
      if (signature.status !== 'requested' || getClosedState(signature, clock) !== 'timeout') return;

      const command = { type: 'expire_signature', requestId: id, reason: 'timeout' } as const;
      await applyCommand(context, transaction, document, { kind: 'system' }, command);
    });
  }
}

export async function handleExpiredRequest(
  context: ServiceContext,
  { signatureRequestId }: { signatureRequestId: string },
): Promise<void> {
  const { database, mailer } = context;
  const signature = await getSignature(database, signatureRequestId);
  if (signature.deliveryStatus !== 'sent' || !signature.expiryReason) return;
  const version = await getVersionDetails(database, signature);
  await mailer.sendEmail(renderRequestClosedEmail(signature, version, signature.expiryReason));
}
