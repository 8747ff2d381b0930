import { z } from 'zod';

import { defineEndpoint } from '../../core/endpoint';
import { calendarDateSchema, idSchema, timestampSchema, timeZoneSchema } from '../../core/fields';

/** Events are cached for the current month and this many whole months before and after it. */
export const CALENDAR_PAST_MONTHS = 3;
export const CALENDAR_FUTURE_MONTHS = 12;
export const MAX_CALENDAR_OCCURRENCES = 20_000;
export const MAX_SERIES_OCCURRENCES = 2000;
export const MAX_LISTED_EVENTS = 1000;
export const MAX_LISTED_ATTENDEES = 50;

/** One occurrence, as seen from the requested time zone. */
export const calendarEventSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** An all-day event runs from midnight to midnight in the requested time zone. */
  start: timestampSchema,
  end: timestampSchema,
  isAllDay: z.boolean(),
  /** The days that the event touches, both included. */
  firstDay: calendarDateSchema,
  lastDay: calendarDateSchema,
  location: z.string().nullable(),
  joinUrl: z.string().nullable(),
  /** Such as "Every weekday". */
  recurrence: z.string().nullable(),
});
export type CalendarEvent = z.infer<typeof calendarEventSchema>;

const attendeeSchema = z.object({
  name: z.string(),
  email: z.string().nullable(),
  status: z.enum(['organizer', 'accepted', 'tentative', 'declined', 'invited']),
});
export type CalendarAttendee = z.infer<typeof attendeeSchema>;

const calendarEventDetailsSchema = calendarEventSchema.extend({
  calendarName: z.string(),
  description: z.string().nullable(),
  /** The first MAX_LISTED_ATTENDEES of `attendeeCount`, starting with the organizer. */
  attendees: z.array(attendeeSchema),
  attendeeCount: z.int(),
});
export type CalendarEventDetails = z.infer<typeof calendarEventDetailsSchema>;

export const calendarEventEndpoints = {
  listCalendarEvents: defineEndpoint({
    method: 'GET',
    path: '/calendar/events',
    summary: 'List the caller’s events that touch the days from firstDay to lastDay in timeZone, by start',
    access: 'staff',
    input: z
      .object({ firstDay: calendarDateSchema, lastDay: calendarDateSchema, timeZone: timeZoneSchema })
      .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
        path: ['lastDay'],
        error: 'The last day can’t be before the first day.',
      }),
    /** With `isTruncated`, the range holds more than MAX_LISTED_EVENTS. */
    output: z.object({ events: z.array(calendarEventSchema), isTruncated: z.boolean() }),
    recordTypes: ['calendar'],
  }),
  getCalendarEvent: defineEndpoint({
    method: 'GET',
    path: '/calendar/events/:eventId',
    summary: 'Get one of the caller’s events with its description and attendees',
    access: 'staff',
    input: z.object({ eventId: idSchema, timeZone: timeZoneSchema }),
    output: calendarEventDetailsSchema,
    recordTypes: ['calendar'],
  }),
};
