import assert from "node:assert/strict";
import { test } from "node:test";
import { createExampleOffice } from "@chancery/test/support/example_office";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  buildSpan,
  createTestEvent,
  createWeeklySeries,
  deleteTestEvent,
  expandIcsFile,
  listEntriesOf2027,
  updateTestEvent
} from "@chancery/test/support/test_calendar";

const server = await startSuiteServer();
const SPAN = buildSpan("2027-03-01", "09:00", "10:00");
const BUSY_ENTRY = { title: "Busy", ...SPAN };

async function createEventWithViewers(visibility) {
  const { id: unitId } = await server.createUnit();
  const owner = await server.createUser({ unitId });
  const colleague = await server.createUser({ unitId });
  const attendee = await server.createUser();
  const event = await createTestEvent(owner, {
    visibility,
    location: "Room 1",
    attendeeIds: [attendee.id]
  });
  return {
    owner,
    colleague,
    attendee,
    id: event.id,
    entry: { ...event, date: "2027-03-01" }
  };
}

function checkAvailability(user, attendees, fields = {}) {
  const body = {
    attendeeIds: attendees.map(({ id }) => id),
    proposal: SPAN,
    day: buildSpan("2027-03-01", "00:00", "23:59"),
    timeZone: "Asia/Shanghai",
    ...fields
  };
  return user.call("checkAvailability", { body });
}

async function createTwoColleagues() {
  const { unit, user } = await createExampleOffice(server);
  return [user, await server.createUser({ unitId: unit.id })];
}

test("a private event is absent for all but its owner and attendees", async () => {
  const { owner, colleague, attendee, entry } =
    await createEventWithViewers("private");
  assert.deepEqual(await listEntriesOf2027(attendee), [entry]);
  assert.deepEqual(await listEntriesOf2027(colleague, owner.id), []);
  assert.deepEqual(await listEntriesOf2027(server.admin, attendee.id), []);
});

test("a busy-only event shows others its times and no other field", async () => {
  const { owner, colleague } = await createEventWithViewers("busy-only");
  assert.deepEqual(await listEntriesOf2027(colleague, owner.id), [BUSY_ENTRY]);
});

test("a unit event has details in the owner's unit and is busy elsewhere", async () => {
  const { owner, colleague, attendee, entry } =
    await createEventWithViewers("unit");
  assert.deepEqual(await listEntriesOf2027(colleague, owner.id), [entry]);
  assert.deepEqual(await listEntriesOf2027(server.admin, owner.id), [
    BUSY_ENTRY
  ]);
  assert.deepEqual(await listEntriesOf2027(server.admin, attendee.id), [
    BUSY_ENTRY
  ]);
});

test("an event whose details are hidden returns 404 by id", async () => {
  const { colleague, id } = await createEventWithViewers("busy-only");
  for (const route of ["getEvent", "exportEvent", "deleteEvent"]) {
    await assert.rejects(colleague.call(route, { params: { id } }), {
      status: 404
    });
  }
});

test("an attendee cannot change or delete the event", async () => {
  const { attendee, id } = await createEventWithViewers("unit");
  await assert.rejects(updateTestEvent(attendee, id, { title: "Mine" }), {
    status: 403
  });
  await assert.rejects(deleteTestEvent(attendee, id), { status: 403 });
});

test("an exported series holds only the detached events that the caller may read", async () => {
  const [owner, colleague] = await createTwoColleagues();
  const { id, title } = await createWeeklySeries(owner, { visibility: "unit" });
  await updateTestEvent(owner, id, { title: "Moved" }, { only: "2027-03-08" });
  await updateTestEvent(
    owner,
    id,
    { visibility: "private" },
    { only: "2027-03-15" }
  );
  const file = await colleague.call("exportEvent", { params: { id } });
  assert.deepEqual(
    expandIcsFile(String(file), "2028").map(occurrence => occurrence.title),
    [title, "Moved", title]
  );
});

test("availability lists busy times and suggests the first gap that is long enough", async () => {
  const [user, colleague] = await createTwoColleagues();
  const ownSpan = buildSpan("2027-03-01", "10:30", "11:05");
  await createTestEvent(colleague);
  await createTestEvent(user, { ...ownSpan, visibility: "private" });
  assert.deepEqual(await checkAvailability(user, [colleague]), {
    people: [
      { userId: user.id, busyTimes: [ownSpan], hasConflict: false },
      { userId: colleague.id, busyTimes: [SPAN], hasConflict: true }
    ],
    freeSlot: buildSpan("2027-03-01", "11:15", "12:15")
  });
});

test("a colleague's private event has no effect on availability", async () => {
  const [user, colleague] = await createTwoColleagues();
  const expected = await checkAvailability(user, [colleague]);
  await createTestEvent(colleague, { visibility: "private" });
  assert.deepEqual(await checkAvailability(user, [colleague]), expected);
});

test("the event being edited does not conflict with itself", async () => {
  const [user, colleague] = await createTwoColleagues();
  const { id } = await createTestEvent(user, { attendeeIds: [colleague.id] });
  const { freeSlot } = await checkAvailability(user, [colleague], {
    ignoredEventId: id
  });
  assert.deepEqual(freeSlot, SPAN);
});

test("the suggested slot skips the evening, the weekend and holidays", async () => {
  const [user, colleague] = await createTwoColleagues();
  const { freeSlot } = await checkAvailability(user, [colleague], {
    proposal: buildSpan("2027-03-05", "17:30", "18:30")
  });
  assert.deepEqual(freeSlot, buildSpan("2027-03-10", "09:00", "10:00"));
});

test("no slot is suggested for a meeting longer than the working day", async () => {
  const [user, colleague] = await createTwoColleagues();
  const { freeSlot } = await checkAvailability(user, [colleague], {
    proposal: buildSpan("2027-03-01", "08:00", "20:00")
  });
  assert.equal(freeSlot, null);
});

test("without a work calendar, the slot is in the future and in the caller's daytime", async () => {
  server.clock.setTime("2027-03-01T19:00:00+08:00");
  const { freeSlot } = await checkAvailability(await server.createUser(), []);
  assert.deepEqual(freeSlot, buildSpan("2027-03-02", "09:00", "10:00"));
});
