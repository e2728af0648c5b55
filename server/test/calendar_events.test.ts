import assert from "node:assert/strict";
import { test } from "node:test";
import { listLocalDates } from "@chancery/shared";
import { testInServerTimeZones } from "@chancery/test/support/server_time_zones";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { disableUser } from "@chancery/test/support/test_admin";
import {
  buildEventInput,
  buildSpan,
  createTestEvent,
  createWeeklySeries,
  deleteTestEvent,
  listStartsOf2027,
  updateTestEvent
} from "@chancery/test/support/test_calendar";

const server = await startSuiteServer();

async function collectNotifications(user, action) {
  const socket = await user.openSocket();
  await action();
  await socket.flushFrames();
  return socket.frames
    .filter(({ type }) => type === "notification.show")
    .map(({ data }) => data);
}

testInServerTimeZones(
  "a series keeps its local time across a clock change",
  async () => {
    const owner = await server.createUser();
    await createWeeklySeries(owner, {
      start: "2027-03-22T09:00:00+01:00",
      end: "2027-03-22T10:00:00+01:00",
      timeZone: "Europe/Paris",
      repeatUntil: "2027-03-29"
    });
    assert.deepEqual(await listStartsOf2027(owner), [
      "03-22T08:00",
      "03-29T07:00"
    ]);
  }
);

testInServerTimeZones(
  "a monthly series from 31 January uses the last day of shorter months",
  async () => {
    const owner = await server.createUser();
    await createTestEvent(owner, {
      ...buildSpan("2027-01-31", "09:00", "10:00"),
      rrule: "monthly",
      repeatUntil: "2027-04-30"
    });
    assert.deepEqual(await listStartsOf2027(owner), [
      "01-31T01:00",
      "02-28T01:00",
      "03-31T01:00",
      "04-30T01:00"
    ]);
  }
);

test("exceptions and the inclusive end are dates in the event's zone", async () => {
  const owner = await server.createUser();
  await createTestEvent(owner, {
    ...buildSpan("2027-03-02", "07:00", "07:30"),
    rrule: "daily",
    repeatUntil: "2027-03-04",
    exceptions: ["2027-03-03"]
  });
  assert.deepEqual(await listStartsOf2027(owner), [
    "03-01T23:00",
    "03-03T23:00"
  ]);
});

test("a range includes an occurrence that began before it, decades into a series", async () => {
  const owner = await server.createUser();
  await createTestEvent(owner, {
    start: "1990-01-01T22:00:00+08:00",
    end: "1990-01-02T06:00:00+08:00",
    rrule: "daily"
  });
  const { start: from, end: to } = buildSpan("2127-03-02", "00:00", "22:00");
  const { items } = await owner.call("listEvents", { query: { from, to } });
  assert.deepEqual(
    items.map(({ date }) => date),
    ["2127-03-01"]
  );
});

test("a range of more than five years is refused", async () => {
  const query = { from: "2027-01-01T00:00:00Z", to: "2033-01-01T00:00:00Z" };
  await assert.rejects(server.admin.call("listEvents", { query }), {
    details: { fields: { to: "span_too_long:1830" } }
  });
});

test("a range with more than 20,000 occurrences is refused", async () => {
  const owner = await server.createUser();
  for (let index = 0; index < 12; index++) {
    await createTestEvent(owner, { rrule: "daily" });
  }
  const query = { from: "2027-03-01T00:00:00Z", to: "2032-03-01T00:00:00Z" };
  await assert.rejects(owner.call("listEvents", { query }), {
    code: "too_many_occurrences"
  });
});

test("a range whose occurrences repeat too many exceptions is refused", async () => {
  const owner = await server.createUser();
  const exceptions = listLocalDates("2040-01-01", "2049-12-31");
  await createTestEvent(owner, { rrule: "daily", exceptions });
  const query = { from: "2027-03-01T00:00:00Z", to: "2032-03-01T00:00:00Z" };
  await assert.rejects(owner.call("listEvents", { query }), {
    code: "too_many_occurrences"
  });
});

for (const [input, fields] of [
  [{ end: "2027-03-01T01:00:00Z" }, { end: "end_before_start" }],
  [{ rrule: "daily", end: "2027-03-03T01:00:00Z" }, { end: "span_too_long:1" }],
  [
    { rrule: "daily", repeatUntil: "2027-02-28" },
    { repeatUntil: "repeat_ends_before_start" }
  ],
  [{ timeZone: "Europe/Nowhere" }, { timeZone: "unknown_time_zone" }],
  [
    { title: "Review\r\nLOCATION:Elsewhere" },
    { title: "line_break_not_allowed" }
  ]
]) {
  test(`an event is refused with ${JSON.stringify(fields)}`, async () => {
    await assert.rejects(createTestEvent(server.admin, input), {
      status: 400,
      details: { fields }
    });
  });
}

test("a change is validated together with the stored fields", async () => {
  const { id } = await createTestEvent(server.admin);
  await assert.rejects(
    updateTestEvent(server.admin, id, { end: "2027-03-01T08:00:00+08:00" }),
    { details: { fields: { end: "end_before_start" } } }
  );
});

test("a disabled person cannot be invited", async () => {
  const attendee = await server.createUser();
  await disableUser(server, attendee);
  await assert.rejects(
    createTestEvent(server.admin, { attendeeIds: [attendee.id] }),
    { details: { fields: { attendeeIds: "user_disabled" } } }
  );
});

test("an event stays editable after an attendee is disabled", async () => {
  const attendee = await server.createUser();
  const { id } = await createWeeklySeries(server.admin, {
    attendeeIds: [attendee.id]
  });
  await disableUser(server, attendee);
  const event = await updateTestEvent(
    server.admin,
    id,
    { title: "Renamed" },
    { only: "2027-03-08" }
  );
  assert.equal(event.title, "Renamed");
});

test("a repeated creation invites once", async () => {
  const attendee = await server.createUser();
  const body = buildEventInput({ attendeeIds: [attendee.id, attendee.id] });
  const notifications = await collectNotifications(attendee, () =>
    Promise.all([
      server.admin.call("createEvent", { body }),
      server.admin.call("createEvent", { body })
    ])
  );
  assert.deepEqual(notifications, [
    {
      target: { category: "calendar", recordId: body.id },
      template: "event_invited",
      params: {
        title: body.title,
        name: server.admin.name,
        date: "2027-03-01",
        time: "09:00"
      }
    }
  ]);
});

test("another person's event id returns 409", async () => {
  const { id } = await createTestEvent(server.admin);
  await assert.rejects(createTestEvent(await server.createUser(), { id }), {
    code: "id_conflict"
  });
});

test("attendees are notified of changes and cancellations, but not of a new visibility", async () => {
  const attendee = await server.createUser();
  const { id } = await createWeeklySeries(server.admin, {
    attendeeIds: [attendee.id]
  });
  const notifications = await collectNotifications(attendee, async () => {
    await updateTestEvent(server.admin, id, { visibility: "unit" });
    await updateTestEvent(
      server.admin,
      id,
      { location: "Room 2" },
      { only: "2027-03-08" }
    );
    await deleteTestEvent(server.admin, id, "2027-03-15");
    await deleteTestEvent(server.admin, id);
  });
  assert.deepEqual(
    notifications.map(({ template }) => template),
    ["event_changed", "event_cancelled", "event_series_cancelled"]
  );
});

test("a removed attendee is notified under the old title", async () => {
  const attendee = await server.createUser();
  const { id, title } = await createTestEvent(server.admin, {
    attendeeIds: [attendee.id]
  });
  const notifications = await collectNotifications(attendee, () =>
    updateTestEvent(server.admin, id, {
      title: "Confidential",
      attendeeIds: []
    })
  );
  assert.deepEqual(
    notifications.map(({ template, params }) => [template, params.title]),
    [["event_uninvited", title]]
  );
});

test("reminders cover own events and invitations that have not ended, earliest first", async () => {
  const user = await server.createUser();
  await createWeeklySeries(server.admin, {
    attendeeIds: [user.id],
    reminderMin: 10
  });
  await createTestEvent(user, {
    ...buildSpan("2027-03-22", "12:00", "13:00"),
    reminderMin: 1440
  });
  await createWeeklySeries(user, { reminderMin: null });
  server.clock.setTime("2027-03-09T00:00:00Z");
  const { items } = await (
    await server.signInUser(user.id)
  ).call("listEventReminders");
  assert.deepEqual(
    items.map(({ remindAt }) => remindAt.slice(5, 16)),
    ["03-15T00:50", "03-21T04:00", "03-22T00:50"]
  );
});
