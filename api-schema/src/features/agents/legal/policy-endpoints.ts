import { z } from 'zod';

import { policyRuleSchema, policySchema, policySummarySchema, policyTitleSchema } from './policy';
import { ruleDefinitionSchema } from './policy-rule';
import { defineEndpoint } from '../../../core/endpoint';
import { emptySchema, idempotencyKeySchema, idSchema } from '../../../core/fields';

const policyIdSchema = z.object({ policyId: idSchema });
const ruleIdSchema = policyIdSchema.extend({ ruleId: idSchema });

export const policyEndpoints = {
  listPolicies: defineEndpoint({
    method: 'GET',
    path: '/policies',
    summary: 'List all policies of the workspace, newest first',
    access: 'staff',
    input: emptySchema,
    output: z.object({ items: z.array(policySummarySchema) }),
    recordTypes: ['policy'],
  }),
  getPolicy: defineEndpoint({
    method: 'GET',
    path: '/policies/:policyId',
    summary: 'Get a policy with its passages and rules',
    access: 'staff',
    input: policyIdSchema,
    output: policySchema,
    recordTypes: ['policy'],
  }),
  createPolicy: defineEndpoint({
    method: 'POST',
    path: '/policies',
    summary: 'Create an active policy from an uploaded PDF; status is reading until its rules are derived',
    access: 'admin',
    input: z.object({
      title: policyTitleSchema,
      attachmentId: idSchema,
      idempotencyKey: idempotencyKeySchema.optional(),
    }),
    output: policySchema,
    recordTypes: ['policy'],
  }),
  setPolicyActive: defineEndpoint({
    method: 'PUT',
    path: '/policies/:policyId/active',
    summary: 'Include a policy in legal reviews, or leave it out',
    access: 'admin',
    input: policyIdSchema.extend({ active: z.boolean() }),
    output: emptySchema,
    recordTypes: ['policy'],
  }),
  deletePolicy: defineEndpoint({
    method: 'DELETE',
    path: '/policies/:policyId',
    summary: 'Remove a policy and its rules; earlier findings stay',
    access: 'admin',
    input: policyIdSchema,
    output: emptySchema,
    recordTypes: ['policy'],
  }),
  createPolicyRule: defineEndpoint({
    method: 'POST',
    path: '/policies/:policyId/rules',
    summary: 'Add a rule to a policy',
    access: 'admin',
    input: policyIdSchema.extend({
      ...ruleDefinitionSchema.shape,
      passageNumber: policyRuleSchema.shape.passageNumber.default(null),
      idempotencyKey: idempotencyKeySchema.optional(),
    }),
    output: policyRuleSchema,
    recordTypes: ['policy'],
  }),
  updatePolicyRule: defineEndpoint({
    method: 'PUT',
    path: '/policies/:policyId/rules/:ruleId',
    summary: 'Correct a rule',
    access: 'admin',
    input: ruleIdSchema.extend(ruleDefinitionSchema.shape),
    output: policyRuleSchema,
    recordTypes: ['policy'],
  }),
  deletePolicyRule: defineEndpoint({
    method: 'DELETE',
    path: '/policies/:policyId/rules/:ruleId',
    summary: 'Delete a rule',
    access: 'admin',
    input: ruleIdSchema,
    output: emptySchema,
    recordTypes: ['policy'],
  }),
};
