import { z } from 'zod';

import { approvalDetailsSchema, invoiceDetailsSchema, leaveDetailsSchema, supportDetailsSchema } from './forms';
import { idSchema, timestampSchema } from '../../core/fields';

export const processTypeSchema = z.enum(['hr_leave', 'finance_invoice', 'support', 'approval']);
export type ProcessType = z.infer<typeof processTypeSchema>;

/** `open`: the starter has to act. `waiting`: someone else has to. */
const processStateSchema = z.enum(['open', 'waiting', 'done', 'rejected']);
export type ProcessState = z.infer<typeof processStateSchema>;

const baseProcessSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  state: processStateSchema,
  /** The current title of the document or task. */
  title: z.string(),
  /** A support request has `taskId`, and every other type `documentId`. */
  documentId: idSchema.nullable(),
  taskId: idSchema.nullable(),
  /** Null, as is `sourceMessageId`, for a process that was started outside a chat. */
  conversationId: idSchema.nullable(),
  sourceMessageId: idSchema.nullable(),
  startedBy: idSchema,
  /** The member who has to act, while `state` is `open` or `waiting`. */
  holderId: idSchema.nullable(),
  /** The caller can submit the form again, as the document's next version. */
  canCorrect: z.boolean(),
  createdAt: timestampSchema,
});

export const processSchema = z.discriminatedUnion('type', [
  baseProcessSchema.extend({
    type: z.literal('hr_leave'),
    formData: leaveDetailsSchema.safeExtend({ workingDayCount: z.int() }),
  }),
  baseProcessSchema.extend({ type: z.literal('finance_invoice'), formData: invoiceDetailsSchema }),
  baseProcessSchema.extend({ type: z.literal('support'), formData: supportDetailsSchema }),
  baseProcessSchema.extend({ type: z.literal('approval'), formData: approvalDetailsSchema }),
]);
export type Process<TType extends ProcessType = ProcessType> = Extract<z.infer<typeof processSchema>, { type: TType }>;
