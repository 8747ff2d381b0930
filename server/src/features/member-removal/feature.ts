import type { Feature } from '#infrastructure/feature';

export const memberRemovalFeature: Feature = { routes: [] };
