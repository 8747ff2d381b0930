import { z } from 'zod';

import { defineEndpoint } from '../../core/endpoint';
import { idSchema, timestampSchema, timeZoneSchema } from '../../core/fields';
import { createPageSchema, pageInputSchema } from '../../core/pagination';
import { documentKindSchema } from '../documents';

/** An unfinished item that is older is stale. A finished item that is older leaves the tracker. */
export const TRACKER_AGE_LIMIT_DAYS = 5;
export const TRACKER_PREVIEW_SIZE = 3;
/** The minimum time between two reminders about an item that has not changed. */
export const REMINDER_INTERVAL_HOURS = 24;

/** In display order: the states of a document, and `in_progress`, `done` and `cancelled` for a support request. */
export const trackerStateSchema = z.enum([
  'in_approval',
  'returned',
  'signing',
  'in_progress',
  'registered',
  'draft',
  'approved',
  'signed',
  'sent',
  'done',
  'cancelled',
  'archived',
]);
export type TrackerState = z.infer<typeof trackerStateSchema>;

export const trackerTypeSchema = z.enum([...documentKindSchema.options, 'support']);
export type TrackerType = z.infer<typeof trackerTypeSchema>;

const trackerItemSchema = z.object({
  /** The id of the document, or of the task when `type` is `support`. */
  id: idSchema,
  type: trackerTypeSchema,
  title: z.string(),
  state: trackerStateSchema,
  ownerId: idSchema,
  /** Who has to act now. `memberId` is null for a counterparty who signs through a link. */
  holders: z.array(z.object({ memberId: idSchema.nullable(), name: z.string() })),
  /** Approval steps while `in_approval`, and signatures while `signing`. */
  progress: z.object({ completedCount: z.int(), totalCount: z.int() }).nullable(),
  /** The last history event of a document, or the last status change of a task. */
  changedAt: timestampSchema,
  /** Calendar days since `changedAt` in the requested time zone. */
  ageDays: z.int(),
  isStale: z.boolean(),
});
export type TrackerItem = z.infer<typeof trackerItemSchema>;

/** `items` holds the TRACKER_PREVIEW_SIZE oldest of `count`. */
const trackerGroupSchema = z.object({
  state: trackerStateSchema,
  count: z.int(),
  staleCount: z.int(),
  items: z.array(trackerItemSchema),
});
export type TrackerGroup = z.infer<typeof trackerGroupSchema>;

const trackerFilterSchema = z.object({
  timeZone: timeZoneSchema.default('UTC'),
  /** Matches the owner and the holders. */
  memberId: idSchema.optional(),
  type: trackerTypeSchema.optional(),
});
export type TrackerFilter = z.infer<typeof trackerFilterSchema>;

const trackerSelectionSchema = z.enum([...trackerStateSchema.options, 'stale']);
export type TrackerSelection = z.infer<typeof trackerSelectionSchema>;

export const trackerEndpoints = {
  getTracker: defineEndpoint({
    method: 'GET',
    path: '/tracker',
    summary: 'Group the visible documents and support requests by state',
    access: 'manager',
    input: trackerFilterSchema,
    output: z.object({ groups: z.array(trackerGroupSchema) }),
    recordTypes: ['document', 'task', 'member'],
  }),
  listTrackerItems: defineEndpoint({
    method: 'GET',
    path: '/tracker/items',
    summary: 'List the items in one state, or the stale ones, oldest first',
    access: 'manager',
    input: pageInputSchema.extend({ ...trackerFilterSchema.shape, selection: trackerSelectionSchema }),
    output: createPageSchema(trackerItemSchema),
    recordTypes: ['document', 'task', 'member'],
  }),
  sendReminder: defineEndpoint({
    method: 'POST',
    path: '/tracker/items/:itemId/reminders',
    summary: 'Notify the members who have to act on an item; for its owner, and for managers and admins who see it',
    access: 'staff',
    input: z.object({ itemId: idSchema }),
    output: z.object({ recipientNames: z.array(z.string()) }),
    recordTypes: [],
  }),
};
