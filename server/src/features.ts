import { attachmentsFeature } from '#features/attachments/feature';
import { authFeature } from '#features/auth/feature';
import { chatFeature } from '#features/chat/feature';
import { documentsFeature } from '#features/documents/feature';
import { inboxFeature } from '#features/inbox/feature';
import { memberRemovalFeature } from '#features/member-removal/feature';
import { searchFeature } from '#features/search/feature';
import { signingFeature } from '#features/signing/feature';
import { systemFeature } from '#features/system/feature';
import { workspacesFeature } from '#features/workspaces/feature';
import type { Feature } from '#infrastructure/feature';

const features: Feature[] = [
  systemFeature,
  authFeature,
  workspacesFeature,
  attachmentsFeature,
  chatFeature,
  documentsFeature,
  signingFeature,
  inboxFeature,
  searchFeature,
  memberRemovalFeature,
];

export const routes = features.flatMap((feature) => feature.routes);
export const socketHandlers = features.flatMap((feature) => feature.socketHandlers ?? []);
export const jobHandlers = features.flatMap((feature) => feature.jobHandlers ?? []);
