import { z } from 'zod';

import { defineEndpoint } from '../core/endpoint';
import { emptySchema, idSchema } from '../core/fields';

export const MAX_ATTACHMENT_BYTES = 104_857_600;

export const attachmentSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  /** Decided from the content, not from the name or the declared type. */
  mimeType: z.string(),
  sizeBytes: z.int(),
  uploadedBy: idSchema,
  /** Set for a PDF that opens without a password. */
  pageCount: z.int().nullable(),
  /** Set for a decodable image: its size in pixels after EXIF orientation. */
  width: z.int().nullable(),
  height: z.int().nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const attachmentEndpoints = {
  uploadAttachment: defineEndpoint({
    method: 'POST',
    path: '/attachments',
    summary: 'Upload one file; the optional multipart field fileName replaces the name of the file part',
    access: 'member',
    transfer: 'upload',
    input: emptySchema,
    output: attachmentSchema,
    recordTypes: [],
  }),
  downloadAttachment: defineEndpoint({
    method: 'GET',
    path: '/attachments/:attachmentId',
    summary: 'Download a file, or the part named by the Range header',
    access: 'member',
    transfer: 'download',
    input: z.object({ attachmentId: idSchema }),
    output: z.void(),
    recordTypes: [],
  }),
  downloadThumbnail: defineEndpoint({
    method: 'GET',
    path: '/attachments/:attachmentId/thumbnail',
    summary: 'Download a JPEG thumbnail of an image or of the first page of a PDF',
    access: 'member',
    transfer: 'download',
    input: z.object({ attachmentId: idSchema }),
    output: z.void(),
    recordTypes: [],
  }),
};
