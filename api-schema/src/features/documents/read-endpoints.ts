import { z } from 'zod';

import {
  documentIdSchema,
  documentKindSchema,
  documentSchema,
  documentStateSchema,
  documentSummarySchema,
  partnerDocumentSchema,
} from './document';
import { historyEventSchema } from './history';
import { defineEndpoint } from '../../core/endpoint';
import { createTextSchema, idSchema } from '../../core/fields';
import { createPageSchema, pageInputSchema } from '../../core/pagination';

export const MAX_DOCUMENT_QUERY_LENGTH = 200;

/** `waiting` is sorted by longest wait, and the other scopes by latest change. */
export const documentScopeSchema = z.enum(['all', 'waiting', 'sent', 'decided']);
export type DocumentScope = z.infer<typeof documentScopeSchema>;

export const documentReadEndpoints = {
  listDocuments: defineEndpoint({
    method: 'GET',
    path: '/documents',
    summary: 'List documents; query searches titles, registration numbers and the text of current versions',
    access: 'staff',
    input: pageInputSchema.extend({
      scope: documentScopeSchema.default('all'),
      kind: documentKindSchema.optional(),
      state: documentStateSchema.optional(),
      ownerId: idSchema.optional(),
      query: createTextSchema(MAX_DOCUMENT_QUERY_LENGTH).optional(),
    }),
    output: createPageSchema(documentSummarySchema),
    recordTypes: ['document'],
  }),
  getDocument: defineEndpoint({
    method: 'GET',
    path: '/documents/:documentId',
    summary: 'Get a document with its steps, its versions and the caller’s allowed actions',
    access: 'staff',
    input: documentIdSchema,
    output: documentSchema,
    recordTypes: ['document'],
  }),
  getPartnerDocument: defineEndpoint({
    method: 'GET',
    path: '/documents/:documentId/partner-view',
    summary: 'Get the latest version of a document that the caller was asked to sign',
    access: 'member',
    input: documentIdSchema,
    output: partnerDocumentSchema,
    recordTypes: ['document'],
  }),
  listHistoryEvents: defineEndpoint({
    method: 'GET',
    path: '/documents/:documentId/history',
    summary: 'List a document’s history, newest first',
    access: 'staff',
    input: pageInputSchema.extend(documentIdSchema.shape),
    output: createPageSchema(historyEventSchema),
    recordTypes: ['document'],
  }),
};
