import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../../core/fields';
import { moneySchema } from '../../core/money';
import { attachmentSchema } from '../attachments';

export const MAX_DOCUMENT_TITLE_LENGTH = 200;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_DOCUMENT_VERSIONS = 100;
export const MAX_APPROVAL_STEPS = 20;
export const MAX_ENVELOPE_SIGNERS = 20;

export const documentKindSchema = z.enum(
  ['contract', 'letter', 'request', 'invoice', 'leave', 'other'],
  'Choose a kind.',
);
export type DocumentKind = z.infer<typeof documentKindSchema>;

export const documentStateSchema = z.enum([
  'draft',
  'registered',
  'in_approval',
  'returned',
  'approved',
  'signing',
  'signed',
  'sent',
  'archived',
]);
export type DocumentState = z.infer<typeof documentStateSchema>;

export const documentActionSchema = z.enum([
  'edit',
  'submit',
  'approve',
  'return',
  'reject',
  'reassign',
  'withdraw',
  'add_version',
  'request_signatures',
  'sign',
  'cancel_signing',
  'send_sealed_copy',
  'archive',
  'restore',
]);
export type DocumentAction = z.infer<typeof documentActionSchema>;

export const documentIdSchema = z.object({ documentId: idSchema });

export const documentTitleSchema = createTextSchema(MAX_DOCUMENT_TITLE_LENGTH)
  .overwrite((title) => title.replace(/\s+/g, ' '))
  .min(1, 'Enter a title.');

export const commentSchema = createTextSchema(MAX_COMMENT_LENGTH);

export const colleagueIdSchema = z.uuid('Choose a colleague.').toLowerCase();

/** The approvers whom the owner adds, in order. They follow the steps of the approval template. */
export const approverIdsSchema = z
  .array(idSchema)
  .max(MAX_APPROVAL_STEPS, `Choose up to ${MAX_APPROVAL_STEPS} approvers.`);

const stepDecisionSchema = z.enum(['approved', 'returned', 'rejected']);

export const approvalStepSchema = z.object({
  id: idSchema,
  versionNumber: z.int(),
  /** Starts at 1 in each approval cycle. */
  order: z.int(),
  approverId: idSchema,
  /** The absent member for whom `approverId` acts as delegate. */
  delegatorId: idSchema.nullable(),
  isFromTemplate: z.boolean(),
  status: z.enum(['queued', 'pending', 'skipped', ...stepDecisionSchema.options]),
  comment: z.string().nullable(),
  pendingSince: timestampSchema.nullable(),
  decidedAt: timestampSchema.nullable(),
});
export type ApprovalStep = z.infer<typeof approvalStepSchema>;

export const documentVersionSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  number: z.int(),
  attachmentId: idSchema,
  attachment: attachmentSchema,
  sha256: z.string(),
  comment: z.string().nullable(),
  createdBy: idSchema,
  createdAt: timestampSchema,
});
export type DocumentVersion = z.infer<typeof documentVersionSchema>;

export const documentSummarySchema = z.object({
  id: idSchema,
  kind: documentKindSchema,
  title: z.string(),
  state: documentStateSchema,
  ownerId: idSchema,
  currentVersion: z.int(),
  amount: moneySchema.nullable(),
  /** Set for an incoming document, such as `IN-2027-0042`. */
  registrationNumber: z.string().nullable(),
  sourceMessageId: idSchema.nullable(),
  pendingStep: z
    .object({ id: idSchema, approverId: idSchema, order: z.int(), stepCount: z.int(), pendingSince: timestampSchema })
    .nullable(),
  /** The caller's latest decision on this document. */
  viewerDecision: z.object({ status: stepDecisionSchema, decidedAt: timestampSchema }).nullable(),
  createdAt: timestampSchema,
  /** The time of the last history event. */
  updatedAt: timestampSchema,
});
export type DocumentSummary = z.infer<typeof documentSummarySchema>;

export const documentSchema = documentSummarySchema.extend({
  workspaceId: idSchema,
  /** That of `discussion`. */
  conversationId: idSchema.nullable(),
  /** The steps of the latest approval cycle. */
  steps: z.array(approvalStepSchema.extend({ documentId: idSchema })),
  /** Newest first. */
  versions: z.array(documentVersionSchema),
  /** Null unless the caller is in the conversation. Without `rootMessageId`, the discussion is a whole group. */
  discussion: z
    .object({ conversationId: idSchema, rootMessageId: idSchema.nullable(), messageCount: z.int() })
    .nullable(),
  allowedActions: z.array(documentActionSchema),
});
export type DocumentDetails = z.infer<typeof documentSchema>;

/** All that a partner sees of a document: the latest version that they were asked to sign. */
export const partnerDocumentSchema = documentSchema
  .pick({ id: true, kind: true, title: true, allowedActions: true })
  .extend({ senderName: z.string(), versionNumber: z.int(), attachment: attachmentSchema });
export type PartnerDocument = z.infer<typeof partnerDocumentSchema>;
