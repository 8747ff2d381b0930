import { z } from 'zod';

import { calendarDateSchema } from '../../core/fields';
import { moneySchema } from '../../core/money';

/** A field is null when the file lacks it or the agent is unsure. */
export const invoiceProposalSchema = z.object({
  type: z.literal('invoice'),
  source: z.enum(['xml', 'text', 'ocr']),
  supplier: z.string().nullable(),
  invoiceNumber: z.string().nullable(),
  issueDate: calendarDateSchema.nullable(),
  dueDate: calendarDateSchema.nullable(),
  net: moneySchema.nullable(),
  tax: moneySchema.nullable(),
  total: moneySchema.nullable(),
  /** In its electronic format. It may be invalid, which a finding then reports. */
  iban: z.string().nullable(),
});
export type InvoiceProposal = z.infer<typeof invoiceProposalSchema>;
