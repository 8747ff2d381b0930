import { isValidIBAN } from 'ibantools';
import { z } from 'zod';

import { calendarDateSchema, createTextSchema, idSchema } from '../../core/fields';
import { moneySchema } from '../../core/money';
import { MAX_MESSAGE_ATTACHMENTS, MAX_MESSAGE_LENGTH } from '../chat';
import { approverIdsSchema, commentSchema, documentKindSchema, documentTitleSchema } from '../documents';
import { assigneeIdSchema, taskDescriptionSchema, taskPrioritySchema, taskTitleSchema } from '../tasks';

export const MAX_LEAVE_DAYS = 1096;
export const MAX_SUPPLIER_LENGTH = 120;
export const MAX_INVOICE_NUMBER_LENGTH = 60;
export const MAX_SUPPORT_ATTACHMENTS = MAX_MESSAGE_ATTACHMENTS;

const MAX_IBAN_INPUT_LENGTH = 60;
const DAY_MS = 86_400_000;

export const leaveTypeSchema = z.enum(['annual', 'sick', 'parental', 'unpaid', 'other'], 'Choose a leave type.');
export type LeaveType = z.infer<typeof leaveTypeSchema>;

export const LEAVE_TYPE_LABELS: Record<LeaveType, string> = {
  annual: 'Annual leave',
  sick: 'Sick leave',
  parental: 'Parental leave',
  unpaid: 'Unpaid leave',
  other: 'Other leave',
};

/** Both days are included. */
export const leavePeriodSchema = z
  .object({ firstDay: calendarDateSchema, lastDay: calendarDateSchema })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
    path: ['lastDay'],
    error: 'The last day can’t be before the first day.',
  })
  .refine(({ firstDay, lastDay }) => Date.parse(lastDay) - Date.parse(firstDay) < MAX_LEAVE_DAYS * DAY_MS, {
    path: ['lastDay'],
    error: 'One request can cover up to three years.',
  });
export type LeavePeriod = z.infer<typeof leavePeriodSchema>;

export const leaveDetailsSchema = leavePeriodSchema.safeExtend({
  leaveType: leaveTypeSchema,
  substituteId: idSchema.nullable().default(null),
  note: commentSchema.default(''),
});

/** `approverIds` follow the template's approvers and the manager. */
export const leaveFormSchema = leaveDetailsSchema.safeExtend({ approverIds: approverIdsSchema.default([]) });
export type LeaveForm = z.infer<typeof leaveFormSchema>;

/** Empty, or an IBAN in its electronic format. */
const ibanSchema = createTextSchema(MAX_IBAN_INPUT_LENGTH)
  .overwrite((text) => text.toUpperCase().replace(/^IBAN:?|[\s.-]/g, ''))
  .refine((iban) => iban === '' || isValidIBAN(iban), 'This IBAN isn’t valid. Check it for a typo.');

export const invoiceIdentitySchema = z.object({
  supplier: createTextSchema(MAX_SUPPLIER_LENGTH).min(1, 'Enter the supplier’s name.'),
  invoiceNumber: createTextSchema(MAX_INVOICE_NUMBER_LENGTH).min(1, 'Enter the invoice number.'),
  iban: ibanSchema.default(''),
});
export type InvoiceIdentity = z.infer<typeof invoiceIdentitySchema>;

export const invoiceDetailsSchema = invoiceIdentitySchema.extend({ amount: moneySchema, dueDate: calendarDateSchema });

export const invoiceFormSchema = invoiceDetailsSchema.extend({
  attachmentId: idSchema,
  approverIds: approverIdsSchema.default([]),
});
export type InvoiceForm = z.infer<typeof invoiceFormSchema>;

/** The number of working days after today on which a support request is due. */
export const SUPPORT_WORKING_DAYS = { low: 5, normal: 3, high: 1, urgent: 0 };

export const supportDetailsSchema = z.object({
  subject: taskTitleSchema,
  description: taskDescriptionSchema.default(''),
  priority: taskPrioritySchema.default('normal'),
});

export const supportFormSchema = supportDetailsSchema.extend({
  assigneeId: assigneeIdSchema,
  attachmentIds: z
    .array(idSchema)
    .max(MAX_SUPPORT_ATTACHMENTS, `Attach up to ${MAX_SUPPORT_ATTACHMENTS} files.`)
    .default([]),
});
export type SupportForm = z.infer<typeof supportFormSchema>;

/** Leave and invoices have forms of their own, which decide their approvers. */
export const approvalDetailsSchema = z.object({
  title: documentTitleSchema,
  kind: documentKindSchema.exclude(['leave', 'invoice'], 'Choose a kind.'),
});

export const MISSING_APPROVAL_CONTENT_MESSAGE = 'Write what needs approval, or attach a file.';

/** Without `attachmentId`, `text` becomes a PDF. */
export const approvalFormSchema = approvalDetailsSchema.extend({
  attachmentId: idSchema.optional(),
  text: createTextSchema(MAX_MESSAGE_LENGTH).default(''),
  approverIds: approverIdsSchema.default([]),
});
export type ApprovalForm = z.infer<typeof approvalFormSchema>;
