import {
  type CalendarAttendee,
  type CalendarEventDetails,
  MAX_LISTED_ATTENDEES,
  removeUnstorableCharacters,
} from '@paraph/api-schema';
import { compile } from 'html-to-text';
import type ICAL from 'ical.js';

import { findJoinUrl } from './join-url';

export type EventContent = Pick<
  CalendarEventDetails,
  'title' | 'location' | 'description' | 'joinUrl' | 'attendees' | 'attendeeCount'
>;

const MAX_LINE_LENGTH = 300;
const MAX_DESCRIPTION_LENGTH = 10_000;
/** A join link often follows a long text, so more is searched than is stored. */
const MAX_SEARCHED_LENGTH = 100_000;

const CONFERENCE_PROPERTY_NAMES = [
  'conference',
  'x-google-conference',
  'x-microsoft-skypeteamsmeetingurl',
  'x-microsoft-onlinemeetingexternallink',
];
const REPLY_STATUSES = ['accepted', 'tentative', 'declined'] as const;

/** Google Calendar puts HTML in DESCRIPTION. */
const HTML_TAG_PATTERN = /<br\s*\/?>|<\/(a|b|i|u|p|div|span|li)>/i;
/** Outlook and Google Calendar draw these lines around their dial-in details. */
const DIVIDER_LINE_PATTERN = /^[-_~:=]{20,}$/gm;

const convertHtmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: false } },
    { selector: 'img', format: 'skip' },
  ],
});

export function readEventContent(component: ICAL.Component): EventContent {
  const readText = (name: string): string => readPropertyText(component.getFirstProperty(name));
  const location = readText('location');
  const description = formatDescription(readText('description'));
  const conferenceUrls = CONFERENCE_PROPERTY_NAMES.flatMap((name) =>
    component.getAllProperties(name).map(readPropertyText),
  );
  const joinUrl = findJoinUrl({ conferenceUrls, location, eventUrl: readText('url'), description });
  const attendees = readAttendees(component);

  return {
    title: cleanText(readText('summary')) || 'Untitled event',
    location: location === joinUrl ? null : cleanText(location) || null,
    description: cleanText(description, MAX_DESCRIPTION_LENGTH) || null,
    joinUrl,
    attendees: attendees.slice(0, MAX_LISTED_ATTENDEES),
    attendeeCount: attendees.length,
  };
}

export function cleanText(value: unknown, maxLength = MAX_LINE_LENGTH): string {
  return typeof value === 'string' ? removeUnstorableCharacters(value.slice(0, maxLength)).trim() : '';
}

/** Reads the jCal value, because `getFirstValue` throws when a VALUE parameter names the wrong type. */
function readPropertyText(property: ICAL.Property | null): string {
  const [, , , value] = property?.toJSON() ?? [];
  return cleanText(value, MAX_SEARCHED_LENGTH);
}

function formatDescription(description: string): string {
  const text = HTML_TAG_PATTERN.test(description) ? convertHtmlToText(description) : description;
  return text.replace(DIVIDER_LINE_PATTERN, '').replace(/\n\s*\n/g, '\n\n');
}

function readAttendees(component: ICAL.Component): CalendarAttendee[] {
  const attendees = component.getAllProperties('attendee').map(readAttendee);
  const organizerProperty = component.getFirstProperty('organizer');
  if (!organizerProperty) return attendees;

  const organizer: CalendarAttendee = { ...readAttendee(organizerProperty), status: 'organizer' };
  return [organizer, ...attendees.filter(({ email }) => !email || email !== organizer.email)];
}

function readAttendee(property: ICAL.Property): CalendarAttendee {
  const email = /^mailto:(.+)/.exec(cleanText(readPropertyText(property)).toLowerCase())?.[1] ?? null;
  const reply = cleanText(property.getFirstParameter('partstat')).toLowerCase();
  return {
    name: cleanText(property.getFirstParameter('cn')) || email || 'Unnamed guest',
    email,
    status: REPLY_STATUSES.find((status) => status === reply) ?? 'invited',
  };
}
