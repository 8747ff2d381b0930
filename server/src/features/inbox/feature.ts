import { endpoints } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { defineRoute } from '#infrastructure/http/route';

import { getInbox } from './get-inbox';

export const inboxFeature: Feature = { routes: [defineRoute(endpoints.getInbox, getInbox)] };
