import type { CalendarEvent, CalendarEventDetails } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { listCalendarEvents, listEventDetails } from '#features/calendar/event-queries';

import type { DateRange, RequestOf } from '../../language/request';
import { type Answer, type AnswerContext, createReferences, QUERY_LIMIT } from '../answer';
import { addDays, describeDateRange, describeDay, formatTime } from '../dates';
import { resolveContact } from '../names';
import { hasAllTerms, matchesAddress } from '../search-terms';
import { buildSentence, describeTruncation, joinText, spellCount } from '../wording';

type EventRequest = RequestOf<'list_events'>;

/** How far a search for the next event, a subject or a person reaches when the request names no days. */
const SEARCH_DAY_COUNT = 30;

export async function answerListEvents(context: AnswerContext, request: EventRequest): Promise<Answer> {
  const { today, timeZone } = context;
  const { searchText, personName, dateRange, isNextOnly } = request;
  if (!(await hasCalendar(context))) {
    return { text: 'Connect a calendar, and I can tell you about your meetings.', missingConnection: 'calendar' };
  }

  const { contactText, question } = await resolveContact(context, personName);
  if (question) return question;

  const isSearch = !dateRange && Boolean(searchText || personName || isNextOnly);
  const range = dateRange ?? { startDate: today, endDate: addDays(today, isSearch ? SEARCH_DAY_COUNT : 0) };
  const matches = await filterEvents(context, await listEvents(context, range), {
    ...request,
    personName: contactText,
  });
  const isInProgress = range.startDate < today && today <= range.endDate;
  const events = (isSearch || isNextOnly || isInProgress ? filterUnfinishedEvents(context, matches) : matches).slice(
    0,
    QUERY_LIMIT,
  );
  const filterText = joinText(searchText && `matching “${searchText}”`, personName && `with ${personName}`);

  const nextEvent = isNextOnly && findNextEvent(context, events);
  if (nextEvent) {
    const startText = `${describeDay(nextEvent.firstDay, today)} at ${formatTime(nextEvent.start, timeZone)}`;
    const text = buildSentence('Your next event', filterText, `is ${startText}`);
    return { text, results: createReferences('event', [nextEvent]) };
  }
  const rangeText = isSearch ? `in the next ${SEARCH_DAY_COUNT} days` : describeDateRange(range, today);
  const summary = buildSentence(
    `You have ${spellCount(events.length, 'event')}`,
    filterText,
    isInProgress && 'left',
    rangeText,
  );
  return { text: joinText(summary, describeTruncation(events.length)), results: createReferences('event', events) };
}

export async function listEvents(context: AnswerContext, range: DateRange): Promise<CalendarEvent[]> {
  const input = { firstDay: range.startDate, lastDay: range.endDate, timeZone: context.timeZone };
  return (await listCalendarEvents(context, input)).events;
}

export function filterUnfinishedEvents({ clock }: AnswerContext, events: CalendarEvent[]): CalendarEvent[] {
  return events.filter(({ end }) => new Date(end) > clock.getCurrentTime());
}

function findNextEvent({ clock }: AnswerContext, events: CalendarEvent[]): CalendarEvent | undefined {
  return events.find(({ start, isAllDay }) => !isAllDay && new Date(start) > clock.getCurrentTime());
}

async function hasCalendar({ database, member }: AnswerContext): Promise<boolean> {
  const ids = await database.queryColumn(sql`SELECT id FROM calendar_connections WHERE member_id = ${member.id}`);
  return ids.length > 0;
}

async function filterEvents(
  context: AnswerContext,
  events: CalendarEvent[],
  { searchText, personName }: EventRequest,
): Promise<CalendarEvent[]> {
  if (!searchText && !personName) return events;
  const eventIds = events.map(({ id }) => id);
  const details = await listEventDetails(context, eventIds, context.timeZone);
  return details.filter((event) => {
    const addresses = event.attendees.map(({ email }) => email);
    return (
      hasAllTerms(getSearchableText(event), joinText(searchText, personName)) && matchesAddress(addresses, personName)
    );
  });
}

function getSearchableText({ title, location, attendees }: CalendarEventDetails): string {
  return joinText(title, location, ...attendees.flatMap(({ name, email }) => [name, email]));
}
