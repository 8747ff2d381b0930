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

/** A document is `signed` again after `signing` or `archived`, during which its sealed copy may have been delivered. */
export const signedStateRestoredJob = defineJob({
  name: 'signed-state-restored',
  payloadSchema: z.object({ documentId: idSchema }),
});

export async function enqueueSignatureJobs(
  transaction: Transaction,
  previous: DocumentSnapshot,
  next: DocumentSnapshot,
): Promise<void> {
  const documentId = next.id;
  const changedRequests = next.signatureRequests.filter(
    (request) => request.activatedAt && !previous.signatureRequests.includes(request),
  );
  for (const { id: signatureRequestId, status } of changedRequests) {
    if (status === 'requested') await enqueueJob(transaction, signatureRequestActivatedJob, { signatureRequestId });
    if (status === 'expired') await enqueueJob(transaction, signatureRequestExpiredJob, { signatureRequestId });
  }
  if (next.state !== 'signed' || previous.state === 'signed') return;

  const envelopeNumber = changedRequests.find(({ status }) => status === 'signed')?.envelopeNumber;
  if (envelopeNumber) await enqueueJob(transaction, envelopeCompletedJob, { documentId, envelopeNumber });
  else await enqueueJob(transaction, signedStateRestoredJob, { documentId });
}
