import { endpoints } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { defineRoute } from '#infrastructure/http/route';

import { sendReminder } from './send-reminder';
import { getTracker, listTrackerItems } from './tracker-queries';

export const trackerFeature: Feature = {
  routes: [
    defineRoute(endpoints.getTracker, getTracker),
    defineRoute(endpoints.listTrackerItems, listTrackerItems),
    defineRoute(endpoints.sendReminder, sendReminder),
  ],
};
