import type { Feature } from '#infrastructure/feature';

export const trackerFeature: Feature = { routes: [] };
