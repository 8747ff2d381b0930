import { z } from 'zod';

import { documentSummarySchema } from './documents';
import { defineEndpoint } from '../core/endpoint';
import { timeZoneSchema } from '../core/fields';

export const INBOX_PREVIEW_SIZE = 3;

/** `items` holds the first INBOX_PREVIEW_SIZE of `count` documents. */
const documentPreviewSchema = z.object({ count: z.int(), items: z.array(documentSummarySchema) });

const inboxSchema = z.object({
  /** Longest wait first. */
  pendingApprovals: documentPreviewSchema,
  returnedDocuments: documentPreviewSchema,
  unreadChatCount: z.int(),
  unreadNotificationCount: z.int(),
});
export type Inbox = z.infer<typeof inboxSchema>;

export const inboxEndpoints = {
  getInbox: defineEndpoint({
    method: 'GET',
    path: '/inbox',
    summary: 'Get everything that waits for the caller',
    access: 'member',
    input: z.object({ timeZone: timeZoneSchema.default('UTC') }),
    output: inboxSchema,
    recordTypes: ['document', 'conversation', 'message', 'notification'],
  }),
};
