import { z } from 'zod';

import { defineEndpoint } from '../../../core/endpoint';
import { emptySchema, idSchema } from '../../../core/fields';
import { attachmentSchema } from '../../attachments';
import { agentRunSchema } from '../agent-run';
import { severitySchema } from '../finding';

/** An agent's latest check of one version of a document. */
const documentReviewSchema = agentRunSchema
  .pick({ id: true, agent: true, text: true, findings: true, modelStatus: true, createdAt: true })
  .extend({ versionNumber: z.int(), attachment: attachmentSchema });
export type DocumentReview = z.infer<typeof documentReviewSchema>;

export const documentReviewEndpoints = {
  listDocumentReviews: defineEndpoint({
    method: 'GET',
    path: '/documents/:documentId/reviews',
    summary: 'List the latest legal and finance review of each version of a document, newest version first',
    access: 'staff',
    input: z.object({ documentId: idSchema }),
    output: z.object({ items: z.array(documentReviewSchema) }),
    recordTypes: ['agent_run', 'document'],
  }),
  listApprovalRisks: defineEndpoint({
    method: 'GET',
    path: '/approval-risks',
    summary: 'List the severity of each finding on the current version of the documents that wait for the caller',
    access: 'staff',
    input: emptySchema,
    output: z.object({ items: z.array(z.object({ documentId: idSchema, severities: z.array(severitySchema) })) }),
    recordTypes: ['agent_run', 'document'],
  }),
};
