import ICAL from 'ical.js';

import { cleanText } from './event-content';
import type { ZoneResolver } from './event-time';
import { type ParsedEvent, parseEvent } from './parse-event';
import { findTimeZone, type TimeZone, UTC } from './time-zones';

export interface ParsedCalendar {
  name: string;
  events: ParsedEvent[];
  malformedEventCount: number;
}

/** Each component is parsed on its own, because ical.js rejects a whole file for one malformed line. */
export function parseCalendar(text: string, defaultZoneId: string): ParsedCalendar {
  const resolveZone = createZoneResolver(text, defaultZoneId);
  const eventTexts = extractComponents(text, 'VEVENT');
  const events = parseValidComponents(eventTexts, (component) => parseEvent(component, resolveZone));
  return { name: readHeader(text, 'X-WR-CALNAME'), events, malformedEventCount: eventTexts.length - events.length };
}

function createZoneResolver(text: string, defaultZoneId: string): ZoneResolver {
  const definitions = new Map(
    parseValidComponents(extractComponents(text, 'VTIMEZONE'), (component) => component).map((definition) => [
      definition.getFirstPropertyValue('tzid'),
      definition,
    ]),
  );
  const calendarZoneId = readHeader(text, 'X-WR-TIMEZONE') || defaultZoneId;
  const zones = new Map<string, TimeZone>();

  return (zoneId = calendarZoneId) => {
    const zone = zones.get(zoneId) ?? findTimeZone(zoneId, definitions.get(zoneId)) ?? findTimeZone(defaultZoneId);
    zones.set(zoneId, zone ?? UTC);
    return zone ?? UTC;
  };
}

function readHeader(text: string, propertyName: string): string {
  const value = new RegExp(`^${propertyName}[^:\\n]*:(.*)`, 'im').exec(text)?.[1];
  return cleanText(value).replace(/\\([,;\\])/g, '$1');
}

function extractComponents(text: string, componentName: string): string[] {
  const [, ...sections] = text.split(new RegExp(`^BEGIN:${componentName}`, 'im'));
  const endPattern = new RegExp(`^END:${componentName}`, 'im');
  return sections.map((section) => `BEGIN:${componentName}${section.split(endPattern, 1)[0]}END:${componentName}`);
}

function parseValidComponents<TResult>(texts: string[], convert: (component: ICAL.Component) => TResult): TResult[] {
  return texts.flatMap((text) => {
    try {
      return [convert(ICAL.Component.fromString(repairRules(text)))];
    } catch {
      return [];
    }
  });
}

/** Older Exchange servers write "BYDAY=MO, TU", and some programs end a rule with a semicolon. */
function repairRules(text: string): string {
  return text.replace(/^RRULE:.*/gm, (line) => line.replace(/ |;$/g, ''));
}
