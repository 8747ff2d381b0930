import type { Feature } from '#infrastructure/feature';
import { defineJobHandler } from '#infrastructure/jobs/job';

import {
  notificationEmailJob,
  queueNotificationEmails,
  queueNotificationEmailsJob,
  sendNotificationEmail,
} from './notification-email';

export const notificationDigestFeature: Feature = {
  routes: [],
  jobHandlers: [
    defineJobHandler(queueNotificationEmailsJob, queueNotificationEmails),
    defineJobHandler(notificationEmailJob, sendNotificationEmail),
  ],
};
