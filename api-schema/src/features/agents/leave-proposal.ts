import { z } from 'zod';

export const leaveProposalSchema = z.object({ type: z.literal('leave') });
