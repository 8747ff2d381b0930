import type { Feature } from '#infrastructure/feature';

export const processesFeature: Feature = { routes: [] };
