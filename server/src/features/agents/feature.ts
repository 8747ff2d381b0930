import type { Feature } from '#infrastructure/feature';

export const agentsFeature: Feature = { routes: [] };
