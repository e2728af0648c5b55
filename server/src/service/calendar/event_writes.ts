import { isDeepStrictEqual } from "node:util";
import { formatEventRecordId, type ServerNotification } from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { Transaction } from "../../db/database";
import {
  insertEvent,
  replaceParticipants,
  updateEventRow,
  type EventRow
} from "../../repository/calendar/events";
import { convertToLocal } from "../../time_zones";
import { requireActiveUsers } from "../directory/users";
import { listParticipantIds } from "./access";
import { getNextOccurrence, getOccurrenceTimes } from "./occurrences";

/** A change to any other field notifies nobody. */
const NOTIFIED_FIELDS = [
  "title",
  "location",
  "start",
  "end",
  "timeZone",
  "rrule",
  "monthDay",
  "repeatUntil",
  "exceptions"
] as const;

export interface EventWrite {
  context: ServerContext;
  transaction: Transaction;
  actor: Actor;
}

interface EventNotice {
  template: ServerNotification["template"];
  event: EventRow;
  userIds: string[];
  /** The occurrence concerned. Without it, the notice describes the next one. */
  date?: string;
}

/** After the commit, notifies `userIds`. */
function queueNotice(
  { context, transaction, actor }: EventWrite,
  { template, event, userIds, date }: EventNotice
): void {
  if (userIds.length === 0) return;
  const occurrence = date
    ? getOccurrenceTimes(event, date)
    : getNextOccurrence(event, context.clock.now());
  const { time } = convertToLocal(occurrence.start, event.timeZone);
  transaction.afterCommit(() =>
    context.hub.showNotification(userIds, {
      target: {
        category: "calendar",
        recordId: formatEventRecordId({ eventId: event.id, date })
      },
      template,
      params: {
        title: event.title,
        name: actor.name,
        date: occurrence.date,
        time
      }
    })
  );
}

function queueRefetch(
  { context, transaction }: EventWrite,
  userIds: string[]
): void {
  transaction.afterCommit(() => context.hub.publishChange(userIds, "calendar"));
}

function indexParticipants(
  { transaction }: EventWrite,
  event: EventRow
): Promise<void> {
  const lastDate = event.rrule === "none" ? event.firstDate : event.repeatUntil;
  const endsBy = lastDate && getOccurrenceTimes(event, lastDate).end;
  return replaceParticipants(
    transaction,
    event.id,
    listParticipantIds(event),
    endsBy
  );
}

/** Indexes `event` by participant, and tells each attendee how it differs from `previous`. */
async function publishEvent(
  write: EventWrite,
  event: EventRow,
  previous: EventRow
): Promise<void> {
  const addedIds = event.attendeeIds.filter(
    id => !previous.attendeeIds.includes(id)
  );
  const keptIds = event.attendeeIds.filter(id => !addedIds.includes(id));
  const removedIds = previous.attendeeIds.filter(id => !keptIds.includes(id));
  await requireActiveUsers(write.transaction, addedIds, "attendeeIds");

  await indexParticipants(write, event);
  queueRefetch(write, [...listParticipantIds(event), ...removedIds]);
  queueNotice(write, { template: "event_invited", event, userIds: addedIds });
  // Someone who was removed must not learn the new title or time.
  queueNotice(write, {
    template: "event_uninvited",
    event: previous,
    userIds: removedIds
  });
  if (
    NOTIFIED_FIELDS.some(
      field => !isDeepStrictEqual(event[field], previous[field])
    )
  ) {
    queueNotice(write, { template: "event_changed", event, userIds: keptIds });
  }
}

/** `previous` is the occurrence that a detached event replaces. Does nothing if the id exists. */
export async function saveNewEvent(
  write: EventWrite,
  event: EventRow,
  previous: EventRow = { ...event, attendeeIds: [] }
): Promise<void> {
  if (await insertEvent(write.transaction, event)) {
    await publishEvent(write, event, previous);
  }
}

export async function saveChangedEvent(
  write: EventWrite,
  event: EventRow,
  previous: EventRow
): Promise<void> {
  if (isDeepStrictEqual(event, previous)) return;
  await updateEventRow(write.transaction, event);
  await publishEvent(write, event, previous);
}

/** For a change that the notice about the event's series already covers. */
export async function saveEventSilently(
  write: EventWrite,
  event: EventRow,
  previous: EventRow
): Promise<void> {
  if (isDeepStrictEqual(event, previous)) return;
  await updateEventRow(write.transaction, event);
  await indexParticipants(write, event);
}

/** With `date`, only that occurrence was cancelled. */
export function announceCancellation(
  write: EventWrite,
  event: EventRow,
  {
    date,
    userIds = event.attendeeIds
  }: Partial<Pick<EventNotice, "date" | "userIds">> = {}
): void {
  const isWholeSeries = event.rrule !== "none" && !date;
  queueRefetch(write, [event.ownerId, ...userIds]);
  queueNotice(write, {
    template: isWholeSeries ? "event_series_cancelled" : "event_cancelled",
    event,
    userIds,
    date
  });
}
