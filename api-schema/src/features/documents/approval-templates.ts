import { z } from 'zod';

import { documentKindSchema, MAX_APPROVAL_STEPS } from './document';
import { defineEndpoint } from '../../core/endpoint';
import { emptySchema, idSchema } from '../../core/fields';
import { currencyCodeSchema, moneySchema } from '../../core/money';

const templateStepSchema = z.object({
  /** Null stands for the owner's manager. */
  approverId: idSchema.nullable(),
  /** When set, the step applies to a greater amount, and to any amount in another currency. */
  aboveAmount: moneySchema.nullable(),
});
export type TemplateStep = z.infer<typeof templateStepSchema>;

const approvalTemplateSchema = z.object({
  kind: documentKindSchema,
  steps: z.array(templateStepSchema).max(MAX_APPROVAL_STEPS, `A template can have up to ${MAX_APPROVAL_STEPS} steps.`),
});
export type ApprovalTemplate = z.infer<typeof approvalTemplateSchema>;

const approvalRouteSchema = z.object({
  templateApproverIds: z.array(idSchema),
  /** The owner must add an approver: no template step applies, or one resolves to nobody. */
  needsAddedApprover: z.boolean(),
  /** The owner is the workspace's only staff member and approves their own document. */
  isSelfApproval: z.boolean(),
});
export type ApprovalRoute = z.infer<typeof approvalRouteSchema>;

export const approvalTemplateEndpoints = {
  listApprovalTemplates: defineEndpoint({
    method: 'GET',
    path: '/approval-templates',
    summary: 'List the approval template of every document kind',
    access: 'admin',
    input: emptySchema,
    output: z.object({ items: z.array(approvalTemplateSchema) }),
    recordTypes: ['approval_setting', 'member'],
  }),
  saveApprovalTemplate: defineEndpoint({
    method: 'PUT',
    path: '/approval-templates/:kind',
    summary: 'Replace the steps that every document of a kind goes through',
    access: 'admin',
    input: approvalTemplateSchema,
    output: approvalTemplateSchema,
    recordTypes: ['approval_setting'],
  }),
  previewApprovalRoute: defineEndpoint({
    method: 'GET',
    path: '/approval-templates/:kind/route',
    summary: 'Evaluate a template for a document of the caller, with the amount in minorUnits and currency',
    access: 'staff',
    input: z.object({
      kind: documentKindSchema,
      minorUnits: z.coerce.number<number>().int().optional(),
      currency: currencyCodeSchema.optional(),
    }),
    output: approvalRouteSchema,
    recordTypes: ['approval_setting', 'member'],
  }),
};
