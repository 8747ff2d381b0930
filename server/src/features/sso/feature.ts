import type { Feature } from '#infrastructure/feature';

export const ssoFeature: Feature = { routes: [] };
