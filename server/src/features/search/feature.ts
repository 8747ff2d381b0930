import { endpoints } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { defineRoute } from '#infrastructure/http/route';

import { searchRecords } from './search-records';

export const searchFeature: Feature = { routes: [defineRoute(endpoints.search, searchRecords)] };
