import { z } from 'zod';

import { defineEndpoint } from '../../core/endpoint';
import { countryCodeSchema, createTextSchema, emailSchema, idempotencyKeySchema, idSchema } from '../../core/fields';
import { commentSchema, documentIdSchema, MAX_DOCUMENT_VERSIONS, MAX_ENVELOPE_SIGNERS } from '../documents';
import { MAX_DISPLAY_NAME_LENGTH } from '../members';
import { documentSignaturesSchema } from './signature';

const recipientSchema = z.object({
  name: createTextSchema(MAX_DISPLAY_NAME_LENGTH)
    .overwrite((name) => name.replace(/\s+/g, ' '))
    .min(1, 'Enter the full name.'),
  email: emailSchema,
});
export type Recipient = z.infer<typeof recipientSchema>;

const signerInputSchema = recipientSchema.extend({ country: countryCodeSchema });
export type SignerInput = z.infer<typeof signerInputSchema>;

const TOO_MANY_PEOPLE_MESSAGE = `Add up to ${MAX_ENVELOPE_SIGNERS} people.`;

const sendInputSchema = documentIdSchema.extend({
  message: commentSchema.optional(),
  idempotencyKey: idempotencyKeySchema.optional(),
});

export const senderEndpoints = {
  getDocumentSignatures: defineEndpoint({
    method: 'GET',
    path: '/documents/:documentId/signatures',
    summary: 'Get a document’s signature requests and its latest sealed copy',
    access: 'member',
    input: documentIdSchema,
    output: documentSignaturesSchema,
    recordTypes: ['document'],
  }),
  requestSignatures: defineEndpoint({
    method: 'POST',
    path: '/documents/:documentId/signatures',
    summary: 'Ask people to sign versionNumber, which must be the current version; anyone but staff gets a link',
    access: 'staff',
    input: sendInputSchema.extend({
      versionNumber: z.int().min(1).max(MAX_DOCUMENT_VERSIONS),
      signers: z
        .array(signerInputSchema)
        .min(1, 'Add at least one signer.')
        .max(MAX_ENVELOPE_SIGNERS, TOO_MANY_PEOPLE_MESSAGE),
      isOrdered: z.boolean().default(false),
    }),
    output: documentSignaturesSchema,
    recordTypes: ['document'],
  }),
  cancelSigning: defineEndpoint({
    method: 'POST',
    path: '/documents/:documentId/signatures/cancel',
    summary: 'Cancel every open signature request of a document',
    access: 'staff',
    input: documentIdSchema,
    output: documentSignaturesSchema,
    recordTypes: ['document'],
  }),
  resendSignatureRequest: defineEndpoint({
    method: 'POST',
    path: '/documents/:documentId/signatures/:signatureId/resend',
    summary: 'E-mail a request again, revoke its previous link and restart its lifetime',
    access: 'staff',
    input: documentIdSchema.extend({ signatureId: idSchema }),
    output: documentSignaturesSchema,
    recordTypes: ['document'],
  }),
  sendSealedCopy: defineEndpoint({
    method: 'POST',
    path: '/documents/:documentId/sealed-copy/deliveries',
    summary: 'E-mail the sealed copy of a signed document without asking for a signature',
    access: 'staff',
    input: sendInputSchema.extend({
      recipients: z
        .array(recipientSchema)
        .min(1, 'Add at least one recipient.')
        .max(MAX_ENVELOPE_SIGNERS, TOO_MANY_PEOPLE_MESSAGE),
    }),
    output: documentSignaturesSchema,
    recordTypes: ['document'],
  }),
  retrySealedCopy: defineEndpoint({
    method: 'POST',
    path: '/documents/:documentId/sealed-copy/retry',
    summary: 'Retry a failed seal or the failed deliveries of the sealed copy now',
    access: 'staff',
    input: documentIdSchema,
    output: documentSignaturesSchema,
    recordTypes: ['document'],
  }),
};
