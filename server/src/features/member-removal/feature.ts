import { endpoints } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { defineRoute } from '#infrastructure/http/route';

import { getMemberWorkload, removeMember } from './remove-member';

export const memberRemovalFeature: Feature = {
  routes: [
    defineRoute(endpoints.getMemberWorkload, getMemberWorkload),
    defineRoute(endpoints.removeMember, removeMember),
  ],
};
