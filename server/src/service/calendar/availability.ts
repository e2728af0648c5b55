import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import {
  addLocalDays,
  DEFAULT_WORK_CALENDAR,
  isWorkingDay,
  listLocalDates,
  splitIntoBatches,
  type Availability,
  type AvailabilityInput,
  type TimeSpan,
  type WorkCalendar
} from "@chancery/shared";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import type { Actor, ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import {
  selectEventsInRange,
  type EventRow
} from "../../repository/calendar/events";
import {
  convertToInstant,
  convertToLocal,
  assertTimeZone
} from "../../time_zones";
import { loadSchedules } from "../attendance/schedule";
import { canSeeTimes, listParticipantIds } from "./access";
import {
  areOverlapping,
  compareSpans,
  createSpan,
  getDurationMs,
  listOccurrences,
  normalizeSpan
} from "./occurrences";

const SEARCH_WINDOW_MS = 14 * millisecondsInDay;
const SLOT_STEP_MS = 15 * millisecondsInMinute;
/** Small enough that expanding the series of 500 people does not delay other requests. */
const EVENTS_PER_BATCH = 10;

interface ExpandedEvent {
  participantIds: string[];
  /** Within the requested day. */
  busyTimes: TimeSpan[];
  /** Within the range that is searched for a free slot. */
  blockedTimes: TimeSpan[];
  hasConflict: boolean;
}

function roundUpToStep(timeMs: number): number {
  return Math.ceil(timeMs / SLOT_STEP_MS) * SLOT_STEP_MS;
}

async function loadDistinctCalendars(
  database: Queryable,
  userIds: string[],
  defaultTimeZone: string
): Promise<WorkCalendar[]> {
  const getSchedule = await loadSchedules(database, userIds);
  const calendars = new Set(
    userIds.map(id => getSchedule(id).getPeriod(Number.MAX_VALUE).calendar)
  );
  return [...calendars].map(calendar =>
    calendar === DEFAULT_WORK_CALENDAR
      ? { ...calendar, timeZone: defaultTimeZone }
      : calendar
  );
}

function listNonWorkingTimes(
  calendar: WorkCalendar,
  range: TimeSpan
): TimeSpan[] {
  const { timeZone, dayStart, dayEnd } = calendar;
  const getInstant = (date: string, time = "00:00"): string =>
    convertToInstant(date, time, timeZone).toISOString();
  const dates = listLocalDates(
    convertToLocal(range.start, timeZone).date,
    convertToLocal(range.end, timeZone).date
  );
  return dates.flatMap(date => {
    const start = getInstant(date);
    const end = getInstant(addLocalDays(date, 1));
    if (!isWorkingDay(calendar, date)) return [{ start, end }];
    return [
      { start, end: getInstant(date, dayStart) },
      { start: getInstant(date, dayEnd), end }
    ];
  });
}

function findFreeSlot(
  blockedTimes: TimeSpan[],
  range: TimeSpan,
  durationMs: number
): TimeSpan | null {
  let slot = createSpan(Date.parse(range.start), durationMs);
  for (const blockedTime of blockedTimes.toSorted(compareSpans)) {
    if (areOverlapping(slot, blockedTime)) {
      slot = createSpan(roundUpToStep(Date.parse(blockedTime.end)), durationMs);
    }
  }
  return slot.end <= range.end ? slot : null;
}

async function expandEvents(
  events: EventRow[],
  {
    day,
    proposal,
    searchRange
  }: Record<"day" | "proposal" | "searchRange", TimeSpan>
): Promise<ExpandedEvent[]> {
  const expandedEvents: ExpandedEvent[] = [];
  for (const batch of splitIntoBatches(events, EVENTS_PER_BATCH)) {
    await yieldToEventLoop();
    for (const event of batch) {
      expandedEvents.push({
        participantIds: listParticipantIds(event),
        busyTimes: listOccurrences(event, day).map(({ start, end }) => ({
          start,
          end
        })),
        blockedTimes: listOccurrences(event, searchRange),
        hasConflict: listOccurrences(event, proposal).length > 0
      });
    }
  }
  return expandedEvents;
}

function describePeople(
  userIds: string[],
  events: ExpandedEvent[]
): Availability["people"] {
  const peopleById = new Map<string, Availability["people"][number]>(
    userIds.map(userId => [
      userId,
      { userId, busyTimes: [], hasConflict: false }
    ])
  );
  for (const { participantIds, busyTimes, hasConflict } of events) {
    for (const person of participantIds.flatMap(
      id => peopleById.get(id) ?? []
    )) {
      person.busyTimes.push(...busyTimes);
      person.hasConflict ||= hasConflict;
    }
  }
  return [...peopleById.values()].map(person => ({
    ...person,
    busyTimes: person.busyTimes.toSorted(compareSpans)
  }));
}

function joinSpans(first: TimeSpan, second: TimeSpan): TimeSpan {
  return {
    start: first.start < second.start ? first.start : second.start,
    end: first.end > second.end ? first.end : second.end
  };
}

/** A private event that the caller cannot see has no effect on the result. */
export async function checkAvailability(
  { database, clock }: ServerContext,
  actor: Actor,
  input: AvailabilityInput
): Promise<Availability> {
  assertTimeZone(input.timeZone);
  const userIds = [...new Set([actor.id, ...input.attendeeIds])];
  const proposal = normalizeSpan(input.proposal);
  const day = normalizeSpan(input.day);
  const searchStartMs = Math.max(
    Date.parse(proposal.start),
    roundUpToStep(clock.now().getTime())
  );
  const searchRange = createSpan(searchStartMs, SEARCH_WINDOW_MS);

  const [rows, calendars] = await Promise.all([
    selectEventsInRange(
      database,
      userIds,
      [proposal, day, searchRange].reduce(joinSpans)
    ),
    loadDistinctCalendars(database, userIds, input.timeZone)
  ]);
  const events = await expandEvents(
    rows.filter(
      event => event.id !== input.ignoredEventId && canSeeTimes(actor, event)
    ),
    { day, proposal, searchRange }
  );
  const blockedTimes = [
    ...events.flatMap(event => event.blockedTimes),
    ...calendars.flatMap(calendar => listNonWorkingTimes(calendar, searchRange))
  ];
  return {
    people: describePeople(userIds, events),
    freeSlot: findFreeSlot(blockedTimes, searchRange, getDurationMs(proposal))
  };
}
