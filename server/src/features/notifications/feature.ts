import { endpoints } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { defineRoute } from '#infrastructure/http/route';

import { listNotifications } from './list-notifications';
import { getNotificationSettings, updateNotificationSetting, updateReminderTimeZone } from './notification-settings';
import { markNotificationsRead } from './read-notifications';

export const notificationsFeature: Feature = {
  routes: [
    defineRoute(endpoints.listNotifications, listNotifications),
    defineRoute(endpoints.markNotificationsRead, markNotificationsRead),
    defineRoute(endpoints.getNotificationSettings, getNotificationSettings),
    defineRoute(endpoints.updateNotificationSetting, updateNotificationSetting),
    defineRoute(endpoints.updateReminderTimeZone, updateReminderTimeZone),
  ],
};
