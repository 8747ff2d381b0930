import { agentsFeature } from '#features/agents/feature';
import { assistantFeature } from '#features/assistant/feature';
import { attachmentsFeature } from '#features/attachments/feature';
import { authFeature } from '#features/auth/feature';
import { calendarFeature } from '#features/calendar/feature';
import { chatFeature } from '#features/chat/feature';
import { documentsFeature } from '#features/documents/feature';
import { inboxFeature } from '#features/inbox/feature';
import { mailFeature } from '#features/mail/feature';
import { memberRemovalFeature } from '#features/member-removal/feature';
import { notificationDigestFeature } from '#features/notification-digest/feature';
import { notificationsFeature } from '#features/notifications/feature';
import { processesFeature } from '#features/processes/feature';
import { searchFeature } from '#features/search/feature';
import { signingFeature } from '#features/signing/feature';
import { ssoFeature } from '#features/sso/feature';
import { systemFeature } from '#features/system/feature';
import { tasksFeature } from '#features/tasks/feature';
import { trackerFeature } from '#features/tracker/feature';
import { workspacesFeature } from '#features/workspaces/feature';
import type { Feature } from '#infrastructure/feature';

const features: Feature[] = [
  systemFeature,
  authFeature,
  workspacesFeature,
  ssoFeature,
  notificationsFeature,
  attachmentsFeature,
  chatFeature,
  documentsFeature,
  tasksFeature,
  mailFeature,
  calendarFeature,
  signingFeature,
  processesFeature,
  inboxFeature,
  trackerFeature,
  searchFeature,
  memberRemovalFeature,
  notificationDigestFeature,
  agentsFeature,
  assistantFeature,
];

export const routes = features.flatMap((feature) => feature.routes);
export const socketHandlers = features.flatMap((feature) => feature.socketHandlers ?? []);
export const jobHandlers = features.flatMap((feature) => feature.jobHandlers ?? []);
