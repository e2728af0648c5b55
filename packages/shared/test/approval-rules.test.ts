import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  addLocalDays,
  computeLeaveCharges,
  countLeave,
  DEFAULT_WORK_CALENDAR,
  getReturnDates,
  listWorkingHalfDays,
  moneySchema,
  resolveApprovalRoute,
  sumAmounts
} from "../src";

fc.configureGlobal({ seed: 20270301, numRuns: 200 });

// Half-days are numbered from the morning of Monday 20 December 2027, so spans cross New Year.
const FIRST_MONDAY = "2027-12-20";
const DAY_COUNT = 28;
const HALVES = ["morning", "afternoon"];
const getDate = dayIndex => addLocalDays(FIRST_MONDAY, dayIndex);

function createSpan(firstIndex, lastIndex) {
  return {
    startDate: getDate(Math.floor(firstIndex / 2)),
    startHalf: HALVES[firstIndex % 2],
    endDate: getDate(Math.floor(lastIndex / 2)),
    endHalf: HALVES[lastIndex % 2]
  };
}

function generateSortedIndexes(count) {
  return fc
    .array(fc.nat(2 * DAY_COUNT - 1), { minLength: count, maxLength: count })
    .map(indexes => indexes.sort((left, right) => left - right));
}

const calendars = fc
  .tuple(
    fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    fc.uniqueArray(fc.nat(DAY_COUNT - 1).map(getDate))
  )
  .map(([weekdays, dates]) => ({
    ...DEFAULT_WORK_CALENDAR,
    weekdays,
    holidays: dates.slice(2),
    extraWorkdays: dates.slice(0, 2)
  }));

function countDays(calendar, firstIndex, lastIndex) {
  return (
    countLeave(() => calendar, createSpan(firstIndex, lastIndex)).days ?? 0
  );
}

test("leave is half a day for each working half-day in its span", () => {
  fc.assert(
    fc.property(
      calendars,
      generateSortedIndexes(2),
      (calendar, [first, last]) => {
        let expectedDays = 0;
        for (let index = first; index <= last; index++) {
          const dayIndex = Math.floor(index / 2);
          const date = getDate(dayIndex);
          const isUsualDay =
            calendar.weekdays.includes((dayIndex % 7) + 1) &&
            !calendar.holidays.includes(date);
          if (isUsualDay || calendar.extraWorkdays.includes(date)) {
            expectedDays += 0.5;
          }
        }
        assert.equal(countDays(calendar, first, last), expectedDays);
      }
    )
  );
});

test("splitting a leave in two does not change its days", () => {
  fc.assert(
    fc.property(
      calendars,
      generateSortedIndexes(3),
      (calendar, [first, middle, last]) => {
        assert.equal(
          countDays(calendar, first, middle) +
            countDays(calendar, middle + 1, last),
          countDays(calendar, first, last)
        );
      }
    )
  );
});

test("the charges to each year add up to the leave's days", () => {
  fc.assert(
    fc.property(
      calendars,
      generateSortedIndexes(2),
      (calendar, [first, last]) => {
        const halfDays = listWorkingHalfDays(
          () => calendar,
          createSpan(first, last)
        );
        const charges = computeLeaveCharges(
          { allowances: [], usage: [] },
          "annual",
          halfDays
        );
        assert.equal(
          charges.reduce((sum, charge) => sum + charge.requestedDays, 0),
          countDays(calendar, first, last)
        );
      }
    )
  );
});

const minorUnitAmounts = fc.bigInt({ min: 1n, max: 100_000_000n });

function formatDecimal(minorUnits) {
  return `${minorUnits / 100n}.${String(minorUnits % 100n).padStart(2, "0")}`;
}

test("a total equals the exact decimal sum", () => {
  fc.assert(
    fc.property(
      fc.array(minorUnitAmounts, { maxLength: 50, size: "max" }),
      amounts => {
        const expectedTotal = formatDecimal(
          amounts.reduce((sum, amount) => sum + amount, 0n)
        );
        assert.equal(
          sumAmounts(amounts.map(formatDecimal).map(Number)),
          Number(expectedTotal)
        );
      }
    )
  );
});

test("every amount with two decimal places is accepted", () => {
  fc.assert(
    fc.property(
      minorUnitAmounts,
      amount => moneySchema.safeParse(Number(formatDecimal(amount))).success
    )
  );
});

test("every amount with a third decimal place is refused", () => {
  fc.assert(
    fc.property(
      minorUnitAmounts,
      fc.integer({ min: 1, max: 9 }),
      (amount, digit) =>
        !moneySchema.safeParse(Number(formatDecimal(amount) + digit)).success
    )
  );
});

test("a route is never empty, never has the applicant, and has nobody twice", () => {
  const createPerson = id => ({ id, name: id, avatarUrl: null });
  const steps = fc.record({
    approver: fc.constantFrom("applicant", "p", "q", "head").map(createPerson),
    aboveAmount: fc.option(fc.nat(10)),
    aboveDays: fc.option(fc.nat(10))
  });
  fc.assert(
    fc.property(
      fc.array(steps),
      fc.nat(10),
      fc.nat(10),
      (planSteps, amount, days) => {
        const plan = {
          applicantId: "applicant",
          steps: planSteps,
          nearestHead: createPerson("head")
        };
        const ids = resolveApprovalRoute(plan, { amount, days }).approvers.map(
          approver => approver.id
        );
        return (
          ids.length > 0 &&
          !ids.includes("applicant") &&
          new Set(ids).size === ids.length
        );
      }
    )
  );
});

const TRIP = { start: getDate(0), end: getDate(2) };

for (const [name, type, formData, todayIndex, expectedIndexes] of [
  ["a day of leave", "leave", createSpan(0, 1), 0, [0, 0]],
  ["a morning of leave", "leave", createSpan(0, 0), 0, null],
  ["leave from an afternoon", "leave", createSpan(1, 5), 0, [1, 2]],
  ["a trip on its first day", "trip", TRIP, 0, [1, 2]],
  ["a trip on its last day", "trip", TRIP, 2, [2, 2]],
  ["a finished trip", "trip", TRIP, 3, null]
]) {
  test(`the return dates of ${name} have the indexes ${expectedIndexes}`, () => {
    const dates = getReturnDates(
      { status: "approved", type, formData },
      getDate(todayIndex)
    );
    assert.deepEqual(
      dates && [dates.first, dates.last],
      expectedIndexes && expectedIndexes.map(getDate)
    );
  });
}
