import { z } from 'zod';

import { invoiceIdentitySchema, leavePeriodSchema } from './forms';
import { processSchema } from './process';
import { defineEndpoint } from '../../core/endpoint';
import { calendarDateSchema } from '../../core/fields';
import { createPageSchema, pageInputSchema } from '../../core/pagination';
import { documentIdSchema } from '../documents';

const holidaySchema = z.object({ date: calendarDateSchema, name: z.string() });
export type Holiday = z.infer<typeof holidaySchema>;

export const processReadEndpoints = {
  getDocumentProcess: defineEndpoint({
    method: 'GET',
    path: '/documents/:documentId/process',
    summary: 'Get the process that created a document, if one did',
    access: 'staff',
    input: documentIdSchema,
    output: z.object({ process: processSchema.nullable() }),
    recordTypes: ['process', 'document'],
  }),
  listApprovalProcesses: defineEndpoint({
    method: 'GET',
    path: '/approval-processes',
    summary: 'List the leave and invoice processes whose documents wait for the caller',
    access: 'staff',
    input: pageInputSchema,
    output: createPageSchema(processSchema),
    recordTypes: ['process', 'document'],
  }),
  previewLeavePeriod: defineEndpoint({
    method: 'GET',
    path: '/processes/leave/period',
    summary: 'Count a period’s working days in the workspace’s country, and find the caller’s leave that overlaps it',
    access: 'staff',
    input: leavePeriodSchema,
    output: z.object({
      workingDayCount: z.int(),
      /** The public holidays that would otherwise be working days. */
      holidays: z.array(holidaySchema),
      overlappingLeave: z.array(processSchema),
    }),
    recordTypes: [],
  }),
  listDuplicateInvoices: defineEndpoint({
    method: 'GET',
    path: '/processes/invoice/duplicates',
    summary: 'List the visible invoices that have this supplier and number, and were not rejected',
    access: 'staff',
    input: invoiceIdentitySchema.omit({ iban: true }),
    output: z.object({ items: z.array(processSchema) }),
    recordTypes: [],
  }),
};
