import { z } from 'zod';

import { defineEndpoint } from '../../core/endpoint';
import { createTextSchema, emptySchema, idSchema, timestampSchema, timeZoneSchema } from '../../core/fields';
import { webAddressSchema } from '../../core/web-address';

export const MAX_CALENDAR_CONNECTIONS = 5;
export const MAX_CALENDAR_BYTES = 20 * 1024 * 1024;
const MAX_CREDENTIAL_LENGTH = 500;

const calendarProtocolSchema = z.enum(['caldav', 'ics']);
export type CalendarProtocol = z.infer<typeof calendarProtocolSchema>;

const calendarConnectionSchema = z.object({
  id: idSchema,
  protocol: calendarProtocolSchema,
  /** The calendar's own name, or else the user name or the host. */
  name: z.string(),
  host: z.string(),
  /** Null for an ICS address, which is itself a secret. */
  address: z.string().nullable(),
  username: z.string(),
  status: z.enum(['syncing', 'synced', 'failed']),
  failureMessage: z.string().nullable(),
  syncedAt: timestampSchema.nullable(),
  /** Events of the last sync that are malformed or repeat too often. */
  skippedEventCount: z.int(),
});
export type CalendarConnection = z.infer<typeof calendarConnectionSchema>;

export const calendarConnectionEndpoints = {
  listCalendarConnections: defineEndpoint({
    method: 'GET',
    path: '/calendar/connections',
    summary: 'List the caller’s connected calendars with their sync status',
    access: 'staff',
    input: emptySchema,
    output: z.object({ connections: z.array(calendarConnectionSchema) }),
    recordTypes: ['calendar'],
  }),
  connectCalendar: defineEndpoint({
    method: 'POST',
    path: '/calendar/connections',
    summary: 'Test and save a CalDAV account or an ICS address; the same address and username update their connection',
    access: 'staff',
    input: z
      .object({
        protocol: calendarProtocolSchema,
        address: webAddressSchema,
        username: createTextSchema(MAX_CREDENTIAL_LENGTH).default(''),
        password: z.string().max(MAX_CREDENTIAL_LENGTH, 'This password is too long.').default(''),
        /** Applies to events that name no time zone. */
        timeZone: timeZoneSchema,
        /** A connection that is removed once this one is saved. */
        replacedConnectionId: idSchema.optional(),
      })
      .refine(({ protocol, username }) => protocol === 'ics' || username, {
        path: ['username'],
        error: 'Enter your user name.',
      })
      .refine(({ protocol, password }) => protocol === 'ics' || password, {
        path: ['password'],
        error: 'Enter your password.',
      }),
    output: calendarConnectionSchema,
    recordTypes: ['calendar'],
  }),
  disconnectCalendar: defineEndpoint({
    method: 'DELETE',
    path: '/calendar/connections/:connectionId',
    summary: 'Delete a connection with its credentials and cached events',
    access: 'staff',
    input: z.object({ connectionId: idSchema }),
    output: emptySchema,
    recordTypes: ['calendar'],
  }),
  refreshCalendars: defineEndpoint({
    method: 'POST',
    path: '/calendar/refresh',
    summary: 'Queue a sync of each of the caller’s calendars',
    access: 'staff',
    input: emptySchema,
    output: emptySchema,
    recordTypes: ['calendar'],
  }),
};
