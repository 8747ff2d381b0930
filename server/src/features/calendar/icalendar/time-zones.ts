import ICAL from 'ical.js';
import { FixedOffsetZone, IANAZone, type Zone } from 'luxon';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

import { DAY_MS, MINUTE_MS } from '#infrastructure/clock';

export interface TimeZone {
  /** `wallTime` is a local date and time, as the epoch milliseconds that the same fields have in UTC. */
  convertToInstant(wallTime: number): number;
}

export const UTC: TimeZone = { convertToInstant: (wallTime) => wallTime };

/** Such as "(GMT+10:00) Canberra, Melbourne, Sydney", which Outlook writes in place of the zone's id. */
const DISPLAY_NAME_PATTERN = /^\((?:UTC|GMT)([+-]\d\d[:.]\d\d)?\)(.*)$/;
const WORLD_TERRITORY = '001';

/** An IANA name wins over `definition`, the file's VTIMEZONE, which is often truncated or out of date. */
export function findTimeZone(zoneId: string, definition?: ICAL.Component): TimeZone | undefined {
  if (IANAZone.isValidZone(zoneId)) return wrapZone(IANAZone.create(zoneId));
  if (definition?.getAllSubcomponents().length) return wrapDefinition(definition);
  const zone = findWindowsZone(zoneId) ?? findPrefixedZone(zoneId) ?? findZoneByDisplayName(zoneId);
  return zone && wrapZone(zone);
}

/** RFC 5545, section 3.3.5: a repeated or skipped local time has the offset from before the transition. */
function wrapZone(zone: Zone): TimeZone {
  const getOffsetMs = (instant: number): number => zone.offset(instant) * MINUTE_MS;
  return {
    convertToInstant(wallTime) {
      const earlierOffsetMs = getOffsetMs(wallTime - DAY_MS);
      if (getOffsetMs(wallTime - earlierOffsetMs) === earlierOffsetMs) return wallTime - earlierOffsetMs;
      const laterOffsetMs = getOffsetMs(wallTime + DAY_MS);
      const isSkippedTime = getOffsetMs(wallTime - laterOffsetMs) !== laterOffsetMs;
      return wallTime - (isSkippedTime ? earlierOffsetMs : laterOffsetMs);
    },
  };
}

function wrapDefinition(definition: ICAL.Component): TimeZone {
  const zone = new ICAL.Timezone(definition);
  return {
    convertToInstant: (wallTime) => wallTime - zone.utcOffset(ICAL.Time.fromJSDate(new Date(wallTime), true)) * 1000,
  };
}

function findWindowsZone(name: string): Zone | undefined {
  const entry = WINDOWS_TO_IANA_MAP.find(
    ({ windowsName, territory }) => territory === WORLD_TERRITORY && windowsName.toLowerCase() === name.toLowerCase(),
  );
  return entry && IANAZone.create(entry.iana[0]);
}

/** Such as "/mozilla.org/20050126_1/Europe/Berlin". */
function findPrefixedZone(zoneId: string): Zone | undefined {
  const segments = zoneId.split('/');
  const name = [-3, -2].map((index) => segments.slice(index).join('/')).find(IANAZone.isValidZone);
  return name ? IANAZone.create(name) : undefined;
}

/** The offset in a display name is standard time, so daylight saving time comes from one of the places it lists. */
function findZoneByDisplayName(displayName: string): Zone | undefined {
  const match = DISPLAY_NAME_PATTERN.exec(displayName);
  if (!match) return undefined;
  const [, offset = '', label = ''] = match;
  const fixedZone = FixedOffsetZone.parseSpecifier(`UTC${offset.replace('.', ':')}`);

  const cityNames = label.split(/[,:;]/).map((cityName) => `/${cityName.trim().replaceAll(' ', '_')}`);
  const cityZones = Intl.supportedValuesOf('timeZone')
    .filter((name) => cityNames.some((cityName) => name.endsWith(cityName)))
    .map((name) => IANAZone.create(name));
  const regionZone = findWindowsZone(label.trim().replace(/ Time \(.*/, ' Standard Time'));
  return (
    [regionZone, ...cityZones].find((zone) => zone && getStandardOffset(zone) === fixedZone.offset(0)) ?? fixedZone
  );
}

function getStandardOffset(zone: Zone): number {
  return Math.min(zone.offset(Date.UTC(2025, 0)), zone.offset(Date.UTC(2025, 6)));
}
