import type { Feature } from '#infrastructure/feature';

export const signingFeature: Feature = { routes: [] };
