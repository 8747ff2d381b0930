import { z } from 'zod';

import { attachmentSchema } from './attachments';
import { documentKindSchema, documentStateSchema } from './documents';
import { memberSchema } from './members';
import { taskKindSchema, taskStatusSchema } from './tasks';
import { defineEndpoint } from '../core/endpoint';
import { createTextSchema, idSchema, timestampSchema } from '../core/fields';
import { createPageSchema, pageInputSchema } from '../core/pagination';

export const MAX_SEARCH_QUERY_LENGTH = 200;

/** UTF-16 offsets; `end` is exclusive. */
const textRangeSchema = z.object({ start: z.int(), end: z.int() });
export type TextRange = z.infer<typeof textRangeSchema>;

/** `highlights` are in ascending order and do not overlap. */
const highlightedTextSchema = z.object({ text: z.string(), highlights: z.array(textRangeSchema) });
export type HighlightedText = z.infer<typeof highlightedTextSchema>;

export const searchTypeSchema = z.enum(['member', 'conversation', 'document', 'task', 'message', 'file']);
export type SearchType = z.infer<typeof searchTypeSchema>;

/** The types that a search within one conversation returns. */
export const CONVERSATION_SEARCH_TYPES: SearchType[] = ['message', 'file'];

/** `id` is unique among the results of one type. `excerpt` is the name or the passage that matched. */
const baseResultSchema = z.object({ id: z.string(), excerpt: highlightedTextSchema });

const messageResultSchema = baseResultSchema.extend({
  messageId: idSchema,
  parentId: idSchema.nullable(),
  authorId: idSchema.nullable(),
  createdAt: timestampSchema,
  conversationId: idSchema,
  /** Null in a direct chat, which is named after `peerMemberId`. */
  conversationTitle: z.string().nullable(),
  peerMemberId: idSchema.nullable(),
});

const searchResultSchema = z.discriminatedUnion('type', [
  baseResultSchema.extend({ type: z.literal('member'), member: memberSchema }),
  baseResultSchema.extend({ type: z.literal('conversation') }),
  baseResultSchema.extend({
    type: z.literal('document'),
    kind: documentKindSchema,
    state: documentStateSchema,
    updatedAt: timestampSchema,
    /** The query matched the text of the file, and not the title or the registration number alone. */
    isContentMatch: z.boolean(),
    /** The first passage that matched. Null when it is far into a long file, or the title alone matched. */
    contentExcerpt: highlightedTextSchema.nullable(),
  }),
  baseResultSchema.extend({
    type: z.literal('task'),
    kind: taskKindSchema,
    status: taskStatusSchema,
    assigneeId: idSchema,
    createdAt: timestampSchema,
    /** The passage of the description or the source message that matched, when the title did not. */
    contentExcerpt: highlightedTextSchema.nullable(),
  }),
  messageResultSchema.extend({ type: z.literal('message') }),
  messageResultSchema.extend({ type: z.literal('file'), attachment: attachmentSchema }),
]);
export type SearchResult<TType extends SearchType = SearchType> = Extract<
  z.infer<typeof searchResultSchema>,
  { type: TType }
>;

export const searchEndpoints = {
  search: defineEndpoint({
    method: 'GET',
    path: '/search',
    summary: 'Search one record type page by page; without type, return up to limit results of every type',
    access: 'member',
    input: pageInputSchema.extend({
      query: createTextSchema(MAX_SEARCH_QUERY_LENGTH),
      type: searchTypeSchema.optional(),
      /** Restricts the search to the messages and files of one conversation. */
      conversationId: idSchema.optional(),
    }),
    output: createPageSchema(searchResultSchema),
    recordTypes: [],
  }),
};
