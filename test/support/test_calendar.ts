import { randomUUID } from "node:crypto";
import type { EventChanges, EventInput, EventScope } from "@chancery/shared";
import ICAL from "ical.js";
import type { TestUser } from "./test_server";

/** Monday 1 March 2027, 09:00 to 10:00 in Shanghai. */
export function buildEventInput(fields: Partial<EventInput> = {}) {
  return {
    id: randomUUID(),
    title: "Budget review",
    start: "2027-03-01T09:00:00+08:00",
    end: "2027-03-01T10:00:00+08:00",
    timeZone: "Asia/Shanghai",
    rrule: "none" as const,
    visibility: "busy-only" as const,
    ...fields
  };
}

export function createTestEvent(owner: TestUser, fields?: Partial<EventInput>) {
  return owner.call("createEvent", { body: buildEventInput(fields) });
}

/** On 1, 8, 15 and 22 March 2027. */
export function createWeeklySeries(
  owner: TestUser,
  fields?: Partial<EventInput>
) {
  return createTestEvent(owner, {
    rrule: "weekly",
    repeatUntil: "2027-03-22",
    ...fields
  });
}

/** `startTime` and `endTime` are `HH:mm` in Shanghai. */
export function buildSpan(date: string, startTime: string, endTime: string) {
  const convertTime = (time: string) =>
    new Date(`${date}T${time}:00+08:00`).toISOString();
  return { start: convertTime(startTime), end: convertTime(endTime) };
}

export function updateTestEvent(
  user: TestUser,
  id: string,
  body: EventChanges,
  query: EventScope = {}
) {
  return user.call("updateEvent", { params: { id }, query, body });
}

export function deleteTestEvent(user: TestUser, id: string, only?: string) {
  return user.call("deleteEvent", { params: { id }, query: { only } });
}

export async function listEntriesOf2027(viewer: TestUser, userId?: string) {
  const query = {
    from: "2027-01-01T00:00:00Z",
    to: "2028-01-01T00:00:00Z",
    userId
  };
  return (await viewer.call("listEvents", { query })).items;
}

/** Each start as `MM-ddTHH:mm` in UTC. */
export async function listStartsOf2027(viewer: TestUser) {
  return (await listEntriesOf2027(viewer)).map(({ start }) =>
    start.slice(5, 16)
  );
}

/** The occurrences that ical.js finds in `text` and that start before the instant `before`, by start. */
export function expandIcsFile(text: string, before: string) {
  const calendar = new ICAL.Component(ICAL.parse(text));
  const occurrences = [];
  for (const component of calendar.getAllSubcomponents("vevent")) {
    const event = new ICAL.Event(component);
    const iterator = event.iterator();
    for (let time = iterator.next(); time; time = iterator.next()) {
      const { startDate, endDate } = event.getOccurrenceDetails(time);
      const start = startDate.toJSDate().toISOString();
      if (start >= before) break;
      occurrences.push({
        title: event.summary,
        start,
        end: endDate.toJSDate().toISOString()
      });
    }
  }
  return occurrences.sort((first, second) =>
    first.start.localeCompare(second.start)
  );
}
