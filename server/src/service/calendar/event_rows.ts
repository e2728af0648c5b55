import { randomUUID } from "node:crypto";
import {
  createFieldError,
  eventInputSchema,
  getMonthDay,
  getNextRuleDate,
  parseInput,
  type EventChanges,
  type EventInput
} from "@chancery/shared";
import { millisecondsInMinute } from "date-fns/constants";
import type { Actor } from "../../context";
import type { EventRow } from "../../repository/calendar/events";
import {
  assertTimeZone,
  convertMinutesToInstant,
  convertToLocal,
  getOffsetMs
} from "../../time_zones";
import {
  createSpan,
  getDurationMs,
  getOccurrenceTimes,
  normalizeSpan
} from "./occurrences";
import { reschedulePattern } from "./reschedule";

function getLocalStart({ start, timeZone }: EventInput): {
  date: string;
  startMinute: number;
} {
  assertTimeZone(timeZone);
  const startMs = Date.parse(start);
  const { date } = convertToLocal(startMs, timeZone);
  const timeOfDayMs =
    startMs + getOffsetMs(timeZone, startMs) - Date.parse(date);
  return { date, startMinute: timeOfDayMs / millisecondsInMinute };
}

/** Drops duplicates and whatever does not apply to the event's rule. */
function normalizeEvent(event: EventRow): EventRow {
  const isSeries = event.rrule !== "none";
  if (isSeries && event.repeatUntil && event.repeatUntil < event.firstDate) {
    throw createFieldError("repeatUntil", "repeat_ends_before_start");
  }
  return {
    ...event,
    ...normalizeSpan(event),
    attendeeIds: [...new Set(event.attendeeIds)].filter(
      id => id !== event.ownerId
    ),
    repeatUntil: isSeries ? event.repeatUntil : null,
    exceptions: [...new Set(event.exceptions)]
      .filter(date => isSeries && getNextRuleDate(event, date) === date)
      .sort()
  };
}

export function buildEvent(
  owner: Pick<Actor, "id" | "unitId">,
  input: EventInput
): EventRow {
  const { date, startMinute } = getLocalStart(input);
  return normalizeEvent({
    ...input,
    ownerId: owner.id,
    ownerUnitId: owner.unitId,
    firstDate: date,
    monthDay: getMonthDay(date),
    startMinute,
    seriesId: null,
    originalDate: null
  });
}

/** A separate event that is identical to the occurrence of `series` on `date`. */
export function detachOccurrence(series: EventRow, date: string): EventRow {
  const { start, end } = getOccurrenceTimes(series, date);
  return normalizeEvent({
    ...series,
    id: randomUUID(),
    start,
    end,
    rrule: "none",
    firstDate: date,
    monthDay: getMonthDay(date),
    seriesId: series.id,
    originalDate: date
  });
}

/** `changes.start` and `changes.end` describe the occurrence on `anchorDate`. */
export function applyChanges(
  event: EventRow,
  changes: EventChanges,
  anchorDate = event.firstDate
): EventRow {
  const anchor = getOccurrenceTimes(event, anchorDate);
  const defaultSpan = createSpan(
    Date.parse(changes.start ?? anchor.start),
    getDurationMs(event)
  );
  const input = parseInput(eventInputSchema, {
    ...event,
    ...defaultSpan,
    ...changes
  });
  // A clock change can displace the anchor's local time, which must not spread to the series.
  const isStartUnchanged =
    defaultSpan.start === anchor.start && input.timeZone === event.timeZone;
  const { date, startMinute } = isStartUnchanged
    ? { date: anchorDate, startMinute: event.startMinute }
    : getLocalStart(input);
  const pattern = reschedulePattern(event, {
    anchorDate,
    newDate: date,
    rrule: input.rrule
  });
  const firstStart =
    pattern.firstDate === date
      ? new Date(input.start)
      : convertMinutesToInstant(pattern.firstDate, startMinute, input.timeZone);
  return normalizeEvent({
    ...event,
    ...input,
    ...pattern,
    ...createSpan(firstStart.getTime(), getDurationMs(input)),
    startMinute,
    exceptions: changes.exceptions ?? pattern.exceptions
  });
}
