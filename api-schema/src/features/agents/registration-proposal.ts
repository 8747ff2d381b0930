import { z } from 'zod';

export const registrationProposalSchema = z.object({ type: z.literal('registration') });
