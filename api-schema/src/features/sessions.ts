import { z } from 'zod';

import { defineEndpoint } from '../core/endpoint';
import { emptySchema, idSchema, timestampSchema } from '../core/fields';
import { createPageSchema, pageInputSchema } from '../core/pagination';

export const SESSION_IDLE_TIMEOUT_DAYS = 90;
/** Use does not extend it, so the identity provider is asked again at least this often. */
export const SIGN_ON_SESSION_LIFETIME_DAYS = 30;

const deviceSessionSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  isCurrent: z.boolean(),
  isSignOn: z.boolean(),
  createdAt: timestampSchema,
  /** Accurate to one hour. */
  lastUsedAt: timestampSchema,
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const sessionEndpoints = {
  listSessions: defineEndpoint({
    method: 'GET',
    path: '/sessions',
    summary: 'List the caller’s signed-in devices: the calling one, then the newest first',
    access: 'user',
    input: pageInputSchema,
    output: createPageSchema(deviceSessionSchema),
    recordTypes: ['session'],
  }),
  revokeSession: defineEndpoint({
    method: 'DELETE',
    path: '/sessions/:sessionId',
    summary: 'Revoke one of the caller’s sessions and close its sockets',
    access: 'user',
    input: z.object({ sessionId: idSchema }),
    output: emptySchema,
    recordTypes: ['session'],
  }),
  revokeOtherSessions: defineEndpoint({
    method: 'POST',
    path: '/sessions/revoke-others',
    summary: 'Revoke all of the caller’s sessions except the calling one',
    access: 'user',
    input: emptySchema,
    output: emptySchema,
    recordTypes: ['session'],
  }),
};
