import { z } from 'zod';

import { defineEndpoint } from '../../core/endpoint';
import { emptySchema, idSchema } from '../../core/fields';
import { createPageSchema, pageInputSchema } from '../../core/pagination';
import { signInCodeSchema } from '../auth';
import { commentSchema } from '../documents';
import { signatureTaskSchema } from './signature';
import { signatureMarkSchema } from './signature-mark';

/** A member sends the usual credential headers and omits `link`. */
const signerCredentialsSchema = z.object({
  signatureId: idSchema,
  link: z.object({ token: z.string(), code: signInCodeSchema }).optional(),
});
export type SignerCredentials = z.infer<typeof signerCredentialsSchema>;

export const signerEndpoints = {
  listSignatureTasks: defineEndpoint({
    method: 'GET',
    path: '/signatures',
    summary: 'List the requests that wait for the caller, or those that the caller signed; newest first',
    access: 'member',
    input: pageInputSchema.extend({ status: z.enum(['requested', 'signed']).default('requested') }),
    output: createPageSchema(signatureTaskSchema),
    recordTypes: ['document'],
  }),
  requestSigningCode: defineEndpoint({
    method: 'POST',
    path: '/signing-codes',
    summary: 'E-mail a one-time code to the signer of a signing link, and void the previous one',
    access: 'public',
    input: z.object({ token: z.string() }),
    output: emptySchema,
    recordTypes: [],
  }),
  signDocument: defineEndpoint({
    method: 'POST',
    path: '/signatures/:signatureId/sign',
    summary: 'Sign, either as a signed-in member or with the token of a signing link and an e-mailed code',
    access: 'public',
    input: signerCredentialsSchema.extend({
      mark: signatureMarkSchema,
      hasConsented: z.literal(true, 'Tick the box to agree to sign electronically.'),
    }),
    output: emptySchema,
    recordTypes: ['document'],
  }),
  declineSignature: defineEndpoint({
    method: 'POST',
    path: '/signatures/:signatureId/decline',
    summary: 'Decline to sign, with the same credentials as for signing',
    access: 'public',
    input: signerCredentialsSchema.extend({ comment: commentSchema.optional() }),
    output: emptySchema,
    recordTypes: ['document'],
  }),
};
