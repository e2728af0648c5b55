import { createId } from "@chancery/client";
import {
  DEFAULT_REMINDER_MINUTES,
  type EventChanges,
  type EventInput
} from "@chancery/shared";
import { addHours } from "date-fns/addHours";
import { parseISO } from "date-fns/parseISO";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { pickChangedFields } from "../../../components/form";
import { toLocalDate } from "../../../i18n";

const DEFAULT_START_TIME = "09:00";

export type EventPreset = Partial<
  Pick<EventInput, "title" | "start" | "attendeeIds">
>;

/** The next half hour today, or the morning of any other `date`. */
export function getDefaultStart(date?: string): Date {
  const now = new Date();
  if (date && date !== toLocalDate(now)) {
    return parseISO(`${date}T${DEFAULT_START_TIME}`);
  }
  return roundToNearestMinutes(now, { nearestTo: 30, roundingMethod: "ceil" });
}

export function createEventValues(
  {
    title = "",
    start = getDefaultStart().toISOString(),
    attendeeIds = []
  }: EventPreset,
  timeZone: string
): EventInput {
  return {
    id: createId(),
    title,
    location: "",
    start,
    end: addHours(start, 1).toISOString(),
    timeZone,
    attendeeIds,
    rrule: "none",
    repeatUntil: null,
    exceptions: [],
    reminderMin: DEFAULT_REMINDER_MINUTES,
    visibility: "busy-only"
  };
}

export function getEventChanges(
  values: EventInput,
  original: EventInput
): EventChanges {
  const changes: EventChanges = pickChangedFields(values, original);
  // A start without an end would keep the duration.
  return changes.start ? { ...changes, end: values.end } : changes;
}
