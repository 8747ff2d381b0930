import { z } from 'zod';

import { calendarDateSchema, idSchema } from '../../core/fields';
import { leaveTypeSchema } from '../processes/forms';
import { processReadEndpoints } from '../processes/read-endpoints';

const { workingDayCount, holidays } = processReadEndpoints.previewLeavePeriod.output.shape;

export const leaveProposalSchema = z.object({
  type: z.literal('leave'),
  leaveType: leaveTypeSchema,
  firstDay: calendarDateSchema,
  lastDay: calendarDateSchema,
  workingDayCount,
  holidays,
  /** In order. Empty when the requester has to choose an approver in the form. */
  approverIds: z.array(idSchema),
  substituteId: idSchema.nullable(),
});
export type LeaveProposal = z.infer<typeof leaveProposalSchema>;
