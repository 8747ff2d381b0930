import { z } from 'zod';

import { calendarEventSchema } from './calendar';
import { documentSummarySchema } from './documents';
import { signatureTaskSchema } from './signing';
import { taskSchema } from './tasks';
import { defineEndpoint } from '../core/endpoint';
import { timeZoneSchema } from '../core/fields';

export const INBOX_PREVIEW_SIZE = 3;

/** Each `items` holds the first INBOX_PREVIEW_SIZE of `count` records. */
const inboxSchema = z.object({
  /** Longest wait first. */
  pendingApprovals: z.object({ count: z.int(), items: z.array(documentSummarySchema) }),
  /** Both hold the latest DEFAULT_PAGE_SIZE. */
  returnedDocuments: z.array(documentSummarySchema),
  waitingSignatures: z.array(signatureTaskSchema),
  /** Earliest due date first. */
  openTasks: z.object({ count: z.int(), items: z.array(taskSchema) }),
  todayEvents: z.array(calendarEventSchema),
  unreadNotificationCount: z.int(),
});
export type Inbox = z.infer<typeof inboxSchema>;

export const inboxEndpoints = {
  getInbox: defineEndpoint({
    method: 'GET',
    path: '/inbox',
    summary: 'Get everything but chats that waits for the caller; timeZone decides which day is today',
    access: 'member',
    input: z.object({ timeZone: timeZoneSchema.default('UTC') }),
    output: inboxSchema,
    recordTypes: ['document', 'notification', 'task', 'calendar'],
  }),
};
