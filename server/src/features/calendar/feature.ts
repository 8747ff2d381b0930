import { endpoints } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { defineRoute } from '#infrastructure/http/route';
import { defineJobHandler } from '#infrastructure/jobs/job';

import { connectCalendar, disconnectCalendar, listCalendarConnections } from './connections';
import { getCalendarEvent, listCalendarEvents } from './event-queries';
import { refreshCalendars, scheduleCalendarSyncs, scheduleCalendarSyncsJob } from './schedule-syncs';
import { syncCalendar, syncCalendarJob } from './sync-calendar';

export const calendarFeature: Feature = {
  routes: [
    defineRoute(endpoints.listCalendarConnections, listCalendarConnections),
    defineRoute(endpoints.connectCalendar, connectCalendar),
    defineRoute(endpoints.disconnectCalendar, disconnectCalendar),
    defineRoute(endpoints.refreshCalendars, refreshCalendars),
    defineRoute(endpoints.listCalendarEvents, listCalendarEvents),
    defineRoute(endpoints.getCalendarEvent, getCalendarEvent),
  ],
  jobHandlers: [
    defineJobHandler(syncCalendarJob, syncCalendar),
    defineJobHandler(scheduleCalendarSyncsJob, scheduleCalendarSyncs),
  ],
};
