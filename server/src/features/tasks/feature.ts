import type { Feature } from '#infrastructure/feature';

export const tasksFeature: Feature = { routes: [] };
