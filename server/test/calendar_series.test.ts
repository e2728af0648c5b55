import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  buildSpan,
  createWeeklySeries,
  deleteTestEvent,
  listEntriesOf2027,
  listStartsOf2027,
  updateTestEvent
} from "@chancery/test/support/test_calendar";

const server = await startSuiteServer();
const ONLY_SECOND = { only: "2027-03-08" };
const FROM_THIRD = { anchor: "2027-03-15" };

async function createSeries(fields = {}) {
  const owner = await server.createUser();
  const { id } = await createWeeklySeries(owner, fields);
  return {
    owner,
    updateEvent: (changes, scope) => updateTestEvent(owner, id, changes, scope),
    deleteEvent: only => deleteTestEvent(owner, id, only),
    listStarts: () => listStartsOf2027(owner),
    listTitles: async () =>
      (await listEntriesOf2027(owner)).map(({ title }) => title)
  };
}

test("changing one occurrence leaves the other weeks unchanged", async () => {
  const series = await createSeries();
  await series.updateEvent(
    buildSpan("2027-03-08", "14:00", "15:00"),
    ONLY_SECOND
  );
  assert.deepEqual(await series.listStarts(), [
    "03-01T01:00",
    "03-08T06:00",
    "03-15T01:00",
    "03-22T01:00"
  ]);
});

test("a repeated change to one occurrence detaches one event", async () => {
  const series = await createSeries();
  const [first, second] = await Promise.all([
    series.updateEvent({ title: "Moved" }, ONLY_SECOND),
    series.updateEvent({ title: "Moved" }, ONLY_SECOND)
  ]);
  assert.deepEqual(second, first);
  assert.equal((await series.listStarts()).length, 4);
});

test("a date without an occurrence returns 404", async () => {
  const series = await createSeries();
  await series.deleteEvent("2027-03-08");
  for (const only of ["2027-03-08", "2027-03-09", "2027-03-29"]) {
    await assert.rejects(series.updateEvent({ title: "Moved" }, { only }), {
      status: 404
    });
  }
});

test("renaming the series from its third occurrence keeps the first one deleted", async () => {
  const series = await createSeries();
  await series.deleteEvent("2027-03-01");
  await series.updateEvent(
    { title: "Renamed", ...buildSpan("2027-03-15", "09:00", "10:00") },
    FROM_THIRD
  );
  assert.deepEqual(await series.listTitles(), [
    "Renamed",
    "Renamed",
    "Renamed"
  ]);
});

test("a new time set from a later occurrence keeps the first date and the exceptions", async () => {
  const series = await createSeries({ exceptions: ["2027-03-08"] });
  await series.updateEvent(
    buildSpan("2027-03-15", "11:00", "12:00"),
    FROM_THIRD
  );
  assert.deepEqual(await series.listStarts(), [
    "03-01T03:00",
    "03-15T03:00",
    "03-22T03:00"
  ]);
});

test("a skipped week stays skipped when the series moves to another weekday, also after a retry", async () => {
  const series = await createSeries({ exceptions: ["2027-03-08"] });
  const changes = buildSpan("2027-03-14", "09:00", "10:00");
  await series.updateEvent(changes, FROM_THIRD);
  await series.updateEvent(changes, FROM_THIRD);
  assert.deepEqual(await series.listStarts(), [
    "02-28T01:00",
    "03-14T01:00",
    "03-21T01:00"
  ]);
});

test("a monthly series edited from 28 February stays on the 31st", async () => {
  const series = await createSeries({
    ...buildSpan("2027-01-31", "09:00", "10:00"),
    rrule: "monthly",
    repeatUntil: "2027-03-31"
  });
  await series.updateEvent(buildSpan("2027-02-28", "11:00", "12:00"), {
    anchor: "2027-02-28"
  });
  assert.deepEqual(await series.listStarts(), [
    "01-31T03:00",
    "02-28T03:00",
    "03-31T03:00"
  ]);
});

test("a monthly series that began in February can move to the 31st", async () => {
  const series = await createSeries({
    ...buildSpan("2027-02-15", "09:00", "10:00"),
    rrule: "monthly",
    repeatUntil: "2027-05-31",
    exceptions: ["2027-04-15"]
  });
  await series.updateEvent(buildSpan("2027-03-31", "09:00", "10:00"), {
    anchor: "2027-03-15"
  });
  assert.deepEqual(await series.listStarts(), [
    "02-28T01:00",
    "03-31T01:00",
    "05-31T01:00"
  ]);
});

test("editing from an occurrence that a clock change displaced keeps the series' time", async () => {
  const series = await createSeries({
    start: "2027-03-21T02:30:00+01:00",
    end: "2027-03-21T03:30:00+01:00",
    timeZone: "Europe/Paris",
    repeatUntil: "2027-04-04"
  });
  await series.updateEvent({ title: "Renamed" }, { anchor: "2027-03-28" });
  assert.deepEqual(await series.listStarts(), [
    "03-21T01:30",
    "03-28T01:30",
    "04-04T00:30"
  ]);
});

test("a daily series made weekly takes the edited weekday and the exceptions on it", async () => {
  const series = await createSeries({
    rrule: "daily",
    exceptions: ["2027-03-09", "2027-03-10"]
  });
  await series.updateEvent({ rrule: "weekly" }, { anchor: "2027-03-17" });
  assert.deepEqual(await series.listStarts(), ["03-03T01:00", "03-17T01:00"]);
});

test("a series that stops repeating becomes the edited occurrence", async () => {
  const series = await createSeries();
  await series.updateEvent({ rrule: "none" }, FROM_THIRD);
  assert.deepEqual(await series.listStarts(), ["03-15T01:00"]);
});

test("a detached event outlives a former series", async () => {
  const series = await createSeries();
  await series.updateEvent({ title: "Moved" }, ONLY_SECOND);
  await series.updateEvent({ rrule: "none" });
  await series.deleteEvent();
  assert.deepEqual(await series.listTitles(), ["Moved"]);
});

test("a detached event keeps its title when the series is renamed", async () => {
  const series = await createSeries();
  await series.updateEvent({ title: "Moved" }, ONLY_SECOND);
  await series.updateEvent({ title: "Renamed" });
  assert.deepEqual(await series.listTitles(), [
    "Renamed",
    "Moved",
    "Renamed",
    "Renamed"
  ]);
});

test("deleting the series deletes its detached events", async () => {
  const series = await createSeries();
  await series.updateEvent({ title: "Moved" }, ONLY_SECOND);
  await series.deleteEvent();
  assert.deepEqual(await series.listStarts(), []);
});

test("narrowing the audience of a series narrows that of its detached events", async () => {
  const attendee = await server.createUser();
  const series = await createSeries({
    visibility: "unit",
    attendeeIds: [attendee.id]
  });
  await series.updateEvent({ title: "Moved" }, ONLY_SECOND);
  await series.updateEvent({ visibility: "private", attendeeIds: [] });
  assert.deepEqual(await listEntriesOf2027(attendee, series.owner.id), []);
});
