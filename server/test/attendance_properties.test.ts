import assert from "node:assert/strict";
import { test } from "node:test";
import {
  computeDayFigures,
  getDayAbsence,
  listLocalDates
} from "@chancery/shared";
import {
  EXAMPLE_CALENDAR,
  EXAMPLE_RULE
} from "@chancery/test/support/example_office";
import fc from "fast-check";
import { Schedule } from "../src/service/attendance/schedule";
import {
  getShiftDate,
  getShiftInstants
} from "../src/service/attendance/shift_instants";
import { buildTimeline } from "../src/service/attendance/timeline";

const OPTIONS = { seed: 1, numRuns: 300 };
// Paris changes its clocks on 28 March, and Auckland on 4 April.
const DATES = listLocalDates("2027-03-26", "2027-04-05");
const START_MS = Date.parse(DATES[0]);
const END_MS = Date.parse("2027-04-09");

const dates = fc.constantFrom(...DATES);
const instants = fc.noBias(fc.integer({ min: START_MS, max: END_MS }));
const times = fc.constantFrom(
  "00:00",
  "01:00",
  "02:30",
  "06:00",
  "09:00",
  "18:00",
  "22:00",
  "23:59"
);
const rules = fc
  .uniqueArray(times, { minLength: 2, maxLength: 2 })
  .map(([shiftStart, shiftEnd]) => ({ ...EXAMPLE_RULE, shiftStart, shiftEnd }));
const calendars = fc
  .record({
    timeZone: fc.constantFrom(
      "Europe/Paris",
      "Pacific/Auckland",
      "America/Los_Angeles"
    ),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 4 }),
    holidays: fc.array(dates, { maxLength: 2 })
  })
  .map(fields => ({ ...EXAMPLE_CALENDAR, ...fields }));
const changes = fc.record({
  effectiveMs: instants,
  calendar: fc.option(calendars),
  rule: fc.option(rules),
  isActive: fc.constantFrom(true, true, false)
});
const histories = fc
  .tuple(calendars, rules, fc.array(changes, { maxLength: 3 }))
  .map(([calendar, rule, laterChanges]) => [
    { effectiveMs: 0, calendar, rule, isActive: true },
    ...laterChanges.toSorted(
      (first, second) => first.effectiveMs - second.effectiveMs
    )
  ]);
const halfDays = fc.record({
  date: dates,
  half: fc.constantFrom("morning", "afternoon")
});
const absenceLists = fc.array(
  fc.record({
    kind: fc.constantFrom("leave", "trip"),
    first: halfDays,
    last: halfDays
  }),
  { maxLength: 3 }
);
const punchLists = fc.array(
  fc.record({
    type: fc.constantFrom("in", "out"),
    hoursAfterStart: fc.integer({ min: -2, max: 14 })
  }),
  { maxLength: 4 }
);

function createSchedule(history) {
  const memberships = history.map(change => ({
    ...change,
    unitPathIds: ["unit"]
  }));
  const versions = history.flatMap(change =>
    ["calendar", "rule"].map(kind => ({
      unitId: "unit",
      kind,
      effectiveMs: change.effectiveMs,
      value: change[kind]
    }))
  );
  return new Schedule(buildTimeline(memberships, versions));
}

function computeFigures(history, date, absences, punches) {
  const day = createSchedule(history).getDay(date);
  const records = punches.map(({ type, hoursAfterStart }) => ({
    type,
    atMs: day.shift.start + hoursAfterStart * 3_600_000,
    shiftStartMs: day.shift.start,
    shiftMiddayMs: day.shift.midday,
    shiftEndMs: day.shift.end,
    inRange: true,
    isMocked: false
  }));
  return computeDayFigures(day, getDayAbsence(day, absences), records, END_MS);
}

test("a finished working day is divided exactly among present, leave, trip and missing", () => {
  fc.assert(
    fc.property(histories, dates, absenceLists, punchLists, (...input) => {
      const { workingDays, present, leave, trip, missing } = computeFigures(
        ...input
      );
      assert.equal(present + leave + trip + missing, workingDays);
      assert.ok(
        [workingDays, present, leave, trip, missing].every(value =>
          [0, 0.5, 1].includes(value)
        )
      );
    }),
    OPTIONS
  );
});

test("repeating or reordering punches changes no figure", () => {
  fc.assert(
    fc.property(
      histories,
      dates,
      absenceLists,
      punchLists,
      (history, date, absences, punches) => {
        assert.deepEqual(
          computeFigures(
            history,
            date,
            absences,
            [...punches, ...punches].reverse()
          ),
          computeFigures(history, date, absences, punches)
        );
      }
    ),
    OPTIONS
  );
});

test("approved absence never counts against a person", () => {
  fc.assert(
    fc.property(
      histories,
      dates,
      absenceLists,
      punchLists,
      (history, date, absences, punches) => {
        const before = computeFigures(history, date, [], punches);
        const after = computeFigures(history, date, absences, punches);
        for (const figure of ["missing", "late", "early", "noClockOut"]) {
          assert.ok(after[figure] <= before[figure], figure);
        }
      }
    ),
    OPTIONS
  );
});

test("a change after a shift has ended leaves its day as it was", () => {
  fc.assert(
    fc.property(histories, dates, changes, (history, date, change) => {
      const { period, ...expectedDay } = createSchedule(history).getDay(date);
      const effectiveMs =
        Math.max(expectedDay.shift.end, history.at(-1).effectiveMs) + 1;
      const { period: newPeriod, ...day } = createSchedule([
        ...history,
        { ...change, effectiveMs }
      ]).getDay(date);
      assert.deepEqual([day, newPeriod.rule], [expectedDay, period.rule]);
    }),
    OPTIONS
  );
});

test("every instant belongs to a date that is open at that instant", () => {
  fc.assert(
    fc.property(histories, instants, (history, timeMs) => {
      const period = createSchedule(history).getPeriod(timeMs);
      const { open, close } = getShiftInstants(
        period,
        getShiftDate(period, timeMs)
      );
      assert.ok(open <= timeMs && timeMs < close);
    }),
    OPTIONS
  );
});

test("schedules with the same cache key plan a day alike", () => {
  fc.assert(
    fc.property(histories, dates, instants, (history, date, joinedMs) => {
      const [first, ...laterChanges] = history;
      const effectiveMs = Math.min(
        joinedMs,
        laterChanges[0]?.effectiveMs ?? Infinity
      );
      const schedules = [
        createSchedule(history),
        createSchedule([{ ...first, effectiveMs }, ...laterChanges])
      ];
      const [firstKey, secondKey] = schedules.map(schedule =>
        schedule.getCacheKey(date)
      );
      fc.pre(firstKey === secondKey);
      const [firstDay, secondDay] = schedules.map(schedule => ({
        ...schedule.getDay(date),
        period: null
      }));
      assert.deepEqual(firstDay, secondDay);
    }),
    OPTIONS
  );
});
