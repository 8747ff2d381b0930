import type { Feature } from '#infrastructure/feature';

export const searchFeature: Feature = { routes: [] };
