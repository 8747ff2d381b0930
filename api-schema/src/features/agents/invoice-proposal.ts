import { z } from 'zod';

export const invoiceProposalSchema = z.object({ type: z.literal('invoice') });
