import type { CalendarEvent, Recurrence, TimeSpan } from "@chancery/shared";
import type { Queryable } from "../../db/database";

export interface EventRow extends CalendarEvent, Recurrence {
  /** Wall-clock minutes from midnight in `timeZone`. Seconds make it fractional. */
  startMinute: number;
  seriesId: string | null;
  originalDate: string | null;
  /** The owner's current unit. It is not stored with the event. */
  ownerUnitId: string;
}

const SELECT_EVENTS = `SELECT events.id, owner_id, events.title, location, attendee_ids::text[], starts_at AS start,
    ends_at AS end, time_zone, first_date, start_minute, rrule, month_day, repeat_until, exceptions::text[],
    reminder_min, visibility, series_id, original_date,
    (SELECT unit_id FROM users WHERE users.id = events.owner_id) AS owner_unit_id
  FROM events`;

const EDITABLE_COLUMNS = `title, location, attendee_ids, starts_at, ends_at, time_zone, first_date, start_minute,
  rrule, month_day, repeat_until, exceptions, reminder_min, visibility, series_id, original_date`;
const EDITABLE_VALUES = `$(title), $(location), $(attendeeIds)::uuid[], $(start), $(end), $(timeZone), $(firstDate),
  $(startMinute), $(rrule), $(monthDay), $(repeatUntil), $(exceptions)::date[], $(reminderMin), $(visibility),
  $(seriesId), $(originalDate)`;

export function selectEvent(
  database: Queryable,
  id: string
): Promise<EventRow | null> {
  return database.oneOrNone(`${SELECT_EVENTS} WHERE id = $(id)`, { id });
}

export function lockEvent(
  database: Queryable,
  id: string
): Promise<EventRow | null> {
  return database.oneOrNone(`${SELECT_EVENTS} WHERE id = $(id) FOR UPDATE`, {
    id
  });
}

export function selectDetachedEvents(
  database: Queryable,
  seriesId: string
): Promise<EventRow[]> {
  return database.any(
    `${SELECT_EVENTS} WHERE series_id = $(seriesId) ORDER BY starts_at`,
    { seriesId }
  );
}

export function lockDetachedEvents(
  database: Queryable,
  seriesId: string
): Promise<EventRow[]> {
  return database.any(
    `${SELECT_EVENTS} WHERE series_id = $(seriesId) FOR UPDATE`,
    { seriesId }
  );
}

/** The events of `userIds` that may have an occurrence in `range`. */
export function selectEventsInRange(
  database: Queryable,
  userIds: string[],
  range: TimeSpan
): Promise<EventRow[]> {
  return database.any(
    `${SELECT_EVENTS}
     WHERE starts_at < $(end) AND id IN (
       SELECT event_id FROM event_participants WHERE user_id = ANY($(userIds)::uuid[]) AND ends_by > $(start))
     ORDER BY id`,
    { userIds, ...range }
  );
}

/** Returns false if the id exists. */
export async function insertEvent(
  database: Queryable,
  event: EventRow
): Promise<boolean> {
  const { rowCount } = await database.result(
    `INSERT INTO events (id, owner_id, ${EDITABLE_COLUMNS}) VALUES ($(id), $(ownerId), ${EDITABLE_VALUES})
     ON CONFLICT (id) DO NOTHING`,
    event
  );
  return rowCount > 0;
}

export async function updateEventRow(
  database: Queryable,
  event: EventRow
): Promise<void> {
  await database.none(
    `UPDATE events SET (${EDITABLE_COLUMNS}) = (${EDITABLE_VALUES}) WHERE id = $(id)`,
    event
  );
}

/** `endsBy` is null for a series without an end. */
export async function replaceParticipants(
  database: Queryable,
  eventId: string,
  userIds: string[],
  endsBy: string | null
): Promise<void> {
  await database.none(
    `DELETE FROM event_participants WHERE event_id = $(eventId);
     INSERT INTO event_participants (event_id, user_id, ends_by)
     SELECT $(eventId), unnest($(userIds)::uuid[]), coalesce($(endsBy)::timestamptz, 'infinity')`,
    { eventId, userIds, endsBy }
  );
}

/** Also deletes the events detached from it. */
export async function deleteEventRow(
  database: Queryable,
  id: string
): Promise<void> {
  await database.none("DELETE FROM events WHERE id = $(id)", { id });
}
