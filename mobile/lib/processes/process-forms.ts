import {
  approvalFormSchema,
  attachmentSchema,
  invoiceFormSchema,
  MISSING_APPROVAL_CONTENT_MESSAGE,
  supportFormSchema,
} from '@paraph/api-schema';
import { z } from 'zod';

import { optionalFileInputSchema } from '@/lib/attachments/file-input';
import { amountInputSchema } from '@/lib/format/amount-input';

export const invoiceFieldsSchema = invoiceFormSchema
  .omit({ attachmentId: true })
  .extend({ file: optionalFileInputSchema.pipe(z.string('Attach the invoice.')), amount: amountInputSchema })
  .transform(({ file, ...fields }) => ({ ...fields, attachmentId: file }));
export type InvoiceFields = z.input<typeof invoiceFieldsSchema>;

export const supportFieldsSchema = supportFormSchema
  .omit({ attachmentIds: true })
  .extend({ files: z.array(attachmentSchema) })
  .transform(({ files, ...fields }) => ({ ...fields, attachmentIds: files.map(({ id }) => id) }));
export type SupportFields = z.input<typeof supportFieldsSchema>;

export const approvalFieldsSchema = approvalFormSchema
  .omit({ attachmentId: true })
  .extend({ file: optionalFileInputSchema })
  .refine(({ file, text }) => file !== undefined || text !== '', {
    path: ['text'],
    error: MISSING_APPROVAL_CONTENT_MESSAGE,
  })
  .transform(({ file, ...fields }) => ({ ...fields, attachmentId: file }));
export type ApprovalFields = z.input<typeof approvalFieldsSchema>;
