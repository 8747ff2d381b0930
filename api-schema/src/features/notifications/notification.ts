import { z } from 'zod';

import { defineEndpoint } from '../../core/endpoint';
import { emptySchema, idSchema, timestampSchema } from '../../core/fields';
import { createPageSchema, pageInputSchema } from '../../core/pagination';

const notificationTypeSchema = z.enum([
  'approval_requested',
  'approval_reminder',
  'document_returned',
  'document_rejected',
  'document_approved',
  'document_registered',
  'document_reminder',
  'signature_requested',
  'signature_reminder',
  'signature_declined',
  'signature_completed',
  'task_assigned',
  'task_completed',
  'task_due',
  'task_reminder',
  'mention',
  'direct_message',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

const notificationSchema = z.object({
  id: idSchema,
  type: notificationTypeSchema,
  /** Null when the server itself or a counterparty acted. */
  actorId: idSchema.nullable(),
  /** What happened, such as "Omar Haddad returned a document". */
  title: z.string(),
  /** The title of the document, task or group. */
  subject: z.string().nullable(),
  /** A decision's comment. In `notification:new` it can be a message's text, which is not stored. */
  detail: z.string().nullable(),
  /** The app's route for the record. */
  path: z.string(),
  createdAt: timestampSchema,
  isRead: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;

export interface NotificationServerEvents {
  /** A member who has switched off push for the category gets `record:changed` instead. */
  'notification:new': (notification: Notification) => void;
}

export const notificationListEndpoints = {
  listNotifications: defineEndpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'List the caller’s notifications, newest first',
    access: 'member',
    input: pageInputSchema,
    output: createPageSchema(notificationSchema),
    recordTypes: ['notification'],
  }),
  markNotificationsRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark one notification as read, those about one record, or all of them',
    access: 'member',
    input: z.object({ notificationId: idSchema.optional(), recordId: idSchema.optional() }),
    output: emptySchema,
    recordTypes: ['notification'],
  }),
};
