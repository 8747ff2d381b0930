import { z } from 'zod';

import { idSchema } from '../../core/fields';
import { documentKindSchema, documentTitleSchema } from '../documents';

export const registrationFieldsSchema = z.object({
  kind: documentKindSchema,
  title: documentTitleSchema,
  ownerId: idSchema,
});
export type RegistrationFields = z.infer<typeof registrationFieldsSchema>;

export const registrationProposalSchema = registrationFieldsSchema.extend({
  type: z.literal('registration'),
  /** Names no other document, because everyone who sees the registered one reads it. */
  ownerReason: z.string(),
});
export type RegistrationProposal = z.infer<typeof registrationProposalSchema>;
