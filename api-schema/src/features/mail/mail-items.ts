import { z } from 'zod';

import { mailBodySchema } from './mail-body';
import { defineEndpoint } from '../../core/endpoint';
import { createTextSchema, emptySchema, idempotencyKeySchema, idSchema, timestampSchema } from '../../core/fields';
import { createPageSchema, pageInputSchema } from '../../core/pagination';
import { attachmentSchema } from '../attachments';
import { MAX_SEARCH_QUERY_LENGTH } from '../search';

export const MAX_MAIL_MEGABYTES = 64;
export const MAX_MAIL_FILES = 100;
export const MAX_MAIL_RECIPIENTS = 500;
const MAX_MAIL_REPLY_LENGTH = 20_000;

const mailAddressSchema = z.object({ name: z.string(), address: z.string() });
export type MailAddress = z.infer<typeof mailAddressSchema>;

export const mailItemSchema = z.object({
  id: idSchema,
  subject: z.string().nullable(),
  from: mailAddressSchema.nullable(),
  receivedAt: timestampSchema,
  snippet: z.string(),
  isRead: z.boolean(),
  isAnswered: z.boolean(),
  hasAttachments: z.boolean(),
  /** Null also when the caller cannot see the document. */
  registeredDocumentId: idSchema.nullable(),
});
export type MailItem = z.infer<typeof mailItemSchema>;

const mailFileSchema = z.object({
  fileName: z.string(),
  sizeBytes: z.int(),
  /** Null for a file that is empty or whose type is not accepted. */
  attachment: attachmentSchema.nullable(),
});
export type MailFile = z.infer<typeof mailFileSchema>;

const mailReplySchema = z.object({
  id: idSchema,
  text: z.string(),
  recipients: z.array(mailAddressSchema),
  /** The recipients that the SMTP server rejected while it accepted the others. */
  rejectedAddresses: z.array(z.string()),
  sentAt: timestampSchema,
});
export type MailReply = z.infer<typeof mailReplySchema>;

const mailDetailsSchema = mailItemSchema.extend({
  to: z.array(mailAddressSchema),
  cc: z.array(mailAddressSchema),
  /** A reply goes to `to`. With `isReplyAll` it also goes to `cc`. */
  replyRecipients: z.object({ to: z.array(mailAddressSchema), cc: z.array(mailAddressSchema) }),
  body: mailBodySchema,
  files: z.array(mailFileSchema),
  inlineImages: z.array(z.object({ contentId: z.string(), attachment: attachmentSchema })),
  /** Those sent from Paraph, oldest first. */
  replies: z.array(mailReplySchema),
});
export type MailDetails = z.infer<typeof mailDetailsSchema>;

const mailItemIdSchema = z.object({ mailItemId: idSchema });

export const mailItemEndpoints = {
  listMailItems: defineEndpoint({
    method: 'GET',
    path: '/mail',
    summary: 'List or search the caller’s cached inbox, newest first',
    access: 'staff',
    input: pageInputSchema.extend({
      filter: z.enum(['all', 'unread', 'attachments']).default('all'),
      query: createTextSchema(MAX_SEARCH_QUERY_LENGTH).optional(),
    }),
    output: createPageSchema(mailItemSchema),
    recordTypes: ['mail'],
  }),
  getMailItem: defineEndpoint({
    method: 'GET',
    path: '/mail/:mailItemId',
    summary: 'Get a mail’s body and files without marking it as read',
    access: 'staff',
    input: mailItemIdSchema,
    output: mailDetailsSchema,
    recordTypes: ['mail'],
  }),
  markMailItem: defineEndpoint({
    method: 'PATCH',
    path: '/mail/:mailItemId',
    summary: 'Mark a mail as read or unread, on the IMAP server too',
    access: 'staff',
    input: mailItemIdSchema.extend({ isRead: z.boolean() }),
    output: emptySchema,
    recordTypes: ['mail'],
  }),
  sendMailReply: defineEndpoint({
    method: 'POST',
    path: '/mail/:mailItemId/replies',
    summary: 'Reply through the caller’s SMTP account',
    access: 'staff',
    input: mailItemIdSchema.extend({
      idempotencyKey: idempotencyKeySchema,
      text: createTextSchema(MAX_MAIL_REPLY_LENGTH).min(1, 'Write your reply.'),
      isReplyAll: z.boolean().default(false),
    }),
    output: mailReplySchema,
    recordTypes: ['mail'],
  }),
};
