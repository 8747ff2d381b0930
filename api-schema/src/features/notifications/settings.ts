import { z } from 'zod';

import { defineEndpoint } from '../../core/endpoint';
import { emptySchema, timeZoneSchema } from '../../core/fields';

/** A notification that is still unread after this time is sent by e-mail. */
export const NOTIFICATION_EMAIL_DELAY_MINUTES = 15;

export const NOTIFICATION_CATEGORIES = [
  'approvals',
  'documents',
  'signatures',
  'tasks',
  'mentions',
  'direct_messages',
] as const;
const notificationCategorySchema = z.enum(NOTIFICATION_CATEGORIES);
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

const notificationChannelSchema = z.enum(['push', 'email']);
export type NotificationChannel = z.infer<typeof notificationChannelSchema>;

const notificationSwitchSchema = z.object({ category: notificationCategorySchema, channel: notificationChannelSchema });

/** Every switch that is not listed is on. */
const notificationSettingsSchema = z.object({ optOuts: z.array(notificationSwitchSchema) });
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const notificationSettingEndpoints = {
  getNotificationSettings: defineEndpoint({
    method: 'GET',
    path: '/notification-settings',
    summary: 'Get the categories and channels that the caller has switched off',
    access: 'member',
    input: emptySchema,
    output: notificationSettingsSchema,
    recordTypes: ['notification_setting'],
  }),
  updateNotificationSetting: defineEndpoint({
    method: 'PUT',
    path: '/notification-settings/:category/:channel',
    summary: 'Switch one category on or off for one channel',
    access: 'member',
    input: notificationSwitchSchema.extend({ isEnabled: z.boolean() }),
    output: emptySchema,
    recordTypes: ['notification_setting'],
  }),
  updateReminderTimeZone: defineEndpoint({
    method: 'PUT',
    path: '/notification-settings/time-zone',
    summary: 'Set the time zone in which the caller’s reminders are scheduled',
    access: 'member',
    input: z.object({ timeZone: timeZoneSchema }),
    output: emptySchema,
    recordTypes: [],
  }),
};
