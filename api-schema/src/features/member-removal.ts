import { z } from 'zod';

import { defineEndpoint } from '../core/endpoint';
import { emptySchema, idSchema } from '../core/fields';

const memberWorkloadSchema = z.object({ documentCount: z.int(), approvalStepCount: z.int(), openTaskCount: z.int() });
export type MemberWorkload = z.infer<typeof memberWorkloadSchema>;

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
};
