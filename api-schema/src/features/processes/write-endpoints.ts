import type { z } from 'zod';

import { approvalFormSchema, invoiceFormSchema, leaveFormSchema, supportFormSchema } from './forms';
import { processSchema } from './process';
import { defineEndpoint, type Endpoint } from '../../core/endpoint';
import { idempotencyKeySchema, idSchema, timeZoneSchema } from '../../core/fields';

/** The same for every type, because everyone in the chat reads it. */
export const PROCESS_MESSAGE_TEXT = 'Started a process';

/**
 * The card appears under `messageId`. With `conversationId` instead, the server posts PROCESS_MESSAGE_TEXT to hold the
 * card, in the thread of `parentId` if that is given.
 */
const originShape = {
  messageId: idSchema.optional(),
  conversationId: idSchema.optional(),
  parentId: idSchema.optional(),
  idempotencyKey: idempotencyKeySchema.optional(),
};
export type ProcessOrigin = z.infer<z.ZodObject<typeof originShape>>;

const correctionShape = { documentId: idSchema, idempotencyKey: idempotencyKeySchema.optional() };

function defineWrite<TInput extends z.ZodObject>(
  path: string,
  summary: string,
  input: TInput,
): Endpoint<TInput, typeof processSchema, 'staff'> {
  return defineEndpoint({
    method: 'POST',
    path,
    summary,
    access: 'staff',
    input,
    output: processSchema,
    recordTypes: ['process', 'document', 'task'],
  });
}

export const processWriteEndpoints = {
  startLeaveProcess: defineWrite(
    '/processes/leave',
    'Request leave: a leave document in approval with the caller’s manager',
    leaveFormSchema.safeExtend(originShape),
  ),
  startInvoiceProcess: defineWrite(
    '/processes/invoice',
    'Submit an invoice: an invoice document in approval with the template’s approvers',
    invoiceFormSchema.extend(originShape),
  ),
  startSupportProcess: defineWrite(
    '/processes/support',
    'Request support: an assignment whose due date follows from priority and today’s date in timeZone',
    supportFormSchema.extend({ ...originShape, timeZone: timeZoneSchema.default('UTC') }),
  ),
  startApprovalProcess: defineWrite(
    '/processes/approval',
    'Ask for approval of a file or a text: a document in approval',
    approvalFormSchema.extend(originShape),
  ),
  correctLeaveProcess: defineWrite(
    '/documents/:documentId/leave-corrections',
    'Resubmit a returned or withdrawn leave request as its document’s next version',
    leaveFormSchema.safeExtend(correctionShape),
  ),
  correctInvoiceProcess: defineWrite(
    '/documents/:documentId/invoice-corrections',
    'Resubmit a returned or withdrawn invoice as its document’s next version',
    invoiceFormSchema.extend(correctionShape),
  ),
};
