import {
  calendarDateSchema,
  currencyCodeSchema,
  idSchema,
  leaveTypeSchema,
  processTypeSchema,
} from '@paraph/api-schema';
import { z } from 'zod';

const idParamSchema = idSchema.optional().catch(undefined);
const textParamSchema = z.string().catch('');
const dateParamSchema = calendarDateSchema.catch('');

/** The parameters of `/processes/new`. One that is not valid is ignored. */
export const processParamsSchema = z.object({
  type: processTypeSchema.optional().catch(undefined),
  /** Opens the form of this returned or withdrawn document for correction. */
  documentId: idParamSchema,

  messageId: idParamSchema,
  conversationId: idParamSchema,
  parentId: idParamSchema,

  leaveType: leaveTypeSchema.catch('annual'),
  firstDay: dateParamSchema,
  lastDay: dateParamSchema,
  substituteId: idParamSchema,
  note: textParamSchema,

  attachmentId: idParamSchema,
  supplier: textParamSchema,
  invoiceNumber: textParamSchema,
  /** As typed into the field; `formatAmountInput` gives a text that is never ambiguous. */
  amount: textParamSchema,
  currency: currencyCodeSchema.optional().catch(undefined),
  dueDate: dateParamSchema,
  iban: textParamSchema,
});
export type ProcessParams = z.infer<typeof processParamsSchema>;
