import { DAY_MS } from '#infrastructure/clock';

import { describeRule } from './describe-rule';
import { type EventTime, getInstant, getReferencedDay, type TimeRange, truncateToDay } from './event-time';
import { getInstanceRange, type ParsedEvent } from './parse-event';
import { listRuleStarts } from './recurrence-rule';

export interface Occurrence extends TimeRange {
  /** Unique in its calendar, and unchanged when the occurrence is moved. */
  key: string;
  event: ParsedEvent;
  recurrence: string | null;
}

interface Instance {
  event: ParsedEvent;
  start: EventTime;
}

/** Maps the instant at which a series schedules an instance to that instance. */
type Instances = Map<number, Instance>;

/** `events` are the VEVENTs that share one UID. An invitation to single instances has no master event. */
export function expandSeries(events: ParsedEvent[], range: TimeRange): Occurrence[] {
  const sortedEvents = events.toSorted((left, right) => left.sequence - right.sequence);
  const master = sortedEvents.findLast(({ recurrenceId }) => !recurrenceId);
  if (master?.isCancelled) return [];

  // Some feeds give one UID to unrelated events, so only a higher SEQUENCE replaces a master event.
  const masters = sortedEvents.filter(({ recurrenceId, sequence }) => !recurrenceId && sequence === master?.sequence);
  const instances: Instances = new Map(masters.flatMap((event) => [...listInstances(event, range)]));
  applyOverrides(instances, sortedEvents, master);

  const rule = master?.rules[0];
  const isSingleEvent = masters.length === 1 && !rule && master?.addedTimes.length === 0 && instances.size === 1;
  const recurrence = rule ? describeRule(rule) : null;
  return [...instances]
    .map(([originalStart, { event, start }]) => ({
      ...getInstanceRange(event, start),
      key: isSingleEvent ? event.uid : `${event.uid}/${originalStart}`,
      event,
      recurrence,
    }))
    .filter(({ event, start, end }) => !event.isCancelled && start < range.end && end >= range.start);
}

function listInstances(event: ParsedEvent, range: TimeRange): Instances {
  // The margins cover the UTC offset, and an instance that starts before `range` and ends inside it.
  const durationMs = Math.max(event.duration.dayCount * DAY_MS + event.duration.exactMs, 0);
  const wallTimeRange = { start: range.start - durationMs - DAY_MS, end: range.end + DAY_MS };
  const ruleStarts = event.rules.flatMap((rule) => listRuleStarts(rule, event.start, wallTimeRange));
  const addedStarts = event.addedTimes.map((time) => alignWithSeries(time, event.start));

  const starts = [event.start, ...ruleStarts, ...addedStarts];
  const instances: Instances = new Map(starts.map((start) => [getInstant(start), { event, start }]));
  for (const time of event.excludedTimes) instances.delete(getInstant(alignWithSeries(time, event.start)));
  return instances;
}

/** `events` are in order of SEQUENCE, so the latest override of an instance wins. */
function applyOverrides(instances: Instances, events: ParsedEvent[], master: ParsedEvent | undefined): void {
  const overrides = events.flatMap((event) => {
    if (!event.recurrenceId) return [];
    const recurrenceId = master ? alignWithSeries(event.recurrenceId, master.start) : event.recurrenceId;
    return [{ event, originalStart: getInstant(recurrenceId) }];
  });
  const rangeOverrides = overrides
    .filter(({ event }) => event.replacesLaterInstances)
    .toSorted((left, right) => left.originalStart - right.originalStart);

  for (const [instanceStart, { start }] of instances) {
    const override = rangeOverrides.findLast(({ originalStart }) => originalStart < instanceStart);
    if (!override) continue;
    const shiftMs = getInstant(override.event.start) - override.originalStart;
    instances.set(instanceStart, { event: override.event, start: { ...start, wallTime: start.wallTime + shiftMs } });
  }
  for (const { event, originalStart } of overrides) instances.set(originalStart, { event, start: event.start });
}

/** RDATE, EXDATE and RECURRENCE-ID should have the value type of `seriesStart`, but programs mix the two. */
function alignWithSeries(time: EventTime, seriesStart: EventTime): EventTime {
  if (time.isDate === seriesStart.isDate) return time;
  const timeOfDayMs = seriesStart.wallTime - truncateToDay(seriesStart.wallTime);
  return { ...seriesStart, wallTime: getReferencedDay(time) + timeOfDayMs };
}
