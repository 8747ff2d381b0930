import { z } from 'zod';

import { defineEndpoint } from '../core/endpoint';
import { emptySchema, idSchema } from '../core/fields';

export const MAX_OFFICE_TEXT_LENGTH = 100_000;

/** Why a file has no text or no preview. */
export const unreadableCauseSchema = z.enum([
  'password_protected',
  'damaged',
  'too_large',
  'no_text',
  'unsupported_type',
]);
export type UnreadableCause = z.infer<typeof unreadableCauseSchema>;

export const UNREADABLE_FILE_MESSAGES: Record<UnreadableCause, string> = {
  password_protected: 'This file needs a password to open.',
  damaged: 'This file is damaged and can’t be read.',
  too_large: 'This file is too large or complex to read.',
  no_text: 'No readable text was found in this file.',
  unsupported_type: 'Paraph can’t read this type of file.',
};

export const attachmentSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  /** Decided from the content, not from the name or the declared type. */
  mimeType: z.string(),
  sizeBytes: z.int(),
  uploadedBy: idSchema,
  /** Set for a PDF of up to 10 MB that opens without a password. */
  pageCount: z.int().nullable(),
  /** Set for a decodable image of up to 10 MB: its size in pixels after EXIF orientation. */
  width: z.int().nullable(),
  height: z.int().nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** The whole record. An `Attachment` inside another record omits these fields, which keeps the phone's cache small. */
export const attachmentRecordSchema = attachmentSchema.extend({
  workspaceId: idSchema,
  /** The file's key in the server's storage. It grants no access. */
  objectKey: z.string(),
});

const attachmentIdSchema = z.object({ attachmentId: idSchema });

export const attachmentEndpoints = {
  uploadAttachment: defineEndpoint({
    method: 'POST',
    path: '/attachments',
    summary: 'Upload one file; the optional multipart field fileName replaces the name of the file part',
    access: 'member',
    transfer: 'upload',
    input: emptySchema,
    output: attachmentRecordSchema,
    recordTypes: [],
  }),
  downloadAttachment: defineEndpoint({
    method: 'GET',
    path: '/attachments/:attachmentId',
    summary: 'Download a file, or the part named by the Range header',
    access: 'member',
    transfer: 'download',
    input: attachmentIdSchema,
    output: z.void(),
    recordTypes: [],
  }),
  downloadThumbnail: defineEndpoint({
    method: 'GET',
    path: '/attachments/:attachmentId/thumbnail',
    summary: 'Download a JPEG thumbnail of an image or of the first page of a PDF',
    access: 'member',
    transfer: 'download',
    input: attachmentIdSchema,
    output: z.void(),
    recordTypes: [],
  }),
};

export const attachmentMetadataEndpoints = {
  getAttachment: defineEndpoint({
    method: 'GET',
    path: '/attachments/:attachmentId/metadata',
    summary: 'Get the name, type and size of a file',
    access: 'member',
    input: attachmentIdSchema,
    output: attachmentRecordSchema,
    recordTypes: [],
  }),
  getOfficeText: defineEndpoint({
    method: 'GET',
    path: '/attachments/:attachmentId/text',
    summary: 'Get the text of an Office file',
    access: 'member',
    input: attachmentIdSchema,
    output: z.discriminatedUnion('status', [
      z.object({ status: z.literal('extracted'), text: z.string(), isTruncated: z.boolean() }),
      z.object({ status: z.literal('unreadable'), cause: unreadableCauseSchema }),
    ]),
    recordTypes: [],
  }),
};
