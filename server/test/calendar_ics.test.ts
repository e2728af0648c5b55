import assert from "node:assert/strict";
import { test } from "node:test";
import {
  addLocalDays,
  eventInputSchema,
  getMonthlyDate,
  listOccurrenceDates
} from "@chancery/shared";
import { testInServerTimeZones } from "@chancery/test/support/server_time_zones";
import {
  buildEventInput,
  expandIcsFile
} from "@chancery/test/support/test_calendar";
import fc from "fast-check";
import { buildEvent } from "../src/service/calendar/event_rows";
import { formatIcsFile } from "../src/service/calendar/ics_export";
import {
  createSpan,
  listOccurrences
} from "../src/service/calendar/occurrences";
import { convertToInstant } from "../src/time_zones";

const NOW = new Date("2027-01-01T00:00:00Z");
const OWNER = { id: "owner", unitId: "unit" };
// Among them: changes at midnight, on the half hour and by half an hour, and changes that follow no yearly rule.
const TIME_ZONES = [
  "UTC",
  "Asia/Shanghai",
  "Europe/Paris",
  "America/New_York",
  "America/Santiago",
  "Australia/Adelaide",
  "Australia/Lord_Howe",
  "Africa/Casablanca",
  "Africa/Cairo"
];

function buildTestEvent(fields = {}) {
  return buildEvent(OWNER, eventInputSchema.parse(buildEventInput(fields)));
}

function buildSeries({
  date,
  time = "09:00",
  minutes = 60,
  timeZone = "Europe/Paris",
  ...fields
}) {
  const span = createSpan(
    convertToInstant(date, time, timeZone).getTime(),
    minutes * 60_000
  );
  return buildTestEvent({ ...span, timeZone, ...fields });
}

function assertSameExpansion(series, before = "2029-04-15T00:00:00.000Z") {
  const expected = listOccurrences(series, {
    start: series.start,
    end: before
  }).map(({ start, end }) => ({ title: series.title, start, end }));
  assert.deepEqual(
    expandIcsFile(formatIcsFile([series], NOW), before),
    expected
  );
}

const seriesArbitrary = fc
  .record({
    month: fc.constantFrom(
      "2027-01",
      "2027-02",
      "2027-03",
      "2027-10",
      "2028-02",
      "2028-04"
    ),
    monthDay: fc.oneof(
      fc.integer({ min: 1, max: 27 }),
      fc.integer({ min: 28, max: 31 })
    ),
    time: fc.constantFrom(
      "00:00",
      "00:30",
      "01:30",
      "02:00",
      "02:30",
      "03:00",
      "09:00",
      "23:30"
    ),
    minutes: fc.constantFrom(15, 60, 480, 1440),
    timeZone: fc.constantFrom(...TIME_ZONES),
    rrule: fc.constantFrom("daily", "weekly", "monthly"),
    dayCount: fc.option(fc.integer({ min: 1, max: 500 }), { freq: 3 }),
    skippedIndexes: fc.array(fc.nat(14), { maxLength: 4 })
  })
  .map(({ month, monthDay, dayCount, skippedIndexes, ...fields }) => {
    const date = getMonthlyDate(month, monthDay);
    const series = buildSeries({
      ...fields,
      date,
      repeatUntil: dayCount && addLocalDays(date, dayCount)
    });
    const exceptions = listOccurrenceDates(series, date, "2029-12-31").filter(
      (_date, index) => skippedIndexes.includes(index)
    );
    return { ...series, exceptions };
  });

testInServerTimeZones(
  "ical.js expands an exported series to the same instants",
  () => {
    fc.assert(
      fc.property(fc.noBias(seriesArbitrary), series =>
        assertSameExpansion(series)
      ),
      { seed: 1, numRuns: 150 }
    );
  }
);

for (const date of ["2027-01-29", "2027-01-30", "2027-01-31"]) {
  test(`a monthly series from ${date} is exact for ten years`, () => {
    assertSameExpansion(
      buildSeries({ date, rrule: "monthly" }),
      "2038-01-01T00:00:00.000Z"
    );
  });
}

test("a series at a time that clock changes skip and repeat is exact", () => {
  assertSameExpansion(
    buildSeries({ date: "2027-03-21", time: "02:30", rrule: "weekly" })
  );
});

test("a zone with yearly rules stays exact beyond ten years", () => {
  assertSameExpansion(
    buildSeries({ date: "2027-03-22", rrule: "weekly" }),
    "2050-01-01T00:00:00.000Z"
  );
});

test("a title with line breaks and separators stays one value", () => {
  const title = `预算; review, 1\\2\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:${"会议".repeat(40)}`;
  const text = formatIcsFile([{ ...buildTestEvent(), title }], NOW);
  assert.deepEqual(
    expandIcsFile(text, "2028").map(occurrence => occurrence.title),
    [title]
  );
});

test("the reminder becomes an alarm", () => {
  const formatWithReminder = reminderMin =>
    formatIcsFile([buildTestEvent({ reminderMin })], NOW);
  assert.match(formatWithReminder(15), /^TRIGGER:-PT15M/m);
  assert.match(formatWithReminder(0), /^TRIGGER:-?PT0S/m);
  assert.doesNotMatch(formatWithReminder(null), /VALARM/);
});
