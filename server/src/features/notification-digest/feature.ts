import type { Feature } from '#infrastructure/feature';

export const notificationDigestFeature: Feature = { routes: [] };
