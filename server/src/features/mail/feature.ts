import type { Feature } from '#infrastructure/feature';

export const mailFeature: Feature = { routes: [] };
