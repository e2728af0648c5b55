import {
  ApiError,
  BUSY_TITLE,
  isOccurrenceDate,
  MAX_LISTED_OCCURRENCES,
  type CalendarEntry,
  type EventDetail,
  type EventRange,
  type EventReminder,
  type List,
  type TimeSpan,
  type WorkCalendar
} from "@chancery/shared";
import { millisecondsInDay } from "date-fns/constants";
import { subMinutes } from "date-fns/subMinutes";
import type { Actor, ServerContext } from "../../context";
import {
  selectEventsInRange,
  type EventRow
} from "../../repository/calendar/events";
import { loadWorkCalendars } from "../attendance/schedule";
import { getUser } from "../directory/users";
import { canSeeDetails, canSeeTimes, requireReadableEvent } from "./access";
import {
  compareSpans,
  convertToEvent,
  createSpan,
  getNextOccurrence,
  getOccurrenceTimes,
  listOccurrences,
  normalizeSpan
} from "./occurrences";

// Each occurrence repeats its attendees and exceptions. This keeps them below about 20 MB.
const MAX_REPEATED_VALUE_COUNT = 500_000;
const REMINDER_WINDOW_MS = 90 * millisecondsInDay;
/** More than a phone can schedule, so that it can advance its window while offline. */
const MAX_LISTED_REMINDERS = 150;

function listEntries(
  actor: Actor,
  row: EventRow,
  range: TimeSpan
): CalendarEntry[] {
  if (!canSeeTimes(actor, row)) return [];
  const occurrences = listOccurrences(row, range);
  if (!canSeeDetails(actor, row)) {
    return occurrences.map(({ start, end }) => ({
      title: BUSY_TITLE,
      start,
      end
    }));
  }
  const event = convertToEvent(row);
  return occurrences.map(occurrence => ({ ...event, ...occurrence }));
}

export async function listEvents(
  { database }: ServerContext,
  actor: Actor,
  { from, to, userId = actor.id }: EventRange
): Promise<List<CalendarEntry>> {
  const range = normalizeSpan({ start: from, end: to });
  const items: CalendarEntry[] = [];
  let repeatedValueCount = 0;
  for (const event of await selectEventsInRange(database, [userId], range)) {
    const entries = listEntries(actor, event, range);
    items.push(...entries);
    if (canSeeDetails(actor, event)) {
      repeatedValueCount +=
        entries.length * (event.attendeeIds.length + event.exceptions.length);
    }
    if (
      items.length > MAX_LISTED_OCCURRENCES ||
      repeatedValueCount > MAX_REPEATED_VALUE_COUNT
    ) {
      throw new ApiError(
        400,
        "too_many_occurrences",
        `The range between from and to holds more than ${MAX_LISTED_OCCURRENCES} occurrences, or more than ${MAX_REPEATED_VALUE_COUNT} of their attendeeIds and exceptions`
      );
    }
  }
  return { items: items.sort(compareSpans) };
}

export async function getEvent(
  { database, clock }: ServerContext,
  actor: Actor,
  id: string,
  date?: string
): Promise<EventDetail> {
  const event = await requireReadableEvent(database, actor, id);
  return {
    ...convertToEvent(event),
    occurrence:
      date && isOccurrenceDate(event, date)
        ? getOccurrenceTimes(event, date)
        : getNextOccurrence(event, clock.now())
  };
}

function listReminders(event: EventRow, range: TimeSpan): EventReminder[] {
  const { id, title, location, reminderMin } = event;
  if (reminderMin === null) return [];
  return listOccurrences(event, range).map(occurrence => ({
    ...occurrence,
    eventId: id,
    title,
    location,
    remindAt: subMinutes(occurrence.start, reminderMin).toISOString()
  }));
}

/** A reminder stays listed until its occurrence ends, because a phone may deliver it late. */
export async function listEventReminders(
  { database, clock }: ServerContext,
  actor: Actor
): Promise<List<EventReminder>> {
  const range = createSpan(clock.now().getTime(), REMINDER_WINDOW_MS);
  const events = await selectEventsInRange(database, [actor.id], range);
  const reminders = events
    .flatMap(event => listReminders(event, range))
    .sort(
      (first, second) =>
        Date.parse(first.remindAt) - Date.parse(second.remindAt)
    );
  return { items: reminders.slice(0, MAX_LISTED_REMINDERS) };
}

export async function getUserWorkCalendar(
  context: ServerContext,
  userId: string
): Promise<WorkCalendar> {
  const user = await getUser(context, userId);
  const getCalendar = await loadWorkCalendars(context.database, user.id);
  return getCalendar();
}
