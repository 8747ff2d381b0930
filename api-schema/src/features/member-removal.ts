import { z } from 'zod';

import { defineEndpoint } from '../core/endpoint';
import { emailSchema, emptySchema, idSchema } from '../core/fields';

const memberWorkloadSchema = z.object({ documentCount: z.int(), approvalStepCount: z.int(), openTaskCount: z.int() });
export type MemberWorkload = z.infer<typeof memberWorkloadSchema>;

const departurePlanSchema = z.object({
  /** `last_admin` cannot leave. After `last_member` leaves, nobody can open the workspace. */
  position: z.enum(['regular', 'last_admin', 'last_member']),
  workload: memberWorkloadSchema,
  /** The member's manager, or else the longest-serving admin. Absent when nothing is transferred. */
  successorId: idSchema.optional(),
});
export type DeparturePlan = z.infer<typeof departurePlanSchema>;

export const memberRemovalEndpoints = {
  getMemberWorkload: defineEndpoint({
    method: 'GET',
    path: '/members/:memberId/workload',
    summary: 'Count the work that a successor takes over when the member is removed',
    access: 'admin',
    input: z.object({ memberId: idSchema }),
    output: memberWorkloadSchema,
    recordTypes: ['document', 'task'],
  }),
  removeMember: defineEndpoint({
    method: 'POST',
    path: '/members/:memberId/remove',
    summary: 'End a member’s access at once; successorId is required when they have work to take over',
    access: 'admin',
    input: z.object({ memberId: idSchema, successorId: idSchema.optional() }),
    output: emptySchema,
    recordTypes: ['member', 'conversation', 'document', 'task'],
  }),
  getDeparturePlan: defineEndpoint({
    method: 'GET',
    path: '/membership/departure-plan',
    summary: 'Get what would happen to the caller’s work if they left the workspace',
    access: 'member',
    input: emptySchema,
    output: departurePlanSchema,
    recordTypes: ['member', 'document', 'task'],
  }),
  leaveWorkspace: defineEndpoint({
    method: 'DELETE',
    path: '/membership',
    summary: 'End the caller’s own membership and transfer their work',
    access: 'member',
    input: emptySchema,
    output: emptySchema,
    recordTypes: [],
  }),
  deleteAccount: defineEndpoint({
    method: 'POST',
    path: '/account/delete',
    summary: 'End all of the caller’s memberships, sessions and credentials; email confirms which account is meant',
    access: 'user',
    input: z.object({ email: emailSchema }),
    output: emptySchema,
    recordTypes: [],
  }),
};
