import {
  createIdConflictError,
  createNotFoundError,
  EVENT_VISIBILITIES,
  isOccurrenceDate,
  type CalendarEvent,
  type EventChanges,
  type EventInput,
  type EventScope
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import {
  deleteEventRow,
  lockDetachedEvents,
  selectEvent,
  updateEventRow,
  type EventRow
} from "../../repository/calendar/events";
import { lockOwnEvent } from "./access";
import { applyChanges, buildEvent, detachOccurrence } from "./event_rows";
import {
  announceCancellation,
  saveChangedEvent,
  saveEventSilently,
  saveNewEvent,
  type EventWrite
} from "./event_writes";
import { convertToEvent } from "./occurrences";

type EventTarget = EventScope & { id: string };

export function createEvent(
  context: ServerContext,
  actor: Actor,
  input: EventInput
): Promise<CalendarEvent> {
  return runInTransaction(context.database, async transaction => {
    await saveNewEvent(
      { context, transaction, actor },
      buildEvent(actor, input)
    );
    const event = await selectEvent(transaction, input.id);
    if (event?.ownerId !== actor.id) throw createIdConflictError(input.id);
    return convertToEvent(event);
  });
}

async function lockDetachedEvent(
  { transaction }: EventWrite,
  series: EventRow,
  date: string
): Promise<EventRow | undefined> {
  if (!series.exceptions.includes(date)) return undefined;
  const events = await lockDetachedEvents(transaction, series.id);
  return events.find(event => event.originalDate === date);
}

async function addException(
  { transaction }: EventWrite,
  series: EventRow,
  date: string
): Promise<void> {
  if (!isOccurrenceDate(series, date)) {
    throw createNotFoundError("occurrence", date);
  }
  await updateEventRow(
    transaction,
    applyChanges(series, { exceptions: [...series.exceptions, date] })
  );
}

/** A repeated request changes the event that the first one detached. */
async function updateOccurrence(
  write: EventWrite,
  series: EventRow,
  date: string,
  changes: EventChanges
): Promise<EventRow> {
  const detachedEvent = await lockDetachedEvent(write, series, date);
  const previous = detachedEvent ?? detachOccurrence(series, date);
  const event = applyChanges(previous, { ...changes, rrule: "none" });
  if (detachedEvent) {
    await saveChangedEvent(write, event, previous);
  } else {
    await addException(write, series, date);
    await saveNewEvent(write, event, previous);
  }
  return event;
}

function isNarrower(first: EventRow, second: EventRow): boolean {
  return (
    EVENT_VISIBILITIES.indexOf(first.visibility) <
    EVENT_VISIBILITIES.indexOf(second.visibility)
  );
}

/** A detached event keeps its own content, but a user who loses access to the series loses access to it too. */
function alignWithSeries(
  event: EventRow,
  series: EventRow,
  previousSeries: EventRow
): EventRow {
  const isNarrowed =
    isNarrower(series, previousSeries) && isNarrower(series, event);
  return {
    ...event,
    visibility: isNarrowed ? series.visibility : event.visibility,
    attendeeIds: event.attendeeIds.filter(
      id =>
        series.attendeeIds.includes(id) ||
        !previousSeries.attendeeIds.includes(id)
    ),
    seriesId: series.rrule === "none" ? null : series.id,
    originalDate:
      series.exceptions.find(date => date === event.originalDate) ?? null
  };
}

async function updateWholeEvent(
  write: EventWrite,
  previous: EventRow,
  changes: EventChanges,
  anchorDate?: string
): Promise<EventRow> {
  const event = applyChanges(previous, changes, anchorDate);
  await saveChangedEvent(write, event, previous);
  for (const detachedEvent of await lockDetachedEvents(
    write.transaction,
    event.id
  )) {
    await saveEventSilently(
      write,
      alignWithSeries(detachedEvent, event, previous),
      detachedEvent
    );
  }
  return event;
}

export async function updateEvent(
  context: ServerContext,
  actor: Actor,
  { id, only, anchor }: EventTarget,
  changes: EventChanges
): Promise<CalendarEvent> {
  const updatedEvent = await runInTransaction(
    context.database,
    async transaction => {
      const write = { context, transaction, actor };
      const event = await lockOwnEvent(transaction, actor, id);
      if (event.rrule === "none") {
        assertSameOccurrence(event, only);
        return updateWholeEvent(write, event, changes);
      }
      return only
        ? updateOccurrence(write, event, only, changes)
        : updateWholeEvent(write, event, changes, anchor);
    }
  );
  return convertToEvent(updatedEvent);
}

/** Keeps a request for one occurrence of a former series from changing the event that remains. */
function assertSameOccurrence(event: EventRow, date: string | undefined): void {
  if (date && date !== event.firstDate) {
    throw createNotFoundError("occurrence", date);
  }
}

async function deleteWholeEvent(
  write: EventWrite,
  event: EventRow
): Promise<void> {
  const detachedEvents = await lockDetachedEvents(write.transaction, event.id);
  await deleteEventRow(write.transaction, event.id);
  announceCancellation(write, event);
  for (const detachedEvent of detachedEvents) {
    const userIds = detachedEvent.attendeeIds.filter(
      id => !event.attendeeIds.includes(id)
    );
    if (userIds.length > 0) {
      announceCancellation(write, detachedEvent, { userIds });
    }
  }
}

async function deleteOccurrence(
  write: EventWrite,
  series: EventRow,
  date: string
): Promise<void> {
  const detachedEvent = await lockDetachedEvent(write, series, date);
  if (detachedEvent) return deleteWholeEvent(write, detachedEvent);
  if (series.exceptions.includes(date)) return;
  await addException(write, series, date);
  announceCancellation(write, series, { date });
}

export function deleteEvent(
  context: ServerContext,
  actor: Actor,
  { id, only }: EventTarget
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    const write = { context, transaction, actor };
    const event = await lockOwnEvent(transaction, actor, id);
    if (only && event.rrule !== "none") {
      return deleteOccurrence(write, event, only);
    }
    assertSameOccurrence(event, only);
    return deleteWholeEvent(write, event);
  });
}
