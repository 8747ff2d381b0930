import type { Feature } from '#infrastructure/feature';

export const inboxFeature: Feature = { routes: [] };
