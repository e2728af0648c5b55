import { TZDate } from "@date-fns/tz";
import { secondsInMinute } from "date-fns/constants";
import {
  ICalAlarmType,
  ICalCalendar,
  ICalEventClass,
  type ICalEventData
} from "ical-generator";
import { createBufferResponse, type BinaryResponse } from "../../binary_body";
import type { Actor, ServerContext } from "../../context";
import {
  selectDetachedEvents,
  type EventRow
} from "../../repository/calendar/events";
import { canSeeDetails, requireReadableEvent } from "./access";
import { convertToIcsSeries } from "./ics_series";
import { formatVTimeZone } from "./ics_time_zone";

/** The file leaves the organization, so it names no attendee and holds no address. */
function convertToIcsEvent(event: EventRow, now: Date): ICalEventData {
  const { id, start, end, title, location, reminderMin, visibility } = event;
  return {
    id,
    stamp: now,
    start,
    end,
    summary: title,
    location: location || null,
    class: visibility === "unit" ? null : ICalEventClass.PRIVATE,
    alarms:
      reminderMin === null
        ? []
        : [
            {
              type: ICalAlarmType.display,
              trigger: reminderMin * secondsInMinute
            }
          ]
  };
}

function addSeries(calendar: ICalCalendar, series: EventRow, now: Date): void {
  const icsEvent = convertToIcsEvent(series, now);
  const { zoneHistory, firstOccurrence, recurrenceLines, separateOccurrences } =
    convertToIcsSeries(series, now);
  const { timeZone } = zoneHistory;
  calendar.timezone({
    name: null,
    generator: () => formatVTimeZone(zoneHistory)
  });
  if (firstOccurrence) {
    calendar.createEvent({
      ...icsEvent,
      timezone: timeZone,
      start: new TZDate(firstOccurrence.start, timeZone),
      end: new TZDate(firstOccurrence.end, timeZone),
      repeating: recurrenceLines
    });
  }
  for (const { date, start, end } of separateOccurrences) {
    calendar.createEvent({
      ...icsEvent,
      id: `${series.id}-${date}`,
      start,
      end
    });
  }
}

/** At most one of `events` is a series. */
export function formatIcsFile(events: EventRow[], now: Date): string {
  const calendar = new ICalCalendar({
    prodId: { company: "Chancery", product: "Calendar" }
  });
  for (const event of events) {
    if (event.rrule === "none") {
      calendar.createEvent(convertToIcsEvent(event, now));
    } else {
      addSeries(calendar, event, now);
    }
  }
  return `${calendar.toString()}\r\n`;
}

/** A series comes with those of its detached events that the caller may read. */
export async function exportEvent(
  { database, clock }: ServerContext,
  actor: Actor,
  id: string
): Promise<BinaryResponse> {
  const event = await requireReadableEvent(database, actor, id);
  const detachedEvents = await selectDetachedEvents(database, id);
  const text = formatIcsFile(
    [event, ...detachedEvents.filter(row => canSeeDetails(actor, row))],
    clock.now()
  );
  return createBufferResponse(
    Buffer.from(text),
    "text/calendar; charset=utf-8",
    "event.ics"
  );
}
