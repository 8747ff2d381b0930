import { z } from 'zod';

import { documentStateSchema } from './document';
import { idSchema, timestampSchema } from '../../core/fields';

export const historyEventSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  /** Starts at 1 for each document. */
  sequenceNumber: z.int(),
  actorKind: z.enum(['member', 'link_signer', 'system']),
  /** Set when `actorKind` is `member`. */
  actorId: idSchema.nullable(),
  /** The name at the time of the event. Null when `actorKind` is `system`. */
  actorName: z.string().nullable(),
  action: z.enum([
    'created',
    'registered',
    'edited',
    'submitted',
    'approved',
    'returned',
    'rejected',
    'withdrawn',
    'reassigned',
    'delegated',
    'version_added',
    'owner_changed',
    'signature_requested',
    'signature_resent',
    'signed',
    'signature_declined',
    'signature_expired',
    'signing_cancelled',
    'sent',
    'archived',
    'restored',
  ]),
  /** The member who received the step or the document. */
  targetMemberId: idSchema.nullable(),
  /** Written by the actor. */
  comment: z.string().nullable(),
  /** Written by the server: names of signers, changed fields, a registration number. */
  detail: z.string().nullable(),
  versionNumber: z.int(),
  /** Null for the event that created the document. */
  fromState: documentStateSchema.nullable(),
  toState: documentStateSchema,
  at: timestampSchema,
});
export type HistoryEvent = z.infer<typeof historyEventSchema>;
export type HistoryAction = HistoryEvent['action'];
