import { z } from 'zod';

import { countryCodeSchema, idSchema, timestampSchema } from '../../core/fields';
import { attachmentSchema } from '../attachments';
import { documentKindSchema } from '../documents';

export const SIGNING_LINK_LIFETIME_DAYS = 14;

/** `sent` means that the SMTP server accepted the e-mail. */
const deliveryFieldsSchema = z.object({
  deliveryStatus: z.enum(['pending', 'sent', 'failed']),
  /** A sentence for the user. Set while `deliveryStatus` is `failed`. */
  deliveryError: z.string().nullable(),
});
export type DeliveryStatus = z.infer<typeof deliveryFieldsSchema>['deliveryStatus'];

const signatureSchema = deliveryFieldsSchema.extend({
  id: idSchema,
  documentId: idSchema,
  versionNumber: z.int(),
  fileSha256: z.string(),
  /** Null for a person outside the workspace. */
  signerMemberId: idSchema.nullable(),
  signerName: z.string(),
  signerEmail: z.string(),
  signerCountry: countryCodeSchema,
  status: z.enum(['requested', 'signed', 'declined', 'expired']),
  /** `envelope_closed`: another request of the same envelope was declined or expired. */
  expiryReason: z.enum(['timeout', 'superseded', 'cancelled', 'envelope_closed']).nullable(),
  /** The sender's note to the signer. */
  message: z.string().nullable(),
  declineComment: z.string().nullable(),
  /** Null until it is this signer's turn. */
  activatedAt: timestampSchema.nullable(),
  expiresAt: timestampSchema.nullable(),
  signedAt: timestampSchema.nullable(),
  /** The serial number of the signer's X.509 certificate. */
  certificateRef: z.string().nullable(),
});
export type Signature = z.infer<typeof signatureSchema>;

const sealedCopyDeliverySchema = deliveryFieldsSchema.extend({
  id: idSchema,
  recipientName: z.string(),
  recipientEmail: z.string(),
});
export type SealedCopyDelivery = z.infer<typeof sealedCopyDeliverySchema>;

const sealedCopySchema = z.object({
  id: idSchema,
  versionNumber: z.int(),
  /** The server retries a `failed` seal by itself. */
  status: z.enum(['sealing', 'failed', 'sealed']),
  /** Set once `status` is `sealed`. */
  attachment: attachmentSchema.nullable(),
  deliveries: z.array(sealedCopyDeliverySchema),
});
export type SealedCopy = z.infer<typeof sealedCopySchema>;

export const documentSignaturesSchema = z.object({
  /** The newest version first, then in signing order. A partner gets only their own. */
  signatures: z.array(signatureSchema),
  sealedCopy: sealedCopySchema.nullable(),
  /** Whether the caller may resend requests and retry the sealed copy. */
  canManage: z.boolean(),
});
export type DocumentSignatures = z.infer<typeof documentSignaturesSchema>;

/** A request to the caller, as the To sign list and the Inbox show it. */
export const signatureTaskSchema = signatureSchema
  .pick({ id: true, documentId: true, versionNumber: true, expiresAt: true, signedAt: true })
  .extend({
    documentTitle: z.string(),
    documentKind: documentKindSchema,
    senderName: z.string(),
    activatedAt: timestampSchema,
  });
export type SignatureTask = z.infer<typeof signatureTaskSchema>;
