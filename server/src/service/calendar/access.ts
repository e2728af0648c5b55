import { createForbiddenError, createNotFoundError } from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable, Transaction } from "../../db/database";
import {
  lockEvent,
  selectEvent,
  type EventRow
} from "../../repository/calendar/events";

export function listParticipantIds(event: EventRow): string[] {
  return [event.ownerId, ...event.attendeeIds];
}

export function canSeeDetails(actor: Actor, event: EventRow): boolean {
  return (
    listParticipantIds(event).includes(actor.id) ||
    (event.visibility === "unit" && event.ownerUnitId === actor.unitId)
  );
}

export function canSeeTimes(actor: Actor, event: EventRow): boolean {
  return event.visibility !== "private" || canSeeDetails(actor, event);
}

export async function requireReadableEvent(
  database: Queryable,
  actor: Actor,
  id: string
): Promise<EventRow> {
  const event = await selectEvent(database, id);
  if (!event || !canSeeDetails(actor, event)) {
    throw createNotFoundError("event", id);
  }
  return event;
}

export async function lockOwnEvent(
  transaction: Transaction,
  actor: Actor,
  id: string
): Promise<EventRow> {
  const event = await lockEvent(transaction, id);
  if (!event || !canSeeDetails(actor, event)) {
    throw createNotFoundError("event", id);
  }
  if (event.ownerId !== actor.id) {
    throw createForbiddenError(`Only the owner may change event ${id}`);
  }
  return event;
}
