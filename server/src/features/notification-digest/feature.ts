import type { Feature } from '#infrastructure/feature';
import { defineJobHandler } from '#infrastructure/jobs/job';

import { createDailyReminders, dailyRemindersJob } from './daily-reminders';
import {
  notificationEmailJob,
  queueNotificationEmails,
  queueNotificationEmailsJob,
  sendNotificationEmail,
} from './notification-email';

export const notificationDigestFeature: Feature = {
  routes: [],
  jobHandlers: [
    defineJobHandler(dailyRemindersJob, createDailyReminders),
    defineJobHandler(queueNotificationEmailsJob, queueNotificationEmails),
    defineJobHandler(notificationEmailJob, sendNotificationEmail),
  ],
};
