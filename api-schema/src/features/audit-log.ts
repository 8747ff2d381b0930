import { z } from 'zod';

import { agentKindSchema } from './agents';
import { documentEndpoints } from './documents';
import { defineEndpoint } from '../core/endpoint';
import { idSchema, timestampSchema } from '../core/fields';
import { createPageSchema, pageInputSchema } from '../core/pagination';
import { roleSchema } from '../core/roles';

const auditCategorySchema = z.enum(['member', 'approval_template', 'policy', 'agent', 'sign_on']);
export type AuditCategory = z.infer<typeof auditCategorySchema>;

/** An `action` is `<category>.<verb>`. */
const auditChangeSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['member.invited', 'member.joined']), memberId: idSchema, role: roleSchema }),
  z.object({ action: z.enum(['member.invitation_resent', 'member.invitation_revoked']), memberId: idSchema }),
  z.object({
    action: z.literal('member.role_changed'),
    memberId: idSchema,
    previousRole: roleSchema,
    role: roleSchema,
  }),
  z.object({ action: z.literal('member.manager_changed'), memberId: idSchema, managerId: idSchema.nullable() }),
  z.object({
    action: z.enum(['member.removed', 'member.left', 'member.account_deleted']),
    memberId: idSchema,
    successorId: idSchema.optional(),
  }),
  documentEndpoints.saveApprovalTemplate.output.extend({ action: z.literal('approval_template.saved') }),
  z.object({
    action: z.enum([
      'policy.created',
      'policy.activated',
      'policy.deactivated',
      'policy.deleted',
      'policy.rule_created',
      'policy.rule_updated',
      'policy.rule_deleted',
    ]),
    title: z.string(),
  }),
  z.object({ action: z.enum(['agent.enabled', 'agent.disabled']), agent: agentKindSchema }),
  z.object({ action: z.enum(['sign_on.saved', 'sign_on.deleted']), issuer: z.string() }),
]);
export type AuditChange = z.infer<typeof auditChangeSchema>;

const auditEventSchema = z.object({
  id: idSchema,
  actorId: idSchema,
  category: auditCategorySchema,
  change: auditChangeSchema,
  at: timestampSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const auditLogEndpoints = {
  listAuditEvents: defineEndpoint({
    method: 'GET',
    path: '/audit-events',
    summary: 'List the changes to members and workspace settings, newest first',
    access: 'admin',
    input: pageInputSchema.extend({ category: auditCategorySchema.optional() }),
    output: createPageSchema(auditEventSchema),
    recordTypes: ['member', 'approval_setting', 'policy', 'agent_setting', 'sign_on_provider'],
  }),
};
