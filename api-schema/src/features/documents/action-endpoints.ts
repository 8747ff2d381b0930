import { z } from 'zod';

import {
  approverIdsSchema,
  colleagueIdSchema,
  commentSchema,
  documentIdSchema,
  documentKindSchema,
  documentSchema,
  documentTitleSchema,
} from './document';
import { defineEndpoint, type Endpoint } from '../../core/endpoint';
import { idempotencyKeySchema, idSchema } from '../../core/fields';
import { moneySchema } from '../../core/money';

export const documentFieldsSchema = z.object({
  title: documentTitleSchema,
  kind: documentKindSchema,
  amount: moneySchema.nullable().optional(),
});

/** With `messageId` alone, version 1 is that message's only file, or else its text as a PDF. */
const newDocumentSchema = documentFieldsSchema.extend({
  attachmentId: idSchema.optional(),
  messageId: idSchema.optional(),
  idempotencyKey: idempotencyKeySchema.optional(),
});

const stepActionSchema = documentIdSchema.extend({ stepId: idSchema, comment: commentSchema.optional() });
const commentedDecisionSchema = stepActionSchema.extend({
  comment: commentSchema.min(1, 'Add a comment for the owner.'),
});

function defineAction<TInput extends z.ZodObject>(
  path: string,
  summary: string,
  input: TInput,
  method: Endpoint['method'] = 'POST',
): Endpoint<TInput, typeof documentSchema, 'staff'> {
  const output = documentSchema;
  return defineEndpoint({ method, path, summary, access: 'staff', input, output, recordTypes: ['document'] });
}

export const documentActionEndpoints = {
  createDocument: defineAction('/documents', 'Create a draft from an upload or a message', newDocumentSchema),
  registerDocument: defineAction(
    '/incoming-documents',
    'Register an incoming document under the next number and give it an owner',
    newDocumentSchema.extend({ ownerId: idSchema }),
  ),
  updateDocument: defineAction(
    '/documents/:documentId',
    'Change the title, kind or amount of a draft, registered or returned document',
    documentFieldsSchema.partial().extend(documentIdSchema.shape),
    'PATCH',
  ),
  submitDocument: defineAction(
    '/documents/:documentId/submit',
    'Start approval with the template’s steps, followed by approverIds',
    documentIdSchema.extend({ approverIds: approverIdsSchema.default([]) }),
  ),
  approveDocument: defineAction('/documents/:documentId/approve', 'Approve the pending step', stepActionSchema),
  returnDocument: defineAction(
    '/documents/:documentId/return',
    'Return to the owner for revision',
    commentedDecisionSchema,
  ),
  rejectDocument: defineAction('/documents/:documentId/reject', 'Reject and archive', commentedDecisionSchema),
  reassignApprovalStep: defineAction(
    '/documents/:documentId/reassign',
    'Give the pending step to a colleague',
    stepActionSchema.extend({ approverId: colleagueIdSchema }),
  ),
  withdrawDocument: defineAction('/documents/:documentId/withdraw', 'Stop approval', documentIdSchema),
  addDocumentVersion: defineAction(
    '/documents/:documentId/versions',
    'Add a version; a submitted document restarts approval, by default with the approvers added before',
    documentIdSchema.extend({
      attachmentId: idSchema,
      comment: commentSchema.optional(),
      amount: documentFieldsSchema.shape.amount,
      approverIds: approverIdsSchema.optional(),
      idempotencyKey: idempotencyKeySchema.optional(),
    }),
  ),
  archiveDocument: defineAction('/documents/:documentId/archive', 'Archive a document', documentIdSchema),
  restoreDocument: defineAction('/documents/:documentId/restore', 'Restore an archived document', documentIdSchema),
};
