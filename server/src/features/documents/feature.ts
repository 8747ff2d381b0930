import type { Feature } from '#infrastructure/feature';

export const documentsFeature: Feature = { routes: [] };
