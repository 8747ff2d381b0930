import { z } from 'zod';

import { defineEndpoint } from '../../../core/endpoint';
import { idSchema } from '../../../core/fields';
import { createPageSchema, pageInputSchema } from '../../../core/pagination';
import { attachmentSchema } from '../../attachments';
import { agentRunSchema } from '../agent-run';
import { severitySchema } from '../finding';

/** An agent's latest check of one version of a document. */
const documentReviewSchema = agentRunSchema
  .pick({ id: true, agent: true, text: true, findings: true, modelStatus: true, createdAt: true })
  .extend({ versionNumber: z.int(), attachment: attachmentSchema });
export type DocumentReview = z.infer<typeof documentReviewSchema>;

const approvalRiskSchema = z.object({ documentId: idSchema, severities: z.array(severitySchema) });
export type ApprovalRisk = z.infer<typeof approvalRiskSchema>;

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
    input: pageInputSchema,
    output: createPageSchema(approvalRiskSchema),
    recordTypes: ['agent_run', 'document'],
  }),
};
