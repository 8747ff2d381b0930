import { z } from 'zod';

import { colleagueIdSchema } from './document';
import { defineEndpoint } from '../../core/endpoint';
import { calendarDateSchema, emptySchema } from '../../core/fields';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** `firstDay` and `lastDay` are both included. */
const delegationSchema = z.object({
  delegateId: colleagueIdSchema,
  firstDay: calendarDateSchema,
  lastDay: calendarDateSchema,
});
export type Delegation = z.infer<typeof delegationSchema>;

export const delegationEndpoints = {
  getDelegation: defineEndpoint({
    method: 'GET',
    path: '/delegation',
    summary: 'Get the caller’s current or upcoming delegation period',
    access: 'staff',
    input: emptySchema,
    output: z.object({ delegation: delegationSchema.nullable() }),
    recordTypes: ['approval_setting', 'member'],
  }),
  saveDelegation: defineEndpoint({
    method: 'PUT',
    path: '/delegation',
    summary: 'Name a delegate for a date range; utcOffsetMinutes (60 for UTC+1) says when its days begin',
    access: 'staff',
    input: delegationSchema
      .extend({ utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES).default(0) })
      .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
        path: ['lastDay'],
        error: 'The last day can’t be before the first day.',
      }),
    output: delegationSchema,
    recordTypes: ['approval_setting'],
  }),
  deleteDelegation: defineEndpoint({
    method: 'DELETE',
    path: '/delegation',
    summary: 'End the caller’s delegation period; steps that were already delegated stay with the delegate',
    access: 'staff',
    input: emptySchema,
    output: emptySchema,
    recordTypes: ['approval_setting'],
  }),
};
