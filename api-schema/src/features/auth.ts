import { z } from 'zod';

import { defineEndpoint } from '../core/endpoint';
import { createTextSchema, emailSchema, emptySchema } from '../core/fields';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_CODE_FAILURES = 5;
export const MAX_DEVICE_NAME_LENGTH = 100;

const INVALID_CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the e-mail.`;

/** Removes the spaces and hyphens of a pasted code, and converts full-width digits. */
export function normalizeSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export const signInCodeSchema = z
  .string(INVALID_CODE_MESSAGE)
  .overwrite(normalizeSignInCode)
  .length(SIGN_IN_CODE_LENGTH, INVALID_CODE_MESSAGE);

export const authEndpoints = {
  requestSignInCode: defineEndpoint({
    method: 'POST',
    path: '/auth/code',
    summary: 'E-mail a one-time sign-in code, and void the previous one',
    access: 'public',
    input: z.object({ email: emailSchema }),
    output: emptySchema,
    recordTypes: [],
  }),
  verifySignInCode: defineEndpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    input: z.object({
      email: emailSchema,
      code: signInCodeSchema,
      deviceName: createTextSchema(MAX_DEVICE_NAME_LENGTH).optional(),
    }),
    output: z.object({ token: z.string() }),
    recordTypes: [],
  }),
  signOut: defineEndpoint({
    method: 'DELETE',
    path: '/auth/session',
    summary: 'Revoke the calling session and close its sockets',
    access: 'user',
    input: emptySchema,
    output: emptySchema,
    recordTypes: [],
  }),
};
