import { z } from 'zod';

import { documentIdSchema, MAX_DOCUMENT_VERSIONS } from './document';
import { defineEndpoint } from '../../core/endpoint';

export const MAX_CHANGED_PASSAGES = 200;

const textSegmentSchema = z.object({ type: z.enum(['unchanged', 'added', 'removed']), text: z.string() });
export type TextSegment = z.infer<typeof textSegmentSchema>;

const versionChangesSchema = z.discriminatedUnion('status', [
  /** A passage is a run of nearby changes with a few unchanged words on each side. */
  z.object({ status: z.literal('ready'), passages: z.array(z.array(textSegmentSchema)), isTruncated: z.boolean() }),
  /** Ends with a `record:changed` event for the document. */
  z.object({ status: z.literal('processing') }),
  z.object({ status: z.literal('unavailable'), reason: z.string() }),
]);
export type VersionChanges = z.infer<typeof versionChangesSchema>;

export const versionChangesEndpoints = {
  getVersionChanges: defineEndpoint({
    method: 'GET',
    path: '/documents/:documentId/versions/:versionNumber/changes',
    summary: 'Compare the text of a version with the version before it',
    access: 'staff',
    input: documentIdSchema.extend({
      versionNumber: z.coerce.number<number>().int().min(1).max(MAX_DOCUMENT_VERSIONS),
    }),
    output: versionChangesSchema,
    recordTypes: ['document'],
  }),
};
