import {
  addLocalDays,
  listOccurrenceDates,
  type CalendarEvent,
  type OccurrenceTimes,
  type TimeSpan
} from "@chancery/shared";
import type { EventRow } from "../../repository/calendar/events";
import { convertMinutesToInstant, convertToLocal } from "../../time_zones";

// Every `TimeSpan` here is in UTC as `toISOString` writes it, so its bounds compare as strings.

const NEXT_OCCURRENCE_SEARCH_DAYS = 366;

export function createSpan(startMs: number, durationMs: number): TimeSpan {
  return {
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + durationMs).toISOString()
  };
}

export function getDurationMs({ start, end }: TimeSpan): number {
  return Date.parse(end) - Date.parse(start);
}

/** Converts a request's span, which may use any offset, to UTC. */
export function normalizeSpan(span: TimeSpan): TimeSpan {
  return createSpan(Date.parse(span.start), getDurationMs(span));
}

export function areOverlapping(first: TimeSpan, second: TimeSpan): boolean {
  return first.start < second.end && second.start < first.end;
}

export function compareSpans(first: TimeSpan, second: TimeSpan): number {
  return (
    Date.parse(first.start) - Date.parse(second.start) ||
    Date.parse(first.end) - Date.parse(second.end)
  );
}

export function getOccurrenceTimes(
  event: EventRow,
  date: string
): OccurrenceTimes {
  // The stored instant tells apart the two readings of a time that a clock change repeats.
  if (date === event.firstDate) {
    return { date, start: event.start, end: event.end };
  }
  const start = convertMinutesToInstant(
    date,
    event.startMinute,
    event.timeZone
  );
  return { date, ...createSpan(start.getTime(), getDurationMs(event)) };
}

/** The occurrences that overlap `range`. */
export function listOccurrences(
  event: EventRow,
  range: TimeSpan
): OccurrenceTimes[] {
  const earliestStart = new Date(
    Date.parse(range.start) - getDurationMs(event)
  ).toISOString();
  // A local date is within one day of the UTC date.
  return listOccurrenceDates(
    event,
    addLocalDays(earliestStart.slice(0, 10), -1),
    addLocalDays(range.end.slice(0, 10), 1)
  )
    .map(date => getOccurrenceTimes(event, date))
    .filter(occurrence => areOverlapping(occurrence, range));
}

/** Today's or the next occurrence; for a series that has ended, its first. */
export function getNextOccurrence(event: EventRow, now: Date): OccurrenceTimes {
  const findDateFrom = (from: string): string | undefined =>
    listOccurrenceDates(
      event,
      from,
      addLocalDays(from, NEXT_OCCURRENCE_SEARCH_DAYS)
    )[0];
  const today = convertToLocal(now, event.timeZone).date;
  return getOccurrenceTimes(
    event,
    findDateFrom(today) ?? findDateFrom(event.firstDate) ?? event.firstDate
  );
}

export function convertToEvent({
  firstDate,
  startMinute,
  monthDay,
  seriesId,
  originalDate,
  ownerUnitId,
  ...event
}: EventRow): CalendarEvent {
  return event;
}
