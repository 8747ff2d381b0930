import type { Feature } from '#infrastructure/feature';

export const calendarFeature: Feature = { routes: [] };
