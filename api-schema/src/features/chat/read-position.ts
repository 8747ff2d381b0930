import { z } from 'zod';

import { defineEndpoint } from '../../core/endpoint';
import { emptySchema, idSchema } from '../../core/fields';

export const MAX_LISTED_READERS = 50;

/** Covers the root messages up to `sequenceNumber`, or with `parentId` the replies of that thread. */
export const readInputSchema = z.object({
  conversationId: idSchema,
  parentId: idSchema.nullable().default(null),
  sequenceNumber: z.int().min(0),
});
export type ReadInput = z.input<typeof readInputSchema>;

export const readPositionEndpoints = {
  markRead: defineEndpoint({
    method: 'PUT',
    path: '/conversations/:conversationId/read',
    summary: 'Advance the caller’s read position, as the socket event read does; it never moves back',
    access: 'member',
    input: readInputSchema,
    output: emptySchema,
    recordTypes: ['message'],
  }),
};
