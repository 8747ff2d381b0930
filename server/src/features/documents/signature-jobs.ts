import { idSchema } from '@paraph/api-schema';
import { z } from 'zod';

import type { Transaction } from '#infrastructure/database/database';
import { defineJob, enqueueJob } from '#infrastructure/jobs/job';

import type { DocumentSnapshot } from './transitions';

// The signing feature handles these jobs.

const requestPayloadSchema = z.object({ signatureRequestId: idSchema });

/** It is this signer's turn. */
export const signatureRequestActivatedJob = defineJob({
  name: 'signature-request-activated',
  payloadSchema: requestPayloadSchema,
});

/** A request expired after its signer had been asked. */
export const signatureRequestExpiredJob = defineJob({
  name: 'signature-request-expired',
  payloadSchema: requestPayloadSchema,
});

export const envelopeCompletedJob = defineJob({
  name: 'envelope-completed',
  payloadSchema: z.object({ documentId: idSchema, envelopeNumber: z.int() }),
});

export async function enqueueSignatureJobs(
  transaction: Transaction,
  previous: DocumentSnapshot,
  next: DocumentSnapshot,
): Promise<void> {
  for (const request of next.signatureRequests) {
    if (previous.signatureRequests.includes(request) || !request.activatedAt) continue;

    const { id: signatureRequestId, envelopeNumber, status } = request;
    if (status === 'requested') await enqueueJob(transaction, signatureRequestActivatedJob, { signatureRequestId });
    if (status === 'expired') await enqueueJob(transaction, signatureRequestExpiredJob, { signatureRequestId });
    if (status === 'signed' && next.state === 'signed') {
      await enqueueJob(transaction, envelopeCompletedJob, { documentId: next.id, envelopeNumber });
    }
  }
}
