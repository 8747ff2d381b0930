import type { Route } from '#infrastructure/http/route';

export const legalRoutes: Route[] = [];
