import { endpoints } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { defineRoute } from '#infrastructure/http/route';

import { deleteAccount } from './delete-account';
import { getDeparturePlan, leaveWorkspace } from './leave-workspace';
import { getMemberWorkload, removeMember } from './remove-member';

export const memberRemovalFeature: Feature = {
  routes: [
    defineRoute(endpoints.getMemberWorkload, getMemberWorkload),
    defineRoute(endpoints.removeMember, removeMember),
    defineRoute(endpoints.getDeparturePlan, getDeparturePlan),
    defineRoute(endpoints.leaveWorkspace, leaveWorkspace),
    defineRoute(endpoints.deleteAccount, deleteAccount),
  ],
};
